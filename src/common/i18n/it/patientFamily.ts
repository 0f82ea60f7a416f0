import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {forWhom: 'Per chi?', someoneElse: 'Un’altra persona', forget: 'Dimentica {{name}} su questo dispositivo'},
};
