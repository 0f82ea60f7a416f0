import type {Page} from '@playwright/test';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {chooseAndName, tuesdayAt} from '#test/support/bookingScreens';
import {copiedOn, expect, expectAccessible, test} from '#test/support/browser';
import {tokenOf} from '#common/domain/practice/personalLink';
import {button, chooseFromMore, heading} from '#test/support/locators';
import {startSevenStandIn} from '#test/support/sevenStandIn';
import {allowSms, linkIn} from '#test/support/sms';

const EMAIL = 'anna@example.org';
const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Safari/604.1';

const shownLink = (page: Page) => page.getByRole('dialog').getByText(/\/link#/);

test('booked in one profile that is then lost, the booking is moved from the mail in another', async ({
  open,
  server,
}) => {
  const {code, admin, addSlots} = await openCalendar(server);
  await addSlots();
  await admin.patch('/practice', {bookingNeedsContact: true});
  const lost = await open.phone(`/p/${code}/book`);
  await chooseAndName(lost, '09:00', 'Anna Berg');
  await lost.getByLabel(/email address/).fill(EMAIL);
  await button(lost, 'Confirm booking').click();
  await expect(lost.getByText('Fill this in to continue.')).toHaveCount(2);
  await lost.getByLabel(/date of birth/i).fill('14.3.48');
  await lost.getByLabel(/phone number/).fill('030 23125000');
  await button(lost, 'Confirm booking').click();
  await expect(heading(lost, 'Appointment booked')).toBeVisible();
  await lost.goto(`/p/${code}/book`);
  await tuesdayAt(lost, '09:45').click();
  await expect(lost.getByLabel(/email address/)).toHaveValue(EMAIL);
  await lost.context().close();

  const link = linkIn((await server.mailbox.take(EMAIL)).text);
  const [{id}] = (await admin.get('/bookings')).items;
  const page = await open.phone(link);
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url().split('#')[0]));
  await expect(button(page, 'Open my appointment')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Tuesday, 2 February 2027')).toBeVisible();
  await expect(page.getByText('Anna Berg')).toBeHidden();
  expect((await admin.get(`/practices/${code}/contacts/${id}`)).linkedDevices).toBe(0);

  await page.getByLabel(/date of birth/).fill('15.3.1948');
  await button(page, 'Open my appointment').click();
  await expect(page.getByText('Tries left: 4')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel(/date of birth/).fill('14.3.1948');
  await button(page, 'Open my appointment').click();
  await expect(page.getByText('Anna Berg', {exact: true})).toBeVisible();
  expect(page.url()).not.toContain('#');
  await button(page, /^Move/).click();
  await tuesdayAt(page, '09:30').click();
  await button(page, /^Move/).click();
  await expect(heading(page, 'Appointment moved')).toBeVisible();

  expect((await admin.get('/bookings')).items).toMatchObject([{id, start: `${TUESDAY}T08:30:00.000Z`}]);
  expect([...urls, ...server.log].join()).not.toContain(tokenOf({link}));
});

test('an iPhone carries its ticket to the Home Screen by the pasted link, until that is withdrawn', async ({
  open,
  server,
}) => {
  const {code, queueId, callNext} = await server.createPractice();
  const patient = server.patient();
  const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna'});
  const permissions = ['clipboard-read', 'clipboard-write'];
  const safari = await open.phone('/health', {deviceId: patient.deviceId, userAgent: IPHONE, permissions});
  await safari.addInitScript('delete window.PushManager');
  await safari.goto(`/p/${code}/wait/${ticket.id}`);
  await button(safari, 'Notifications on an iPhone').first().click();
  await expect(safari.getByText('Add to Home Screen')).toBeVisible();
  await button(safari, 'Copy link').click();
  await expect(safari.getByText('Copied')).toBeVisible();
  const copied = await copiedOn(safari);
  await safari.keyboard.press('Escape');

  const homeScreen = await open.phone('/');
  await homeScreen.getByLabel(/code/i).fill(copied);
  await button(homeScreen, 'Continue').click();
  await button(homeScreen, 'Show my wait').click();
  await expect(heading(homeScreen, 'My wait')).toBeVisible();

  await button(safari, 'Open on another device').click();
  await expect(safari.getByText('Devices that have opened the link: 1')).toBeVisible();
  await button(safari, 'Withdraw link').click();
  await button(safari, 'Withdraw link').last().click();
  await expect(shownLink(safari)).not.toHaveText(copied);
  await homeScreen.goto(copied);
  await expect(homeScreen.getByText('This link no longer works')).toBeVisible();

  await homeScreen.goto(await shownLink(safari).textContent());
  await button(homeScreen, 'Show my wait').click();
  await expect(heading(homeScreen, 'My wait')).toBeVisible();
  await callNext();
  for (const page of [safari, homeScreen])
    await expect(page.getByText('Please come to reception').first()).toBeVisible();
});

test('the desk gives a caller an address, rings and writes, and the caller reads it with no app', async ({
  open,
  server,
}) => {
  const {admin, addSlots} = await openCalendar(server);
  const [slot] = await addSlots();
  const {id} = await admin.post(`/slots/${slot.id}/book`, {
    name: 'Erna Voss',
    reason: 'Husten',
    phone: '040 66969 123',
  });
  const desk = await open.desk(`/staff/appointments?day=${TUESDAY}&bookingId=${id}`, {token: admin.token});
  await expect(desk.getByRole('link', {name: /^Ring/})).toHaveAttribute('href', 'tel:04066969123');
  await chooseFromMore(desk, 'Phone and email');
  await desk.getByLabel(/^Email/).fill(EMAIL);
  await desk.getByLabel('Language of messages').selectOption({label: 'English'});
  await button(desk, 'Save').click();
  const link = linkIn((await server.mailbox.take(EMAIL)).text);
  const caller = await open.phone(link);
  await button(caller, 'Open my appointment').click();
  await expect(caller.getByText('without a date of birth')).toBeVisible();
  await expect(caller.getByText(/Erna|Husten/)).toHaveCount(0);

  await chooseFromMore(desk, 'Write to patient');
  await expect(desk.getByText('can be read with the link alone')).toBeVisible();
  await desk.getByLabel('What should the patient read?').fill('Please use the side door');
  await button(desk, 'Send').click();
  await expect(caller.getByText('Please use the side door')).toBeVisible();

  await button(caller, 'Remove from this device').click();
  await expect(caller.getByText('No appointments')).toBeVisible();
  expect((await admin.get('/bookings')).items).toHaveLength(1);

  await admin.delete(`/bookings/${id}`);
  await caller.goto(link);
  await expect(caller.getByText(/practice.*cancelled/)).toBeVisible();
});

test('a request takes an address, and its link says where to answer a question', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const sender = await open.phone(`/p/${code}/prescription`);
  await sender.getByLabel(/Which medic/).fill('Ramipril 5 mg');
  await sender.getByLabel(/name/).first().fill('Anna Berg');
  await sender.getByLabel(/email address/).fill(EMAIL);
  await button(sender, /^Send/).click();
  await button(sender, 'Contact and link').click();
  await expect(sender.getByText(EMAIL)).toBeVisible();

  const page = await open.phone(linkIn((await server.mailbox.take(EMAIL)).text));
  await button(page, 'Open my request').click();
  const [{id}] = (await admin.get('/requests')).items;
  await admin.post(`/requests/${id}/questions`, {text: 'Ramipril as before?'});
  await expect(page.getByText('Answer it on the device that sent the request')).toBeVisible();
  await expect(page.getByText(/Anna|Ramipril/)).toHaveCount(0);
});

