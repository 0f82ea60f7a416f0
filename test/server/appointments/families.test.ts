import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

/** Mia at 09:00, Ben at 09:45 and their father at 11:00, all on one phone; it is 08:40. */
async function family() {
  const calendar = await openCalendar(await testServer());
  const {server, code, book} = calendar;
  const slots = await calendar.addSlots({endTime: '12:00'});
  const device = server.patient();
  const mia = await book(slots[0], {name: 'Mia'}, device);
  const ben = await book(slots[3], {name: 'Ben'}, device);
  const father = await book(slots[8], {name: 'Jan'}, device);
  await server.drainOutbox();
  server.clock.set('2027-02-02T07:40:00Z');
  const checkIn = (...others) => device.request('POST', `${mia.path}/check-in`, {together: others.map(({id}) => id)});
  return {
    ...calendar,
    slots,
    device,
    mia,
    ben,
    father,
    checkIn,
    current: () => device.get(`/practices/${code}/ticket`),
  };
}

test('each reminder names its person', async () => {
  const {mia} = await family();
  expect(new Set((await mia.cards()).map(({person}) => person))).toEqual(new Set(['Mia', 'Ben', 'Jan']));
});

test('one check-in serves those who come together, and the phone follows each', async () => {
  const {admin, device, ben, checkIn, current} = await family();
  expect(await outcome(device.request('POST', `${ben.path}/check-in`))).toBe('409 check_in_early');
  await checkIn(ben);
  const [miaId, benId] = (await ben.mine()).map(({ticketId}) => ticketId);
  await device.patch(`/tickets/${miaId}`, {arrived: true});
  expect(await current()).toMatchObject({ticket: {id: miaId}, others: [{id: benId, arrived: true}]});

  await admin.patch(`/tickets/${benId}`, {state: 'called'});
  expect(await current()).toMatchObject({ticket: {id: benId, state: 'called'}, others: [{id: miaId}]});
  const {undoId} = await admin.patch(`/tickets/${benId}`, {state: 'done'});
  expect(await current()).toEqual({ticket: expect.objectContaining({id: miaId})});
  await admin.post(`/undo/${undoId}`);
  expect((await current()).ticket.id).toBe(benId);
});

test("it is all or none, and neither a much later booking nor a stranger's comes along", async () => {
  const {slots, book, ben, father, checkIn, current} = await family();
  expect(await outcome(checkIn(ben, father))).toBe('409 check_in_early');
  expect(await outcome(checkIn(await book(slots[1])))).toBe('404 not_found');
  expect(await current()).toEqual({ticket: null});
});

test("a check-in stands beside the parent's own place, which stays the only one that the phone can join for", async () => {
  const {device, queueId, checkIn, current} = await family();
  const own = await device.post('/tickets', {queueId, patientName: 'Mutter'});
  const {ticketId} = (await checkIn()).body;
  expect(await current()).toMatchObject({ticket: {id: own.id}, others: [{id: ticketId}]});
  expect(await outcome(device.request('POST', '/tickets', {queueId, patientName: 'Oma'}))).toBe('409 active_ticket');
});

test('the desk is shown who has probably come along', async () => {
  const {admin, mia, ben} = await family();
  expect((await admin.post(`${mia.path}/check-in`)).companions).toMatchObject([{id: ben.id}]);
  expect((await admin.post(`${mia.path}/check-in`, {together: [ben.id]})).companions).toEqual([]);
});
