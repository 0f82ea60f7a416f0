import type {Page} from '@playwright/test';
import {picture} from '#test/server/trust/busyPractice';
import {chooseInTicket} from '#test/support/board';
import {expect, expectAccessible, test} from '#test/support/browser';
import {holdableUpdates} from '#test/support/heldUpdates';
import {button, inDialog} from '#test/support/locators';

const clashOn = (page: Page) => page.getByRole('status').filter({hasText: 'This was changed while you were editing'});
const textbox = (page: Page, name: string | RegExp) => page.getByRole('textbox', {name, exact: true});

test('an open Decline dialog replaces a colleague’s Ready only when asked to, and Undo never does', async ({
  server,
  open,
}) => {
  const {admin, id: practiceId} = await server.createPractice();
  const patient = server.patient();
  const {id} = await patient.post('/prescriptions', {practiceId, patientName: 'Ute', medication: 'Ramipril'});
  const path = `/prescriptions/${id}`;
  const page = await open.desk('/health', {token: admin.token});
  const {hold, release} = await holdableUpdates(page.context());
  await page.goto('/staff/prescriptions');
  await button(page, 'Decline').click();
  await textbox(page, /^In your own words/).fill('Erst zur Kontrolle');
  await hold(page);
  await admin.patch(path, {state: 'ready', pickup: 'paper'});
  await inDialog(page, 'Decline').click();
  await expect(clashOn(page)).toContainText(/Paper, at the desk.*Erst zur Kontrolle/s);
  await expect(inDialog(page, 'Decline')).toBeDisabled();
  expect((await admin.get(path)).state).toBe('ready');
  release();
  await expectAccessible(page);

  await button(page, /^Use mine/).click();
  await inDialog(page, 'Decline').click();
  const told = page.locator('[aria-live]').filter({hasText: 'Ute: declined'});
  await expect(told).toBeVisible();
  await admin.patch(path, {state: 'open', cardNeeded: true});
  await told.getByRole('button', {name: 'Undo'}).click();
  await expect(page.getByText('Somebody else has just changed this')).toBeVisible();
  expect(await admin.get(path)).toMatchObject({state: 'open', cardNeeded: true});

  await button(page, 'Decline').click();
  await textbox(page, /^In your own words/).fill('Bitte anrufen');
  await patient.delete('/devices/me');
  await expect(page.getByRole('dialog')).toContainText('This was deleted meanwhile');
  await expect(page.getByText('Ramipril')).toHaveCount(0);
  await expect(textbox(page, /^In your own words/)).toHaveValue('Bitte anrufen');
});

test('a ticket’s dialog keeps what was typed, and nothing else, when its patient deletes their data', async ({
  server,
  open,
}) => {
  const {admin, queueId} = await server.createPractice();
  const patient = server.patient();
  await patient.post('/tickets', {queueId, patientName: 'Ute Albrecht'});
  const page = await open.desk('/staff/board', {token: admin.token});
  await button(page, /Ute Albrecht/)
    .first()
    .click();
  await chooseInTicket(page, 'Edit');
  await textbox(page, /^Note/).fill('Rollstuhl');
  await patient.delete('/devices/me');
  await expect(page.getByRole('dialog')).toContainText('This was deleted meanwhile');
  await expect(page.getByText('Ute Albrecht')).toHaveCount(0);
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toHaveValue('');
  await expect(textbox(page, /^Note/)).toHaveValue('Rollstuhl');
});

test('two desks change different days of the hours, and clash only over the same day', async ({server, open}) => {
  const {admin, queueId} = await server.createPractice();
  const week = (...ends: string[]) => ends.map((until, index) => ({weekday: index + 1, from: '08:00', until}));
  const store = (...ends: string[]) => admin.patch(`/queues/${queueId}`, {hours: week(...ends)});
  await store('12:00', '12:00', '12:00');
  const page = await open.desk('/staff/settings/hours', {token: admin.token});
  await textbox(page, /^Monday.* until/).fill('13');
  await store('12:00', '14:00', '12:00');
  await expect(textbox(page, /^Tuesday.* until/)).toHaveValue('14:00');
  await expect(clashOn(page)).toHaveCount(0);

  await textbox(page, /^Wednesday.* until/).fill('15:00');
  await store('13:00', '14:00', '16:00');
  await expect(clashOn(page)).toContainText(/Saved now.*Wednesday 08:00–16:00.*Yours.*Wednesday 08:00–15:00/s);
  await expect(clashOn(page)).not.toContainText('Tuesday');
  await expectAccessible(page);
  await button(page, /^Use mine/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect((await admin.get('/queues')).items[0].hours).toEqual(week('13:00', '14:00', '15:00'));
});

test('two desks edit different questions of a form, and both edits stay', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const questions = (...labels: string[]) => labels.map((label, index) => ({key: `q${index}`, label, type: 'text'}));
  const {id} = await admin.post('/forms', {title: 'Anamnese', fields: questions('Größe', 'Gewicht'), published: true});
  const page = await open.desk(`/staff/settings/forms/${id}`, {token: admin.token});
  await textbox(page, 'Question 1').fill('Größe in cm');
  await admin.patch(`/forms/${id}`, {fields: questions('Größe', 'Gewicht in kg', 'Alter'), published: false});
  await expect(textbox(page, 'Question 3')).toHaveValue('Alter');
  await expect(page.getByRole('switch', {name: 'Published'})).not.toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText('Not published')).toBeVisible();
  expect((await admin.get('/forms')).items).toMatchObject([
    {published: false, fields: questions('Größe in cm', 'Gewicht in kg', 'Alter')},
  ]);
});

test('closed days join a colleague’s, also through Undo, and a colleague’s logo is replaced only when asked to', async ({
  server,
  open,
}) => {
  const {admin} = await server.createPractice();
  const days = (...all: number[]) => all.map(day => ({from: `2027-03-${day}`, until: `2027-03-${day}`}));
  const store = (...all: number[]) => admin.patch('/practice/holidays', {closedDays: days(...all)});
  const stored = () => admin.get('/practice');
  await store(10, 11);
  const page = await open.desk('/health', {token: admin.token});
  const {hold, release} = await holdableUpdates(page.context());
  await page.goto('/staff/settings/booking');
  const remove = button(page, /^Remove: .*10 March/);
  await expect(remove).toBeVisible();
  await hold(page);
  await store(10, 11, 12);
  await remove.click();
  await expect.poll(stored).toMatchObject({closedDays: days(11, 12)});
  release();
  await store(11, 12, 15);
  await button(page, 'Undo').click();
  await expect.poll(stored).toMatchObject({closedDays: days(10, 11, 12, 15)});

  await page.goto('/staff/settings/branding');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a picture').click()]);
  await chooser.setFiles({name: 'logo.png', mimeType: 'image/png', buffer: await picture()});
  const {logoUrl} = await admin.put('/practice/logo', await picture());
  await inDialog(page, 'Use as logo').click();
  await expect(page.getByRole('dialog', {name: 'The logo has just been changed'})).toBeVisible();
  expect(await stored()).toMatchObject({logoUrl});
  await inDialog(page, 'Use mine').click();
  await expect.poll(stored).not.toMatchObject({logoUrl});
});
