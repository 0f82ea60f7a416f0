import type {Page} from '@playwright/test';
import {openCalendar} from '#test/support/appointments';
import {expect, test} from '#test/support/browser';
import {button, heading, inDialog} from '#test/support/locators';

const drafts = (page: Page) =>
  page.evaluate<string>('Object.values(localStorage).filter(text => text.includes("drafts")).join()');

test('the desk takes the starter set, and a patient books a first visit in five taps', async ({open, server}) => {
  const {admin, queueId, addSlots, addQueue, calendar} = await openCalendar(server);
  await admin.patch(`/queues/${queueId}`, {name: 'Dr. Albers'});
  await addSlots({minutes: 10});
  await addSlots({queueId: await addQueue('Labor'), startTime: '07:30', endTime: '08:00', minutes: 5});

  const desk = await open.desk('/staff/settings/kinds', {token: admin.token});
  await button(desk, 'Use the starter set for GPs').click();
  await inDialog(desk, 'Add 7 kinds').click();
  await expect(desk.getByRole('listitem').filter({hasText: 'Blood test'})).toContainText('5 minutes · Labor');

  const page = await open.phone((await admin.get('/practice')).link);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate("addEventListener('touchstart', () => countTap(), true)");
  const name = page.getByLabel('Name', {exact: true});
  for (const target of [button(page, /^Book/), button(page, /^First visit/), button(page, /^Take this.*09:00/), name]) {
    await expect(target).toBeInViewport();
    await target.tap();
  }
  await page.keyboard.type('Eva Roth');
  await button(page, 'Confirm booking').tap();

  await expect(heading(page, 'Appointment booked')).toBeVisible();
  expect(taps).toBe(5);
  await expect(page.getByText('Dr. Albers · 30 minutes')).toBeVisible();
  await expect(page.getByText('Please bring earlier reports')).toBeVisible();
  expect((await calendar()).filter(({booking}) => booking?.name === 'Eva Roth')).toHaveLength(3);
});

test('kinds are read in Turkish; the kind survives a reload, and Back returns to the question', async ({
  open,
  server,
}) => {
  const {admin, code, queueId, addSlots} = await openCalendar(server);
  await addSlots({minutes: 10, endTime: '12:00'});
  await admin.post('/kinds/starters', {items: [{starter: 'check_up', queueIds: [queueId]}]});
  const page = await open.phone(`/p/${code}`, {locale: 'tr'});
  await button(page, /^Randevu/)
    .first()
    .tap();
  await button(page, /^Genel sağlık kontrolü/).tap();
  const times = page.getByRole('button').filter({hasText: /^\d\d:\d\d$/});
  await expect(times).toHaveText(['09:00', '09:30', '10:00', '10:30', '11:00', '11:30']);
  await page.goBack();
  await expect(heading(page, 'Konu nedir?')).toBeVisible();
  await button(page, /^Genel sağlık kontrolü/).tap();
  await expect(page).toHaveURL(/kind=/);
  await page.reload();
  await expect(times).toHaveCount(6);
});

test('a reload keeps the chosen time and what was typed, until it is booked', async ({open, server}) => {
  const {admin, code, queueId, addSlots} = await openCalendar(server);
  await addSlots();
  await admin.post('/kinds', {name: 'Check-up', minutes: 30, queueIds: [queueId]});
  const page = await open.phone(`/p/${code}/book`);
  await button(page, /^Check-up/).tap();
  await button(page, /^Take this/).tap();
  const name = page.getByLabel('Name', {exact: true});
  await name.fill('Eva Roth');
  await expect.poll(() => drafts(page)).toContain('Eva Roth');
  await page.reload();
  await expect(name).toHaveValue('Eva Roth');
  await button(page, 'Confirm booking').tap();
  await expect(heading(page, 'Appointment booked')).toBeVisible();
  await expect.poll(() => drafts(page)).not.toContain('"slot"');
  await page.reload();
  await expect(button(page, /^Take this.*09:30/)).toBeVisible();
});
