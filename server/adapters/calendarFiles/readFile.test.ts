import fc from 'fast-check';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import type {ImportChoices} from '#common/contract/imports';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {iso} from '#common/domain/time';
import {csvOf, icsOf, sample, xlsxOf} from '#test/support/imports';
import {readCalendarFile} from './readFile';

const SETTING = {
  timeZone: 'Europe/Berlin',
  country: 'DE',
  now: Date.parse('2027-02-01'),
  horizon: Date.parse('2029-02-01'),
} as const;

async function read(file: Buffer, choices: ImportChoices = {}) {
  const result = await readCalendarFile({file, choices, ...SETTING});
  if ('refused' in result) return {refused: result.refused};
  const items = result.entries.flatMap(piece => JSON.parse(piece)).map(item => ({...item, start: iso(item.start)}));
  const times = items.map(({start, minutes}) => `${start.slice(0, 16)} ${minutes}`);
  return {...result.layout, items, times, skipped: result.skipped.flatMap(piece => JSON.parse(piece))};
}

describe('a table', () => {
  test.each([
    ['25.3.27;8:15 Uhr;20', '2027-03-25T07:15 20'],
    ['Do, 25.03.2027;08.15;00:20', '2027-03-25T07:15 20'],
    ['Donnerstag, 25. März 2027;8;1,5 Std.', '2027-03-25T07:00 90'],
    ['March 25, 2027;2:30:00 PM;20 min', '2027-03-25T13:30 20'],
    ['3/25/2027;12:05 AM;20', '2027-03-24T23:05 20'],
    ['2027-03-25T08:15:00+02:00;;20', '2027-03-25T06:15 20'],
    ['25.03.2027 08:15;;20', '2027-03-25T07:15 20'],
    ['20270325;0815;2,0E+01', '2027-03-25T07:15 20'],
    ['46471;0,34375;20', '2027-03-25T07:15 20'],
    ['25.03.2027;08:15 - 08:40;', '2027-03-25T07:15 25'],
  ])('reads %s', async (cells, time) => {
    expect((await read(csvOf('Datum;Zeit;Dauer;Patient', `${cells};Eva Roth`))).times).toEqual([time]);
  });

  test('names each row that is left out, with the cell that is at fault', async () => {
    const {items, skipped} = await read(
      csvOf(
        'Datum;Zeit;Dauer;Patient;Status',
        '30.02.2027;08:00;10;A;',
        '28.03.2027;02:30;10;B;',
        '25.03.2027;08:00;lang;C;',
        '25.03.2027;08:00;10;;',
        '25.03.2027;;;Teamtag;',
        '25.01.2027;08:00;10;D;',
        '25.03.2027;08:00;10;E;Déplacé',
        '25.03.2072;08:00;10;F;',
        '25.03.2027;08:00;10;"G;',
      ),
    );
    expect(items).toEqual([]);
    expect(skipped.map(({row, reason, fault, value}) => [row, fault ?? reason, value])).toEqual([
      [2, 'date', '30.02.2027'],
      [3, 'time', '02:30'],
      [4, 'minutes', 'lang'],
      [5, 'name', ''],
      [6, 'all_day', undefined],
      [7, 'past', undefined],
      [8, 'cancelled', undefined],
      [9, 'too_far', undefined],
      [10, 'quotes', undefined],
    ]);
  });

  test('remarks on whatever it cannot keep, or has to assume', async () => {
    const file = csvOf(
      'Datum;Zeit;Patient;Geburtsdatum;Telefon;E-Mail;Grund',
      `25.03.2027;08:00;${'A'.repeat(41)};14.03.25;keins;at;${'b'.repeat(201)}`,
    );
    const [item] = (await read(file, {minutes: 25})).items;
    expect(item).toMatchObject({minutes: 25, birthDate: null, phone: null, email: null});
    expect(item.remarks).toEqual(['name_cut', 'reason_cut', 'bad_birth_date', 'bad_phone', 'bad_email', 'no_length']);
  });

  test('loses no row after a stray quotation mark', async () => {
    const rows = ['8:00;Eva;"Knie" links', '9:00;Mia;Husten', '10:00;Ben;"Fuß"', '11:00;Tom;"eins\nzwei"'];
    const {items, skipped} = await read(csvOf('Datum;Zeit;Patient;Grund', ...rows.map(row => `25.03.2027;${row}`)));
    expect(items.map(({row, reason}) => `${row} ${reason}`)).toEqual(['3 Husten', '4 Fuß', '5 eins\nzwei']);
    expect(skipped).toMatchObject([{row: 2, fault: 'quotes'}]);
  });

  test.each(['1713920001', '491713920001', '="01713920001"'])('reads the phone number %s', async phone => {
    const file = csvOf('Datum;Zeit;Patient;Telefon;Status', `25.03.2027;8:00;Eva;${phone};nicht abgesagt`);
    expect((await read(file)).items).toMatchObject([{phone: '+491713920001'}]);
  });

  test('has one order of day and month, which any of its dates may show', async () => {
    const file = (born: string) => csvOf('Date,Time,Minutes,Patient,Date of birth', `03/04/2027,8:00,10,A,${born}`);
    expect((await read(file('12/24/1950'))).times).toEqual(['2027-03-04T07:00 10']);
    expect((await read(file('24/12/1950'))).times).toEqual(['2027-04-03T06:00 10']);
    expect(await read(file('01/02/1950'))).toMatchObject({question: 'import_date_order', items: []});
    expect((await read(file('01/02/1950'), {dateOrder: 'monthFirst'})).items[0].birthDate).toBe('1950-01-02');
  });

  test.each(['utf8', 'utf16', 'windows-1252'])('reads %s under a title, with repeated headings', async encoding => {
    const headings = 'Datum\tVon\tBis\tName\tVorname';
    const text = ['Termine, Praxis; Süd', '', headings, '25.03.2027\t8:00\t8:10\tWeiß\tŠárka', headings].join('\n');
    const {items, skipped} = await read(iconv.encode(text, encoding));
    expect([items.map(({name}) => name), skipped]).toEqual([['Šárka Weiß'], []]);
  });

  test('without headings is read as staff name its columns', async () => {
    const file = csvOf('25.03.2027;08:00;Eva Roth');
    expect((await read(file)).question).toBe('import_columns');
    expect((await read(file, {columns: 'date,time,name'})).items).toMatchObject([{name: 'Eva Roth', row: 1}]);
  });

  test('is the first sheet with known headings, or the chosen one', async () => {
    const of = (name: string) => [
      ['Datum', 'Zeit', 'Patient'],
      ['25.03.2027', '8:00', name],
    ];
    const file = xlsxOf({Hinweise: [['Bitte lesen']], Albers: of('Eva'), Probe: of('Mia')});
    expect(await read(file)).toMatchObject({sheets: ['Hinweise', 'Albers', 'Probe'], sheet: 1, items: [{name: 'Eva'}]});
    expect((await read(file, {sheet: 2})).items).toMatchObject([{name: 'Mia'}]);
  });
});

