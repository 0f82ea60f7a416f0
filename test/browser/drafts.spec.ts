import type {Page} from '@playwright/test';
import {boardOn, practiceWith} from '#test/support/board';
import {expect, test} from '#test/support/browser';
import {storedOn} from '#test/support/chatScreens';
import {button} from '#test/support/locators';

const staffDraftsOn = (page: Page) => page.evaluate(() => sessionStorage.getItem('staffDrafts'));

test('a second tab erases no draft, follows it, and lets it go once it is sent', async ({server, open}) => {
  const {code} = await server.createPractice();
  const medicine = (page: Page) => page.getByLabel('Which medicine do you need?');
  const first = await open.phone(`/p/${code}/prescription`);
  await expect(medicine(first)).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(`/p/${code}`);
  await expect(button(second, 'Join queue')).toBeVisible();

  await medicine(first).fill('Ibuprofen');
  await expect.poll(() => storedOn(second)).toContain('Ibuprofen');
  await second.getByRole('button', {name: /^Prescription/}).click();
  await expect(medicine(second)).toHaveValue('Ibuprofen');
  await medicine(second).fill('Ibuprofen 400');
  await expect(medicine(first)).toHaveValue('Ibuprofen 400');
  await first.reload();
  await expect(medicine(first)).toHaveValue('Ibuprofen 400');

  await first.getByLabel('What is the patient’s name?').fill('Anna Berg');
  await button(first, 'Send request').click();
  await expect(first.getByText('Your request has been sent.')).toBeVisible();
  await expect.poll(() => medicine(second).evaluateAll(all => all.map(one => one['value']).join(''))).toBe('');
  expect(await second.evaluate(() => JSON.parse(localStorage.kept).drafts)).toEqual([]);
});

test('a reload of Join keeps the queue that was chosen over the one that led there', async ({server, open}) => {
  const {admin, code, queueId} = await server.createPractice();
  await admin.post('/queues', {name: 'Dr. Nowak'});
  const page = await open.phone(`/p/${code}/join?queueId=${queueId}`);
  const chosen = page.getByRole('radio', {name: /^Dr. Nowak/});
  await chosen.click();
  await page.getByLabel('What is your name?').fill('Anna Berg');
  await expect.poll(() => storedOn(page)).toContain('Anna Berg');
  await page.reload();
  await expect(page.getByLabel('What is your name?')).toHaveValue('Anna Berg');
  await expect(chosen).toBeChecked();
});

test('a typed reply survives a reload, is stored unreadably, and ends with the sign-in', async ({server, open}) => {
  const {code, admin} = await server.createPractice();
  await server.patient().post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Hallo'});
  const [{id}] = (await admin.get('/threads')).items;
  const page = await open.desk(`/staff/chat/${id}`, {token: admin.token});
  await page.getByLabel('Your reply').fill('Ihr Befund ist da');
  await expect.poll(() => staffDraftsOn(page)).toMatch(/^[\da-f]+$/);
  await page.reload();
  await expect(page.getByLabel('Your reply')).toHaveValue('Ihr Befund ist da');
  const stored = await storedOn(page);
  const secrets = ['Befund', Buffer.from('Befund').toString('hex'), (await admin.get('/draft-key')).key];
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);

  await page.goto('/staff/settings/account');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await staffDraftsOn(page)).toBeNull();
});

test('a half-typed walk-in survives Back and a reload, until it is added or discarded', async ({server, open}) => {
  const {token} = await practiceWith(server);
  const {page, dialog, shows} = boardOn(await open.desk('/staff/chat', {token}));
  const name = dialog.getByLabel('Name');
  await page.getByRole('tab', {name: /^Queue/}).click();
  await button(page, /^Add walk-in/).click();
  await name.fill('Ayşe Yıl');
  await page.goBack();
  await expect(dialog).toBeHidden();
  await page.getByRole('tab', {name: /^Queue/}).click();
  await expect(name).toHaveValue('Ayşe Yıl');
  await expect.poll(() => staffDraftsOn(page)).not.toBeNull();
  await page.reload();
  await expect(name).toHaveValue('Ayşe Yıl');
  await name.press('Enter');
  await shows('waiting-A01');
  await expect.poll(() => staffDraftsOn(page)).toBeNull();

  await button(page, /^Add walk-in/).click();
  await expect(name).toHaveValue('');
  await name.fill('Ben');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await button(page, /^Add walk-in/).click();
  await expect(name).toHaveValue('');
  await expect.poll(() => staffDraftsOn(page)).toBeNull();
});
