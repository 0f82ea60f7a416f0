// Answers that come late, or in another order than they were asked for.
import type {Page, Route} from '@playwright/test';
import {DAY, SECOND} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {boardOn, practiceWith} from '#test/support/board';
import {expect, test} from '#test/support/browser';
import {writeOnScreen} from '#test/support/chatScreens';
import {holdableUpdates} from '#test/support/heldUpdates';
import {button, inDialog} from '#test/support/locators';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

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

test('a second step for a patient counts, though neither the answer nor the board has shown the first', async ({
  server,
  open,
}) => {
  const {token, admin, callNext, tickets} = await practiceWith(server, 'Anna');
  await callNext();
  const desk = boardOn(await open.desk('/health', {token, ...withoutWorker}));
  const updates = await holdableUpdates(desk.page.context());
  const stateOfAnna = async () => (await admin.get(`/tickets/${tickets[0].id}`)).state;
  await desk.page.goto('/staff/board');
  await desk.standsStill();
  await updates.hold(desk.page);
  const release = await holdAnswers(desk.page, /tickets\/[^/]+$/);
  await desk.quickly('A01', 'In room');
  await expect.poll(stateOfAnna).toBe('in_room');
  await desk.quickly('A01', 'Done');
  await release();
  await expect.poll(stateOfAnna).toBe('done');
  await expect(desk.page.getByText('Somebody else')).toHaveCount(0);
  await desk.page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a setting that is chosen twice before the first answer ends with the second choice', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/health', {token: admin.token, ...withoutWorker});
  const updates = await holdableUpdates(page.context());
  await page.goto('/staff/settings/booking');
  const horizon = page.getByRole('combobox').filter({hasText: '365 days'});
  await expect(horizon).toBeVisible();
  await updates.hold(page);
  const release = await holdAnswers(page, /\/practice$/);
  for (const label of ['14 days', '28 days']) await horizon.selectOption({label});
  await release();
  await expect.poll(async () => (await admin.get('/practice')).bookingHorizonDays).toBe(28);
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('Call next into a second room does not wait for the answer from the first', async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna', 'Ben', 'Cem');
  const desk = boardOn(await open.desk('/staff/board', {token, ...withoutWorker}));
  await holdAnswers(desk.page, /call-next$/);
  for (const room of ['Raum 1', 'Raum 2']) await button(desk.page, new RegExp(`Sprechstunde.*${room}`)).click();
  await desk.shows('called-A01 called-A02 waiting-A03');
});

test('a late "On my way" does not replace the "I\'m here" that followed it', async ({server, open}) => {
  const practice = await practiceWithQueue(server, 2);
  const {deviceId, path} = await ticketFor(server, practice, {travelMinutes: 10});
  const page = await open.phone(path, {deviceId, ...withoutWorker});
  const arrived: string[] = [];
  let firstTry: Route;
  await page.route('**/tickets/*', route => {
    const presence = route.request().postDataJSON()?.presence;
    if (presence && !firstTry) return void (firstTry = route);
    if (presence) arrived.push(presence);
    return route.continue();
  });
  await button(page, 'On my way').click();
  await button(page, "I'm here").click();
  await expect.poll(() => Boolean(firstTry)).toBe(true);
  await firstTry.abort();
  await expect.poll(() => arrived).toEqual(['on_way', 'here']);
  await expect(button(page, "I'm not there yet")).toBeVisible();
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

test('what is typed while the last entry is unanswered becomes the next entry', async ({server, open}) => {
  const {admin, token} = await practiceWith(server, 'Anna');
  const desk = boardOn(await open.desk('/staff/board', {token, ...withoutWorker}));
  const {page} = desk;
  await desk.shows('waiting-A01');
  let release = await holdAnswers(page, /tickets$/);
  await page.keyboard.press('w');
  await page.keyboard.type('Ben\n');
  await desk.shows('waiting-A01 waiting-A02');
  await page.keyboard.type('Erika');
  await release();
  await expect(desk.dialog.getByRole('textbox').first()).toHaveValue('Erika');
  release = await holdAnswers(page, /tickets$/);
  await page.keyboard.press('Tab');
  await page.keyboard.type('040 123456\n');
  await expect(desk.row('A03')).toContainText('Erika');
  // The key for a walk-in is no part of the name, nor of the phone number, and the Enter waits.
  await page.keyboard.type('wOtto\n');
  await release();
  await expect(page.getByRole('button', {name: /^A04 Otto/})).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/staff/settings/rooms');
  await expect(page.getByText('Raum 3', {exact: true})).toBeVisible();
  release = await holdAnswers(page, `${server.url}/rooms`);
  await page.getByRole('textbox').pressSequentially('Labor\nEKG\n');
  await release();
  const names = async () => (await admin.get('/rooms')).items.map(({name}) => name).sort();
  await expect.poll(names).toEqual(['EKG', 'Labor', 'Raum 1', 'Raum 2', 'Raum 3']);
  await expect(page.getByRole('textbox')).toHaveValue('');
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
  // What was typed is stored by now, so there is nothing to discard.
  await inDialog(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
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
  await button(page, 'More calendar actions').click();
  await page.getByRole('menuitem', {name: 'Add slots'}).click();
  await release();
  await expect(page.getByText(/^\d+ slots on 20 days/)).toBeVisible();
});

test("a first message is kept by the server's time, though only the head start has been answered", async ({
  server,
  open,
}) => {
  const {code} = await server.createPractice();
  const phone = await open.phone('about:blank', {...withoutWorker, movableClock: true});
  await phone.clock.setSystemTime(server.clock.now() - 2 * DAY);
  await phone.route('**', route => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()));
  await phone.goto(`/p/${code}/chat`);
  await writeOnScreen(phone, 'Is there parking?', 'Anna Berg');
  const waiting = () => phone.evaluate(() => JSON.parse(localStorage.kept ?? '{}').unsent);
  await expect.poll(waiting).toMatchObject([{expiresAt: expect.stringMatching(/^2027-02-02T08:0/)}]);
});

for (const what of ['arrive', 'are overdue']) {
  test(`the board's rows wait until the day's appointments ${what}, so that none moves`, async ({server, open}) => {
    const {token} = await practiceWith(server, 'Anna');
    const page = await open.desk('about:blank', {token, serviceWorkers: 'block', movableClock: true});
    await page.routeWebSocket('/live', () => {});
    await page.clock.pauseAt(Date.now() + 60 * SECOND);
    const bookings = await holdAnswers(page, /\/bookings\?/);
    const board = page.waitForEvent('requestfinished', request => /:\d+\/board$/.test(request.url()));
    await page.goto('/staff/board');
    await board;
    await page.clock.runFor(SECOND);
    await expect(boardOn(page).row('A01')).toBeHidden();
    if (what === 'arrive') void bookings().catch(() => {});
    else await page.clock.runFor(SECOND);
    await expect(boardOn(page).row('A01')).toBeVisible();
  });
}
