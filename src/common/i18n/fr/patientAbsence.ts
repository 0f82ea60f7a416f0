import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Le cabinet est fermé',
    wholeLater: 'Le cabinet sera fermé',
    some: 'Indisponible\u00a0: {{names}}',
    cover: 'Cabinet remplaçant',
  },
};
