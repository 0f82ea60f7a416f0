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

export async function csvOf(
  days: readonly CountedDay[],
  language: StaffLanguage,
  pause: () => Promise<void>,
): Promise<Buffer> {
  const weekday = new Intl.DateTimeFormat(language, {weekday: 'long', timeZone: 'UTC'});
  const parts = [Buffer.from(csvText([WORDS[language].statisticsHeadings]))];
  for (const {day, queueName, hours} of days) {
    await pause();
    const start = [day, weekday.format(new Date(day)), queueName];
    const rows = hours.map(counts => [
      ...start,
      counts.hour,
      counts.seen,
      counts.noShows,
      counts.left,
      meanWait(counts)?.toFixed(0),
      counts.waitMinutes,
      counts.homeMinutes,
      counts.windows,
      counts.windowsHeld,
    ]);
    parts.push(Buffer.from(csvText(rows, {bom: false})));
  }
  return Buffer.concat(parts);
}
