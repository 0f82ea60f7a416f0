import {staffAbsence} from './staffAbsence';
import {staffDesk} from './staffDesk';
import {staffExchange} from './staffExchange';
import {staffForms} from './staffForms';
import {staffGdt} from './staffGdt';
import {staffInbox} from './staffInbox';
import {staffKinds} from './staffKinds';
import {staffReach} from './staffReach';
import {staffRoom} from './staffRoom';
import {staffSettings} from './staffSettings';
import {staffContact} from './staffContact';

export const words = {
  ...staffContact,
  ...staffAbsence,
  ...staffDesk,
  ...staffExchange,
  ...staffForms,
  ...staffGdt,
  ...staffInbox,
  ...staffKinds,
  ...staffReach,
  ...staffRoom,
  ...staffSettings,
};
