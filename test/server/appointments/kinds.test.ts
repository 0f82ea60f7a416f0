import {expect, test} from 'vitest';
import {kindWords, STARTER_KEYS} from '#common/domain/booking/starterKinds';
import {MINUTE} from '#common/domain/time';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';

const clockTime = ({start}) =>
  new Date(start).toLocaleTimeString('de', {timeZone: 'Europe/Berlin', timeStyle: 'short'});

/** Ten-minute slots from 09:00 to 10:00 and, after a break, from 10:30 to 11:00. */
async function openMorning() {
  const calendar = await openCalendar(await testServer());
  const {server, admin, queueId, addSlots} = calendar;
  const slots = [
    ...(await addSlots({minutes: 10})),
    ...(await addSlots({minutes: 10, startTime: '10:30', endTime: '11:00'})),
  ];
  const at = (time: string) => slots.find(slot => clockTime(slot) === time);
  const addKind = (more = {}) => admin.post('/kinds', {name: 'Check-up', minutes: 30, queueIds: [queueId], ...more});
  return {
    ...calendar,
    at,
    addKind,
    kind: await addKind(),
    tryBooking: (slot, kindId: string, client = server.patient()) =>
      client.request('POST', `/slots/${slot.id}/book`, {name: 'Eva Roth', kindId}),
    booked: async () => (await calendar.calendar()).filter(({state}) => state === 'booked').map(clockTime),
  };
}

test('a kind is offered where all of it fits, never into a break, and takes each slot that it needs', async () => {
  const {kind, at, free, book, booked, tryBooking, calendar} = await openMorning();
  expect(kind).toMatchObject({name: 'Check-up', minutes: 30, online: true, hint: null});
  const offered = await free(`kindId=${kind.id}`);
  expect(offered.map(clockTime)).toEqual(['09:00', '09:10', '09:20', '09:30', '10:30']);
  expect(offered.every(({minutes}) => minutes === 30)).toBe(true);
  expect(await tryBooking(at('09:40'), kind.id)).toMatchObject({status: 422, body: {code: 'slot_too_short'}});

  const booking = await book(at('09:10'), {kindId: kind.id});
  expect(booking).toMatchObject({minutes: 30, kindId: kind.id, kind: {name: 'Check-up'}});
  expect(await booked()).toEqual(['09:10', '09:20', '09:30']);
  expect((await calendar()).filter(slot => slot.booking?.id === booking.id)).toHaveLength(3);
  expect(await tryBooking(at('09:00'), kind.id)).toMatchObject({status: 409, body: {code: 'slot_taken'}});
  expect((await free()).map(clockTime)).toEqual(['09:00', '09:40', '09:50', '10:30', '10:40', '10:50']);

  await booking.device.delete(`/slots/${at('09:30').id}/booking`);
  expect(await booked()).toEqual([]);
});

test('a move keeps the length, also by one slot into its own time and after the kind has changed', async () => {
  const {admin, kind, at, book, booked} = await openMorning();
  const {device, path} = await book(at('09:00'), {kindId: kind.id});
  await admin.patch(`/kinds/${kind.id}`, {minutes: 10});
  expect(await device.patch(path, {slotId: at('09:10').id})).toMatchObject({minutes: 30});
  expect(await booked()).toEqual(['09:10', '09:20', '09:30']);
  expect((await device.request('PATCH', path, {slotId: at('09:50').id})).status).toBe(422);
  expect(await booked()).toEqual(['09:10', '09:20', '09:30']);
});

test('cancelling one slot of a long booking cancels the booking and frees its other slots', async () => {
  const {admin, kind, at, book, calendar, untold} = await openMorning();
  await book(at('09:00'), {kindId: kind.id});
  await admin.patch(`/slots/${at('09:10').id}`, {state: 'cancelled'});
  expect((await calendar()).slice(0, 3).map(({state}) => state)).toEqual(['free', 'cancelled', 'free']);
  expect(await untold()).toHaveLength(1);
});

test('a kind is booked only with its doctors, and online only where the practice allows it', async () => {
  const {server, admin, code, kind, at, free, addKind, addSlots, addQueue, tryBooking} = await openMorning();
  const [lab] = await addSlots({queueId: await addQueue('Labor'), minutes: 30});
  const refused = {status: 422, body: {code: 'kind_not_offered'}};
  expect(await tryBooking(lab, kind.id)).toMatchObject(refused);
  expect(await tryBooking(lab, kind.id, admin)).toMatchObject(refused);
  expect((await free(`kindId=${kind.id}`)).map(({id}) => id)).not.toContain(lab.id);

  const atDesk = await addKind({name: 'Gutachten', minutes: 15, online: false});
  expect(await free(`kindId=${atDesk.id}`)).toEqual([]);
  expect((await server.nobody.get(`/practices/${code}/kinds`)).items).toMatchObject([{id: kind.id}]);
  expect(await tryBooking(at('09:00'), atDesk.id)).toMatchObject(refused);
  expect(await tryBooking(at('09:00'), atDesk.id, admin)).toMatchObject({status: 201, body: {minutes: 15}});
});

test("an internal queue's times and kinds are the desk's alone", async () => {
  const {server, admin, code, queueId, kind, at, free, tryBooking} = await openMorning();
  await admin.patch(`/queues/${queueId}`, {access: 'internal'});
  expect([...(await free()), ...(await free(`kindId=${kind.id}`))]).toEqual([]);
  expect(await server.nobody.get(`/practices/${code}/kinds`)).toEqual({items: []});
  expect((await tryBooking(at('09:00'), undefined)).status).toBe(422);
  expect((await tryBooking(at('09:00'), kind.id, admin)).status).toBe(201);
});

