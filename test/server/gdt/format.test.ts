import {isAscii, isUtf8} from 'node:buffer';
import {readdirSync, readFileSync} from 'node:fs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';
import {GDT_CHARSETS} from '#common/domain/gdt/files';
import {Refusal} from '#server/core/refusal';
import {readPatients, writePatientRequest, writeResult} from '#server/features/integrations/gdt/format';
import {GDT_SETTINGS, gdtFile, gdtLines, readStrictly} from '#test/support/gdt';
import {testServer} from '#test/support/onBothDatabases';
import {allRows} from '../trust/tables';

const FOLDER = 'test/fixtures/gdt';
const sample = (name: string) => readFileSync(`${FOLDER}/${name}`);
const EXPECTED: Record<string, Record<string, string>> = JSON.parse(sample('expected.json').toString());
const READABLE = Object.keys(EXPECTED).filter(name => !EXPECTED[name].refused);
const SEEDED = {seed: 21, numRuns: 300};

function outcomeOf(file: Buffer) {
  try {
    return readPatients(file, 'DE')[0];
  } catch (error) {
    if (error instanceof Refusal && error.status === 400) return error.body.code;
    throw error;
  }
}

test('every sample reads as expected, and nothing is stored', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const read = (file: Buffer) =>
    admin.request('POST', '/gdt/read', file, {'content-type': 'application/octet-stream', 'idempotency-key': 'one'});
  expect([...Object.keys(EXPECTED), 'expected.json'].sort()).toEqual(readdirSync(FOLDER).sort());
  await server.catchUp();
  const before = await allRows(server);

  for (const name of READABLE)
    expect((await read(sample(name))).body, name).toEqual({phone: null, email: null, ...EXPECTED[name]});
  const refusals = [
    [sample('half-written.gdt'), /incomplete: it ends inside a line/],
    [sample('result-6310.gdt'), /6310 is a result addressed to the practice software/],
    [Buffer.alloc(0), /empty/],
    [Buffer.from('Name;Vorname\r\n'), /not a GDT file/],
    [Buffer.concat([gdtFile(), Buffer.from('rest\r\n')]), /Line 10 /],
    [gdtFile({3103: '31021984'}), /Field 3103/],
    [gdtFile({3000: '', 3101: ' '}), /neither a patient number/],
    [Buffer.concat([gdtFile(), gdtFile({3000: '7'})]), /more than one patient/],
  ] as const;
  for (const [file, cause] of refusals)
    expect(await read(file)).toMatchObject({status: 400, body: {message: expect.stringMatching(cause)}});
  expect(await allRows(server)).toEqual(before);
});

const edited = (edit: (text: string) => string) => (file: Buffer) =>
  Buffer.from(edit(file.toString('latin1')), 'latin1');

test.each([
  ['LF', edited(text => text.replaceAll('\r', ''))],
  ['CR', edited(text => text.replace(/\r?\n/g, '\r'))],
  ['no last line break', edited(text => text.trimEnd())],
  ['a closing Ctrl-Z and zeros', edited(text => `${text}\x1a\0\0`)],
  ['a byte order mark', edited(text => `\xef\xbb\xbf${text}`)],
  ['padding and blank lines', edited(text => text.replace(/\r?\n/g, '   \r\n\r\n'))],
  ['no lengths', edited(text => text.replace(/^\d{3}/gm, '000'))],
  ['a trailer', edited(text => `${text}01041211\r\n01380006310\r\n01041211\r\n`)],
  ['the record twice', edited(text => text + text)],
])('the samples read the same with %s', (_, vary) => {
  for (const name of READABLE) expect(readPatients(vary(sample(name)), 'DE'), name).toMatchObject([EXPECTED[name]]);
});

test('a file that is cut off anywhere is never read', () => {
  for (const name of READABLE) {
    const file = sample(name);
    for (let size = 0; size < file.toString('latin1').trimEnd().length; size++)
      expect(outcomeOf(file.subarray(0, size)), `${name} at ${size}`).toMatch(/^gdt_(incomplete|no_patient)$/);
  }
});

test.each([
  ['Übel-Groß', 'cp437', '3'],
  ['Müller', 'cp437', '1'],
  ['Gómez-Hernández', 'cp1252', '3'],
  ['D’Angelo', 'cp1252', '3'],
  ['Šimić', 'utf8', '2'],
  ['Коваленко', 'utf8', '3'],
  ['Weiß', 'cp1252', '2'],
  ['André', 'cp1252', ''],
  ['Muster [Test]', 'cp437', ''],
])('%s in %s is read although field 9206 says "%s"', (lastName, charset, stated) => {
  expect(outcomeOf(gdtFile({3101: lastName, 3102: 'Eva', 9206: stated}, charset))).toMatchObject({lastName});
});

