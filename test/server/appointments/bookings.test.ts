import {expect, test} from 'vitest';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

const PERSONAL = {reason: 'Rückenschmerzen', birthDate: '14.3.1948', phone: '040 123456'};
const states = slots => slots.map(slot => slot.state);
const news = cards => cards.filter(card => card.type === 'booking').map(({kind, at}) => `${kind} ${at.slice(5, 16)}`);

/** Whatever the database still holds of bookings. */
async function traces({services: {database}}) {
  const rows = table => database.db.selectFrom(table).selectAll().execute();
  const answers = (await rows('idempotencyKeys')).filter(({answer}) => answer !== null);
  return [...(await rows('bookings')), ...(await rows('cards')), ...(await rows('workflowRuns')), ...answers];
}

test('staff read what was booked, the database does not, and nobody else can', async () => {
  const server = await testServer();
  const {addSlots, book, calendar} = await openCalendar(server);
  const [slot, other] = await addSlots();
  const {id, path, mine} = await book(slot, {name: ' Mia & Ben <Kind> ', ...PERSONAL});
  expect((await calendar())[0].booking).toMatchObject({
    ...PERSONAL,
    name: 'Mia & Ben <Kind>',
    birthDate: '1948-03-14',
    hasDevice: true,
  });
  expect(await mine()).toMatchObject([{id, slotId: slot.id, state: 'booked'}]);
  expect(JSON.stringify([await traces(server), server.log])).not.toMatch(/Mia &|Rücken|1948-03|040 123456/);

  for (const stranger of [server.patient(), (await server.createPractice()).admin]) {
    expect(await outcome(stranger.request('DELETE', `/slots/${slot.id}/booking`))).toBe('404 not_found');
    expect(await outcome(stranger.request('PATCH', path, {slotId: other.id}))).toBe('404 not_found');
    expect(await outcome(stranger.request('POST', `${path}/check-in`))).toBe('404 not_found');
  }
  expect(await outcome(server.patient().request('GET', `${path}/calendar`))).toBe('404 not_found');
});

test('bad details are refused beside their fields, and the slot stays free', async () => {
  const {server, addSlots, free} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  const fields = async body => (await server.patient().request('POST', `/slots/${slot.id}/book`, body)).body.fields;
  expect(await fields({name: ' ', reason: 'x'.repeat(201), birthDate: '03/04/48'})).toEqual({
    name: {code: 'required'},
    reason: {code: 'too_long', limit: 200},
    birthDate: {code: 'ambiguous_date'},
  });
  expect(await fields({name: 'Ben', birthDate: '14.03.2048'})).toEqual({birthDate: {code: 'born_in_future'}});
  expect(await free()).toHaveLength(4);
});

test('free slots and the calendar follow live', async () => {
  const {server, admin, code, addSlots, book} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  const patient = await server.patient().watch(`practices/${code}/free-days`);
  const desk = await admin.watch(`bookings?day=${TUESDAY}`);
  await book(slot);
  expect((await patient.until(view => view.days[0].slots.length === 3)).days[0].slots[0].id).not.toBe(slot.id);
  expect((await desk.until(view => view.items.length === 1)).items[0].name).toBe('Ayşe Yılmaz');
});

test('a move takes the new slot or keeps the old one', async () => {
  const server = await testServer();
  const {addSlots, book, calendar} = await openCalendar(server);
  const slots = await addSlots();
  const [elsewhere] = await (await openCalendar(server)).addSlots();
  const {id, device, path, cards} = await book(slots[0]);
  await book(slots[1]);
  await server.drainOutbox();
  expect(await outcome(device.request('PATCH', path, {slotId: slots[1].id}))).toBe('409 slot_taken');
  expect(await outcome(device.request('PATCH', path, {slotId: elsewhere.id}))).toBe('404 not_found');
  expect(states(await calendar())).toEqual(['booked', 'booked', 'free', 'free']);

  expect(await device.patch(path, {slotId: slots[3].id})).toMatchObject({id, start: slots[3].start});
  expect(states(await calendar())).toEqual(['free', 'booked', 'free', 'booked']);
  expect(await cards()).toMatchObject([{type: 'reminder', at: slots[3].start, expiresAt: '2027-02-02T09:00:00.000Z'}]);
});

