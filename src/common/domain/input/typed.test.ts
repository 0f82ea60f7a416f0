import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readPracticeCode} from '../practice/practiceCode';
import {cleanLine, cleanText, readBirthDate, readColor, readDate, readNumber, readTime} from './typed';

const seeded = {seed: 2027};

test.each([
  '14.03.1948',
  '14.3.1948',
  '1948-03-14',
  ' 14. 3. 1948 ',
  '14/03/1948',
  '03/14/1948',
  '14-03-1948',
  '14,3,1948',
  '14031948',
  '14. März 1948',
  '14 mars 1948',
  'March 14, 1948',
  '14-Mar-1948',
  '14 березня 1948',
  '١٤.٠٣.١٩٤٨',
  '١٤٫٠٣٫١٩٤٨',
  '١٤ مارس ١٩٤٨',
  '14 آذار 1948',
  '\u200e１４．０３．１９４８',
])('the date %j is 14 March 1948', typed => expect(readDate(typed)).toEqual({value: '1948-03-14'}));

test.each([
  ['03/04/48', 'ambiguous_date'],
  ['03/04/1948', 'ambiguous_date'],
  ['14.03.48', 'short_year'],
  ['31.02.1990', 'invalid_date'],
  ['1.1.0001', 'invalid_date'],
  ['14. Monat 1948', 'invalid_date'],
  ['yesterday', 'invalid_date'],
  ['', 'invalid_date'],
])('the date %j is doubted as %s', (typed, doubt) => expect(readDate(typed)).toEqual({doubt}));

test.each(['de', 'de-AT', 'en', 'fr', 'it', 'tr', 'uk'])(
  'every month is known by its long and short name in %s',
  locale => {
    for (const month of ['long', 'short'] as const) {
      const format = new Intl.DateTimeFormat(locale, {day: 'numeric', month, timeZone: 'UTC'});
      for (let index = 0; index < 12; index++) {
        const date = new Date(Date.UTC(1948, index, 14));
        expect(readDate(`${format.format(date)} 1948`)).toEqual({value: date.toISOString().slice(0, 10)});
      }
    }
  },
);

test.each([
  ['14.03.48', {value: '1948-03-14'}],
  ['140348', {value: '1948-03-14'}],
  ['14. März 48', {value: '1948-03-14'}],
  ['14.03.05', {value: '2005-03-14'}],
  ['14.03.27', {value: '1927-03-14'}],
  ['5.1.2027', {value: '2027-01-05'}],
  ['14.03.25', {doubt: 'short_year'}],
  ['03/04/48', {doubt: 'ambiguous_date'}],
  ['31.02.48', {doubt: 'invalid_date'}],
])('on 5 January 2027, the date of birth %j is %j', (typed, reading) =>
  expect(readBirthDate(typed, '2027-01-05')).toEqual(reading),
);

test('the digits of every numbering system are read', () => {
  const decimal = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem => (9_876_543_210).toLocaleString('en', {numberingSystem, useGrouping: false}))
    .filter(digits => /^\p{Nd}+$/u.test(digits));
  expect(decimal.length).toBeGreaterThan(20);
  expect(new Set(decimal.map(readNumber))).toEqual(new Set([9_876_543_210]));
});

test('every real date is read back from each way of writing it', () => {
  const dates = fc.date({min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true});
  fc.assert(
    fc.property(dates, date => {
      const value = date.toISOString().slice(0, 10);
      const [year, month, day] = value.split('-');
      for (const typed of [
        value,
        `${day}.${month}.${year}`,
        `${Number(day)}.${Number(month)}.${year}`,
        day + month + year,
      ]) {
        expect(readDate(typed)).toEqual({value});
      }
    }),
    seeded,
  );
});

test.each([
  ['8:00', '08:00'],
  ['08.00', '08:00'],
  ['8', '08:00'],
  ['۸:۳۰', '08:30'],
  ['830', '08:30'],
  ['1230', '12:30'],
  ['8h30', '08:30'],
  ['18 Uhr', '18:00'],
  ['24:00', '24:00'],
  ['24:01', undefined],
  ['8:60', undefined],
  ['8.5', undefined],
  ['', undefined],
])('the time %j is %s', (typed, value) => expect(readTime(typed).value).toBe(value));

test.each([
  ['#0a7', '#00AA77'],
  ['00AA77', '#00AA77'],
  ['#00aa7', undefined],
  ['green', undefined],
])('the colour %j is %s', (typed, value) => expect(readColor(typed).value).toBe(value));

test.each([
  [' 15 ', 15],
  ['15 Min.', 15],
  ['15min', 15],
  ['15 minutes', 15],
  ['ca. 15 Minuten', 15],
  ['10 хв', 10],
  ['10 dk', 10],
  ['0', 0],
  ['-5', -5],
  ['15,0', 15],
  ['7,5', 7.5],
  ['', undefined],
  ['1 h', NaN],
  ['10-15', NaN],
  ['1.000', NaN],
  ['0x10', NaN],
])('the number %j is %s', (typed, value) => expect(readNumber(typed)).toBe(value));

test.each([
  'k7m 2px',
  'K7M-2PX',
  ' K7M–2PX\n',
  'https://wait.example/p/k7m2px?from=poster',
  'wait.example/p/K7M2PX/join',
  '(https://wait.example/p/K7M2PX).',
  'K7M 2PX.',
])('the practice code %j is K7M2PX', typed => expect(readPracticeCode(typed)).toBe('K7M2PX'));

test('names keep their letters, and lose only what cannot be seen', () => {
  for (const name of ["Zoë D'Angelo-Weiß", 'Mia & Ben <Kind>', 'Олена Коваленко', 'Ayşe Yılmaz', 'Mia 🌷']) {
    expect(cleanLine(` ${name.normalize('NFD')}\u0000\ud83d\u202e\r\n`)).toBe(name);
  }
  expect(cleanText('one\r\ntwo')).toBe('one\ntwo');
});

test('reading twice is the same as reading once, since forms and the server both read', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), typed => {
      expect(cleanText(cleanText(typed))).toBe(cleanText(typed));
      expect(cleanLine(cleanLine(typed))).toBe(cleanLine(typed));
    }),
    seeded,
  );
});

test.each([
  'يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر',
  'كانون الثاني,شباط,آذار,نيسان,أيار,حزيران,تموز,آب,أيلول,تشرين الأول,تشرين الثاني,كانون الأول',
])('the Arabic months %s are read', names =>
  expect(names.split(',').map(name => Number(readDate(`٧ ${name} ١٩٩٠`).value?.slice(5, 7)))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
  ]),
);

test('minutes are read with their Arabic unit', () =>
  expect(['١٥ دقيقة', '٥ دقائق', '۷٫۵'].map(readNumber)).toEqual([15, 5, 7.5]));
