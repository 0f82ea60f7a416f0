import {randomBytes} from 'node:crypto';
import {PDFDocument} from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {HOUR, MINUTE, RETENTION} from '#common/domain/time';
import {CAMERA, heicPhoto, lookAt, pdfOf, phonePhoto, SIGNATURE} from '#test/support/files';
import {testServer} from '#test/support/onBothDatabases';
import {readPdf} from '#test/support/pdf';
import {allRows} from './trust/tables';

async function practiceWithPatient() {
  const server = await testServer();
  const practice = await server.createPractice();
  const patient = server.patient();
  const uploads = `/practices/${practice.code}/uploads`;
  const upload = (id: string, file: Buffer) => patient.request('PUT', `${uploads}/${id}`, file);
  const send = (attachments: string[], more = {}, sender = patient) =>
    sender.request('POST', '/requests', {
      ...{practiceId: practice.id, kind: 'referral', patientName: 'Олена Коваленко', text: 'Zur Orthopädie'},
      ...{attachments, ...more},
    });
  /** What staff get of a file that a patient sends. */
  async function received(file: Buffer): Promise<Buffer> {
    expect((await upload('one', file)).body).toMatchObject({id: 'one'});
    return practice.admin.get(`/requests/${(await send(['one'])).body.id}/attachments/one`);
  }
  async function storedRows() {
    await server.catchUp();
    const {uploads: unsent, blobs, blobParts} = await allRows(server);
    return unsent.length + blobs.length + blobParts.length;
  }
  return {...practice, server, patient, uploads, upload, send, received, storedRows};
}

const UPRIGHT = {format: 'jpeg', hasMetadata: false, isRedOnTop: true};

test('a photo reaches staff upright, shrunk and without its location, whatever the device did', async () => {
  const {received} = await practiceWithPatient();
  const original = await phonePhoto(4000, 3000);
  expect(await lookAt(original)).toMatchObject({hasMetadata: true, isRedOnTop: false});
  const photo = await received(Buffer.concat([original, Buffer.from('<script>alert(1)</script>')]));
  expect(await lookAt(photo)).toEqual({...UPRIGHT, width: 1800, height: 2400});
  expect(photo.toString('latin1')).not.toMatch(new RegExp(`${CAMERA}|<script`));

  expect(heicPhoto().includes(CAMERA)).toBe(true);
  expect(await lookAt(await received(heicPhoto()))).toEqual({...UPRIGHT, width: 378, height: 508});
});

test('screenshots and scans work too, and what was transparent is white', async () => {
  const {received} = await practiceWithPatient();
  const upright = () => phonePhoto().then(photo => sharp(photo, {autoOrient: true}));
  for (const format of ['png', 'webp', 'gif', 'tiff', 'avif'] as const) {
    expect(await lookAt(await received(await (await upright()).toFormat(format).toBuffer())), format).toMatchObject(
      UPRIGHT,
    );
  }
  expect(await lookAt(await received(await (await upright()).toColourspace('cmyk').jpeg().toBuffer()))).toMatchObject(
    UPRIGHT,
  );
  const clear = sharp({create: {width: 8, height: 8, channels: 4, background: '#0000'}}).png();
  expect(
    (
      await sharp(await received(await clear.toBuffer()))
        .raw()
        .toBuffer()
    )[0],
  ).toBe(255);
});

test('a PDF keeps its pages, and loses its scripts, links and the files within it', async () => {
  const {received} = await practiceWithPatient();
  const pdf = await received(
    await pdfOf(['Befund', 'Labor'], {}, drawn => {
      drawn.addNamedJavaScript('start', 'app.alert(1)');
      drawn.link(0, 0, 200, 200, 'https://example.org/').file(Buffer.from('MZ'), {name: 'run.exe'});
      drawn
        .initForm()
        .formText('field', 50, 200, 200, 20, {value: 'Eingetragen', format: {type: 'date', param: 'm/d'}});
    }),
  );
  expect((await readPdf(pdf)).textOfPages).toEqual(['Befund', 'Labor']);
  const objects = (await PDFDocument.load(pdf)).context.enumerateIndirectObjects().join('\n');
  expect(objects).not.toMatch(/JavaScript|\/JS|\/URI|EmbeddedFile/);
  expect(objects, 'the filled-in field').toMatch(/\/Stamp[^>]*\/AP|\/AP[^]*\/Stamp/);

  const readOnly = await pdfOf(['Arztbrief'], {ownerPassword: 'clinic', pdfVersion: '1.7'});
  expect((await readPdf(await received(readOnly))).text).toBe('Arztbrief');
});

