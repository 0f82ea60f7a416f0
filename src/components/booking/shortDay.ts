import type {Times} from '../../common/data/useTimes';

/** `Mon 1 Feb`, `Mo. 1. Feb.`: the language's own short date, without its year. */
export function shortDay(times: Times, when: string): string {
  const day = times.moment(when);
  return day.format(
    `ddd ${day
      .localeData()
      .longDateFormat('ll')
      .replace(/ YYYY.*/, '')}`,
  );
}
