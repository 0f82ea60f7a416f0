import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Die Praxis ist geschlossen',
    wholeLater: 'Die Praxis wird geschlossen sein',
    some: 'Nicht im Dienst: {{names}}',
    cover: 'Vertretung',
  },
};
