import {expect, test} from 'vitest';
import {readScannedCode} from '#common/domain/input/scannedCode';
import {LANGUAGES} from '#common/domain/languages';
import {readPdf} from '#test/support/pdf';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

const NAMES = ["Zoë D'Angelo-Weiß", 'Mia & Ben <Kind>', 'Олена Коваленко', 'Ayşe Yılmaz'];

test('the poster is one A4 page whose QR code leads to the practice, in every language', async () => {
  const {admin, server, code} = await openWaitingRoom();
  const name = 'Gemeinschaftspraxis Dr. Ayşe Yılmaz, Dr. Олена Коваленко & Kollegen am Mühlweg';
  await admin.patch('/practice', {name, primaryColor: '#ff0'});
  const texts = new Set();
  for (const language of LANGUAGES) {
    const poster = await readPdf(await admin.get(`/practice/poster?language=${language}`));
    expect(poster).toMatchObject({pages: 1, millimetres: [210, 297], link: `${server.url}/p/${code}`});
    expect(poster.text).toContain(name);
    expect(poster.text).toContain('112');
    texts.add(poster.text);
  }
  expect(texts.size).toBe(LANGUAGES.length);
});

test('names are unchanged on the slip, and the longest one fits', async () => {
  const {admin, walkIns} = await openWaitingRoom();
  for (const ticket of await walkIns(...NAMES, 'W'.repeat(40))) {
    const slip = await readPdf(await admin.get(`/tickets/${ticket.id}/slip`));
    expect(slip).toMatchObject({pages: 1, millimetres: [105, 148]});
    expect(slip.text).toContain(`Ihre Nummer ${ticket.number} ${ticket.patientName}`);
    expect(slip.text).toContain('01.02.2027, 09:0');
  }
});

test('Arabic and emoji print as they are, other scripts in Latin letters, and nothing is left out', async () => {
  const {admin, walkIns} = await openWaitingRoom();
  const printed = {
    'نور مراد': 'نور مراد',
    'Mia 🌻': 'Mia 🌻',
    王伟: 'WangWei',
    'ნინო ተስፋይ': 'nino tesfay',
    'Ana \u{f0000}': 'Ana ?',
    ['张'.repeat(40)]: 'Zhang'.repeat(40),
  };
  // PDF readers give Arabic words in either order, and its dots as control characters. lines.test.ts checks the order.
  const lettersIn = (text: string) => [...text.replace(/[ \p{Cc}]/gu, '')].sort();
  for (const ticket of await walkIns(...Object.keys(printed))) {
    const {text} = await readPdf(await admin.get(`/tickets/${ticket.id}/slip`));
    const [, name] = new RegExp(`${ticket.number}(.*) \\S+ · `).exec(text);
    expect(lettersIn(name)).toEqual(lettersIn(printed[ticket.patientName]));
  }
});

test("the slip's QR code attaches one phone, once", async () => {
  const {admin, server, code, walkIns} = await openWaitingRoom();
  const [ticket] = await walkIns('Hans Müller');
  const print = async () => readPdf(await admin.get(`/tickets/${ticket.id}/slip`));
  const scanned = readScannedCode((await print()).link, server.url);
  expect(scanned.code).toBe(code);

  const claim = () => server.patient().request('POST', `/practices/${code}/claims`, {token: scanned.claimToken});
  expect((await claim()).body).toMatchObject({id: ticket.id});
  expect(await outcome(claim())).toBe('409 claim_used');
  expect((await print()).link).toBeUndefined();
});

test("another practice cannot print a ticket's slip", async () => {
  const {server, walkIns} = await openWaitingRoom();
  const [ticket] = await walkIns('Hans Müller');
  const {admin: stranger} = await server.createPractice();
  expect(await outcome(stranger.request('GET', `/tickets/${ticket.id}/slip`))).toBe('404 not_found');
});
