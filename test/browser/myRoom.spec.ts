import {MINUTE} from '#common/domain/time';
import {boardOn, practiceWith} from '#test/support/board';
import {expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {letTimePass} from '#test/support/clocks';
import {button} from '#test/support/locators';

test('a doctor sends a patient to the lab, sees the next, and gets them back first', async ({server, open}) => {
  const {token, admin, queueId, code, walkIn} = await practiceWith(server);
  const lab = await admin.post('/queues', {name: 'Lab'});
  const phone = await open.phone(`/p/${code}/join`);
  await phone.getByRole('textbox').first().fill('Anna Berg');
  await phone.getByRole('radio', {name: 'Sprechstunde'}).click();
  await button(phone, 'Join queue').click();
  await expect(phone).toHaveURL(/wait/);
  await admin.post('/tickets', {queueId, patientName: 'Ben Roth', reason: 'Husten'});
  await walkIn('Cem Demir');

  const page = await open.desk('/staff/board', {token, ...PHONE});
  const card = (name: string) => page.getByRole('region', {name});
  await button(page, 'More for the whole board').click();
  await page.getByRole('menuitem', {name: 'My room'}).click();
  await page.getByRole('radio', {name: 'Raum 2'}).click();
  await page.getByRole('radio', {name: 'Sprechstunde'}).click();
  await button(page, 'Open my room').click();
  await expect(card('Up next')).toContainText('Anna Berg');
  await button(page, 'Call next').click();
  await expect(card('With you now')).toContainText('Anna Berg');
  await expect(card('Up next')).toContainText(/Ben Roth.*Husten.*waiting for \d+ min/);

  await button(page, 'Lab, then back to me').click();
  await expect(card('Coming back')).toContainText('Anna Berg');
  await expect(phone.getByText('Afterwards: back to Sprechstunde')).toBeVisible();
  await page.reload();
  await button(page, 'Call next').click();
  await expect(card('Up next')).toContainText('Cem Demir');

  await admin.post(`/queues/${lab.id}/next-visit`, {});
  await admin.post(`/queues/${lab.id}/next-visit`, {});
  await expect(card('Up next')).toContainText(/Anna Berg.*Back from Lab/);
  await expectAccessible(page);
  await button(page, 'Done, call next').click();
  await expect(phone.getByRole('heading', {name: 'Please come to Raum 2'})).toBeVisible();
  await button(page, 'Undo').click();
  await expect(card('With you now')).toContainText('Ben Roth');
  await button(page, 'More').click();
  await page.getByRole('menuitem', {name: 'In room'}).click();
  await expect.poll(async () => (await admin.get('/board')).queues[0].called).toMatchObject([{state: 'in_room'}]);
});

test("a small phone has the doctor's tabs in one row, and the last step goes with its undo", async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna');
  const page = await open.desk('/staff/room', {token, viewport: {width: 320, height: 568}, movableClock: true});
  await page.getByRole('radio', {name: 'Raum 2'}).click();
  await button(page, 'Open my room').click();
  await button(page, 'Call next').click();
  await expect(button(page, 'Undo')).toBeVisible();
  const tops = await page.getByRole('tab').evaluateAll(tabs => tabs.map(tab => tab.getBoundingClientRect().top));
  expect(new Set(tops).size).toBe(1);

  await letTimePass(server, [page], 31 * MINUTE);
  await page.clock.runFor(MINUTE / 3);
  await expect(button(page, 'Undo')).toBeHidden();
});

test('the desk sends a called patient to the lab, and they come back first', async ({server, open}) => {
  const {token, admin} = await practiceWith(server, 'Anna', 'Ben');
  const lab = await admin.post('/queues', {name: 'Lab'});
  const board = boardOn(await open.desk('/staff/board', {token, viewport: {width: 1366, height: 768}}));
  await board.standsStill();
  await board.callNext();
  await board.shows('called-A01 waiting-A02');
  await board.row('A01').click();
  await button(board.dialog, 'More').click();
  await expect(board.page.getByRole('menuitem').last()).toBeInViewport({ratio: 1});
  await board.page.getByRole('menuitem', {name: 'Send on, then back'}).click();
  await board.page.getByRole('menuitem', {name: 'Lab'}).click();
  await board.shows('waiting-A01', 'Lab');

  await admin.post(`/queues/${lab.id}/next-visit`, {});
  await admin.post(`/queues/${lab.id}/next-visit`, {});
  await board.shows('waiting-A01 waiting-A02');
});

test('two desks that never chose a room do not send two patients to the same one', async ({server, open}) => {
  const {token, admin, rooms, tickets} = await practiceWith(server, 'Anna', 'Ben', 'Cem', 'Dora', 'Emil', 'Finn');
  await admin.patch(`/tickets/${tickets[0].id}`, {state: 'called', roomId: rooms[0]});
  await admin.patch(`/tickets/${tickets[0].id}`, {state: 'done'});
  const one = boardOn(await open.desk('/staff/board', {token}));
  const two = boardOn(await open.desk('/staff/board', {token}));
  const calls = async () =>
    (await admin.get('/board')).queues[0].called.map(({patientName, roomName}) => `${patientName} ${roomName}`);

  await one.callNext();
  await one.quickly('A02', 'In room');
  await two.shows('in_room-A02 waiting-A03 waiting-A04 waiting-A05 waiting-A06');
  await two.callNext();
  await expect(two.dialog).toContainText('Raum 1 is taken by A02');
  await expectAccessible(two.page);
  expect(await calls()).toEqual(['Ben Raum 1']);
  await two.dialog.getByRole('button', {name: /Raum 2/}).click();
  await expect.poll(calls).toEqual(['Ben Raum 1', 'Cem Raum 2']);

  // The first desk now guesses the other's room, also when it calls one patient by name.
  await expect(one.column()).toContainText('→ Raum 2');
  await one.row('A05').focus();
  await one.page.keyboard.press('c');
  await one.dialog.getByRole('button', {name: /Raum 1/}).click();
  await expect.poll(calls).toEqual(['Cem Raum 2', 'Emil Raum 1']);
  await two.callNext();
  await expect.poll(calls).toContain('Dora Raum 2');
});
