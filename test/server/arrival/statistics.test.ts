import {expect, test} from 'vitest';
import {DAY, MINUTE} from '../../../src/common/domain/time';
import {secondServer} from '../../support/onBothDatabases';
import {openWaitingRoom, outcome} from '../../support/waitingRoom';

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
