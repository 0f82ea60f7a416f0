import type {Feature} from '../core/feature';
import {accounts} from './accounts';
import {cards} from './cards';
import {health} from './health';
import {members} from './members';
import {practices} from './practices';
import {queues} from './queues';
import {rooms} from './rooms';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  members,
  practices,
  queues,
  rooms,
  cards,
];
