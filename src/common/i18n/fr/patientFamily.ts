import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {forWhom: 'Pour qui\u00a0?', someoneElse: 'Quelqu’un d’autre', forget: 'Oublier {{name}} sur cet appareil'},
};