describe('a calendar', () => {
  const visit = 'UID:1 SUMMARY:Eva DURATION:PT10M';

  test('keeps the wall clock of a series in a zone that it does not describe, up to its last day', async () => {
    for (const zone of ['Europe/Berlin', 'Romance Standard Time', '"(UTC+01:00) Amsterdam, Berlin, Bern"']) {
      const file = icsOf(`${visit} DTSTART;TZID=${zone}:20270324T153000 RRULE:FREQ=WEEKLY;UNTIL=20270331T133000Z`);
      expect((await read(file)).times).toEqual(['2027-03-24T14:30 10', '2027-03-31T13:30 10']);
    }
  });

  test('follows a series without an end for a year, and says what it leaves', async () => {
    const {times, skipped} = await read(icsOf(`${visit} DTSTART:20200105T090000 RRULE:FREQ=MONTHLY;BYDAY=1MO`));
    expect([times.length, times[0], times.at(-1)]).toEqual([12, '2027-02-01T08:00 10', '2028-01-03T08:00 10']);
    expect(skipped).toMatchObject([
      {reason: 'past', isSeries: true},
      {reason: 'too_far', isSeries: true, start: '2028-02-07T08:00:00.000Z'},
    ]);
  });

  test('adds single dates to a series, and takes out days and cancelled appointments', async () => {
    const {times, skipped} = await read(
      icsOf(
        `${visit} DTSTART:20270301T090000 RRULE:FREQ=DAILY;COUNT=3 RDATE:20270310T100000 EXDATE;VALUE=DATE:20270302`,
        `${visit} DTSTART:20270303T090000 RECURRENCE-ID:20270303T080000Z STATUS:CANCELLED`,
      ),
    );
    expect(times).toEqual(['2027-03-01T08:00 10', '2027-03-10T09:00 10']);
    expect(skipped).toMatchObject([{row: 2, reason: 'cancelled'}]);
  });

  test('follows changes to "this and all following", also over a clock change', async () => {
    const onward = (day: string) => `UID:1 RECURRENCE-ID;RANGE=THISANDFUTURE:2027${day}T090000`;
    const {items, times, skipped} = await read(
      icsOf(
        `${visit} DTSTART:20270312T090000 RRULE:FREQ=WEEKLY;COUNT=7`,
        `${onward('0319')} SUMMARY:Mia DTSTART:20270322T103000 DURATION:PT20M`,
        `${visit} DTSTART:20270402T150000 RECURRENCE-ID:20270402T090000`,
        `${onward('0416')} SUMMARY:Mia DTSTART:20270416T090000 STATUS:CANCELLED`,
      ),
    );
    expect(items.map(({name}, at) => `${times[at]} ${name}`)).toEqual([
      '2027-03-12T08:00 10 Eva',
      '2027-03-22T09:30 20 Mia',
      '2027-03-29T08:30 20 Mia',
      '2027-04-02T13:00 10 Eva',
      '2027-04-12T08:30 20 Mia',
    ]);
    expect(skipped).toMatchObject([{row: 4, reason: 'cancelled', isSeries: true}]);
  });

  test('may fold a line in the middle of a letter', async () => {
    const file = Buffer.from(String(icsOf('DTSTART:20270301T090000 SUMMARY:J\xc3\r\n \xb6rg')), 'latin1');
    expect((await read(file)).items).toMatchObject([{name: 'Jörg'}]);
  });

  test('may have spaces at the ends of its lines', async () => {
    const file = String(icsOf('DTSTART:20270301T090000 SUMMARY:Eva\r\n Roth')).replaceAll('\r\n', ' \r\n');
    expect((await read(Buffer.from(file))).items).toMatchObject([{name: 'Eva Roth'}]);
  });

  test('names what it cannot work out, and reads the rest', async () => {
    const {times, skipped} = await read(
      icsOf(
        `${visit} DTSTART;TZID=Nirgendwo:20270301T090000`,
        `${visit} DTSTART:20270301T090000 RRULE:FREQ=SECONDLY`,
        `${visit} DTSTART:20270230T090000`,
        visit,
        `${visit} DTSTART:20270301T090000`,
      ),
    );
    expect(skipped.map(({fault}) => fault)).toEqual(['zone', 'repeat', 'date', 'date']);
    expect(times).toEqual(['2027-03-01T08:00 10']);
  });

  test.each(['bitte nüchtern', 'RRULE:FREQ=OFT', 'DTEND;TZID="Europe/Berlin:20270302T091000', 'LOCATION;Raum 2'])(
    'leaves out only the appointment with the line %s, and quotes it',
    async line => {
      const events = ['Eva', `Mia\r\n${line}`, 'Ben\r\n  Roth'].map(
        (name, at) => `DTSTART:2027030${at + 1}T090000 SUMMARY:${name}`,
      );
      const file = String(icsOf(...events)).replace('VERSION:2.0', 'VERSION 2.0');
      const {items, skipped} = await read(Buffer.from(file));
      expect(items.map(({name}) => name)).toEqual(['Eva', 'Ben Roth']);
      expect(skipped).toMatchObject([
        {row: 2, reason: 'unreadable', fault: 'line', value: line, name: 'Mia', start: '2027-03-02T08:00:00.000Z'},
      ]);
    },
  );

  test('takes no time from a zone whose description is damaged', async () => {
    const zone = 'BEGIN:VTIMEZONE TZID:Eigene BEGIN:STANDARD TZOFFSETTO+0100 END:STANDARD END:VTIMEZONE';
    const file = String(icsOf(`${visit} DTSTART;TZID=Eigene:20270301T090000`));
    const {skipped} = await read(Buffer.from(file.replace('VERSION:2.0', zone.replaceAll(' ', '\r\n'))));
    expect(skipped).toMatchObject([{fault: 'zone', value: 'Eigene'}]);
  });

  test.each([
    ['BEGIN:VEVENT', 'BEGIN VEVENT'],
    ['BEGIN:VEVENT\r\n', ''],
    ['END:VEVENT\r\n', ''],
    ['END:VCALENDAR', ''],
  ])('is refused, and not read in part, where %j became %j', async (line, damaged) => {
    const file = String(icsOf(`${visit} DTSTART:20270301T090000`, `${visit} DTSTART:20270302T090000`));
    expect(await read(Buffer.from(file.replace(line, damaged)))).toEqual({refused: 'import_unreadable'});
  });
});

