import {wallTimeOf} from '#common/domain/time';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';

const onScreen = (page, text) => page.getByRole('main').getByText(text);

test('a patient waits through a pause and a move, and is never left with old advice', async ({open, server}) => {
  const {code, admin, queueId} = await practiceWithQueue(server, 1);
  const long = await admin.post('/queues', {name: 'Dr. Lang', avgMinutes: 30});
  await admin.patch(`/queues/${long.id}`, {open: false});
  const page = await open.phone(`/p/${code}`);
  const id = await joinOnScreen(page);
  await expect(onScreen(page, 'Leave now.')).toBeVisible();
  await expect(onScreen(page, 'We assume your journey takes 15 min.')).toBeVisible();

  await page.getByRole('button', {name: 'Add travel time'}).click();
  await page.getByLabel('How many minutes').fill('20');
  await button(page, 'Save').click();
  await expect(onScreen(page, 'We assume')).toHaveCount(0);
  await page.getByRole('radio', {name: '2'}).click();
  await expect(page.getByRole('radio', {name: '2'})).toBeChecked();
  expect(await admin.get(`/tickets/${id}`)).toMatchObject({persons: 2, alertedAt: expect.any(String)});

  await admin.post(`/queues/${queueId}/pause`, {until: '2027-02-01T09:30:00Z'});
  await expect(onScreen(page, /^You can stay home\. Leave at 10:1\d\.$/)).toBeVisible();
  await expect(onScreen(page, /^Your turn at about 10:4\d$/)).toBeVisible();
  await expect(page.getByText('No need to leave yet').first()).toBeVisible();
  await expectAccessible(page);
  await expect(onScreen(await open.phone(`/p/${code}`), /^Walk-ins: at about 11:\d\d \(3 waiting\)$/)).toBeVisible();

  server.clock.set('2027-02-01T09:20:00Z');
  await server.catchUp();
  await expect(onScreen(page, 'Leave now.')).toBeVisible();
  await button(page, 'On my way').click();
  await expect(onScreen(page, 'The practice knows you are on your way.')).toBeVisible();

  await admin.post('/tickets', {queueId: long.id, patientName: 'Familie Weiß', persons: 4, evenIfClosed: true});
  await admin.post(`/tickets/${id}/move`, {queueId: long.id});
  await expect(onScreen(page, 'Your turn comes later than expected')).toBeVisible();
  await expect(onScreen(page, '4 ahead, about 120 min')).toBeVisible();
  await button(page, 'Still at home').click();
  await expect(onScreen(page, 'You can stay home.')).toBeVisible();
  const leaveAt = Date.parse((await admin.get(`/tickets/${id}`)).forecast.leaveAt);
  await expect(onScreen(page, `You can stay home. Leave at ${wallTimeOf(leaveAt, 'Europe/Berlin')}.`)).toBeVisible();
});

test('a booked-out morning says before joining that there is no telling', async ({open, server}) => {
  const {code, admin, queueId} = await practiceWithQueue(server, 2);
  const day = {from: '2027-02-01', until: '2027-02-01', weekdays: [1], startTime: '09:12', endTime: '12:00'};
  const {items: slots} = await admin.post('/slots/series', {queueId, ...day, minutes: 12});
  for (const {id} of slots) await admin.post(`/slots/${id}/book`, {name: 'Booked'});

  const page = await open.phone(`/p/${code}`);
  await expect(onScreen(page, '2 waiting, no telling how long')).toBeVisible();
  const desk = await open.desk('/staff', {token: admin.token});
  await expect(desk.getByText('2 waiting · no telling how long')).toBeVisible();
  await joinOnScreen(page, 'Anna Berg', '30');
  await expect(onScreen(page, 'We will tell you when to leave once it is clearer.')).toBeVisible();
  await expect(onScreen(page, /Your turn could be as late as 1\d:\d\d\./)).toBeVisible();
  await expect(onScreen(page, /Leave now|about \d+ min/)).toHaveCount(0);
});
