import {expect, test} from '../support/browser';
import {button} from '../support/locators';
import {practiceWithQueue, ticketFor} from '../support/patientScreens';

test('the news of a failed write stays until the write succeeds', async ({open, server}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const page = await open.phone('/health', {deviceId});
  await page.clock.install();
  await page.goto(path);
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
