import {expect, test} from 'vitest';
import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {PARTS} from '#server/features/practice/removal/removedRecords';
import {phonePhoto} from '#test/support/files';
import {allRows, tablesQuoting} from '../trust/tables';
import {HOME, outcomeOf, PHONE, practiceBehindProxy, PRANKSTER, tally, WIFI} from './practice';

const STEPS = ['join', 'book', 'write', 'ask'] as const;
const BLOCKED = '403 device_blocked';

/** Two devices at one address have each sent one of everything, and so has Anna from home. */
async function afterPrank(address = PRANKSTER) {
  const practice = await practiceBehindProxy();
  const {admin, phone} = practice;
  await admin.get('/queues', undefined, WIFI);
  const [first, anna, second] = [phone(address, 'Donald'), phone(HOME, 'Anna'), phone(address, 'Daisy')];
  const ids: Record<string, string> = {};
  for (const step of STEPS) {
    ids[step] = (await first[step]()).body.id;
    for (const other of [anna, second]) await other[step]();
  }
  ids.write = (await admin.get('/threads')).items.find(({patientName}) => patientName === 'Donald').id;

  async function atDesk() {
    const names = async (path: string) =>
      (await admin.get(path)).items
        .filter(({state}) => state !== 'left')
        .map(({patientName, name}) => patientName ?? name)
        .sort();
    return Promise.all(['/tickets', '/bookings', '/threads', '/requests'].map(names));
  }
  const remove = (id: string, body = {}) => admin.post(`/sources/${id}/remove`, body);
  const cardsOf = async (patient: typeof anna) =>
    (await patient.get(`/practices/${practice.code}/cards`)).items
      .filter(({type}) => type === 'notice')
      .map(({kind}) => kind)
      .sort();
  return {...practice, first, second, anna, ids, atDesk, remove, cardsOf};
}

const everywhere = (...names: string[]) => STEPS.map(() => names);

test.each(STEPS)('from what came by %s, one step removes and blocks the source, and one undoes it', async step => {
  const {admin, code, phone, first, second, anna, ids, atDesk, remove, cardsOf} = await afterPrank();
  const both = ['Donald', 'Daisy'];
  const preview = await admin.get(`/sources/${ids[step]}`);
  expect(preview).toEqual({
    tickets: both,
    bookings: both,
    chats: both,
    requests: both,
    held: 0,
    devices: 2,
    byAddress: true,
    alongside: null,
  });
  const freeSlots = async () => (await anna.get(`/practices/${code}/slots`)).items.length;
  const free = await freeSlots();

  const {count, undoId} = await remove(ids[step]);
  expect([count, await atDesk(), await freeSlots()]).toEqual([8, everywhere('Anna'), free + 2]);
  expect((await admin.get('/cancellations')).items).toEqual([]);
  expect([await cardsOf(second), await cardsOf(anna)]).toEqual([['all_removed', 'removed'], []]);
  expect(await tally(4, turn => phone(PRANKSTER)[STEPS[turn]]())).toEqual({[BLOCKED]: 4});
  const elsewhere = await second.request('POST', `/practices/${code}/messages`, {patientName: 'X', body: 'X'}, HOME);
  expect(elsewhere.body).toMatchObject({code: 'device_blocked', details: {phone: PHONE}});
  expect(outcomeOf(await anna.write())).toBe('201');

  await admin.post(`/undo/${undoId}`);
  expect([await atDesk(), await freeSlots()]).toEqual([everywhere('Anna', 'Daisy', 'Donald'), free]);
  expect(await admin.get(`/sources/${ids[step]}`)).toEqual(preview);
  expect(await first.get(`/tickets/${ids.join}`)).toMatchObject({state: 'waiting', ahead: 0});
  expect(await cardsOf(second)).toEqual([]);
  expect(outcomeOf(await phone(PRANKSTER).join())).toBe('201');
});

test('an undo puts every row back as it was, with links, replies and files', async () => {
  const {server, admin, code, first, ids, remove} = await afterPrank();
  await first.upload('one', await phonePhoto());
  const {id, link} = (await first.ask({attachments: ['one']})).body;
  await server.patient().post(`/practices/${code}/claims`, {token: link.split('#')[1]});
  await admin.post(`/threads/${ids.write}/messages`, {body: 'Wie bitte?'});
  await admin.post(`/bookings/${ids.book}/messages`, {text: 'Bitte nüchtern kommen'});
  const stored = async () => {
    await server.catchUp();
    const {bookings, slots, threads, messages, requests, contacts, linkedDevices, origins, cards, blobs} =
      await allRows(server);
    const notByTheClock = cards.filter(({kind}) => kind !== 'leave_now');
    return {bookings, slots, threads, messages, requests, contacts, linkedDevices, origins, notByTheClock, blobs};
  };
  const before = await stored();
  const {undoId} = await remove(id);
  server.clock.advance(29 * MINUTE);
  await server.catchUp();
  await admin.post(`/undo/${undoId}`);
  expect(await stored()).toEqual(before);
  expect((await admin.request('GET', `/requests/${id}/attachments/one`)).status).toBe(200);
  expect((await admin.request('POST', `/undo/${undoId}`)).status).toBe(404);
});

