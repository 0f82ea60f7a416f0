import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Практика зачинена',
    wholeLater: 'Практика буде зачинена',
    some: 'Не приймає: {{names}}',
    cover: 'Практика, що заміщує',
    booking: 'Цей прийом не може відбутися',
    bookingText:
      'Лікар у цей час відсутній. Будь ласка, не приходьте. Оберіть новий час або зачекайте, доки практика його призначить.',
    bookingPastText:
      'Лікар у цей час відсутній. Будь ласка, не приходьте. Запишіться ще раз або зателефонуйте до практики.',
    problems: {doctor_absent: 'Лікар у цей час відсутній.'},
  },
};
