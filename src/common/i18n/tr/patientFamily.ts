import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {
    forWhom: 'Kimin için?',
    someoneElse: 'Başka biri',
    forget: 'Bu cihazda unut: {{name}}',
    tickets: 'Bu cihazdaki herkes',
    called: 'Sıra geldi: {{name}}',
    checkInAll: 'Birlikte giriş yap',
    together: '{{names}} için. Bu telefon ardından her birini takip eder.',
    checkInOnly: 'Yalnızca {{name}} için giriş yap',
    lastFree: 'Bu cihazla burada aynı anda {{limit}} randevu alınabilir. Bu sonuncusu olacak.',
    phoneForMore: 'Daha fazlası için lütfen muayenehaneyi arayın.',
  },
};
