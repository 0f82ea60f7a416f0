import {staffDesk} from './staffDesk';
import {staffSettings} from './staffSettings';

export const words = {...staffDesk, ...staffSettings};
