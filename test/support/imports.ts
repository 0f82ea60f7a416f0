import {readFileSync} from 'node:fs';
import {strToU8, zipSync} from 'fflate';
import {DAY, iso, MINUTE} from '#common/domain/time';

export const SAMPLES = 'test/fixtures/imports';
export const sample = (name: string) => readFileSync(`${SAMPLES}/${name}`);

export const csvOf = (...lines: string[]) => Buffer.from(lines.join('\r\n'));

/** Each event is its lines, with spaces between. */
export const icsOf = (...events: string[]) =>
  csvOf(
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap(event => ['BEGIN:VEVENT', ...event.split(/ (?=[A-Z-]+[:;])/), 'END:VEVENT']),
    'END:VCALENDAR',
  );

const relations = (...targets: [type: string, target: string][]) =>
  `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${targets
    .map(
      ([type, target], place) =>
        `<Relationship Id="r${place}" Target="${target}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}"/>`,
    )
    .join('')}</Relationships>`;

/** A workbook with text in every cell. */
export function xlsxOf(sheets: Record<string, string[][]>) {
  const names = Object.keys(sheets);
  const cell = (text: string, column: number, row: number) =>
    `<c r="${String.fromCharCode(65 + column)}${row}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const rowsOf = (rows: string[][]) =>
    rows.map(
      (cells, at) => `<row r="${at + 1}">${cells.map((text, column) => cell(text, column, at + 1)).join('')}</row>`,
    );
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="r"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(
      ...names.map((_, at): [string, string] => ['worksheet', `worksheets/sheet${at}.xml`]),
    ),
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${rowsOf(sheets[name]).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))));
}

/** Headings, then 36 appointments a day for each doctor. */
export function manyRows(count: number, doctors: string[], firstDay: string) {
  const rows = Array.from({length: count}, (_, at) => {
    const turn = Math.floor(at / doctors.length);
    const start = iso(Date.parse(firstDay) + Math.floor(turn / 36) * DAY + (8 * 60 + (turn % 36) * 15) * MINUTE);
    const phone = `0171 392${String(at % 10_000).padStart(4, '0')}`;
    const patient = [`Müster ${at}, Jörg`, '03.04.1961', phone, 'Kontrolle'];
    return [start.slice(0, 10), start.slice(11, 16), '15', doctors[at % doctors.length], ...patient];
  });
  return [['Datum', 'Uhrzeit', 'Dauer', 'Behandler', 'Patient', 'Geburtsdatum', 'Telefon', 'Grund'], ...rows];
}
