// The practice as a whole: its details, branding, set-up, print, and what it holds of a patient.
import type {Feature} from '#server/core/feature';
import {branding} from './branding';
import {practices} from './details';
import {links} from './links';
import {print} from './print';
import {privacy} from './privacy';
import {removal} from './removal';
import {resuming} from './resuming';
import {setup} from './setup';
import {website} from './website';

export const practiceFeatures: Feature[] = [
  privacy,
  resuming,
  practices,
  print,
  links,
  removal,
  setup,
  branding,
  website,
];

export {deletePractice} from './details/deletePractice';
export {practiceView} from './details/views';
