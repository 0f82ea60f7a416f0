import type {Locator} from '@playwright/test';
import {expect, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

test('the news of a failed write stays until the write succeeds', async ({open, server}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const page = await open.phone(path, {deviceId, movableClock: true});
  await expect(button(page, "I'm here")).toBeVisible();
  await page.route('**/tickets/*', route =>
    route.request().method() === 'PATCH'
      ? route.fulfill({status: 500, json: {code: 'server_error', message: 'Broken'}})
      : route.continue(),
  );
  await button(page, "I'm here").click();
  const news = page.getByText('Something went wrong on our side');
  await expect(news).toBeVisible();
  await page.clock.runFor(13_000);
  await expect(news).toBeVisible();

  await page.unrouteAll();
  await button(page, "I'm here").click();
  await expect(page.getByText('The practice knows you are here')).toBeVisible();
  await expect(news).toBeHidden();
});

for (const viewport of [
  {width: 820, height: 1180},
  {width: 1024, height: 768},
  {width: 390, height: 844},
]) {
  test(`a toast covers neither Save nor the reply field at ${viewport.width} px`, async ({open, server}) => {
    const practice = await practiceWithQueue(server, 0);
    const ticketId = (await ticketFor(server, practice)).path.split('/').at(-1);
    const thread = await practice.admin.post('/threads', {ticketId});
    const page = await open.desk('/staff/settings/practice', {token: practice.admin.token, viewport, hasTouch: true});
    const expectToastAbove = (control: Locator) =>
      expect(async () => {
        const toast = await button(page, 'Dismiss').locator('..').boundingBox();
        expect(toast.y + toast.height).toBeLessThan((await control.boundingBox()).y);
      }).toPass({timeout: 5000});
    await button(page, 'Save').click();
    await expectToastAbove(button(page, 'Save'));

    await page.goto(`/staff/chat/${thread.id}`);
    await page.route('**/messages', route => (route.request().method() === 'POST' ? route.abort() : route.continue()));
    await page.getByRole('textbox').fill('One\nTwo\nThree');
    await button(page, 'Send').click();
    await expect(button(page, 'Dismiss')).toBeVisible();
    await expectToastAbove(page.getByRole('textbox'));
  });
}
