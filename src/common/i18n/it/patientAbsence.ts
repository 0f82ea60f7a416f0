import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Lo studio è chiuso',
    wholeLater: 'Lo studio sarà chiuso',
    some: 'Non disponibile: {{names}}',
    cover: 'Studio sostituto',
    booking: 'Questo appuntamento non può avere luogo',
    bookingText:
      'Il medico è assente a quest’ora. Non venga. Scelga un nuovo orario o attenda che lo studio gliene assegni uno.',
    bookingPastText: 'Il medico è assente a quest’ora. Non venga. Prenoti un altro appuntamento o chiami lo studio.',
    problems: {doctor_absent: 'Il medico è assente a quest’ora.'},
  },
};
