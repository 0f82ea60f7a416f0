import {expect, test} from 'vitest';
import {DAY, MINUTE} from '#common/domain/time';
import {secondServer} from '#test/support/onBothDatabases';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

/** From 09:00: a parent and child wait 30 minutes, 12 of them at home; one is a no-show; one leaves. */
async function playMorning() {
  const room = await openWaitingRoom();
  const {clock} = room.server;
  await room.admin.post(`/queues/${room.queueId}/pause`, {until: '2027-02-01T08:30:00Z'});
  const family = await room.join('Zoë Weiß', {persons: 2, travelMinutes: 10});
  const [absent] = await room.walkIns('Ben');
  const impatient = await room.join('Cem');
  const after = minutes => clock.set(Date.parse(family.ticket.createdAt) + minutes * MINUTE);
  after(12);
  await family.device.patch(family.path, {presence: 'on_way'});
  await impatient.device.patch(impatient.path, {state: 'left'});
  after(30);
  await room.change(await room.callNext(), {state: 'done'});
  const {undoId} = await room.change(absent, {state: 'no_show'});
  return {...room, family, undoId};
}

const MORNING = {seen: 2, noShows: 1, left: 1, waitMinutes: 60, homeMinutes: 24, windows: 1, windowsHeld: 1};

test('today is counted as it stands, so an undo corrects it', async () => {
  const {admin, undoId} = await playMorning();
  expect(await admin.get('/statistics?days=2')).toMatchObject({
    total: MORNING,
    days: [
      {day: '2027-01-31', seen: 0},
      {day: '2027-02-01', ...MORNING},
    ],
    hours: [{weekday: 1, hour: 9, ...MORNING}],
  });
  await admin.post(`/undo/${undoId}`);
  expect((await admin.get('/statistics')).total).toEqual({...MORNING, noShows: 0});
});

test('the counts outlive the tickets, once, and name nobody', async () => {
  const {admin, server, family} = await playMorning();
  const other = await secondServer(server);
  for (const hours of [20, 1, 5, 48]) {
    server.clock.advance(hours * 60 * MINUTE);
    expect((await admin.get('/statistics')).total).toEqual(MORNING);
    await Promise.all([server.catchUp(), other.catchUp()]);
    expect((await admin.get('/statistics')).total).toEqual(MORNING);
  }
  const {db} = server.services.database;
  expect(await db.selectFrom('tickets').select('id').execute()).toEqual([]);
  const kept = await db.selectFrom('queueDays').selectAll().execute();
  expect(kept).toHaveLength(1);
  expect(JSON.stringify(kept)).not.toMatch(new RegExp(`Zoë|${family.id}|device`));

  server.clock.advance(10 * DAY);
  expect((await admin.get('/statistics?days=7')).total.seen).toBe(0);
});

test('a queue can be looked at alone, and its counts stay when it is deleted', async () => {
  const {admin, queueId, addQueue} = await playMorning();
  const lab = await addQueue('Labor');
  expect((await admin.get(`/statistics?queueId=${lab}`)).total.seen).toBe(0);
  expect((await admin.get(`/statistics?queueId=${queueId}`)).total).toEqual(MORNING);
  await admin.delete(`/queues/${queueId}`);
  expect((await admin.get('/statistics')).total).toEqual(MORNING);
});

test('only its admins see a practice’s statistics', async () => {
  const {admin, addStaff, server, queueId} = await playMorning();
  const stranger = (await server.createPractice()).admin;
  const staff = await addStaff();
  for (const path of ['/statistics', '/statistics.csv']) {
    expect((await staff.request('GET', path)).status).toBe(403);
    expect((await server.nobody.request('GET', path)).status).toBe(401);
    expect(await outcome(stranger.request('GET', `${path}?queueId=${queueId}`))).toBe('404 not_found');
    for (const days of ['0', '731', '1.5', 'many']) {
      expect((await admin.request('GET', `${path}?days=${days}`)).status).toBe(400);
    }
  }
  expect((await stranger.get('/statistics')).total.seen).toBe(0);
});

test('the CSV opens in a German Excel, and a name stays text', async () => {
  const {admin, queueId} = await playMorning();
  const rowNamed = async name => {
    await admin.patch(`/queues/${queueId}`, {name});
    return String(await admin.get('/statistics.csv', undefined, {'accept-language': 'de'})).split('\r\n');
  };
  expect(await rowNamed('Süd; "Haus B"')).toEqual([
    expect.stringMatching(/^\ufeffDatum;Wochentag;Warteschlange;Stunde;Behandelt;/),
    '2027-02-01;Montag;"Süd; ""Haus B""";9;2;1;1;30;60;24;1;1',
    '',
  ]);
  for (const name of ['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'])
    expect((await rowNamed(name))[1]).toContain(`;'${name};`);
  expect((await rowNamed('Labor,=1+1'))[1]).toContain(";Labor,'=1+1;");
});

