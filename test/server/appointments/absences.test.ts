import {expect, test} from 'vitest';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';

const MONDAY = '2027-02-01';
const HOURS = [1, 2, 3, 4, 5].map(weekday => ({weekday, from: '08:00', until: '18:00'}));

async function withTwoDoctors() {
  const calendar = await openCalendar(await testServer());
  const {admin, code, queueId, server} = calendar;
  const colleagueId = (await admin.post('/queues', {name: 'Dr. Weber'})).id;
  const lookUp = () => server.nobody.get(`/practices/${code}`);
  return {
    ...calendar,
    colleagueId,
    lookUp,
    ownQueue: async () => (await lookUp()).queues[0],
    away: (more = {}) => admin.post('/absences', {queueIds: [queueId], from: MONDAY, until: MONDAY, ...more}),
    join: (id = queueId) => server.patient().request('POST', '/tickets', {queueId: id, patientName: 'Anna'}),
  };
}

test('an absence closes its queue alone, shows its notice, and ending it opens the queue again', async () => {
  const {admin, colleagueId, lookUp, ownQueue, away, join} = await withTwoDoctors();
  const cover = {notice: 'Krank', coverName: 'Praxis Meier', coverPhone: '+493023125000'};
  const absence = await away({until: TUESDAY, ...cover});
  expect(absence).toMatchObject({from: MONDAY, until: TUESDAY, endsAt: '2027-02-02T23:00:00.000Z'});
  expect(await ownQueue()).toMatchObject({open: false, closedReason: 'absence', calling: false, opensAt: null});
  expect((await lookUp()).absences).toMatchObject([cover]);
  expect(await join()).toMatchObject({status: 409, body: {code: 'queue_closed'}});
  expect((await join(colleagueId)).status).toBe(201);

  await admin.delete(`/absences/${absence.id}`);
  expect((await lookUp()).absences).toEqual([]);
  expect((await join()).status).toBe(201);
});

test.each([
  ['with hours', HOURS],
  ['without hours', []],
])('two hours away are a break for a queue %s', async (_, hours) => {
  const {admin, queueId, server, ownQueue, away, join} = await withTwoDoctors();
  await admin.patch(`/queues/${queueId}`, {hours});
  await away({fromTime: '9:30', untilTime: '11:30'});
  for (let count = 0; count < 6; count++) await join();
  expect((await ownQueue()).likelyAt > '2027-02-01T10:30').toBe(true);
  server.clock.set('2027-02-01T08:30:00Z');
  expect(await ownQueue()).toMatchObject({closedReason: 'absence', opensAt: '2027-02-01T10:30:00.000Z'});
  server.clock.set('2027-02-01T10:30:00Z');
  expect(await ownQueue()).toMatchObject({open: true});
});

test('nobody joins whose turn would come after the doctor has left', async () => {
  const {ownQueue, away, join} = await withTwoDoctors();
  await away({fromTime: '09:25'});
  const statuses = [];
  for (let count = 0; count < 6; count++) statuses.push((await join()).status);
  expect([statuses[0], statuses[5]]).toEqual([201, 409]);
  expect(await ownQueue()).toMatchObject({closedReason: 'after_closing'});
});

test('a queue with hours opens on the first morning after a week away', async () => {
  const {admin, queueId, ownQueue, away} = await withTwoDoctors();
  await admin.patch(`/queues/${queueId}`, {hours: HOURS});
  await away({until: '2027-02-05'});
  expect(await ownQueue()).toMatchObject({closedReason: 'absence', opensAt: '2027-02-08T07:00:00.000Z'});
});

test.each([
  [{from: '2027-01-29', until: '2027-01-29'}, 422],
  [{from: TUESDAY}, 400],
  [{fromTime: '12:00', untilTime: '11:00'}, 400],
  [{queueIds: []}, 400],
  [{queueIds: ['unknown']}, 404],
])('%j is refused with %i', async (more, status) => {
  const {admin, queueId} = await openCalendar(await testServer());
  const body = {queueIds: [queueId], from: MONDAY, until: MONDAY, ...more};
  expect((await admin.request('POST', '/absences', body)).status).toBe(status);
});

test("a deleted queue's absence goes with it", async () => {
  const {admin, colleagueId, lookUp, away} = await withTwoDoctors();
  await away({queueIds: [colleagueId]});
  await admin.delete(`/queues/${colleagueId}`);
  expect((await lookUp()).absences).toEqual([]);
});

test('an absence on a day that was closed names no opening at 04:00', async () => {
  const {admin, ownQueue, away} = await withTwoDoctors();
  await away({untilTime: '11:00'});
  await admin.post('/close-day');
  expect(await ownQueue()).toMatchObject({open: false, opensAt: null});
});
