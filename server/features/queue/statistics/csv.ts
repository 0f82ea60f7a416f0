import type {StaffLanguage} from '#common/domain/languages';
import {meanWait, type HourCounts} from '#common/domain/queue/statistics';
import type {Day} from '#common/domain/time';
import {csvText} from '#server/core/spreadsheet';
import {WORDS} from '#server/words';

export interface CountedDay {
  day: Day;
  queueName: string;
  hours: HourCounts[];
}

export function csvOf(days: readonly CountedDay[], language: StaffLanguage): string {
  const weekday = new Intl.DateTimeFormat(language, {weekday: 'long', timeZone: 'UTC'});
  const rows = days.flatMap(({day, queueName, hours}) =>
    hours.map(counts => [
      day,
      weekday.format(new Date(day)),
      queueName,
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
  return csvText([WORDS[language].statisticsHeadings, ...rows]);
}
