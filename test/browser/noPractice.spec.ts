import type {Page} from '@playwright/test';
import {SECOND} from '#common/domain/time';
import {deviceRefOf} from '#server/core/caller';
import {pairTv} from '#test/support/board';
import {expect, expectAccessible, test} from '#test/support/browser';
import {cutOffOn, doubleTextSize} from '#test/support/largeText';
import {button, heading} from '#test/support/locators';
import {tablesHolding} from '#test/support/rows';
import type {TestServer} from '#test/support/server';

const WHEN = /09:00\s*Tuesday, 2 February 2027/;

/** A practice with one free slot, tomorrow at 09:00. */
async function practiceWithSlot(server: TestServer) {
  const practice = await server.createPractice();
  const {admin, id, queueId} = practice;
  await admin.patch('/practice', {phone: '040 66969 000'});
  const day = {from: '2027-02-02', until: '2027-02-02', weekdays: [2]};
  const slots = await admin.post('/slots/series', {queueId, ...day, startTime: '09:00', endTime: '09:15', minutes: 15});
  const suspend = (suspendedAt: number | null) =>
    server.services.store.write(id, scope => scope.updatePractice({suspendedAt}));
  return {...practice, slot: slots.items[0], suspend};
}

async function expectUsableWhenSmall(page: Page) {
  await page.setViewportSize({width: 320, height: 568});
  await expectAccessible(page);
  await doubleTextSize(page);
  expect(await cutOffOn(page)).toEqual([]);
}

test('a device says that its practice was deleted, and which appointment went with it', async ({server, open}) => {
  const {admin, code} = await practiceWithSlot(server);
  // Straight from the practice's website, and in another zone: the home screen is never shown.
  const page = await open.phone(`/p/${code}/book`, {timezoneId: 'Europe/Istanbul'});
  await button(page, /^Take this appointment/).click();
  await page.getByLabel('Name').fill('Zoë Weiß');
  await button(page, 'Confirm booking').click();
  await expect.poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('kept'))?.visits.length)).toBe(1);
  expect(await page.evaluate(() => localStorage.getItem('kept'))).not.toContain('Weiß');

  await admin.delete(`/practice?code=${code}`);
  await expect(heading(page, 'This practice is no longer here')).toBeVisible();

  await page.goto('/');
  await button(page, 'Praxis Nord Hamburg').click();
  await expect(page.getByText('Praxis Nord no longer uses this service')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/This appointment was deleted.*09:00/);
  await expect(page.getByRole('main')).toContainText(WHEN);
  await expect(page.getByRole('link', {name: '040 66969 000'})).toHaveAttribute('href', 'tel:04066969000');
  await expectUsableWhenSmall(page);

  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('No saved practices yet')).toBeVisible();
  await page.goto(`/p/${code}`);
  await expect(heading(page, 'Practice not found')).toBeVisible();
});

test('the patient of a suspended practice still sees their data, and can erase it', async ({server, open}) => {
  const {id, code, queueId, slot, suspend} = await practiceWithSlot(server);
  const patient = server.patient();
  const patientName = 'Zoë Weiß';
  await patient.post('/tickets', {queueId, patientName});
  await patient.post(`/slots/${slot.id}/book`, {name: patientName, reason: 'Kontrolle'});
  await patient.post('/prescriptions', {practiceId: id, patientName, medication: 'Ibuprofen 400'});
  await patient.post(`/practices/${code}/messages`, {patientName, body: 'Sind die Werte da?'});
  await server.drainOutbox();
  await suspend(server.clock.now());

  const page = await open.phone(`/p/${code}/chat`, {deviceId: patient.deviceId, timezoneId: 'Europe/Istanbul'});
  await expect(heading(page, 'Not available online')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(WHEN);
  await expect(page.getByRole('link', {name: 'Emergency 112'})).toBeVisible();
  await expectUsableWhenSmall(page);

  await page.getByRole('link', {name: 'Privacy and your data'}).click();
  await expect(page.getByRole('list', {name: 'Your data at this practice'}).getByRole('listitem')).toHaveText([
    /Place in the queue.*Number: A01/s,
    /Appointment.*Zoë Weiß.*Kontrolle.*09:00/s,
    /Prescription request.*Ibuprofen 400/s,
    /Chat/,
    /Your message.*Sind die Werte da\?/s,
    /Notice.*insurance card/,
    /Notice.*insurance card and referral/,
  ]);
  await expectAccessible(page);
  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your data is deleted.')).toBeVisible();
  expect(await tablesHolding(server, deviceRefOf(server.services, patient.deviceId))).toEqual([]);
});

test('phone and TV come back by themselves when a suspension ends, and are live again', async ({server, open}) => {
  const {admin, code, walkIn, suspend} = await practiceWithSlot(server);
  const phone = await open.phone(`/p/${code}`, {movableClock: true});
  const tv = await open.desk('/tv', {movableClock: true});
  await pairTv(tv, admin);
  await expect(phone.getByText('Nobody waiting')).toBeVisible();

  await suspend(server.clock.now());
  for (const page of [phone, tv]) await expect(page.getByText(/cannot be used online/)).toBeVisible();
  await suspend(null);
  for (const page of [phone, tv]) {
    await expect(async () => {
      await page.clock.runFor(3 * SECOND);
      await expect(page.getByText(/cannot be used online/)).toBeHidden({timeout: 100});
    }).toPass({intervals: [0]});
  }
  await walkIn('Anna');
  await expect(phone.getByText('1 waiting')).toBeVisible();
  await expect(tv.getByTestId('next-numbers')).toContainText('A01');
});

test('the TV of a deleted practice offers to be paired again', async ({server, open}) => {
  const {admin, code} = await server.createPractice();
  const tv = await open.desk('/tv');
  await pairTv(tv, admin);
  await admin.delete(`/practice?code=${code}`);
  await expect(tv.getByTestId('pairing-code')).toBeVisible();
});
