import {expect, test} from 'vitest';
import {openWaitingRoom} from '#test/support/waitingRoom';

test('the checklist follows the practice, and the hint goes with the poster', async () => {
  const {admin, addRoom, queueId} = await openWaitingRoom();
  const setup = await admin.watch('setup');
  expect(setup.messages[0].view).toEqual({
    steps: {rooms: false, hours: false, schedule: false, details: false, poster: false},
    showHint: true,
  });

  await addRoom('Raum 1');
  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 1, from: '8', until: '12'}]});
  await admin.put(`/queues/${queueId}/schedule`, {week: [{weekday: 1, from: '8', until: '9', minutes: 60}]});
  await setup.until(({steps}) => steps.schedule);
  await admin.patch('/practice', {address: 'Mühlweg 3', phone: '040 123456'});
  await setup.until(({steps, showHint}) => steps.rooms && steps.hours && steps.details && !steps.poster && showHint);

  await admin.post('/setup/marks', {mark: 'posterPrinted'});
  await admin.post('/setup/marks', {mark: 'posterPrinted'});
  await setup.until(({steps, showHint}) => steps.poster && !showHint);
});
