import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Практика зачинена',
    wholeLater: 'Практика буде зачинена',
    some: 'Не приймає: {{names}}',
    cover: 'Практика, що заміщує',
  },
};
