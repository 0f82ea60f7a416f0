import {expect, test} from 'vitest';
import {DAY, HOUR} from '#common/domain/time';
import {phonePhoto} from '#test/support/files';
import {allRows} from '../trust/tables';
import {from, HOME, outcomeOf, PHONE, practiceBehindProxy, PRANKSTER, tally, WIFI} from './practice';

const REFUSED = '429 address_limit';

test('one address has 8 persons waiting, whatever its devices, and is then given the phone number', async () => {
  const {admin, phone, callNext} = await practiceBehindProxy();
  expect(await tally(5, () => phone(PRANKSTER).join(4))).toEqual({201: 2, [REFUSED]: 3});
  const {body} = await phone(PRANKSTER).join();
  expect(body).toMatchObject({details: {phone: PHONE}, message: expect.stringContaining(PHONE)});
  expect((await phone(HOME).join()).body).toMatchObject({ahead: 8, etaMinutes: 80});

  const called = await callNext();
  expect(outcomeOf(await phone(PRANKSTER).join())).toBe(REFUSED);
  await admin.patch(`/tickets/${called.id}`, {state: 'done'});
  expect(outcomeOf(await phone(PRANKSTER).join(4))).toBe('201');
});

test('joins at the same moment get no more, and another practice counts for itself', async () => {
  const {server, phone} = await practiceBehindProxy();
  const answers = await Promise.all(Array.from({length: 20}, () => phone(PRANKSTER).join()));
  expect(answers.filter(({status}) => status === 201)).toHaveLength(8);
  const {queueId} = await server.createPractice();
  await server.patient().post('/tickets', {queueId, patientName: 'Mia'}, PRANKSTER);
});

test('a party cannot grow past the limit afterwards, from any address', async () => {
  const {phone} = await practiceBehindProxy();
  await phone(PRANKSTER).join(4);
  await phone(PRANKSTER).join(2);
  const last = phone(PRANKSTER);
  const path = `/tickets/${(await last.join()).body.id}`;
  const change = async (persons: number) => outcomeOf(await last.request('PATCH', path, {persons}, HOME));
  expect([await change(3), await change(2), await change(1)]).toEqual([REFUSED, '200', '200']);
});

test('joining and leaving again stops at 40 tickets', async () => {
  const {phone} = await practiceBehindProxy();
  const restless = phone(PRANKSTER);
  const outcomes = await tally(42, async () => {
    const joined = await restless.join();
    if (joined.status === 201) await restless.patch(`/tickets/${joined.body.id}`, {state: 'left'});
    return joined;
  });
  expect(outcomes).toEqual({201: 40, [REFUSED]: 2});
});

test('one address holds 6 bookings, even from a whole IPv6 network, until one is cancelled or over', async () => {
  const {server, admin, phone} = await practiceBehindProxy();
  const book = (turn = 0) => phone(from(`2001:db8::${turn + 1}`)).book();
  expect(await tally(9, book)).toEqual({201: 6, [REFUSED]: 3});
  expect(outcomeOf(await phone(HOME).book())).toBe('201');

  await admin.delete(`/bookings/${(await admin.get('/bookings')).items[5].id}`);
  expect(await tally(2, book)).toEqual({201: 1, [REFUSED]: 1});
  server.clock.set('2027-02-02T07:05:00Z');
  expect(await tally(2, book)).toEqual({201: 1, [REFUSED]: 1});
});

test('one address has 10 chats, requests and forms open together, and goes on writing in those', async () => {
  const {server, admin, id: practiceId, phone} = await practiceBehindProxy();
  const fields = [{key: 'a', label: 'Frage', type: 'text', required: false}];
  const form = await admin.post('/forms', {title: 'Anamnese', published: true, fields});
  const send = (path: string, body: object) =>
    server.patient().request('POST', path, {patientName: 'X', ...body}, PRANKSTER);
  const others = [
    () => send(`/forms/${form.id}/submissions`, {answers: {}}),
    () => send('/prescriptions', {practiceId, medication: 'Ibuprofen'}),
    () => phone(PRANKSTER).ask(),
    () => phone(PRANKSTER).write(),
  ];
  const first = phone(PRANKSTER);
  await first.write();
  expect(await tally(9, turn => others[turn % 4]())).toEqual({201: 9});
  expect(await tally(4, turn => others[turn]())).toEqual({[REFUSED]: 4});
  expect([outcomeOf(await first.write()), outcomeOf(await phone(HOME).write())]).toEqual(['201', '201']);

  await admin.patch(`/prescriptions/${(await admin.get('/prescriptions')).items[0].id}`, {state: 'ready'});
  expect(await tally(2, () => phone(PRANKSTER).ask())).toEqual({201: 1, [REFUSED]: 1});
});

