import {readFileSync} from 'node:fs';
import {expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {addEarlierDays} from '#test/support/earlierDays';
import {cutOffOn, doubleTextSize} from '#test/support/largeText';
import {button} from '#test/support/locators';

const PATH = '/staff/settings/statistics';

test('the owner reads today’s figures and takes them to a spreadsheet', async ({server, open}) => {
  const {admin, queueId} = await server.createPractice();
  const desk = await open.desk(PATH, {token: admin.token});
  await expect(desk.getByText('No patients in this period')).toBeVisible();
  await expectAccessible(desk);

  for (const patientName of ['Anna', 'Ben']) await admin.post('/tickets', {queueId, patientName});
  server.clock.advance(20 * 60_000);
  const seen = await admin.post(`/queues/${queueId}/call-next`, {});
  await admin.patch(`/tickets/${seen.id}`, {state: 'in_room'});
  const absent = await admin.post(`/queues/${queueId}/call-next`, {});
  await admin.patch(`/tickets/${absent.id}`, {state: 'no_show'});

  // The open screen follows by itself.
  await expect(desk.getByRole('group', {name: 'Average wait', exact: true})).toContainText('20 min');
  await expect(desk.getByRole('group', {name: 'No-shows'})).toContainText('50%');
  await desk.getByRole('radio', {name: '7 days'}).click();
  await expect(desk.getByRole('img', {name: 'Bar chart: Patients a day. Highest: 1 (Mon, 1 Feb)'})).toBeVisible();
  await button(desk, 'Show as table').first().press('Enter');
  await expect(desk.getByRole('row', {name: 'Mon, 1 Feb 1 1 20 min'})).toBeVisible();
  await expectAccessible(desk);

  const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Download CSV').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\ufeffDate;.*\r\n2027-02-01;Monday;.*;9;1;1;0;20;/);
});

test('months of figures fit a desk, a dark phone, and large German text', async ({server, open}) => {
  const practice = await server.createPractice();
  const {token} = practice.admin;
  await practice.admin.post('/queues', {name: 'Labor'});
  await addEarlierDays(server, practice, 45);

  const desk = await open.desk(PATH, {token});
  await expect(desk.getByRole('table', {name: 'Average wait by weekday'}).getByRole('columnheader')).toHaveCount(6);
  await expectAccessible(desk);
  await desk.getByRole('radio', {name: '90 days'}).click();
  await expect(desk.getByRole('heading', {name: 'Patients a week'})).toBeVisible();
  await desk.getByRole('radio', {name: '12 months'}).click();
  await expect(desk.getByRole('heading', {name: 'Patients a month'})).toBeVisible();
  await desk.getByLabel('Queue', {exact: true}).selectOption({label: 'Labor'});
  await expect(desk.getByText('No patients in this period')).toBeVisible();

  const phone = await open.desk(PATH, {token, ...PHONE, colorScheme: 'dark'});
  await expect(phone.getByRole('heading', {name: 'Patients a day'})).toBeVisible();
  await expectAccessible(phone);

  const small = await open.desk(PATH, {token, locale: 'de-DE', viewport: {width: 320, height: 640}});
  await expect(small.getByRole('heading', {name: 'Patienten pro Tag'})).toBeVisible();
  await expect(small.getByRole('img', {name: /Patienten pro Tag.*\(\w\w\., \d+\. \w+\.\)/})).toBeVisible();
  await doubleTextSize(small);
  await expect.poll(() => cutOffOn(small, {mayScrollSideways: true})).toEqual([]);
});
