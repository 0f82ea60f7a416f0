import {staffAbsence} from './staffAbsence';
import {staffDesk} from './staffDesk';
import {staffForms} from './staffForms';
import {staffKinds} from './staffKinds';
import {staffSettings} from './staffSettings';

export const words = {...staffAbsence, ...staffDesk, ...staffForms, ...staffKinds, ...staffSettings};
