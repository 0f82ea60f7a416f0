import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {forWhom: 'Für wen?', someoneElse: 'Jemand anderes', forget: '{{name}} auf diesem Gerät vergessen'},
};
