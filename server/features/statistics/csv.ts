import {stringify} from 'csv-stringify/sync';
import type {StaffLanguage} from '../../../src/common/domain/languages';
import {meanWait, type HourCounts} from '../../../src/common/domain/statistics';
import type {Day} from '../../../src/common/domain/time';

export interface CountedDay {
  day: Day;
  queueName: string;
  hours: HourCounts[];
}

// prettier-ignore
const HEADINGS: Record<StaffLanguage, string[]> = {
  de: ['Datum', 'Wochentag', 'Warteschlange', 'Stunde', 'Behandelt', 'Nicht erschienen', 'Vorher gegangen',
    'Mittlere Wartezeit (Min.)', 'Wartezeit gesamt (Min.)', 'Davon zu Hause (Min.)', 'Prognosen', 'Davon eingehalten'],
  en: ['Date', 'Weekday', 'Queue', 'Hour', 'Seen', 'No-shows', 'Left before the call',
    'Average wait (min)', 'Total wait (min)', 'Of which at home (min)', 'Forecasts', 'Of which held'],
  fr: ['Date', 'Jour', 'File', 'Heure', 'Reçus', 'Absences', 'Partis avant l’appel',
    'Attente moyenne (min)', 'Attente totale (min)', 'Dont à domicile (min)', 'Prévisions', 'Dont tenues'],
  it: ['Data', 'Giorno', 'Coda', 'Ora', 'Visitati', 'Non presentati', 'Usciti prima della chiamata',
    'Attesa media (min)', 'Attesa totale (min)', 'Di cui a casa (min)', 'Previsioni', 'Di cui rispettate'],
};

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
  return stringify([HEADINGS[language], ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
  });
}
