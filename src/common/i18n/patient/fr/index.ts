import 'moment/locale/fr';
import {booking} from './booking';
import {cards} from './cards';
import {chat} from './chat';
import {common} from './common';
import {device} from './device';
import {expiry} from './expiry';
import {forms} from './forms';
import {home} from './home';
import {prescriptions} from './prescriptions';
import {presets} from './presets';
import {privacy} from './privacy';
import {problems} from './problems';
import {push} from './push';
import {wait} from './wait';

export const words = {
  booking,
  cards,
  chat,
  common,
  device,
  expiry,
  forms,
  home,
  prescriptions,
  presets,
  privacy,
  problems,
  push,
  wait,
};
