import {boardOn, practiceWith} from '#test/support/board';
import {expect, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {hurriedHandOn, middleOf} from '#test/support/pace';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

const NAMES = ['Anna', 'Ben', 'Cem', 'Dana'];

test('at the desk, a double click calls, finishes and undoes once, and other presses count', async ({server, open}) => {
  const {token, admin} = await practiceWith(server, ...NAMES);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {page} = desk;
  await desk.standsStill();
  const hand = await hurriedHandOn(page);
  const callNext = await middleOf(desk.column().getByRole('button', {name: 'Call next'}));
  const isIdle = () => expect(page.getByRole('main').locator('[aria-busy=true]')).toHaveCount(0);

  await hand.click(callNext, 0);
  await desk.shows('called-A01 waiting-A02 waiting-A03 waiting-A04');
  await isIdle();
  await hand.click(callNext, 150);
  await hand.click(callNext, 600);
  await desk.shows('called-A01 called-A02 waiting-A03 waiting-A04');

  const noShow = await middleOf(page.getByRole('group', {name: 'A01'}).getByRole('button', {name: 'No-show'}));
  await hand.click(noShow, 700);
  await desk.shows('called-A02 waiting-A03 waiting-A04');
  expect(await middleOf(page.getByRole('group', {name: 'A02'}).getByRole('button', {name: 'No-show'}))).toEqual(noShow);
  await hand.click(noShow, 850);

  const undo = await middleOf(button(page, /^Undo: A01.*did not show/));
  await hand.click(undo, 900);
  await expect(page.getByText(/^Undone: A01/)).toBeVisible();
  await hand.click(undo, 1050);

  // The dialog that the first half opens neither closes nor gets a press.
  const row = await middleOf(desk.row('A03'));
  await hand.click(row, 1100);
  await expect(page.locator('dialog:modal')).toBeVisible();
  await hand.click(row, 1250);
  await expect(desk.dialog).toBeVisible();
  await desk.shows('called-A01 called-A02 waiting-A03 waiting-A04');
  expect((await admin.get('/board')).queues[0].waiting).toHaveLength(2);
});

test('a held key acts once, and types only where it went down', async ({server, open}) => {
  const {token} = await practiceWith(server, ...NAMES);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {keyboard} = desk.page;
  async function hold(key: string, hasActed: () => Promise<unknown>) {
    await keyboard.down(key);
    await hasActed();
    await expect(desk.page.getByRole('main').locator('[aria-busy=true]')).toHaveCount(0);
    for (let repeat = 0; repeat < 3; repeat++) await keyboard.down(key);
    await keyboard.up(key);
  }
  await desk.column().getByRole('button', {name: 'Call next'}).focus();
  await hold('Enter', () => desk.shows('called-A01 waiting-A02 waiting-A03 waiting-A04'));
  await desk.row('A01').focus();
  await hold('x', () => desk.shows('waiting-A02 waiting-A03 waiting-A04'));

  const name = desk.dialog.getByLabel('Name');
  await hold('w', () => expect(name).toBeFocused());
  await hold('a', async () => {});
  await expect(name).toHaveValue('aaaa');
  await name.dblclick({position: {x: 20, y: 10}});
  await keyboard.type('Eva');
  await expect(name).toHaveValue('Eva');

  const hand = await hurriedHandOn(desk.page);
  const more = await middleOf(desk.dialog.getByRole('button', {name: 'More'}));
  for (const at of [0, 150]) await hand.click(more, at);
  await hand.strike('Enter', 300);
  await expect(desk.dialog.getByRole('group', {name: 'Persons'})).toContainText('4');
  await desk.shows('waiting-A02 waiting-A03 waiting-A04');
});

test('a key that is struck twice acts once, and any other key counts at once', async ({server, open}) => {
  const {token} = await practiceWith(server, ...NAMES);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const callNext = desk.column().getByRole('button', {name: 'Call next'});
  await callNext.focus();
  const hand = await hurriedHandOn(desk.page);
  for (const [at, key, expected] of [
    [0, 'n', 'called-A01 waiting-A02 waiting-A03 waiting-A04'],
    [200, 'Enter', 'called-A01 called-A02 waiting-A03 waiting-A04'],
  ] as const) {
    await hand.strike(key, at);
    await desk.shows(expected);
    await expect(callNext).toBeVisible();
    await hand.strike(key, at + 150);
  }
  await desk.page.reload();
  await desk.shows('called-A01 called-A02 waiting-A03 waiting-A04');
});

test('a double tap on "On my way" or "I\'m here" does not undo itself', async ({server, open}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2), {travelMinutes: 10});
  const page = await open.phone(path, {deviceId});
  const sent = [];
  page.on('request', request => request.method() === 'PATCH' && sent.push(request.postDataJSON().presence));
  const hand = await hurriedHandOn(page);
  for (const [at, name, opposite] of [
    [0, 'On my way', 'Still at home'],
    [1000, "I'm here", "I'm not there yet"],
  ] as const) {
    const spot = await middleOf(button(page, name));
    await hand.tap(spot, at);
    await expect(button(page, opposite)).toBeVisible();
    await expect(page.locator('button[aria-busy=true]')).toHaveCount(0);
    await hand.tap({x: spot.x + 6, y: spot.y + 6}, at + 150);
  }
  await page.reload();
  await expect(button(page, "I'm not there yet")).toBeVisible();
  expect(sent).toEqual(['on_way', 'here']);
});

test('a double Enter does not press what the first one has brought into focus', async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna');
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await desk.column().getByRole('button', {name: 'Call next'}).focus();
  await desk.page.keyboard.press('w');
  await desk.page.keyboard.type('Ben');
  const hand = await hurriedHandOn(desk.page);
  await hand.strike('Enter', 0);
  await expect(desk.column().getByRole('button', {name: 'Call next'})).toBeFocused();
  await hand.strike('Enter', 150);
  await hand.calmDown();
  await desk.addWalkIn('Cem');
  await desk.shows('waiting-A01 waiting-A02 waiting-A03');
});
