import {account} from './account';
import {appointments} from './appointments';
import {board} from './board';
import {branding} from './branding';
import {chat} from './chat';
import {display} from './display';
import {expiry} from './expiry';
import {forms} from './forms';
import {hours} from './hours';
import {meanwhile} from './meanwhile';
import {prescriptions} from './prescriptions';
import {queues} from './queues';
import {rooms} from './rooms';
import {security} from './security';
import {settings} from './settings';
import {setup} from './setup';
import {shell} from './shell';
import {statistics} from './statistics';
import {workflows} from './workflows';

export const words = {
  account,
  appointments,
  board,
  branding,
  chat,
  display,
  expiry,
  forms,
  hours,
  meanwhile,
  prescriptions,
  queues,
  rooms,
  security,
  settings,
  setup,
  shell,
  statistics,
  workflows,
};
