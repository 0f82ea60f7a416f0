import {expect, onTestFinished, test} from 'vitest';
import {MOST_SLOTS} from '#common/contract/slots';
import {LIMITS} from '#common/domain/limits';
import {addDays, DAY, MINUTE} from '#common/domain/time';
import {READ_LIMITS} from '#server/http/readLimits';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {stoppedClock} from '../trust/busyPractice';

/** Filling a table to its real bound is the benchmark's work. */
function lower<Bounds extends object>(bounds: Bounds, name: keyof Bounds, value: number): void {
  const before = bounds[name];
  Object.assign(bounds, {[name]: value});
  onTestFinished(() => void Object.assign(bounds, {[name]: before}));
}

const newCalendar = async (options = {}) => openCalendar(await testServer(options));
const count = async ({services}, table: string) =>
  (await services.database.db.selectFrom(table).select('id').execute()).length;

/** 1,000 slots a day. */
const fullDays = (days: number) => ({
  until: addDays(TUESDAY, days - 1),
  startTime: '04:00',
  endTime: '20:40',
  minutes: 1,
});

test('a long list of free slots comes whole and in steps, while free days and the calendar are bounded', async () => {
  const {server, admin, code, queueId, addSlots} = await newCalendar();
  const slots = await addSlots(fullDays(9));
  const {body, headers} = await server.nobody.request('GET', `/practices/${code}/slots`);
  expect(headers.get('transfer-encoding')).toBe('chunked');
  expect(body.items.map(({id}) => id).join()).toBe(slots.map(({id}) => id).join());

  const {days, nextDay} = await server.nobody.get(`/practices/${code}/free-days?days=24`);
  expect(days.map(day => day.slots.length)).toEqual(Array(8).fill(1000));
  expect(nextDay).toBe(addDays(TUESDAY, 8));

  lower(MOST_SLOTS, 'inCalendar', 2000);
  const calendar = (until: string) => admin.request('GET', `/slots?from=${TUESDAY}&until=${until}`);
  expect((await calendar(addDays(TUESDAY, 1))).body.items).toHaveLength(2000);
  expect(await calendar(addDays(TUESDAY, 2))).toMatchObject({status: 422, body: {code: 'too_many_slots'}});

  const all = {queueId, from: TUESDAY, until: addDays(TUESDAY, 30)};
  expect(await admin.post('/slots/cancel', {...all, until: TUESDAY})).toMatchObject({slots: 1000});
  expect(await admin.post('/slots/clear', all)).toEqual({slots: 9000});
});

test('a long list of bookings comes whole and in steps', async () => {
  const {server, id, admin, addSlots, book} = await newCalendar();
  const first = await book((await addSlots())[0]);
  await server.services.store.write(id, async scope => {
    const row = await scope.findRow('bookings', first.id);
    const copies = Array.from({length: 5700}, (_, place) => `copy ${place}`);
    const rows = copies.map(copy => ({...row, id: copy, name: scope.seal(copy, 'name', copy)}));
    while (rows.length > 0) await scope.insert('bookings', rows.splice(0, 500)).execute();
  });
  const {body, headers} = await admin.request('GET', '/bookings');
  expect(headers.get('transfer-encoding')).toBe('chunked');
  expect([body.items.length, new Set(body.items.map(({name}) => name)).size]).toEqual([5701, 5701]);
});

test('a practice has a bound on its slots, its bookings and its tickets', async () => {
  const {server, admin, queueId, series, addSlots, walkIn} = await newCalendar();
  lower(MOST_SLOTS, 'inPractice', 4);
  lower(LIMITS, 'bookingsInPractice', 1);
  lower(LIMITS, 'ticketsADay', 1);
  const [first, second] = await addSlots();
  expect(await admin.request('POST', '/slots/series', series({from: addDays(TUESDAY, 1)}))).toMatchObject({
    status: 422,
    body: {code: 'slot_limit'},
  });
  await admin.post(`/slots/${first.id}/book`, {name: 'Anna'});
  expect(await admin.request('POST', `/slots/${second.id}/book`, {name: 'Ben'})).toMatchObject({
    status: 422,
    body: {details: {limit: 1}},
  });

  const join = () => server.patient().request('POST', '/tickets', {queueId, patientName: 'Mia'});
  expect([(await join()).status, (await join()).body.code]).toEqual([201, 'queue_full']);
  await walkIn('The desk has its own');
  await expect(walkIn('One too many')).rejects.toThrow('queue_full');
});

test("patients' reads are limited by address, and staff on the same Wi-Fi by account", async () => {
  const {server, admin, code} = await newCalendar({clock: stoppedClock(), env: {TRUST_PROXY: '127.0.0.1'}});
  lower(READ_LIMITS, 'aMinute', 2);
  // The addresses are only ever written into a header; all traffic is on loopback.
  const read = (client, path: string, address = '203.0.113.7') =>
    client.request('GET', path, undefined, {'x-forwarded-for': address});
  const cards = (address?: string) => read(server.patient(), `/practices/${code}/cards`, address);

  expect([(await cards()).status, (await cards()).status]).toEqual([200, 200]);
  const refused = await cards();
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
  expect((await read(admin, '/board')).status).toBe(200);
  expect((await cards('198.51.100.9')).status).toBe(200);
  server.clock.advance(MINUTE);
  expect((await cards()).status).toBe(200);
});

test('the sweep gets through more expired rows than it reads at once', async () => {
  const {server, addSlots} = await newCalendar();
  await addSlots(fullDays(3));
  await addSlots({from: addDays(TUESDAY, 20)});
  server.clock.advance(40 * DAY);
  await server.catchUp();
  expect(await count(server, 'slots')).toBe(4);
});

test('a practice whose deletion was cut short is gone for everybody, and a job clears its rows away', async () => {
  const {server, id, code, addSlots} = await newCalendar({clock: stoppedClock()});
  await addSlots(fullDays(1));
  await server.catchUp();
  await server.services.store.write(id, scope => scope.updatePractice({deletedAt: scope.now, wrappedKey: ''}));
  expect((await server.nobody.request('GET', `/practices/${code}/slots`)).status).toBe(404);

  await expect.poll(() => server.catchUp().then(() => count(server, 'practices')), {timeout: 30_000}).toBe(0);
  expect(await count(server, 'slots')).toBe(0);
});
