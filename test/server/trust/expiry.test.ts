import {describe, expect, onTestFinished, test} from 'vitest';
import {HOUR, MINUTE, RETENTION} from '#common/domain/time';
import {deviceRefOf} from '#server/core/caller';
import {tokenOf} from '#common/domain/practice/personalLink';
import {testServer} from '#test/support/onBothDatabases';
import {startPushService} from '#test/support/pushService';
import {startSevenStandIn} from '#test/support/sevenStandIn';
import {busyPractice, FRIDAY, MONDAY, picture, stoppedClock, type BusyPatient} from './busyPractice';
import {allRows, rowsWhere, tablesQuoting} from './tables';

/** A table that is not named here counts as holding patients' records. */
const ABOUT_NO_PATIENT = [
  ...[
    'serverSettings',
    'practices',
    'logos',
    'setupMarks',
    'displays',
    'queues',
    'rooms',
    'slots',
    'serverState',
    'absences',
    'schedules',
    'kinds',
  ],
  ...['accounts', 'sessions', 'members', 'secondFactors', 'auditEntries'],
  ...['forms', 'earlierForms', 'savedReplies', 'workflows', 'queueDays', 'erasedCounts', 'unanswered'],
  ...['calendarCopies', 'endings', 'staffActivity'],
];
/** Empty at most times, also on a busy day. */
const SHORT_LIVED = [
  'gdtExpected',
  'gdtPatients',
  'origins',
  'staffSources',
  'removedRecords',
  'lastMessages',
  'counters',
  'outbox',
  'pairings',
  'signInCodes',
  'lostPractices',
];

async function busyMonday() {
  const pushes = await startPushService();
  const gateway = await startSevenStandIn();
  onTestFinished(() => (pushes.close(), gateway.close()));
  const server = await testServer({clock: stoppedClock(), env: {...pushes.env, ...gateway.env}});
  const practice = await busyPractice(server);
  const refOf = ({device}: BusyPatient) => deviceRefOf(server.services, device.deviceId);
  return {
    ...practice,
    server,
    gateway,
    refOf,
    tracesOf: (patient: BusyPatient) => [
      refOf(patient),
      deviceRefOf(server.services, patient.relative.deviceId),
      ...[patient.records.ticket, patient.records.nextBooking].map(tokenOf),
      ...Object.values(patient.canaries),
      ...Object.values(patient.records).map(({id}) => id),
    ],
    /** With the jobs running on the way, as on a server that stays up. */
    async liveUntil(instant: number) {
      while (server.clock.now() < instant) {
        server.clock.advance(Math.min(HOUR, instant - server.clock.now()));
        await server.catchUp();
      }
      // Once more, for what follows from the sweep.
      await server.catchUp();
    },
  };
}

test('24 hours and a minute after a busy day only bookings are left, and a day after their slots nothing', async () => {
  const {server, staff, queueId, patients, walkIn, movedId, canaries, code, liveUntil, refOf, tracesOf} =
    await busyMonday();
  const evening = Date.parse(`${MONDAY}T17:00:00Z`);
  await liveUntil(evening);
  await patients[0].device.put(`/practices/${code}/uploads/late`, await picture());
  await staff.post(`/tickets/${patients[1].records.ticket.id}/remove`, {block: true});
  await staff.patch(`/tickets/${walkIn.id}`, {patientName: 'Last of the day'});
  await staff.post(`/undo/${(await staff.post('/tickets', {queueId, patientName: 'By mistake'})).undoId}`);
  const ofPatients = async () => rowsWhere(await allRows(server), (_, table) => !ABOUT_NO_PATIENT.includes(table));
  const filled = [...ABOUT_NO_PATIENT, ...SHORT_LIVED, ...Object.keys(await ofPatients())];
  const {all} = server.services.database.catalog;
  expect(
    all.filter(table => !filled.includes(table)),
    'tables that this day does not fill',
  ).toEqual([]);

  await liveUntil(evening + RETENTION + MINUTE);
  const living = patients.flatMap(({records}) => [records.nextBooking.id, records.cancelled.id]);
  living.push(movedId);
  const livesWithBooking = {
    bookings: row => living.includes(row.id),
    // That a request expired unfinished is told for a day, without a word of it.
    cards: row => living.includes(row.refId) || row.kind === 'expired',
    absenceMoves: row => living.includes(row.bookingId),
    workflowRuns: row => living.includes(row.bookingId),
    contacts: row => living.includes(row.id),
    linkedDevices: row => living.includes(row.contactId),
    notifications: row => living.includes(row.contactId),
    pushAddresses: row => patients.map(refOf).includes(row.deviceRef),
  };
  const left = await ofPatients();
  expect(left.bookings).toHaveLength(living.length);
  expect(rowsWhere(left, (row, table) => !livesWithBooking[table]?.(row))).toEqual({});
  expect(await tablesQuoting(server, canaries)).toEqual(['bookings', 'contacts']);

  server.clock.set(`${FRIDAY}T09:10:00Z`);
  await liveUntil(server.clock.now() + RETENTION + MINUTE);
  expect(await ofPatients()).toEqual({});
  expect(await tablesQuoting(server, [...canaries, walkIn.id, ...patients.flatMap(tracesOf)])).toEqual([]);
});