test('one address sends 200 messages and 30 files, so it cannot use up what all patients share', async () => {
  const {phone} = await practiceBehindProxy();
  const phones = [phone(PRANKSTER), phone(PRANKSTER)];
  expect(await tally(202, turn => phones[turn % 2].write())).toEqual({201: 200, [REFUSED]: 2});
  const photo = await phonePhoto(40, 30);
  expect(await tally(31, turn => phones[turn % 2].upload(`file${turn}`, photo))).toEqual({200: 30, [REFUSED]: 1});
  expect(outcomeOf(await phones[0].upload('file0', photo))).toBe('200');
});

test('60 patients on the Wi-Fi that staff use join, book three times, write and ask', {timeout: 120_000}, async () => {
  const {server, admin, phone} = await practiceBehindProxy();
  await admin.get('/queues', undefined, WIFI);
  const phones = Array.from({length: 60}, () => phone(WIFI));
  const steps = ['join', 'book', 'book', 'book', 'write', 'ask'];
  expect(await tally(360, turn => phones[turn % 60][steps[Math.floor(turn / 60)]]())).toEqual({201: 360});
  expect((await admin.get('/queues')).items[0].length).toBe(60);

  server.clock.advance(DAY);
  expect(
    outcomeOf(await phone(WIFI).book((await admin.get('/slots?from=2027-02-04&until=2027-02-04')).items[0].id)),
  ).toBe(REFUSED);
});

test("another practice's staff do not make an address this practice's Wi-Fi", async () => {
  const {server, phone} = await practiceBehindProxy();
  await (await server.createPractice()).admin.get('/queues', undefined, PRANKSTER);
  expect(await tally(3, () => phone(PRANKSTER).join(4))).toEqual({201: 2, [REFUSED]: 1});
});

test('direct loopback is exempt, and nothing is noted of it', async () => {
  const {server, phone} = await practiceBehindProxy();
  for (const step of ['join', 'book', 'write', 'ask'])
    expect(await tally(11, () => phone({})[step]())).toEqual({201: 11});
  expect(await allRows(server)).toMatchObject({origins: [], staffSources: []});
});

test('of an address only a keyed hash is kept, a different one in each practice, and it goes with its record', async () => {
  const {server, admin, phone} = await practiceBehindProxy();
  await admin.get('/queues', undefined, WIFI);
  const [stays, erases] = [phone(PRANKSTER), phone(PRANKSTER)];
  for (const step of ['join', 'book', 'write', 'ask']) for (const one of [stays, erases]) await one[step]();
  await server
    .patient()
    .post('/tickets', {queueId: (await server.createPractice()).queueId, patientName: 'X'}, PRANKSTER);
  const rows = await allRows(server);
  expect(JSON.stringify(rows)).not.toMatch(/203\.0\.113|192\.0\.2/);
  const hashes = [...new Set(rows.origins.map(({sourceRef}) => sourceRef))];
  expect(hashes).toHaveLength(2);
  const kept = async () => {
    await server.catchUp();
    const all = await allRows(server);
    return Object.values(all)
      .flat()
      .filter(row => hashes.some(hash => JSON.stringify(row).includes(`${hash}`))).length;
  };
  expect(await kept()).toBe(9);

  await erases.delete('/devices/me');
  expect(await kept()).toBe(5);
  server.clock.advance(DAY + HOUR);
  expect(await kept()).toBe(1);
  server.clock.advance(DAY);
  expect([await kept(), (await allRows(server)).staffSources]).toEqual([0, []]);
});

test('reception adds a walk-in to a queue that patients have filled, or closed for the morning', async () => {
  const {admin, queueId, phone, walkIn} = await practiceBehindProxy();
  const closedReason = async () => (await admin.get('/queues')).items[0].closedReason;
  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 1, from: '08:00', until: '10:00'}]});
  await tally(2, () => phone(PRANKSTER).join(4));
  expect(await closedReason()).toBe('after_closing');
  expect(await walkIn('Anna')).toMatchObject({ahead: 8});

  await admin.patch(`/queues/${queueId}`, {maxLength: 8});
  expect(await closedReason()).toBe('full');
  expect(await walkIn('Ben')).toMatchObject({ahead: 9});
});