/** Three patients wait 15 minutes for the lab, are there for 10, and wait 10 for the doctor. */
async function playLabThenDoctor() {
  const room = await openWaitingRoom();
  const {admin, server, queueId} = room;
  const lab = await room.addQueue('Labor');
  const patients = [];
  for (const name of ['Anna', 'Ben', 'Cem']) patients.push(await room.join(name, {queueId: lab}));
  const all = async (minutes, action) => {
    server.clock.advance(minutes * MINUTE);
    const answers = [];
    for (const patient of patients) answers.push(await action(patient));
    return answers;
  };
  await all(15, patient => room.change(patient, {state: 'called'}));
  await room.change(patients[0], {state: 'in_room'});
  const moves = await all(10, ({path}) => admin.post(`${path}/move`, {queueId}));
  const seeDoctor = async () => {
    await all(10, patient => room.change(patient, {state: 'called'}));
    await all(5, patient => room.change(patient, {state: 'done'}));
  };
  const totalOf = async id => (await admin.get(`/statistics?queueId=${id}`)).total;
  return {...room, lab, patients, moves, seeDoctor, totalOf};
}

async function nextDay({clock, catchUp}) {
  clock.advance(DAY + 60 * MINUTE);
  await catchUp();
}

test('a visit that ends with Move to counts in its queue, and the next wait begins then', async () => {
  const {server, lab, queueId, seeDoctor, totalOf} = await playLabThenDoctor();
  await seeDoctor();
  for (let day = 0; day < 2; day++) {
    expect(await totalOf(lab)).toMatchObject({seen: 3, waitMinutes: 45, windows: 3});
    expect(await totalOf(queueId)).toMatchObject({seen: 3, waitMinutes: 30, windows: 3});
    await nextDay(server);
  }
});

test('a move that is undone, or made while waiting, is no visit', async () => {
  const {admin, lab, queueId, patients, moves, totalOf} = await playLabThenDoctor();
  await admin.post(`/undo/${moves[2].undoId}`);
  await admin.post(`${patients[0].path}/move`, {queueId: lab});
  expect(await totalOf(lab)).toMatchObject({seen: 2, waitMinutes: 30});
  expect((await totalOf(queueId)).seen).toBe(0);
});

test('the lab keeps its visits when the doctor’s queue is deleted', async () => {
  const {admin, lab, queueId, seeDoctor, totalOf} = await playLabThenDoctor();
  await seeDoctor();
  await admin.delete(`/queues/${queueId}`);
  expect(await totalOf(lab)).toMatchObject({seen: 3, waitMinutes: 45});
  expect((await admin.get('/statistics')).total).toMatchObject({seen: 6, waitMinutes: 75});
});

test('nothing falls, and nothing doubles, when patients delete their data', async () => {
  const {admin, server, patients, seeDoctor} = await playLabThenDoctor();
  await seeDoctor();
  const figures = async () => [(await admin.get('/statistics')).total, String(await admin.get('/statistics.csv'))];
  const before = await figures();
  for (const {device} of patients.slice(0, 2)) await device.delete('/devices/me');
  expect(await figures()).toEqual(before);

  // The day has been counted by now, and the third ticket is still held.
  server.clock.advance(20 * 60 * MINUTE);
  await server.catchUp();
  await patients[2].device.delete('/devices/me');
  expect(await figures()).toEqual(before);
  const held = await server.services.database.db.selectFrom('erasedCounts').selectAll().execute();
  expect(JSON.stringify(held)).not.toMatch(new RegExp(`Anna|${patients[0].id}|device`));
});

test('who deletes their data while waiting has left, and in the room has been seen', async () => {
  const {admin, join, change, callNext} = await openWaitingRoom();
  const patients = [await join('Anna'), await join('Ben')];
  await change(await callNext(), {state: 'in_room'});
  for (const {device} of patients) await device.delete('/devices/me');
  expect((await admin.get('/statistics')).total).toMatchObject({seen: 1, left: 1});
});

test('a call that nobody answers is not a patient seen, that day or later', async () => {
  const {admin, server, join, change, callNext} = await openWaitingRoom();
  const seen = async () => (await admin.get('/statistics')).total.seen;
  const [anna] = [await join('Anna'), await join('Ben')];
  await callNext();
  await callNext();
  expect(await seen()).toBe(0);
  await change(anna, {state: 'in_room'});
  expect(await seen()).toBe(1);
  await nextDay(server);
  expect(await seen()).toBe(1);
});