test('UTF-16, an unknown birthday, a bad phone number, and a doctor in front of the patient', () => {
  const utf16 = iconv.encode(gdtFile({}, 'utf8').toString(), 'utf16');
  expect(outcomeOf(utf16)).toMatchObject({lastName: 'Weiß', firstName: 'Käthe'});
  const vague = gdtFile({3103: '00001950', 3618: 'keine', 3626: '030 23125102', 3619: '-'});
  expect(outcomeOf(vague)).toMatchObject({birthDate: null, phone: '+493023125102', email: null});
  const lines = ['8000 6301', '8200 Obj_Arzt', '3101 Arzt', '8201 3', '8200 Obj_Patient', '3101 Berg', '8201 3'];
  expect(outcomeOf(gdtLines(lines.map(line => line.split(' ') as never)))).toMatchObject({lastName: 'Berg'});
});

test('random bytes, and samples with random damage, are read or refused and nothing else', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {maxLength: 8});
  const damaged = fc.tuple(fc.constantFrom(...READABLE), damage).map(([name, changes]) => {
    const file = sample(name);
    for (const [at, byte] of changes) file[at % file.length] = byte;
    return file;
  });
  const random = fc.uint8Array({maxLength: 400}).map(bytes => Buffer.from(bytes));
  const property = fc.property(fc.oneof(random, damaged), file => {
    const outcome = outcomeOf(file);
    if (typeof outcome === 'string') expect(outcome).toMatch(/^gdt_/);
    else expect(JSON.stringify(outcome)).not.toMatch(/\\u00[01]/);
  });
  fc.assert(property, {...SEEDED, numRuns: 3000});
});

const LETTERS = {ascii: 'äöüß', cp437: 'äöüßéñç', cp1252: 'äöüßéøáž', utf8: 'äöüßşıłї'};
const word = (letters: string) =>
  fc
    .tuple(fc.constantFrom(...'ABZÄÖÜ'), fc.string({unit: fc.constantFrom(...`aeinrst${letters}`), maxLength: 12}))
    .map(parts => parts.join(''));
const DAY = fc
  .date({min: new Date('1900-01-01'), max: new Date('2027-01-01'), noInvalidDate: true})
  .map(date => date.toISOString().slice(0, 10));
const REST = {procedure: 'ALLG00', day: '2027-02-01', time: '09:15', continued: 'See PDF', pdfPath: 'W1.pdf'};
const PATIENT = {patientNumber: '7', namePrefix: null, lastName: 'Yılmaz', firstName: 'Ayşe', birthDate: null};

test.each(GDT_CHARSETS)('what is written in %s is read back', charset => {
  const name = word(LETTERS[charset]);
  const patients = fc.record({
    patientNumber: fc.stringMatching(/^[0-9A-Z-]{1,10}$/),
    namePrefix: fc.constantFrom(null, 'von'),
    lastName: name,
    firstName: name,
    birthDate: DAY,
  });
  const property = fc.property(patients, fc.string({unit: 'binary', maxLength: 300}), (patient, text) => {
    const file = writeResult({...GDT_SETTINGS, charset}, {...REST, patient, title: text, text});
    const fields = readStrictly(file, 'latin1');
    expect(fields).toMatchObject({8000: ['6310'], 9218: ['02.10'], 8402: ['ALLG00'], 6200: ['01022027']});
    expect([...fields[6228], ...(fields[6304] ?? [])].filter(line => line.length > 60)).toEqual([]);
    // Bytes that happen to be valid UTF-8, as those of "Äž" are, are read as that: programs send it under any 9206.
    fc.pre(charset === 'utf8' || isAscii(file) || !isUtf8(file));
    // Our reader takes no results, so the record goes back as a patient.
    file.write('6301', 7);
    expect(readPatients(file, 'DE')).toMatchObject([patient]);
  });
  fc.assert(property, SEEDED);
});

test.each(['cp437', 'cp1252', 'utf8'] as const)('a text in %s loses no word to its line breaks', charset => {
  const property = fc.property(fc.array(word(LETTERS[charset]), {minLength: 1, maxLength: 60}), words => {
    const result = {...REST, patient: PATIENT, title: 'Form', text: words.join(' ')};
    expect(readStrictly(writeResult({...GDT_SETTINGS, charset}, result), charset)[6228].join(' ')).toBe(result.text);
  });
  fc.assert(property, SEEDED);
});

test('letters that the set lacks are spelled out, and a long text ends within field 8100', () => {
  const addressing = {...GDT_SETTINGS, charset: 'cp437'} as const;
  const text = `Олена 5 €\r\n01030001\n${'x'.repeat(200_000)}`;
  const fields = readStrictly(writeResult(addressing, {...REST, patient: PATIENT, title: 'Form', text}));
  expect(fields).toMatchObject({3000: ['7'], 3101: ['Yilmaz'], 3102: ['Ayse'], 9206: ['2']});
  expect([...fields[6228].slice(0, 2), fields[6228].at(-1)]).toEqual(['Olena 5 EUR', '01030001', 'See PDF']);
  const request = readStrictly(writePatientRequest(addressing));
  expect(request).toMatchObject({8000: ['6300'], 8315: ['PRAX_EDV'], 8316: ['WARTEZIM']});
});
