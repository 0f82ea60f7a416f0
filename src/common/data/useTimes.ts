import moment from 'moment-timezone';
import {use, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useConnection} from '#common/client/connection';
import {writeDate} from '#common/domain/input/typed';
import {dayOf, MINUTE, wallTimeOf, type Day, type Instant} from '#common/domain/time';
import {useComma, useLanguage} from '#common/i18n';
import {TimeZoneContext} from './practice';

/** An instant as a number or as the API's text, or a `Day`. */
type When = Instant | string;

export interface Times {
  timeZone: string;
  /** With its space. Arabic has its own. */
  comma: string;
  /** `09:05` */
  time: (instant: When) => string;
  /** `9:05` */
  spokenTime: (instant: When) => string;
  /** `Monday, 1 February 2027` */
  day: (when: When) => string;
  /** `Monday, 1 February 2027, 09:05` */
  dayAndTime: (instant: When) => string;
  /** `14.03.1948` */
  date: (day: Day) => string;
  /** `Mon, 1 Feb 2027` */
  briefDay: (when: When) => string;
  /** `1 Feb`, `1. Feb.` */
  dayAndMonth: (when: When) => string;
  /** `Mon 1 Feb`, `Mo. 1. Feb.` */
  shortDay: (when: When) => string;
  /** `Mon 1 Feb, 9:05` */
  shortDayAndTime: (instant: When) => string;
  /** The practice's date at that instant. */
  dayOf: (instant: When) => Day;
  /** For any other format: a moment in the practice's zone and the reader's language. */
  moment: (when: When) => moment.Moment;
}

export const withoutLeadingZero = (time: string): string => time.replace(/^0/, '');

/** Every screen shows the practice's time, whatever the device's zone. */
export function useTimes(): Times {
  const timeZone = use(TimeZoneContext);
  const language = useLanguage();
  const comma = useComma();
  return useMemo(() => {
    const at = (when: When): moment.Moment => moment.tz(when, timeZone).locale(language === 'en' ? 'en-gb' : language);
    const time = (instant: When): string => wallTimeOf(new Date(instant).getTime(), timeZone);
    const day = (when: When): string => at(when).format(`dddd${comma}LL`);
    const spokenTime = (instant: When): string => withoutLeadingZero(time(instant));
    const dayAndMonth = (when: When): string => {
      const withYear = at(when).localeData().longDateFormat('ll');
      return at(when).format(withYear.replace(/ YYYY.*/, ''));
    };
    const shortDay = (when: When): string => `${at(when).format('ddd')} ${dayAndMonth(when)}`;
    return {
      timeZone,
      comma,
      time,
      spokenTime,
      day,
      dayAndTime: instant => `${day(new Date(instant).getTime())}${comma}${time(instant)}`,
      date: writeDate,
      briefDay: when => at(when).format(`ddd${comma}ll`),
      dayAndMonth,
      shortDay,
      shortDayAndTime: instant => `${shortDay(instant)}${comma}${spokenTime(instant)}`,
      dayOf: instant => dayOf(new Date(instant).getTime(), timeZone),
      moment: at,
    };
  }, [timeZone, language, comma]);
}

/** The server's time, read anew every `step` milliseconds, and on waking: timers stand still while a phone sleeps. */
export function useNow(step: number): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), step);
    const appState = AppState.addEventListener('change', state => state === 'active' && setNow(Date.now()));
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [step]);
  return now + useConnection(({clockOffset}) => clockOffset);
}

export const useToday = (): Day => useTimes().dayOf(useNow(MINUTE));
