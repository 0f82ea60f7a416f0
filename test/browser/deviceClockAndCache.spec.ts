import type {Page} from '@playwright/test';
import {DAY, HOUR, MINUTE, RETENTION} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {chooseAndName} from '#test/support/bookingScreens';
import {expect, test} from '#test/support/browser';
import {askOnScreen, conversation, cutOffApi, storedOn, writeOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';
import {button, heading} from '#test/support/locators';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';

/** Every store that a page has: web storage, cookies, IndexedDB and the service worker's caches. */
async function everythingOn(page: Page) {
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map(name => caches.open(name)));
    const requests = (await Promise.all(stores.map(store => store.keys()))).flat();
    return Promise.all(requests.map(async request => request.url + (await (await caches.match(request)).text())));
  });
  return JSON.stringify([await storedOn(page), await page.context().storageState({indexedDB: true}), cached]);
}

const heldBy = async (page: Page, texts: string[]) => {
  const everything = await everythingOn(page);
  return texts.filter(text => everything.includes(text));
};

test('a day after a busy day an offline phone holds only the booking and what it sent, and a desk never held anything', async ({
  open,
  server,
}) => {
  const {code, admin, addSlots} = await openCalendar(server);
  await addSlots();
  const fields = [{key: 'allergies', label: 'Allergies', type: 'text'}];
  const form = await admin.post('/forms', {title: 'History', fields, published: true});
  const phone = await open.phone(`/p/${code}`, {movableClock: true});
  const visit = async (path: string, stored: string, action: () => Promise<unknown>) => {
    await phone.goto(`/p/${code}/${path}`);
    await action();
    await expect.poll(() => phone.evaluate(() => localStorage.views)).toContain(stored);
  };

  const ticketId = await joinOnScreen(phone);
  await expect.poll(() => phone.evaluate(() => localStorage.views)).toContain(ticketId);
  await visit('chat', 'Kanarie asks', () => writeOnScreen(phone, 'Kanarie asks'));
  await visit('prescription', 'Kanarie 400', () => askOnScreen(phone, 'Kanarie 400'));
  await visit(`forms/${form.id}`, form.id, async () => {
    await phone.getByLabel('Allergies').fill('Kanarie feathers');
    await button(phone, 'Send form').click();
    await expect(heading(phone, 'Your form has been sent')).toBeVisible();
  });
  await visit('book', 'Kanarie limps', async () => {
    await chooseAndName(phone, '09:45', 'Anna Berg');
    await phone.getByLabel(/reason/i).fill('Kanarie limps');
    await button(phone, 'Confirm booking').click();
  });
  const traces = [ticketId, 'Kanarie asks', 'Kanarie 400', 'Kanarie feathers', 'Kanarie limps'];

  const desk = await open.desk('/staff/board', {token: admin.token});
  for (const tab of [/^Chat/, /^Prescriptions/, /^Inbox/]) {
    await desk.getByRole('tab', {name: tab}).click();
    await expect(desk.getByText('Anna Berg').locator('visible=true').first()).toBeVisible();
  }
  expect(await heldBy(desk, [admin.token, 'Anna Berg', ...traces])).toEqual([admin.token]);

  await cutOffApi(phone);
  await phone.goto(`/p/${code}`);
  await expect(phone.getByText(/^Offline, updated/)).toBeVisible();
  expect(await heldBy(phone, traces)).toEqual(traces);
  await letTimePass(server, [phone], RETENTION + 5 * MINUTE);
  await expect.poll(() => heldBy(phone, traces)).toEqual(traces.slice(1));
  await letTimePass(server, [phone], RETENTION + HOUR);
  await expect.poll(() => heldBy(phone, traces)).toEqual(traces.slice(1, -1));
  await letTimePass(server, [phone], 12 * DAY);
  await expect.poll(() => heldBy(phone, traces)).toEqual([]);
});

for (const [how, error] of Object.entries({ahead: DAY + 3 * HOUR, behind: -DAY - 3 * HOUR})) {
  test(`a phone whose clock is a day ${how} waits, chats and is called like any other`, async ({open, server}) => {
    const {code, admin} = await practiceWithQueue(server, 3);
    const phone = await open.phone('/health', {movableClock: true});
    await phone.clock.setSystemTime(server.clock.now() + error);
    await phone.goto(`/p/${code}/chat`);
    await writeOnScreen(phone, 'Is there parking?', 'Anna Berg');
    await expect(conversation(phone).getByText(/^09:0\d · Sent$/)).toBeVisible();
    await phone.goto(`/p/${code}`);
    const ticketId = await joinOnScreen(phone);
    await expect(phone.getByText('3 ahead, about 36 min').first()).toBeVisible();
    for (const saved of [ticketId, 'Is there parking?'])
      await expect.poll(() => phone.evaluate(() => localStorage.views)).toContain(saved);

    const mend = await cutOffApi(phone);
    await phone.reload();
    await expect(phone.getByText(/^Offline, updated 09:0\d/)).toBeVisible();
    await expect(phone.getByText('3 ahead, about 36 min').first()).toBeVisible();
    expect(await storedOn(phone)).toContain('Is there parking?');

    await admin.patch(`/tickets/${ticketId}`, {state: 'called'});
    mend();
    await expect(heading(phone, 'Please come to reception')).toBeVisible();
  });
}