describe('a refusal', () => {
  test('comes for a zip that unpacks hugely, also where it states a small size', async () => {
    const bomb = Buffer.from(zipSync({'xl/workbook.xml': new Uint8Array(IMPORT_LIMITS.unpackedBytes + 1)}, {level: 1}));
    bomb.writeUInt32LE(100, 22);
    expect(await read(bomb)).toEqual({refused: 'import_too_large'});
  });

  test('comes for too many rows, an empty file and an old workbook', async () => {
    const rows = `Datum;Zeit\n${'1;2\n'.repeat(IMPORT_LIMITS.rows + 1)}`;
    expect(await read(Buffer.from(rows))).toEqual({refused: 'import_too_large'});
    expect(await read(Buffer.alloc(0))).toEqual({refused: 'import_empty'});
    expect(await read(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).toEqual({refused: 'import_old_excel'});
  });

  test('or a reading comes for any damage to a file', async () => {
    const names = ['german-guessed-headers.csv', 'google-style.ics', 'outlook-style.ics', 'terminliste.xlsx'];
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {minLength: 1, maxLength: 6});
    const property = fc.asyncProperty(fc.constantFrom(...names), damage, async (name, changes) => {
      const file = sample(name);
      for (const [at, byte] of changes) file[at % file.length] = byte;
      for (const {minutes, name: patient} of (await read(file)).items ?? []) {
        expect([Number.isInteger(minutes) && minutes > 0, patient.length > 0]).toEqual([true, true]);
      }
    });
    await fc.assert(property, {seed: 21, numRuns: 300});
  });
});
