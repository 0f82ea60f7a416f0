import type {Feature} from '../core/feature';
import {accounts} from './accounts';
import {appLinks} from './appLinks';
import {appointments} from './appointments';
import {arrival} from './arrival';
import {audit} from './audit';
import {branding} from './branding';
import {forms} from './forms';
import {readFormCard} from './forms/cards';
import {cards} from './cards';
import {chat} from './chat';
import {displays} from './displays';
import {print} from './print';
import {setup} from './setup';
import {holidays} from './holidays';
import {crashReports} from './crashReports';
import {firestore} from './firestore';
import {health} from './health';
import {members} from './members';
import {practices} from './practices';
import {prescriptions} from './prescriptions';
import {push} from './push';
import {queues} from './queues';
import {resuming} from './resuming';
import {rooms} from './rooms';
import {savedReplies} from './savedReplies';
import {statistics} from './statistics';
import {tickets} from './tickets';
import {readTicketCard} from './tickets/cards';
import {unanswered} from './unanswered';
import {workflows} from './workflows';
import {privacy} from './privacy';
import {secondFactor} from './secondFactor';

export const features: Feature[] = [
  health,
  appLinks,
  crashReports,
  accounts,
  secondFactor,
  audit,
  privacy,
  resuming,
  members,
  practices,
  queues,
  rooms,
  tickets,
  arrival,
  statistics,
  displays,
  print,
  setup,
  cards([readTicketCard, readFormCard]),
  forms,
  branding,
  holidays,
  appointments,
  chat,
  savedReplies,
  prescriptions,
  unanswered,
  workflows,
  push([readTicketCard, readFormCard]),
  firestore,
];
