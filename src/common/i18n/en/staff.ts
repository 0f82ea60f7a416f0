import {staffAbsence} from './staffAbsence';
import {staffDesk} from './staffDesk';
import {staffSettings} from './staffSettings';

export const words = {...staffAbsence, ...staffDesk, ...staffSettings};