test('each refusal of a file names its cause, and nothing of it is stored', async () => {
  const {upload, storedRows} = await practiceWithPatient();
  const huge = sharp({create: {width: 8000, height: 6300, channels: 3, background: 'white'}}).jpeg({quality: 1});
  const refused: [Buffer, number, string][] = [
    [Buffer.alloc(0), 400, 'file_unreadable'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, 'file_unreadable'],
    [Buffer.from('<html><script>alert(1)</script>'), 400, 'file_unreadable'],
    [Buffer.from('%PDF-1.7 and nothing more'), 400, 'file_unreadable'],
    [heicPhoto().subarray(0, 900), 400, 'file_unreadable'],
    [await pdfOf(['Geheim'], {userPassword: 'secret'}), 400, 'pdf_locked'],
    [await pdfOf(Array(31).fill('Seite')), 413, 'pdf_too_many_pages'],
    [await huge.toBuffer(), 413, 'photo_too_many_pixels'],
    [Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'too_large'],
  ];
  for (const [file, status, code] of refused) expect(await upload('one', file)).toMatchObject({status, body: {code}});
  expect(await storedRows()).toBe(0);
});

test('five files go with a request, one of them a PDF, and each upload goes once', async () => {
  const {upload, send, patient, uploads, server} = await practiceWithPatient();
  const [photo, pdf] = [await phonePhoto(), await pdfOf(['Brief'])];
  for (const id of 'abcde') await upload(id, photo);
  for (const id of 'xyy') await upload(id, pdf);
  expect((await send([...'abcdex'])).body.fields).toEqual({attachments: {code: 'too_many', limit: 5}});
  expect((await send([...'axy'])).body.code).toBe('second_pdf');
  expect((await send(['a'], {}, server.patient())).body.code).toBe('file_gone');

  const {attachments} = (await send([...'dcbax'])).body;
  expect(attachments.map(({id, kind}) => id + kind)).toEqual(['dphoto', 'cphoto', 'bphoto', 'aphoto', 'xpdf']);
  expect((await send(['a'])).body.code).toBe('file_gone');
  await patient.delete(`${uploads}/e`);
  expect((await patient.get(uploads)).items).toMatchObject([{id: 'y', kind: 'pdf', pages: 1}]);
});

test('a device has at most 20 unsent uploads, and they go after two hours', async () => {
  const {upload, server, storedRows} = await practiceWithPatient();
  const photo = await phonePhoto(8, 8);
  for (let count = 0; count < 20; count++) expect((await upload(`n${count}`, photo)).status).toBe(200);
  expect(await upload('more', photo)).toMatchObject({status: 422, body: {code: 'upload_limit'}});
  expect(await storedRows()).toBe(60);
  server.clock.advance(2 * HOUR);
  expect(await storedRows()).toBe(0);
});

