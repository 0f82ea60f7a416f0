import {expect, test} from 'vitest';
import {STARTER_REASONS} from '#common/domain/queue/starterReasons';
import {reasonInWords} from '#common/domain/queue/visitReasons';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {openWaitingRoom} from '#test/support/waitingRoom';

test('a practice starts with the starter list, which is translated until it is rewritten', async () => {
  const {admin} = await openWaitingRoom();
  const {visitReasons} = await admin.get('/practice');
  expect(visitReasons.map(reason => reasonInWords(reason, 'tr'))).toEqual(STARTER_REASONS.map(({tr}) => tr));
  expect(reasonInWords('Verbandswechsel', 'tr')).toBe('Verbandswechsel');

  const changed = await admin.patch('/practice', {visitReasons: [' Verbandswechsel ', 'Impfung', 'Impfung']});
  expect(changed.visitReasons).toEqual(['Verbandswechsel', 'Impfung']);
  expect((await admin.request('PATCH', '/practice', {visitReasons: [...'abcdefghi']})).body.code).toBe('invalid_input');
});

test('staff read the reason that was chosen, and one that left the list costs nobody their place', async () => {
  const {server, admin, queueId} = await openWaitingRoom();
  for (const reason of ['Impfung', 'Not on the list', undefined]) {
    await server.patient().post('/tickets', {queueId, patientName: 'Eva Roth', reason});
  }
  const {items} = await admin.get('/tickets');
  expect(items.map(({reason}) => reason)).toEqual(['Impfung', null, null]);
  expect(await admin.patch(`/tickets/${items[0].id}`, {note: 'Pass fehlt'})).toMatchObject({reason: 'Impfung'});
});

test('a checked-in booking has its kind as the reason, or else its own', async () => {
  const {server, admin, queueId, addSlots, book} = await openCalendar(await testServer());
  const [first, second] = await addSlots({minutes: 10});
  const kind = await admin.post('/kinds', {name: 'Check-up', minutes: 10, queueIds: [queueId]});
  const bookings = [await book(first, {kindId: kind.id, reason: 'Knie'}), await book(second, {reason: 'Husten'})];
  server.clock.set(Date.parse(first.start));
  for (const {path} of bookings) await admin.post(`${path}/check-in`);
  expect((await admin.get('/tickets')).items.map(({reason}) => reason)).toEqual(['Check-up', 'Husten']);
});
