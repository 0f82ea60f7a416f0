import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'العيادة مغلقة',
    wholeLater: 'ستكون العيادة مغلقة',
    some: 'غير متاح: {{names}}',
    cover: 'العيادة البديلة',
    booking: 'لا يمكن إجراء هذا الموعد',
    bookingText: 'الطبيب غائب في هذا الوقت. يرجى عدم الحضور. اختر وقتًا جديدًا، أو انتظر أن تحدد لك العيادة موعدًا.',
    bookingPastText: 'الطبيب غائب في هذا الوقت. يرجى عدم الحضور. احجز موعدًا آخر، أو اتصل بالعيادة.',
    problems: {doctor_absent: 'الطبيب غائب في هذا الوقت.'},
  },
};
