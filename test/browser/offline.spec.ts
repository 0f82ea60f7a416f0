import {expect, expectAccessible, test} from '../support/browser';
import {conversation} from '../support/chatScreens';
import {button, heading} from '../support/locators';
import {practiceWithQueue, ticketFor} from '../support/patientScreens';

test('a waiting patient who goes offline can still write, without having opened the chat before', async ({
  open,
  server,
}) => {
  const practice = await practiceWithQueue(server, 2);
  const {deviceId, path} = await ticketFor(server, practice);
  const page = await open.phone(path, {deviceId});
  const hasChat = () => performance.getEntriesByType('resource').some(({name}) => name.includes('/assets/Chat-'));
  await page.waitForFunction(hasChat);
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await button(page, /^Chat/).click();
  await page.getByLabel('What is your name?').fill('Anna Berg');
  await page.getByLabel('Your message').fill('Ich stehe im Stau');
  await button(page, 'Send').click();
  await expect(conversation(page)).toContainText(/Ich stehe im Stau.*Waiting to send/);
  await page.context().setOffline(false);
  await expect.poll(async () => (await practice.admin.get('/threads')).items).toMatchObject([{unread: 1}]);
});

test('a screen that was never fetched says that it needs a connection, and opens once that is back', async ({
  open,
  server,
}) => {
  const {code} = await practiceWithQueue(server, 2);
  const page = await open.phone(`/p/${code}`, {serviceWorkers: 'block'});
  await expect(button(page, /^Book/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Book/).click();
  await expect(page.getByText('This page needs a connection')).toBeVisible();
  await expect(page.getByText(/^Offline, updated/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Forms/).click();
  await expect(page.getByText('This page needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(heading(page, 'Forms')).toBeVisible();
});