const withSms = test.extend<{gateway: Awaited<ReturnType<typeof startSevenStandIn>>}>({
  // eslint-disable-next-line no-empty-pattern
  async gateway({}, provide) {
    const gateway = await startSevenStandIn();
    await provide(gateway);
    gateway.close();
  },
  serverEnv: ({gateway}, provide) => provide(gateway.env),
});

withSms(
  'without push, an SMS is offered after joining, and its link stops further ones',
  async ({open, server, gateway}) => {
    const {id, code, queueId, admin} = await server.createPractice();
    await allowSms(server, id);
    const patient = server.patient();
    const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna'});
    const page = await open.phone(`/p/${code}/wait/${ticket.id}`, {deviceId: patient.deviceId});
    await button(page, 'Tell me by SMS instead').click();
    await page.getByLabel(/phone number/).fill('0171 3920001');
    await button(page, 'Save').click();
    await expect(page.getByText('We will tell you by SMS')).toBeVisible();
    await expect(page.getByText('Keep this page open')).toBeHidden();

    const stranger = await open.phone(linkIn((await gateway.sms('+491713920001', /link#/)).text));
    await button(stranger, 'Stop mail and SMS').click();
    await expect(stranger.getByText('are stopped. Nothing was cancelled.')).toBeVisible();
    await expect(page.getByText('Keep this page open')).toBeVisible();
    expect((await admin.get(`/practices/${code}/contacts/${ticket.id}`)).linkedDevices).toBe(0);
  },
);