test('the times that leave no useless gap are marked', async () => {
  const {kind, at, free, book, addKind} = await openMorning();
  const gapFree = async ({id}) => (await free(`kindId=${id}`)).filter(slot => slot.gapFree).map(clockTime);
  expect(await gapFree(kind)).toEqual(['09:00', '09:30', '10:30']);
  const short = await addKind({name: 'Gespräch', minutes: 20});
  // 20 minutes in the last half hour would leave 10, which no kind can use.
  expect(await gapFree(short)).toEqual(['09:00', '09:20', '09:40']);
  await book(at('09:00'), {kindId: kind.id});
  expect(await gapFree(kind)).toEqual(['09:30', '10:30']);
});

test('the starter set is added once, and is translated until the practice rewrites it', async () => {
  const {admin, queueId} = await openCalendar(await testServer());
  const body = {items: STARTER_KEYS.map(starter => ({starter, queueIds: [queueId]}))};
  const {items} = await admin.post('/kinds/starters', body, {'accept-language': 'de'});
  expect(await admin.post('/kinds/starters', body)).toEqual({items: []});
  const blood = items.find(({name}) => name === 'Blutabnahme');
  expect(kindWords(blood, 'en')).toEqual({name: 'Blood test', hint: 'Please come fasting. You may drink water.'});
  const changed = await admin.patch(`/kinds/${blood.id}`, {hint: 'Eingang B'});
  expect(kindWords(changed, 'tr')).toEqual({name: 'Kan tahlili', hint: 'Eingang B'});
});

test('a kind cannot be deleted under its bookings; its workflows go off with it, and a deleted doctor leaves it', async () => {
  const {admin, queueId, kind, at, book, addKind, addQueue} = await openMorning();
  const rule = {trigger: 'slot_booked', conditionKindId: kind.id, action: 'send_chat', payload: 'Bis bald'};
  await admin.post('/workflows', rule);
  const {device, path} = await book(at('09:00'), {kindId: kind.id});
  expect(await admin.request('DELETE', `/kinds/${kind.id}`)).toMatchObject({status: 409, body: {code: 'kind_in_use'}});
  await device.delete(path);
  await admin.delete(`/kinds/${kind.id}`);
  expect((await admin.get('/workflows')).items.at(-1)).toMatchObject({enabled: false, disabledBecause: 'kind_deleted'});

  const leaving = await addQueue('Dr. Nowak');
  await addKind({queueIds: [queueId, leaving]});
  await admin.delete(`/queues/${leaving}`);
  expect((await admin.get('/kinds')).items).toMatchObject([{queueIds: [queueId]}]);
});

test('the reminder names the referral only where the kind needs one', async () => {
  const {server, admin, kind, at, book, addKind} = await openMorning();
  const referred = await addKind({name: 'Ultraschall', minutes: 10, needsReferral: true});
  const bookings = [
    await book(at('09:00'), {kindId: kind.id}),
    await book(at('09:30'), {kindId: referred.id}),
    await book(at('09:40')),
  ];
  await admin.post('/workflows/run', {trigger: 'slot_tomorrow'});
  await server.catchUp();
  const reminders = await Promise.all(bookings.map(async ({cards}) => (await cards()).map(card => card.kind)));
  expect(reminders).toEqual([
    ['insurance_card', 'insurance_card'],
    ['insurance_card_and_referral', 'insurance_card_and_referral'],
    ['insurance_card_and_referral', 'insurance_card_and_referral'],
  ]);

  await admin.patch(`/bookings/${bookings[0].id}/details`, {kindId: referred.id});
  await admin.patch(`/bookings/${bookings[1].id}/details`, {kindId: kind.id});
  await server.catchUp();
  const reworded = await Promise.all(bookings.map(async ({cards}) => (await cards()).map(card => card.kind)));
  expect(reworded).toEqual([reminders[1], reminders[0], reminders[2]]);
});

test('a workflow that is limited to a kind runs for its bookings and their tickets, and for no others', async () => {
  const {server, admin, code, kind, at, book} = await openMorning();
  for (const trigger of ['slot_booked', 'ticket_created']) {
    await admin.post('/workflows', {trigger, conditionKindId: kind.id, action: 'send_chat', payload: trigger});
  }
  server.clock.set(`${TUESDAY}T07:50:00Z`);
  const bookings = [await book(at('09:10'), {kindId: kind.id}), await book(at('09:00'))];
  await server.catchUp();
  for (const {device, path} of bookings) await device.post(`${path}/check-in`);
  await server.catchUp();
  const messages = ({device}) =>
    device.get(`/practices/${code}/messages`).then(({items}) => items.map(({body}) => body));
  expect(await Promise.all(bookings.map(messages))).toEqual([['slot_booked', 'ticket_created'], []]);
});

test("a walk-in's wait counts a booking's own minutes, before and after its check-in", async () => {
  const {server, code, queueId, at, book, addKind} = await openMorning();
  const hour = await addKind({minutes: 60});
  const {device, path} = await book(at('09:00'), {kindId: hour.id});
  server.clock.set(at('09:00').start);
  const walkIn = server.patient();
  const wait = async () => (await walkIn.get(`/practices/${code}`)).queues[0].waitMinutes;
  expect(await wait()).toBeGreaterThan(45);
  await device.post(`${path}/check-in`);
  const {forecast, etaMinutes, waitMinutes} = await walkIn.post('/tickets', {queueId, patientName: 'Jan Roth'});
  expect(etaMinutes).toBeLessThan(20);
  expect(waitMinutes).toBeGreaterThan(45);
  expect(Date.parse(forecast.likely) - server.clock.now()).toBeGreaterThan(45 * MINUTE);
});
