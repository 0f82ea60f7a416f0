import {expect} from '#test/support/browser';
import {joinOnScreen, practiceWithQueue, ticketFor} from '#test/support/patientScreens';
import {allowPushes, test} from '#test/support/pushInBrowser';

test('6. Called alert', async ({open, server, pushService}) => {
  const practice = await practiceWithQueue(server, 0);
  const {code, admin, callNext} = practice;
  const room = await admin.post('/rooms', {name: 'Raum 2'});
  const page = await open.phone(`/p/${code}`);
  const browser = await allowPushes(page);
  const id = await joinOnScreen(page);
  await expect(page.getByRole('main').getByText('You are next')).toBeVisible();
  await expect.poll(async () => (await admin.get(`/tickets/${id}`)).reach).toBe('push');

  await callNext(room.id);
  await expect(page.getByRole('heading', {name: 'Please come to Raum 2'})).toBeVisible();
  await expect(page.locator('body > [aria-live=assertive]')).toContainText('Please come to Raum 2');
  await expect.poll(async () => (await admin.get(`/tickets/${id}`)).callSeen).toBe(true);
  expect(await browser.receive(pushService, 'called')).toEqual({
    title: 'It is your turn',
    body: 'Please come to Raum 2',
  });

  // The same for the phone app, through firebase-admin. test/components/push.test.tsx takes such a message to its screen.
  const {patient} = await ticketFor(server, practice);
  await patient.put(`/devices/${patient.deviceId}/push`, {token: 'phone'}, {'accept-language': 'en'});
  await callNext(room.id);
  expect(await pushService.message('phone', 'called')).toMatchObject({
    notification: {body: 'Please come to Raum 2'},
    data: {type: 'called', roomName: 'Raum 2'},
  });
});