test('three future bookings are the limit; a move or a past booking does not count', async () => {
  const {server, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots({endTime: '11:00'});
  const {device, path} = await book(slots[0]);
  for (const slot of slots.slice(2, 4)) await book(slot, {}, device);
  const fourth = () => outcome(device.request('POST', `/slots/${slots[4].id}/book`, {name: 'Ben'}));
  expect(await fourth()).toBe('429 booking_limit');
  await device.patch(path, {slotId: slots[1].id});

  server.clock.set('2027-02-02T08:16:00Z');
  expect(await fourth()).toBe('201');
  expect(await outcome(device.request('PATCH', path, {slotId: slots[5].id}))).toBe('409 booking_begun');
});

test('when staff move a booking, its patient gets a card', async () => {
  const {admin, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots();
  const {path, cards} = await book(slots[0]);
  for (const {id} of slots.slice(1, 3)) await admin.patch(path, {slotId: id});
  expect(news(await cards())).toEqual(['moved 02-02T08:30']);
});

test('when the patient cancels, the slot is free and everything personal goes at once', async () => {
  const {server, admin, addSlots, free} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  const device = server.patient();
  await device.post(`/slots/${slot.id}/book`, {name: 'Ben', ...PERSONAL}, {'idempotency-key': 'one tap'});
  await admin.post('/workflows/run', {trigger: 'slot_tomorrow'});
  await server.drainOutbox();
  expect(await traces(server)).toHaveLength(5);
  await device.delete(`/slots/${slot.id}/booking`);
  expect(await traces(server)).toEqual([]);
  expect(await free()).toHaveLength(4);
});

test('personal data goes 24 hours after the slot ends; the slot stays booked, and goes after a month', async () => {
  const {server, addSlots, book, calendar} = await openCalendar(await testServer());
  const {mine} = await book((await addSlots())[0], PERSONAL);
  server.clock.set('2027-02-03T08:14:00Z');
  expect(await mine()).toHaveLength(1);
  server.clock.set('2027-02-03T08:15:00Z');
  expect(await mine()).toEqual([]);
  expect((await calendar())[0]).toMatchObject({state: 'booked', booking: null});
  await server.catchUp();
  expect(await traces(server)).toEqual([]);

  server.clock.set('2027-03-06T08:00:00Z');
  await server.catchUp();
  expect(await server.services.database.db.selectFrom('slots').select('id').execute()).toEqual([]);
});

test('when staff cancel, name, phone and device stay only until the patient has seen it or is told', async () => {
  const {server, admin, code, addSlots, book, free, untold} = await openCalendar(await testServer());
  const slots = await addSlots();
  const [inList, onCard, never] = [await book(slots[0], PERSONAL), await book(slots[1]), await book(slots[2])];
  const caller = await book(slots[3], {name: 'Karl Roth', ...PERSONAL}, admin);
  expect(await outcome(inList.device.request('DELETE', `/cancellations/${inList.id}`))).toBe('404 not_found');
  for (const {id} of slots) await admin.delete(`/slots/${id}/booking`);
  await server.drainOutbox();
  expect(await free()).toHaveLength(4);
  expect((await untold())[3]).toMatchObject({
    name: 'Karl Roth',
    phone: '040 123456',
    reason: null,
    birthDate: null,
    hasDevice: false,
  });
  expect(await inList.mine()).toMatchObject([{state: 'cancelled', reason: null}]);

  const [card, ...others] = await onCard.cards();
  expect([card, others]).toMatchObject([{kind: 'cancelled', at: slots[1].start}, []]);
  await onCard.device.delete(`/practices/${code}/cards/${card.id}`);
  await inList.device.delete(`/cancellations/${inList.id}`);
  await admin.delete(`/cancellations/${caller.id}`);
  expect(await inList.cards()).toEqual([]);
  expect(await untold()).toMatchObject([{id: never.id}]);

  server.clock.set('2027-02-03T08:45:00Z');
  await server.catchUp();
  expect(await traces(server)).toEqual([]);
});

test("cancelling a doctor's day spares what is over, who has checked in, and the other doctors", async () => {
  const {server, admin, queueId, addSlots, addQueue, book, calendar} = await openCalendar(await testServer());
  const slots = await addSlots({endTime: '10:15'});
  const [lab] = await addSlots({queueId: await addQueue('Labor'), startTime: '11:00', endTime: '11:15'});
  const [, arrived, inApp] = [await book(slots[0]), await book(slots[1]), await book(slots[2]), await book(lab)];
  const caller = await book(slots[3], PERSONAL, admin);
  server.clock.set('2027-02-02T08:20:00Z');
  await admin.post(`${arrived.path}/check-in`);

  const cancelled = await admin.post('/slots/cancel', {queueId, from: TUESDAY, until: TUESDAY});
  expect(cancelled).toEqual({slots: 3, bookings: 2, unreachable: [caller.id]});
  expect(states(await calendar())).toEqual(['booked', 'booked', 'cancelled', 'cancelled', 'cancelled', 'booked']);
  expect(news(await inApp.cards())).toEqual(['cancelled 02-02T08:30']);
  expect(await outcome(inApp.device.request('POST', `${inApp.path}/check-in`))).toBe('409 booking_cancelled');
});

test('who asked hears of an earlier slot in their queue, for as long as it is free', async () => {
  const {addSlots, addQueue, book} = await openCalendar(await testServer());
  const slots = await addSlots();
  const [first, indifferent, wishing, last] = [
    await book(slots[0]),
    await book(slots[1]),
    await book(slots[2]),
    await book(slots[3]),
  ];
  await wishing.device.patch(wishing.path, {wantsEarlier: true});
  await last.device.delete(`/slots/${slots[3].id}/booking`);
  await addSlots({queueId: await addQueue('Labor'), startTime: '07:00'});
  expect(news(await wishing.cards())).toEqual([]);

  await first.device.delete(`/slots/${slots[0].id}/booking`);
  expect(news(await wishing.cards())).toEqual(['earlier_slot 02-02T08:00']);
  expect(news(await indifferent.cards())).toEqual([]);
  await book(slots[0]);
  expect(news(await wishing.cards())).toEqual([]);

  await wishing.device.patch(wishing.path, {slotId: slots[3].id});
  expect(news(await wishing.cards())).toEqual([]);
  await addSlots({startTime: '08:00', endTime: '09:00'});
  await indifferent.device.delete(`/slots/${slots[1].id}/booking`);
  expect(news(await wishing.cards())).toEqual(['earlier_slot 02-02T07:00']);
  await wishing.device.patch(wishing.path, {wantsEarlier: false});
  expect(news(await wishing.cards())).toEqual([]);
});

async function wishingForEarlier() {
  const calendar = await openCalendar(await testServer());
  const slots = await calendar.addSlots();
  const bookings = [];
  for (const slot of slots) bookings.push(await calendar.book(slot));
  const wishing = bookings[3];
  await wishing.device.patch(wishing.path, {wantsEarlier: true});
  const cancel = (index: number) => bookings[index].device.delete(bookings[index].path);
  const offers = async () => (await wishing.mine())[0].earlier.map(({id}) => id);
  return {...calendar, slots, wishing, cancel, offers};
}

test('with two slots freed and one taken, the other is offered, on the card and on the appointment', async () => {
  const {slots, book, wishing, cancel, offers} = await wishingForEarlier();
  await cancel(0);
  await cancel(1);
  expect(await offers()).toEqual([slots[0].id, slots[1].id]);
  await book(slots[0]);
  expect(news(await wishing.cards())).toEqual(['earlier_slot 02-02T08:15']);
  expect(await offers()).toEqual([slots[1].id]);
});

test('a dismissed offer does not end the later ones', async () => {
  const {code, wishing, cancel} = await wishingForEarlier();
  await cancel(0);
  const card = (await wishing.cards()).find(({kind}) => kind === 'earlier_slot');
  await wishing.device.delete(`/practices/${code}/cards/${card.id}`);
  await cancel(1);
  expect(news(await wishing.cards())).toEqual(['earlier_slot 02-02T08:15']);
});

test('an offer goes when its time passes or the doctor is away, and comes back with the doctor', async () => {
  const {server, admin, queueId, slots, wishing, cancel, offers} = await wishingForEarlier();
  await cancel(0);
  await cancel(1);
  server.clock.set('2027-02-02T08:01:00Z');
  expect(news(await wishing.cards())).toEqual(['earlier_slot 02-02T08:15']);
  const away = await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY, untilTime: '09:30'});
  expect([await offers(), news(await wishing.cards())]).toEqual([[], []]);
  await admin.delete(`/absences/${away.id}`);
  expect(await offers()).toEqual([slots[1].id]);
});

test('erasing a device frees its slots', async () => {
  const {server, id, addSlots, book, free} = await openCalendar(await testServer());
  await book((await addSlots())[0]);
  const [{deviceRef}] = await traces(server);
  await server.services.store.write(id, scope => scope.emit({type: 'device_erasing', deviceRef}));
  expect(await free()).toHaveLength(4);
  expect(await traces(server)).toEqual([]);
});
