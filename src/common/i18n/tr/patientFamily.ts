import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {forWhom: 'Kimin için?', someoneElse: 'Başka biri', forget: 'Bu cihazda unut: {{name}}'},
};
