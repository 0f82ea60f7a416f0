import type {Language} from '#common/domain/languages';
import {arabicMinutes} from './arabicMinutes';

export interface WaitWords {
  title: string;
  asOf: (time: string) => string;
  about: (minutes: number) => string;
  short: string;
  unknown: string;
  closed: string;
  notCalling: string;
  turnAt: (time: string) => string;
  byAppointment: string;
}

export const WAIT_WORDS: Record<Language, WaitWords> = {
  de: {
    title: 'Wartezeit',
    asOf: time => `Stand ${time} Uhr`,
    about: minutes => `etwa ${minutes} Min.`,
    short: 'unter 5 Min.',
    unknown: 'nicht absehbar',
    closed: 'zurzeit kein Anstellen möglich',
    notCalling: 'zurzeit keine Aufrufe',
    turnAt: time => `dran gegen ${time} Uhr`,
    byAppointment: 'nur mit Termin',
  },
  en: {
    title: 'Waiting time',
    asOf: time => `as of ${time}`,
    about: minutes => `about ${minutes} min`,
    short: 'under 5 min',
    unknown: 'hard to say',
    closed: 'closed to walk-ins',
    notCalling: 'not calling right now',
    turnAt: time => `your turn at about ${time}`,
    byAppointment: 'by appointment only',
  },
  fr: {
    title: 'Temps d’attente',
    asOf: time => `à ${time}`,
    about: minutes => `environ ${minutes} min`,
    short: 'moins de 5 min',
    unknown: 'difficile à prévoir',
    closed: 'file fermée',
    notCalling: 'pas d’appels en ce moment',
    turnAt: time => `votre tour vers ${time}`,
    byAppointment: 'sur rendez-vous',
  },
  it: {
    title: 'Tempo di attesa',
    asOf: time => `alle ${time}`,
    about: minutes => `circa ${minutes} min`,
    short: 'meno di 5 min',
    unknown: 'difficile da prevedere',
    closed: 'coda chiusa',
    notCalling: 'ora nessuna chiamata',
    turnAt: time => `turno verso le ${time}`,
    byAppointment: 'solo su appuntamento',
  },
  tr: {
    title: 'Bekleme süresi',
    asOf: time => `saat ${time}`,
    about: minutes => `yaklaşık ${minutes} dk`,
    short: '5 dakikadan az',
    unknown: 'belli değil',
    closed: 'sıra kapalı',
    notCalling: 'şu an çağrı yok',
    turnAt: time => `sıranız yaklaşık ${time}`,
    byAppointment: 'yalnızca randevuyla',
  },
  uk: {
    title: 'Час очікування',
    asOf: time => `станом на ${time}`,
    about: minutes => `близько ${minutes} хв`,
    short: 'менше 5 хв',
    unknown: 'важко сказати',
    closed: 'чергу закрито',
    notCalling: 'зараз не викликають',
    turnAt: time => `черга близько ${time}`,
    byAppointment: 'лише за записом',
  },
  ar: {
    title: 'مدة الانتظار',
    asOf: time => `آخر تحديث ${time}`,
    about: minutes => `نحو ${arabicMinutes(minutes)}`,
    short: 'أقل من 5 دقائق',
    unknown: 'يصعب تقديرها',
    closed: 'قائمة الانتظار مغلقة',
    notCalling: 'لا نداء حاليًا',
    turnAt: time => `دورك نحو الساعة ${time}`,
    byAppointment: 'بموعد مسبق فقط',
  },
};