test('a file is served as a download of no known type, to its patient and its practice only', async () => {
  const {upload, send, admin, patient, server} = await practiceWithPatient();
  await upload('one', await pdfOf(['Brief']));
  const path = `/requests/${(await send(['one'])).body.id}/attachments/one`;
  expect(Object.fromEntries((await admin.request('GET', path)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment; filename="attachment.pdf"',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'cache-control': 'no-store',
  });
  const callers = [patient, server.patient(), (await server.createPractice()).admin, server.nobody];
  const statuses = await Promise.all(callers.map(async caller => (await caller.request('GET', path)).status));
  expect(statuses).toEqual([200, 404, 404, 401]);
});

test('a held request keeps its file from staff until it is delivered, and then for its 24 hours', async () => {
  const {upload, send, admin, server, storedRows} = await practiceWithPatient();
  await admin.put('/hours', {
    hours: [{weekday: 4, from: '08:00', until: '18:00'}],
    earlyJoinMinutes: 0,
    autoClose: true,
  });
  // Large enough to be stored in several parts.
  const noise = sharp(randomBytes(1200 * 900 * 3), {raw: {width: 1200, height: 900, channels: 3}});
  await upload('one', await noise.jpeg().toBuffer());
  const {id, deliverAt} = (await send(['one'], {deliver: 'when_open'})).body;
  async function statuses() {
    await server.catchUp();
    const paths = [`/requests/${id}/attachments/one`, `/requests/${id}/pdf`];
    return Promise.all(paths.map(async path => (await admin.request('GET', path)).status));
  }
  server.clock.set(Date.parse(deliverAt) - MINUTE);
  expect(await statuses()).toEqual([404, 404]);
  server.clock.set(Date.parse(deliverAt) + RETENTION - MINUTE);
  expect(await statuses()).toEqual([200, 200]);
  expect(await storedRows()).toBeGreaterThan(2);
  server.clock.advance(MINUTE);
  expect(await statuses()).toEqual([404, 404]);
  expect(await storedRows()).toBe(0);
});

test.each(['withdrawn', 'erased', 'its practice is deleted'])('a held file goes when %s', async way => {
  const {upload, send, admin, patient, code, storedRows} = await practiceWithPatient();
  await admin.put('/hours', {
    hours: [{weekday: 4, from: '08:00', until: '18:00'}],
    earlyJoinMinutes: 0,
    autoClose: true,
  });
  await upload('one', await phonePhoto());
  const {id, held} = (await send(['one'], {deliver: 'when_open'})).body;
  expect([held, await storedRows()]).toEqual([true, 2]);
  if (way !== 'withdrawn') await upload('unsent', await phonePhoto());
  if (way === 'its practice is deleted') await admin.delete(`/practice?code=${code}`);
  else await patient.delete(way === 'erased' ? '/devices/me' : `/requests/${id}`);
  expect(await storedRows()).toBe(0);
});

test('a request becomes one PDF: its text, a page for each photo, and the attached pages', async () => {
  const {upload, send, admin} = await practiceWithPatient();
  await upload('letter', await pdfOf(['Befund', 'Labor']));
  await upload('box', await phonePhoto());
  const {id} = (await send(['letter', 'box'], {birthDate: '14.3.1948', note: 'Ayşe Yılmaz holt sie ab'})).body;
  await admin.post(`/requests/${id}/questions`, {preset: 'which_specialist'});
  const [text, ...others] = (await readPdf(await admin.get(`/requests/${id}/pdf?language=de`))).textOfPages;
  for (const part of [
    'Praxis Nord',
    'Anfrage einer Überweisung',
    'Олена Коваленко',
    '14.03.1948',
    'Zur Orthopädie',
    'Ayşe Yılmaz',
    '01.02.2027, 09:00',
    'Rückfrage: Zu welcher',
  ]) {
    expect(text).toContain(part);
  }
  expect(others).toEqual([expect.stringMatching(/^Foto 1 Олена Коваленко .* 2\/2$/), 'Befund', 'Labor']);
});

test('a form becomes one PDF, with all that was shown and a signature that can be seen', async () => {
  const {upload, admin, patient} = await practiceWithPatient();
  const lines = Array.from({length: 70}, (_, line) => `Absatz ${line}.`);
  const fields = [
    {key: 'sign', label: 'Unterschrift', type: 'signature'},
    {key: 'card', label: 'Ihre Karte', type: 'photo'},
    {key: 'weight', label: 'Gewicht', type: 'number', unit: 'kg'},
    {key: 'about', label: [...lines, 'q'.repeat(300)].join('\n'), type: 'info'},
  ];
  const form = await admin.post('/forms', {title: 'Einwilligung', fields, published: true});
  async function pdfWith(answers: object) {
    const {id} = await patient.post(`/forms/${form.id}/submissions`, {patientName: 'Zoë Weiß', answers});
    return readPdf(await admin.get(`/requests/${id}/pdf?language=de`));
  }
  await upload('front', await phonePhoto());
  const signed = await pdfWith({sign: SIGNATURE, card: ['front'], weight: '72,5'});
  expect(signed.text).toContain('Auf dem Bildschirm unterschrieben Ihre Karte Foto 1 Gewicht 72,5 kg');
  expect(signed.textOfPages.join(' ').match(/Absatz \d+\./g)).toEqual(lines);
  expect(signed.textOfPages.join('').match(/q/g)).toHaveLength(300);
  expect(signed.textOfPages.at(-1)).toContain('Foto 1: Ihre Karte');
  const typed = await pdfWith({sign: {typedName: 'Zoë Weiß'}});
  expect(typed.text).toContain('Zoë Weiß (als Unterschrift eingegeben)');
  expect([signed.blackPixels > 100, typed.blackPixels]).toEqual([true, 0]);
});
