import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {forWhom: 'Для кого?', someoneElse: 'Інша особа', forget: 'Забути на цьому пристрої: {{name}}'},
};
