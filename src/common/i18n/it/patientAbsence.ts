import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Lo studio è chiuso',
    wholeLater: 'Lo studio sarà chiuso',
    some: 'Non disponibile: {{names}}',
    cover: 'Studio sostituto',
  },
};
