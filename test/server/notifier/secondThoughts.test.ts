// What a patient hears when the desk changes a booking again before the first news has gone out.
import {expect, test} from 'vitest';
import {HOUR, MINUTE} from '#common/domain/time';
import {TUESDAY} from '#test/support/appointments';
import {EMAIL, FRIDAY, MOBILE, texting} from './texting';

const MONDAY_NIGHT = '2027-02-01T21:00:00Z';
const TUESDAY_MORNING = '2027-02-02T06:00:00Z';

/** One booking for Tuesday at 11:00, and nothing unread. */
async function booked({online = false, email = undefined as string} = {}) {
  const practice = await texting();
  const {server, admin, addSlots, settle, at, smsSentences, mailSentences} = practice;
  const morning = {startTime: '11:00', endTime: '12:00'};
  const colleagueId = (await admin.post('/queues', {name: 'Dr. Weber'})).id;
  const [own] = await addSlots(morning);
  const [friday, laterOnFriday] = await addSlots({from: FRIDAY});
  const device = server.patient();
  const details = {name: 'Anna Berg', phone: MOBILE, email};
  const german = {'accept-language': 'de'};
  const {id} = await (online ? device : admin).post(`/slots/${own.id}/book`, details, german);
  await settle();
  await at('2027-02-01T16:00:00Z');
  await at(MONDAY_NIGHT);
  const [texts, mails] = [smsSentences().length, mailSentences().length];
  return {
    ...practice,
    slots: {own, friday, laterOnFriday},
    id,
    device,
    addColleague: async () => (await addSlots({...morning, queueId: colleagueId}))[0],
    move: async slot => (await admin.patch(`/bookings/${id}`, {slotId: slot.id}), settle()),
    news: () => [
      ...smsSentences().slice(texts),
      ...mailSentences()
        .map(text => `Mail: ${text}`)
        .slice(mails),
    ],
    cards: async () => (await device.get(`/practices/${practice.code}/cards`)).items.map(({kind}) => kind),
  };
}

test.each([false, true])('a move that is undone at night is never told (booked online: %s)', async online => {
  const {id, slots, move, after, at, news, cards, reach} = await booked({online});
  await move(slots.friday);
  await move(slots.laterOnFriday);
  await after(online ? MINUTE : HOUR);
  await move(slots.own);
  expect((await reach({id})).state).toBe('sent');
  await at(TUESDAY_MORNING);
  expect(news()).toEqual([]);
  expect(await cards()).not.toContain('moved');
});

test('a device that had the other time on show for long hears that the old one stands', async () => {
  const {slots, move, after, at, news} = await booked({online: true});
  await move(slots.friday);
  await after(HOUR);
  await move(slots.own);
  await at(TUESDAY_MORNING);
  expect(news()).toEqual(['Termin geändert, die Zeit bleibt: Di., 2. Feb., 11:00.']);
});

test('a card says that the time stays only while it does', async () => {
  const {code, device, slots, move, addColleague} = await booked({online: true});
  const presets = async () =>
    (await device.get(`/practices/${code}/cards`)).items.filter(({kind}) => kind === 'moved').map(({preset}) => preset);
  await move(await addColleague());
  expect(await presets()).toEqual(['same_time']);
  await move(slots.friday);
  expect(await presets()).toEqual([undefined]);
});

test('a move that has gone out is corrected', async () => {
  const {slots, move, at, news} = await booked();
  await move(slots.friday);
  await at(TUESDAY_MORNING);
  await move(slots.own);
  expect(news()).toEqual([
    'Ihr Termin wurde auf Fr., 5. Feb., 09:00 verschoben.',
    'Ihr Termin wurde auf Di., 2. Feb., 11:00 verschoben.',
  ]);
});

test('a second move is as pressing as the time that the patient still has', async () => {
  const {slots, move, at, news} = await booked({email: EMAIL});
  await move(slots.friday);
  await move(slots.laterOnFriday);
  await at(TUESDAY_MORNING);
  expect(news()).toEqual(['Ihr Termin wurde auf Fr., 5. Feb., 09:15 verschoben.']);
});

test('a cancellation names the time that the patient still has', async () => {
  const {admin, id, slots, move, at, news} = await booked({email: EMAIL});
  await move(slots.friday);
  await admin.delete(`/bookings/${id}`);
  await at(TUESDAY_MORNING);
  expect(news()).toEqual(['Ihr Termin am Di., 2. Feb., 11:00 fällt aus.']);
});

test('the same time with a colleague is not called a move', async () => {
  const {addColleague, move, at, news} = await booked();
  await move(await addColleague());
  await at(TUESDAY_MORNING);
  expect(news()).toEqual(['Termin geändert, die Zeit bleibt: Di., 2. Feb., 11:00.']);
});

test('an absence that is called off in the night leaves nobody to tell', async () => {
  const {admin, queueId, id, slots, after, at, news} = await booked();
  const absence = await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY});
  await admin.post(`/absences/${absence.id}/moves`, {moves: [{bookingId: id, ifSequence: 0, slotId: slots.friday.id}]});
  await after(HOUR);
  expect(await admin.delete(`/absences/${absence.id}?moveBack=true`)).toEqual({movedBack: 1});
  await at(TUESDAY_MORNING);
  expect([news(), (await admin.get('/absences')).items]).toEqual([[], []]);
});

test.each(['2027-02-02T05:50:00Z', MONDAY_NIGHT])('a removal at %s that is undone loses no news', async instant => {
  const {admin, id, slots, move, after, at, news} = await booked({online: true});
  await move(slots.friday);
  await at(instant);
  const {undoId} = await admin.post(`/sources/${id}/remove`, {});
  await after(20 * MINUTE);
  await admin.post(`/undo/${undoId}`);
  await at('2027-02-02T06:15:00Z');
  expect(news()).toEqual(['Ihr Termin wurde auf Fr., 5. Feb., 09:00 verschoben.']);
});