test('a message that cannot be sent keeps no address for over an hour after its record, and erasing takes it', async () => {
  const {server, id, gateway, liveUntil} = await busyMonday();
  const [stays, erases] = [server.patient(), server.patient()];
  const request = {practiceId: id, kind: 'callback', patientName: 'Anna', text: 'Bitte'};
  await stays.post('/requests', {...request, phone: '0171 3920098'});
  await erases.post('/requests', {...request, phone: '0171 3920099'});
  await server.drainOutbox();
  gateway.close();

  server.clock.advance(RETENTION);
  await liveUntil(server.clock.now() + MINUTE);
  await erases.delete('/devices/me');
  expect(await tablesQuoting(server, ['3920098'])).toEqual(['lastMessages']);
  expect(await tablesQuoting(server, ['3920099'])).toEqual([]);
  await liveUntil(server.clock.now() + HOUR);
  expect(await tablesQuoting(server, ['3920098'])).toEqual([]);
});

test('"Delete my data" leaves no trace under any key, also in what staff did about the patient', async () => {
  const {server, patients, tracesOf} = await busyMonday();
  const [patient, neighbour] = patients;
  const neighboursTables = await tablesQuoting(server, tracesOf(neighbour));
  expect(neighboursTables).toEqual(expect.arrayContaining(['idempotencyKeys', 'undoSteps', 'pushAddresses']));

  await patient.device.delete('/devices/me');
  await server.drainOutbox();
  expect(await tablesQuoting(server, [...tracesOf(patient), patient.records.checkedIn.ticketId])).toEqual([]);
  expect(await tablesQuoting(server, tracesOf(neighbour))).toEqual(neighboursTables);
});

describe('no stored answer or undo step outlives the record that it quotes', () => {
  const patientName = 'Eintagsfliege';

  test('a walk-in that is undone', async () => {
    const {server, staff, queueId} = await busyMonday();
    const ticket = await staff.post('/tickets', {queueId, patientName});
    await staff.post(`/undo/${(await staff.patch(`/tickets/${ticket.id}`, {note: 'Husten'})).undoId}`);
    await staff.post(`/undo/${ticket.undoId}`);
    expect(await tablesQuoting(server, [patientName, ticket.id])).toEqual([]);
  });

  test('a check-in that is taken back', async () => {
    const {server, staff, patients} = await busyMonday();
    const {id, ticketId} = patients[0].records.checkedIn;
    await staff.patch(`/tickets/${ticketId}`, {patientName});
    await staff.patch(`/tickets/${ticketId}`, {urgent: true});
    await staff.delete(`/bookings/${id}/check-in`);
    expect(await tablesQuoting(server, [patientName])).toEqual([]);
    expect(await tablesQuoting(server, [ticketId])).not.toContain('undoSteps');
  });

  test('the tickets of a deleted queue', async () => {
    const {server, admin, newcomer, spareQueue} = await busyMonday();
    const {id} = await newcomer.post('/tickets', {queueId: spareQueue.id, patientName});
    await admin.patch(`/tickets/${id}`, {state: 'no_show'});
    await admin.delete(`/queues/${spareQueue.id}`);
    await server.drainOutbox();
    expect((await tablesQuoting(server, [patientName, id])).filter(table => table !== 'cards')).toEqual([]);
  });

  test('a booking that its patient cancels', async () => {
    const {server, newcomer, freeSlot} = await busyMonday();
    const {id} = await newcomer.post(`/slots/${freeSlot.id}/book`, {name: patientName});
    await newcomer.patch(`/bookings/${id}`, {wantsEarlier: true});
    await newcomer.delete(`/slots/${freeSlot.id}/booking`);
    await server.drainOutbox();
    expect(await tablesQuoting(server, [patientName, id, deviceRefOf(server.services, newcomer.deviceId)])).toEqual([]);
  });

  test('a ticket that is corrected in its last minute', async () => {
    const {server, staff, walkIn, liveUntil} = await busyMonday();
    await liveUntil(Date.parse(walkIn.expiresAt) - MINUTE);
    await staff.patch(`/tickets/${walkIn.id}`, {patientName});
    await liveUntil(Date.parse(walkIn.expiresAt));
    expect(await tablesQuoting(server, [patientName, walkIn.id])).toEqual([]);
  });
});
