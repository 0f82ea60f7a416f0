import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

test('one search finds tickets, ended ones too, and bookings of any day', async () => {
  const {admin, addSlots, book, walkIn} = await openCalendar(await testServer());
  const [slot, other] = await addSlots({from: '2027-09-06'});
  await book(slot, {birthDate: '1948-03-14'});
  await book(other, {name: 'Karl Roth', phone: '+49 40 123456'}, admin);
  const ticket = await walkIn('Emre Yılmaz');
  await admin.post(`/tickets/${ticket.id}/remove`);
  const found = async (text: string) => {
    const {tickets, bookings} = await admin.post('/search', {text});
    return [...tickets, ...bookings].map(({name, patientName}) => name ?? patientName);
  };
  expect(await found('yilmaz')).toEqual(['Emre Yılmaz', 'Ayşe Yılmaz']);
  expect(await found(ticket.number)).toEqual(['Emre Yılmaz']);
  expect(await found('14.03.1948')).toEqual(['Ayşe Yılmaz']);
  expect(await found('roth 040 1234')).toEqual(['Karl Roth']);
  expect(await found('Meier')).toEqual([]);
});

test('the desk is asked before it checks in somebody who holds a ticket, by name or by phone', async () => {
  const {server, admin, queueId, addSlots, book, walkIn} = await openCalendar(await testServer());
  const slots = await addSlots();
  const [ayse, karl, eva] = [
    await book(slots[0]),
    await book(slots[1], {name: 'Karl'}),
    await book(slots[2], {name: 'Eva'}),
  ];
  server.clock.set('2027-02-02T07:45:00Z');
  await walkIn('Yilmaz, Ayse');
  await karl.device.post('/tickets', {queueId, patientName: 'Herr Roth'});
  const checkIn = ({path}, body = {unlessTicketHeld: true}) => admin.request('POST', `${path}/check-in`, body);
  expect((await checkIn(ayse)).body).toMatchObject({code: 'ticket_held', details: {number: 'A01'}});
  expect((await checkIn(karl)).body).toMatchObject({code: 'ticket_held', details: {number: 'A02'}});
  expect((await checkIn(eva)).body.state).toBe('checked_in');
  expect((await checkIn(ayse, {unlessTicketHeld: false})).body.state).toBe('checked_in');
});

test('closing the day stops check-ins, tells booked patients, and can be undone', async () => {
  const {server, admin, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots();
  const [ayse, karl] = [await book(slots[0]), await book(slots[1], {name: 'Karl'})];
  server.clock.set('2027-02-02T07:50:00Z');
  const {undoId} = await admin.post('/close-day');
  expect(await ayse.mine()).toMatchObject([{state: 'booked', dayClosed: true, forecast: null}]);
  const onPurpose = {evenIfClosed: true};
  expect(await outcome(ayse.device.request('POST', `${ayse.path}/check-in`, onPurpose))).toBe('409 check_in_closed');
  expect(await outcome(admin.request('POST', `${karl.path}/check-in`))).toBe('409 check_in_closed');
  expect((await admin.post(`${karl.path}/check-in`, onPurpose)).state).toBe('checked_in');

  await admin.post(`/undo/${undoId}`);
  expect(await ayse.mine()).toMatchObject([{dayClosed: false}]);
  expect((await ayse.device.post(`${ayse.path}/check-in`)).state).toBe('checked_in');
});

test('closing the day stops bookings for today, and only for today', async () => {
  const {server, admin, addSlots, free} = await openCalendar(await testServer());
  const [today] = await addSlots({from: '2027-02-01', until: '2027-02-02', startTime: '15:00', endTime: '15:15'});
  const {undoId} = await admin.post('/close-day');
  expect(await free()).toMatchObject([{start: '2027-02-02T14:00:00.000Z'}]);
  const booking = server.patient().request('POST', `/slots/${today.id}/book`, {name: 'Eva'});
  expect(await outcome(booking)).toBe('422 slot_not_bookable');
  await admin.post(`/undo/${undoId}`);
  expect(await free()).toHaveLength(2);
});

test('sending reminders counts who gets one, who had one, and who gets none', async () => {
  const {admin, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots();
  const {cards} = await book(slots[0]);
  await book(slots[1], {phone: '040 123456'}, admin);
  const none = {sent: 0, already: 0, unreachable: 1, withoutRule: 0};
  expect(await admin.post('/reminders')).toEqual({...none, sent: 1});
  expect((await cards()).filter(({trigger}) => trigger === 'slot_tomorrow')).toHaveLength(1);
  await book(slots[2], {email: 'eva@example.org'}, admin);
  expect(await admin.post('/reminders')).toEqual({...none, sent: 1, already: 1});

  for (const {id} of (await admin.get('/workflows')).items) await admin.patch(`/workflows/${id}`, {enabled: false});
  expect(await admin.post('/reminders')).toEqual({...none, withoutRule: 2});
});
