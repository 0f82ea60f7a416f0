import type {Page} from '@playwright/test';
import {boardOn, pairTv, practiceWith} from '#test/support/board';
import {expect, expectAccessible, test} from '#test/support/browser';
import {stopClock} from '#test/support/clocks';
import {button} from '#test/support/locators';

test('a row that is dropped on another column moves there, to the place that was shown', async ({server, open}) => {
  const {token, addQueue, walkIn} = await practiceWith(server, 'Anna', 'Bernd');
  const queueId = await addQueue('Labor');
  await addQueue('Impfen');
  for (const name of ['Clara', 'Doris']) await walkIn(name, {queueId});
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {mouse} = desk.page;
  await desk.standsStill();
  async function dragTo(number: string, x: number, y: number) {
    await expect(desk.row(number)).toHaveAttribute('aria-busy', 'false');
    await desk.row(number).hover();
    await mouse.down();
    await mouse.move(x, y, {steps: 8});
  }

  const doris = await desk.row('B02').boundingBox();
  await dragTo('A01', doris.x + 100, doris.y + 2);
  await expect(desk.column('Labor').getByTestId('hovering')).toContainText('Anna');
  await mouse.up();
  await desk.shows('waiting-B01 waiting-A01 waiting-B02', 'Labor');

  // The only row of its queue, straight across, into an empty queue.
  const [empty, bernd] = [await desk.column('Impfen').boundingBox(), await desk.row('A02').boundingBox()];
  await dragTo('A02', empty.x + 100, bernd.y + bernd.height / 2);
  await expect(desk.column('Impfen').getByTestId('hovering')).toBeVisible();
  await mouse.up();
  await desk.shows('waiting-A02', 'Impfen');

  // Beside every column nothing moves, so the last step is still the one before.
  await dragTo('B01', 20, 800);
  await mouse.up();
  await desk.undo('Bernd moved to Impfen');
  await desk.shows('waiting-A02');
  await desk.shows('waiting-B01 waiting-A01 waiting-B02', 'Labor');
  await expect(desk.page.getByRole('dialog')).toBeHidden();
});

test('a drag to the edge scrolls the board to a column that was out of sight', async ({server, open}) => {
  const {token, addQueue} = await practiceWith(server, 'Anna');
  for (let number = 2; number <= 10; number++) await addQueue(`Arzt ${number}`);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {mouse} = desk.page;
  await desk.standsStill();
  await expect(desk.column('Arzt 10')).not.toBeInViewport();
  const {y} = await desk.row('A01').boundingBox();
  await desk.row('A01').hover();
  await mouse.down();
  await mouse.move(1420, y, {steps: 8});
  await expect(desk.column('Arzt 10').getByTestId('hovering')).toBeVisible();
  await mouse.up();
  await desk.shows('waiting-A01', 'Arzt 10');
});

/** Keeps the page's next write back until `quicker` has run. */
const beatenBy = (page: Page, path: string, quicker: () => Promise<unknown>) =>
  page.route(path, route => quicker().then(() => route.continue()), {times: 1});

test('Move to and Back to waiting yield to a quicker desk, and an occupied room is asked about', async ({
  server,
  open,
}) => {
  const {admin, token, rooms, tickets, addQueue, callNext} = await practiceWith(server, 'Anna', 'Bernd');
  await addQueue('Labor');
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {page} = desk;
  await desk.standsStill();
  await beatenBy(page, '**/move', () => callNext(rooms[0]));
  await desk.choose('A01', 'Labor');
  await expect(page.getByText('Somebody else has just changed this').first()).toBeVisible();
  await desk.shows('called-A01 waiting-A02');

  await callNext(rooms[0]);
  await desk.shows('called-A01 called-A02');
  await beatenBy(page, '**/back-to-waiting', () => admin.patch(`/tickets/${tickets[1].id}`, {state: 'in_room'}));
  const refused = page.waitForResponse('**/back-to-waiting');
  await desk.choose('A02', 'Back to waiting');
  expect((await refused).status()).toBe(409);
  await desk.shows('called-A01 in_room-A02');

  await desk.choose('A01', 'In room');
  await expect(desk.dialog).toContainText('A02 is still in Raum 1');
  await expectAccessible(page);
  await button(page, 'A02 is done').click();
  await desk.shows('in_room-A01');
});

