import {readFile} from 'node:fs/promises';
import {MINUTE} from '#common/domain/time';
import {boardOn, chooseInTicket, practiceWith} from '#test/support/board';
import {expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {readPdf} from '#test/support/pdf';

const NAMES = ["Zoë D'Angelo-Weiß", 'Mia & Ben <Kind>', 'Олена Коваленко', 'Ayşe Yılmaz'];
const ALL_WAIT = 'waiting-A01 waiting-A02 waiting-A03 waiting-A04';

test('a walk-in takes the name and two keys, and the next call into the usual room one click', async ({
  server,
  open,
}) => {
  const {token} = await practiceWith(server);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await expect(desk.column()).toContainText('No patients waiting');
  for (const name of NAMES) await desk.addWalkIn(name);
  for (const [index, name] of NAMES.entries()) await expect(desk.row(`A0${index + 1}`)).toContainText(name);

  await desk.callInto('Raum 2');
  await desk.quickly('A01', 'In room');
  await desk.shows('in_room-A01 waiting-A02 waiting-A03 waiting-A04');
  await desk.page.reload();
  await desk.callNext();
  await desk.shows('called-A02 waiting-A03 waiting-A04');
  await expect(desk.page.getByRole('list', {name: 'Rooms'})).toContainText(/Raum 2\W*A02 Mia & Ben <Kind>/);
  await expect(desk.page.getByTestId('done-A01')).toBeVisible();
});

test('a dialog turns modal without moving the focus, and gives the focus back', async ({server, open}) => {
  const {token} = await practiceWith(server, ...NAMES);
  const {page, row, dialog} = boardOn(await open.desk('/staff/board', {token}));
  const modal = page.locator('dialog:modal');
  await row('A02').focus();
  await page.evaluate(() =>
    addEventListener('focusout', ({target}) => target instanceof HTMLInputElement && performance.mark('left')),
  );
  await page.keyboard.press('w');
  await expect(modal).toBeVisible();
  await expect(dialog.getByRole('textbox').first()).toBeFocused();
  expect(await page.evaluate(() => performance.getEntriesByName('left').length)).toBe(0);
  await row('A03').focus();
  await expect(dialog.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(row('A02')).toBeFocused();

  // One dialog that takes another's place returns to where the first began.
  await page.keyboard.press('Enter');
  await modal.getByRole('button', {name: 'Edit'}).click();
  await expect(modal.getByRole('textbox').first()).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(row('A02')).toBeFocused();
});

test('every action on a ticket or a queue can be undone', async ({server, open}) => {
  const {token, addQueue} = await practiceWith(server, ...NAMES);
  await addQueue('Labor');
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const confirm = (name: string) => desk.dialog.getByRole('button', {name}).click();
  const actions: [told: string, act: () => Promise<unknown>, shown: string][] = [
    ['called to Raum 3', () => desk.choose('A03', 'Raum 3'), 'called-A03 waiting-A01 waiting-A02 waiting-A04'],
    ['did not show up', () => desk.choose('A01', 'No-show'), 'waiting-A02 waiting-A03 waiting-A04'],
    ['urgent', () => desk.choose('A04', 'Urgent'), 'waiting-A04 waiting-A01 waiting-A02 waiting-A03'],
    ['place 4', () => desk.choose('A01', 'Last'), 'waiting-A02 waiting-A03 waiting-A04 waiting-A01'],
    ['moved to Labor', () => desk.choose('A02', 'Labor'), 'waiting-A01 waiting-A03 waiting-A04'],
    ['removed', () => desk.choose('A02', 'Remove'), 'waiting-A01 waiting-A03 waiting-A04'],
    ['added', () => desk.addWalkIn('Paul'), `${ALL_WAIT} waiting-A05`],
    ['4 moved', () => desk.fromMenu('More for Sprechstunde', 'Move all to Labor'), ''],
    ['cleared', () => desk.fromMenu('More for Sprechstunde', 'Clear queue').then(() => confirm('Clear queue')), ''],
    [
      'closed',
      () => desk.fromMenu('More for the whole board', 'Close the day').then(() => confirm('Close the day')),
      '',
    ],
  ];
  for (const [told, act, shown] of actions) {
    await test.step(told, async () => {
      await act();
      await desk.shows(shown);
      await desk.undo(told);
      await desk.shows(ALL_WAIT);
    });
  }

  await desk.fromMenu('More for Sprechstunde', 'Close for joining');
  await expect(desk.column()).toContainText('Closed');
  await desk.page.getByRole('button', {name: 'Raum 1 Free'}).click();
  await expect(desk.page.getByRole('button', {name: 'Raum 1 Busy'})).toBeVisible();
  await desk.undo('marked busy');
  await desk.undo('closed for joining');
  await expect(desk.column()).not.toContainText('Closed');
  await expect(desk.page.getByRole('button', {name: 'Raum 1 Free'})).toBeVisible();
});

test('the board warns of a call without an answer, and asks about one that was overtaken', async ({server, open}) => {
  const {token, rooms, callNext} = await practiceWith(server, ...NAMES);
  await callNext(rooms[0]);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await expect(desk.row('A01')).toContainText('No phone: call out');
  await expect(desk.row('A01')).not.toContainText('10 min');
  server.clock.advance(10 * MINUTE);
  await server.catchUp();
  await expect(desk.row('A01')).toContainText('Called over 10 min ago');

  await desk.callInto('Raum 1');
  await expect(desk.column()).toContainText('Someone else has been called to Raum 1');
  await desk.quickly('A01', 'Back to waiting');
  await desk.shows('called-A02 waiting-A01 waiting-A03 waiting-A04');
});

test('a row tells where a patient is, their language and wish, and whether they saw the call', async ({
  server,
  open,
}) => {
  const {token, queueId} = await practiceWith(server);
  const device = server.patient();
  const join = {queueId, patientName: NAMES[2], wantsFetching: true, persons: 2};
  const {id} = await device.post('/tickets', join, {'accept-language': 'uk'});
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await expect(desk.row('A01')).toContainText(/At home.*Asks to be fetched.*2 persons.*Ukrainian/);
  await expect(desk.row('A01').getByRole('img', {name: 'Only while their page is open'})).toBeVisible();
  await desk.choose('A01', 'Here');
  await expect.poll(async () => (await device.get(`/tickets/${id}`)).arrived).toBe(true);

  await desk.callNext();
  await expect(desk.row('A01')).toContainText('Call not seen yet');
  await device.patch(`/tickets/${id}`, {callSeen: true});
  await expect(desk.row('A01')).toContainText('Saw the call');

  await desk.choose('A01', 'Chat');
  await expect(desk.page).toHaveURL(/\/staff\/chat/);
  await expect(desk.page.getByRole('heading', {name: NAMES[2]})).toBeVisible();
});

test('a row tells why someone came and how long they have waited; its dialog has one main action and two more', async ({
  server,
  open,
}) => {
  const {token, walkIn} = await practiceWith(server);
  await walkIn('Anna', {reason: 'Krankschreibung', note: 'Rollstuhl', phone: '040 123456'});
  await walkIn('Bernd');
  // Clear of the full minute, since the page only estimates the server’s time.
  server.clock.advance(12.2 * MINUTE);
  const {page, row, dialog, shows} = boardOn(await open.desk('/staff/board', {token}));
  await expect(row('A01')).toContainText(/Anna.*Sick note · Rollstuhl.*Here.*12.min/);
  await expect(row('A01').getByRole('img')).toHaveCount(0);

  await row('A01').click();
  await expect(dialog.getByRole('button')).toHaveText([/./, /Call to reception/, /Urgent/, /Edit/, /More/]);
  await chooseInTicket(page, 'Last');
  await shows('waiting-A02 waiting-A01');
  await expect(row('A01')).toBeFocused();
});

test('a booking shows before its patient arrives, and check-in makes it a ticket', async ({server, open}) => {
  const {token, admin, queueId} = await practiceWith(server, 'Paul Krause');
  const day = '2027-02-01';
  const series = {queueId, from: day, until: day, weekdays: [1], startTime: '10', endTime: '10:15', minutes: 15};
  const [slot] = (await admin.post('/slots/series', series)).items;
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await admin.post(`/slots/${slot.id}/book`, {name: 'Greta Lindner'});
  const due = desk.page.getByRole('group', {name: 'Appointments to come'});
  await expect(due).toContainText(/10:00\sGreta Lindner/);
  await due.getByRole('button', {name: 'Check in Greta Lindner'}).click();
  await expect(desk.row('A02')).toContainText(/Greta Lindner.*Here.*Booked 10:00/);
  await expect(due).toBeHidden();

  await desk.undo('checked in');
  await expect(due).toContainText('Greta Lindner');
  await desk.shows('waiting-A01');
});

test('a caller keeps what was typed through an error, gets a slip, and is rung in time', async ({server, open}) => {
  const {token, callNext, code} = await practiceWith(server, 'Paul Krause');
  await callNext();
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {page, dialog} = desk;
  await page.getByRole('button', {name: 'Add walk-in'}).click();
  await dialog.getByLabel('Name').fill('Erika Schmidt');
  await dialog.getByRole('textbox', {name: 'Phone'}).fill('040 123456');
  await dialog.getByLabel('Date of birth').fill('03/04/48');
  await dialog.getByRole('checkbox', {name: 'A caller'}).click();
  await dialog.getByRole('checkbox', {name: 'Print slip'}).click();
  await dialog.getByRole('button', {name: 'Add', exact: true}).click();
  await expect(dialog.getByRole('alert')).toContainText('which is the day');
  await page.keyboard.press('Escape');
  await dialog.getByRole('button', {name: /keep/i}).click();

  // With new tabs blocked, the slip is saved instead of shown.
  await page.evaluate(() => (window.open = () => null));
  const saved = page.waitForEvent('download');
  await dialog.getByLabel('Date of birth').fill('3.4.1948');
  await page.keyboard.press('Enter');
  const slip = await readPdf(await readFile(await (await saved).path()));
  expect(slip.text).toContain('A02 Erika Schmidt');
  expect(slip.link).toContain(`/p/${code}/claim/`);

  await server.catchUp();
  await expect(desk.row('A02')).toContainText('Ring now');
  await desk.choose('A02', 'I have rung them');
  await expect(desk.row('A02')).not.toContainText('Ring now');
  await desk.choose('A02', 'Edit');
  await expect(dialog.getByLabel('Date of birth')).toHaveValue('03.04.1948');
  await dialog.getByLabel('Name').fill('Erika Schmitt');
  await page.keyboard.press('Enter');
  await expect(desk.row('A02')).toContainText('Erika Schmitt');
});

test('the whole board works by keyboard', async ({server, open}) => {
  const {token, addQueue, walkIn} = await practiceWith(server, ...NAMES);
  await walkIn('Paul Krause', {queueId: await addQueue('Labor')});
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {page} = desk;
  async function press(keys: string, shown: string, focused?: string, queue?: string) {
    for (const key of keys.split(' ')) await page.keyboard.press(key);
    await desk.shows(shown, queue);
    if (focused) await expect(desk.row(focused)).toBeFocused();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  }
  await desk.shows(ALL_WAIT);
  await press('1 ArrowDown Shift+ArrowDown', 'waiting-A01 waiting-A03 waiting-A02 waiting-A04', 'A02');
  await press('Shift+ArrowUp', ALL_WAIT, 'A02');
  await press('c', 'called-A02 waiting-A01 waiting-A03 waiting-A04', 'A02');
  await press('b', ALL_WAIT, 'A02');
  await press('End u', 'waiting-A04 waiting-A01 waiting-A02 waiting-A03', 'A04');
  await press('n', 'called-A04 waiting-A01 waiting-A02 waiting-A03', 'A04');
  await press('i', 'in_room-A04 waiting-A01 waiting-A02 waiting-A03', 'A04');
  await press('d', 'waiting-A01 waiting-A02 waiting-A03', 'A01');
  await press('x', 'waiting-A02 waiting-A03', 'A02');
  await press('Control+z', 'waiting-A01 waiting-A02 waiting-A03');
  await press('ArrowRight n', 'called-B01', 'B01', 'Labor');

  await page.keyboard.press('p');
  await page.keyboard.type('8');
  await page.keyboard.press('Enter');
  await expect(desk.dialog.getByRole('alert')).toContainText('later today');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('10.30');
  await page.keyboard.press('Enter');
  await expect(desk.column('Labor')).toContainText('Pause until 10:30');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.keyboard.press('?');
  await desk.dialog.getByRole('switch', {name: 'single-key shortcuts'}).press('Space');
  await page.keyboard.press('Escape');
  await expect(desk.row('B01')).toBeFocused();
  await page.keyboard.press('w');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', {name: 'B01 Paul Krause'})).toBeVisible();
});

test('a search for "yilmaz" finds Ayşe Yılmaz', async ({server, open}) => {
  const {token} = await practiceWith(server, ...NAMES);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await desk.shows(ALL_WAIT);
  await desk.page.keyboard.press('/');
  await desk.page.keyboard.type('yilmaz');
  await desk.shows('waiting-A04');
  await desk.page.keyboard.press('Enter');
  await expect(desk.page.getByRole('dialog', {name: 'A04 Ayşe Yılmaz'})).toBeVisible();
  await desk.page.keyboard.press('Escape');
  await desk.page.keyboard.press('Escape');
  await desk.shows(ALL_WAIT);
});

test('a dragged row follows the pointer, and no row shifts while another desk calls', async ({server, open}) => {
  const {token, callNext} = await practiceWith(server, ...NAMES);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const other = boardOn(await open.desk('/staff/board', {token}));
  const {page} = desk;
  await desk.shows(ALL_WAIT);
  await desk.standsStill();
  const [second, last] = [await desk.row('A02').boundingBox(), await desk.row('A04').boundingBox()];
  await page.mouse.move(last.x + 100, last.y + 18);
  await page.mouse.down();
  await page.mouse.move(last.x + 100, second.y + 2, {steps: 8});
  const lifted = page.getByTestId('lifted');
  await expect.poll(async () => Math.abs((await lifted.boundingBox()).y - (second.y - 16))).toBeLessThan(3);

  await callNext();
  await other.shows('called-A01 waiting-A02 waiting-A03 waiting-A04');
  expect(await desk.row('A02').boundingBox()).toEqual(second);
  await page.mouse.up();
  for (const each of [desk, other]) await each.shows('called-A01 waiting-A04 waiting-A02 waiting-A03');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a drag at the edge scrolls a long queue', async ({server, open}) => {
  const {token} = await practiceWith(server, ...Array.from({length: 30}, (_, index) => `Patient ${index}`));
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await desk.standsStill();
  await desk.row('A01').hover();
  await desk.page.mouse.down();
  await desk.page.mouse.move(400, 895, {steps: 8});
  await expect(desk.row('A30')).toBeInViewport({ratio: 1});
  await desk.page.mouse.up();
  await expect(desk.page.locator('[aria-posinset="30"]')).toContainText('A01');
});

test('a phone shows one queue at a time, and a finger drags by the grip', async ({server, open}) => {
  const {token, addQueue, walkIn} = await practiceWith(server, ...NAMES);
  await walkIn('Paul Krause', {queueId: await addQueue('Labor')});
  const desk = boardOn(await open.desk('/staff/board', {token, ...PHONE, isMobile: true}));
  await desk.shows(ALL_WAIT);
  await expect(desk.column('Labor')).toBeHidden();

  await desk.page.getByRole('button', {name: 'Search'}).tap();
  await expect(desk.page.getByPlaceholder('Search name or number')).toBeFocused();
  await desk.page.keyboard.type('krause');
  await desk.shows('waiting-B01', 'Labor');
  await expectAccessible(desk.page);
  await desk.page.getByRole('button', {name: 'End search'}).tap();
  await desk.page.getByRole('tab', {name: 'Sprechstunde'}).tap();
  await desk.shows(ALL_WAIT);

  await desk.standsStill();
  const {x, y, height} = await desk.row('A01').boundingBox();
  const finger = await desk.page.context().newCDPSession(desk.page);
  const touch = (type, rows: number) =>
    finger.send('Input.dispatchTouchEvent', {type, touchPoints: [{x: x + 16, y: y + rows * height}]});
  await touch('touchStart', 0.5);
  for (const rows of [1, 1.5, 2, 2.5, 3]) await touch('touchMove', rows);
  await expect(desk.page.getByTestId('lifted')).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await desk.shows('waiting-A02 waiting-A03 waiting-A01 waiting-A04');
});

test('offline, the board stays readable and printable', async ({server, open}) => {
  const {token} = await practiceWith(server, ...NAMES);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const {page} = desk;
  await desk.shows(ALL_WAIT);
  await page.context().setOffline(true);
  await expect(page.getByText(/Offline, updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Call next'})).toBeDisabled();
  await desk.shows(ALL_WAIT);

  await page.evaluate(() => (window.print = () => {}));
  await desk.fromMenu('More for the whole board', 'Print');
  const {text} = await readPdf(await page.pdf());
  for (const [index, name] of NAMES.entries()) expect(text).toContain(`A0${index + 1} ${name}`);
  expect(await page.evaluate(() => JSON.stringify({...localStorage}))).not.toContain('Yılmaz');

  await page.context().setOffline(false);
  await desk.callNext();
  await desk.shows('called-A01 waiting-A02 waiting-A03 waiting-A04');
});

test('ten queues of 60 fit 1920 px; only rows in view are drawn, yet keys, search and print reach all', async ({
  server,
  open,
}) => {
  const {token, queueId, addQueue, walkIn, callNext} = await practiceWith(server);
  const queueIds = [queueId];
  for (let count = 2; count <= 10; count++) queueIds.push(await addQueue(`Queue ${count}`));
  for (let count = 0; count < 60; count++)
    await Promise.all(queueIds.map(id => walkIn(`Patient ${count}`, {queueId: id})));
  const desk = boardOn(await open.desk('/staff/board', {token, viewport: {width: 1920, height: 1080}}));
  const waiting = desk.page.getByTestId(/^waiting-/);
  await desk.standsStill();
  await expect(desk.row('L15')).toBeInViewport();
  await expect.poll(() => waiting.count()).toBeLessThan(260);
  await expect(desk.column('Queue 10')).toBeInViewport({ratio: 1});

  // React keeps an element's props on it, and replaces them whenever it draws the element.
  const drawnAnew = () =>
    waiting.evaluateAll(rows => {
      const seen = (window['seenProps'] ??= new WeakSet());
      const propsOf = row => row[Object.keys(row).find(key => key.startsWith('__reactProps'))];
      return rows.filter(row => !seen.has(propsOf(row)) && seen.add(propsOf(row))).map(row => row.dataset.testid);
    });
  await drawnAnew();
  await callNext();
  await expect(desk.page.getByTestId('called-A01')).toBeVisible();
  expect(await drawnAnew()).toEqual(['waiting-A02']);

  const {page, row} = desk;
  await page.keyboard.press('2');
  await page.keyboard.press('End');
  await expect(row('B60')).toBeFocused();
  await expect(row('B60')).toBeInViewport();
  await expect(page.locator('[aria-posinset="60"][aria-setsize="60"]')).toContainText('B60');
  await page.keyboard.press('ArrowRight');
  await expect(row('C60')).toBeFocused();
  // Scrolled out of sight, it keeps the focus.
  await row('C60').hover();
  await page.mouse.wheel(0, -5000);
  await expect(row('C05')).toBeInViewport();
  await expect(row('C60')).toBeFocused();

  await page.evaluate(() => (window.print = () => {}));
  await desk.fromMenu('More for the whole board', 'Print');
  expect((await readPdf(await page.pdf())).textOfPages.at(-1)).toContain('L60 Patient 59');
  await page.getByPlaceholder('Search name or number').fill('L44');
  await desk.shows('waiting-L44', 'Queue 10');
});

test("a room's tile names who is in it, and else who was called last", async ({server, open}) => {
  const {admin, token, rooms, tickets, addQueue, walkIn, callNext} = await practiceWith(server, 'Anna');
  const lab = await addQueue('Labor');
  await walkIn('Bernd', {queueId: lab});
  const bernd = await callNext(rooms[0], lab);
  await callNext(rooms[0]);
  const page = await open.desk('/staff/board', {token});
  await expect(button(page, 'Raum 1 A01 Anna')).toBeVisible();
  await admin.patch(`/tickets/${bernd.id}`, {state: 'in_room'});
  await expect(button(page, 'Raum 1 B01 Bernd')).toBeVisible();
  await admin.patch(`/tickets/${tickets[0].id}`, {state: 'in_room'});
  await expect(button(page, 'Raum 1 A01 Anna')).toBeVisible();
});

test('Finished today draws only the rows in view, and Tab and search reach the others', async ({server, open}) => {
  const {admin, token, queueId} = await practiceWith(server);
  for (let number = 1; number <= 40; number++) {
    const {id} = await admin.post('/tickets', {queueId, patientName: `Gast ${number}`});
    await admin.post(`/queues/${queueId}/call-next`);
    await admin.patch(`/tickets/${id}`, {state: 'done'});
    server.clock.advance(1);
  }
  const page = await open.desk('/staff/board', {token});
  await page.getByTestId('done-A40').focus();
  await expect(page.getByTestId('done-A01')).toHaveCount(0);
  for (let number = 39; number >= 1; number--) {
    const next = page.getByTestId(`done-A${String(number).padStart(2, '0')}`);
    await next.waitFor();
    await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
  await page.getByPlaceholder('Search name or number').fill('Gast 38');
  await expect(page.getByTestId('done-A38')).toBeInViewport();
});
