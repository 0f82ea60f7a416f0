import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Muayenehane kapalı',
    wholeLater: 'Muayenehane kapalı olacak',
    some: 'Hizmet vermiyor: {{names}}',
    cover: 'Yerine bakan muayenehane',
    booking: 'Bu randevu gerçekleşemeyecek',
    bookingText:
      'Doktor bu saatte yok. Lütfen gelmeyin. Yeni bir saat seçin veya muayenehanenin size saat vermesini bekleyin.',
    bookingPastText: 'Doktor bu saatte yok. Lütfen gelmeyin. Başka bir randevu alın veya muayenehaneyi arayın.',
    problems: {doctor_absent: 'Doktor bu saatte yok.'},
  },
};
