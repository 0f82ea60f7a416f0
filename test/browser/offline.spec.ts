import {expect, expectAccessible, test} from '#test/support/browser';
import {conversation} from '#test/support/chatScreens';
import {button, heading} from '#test/support/locators';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

test('a waiting patient who goes offline can still write, without having opened the chat before', async ({
  open,
  server,
}) => {
  const practice = await practiceWithQueue(server, 2);
  const {deviceId, path} = await ticketFor(server, practice);
  const page = await open.phone(path, {deviceId});
  const chatScript = () => performance.getEntriesByType('resource').find(({name}) => /\/Chat-/.test(name))?.name;
  // The page has asked for it by itself; importing it again only waits until all its parts are there.
  await page.evaluate(
    `import(${JSON.stringify(await (await page.waitForFunction(chatScript)).jsonValue())}).then(() => {})`,
  );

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

test('a write that gets no answer is tried three more times, and then a toast says so', async ({open, server}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const page = await open.phone(path, {deviceId});
  const keys = [];
  await page.route('**/tickets/*', route => {
    if (route.request().method() !== 'PATCH') return route.continue();
    keys.push(route.request().headers()['idempotency-key']);
    return route.abort();
  });
  await button(page, "I'm here").click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  expect(keys).toEqual(Array(4).fill(expect.stringMatching(keys[0])));
  await expect(page.getByRole('main').getByText('2 ahead, about 24 min')).toBeVisible();
});
