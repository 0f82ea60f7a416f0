import {stringify} from 'csv-stringify/sync';
import type {StaffLanguage} from '#common/domain/languages';
import {meanWait, type HourCounts} from '#common/domain/queue/statistics';
import type {Day} from '#common/domain/time';
import {WORDS} from '#server/words';

export interface CountedDay {
  day: Day;
  queueName: string;
  hours: HourCounts[];
}

/** An Excel that splits at commas would start a cell in the middle of a name, where `escape_formulas` does not look. */
const asText = (name: string): string => name.replace(/,(?=[\s"]*[=+\-@])/g, ",'");

/**
 * For Excel in Germany, Austria and Switzerland: a byte order mark and semicolons, and whole numbers only,
 * since these countries differ on the decimal mark.
 */
export function csvOf(days: readonly CountedDay[], language: StaffLanguage): string {
  const weekday = new Intl.DateTimeFormat(language, {weekday: 'long', timeZone: 'UTC'});
  const rows = days.flatMap(({day, queueName, hours}) =>
    hours.map(counts => [
      day,
      weekday.format(new Date(day)),
      asText(queueName),
      counts.hour,
      counts.seen,
      counts.noShows,
      counts.left,
      meanWait(counts)?.toFixed(0),
      counts.waitMinutes,
      counts.homeMinutes,
      counts.windows,
      counts.windowsHeld,
    ]),
  );
  return stringify([WORDS[language].statisticsHeadings, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
  });
}
