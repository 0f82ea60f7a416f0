import {useStaff} from '#common/data/practice';
import {useLanguage, useStaffWords} from '#common/i18n';

type Figure = (value: number | null) => string;

const NO_VALUE = '–';
const HOURS_FROM_MINUTES = 120;

export const hourLabel = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

/** Numbers as the practice's country writes them. */
export function useFigures(): Record<'whole' | 'percent' | 'minutes' | 'duration', Figure> {
  const t = useStaffWords();
  const language = useLanguage();
  const {country} = useStaff().practice;
  // An English reader would take a German 1.234 for a fraction.
  const locale = language === 'en' ? language : `${language}-${country}`;
  const figure =
    (write: (value: number) => string): Figure =>
    value =>
      value === null ? NO_VALUE : write(value);
  const whole = figure(value => Math.round(value).toLocaleString(locale));
  const minutes = figure(value => t('statistics.minutes', {value: whole(value)}));
  return {
    whole,
    minutes,
    percent: figure(share => share.toLocaleString(locale, {style: 'percent'})),
    duration: figure(value =>
      value < HOURS_FROM_MINUTES ? minutes(value) : t('statistics.hours', {value: whole(value / 60)}),
    ),
  };
}
