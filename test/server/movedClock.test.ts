// The built server must follow Date.now alone, without being told that it moved.
import {expect, onTestFinished, test} from 'vitest';
import {eventually} from '#test/support/eventually';
import {startOutsideServer} from '#test/support/outsideServer';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

async function start() {
  const server = await startOutsideServer();
  onTestFinished(() => server.close());
  const practice = await server.createPractice();
  const cards = async device => (await device.get(`/practices/${practice.code}/cards`)).items;
  const join = async (more = {}, device = server.patient()) => {
    const ticket = await device.post('/tickets', {queueId: practice.queueId, patientName: 'Anna', ...more});
    return {device, ticket, path: `/tickets/${ticket.id}`};
  };
  return {server, ...practice, cards, join};
}

test('codes, sessions, the day and records end on time, also across a restart', async () => {
  const {server, admin, id, code, email, join, cards} = await start();
  const {device, path, ticket} = await join();
  const chat = `/practices/${code}/messages`;
  await device.post(chat, {patientName: 'Anna', body: 'Hallo'});
  const request = await device.post('/prescriptions', {practiceId: id, patientName: 'Anna', medication: 'Ibu'});
  const live = await device.watch(`tickets/${ticket.id}`);
  await server.nobody.post('/auth/code', {email});
  const late = await server.mailbox.takeCode(email);
  server.advance(11 * MINUTE);
  expect((await server.nobody.request('POST', '/auth/verify', {email, code: late})).status).toBe(401);

  server.setClock('2027-02-01T19:50:00Z');
  expect((await admin.get('/tickets')).items).toHaveLength(1);
  server.setClock('2027-02-01T20:10:00Z');
  expect((await admin.request('GET', '/tickets')).status).toBe(401);
  const staff = await server.signIn(email);
  server.setClock('2027-02-02T02:55:00Z');
  expect((await device.get(path)).state).toBe('waiting');
  server.setClock('2027-02-02T03:01:00Z');
  expect((await device.get(path)).state).toBe('left');
  await live.until(view => view.state === 'left');
  expect(live.messages.at(-1).rev).toBeGreaterThan(live.messages.at(-2).rev);
  expect((await staff.get('/tickets')).items).toEqual([]);
  expect((await server.nobody.get(`/practices/${code}`)).queues[0].length).toBe(0);
  await eventually(async () => (await cards(device)).some(card => card.kind === 'day_ended'), 'the notice');
  expect((await join({}, device)).ticket.ahead).toBe(0);

  await server.restart(() => server.setClock('2027-02-02T07:55:00Z'));
  expect((await device.get(chat)).items).toHaveLength(1);
  expect((await staff.get('/threads')).items).toHaveLength(1);
  expect((await staff.get('/prescriptions')).items).toHaveLength(1);
  server.setClock('2027-02-02T08:05:00Z');
  for (const list of [device.get(chat), staff.get('/threads'), staff.get('/prescriptions')])
    expect((await list).items).toEqual([]);
  for (const gone of [path, `/prescriptions/${request.id}`])
    expect((await device.request('GET', gone)).status).toBe(404);
});

test('the mean of the day replaces the setting from the third visit, per person and rounded once', async () => {
  const {server, admin, queueId, join} = await start();
  for (const persons of [1, 2, 1, 1, 1, 1]) await join({persons});
  const {device, path} = await join();
  const etas = [];
  for (const minutes of [4, 14, 5.6]) {
    const called = await admin.post(`/queues/${queueId}/call-next`);
    server.advance(minutes * MINUTE);
    await admin.patch(`/tickets/${called.id}`, {state: 'done'});
    etas.push((await device.get(path)).etaMinutes);
  }
  expect(etas).toEqual([60, 40, 17]);
  expect((await admin.get('/queues')).items[0].avgMinutes).toBe(10);
});

test('the alert to leave comes once, at the time shown, with nothing else happening', async () => {
  const {server, admin, queueId, join, cards} = await start();
  const alerts = async device => (await cards(device)).filter(card => card.kind === 'leave_now');
  const first = await join({travelMinutes: 5});
  await eventually(async () => (await cards(first.device)).length, 'the reminder');
  expect(await cards(first.device)).toMatchObject([{kind: 'insurance_card', trigger: 'ticket_created'}]);
  for (let count = 0; count < 8; count++) await join();
  const {device, path} = await join({travelMinutes: 20});
  await admin.post(`/queues/${queueId}/call-next`);
  const {leaveAt} = (await device.get(path)).forecast;
  expect(Date.parse(leaveAt)).toBeGreaterThan(server.now() + 20 * MINUTE);
  expect(await alerts(device)).toEqual([]);

  server.setClock(leaveAt);
  await eventually(async () => (await alerts(device)).length, 'the alert');
  await server.restart(() => server.advance(10 * MINUTE));
  expect(await alerts(device)).toMatchObject([{type: 'reminder'}]);
  expect((await alerts(device))[0]).not.toHaveProperty('trigger');
});

test('a booking made weeks ago is reminded once, catches up after the night, and goes with its slot', async () => {
  const {server, admin, queueId, code, cards} = await start();
  const days = {from: '2027-02-23', until: '2027-02-24', weekdays: [2, 3]};
  const series = {queueId, ...days, startTime: '09:00', endTime: '09:30', minutes: 15};
  const {items: slots} = await admin.post('/slots/series', series);
  const [tuesday, wednesday] = [server.patient(), server.patient()];
  await tuesday.post(`/slots/${slots[0].id}/book`, {name: 'Anna'});
  await wednesday.post(`/slots/${slots[2].id}/book`, {name: 'Ben'});
  const triggers = async device => (await cards(device)).map(card => card.trigger).sort();
  const reminded = device => eventually(async () => (await triggers(device)).includes('slot_tomorrow'), 'a reminder');

  // Before the jump: an event that is still in the outbox would expire with it.
  for (const device of [tuesday, wednesday])
    await eventually(async () => (await triggers(device)).length, 'the reminder of the booking');
  server.setClock('2027-02-22T15:30:00Z');
  expect(await triggers(tuesday)).toEqual(['slot_booked']);
  server.advance(HOUR / 2);
  await reminded(tuesday);
  await server.restart(() => server.setClock('2027-02-22T17:00:00Z'));
  expect(await triggers(tuesday)).toEqual(['slot_booked', 'slot_tomorrow']);

  await server.restart(() => server.setClock('2027-02-23T22:00:00Z'));
  expect(await triggers(tuesday)).toEqual([]);
  expect(await triggers(wednesday)).toEqual(['slot_booked']);
  expect((await server.nobody.get(`/practices/${code}/slots`)).items).toMatchObject([{id: slots[3].id}]);
  expect((await tuesday.request('POST', `/slots/${slots[1].id}/book`, {name: 'Anna'})).status).toBe(422);
  server.setClock('2027-02-24T06:01:00Z');
  await reminded(wednesday);
});
