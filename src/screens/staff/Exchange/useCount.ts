import {useLanguage} from '#common/i18n';

/** A sentence's values for a count that may run into thousands: `count` picks the plural, and `number` is shown. */
export function useCount(): (count: number) => {count: number; number: string} {
  const language = useLanguage();
  return count => ({count, number: count.toLocaleString(language)});
}