test('an undo knows every table whose rows the database deletes with a record', async () => {
  const {database} = (await practiceBehindProxy()).server.services;
  const known = Object.entries(PARTS).flatMap(([table, parts]) => [table, ...Object.keys(parts)]);
  const {rows} = await database.tableOwners.execute(database.db);
  const others = rows.filter(({name, owner}) => known.includes(owner) && !known.includes(name));
  // Files are kept and handed back.
  expect(others.map(({name}) => name).sort()).toEqual(['blobs']);
});

test('what was removed is gone for good after 30 minutes, and the block after 24 hours', async () => {
  const {server, admin, phone, first, ids, remove} = await afterPrank();
  await first.upload('one', await phonePhoto());
  await first.ask({attachments: ['one'], text: 'Quatsch'});
  const {undoId} = await remove(ids.join);
  expect(await tablesQuoting(server, ['Quatsch'])).toEqual([]);
  server.clock.advance(30 * MINUTE);
  await server.catchUp();
  expect(await allRows(server)).toMatchObject({removedRecords: [], blobs: []});
  expect((await admin.request('POST', `/undo/${undoId}`)).status).toBe(404);

  server.clock.advance(DAY - HOUR);
  expect(outcomeOf(await phone(PRANKSTER).write())).toBe(BLOCKED);
  server.clock.advance(HOUR);
  expect(outcomeOf(await phone(PRANKSTER).write())).toBe('201');
});

test('Delete my data reaches what waits for an undo, and lifts no block', async () => {
  const {server, first, second, ids, remove} = await afterPrank();
  await remove(ids.join);
  expect((await allRows(server)).removedRecords).toHaveLength(8);
  await first.delete('/devices/me');
  await second.delete('/devices/me');
  expect((await allRows(server)).removedRecords).toEqual([]);
  expect(outcomeOf(await first.join())).toBe(BLOCKED);
});

test.each([
  ["on the practice's Wi-Fi", WIFI, {}],
  ['on loopback', {}, {}],
  ['when reception says so', PRANKSTER, {onlyDevice: true}],
])('%s, only the one device is removed and blocked', async (_, address, body) => {
  const {admin, phone, first, ids, atDesk, remove} = await afterPrank(address as typeof WIFI);
  expect((await admin.get(`/sources/${ids.book}`)).byAddress).toBe(address === PRANKSTER);
  expect((await remove(ids.book, body)).count).toBe(4);
  expect(await atDesk()).toEqual(everywhere('Anna', 'Daisy'));
  expect([outcomeOf(await first.join()), outcomeOf(await phone(address).join())]).toEqual([BLOCKED, '201']);
});

test('a patient at that address who is in a room, or was answered, keeps that', async () => {
  const {admin, ids, atDesk, remove} = await afterPrank();
  const daisys = async (path: string) => (await admin.get(path)).items.find(one => one.patientName === 'Daisy').id;
  for (const state of ['called', 'in_room']) await admin.patch(`/tickets/${await daisys('/tickets')}`, {state});
  await admin.patch(`/requests/${await daisys('/requests')}`, {state: 'ready'});
  await remove(ids.join);
  expect(await atDesk()).toEqual([['Anna', 'Daisy'], ['Anna'], ['Anna'], ['Anna', 'Daisy']]);
});

test('a check-in leads to its source, goes with its booking, and comes back with it', async () => {
  const {server, admin, first, ids, remove} = await afterPrank();
  server.clock.set('2027-02-02T06:55:00Z');
  const {ticketId} = await first.post(`/bookings/${ids.book}/check-in`);
  const {undoId} = await remove(ticketId);
  expect((await admin.get('/bookings')).items.map(({name}) => name)).toEqual(['Anna']);
  expect((await admin.get('/board/finished')).items).toMatchObject([{id: ticketId, endReason: 'removed'}]);
  await admin.post(`/undo/${undoId}`);
  expect(await admin.get(`/bookings/${ids.book}`)).toMatchObject({state: 'checked_in', ticketId});
});

test('an undo loses no booking whose time was taken meanwhile: it is back as a squeeze-in', async () => {
  const {admin, phone, slots, ids, remove} = await afterPrank();
  const {undoId} = await remove(ids.book);
  const newcomer = (await phone(HOME).book(slots[0].id)).body;
  await admin.post(`/undo/${undoId}`);
  expect(await admin.get(`/bookings/${ids.book}`)).toMatchObject({start: newcomer.start, squeezed: true});
  expect(await admin.get(`/bookings/${newcomer.id}`)).toMatchObject({state: 'booked', squeezed: false});
});

test("a new device id does not defeat one ticket's block, and the desk's own tickets have no source", async () => {
  const {admin, phone, walkIn, ids} = await afterPrank();
  await admin.post(`/tickets/${ids.join}/remove`, {block: true});
  expect(outcomeOf(await phone(PRANKSTER).join())).toBe(BLOCKED);
  expect((await admin.request('POST', `/sources/${(await walkIn('Ben')).id}/remove`)).status).toBe(404);
});