test("Monday's board has nothing of Friday's, and a queue's finished tickets are not deleted unasked", async ({
  server,
  open,
}) => {
  server.clock.set('2027-02-05T16:00:00Z');
  const {admin, token, walkIn} = await practiceWith(server);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {page} = desk;
  await desk.standsStill();
  await button(page, 'Raum 1 Free').click();
  await expect(button(page, 'Raum 1 Busy')).toBeVisible();
  await desk.fromMenu('More for Sprechstunde', 'Close for joining today');
  await expect(desk.column()).toContainText('Closed for today');
  await expect(page.getByRole('button', {name: /^Undo: /})).toBeEnabled();

  server.clock.set('2027-02-08T07:00:00Z');
  const {id} = await walkIn('Anna');
  await expect(button(page, 'Raum 1 Free')).toBeVisible();
  await expect(desk.column()).not.toContainText('Closed');
  await expect(page.getByRole('button', {name: /^Undo: /})).toHaveCount(0);

  await admin.patch(`/tickets/${id}`, {state: 'no_show'});
  await page.goto('/staff/settings/queues');
  await page.getByRole('switch', {name: 'Let patients join Sprechstunde'}).click();
  await expect(page.getByText('Switched off', {exact: true})).toBeVisible();
  await button(page, 'Delete Sprechstunde').click();
  await expect(desk.dialog).toContainText('1 ticket that was finished today is deleted too.');
});

test('the TV does not announce a call again when an undo brings it back', async ({server, open}) => {
  const {admin, rooms, tickets, callNext} = await practiceWith(server, 'Anna', 'Bernd', 'Clara', 'Doris');
  const path = (index: number) => `/tickets/${tickets[index].id}`;
  await callNext(rooms[1]);
  const doneBeforeTv = await admin.patch(path(0), {state: 'done'});
  const tv = await open.desk('/tv', {movableClock: true});
  await pairTv(tv, admin);
  const announcing = tv.getByTestId('announcing');
  async function hears(number: string) {
    await expect(announcing).toContainText(number);
    await tv.clock.runFor(4000);
  }

  await callNext(rooms[0]);
  await hears('A02');
  await admin.patch(path(1), {state: 'in_room'});
  const mistake = await callNext(rooms[0]);
  await hears('A03');
  await stopClock(tv);
  for (const {undoId} of [mistake, doneBeforeTv]) await admin.post(`/undo/${undoId}`);
  // With the clock stopped, a repeated call would keep this one from ever being announced.
  await admin.patch(path(3), {state: 'called', roomId: rooms[2]});
  await expect(announcing).toContainText('A04');
});

test('an old tab moves on to the new ticket, and a visit left open is not told that its turn never came', async ({
  server,
  open,
}) => {
  const {admin, code, queueId, callNext} = await practiceWith(server);
  const anna = server.patient();
  const join = () => anna.post('/tickets', {queueId, patientName: 'Anna'});
  const first = await join();
  await anna.patch(`/tickets/${first.id}`, {state: 'left'});
  const page = await open.phone(`/p/${code}/wait/${first.id}`, {deviceId: anna.deviceId});
  await expect(page.getByText('You have left the queue')).toBeVisible();
  const second = await join();
  await expect(page).toHaveURL(new RegExp(second.id));
  await expect(page.getByText('You have left the queue')).toBeHidden();

  await callNext();
  await admin.patch(`/tickets/${second.id}`, {state: 'in_room'});
  await expect(page.getByText('Your visit has begun')).toBeVisible();
  server.clock.set('2027-02-02T03:00:00Z');
  await server.catchUp();
  await expect(page.getByRole('heading', {name: 'This ticket has ended with the day'})).toBeVisible();
});

test('Call next stays where it is while a queue fills', async ({server, open}) => {
  const {token, admin, walkIn} = await practiceWith(server);
  for (const name of ['Dr. Nowak', 'Dr. Yildiz', 'Labor']) await admin.post('/queues', {name});
  const page = await open.desk('/staff/board', {token, locale: 'de-DE', viewport: {width: 1366, height: 768}});
  await expect(page.getByText('0 warten')).toHaveCount(4);
  for (const name of ['Anna', 'Ben', 'Cem']) await walkIn(name);
  await expect(page.getByText('3 warten')).toBeVisible();
  const tops = await page
    .getByRole('button', {name: /^Aufrufen/})
    .evaluateAll(buttons => buttons.map(one => Math.round(one.getBoundingClientRect().top)));
  expect(tops).toEqual(Array(4).fill(tops[0]));
});
