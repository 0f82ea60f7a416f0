import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Le cabinet est fermé',
    wholeLater: 'Le cabinet sera fermé',
    some: 'Indisponible\u00a0: {{names}}',
    cover: 'Cabinet remplaçant',
    booking: 'Ce rendez-vous ne peut pas avoir lieu',
    bookingText:
      'Le médecin est absent à cette heure. Ne venez pas. Choisissez un nouvel horaire, ou attendez que le cabinet vous en donne un.',
    bookingPastText:
      'Le médecin est absent à cette heure. Ne venez pas. Prenez un autre rendez-vous, ou appelez le cabinet.',
    problems: {doctor_absent: 'Le médecin est absent à cette heure.'},
  },
};
