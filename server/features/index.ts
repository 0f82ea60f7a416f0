import type {Feature} from '../core/feature';
import {accounts} from './accounts';
import {appLinks} from './appLinks';
import {appointments} from './appointments';
import {cards} from './cards';
import {holidays} from './holidays';
import {crashReports} from './crashReports';
import {health} from './health';
import {members} from './members';
import {practices} from './practices';
import {queues} from './queues';
import {rooms} from './rooms';
import {tickets} from './tickets';

// prettier-ignore
export const features: Feature[] = [
  health,
  appLinks,
  crashReports,
  accounts,
  members,
  practices,
  queues,
  rooms,
  tickets,
  cards,
  holidays,
  appointments,
];
