// Answers that come late, or in another order than they were asked for.
import type {Page} from '@playwright/test';
import {DAY} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {boardOn, practiceWith} from '#test/support/board';
import {expect, test} from '#test/support/browser';
import {writeOnScreen} from '#test/support/chatScreens';
import {button, inDialog} from '#test/support/locators';

/** The server gets these requests at once, and the page their answers when the returned function is called. */
async function holdAnswers(page: Page, url: string | RegExp) {
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(url, async route => {
    const response = await route.fetch();
    await released;
    await route.fulfill({response});
  });
  return async () => {
    const answered = page.waitForEvent('requestfinished', request => Boolean(request.url().match(url)));
    release();
    await answered;
    // The page has taken the answer in, and drawn what follows from it.
    for (let frame = 0; frame < 2; frame++) await page.evaluate(() => new Promise(requestAnimationFrame));
  };
}

/** Pauses the queue, and leaves the dialog once the board shows it, with the answer still held. */
async function pauseUnanswered(desk: ReturnType<typeof boardOn>) {
  const {page} = desk;
  const release = await holdAnswers(page, /pause$/);
  await page.keyboard.press('p');
  await desk.dialog.getByText('10 min').click();
  await expect(desk.column()).toContainText('Pause until');
  await page.keyboard.press('Escape');
  return release;
}

const withoutWorker = {serviceWorkers: 'block'} as const;

test('Undo takes back the action that the board shows, also before its answer has come', async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna', 'Ben', 'Cem');
  const desk = boardOn(await open.desk('/staff/board', {token, ...withoutWorker}));
  await desk.choose('A03', 'Urgent');
  await desk.page.keyboard.press('Escape');
  await expect(button(desk.page, /^Undo: .*Cem/)).toBeVisible();

  const release = await holdAnswers(desk.page, /call-next$/);
  await desk.callNext();
  await desk.shows('called-A03 waiting-A01 waiting-A02');
  await desk.page.keyboard.press('Control+z');
  await release();
  await desk.shows('waiting-A03 waiting-A01 waiting-A02');
});

test('Undo waits for no earlier action, and takes back what a dialog has just sent', async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna', 'Ben', 'Cem');
  const desk = boardOn(await open.desk('/staff/board', {token, ...withoutWorker}));
  const {page} = desk;
  await holdAnswers(page, /call-next$/);
  await desk.callNext();
  await desk.choose('A03', 'Urgent');
  await page.keyboard.press('Escape');
  await desk.undo('Cem');
  await desk.shows('called-A01 waiting-A02 waiting-A03');

  const release = await pauseUnanswered(desk);
  await page.keyboard.press('Control+z');
  await release();
  await expect(desk.column()).not.toContainText('Pause until');
});

test("the late answer to one of the board's dialogs leaves the next one open", async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna');
  const desk = boardOn(await open.desk('/staff/board', {token, ...withoutWorker}));
  const {page} = desk;
  await desk.shows('waiting-A01');
  const release = await pauseUnanswered(desk);
  await page.keyboard.press('w');
  await page.keyboard.type('Erika');

  await release();
  await expect(page.locator('[aria-label^="Undo: "]')).toBeAttached();
  await expect(desk.dialog.getByRole('textbox').first()).toHaveValue('Erika');
});

test('the late answer to a renamed room leaves the next dialog open', async ({server, open}) => {
  const {token, rooms} = await practiceWith(server);
  const page = await open.desk('/staff/settings/rooms', {token, ...withoutWorker});
  const field = page.getByRole('dialog').getByRole('textbox');
  async function rename(room: string, name: string) {
    await button(page, new RegExp(`Rename.*${room}`)).click();
    await field.fill(name);
  }
  const release = await holdAnswers(page, new RegExp(`rooms/${rooms[0]}$`));
  await rename('Raum 1', 'Labor');
  await field.press('Enter');
  await expect(page.getByText('Labor', {exact: true})).toBeAttached();
  await inDialog(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await rename('Raum 2', 'EKG');

  await release();
  await expect(field).toHaveValue('EKG');
  await field.press('Enter');
  await expect(page.getByText('EKG', {exact: true})).toBeVisible();
});

test('Add slots works when it is pressed before the queues have come', async ({server, open}) => {
  const {admin} = await openCalendar(server);
  const page = await open.desk('about:blank', {token: admin.token, ...withoutWorker});
  await page.routeWebSocket('/live', () => {});
  const release = await holdAnswers(page, /\/queues$/);
  await page.goto('/staff/appointments');
  await button(page, 'Add slots').click();
  await release();
  await expect(page.getByText(/^\d+ slots on 20 days/)).toBeVisible();
});

test("a first message is kept by the server's time, though only the head start has been answered", async ({
  server,
  open,
}) => {
  const {code} = await server.createPractice();
  const phone = await open.phone('about:blank', withoutWorker);
  await phone.clock.setSystemTime(server.clock.now() - 2 * DAY);
  await phone.route('**', route => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()));
  await phone.goto(`/p/${code}/chat`);
  await writeOnScreen(phone, 'Is there parking?', 'Anna Berg');
  const waiting = () => phone.evaluate(() => JSON.parse(localStorage.kept ?? '{}').unsent);
  await expect.poll(waiting).toMatchObject([{expiresAt: expect.stringMatching(/^2027-02-02T08:0/)}]);
});
