import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {
    forWhom: 'لمن؟',
    someoneElse: 'شخص آخر',
    forget: 'إزالة {{name}} من هذا الجهاز',
    tickets: 'كل الأشخاص على هذا الجهاز',
    called: 'حان دور {{name}}',
    checkInAll: 'تسجيل الحضور معًا',
    together: 'يشمل {{names}}. وسيتابع هذا الهاتف دور كل شخص.',
    checkInOnly: 'تسجيل حضور {{name}} فقط',
    lastFree: 'الحد الأقصى لمواعيد هذا الجهاز هنا في وقت واحد هو {{limit}}. سيكون هذا آخرها.',
    phoneForMore: 'للمزيد يرجى الاتصال بالعيادة.',
  },
};
