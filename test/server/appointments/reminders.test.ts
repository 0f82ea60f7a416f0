import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';

async function bookedFor(from?: string, more = {}) {
  const calendar = await openCalendar(await testServer());
  const {server, admin} = calendar;
  const booking = await calendar.book((await calendar.addSlots({from, ...more}))[0]);
  await server.drainOutbox();
  const reminders = async () => (await booking.cards()).filter(card => card.trigger === 'slot_tomorrow');
  return {
    ...calendar,
    booking,
    reminders,
    /** How many reminders there are once the jobs have run at this time in Berlin's winter. */
    async remindersAt(time: string) {
      server.clock.set(`2027-${time}:00+01:00`);
      await server.catchUp();
      return (await reminders()).length;
    },
    async runByHand() {
      await admin.post('/workflows/run', {trigger: 'slot_tomorrow'});
      await server.drainOutbox();
      return (await reminders()).length;
    },
  };
}

test('one reminder from 17:00, however often the job runs or the server restarts', async () => {
  const {server, remindersAt, reminders, runByHand, booking} = await bookedFor();
  expect(await remindersAt('02-01T16:58')).toBe(0);
  expect(await remindersAt('02-01T17:00')).toBe(1);
  await server.restart();
  expect(await remindersAt('02-01T17:01')).toBe(1);
  expect(await remindersAt('02-01T18:00')).toBe(1);
  expect(await runByHand()).toBe(1);
  expect(await reminders()).toMatchObject([{kind: 'insurance_card_and_referral', at: booking.start}]);
  expect(await remindersAt('02-02T09:15')).toBe(0);
});

test('catches up after downtime, but not at night', async () => {
  const {remindersAt} = await bookedFor();
  expect(await remindersAt('02-01T21:00')).toBe(0);
  expect(await remindersAt('02-02T06:58')).toBe(0);
  expect(await remindersAt('02-02T07:00')).toBe(1);
});

test('does not remind once the slot has started', async () => {
  expect(await (await bookedFor()).remindersAt('02-02T09:01')).toBe(0);
});

test("a run by staff ignores the hour, and takes only tomorrow's bookings", async () => {
  const tomorrow = await bookedFor();
  expect(await tomorrow.runByHand()).toBe(1);
  expect(await tomorrow.remindersAt('02-01T17:00')).toBe(1);
  expect(await (await bookedFor('2027-02-03')).runByHand()).toBe(0);
  expect(await (await bookedFor('2027-02-01', {startTime: '15:00', endTime: '16:00'})).runByHand()).toBe(0);
});

test('a booking made weeks ago keeps its first reminder, and gets the second', async () => {
  const {remindersAt, booking} = await bookedFor('2027-03-16');
  expect(await remindersAt('03-14T18:00')).toBe(0);
  expect(await remindersAt('03-15T17:00')).toBe(1);
  expect((await booking.cards()).map(card => card.trigger)).toEqual(['slot_booked', 'slot_tomorrow']);
});

test('a move within the day keeps the reminder; a move to another day earns a new one', async () => {
  const {remindersAt, reminders, booking, free, addSlots} = await bookedFor();
  await remindersAt('02-01T17:00');
  const [sameDay] = await free();
  await booking.device.patch(booking.path, {slotId: sameDay.id});
  expect(await remindersAt('02-01T17:05')).toBe(1);
  expect(await reminders()).toMatchObject([{at: sameDay.start}]);

  await booking.device.patch(booking.path, {slotId: (await addSlots({from: '2027-02-05'}))[0].id});
  expect(await remindersAt('02-01T17:10')).toBe(0);
  expect(await remindersAt('02-04T17:00')).toBe(1);
});

test('a move to another day and back brings the cards of the evening back, and repeats no message', async () => {
  const {admin, code, remindersAt, reminders, booking, addSlots} = await bookedFor();
  const fields = [{key: 'allergies', type: 'text', label: 'Allergien'}];
  const form = await admin.post('/forms', {title: 'Anamnese', fields, published: true});
  await admin.post('/workflows', {trigger: 'slot_tomorrow', action: 'send_form', payload: form.id});
  await admin.post('/workflows', {trigger: 'slot_tomorrow', action: 'send_chat', payload: 'Until tomorrow'});
  expect(await remindersAt('02-01T17:00')).toBe(2);
  await booking.device.patch(booking.path, {slotId: (await addSlots({from: '2027-02-05'}))[0].id});
  expect(await remindersAt('02-01T17:05')).toBe(0);
  await booking.device.patch(booking.path, {slotId: booking.slotId});
  await remindersAt('02-01T17:10');
  expect((await reminders()).map(card => card.type).sort()).toEqual(['form', 'reminder']);
  expect((await booking.device.get(`/practices/${code}/messages`)).items).toHaveLength(1);
});

test('a rule that is added in the evening still fires, and the others do not fire again', async () => {
  const {admin, remindersAt} = await bookedFor();
  await remindersAt('02-01T17:00');
  await admin.post('/workflows', {trigger: 'slot_tomorrow', action: 'send_reminder', payload: 'insurance_card'});
  expect(await remindersAt('02-01T18:00')).toBe(2);
});

test('on the day itself only the built-in reminder goes, never words that may say "tomorrow"', async () => {
  const rule = {trigger: 'slot_tomorrow', action: 'send_chat', payload: 'Tomorrow is your appointment'};
  const chatOf = async ({booking, code}) => (await booking.device.get(`/practices/${code}/messages`)).items;

  const addedThatMorning = await bookedFor();
  await addedThatMorning.remindersAt('02-01T17:00');
  await addedThatMorning.remindersAt('02-02T07:30');
  await addedThatMorning.admin.post('/workflows', rule);
  await addedThatMorning.remindersAt('02-02T07:31');
  expect(await addedThatMorning.runByHand()).toBe(1);
  expect(await chatOf(addedThatMorning)).toEqual([]);

  const {server, admin, code, book, free, booking, remindersAt} = await bookedFor();
  await admin.post('/workflows', rule);
  await remindersAt('02-01T17:00');
  await remindersAt('02-01T21:30');
  const atNight = await book((await free())[0]);
  await server.drainOutbox();
  await remindersAt('02-02T07:00');
  expect(await chatOf({booking, code})).toMatchObject([{body: rule.payload}]);
  expect(await chatOf({booking: atNight, code})).toEqual([]);
  expect((await atNight.cards()).map(card => card.trigger)).toEqual(['slot_booked', 'slot_tomorrow']);
});
