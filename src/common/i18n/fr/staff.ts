import {staffAbsence} from './staffAbsence';
import {staffDesk} from './staffDesk';
import {staffKinds} from './staffKinds';
import {staffSettings} from './staffSettings';

export const words = {...staffAbsence, ...staffDesk, ...staffKinds, ...staffSettings};
