import type {Page} from '@playwright/test';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {DESK, expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {button, chooseFromMore, inDialog} from '#test/support/locators';

const ON_TUESDAY = `/staff/appointments?day=${TUESDAY}`;

/** Free slots that follow each other are one button. */
async function pressSlot(page: Page, stretch: RegExp, index: number, count: number) {
  await expect(button(page, stretch)).toBeVisible();
  const {height} = await button(page, stretch).boundingBox();
  await button(page, stretch).click({position: {x: 60, y: ((index + 0.5) * height) / count}});
}

test('a series is previewed, refused where it clashes, and added', async ({open, server}) => {
  const {admin, addSlots, free} = await openCalendar(server);
  await addSlots({from: '2027-04-05', startTime: '08:40', endTime: '08:55'});
  const page = await open.desk('/staff/appointments', {token: admin.token});
  await button(page, 'Add slots').click();
  await page.getByLabel('First day').fill('22.3.2027');
  await page.getByLabel('Last day').fill('1.3.2027');
  await inDialog(page, 'Add slots').click();
  await expect(page.getByText('The end must come after the start.')).toBeVisible();

  await page.getByLabel('Last day').fill('5.4.');
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) await page.getByRole('checkbox', {name}).click();
  await page.getByLabel('Until', {exact: true}).fill('9');
  await expect(page.getByText('8 slots on 2 days')).toBeVisible();
  await expect(page.getByText('Skipped: Mon 29 Mar (Easter Monday)')).toBeVisible();
  await inDialog(page, 'Add slots').click();
  await expect(page.getByRole('alert')).toContainText('Monday, 5 April 2027, 08:40–08:55');
  await expectAccessible(page);

  await page.getByLabel('Until', {exact: true}).fill('8.30');
  await page.getByLabel('Last day').press('Enter');
  await expect(button(page, /^08:00 Free until 08:30, Monday, 22 March 2027/)).toBeVisible();
  expect(await free()).toHaveLength(5);
});

for (const [size, device] of Object.entries({desk: DESK, phone: PHONE})) {
  test(`on a ${size}, staff book for a caller, find the booking, move it and check it in`, async ({open, server}) => {
    const {admin, addSlots, addQueue} = await openCalendar(server);
    await addQueue('Labor');
    await addSlots({from: '2027-02-01', until: TUESDAY, startTime: '14:00', endTime: '15:00'});
    const page = await open.desk(ON_TUESDAY, {token: admin.token, ...device});
    await pressSlot(page, /^14:00 Free until 15:00/, 1, 4);
    await expect(page.getByLabel('Name', {exact: true})).toBeFocused();
    await page.keyboard.type('Ayşe Yılmaz');
    await page.keyboard.press('Tab');
    await page.keyboard.type('040 123456\n');
    await expect(button(page, /^14:15 Ayşe Yılmaz, Booked/)).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Next day').click();
    await button(page, 'Find a patient').click();
    await page.getByLabel('Name, number, phone or date of birth').fill('yilmaz');
    await inDialog(page, /^Ayşe Yılmaz/).click();
    await expect(page.getByRole('link', {name: '040 123456'})).toBeVisible();
    await expectAccessible(page);
    await inDialog(page, 'Move').click();
    await page.getByRole('radio', {name: 'Week'}).click();
    if (size === 'phone') await page.getByLabel('Calendar to show').selectOption({index: 0});
    await pressSlot(page, /Free until 15:00, Monday/, 2, 4);
    await expect(page.getByRole('dialog')).toContainText(/New: Monday, 1 February 2027, 14:30, \w+/);
    await inDialog(page, 'Move').click();

    await button(page, /^14:30 Ayşe Yılmaz, Booked, Monday/).click();
    await inDialog(page, 'Check in').click();
    await expect(button(page, /^14:30 Ayşe Yılmaz, Checked in/)).toBeVisible();
    await expectAccessible(page);
    expect((await admin.get('/tickets')).items).toMatchObject([{patientName: 'Ayşe Yılmaz', state: 'waiting'}]);
  });
}

test('a typed time asks for its doctor, a refusal goes with its time, and a reload asks first', async ({
  open,
  server,
}) => {
  const {admin, addSlots, addQueue, book} = await openCalendar(server);
  await addQueue('Dr. Weber');
  await book((await addSlots())[0]);
  const page = await open.desk(ON_TUESDAY, {token: admin.token});
  const dialog = page.getByRole('dialog');
  await button(page, 'New appointment').click();
  await dialog.getByLabel('Time', {exact: true}).fill('9');
  await dialog.getByLabel('Minutes').fill('15');
  await dialog.getByLabel('Name', {exact: true}).pressSequentially('Otto Alt\n');
  await expect(dialog.getByText('Choose here who it is with')).toBeVisible();

  await dialog.getByRole('combobox').filter({hasText: 'Whoever is free first'}).selectOption({index: 1});
  await dialog.getByLabel('Name', {exact: true}).press('Enter');
  await expect(dialog.getByText(/^Nothing/)).toBeVisible();
  await inDialog(page, /09:30/).click();
  await expect(dialog.getByText(/^Nothing/)).toBeHidden();

  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await expect(dialog.getByLabel('Name', {exact: true})).toHaveValue('Otto Alt');
});

test('arrow keys walk the week, blocking has Undo, and a move warns of a closed day', async ({open, server}) => {
  const {admin, addSlots, book} = await openCalendar(server);
  const [first] = await addSlots({until: '2027-02-03'});
  const page = await open.desk(ON_TUESDAY, {token: admin.token});
  await page.getByRole('radio', {name: 'Week'}).click();
  await expect(button(page, /^09:00 Free until 10:00, Wednesday/)).toBeVisible();
  await button(page, /^09:00 Free until 10:00, Tuesday/).focus();
  for (const key of ['ArrowDown', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await inDialog(page, 'Block 09:15–09:30').click();
  await expect(button(page, /^09:15 Blocked, until 09:30, Wednesday/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Free until 10:00, Wednesday/)).toHaveCount(1);
  await expect(button(page, /Blocked/)).toBeHidden();

  await book(first);
  await admin.patch('/practice/holidays', {closedDays: [{from: '2027-02-03', until: '2027-02-03'}]});
  await expect(page.getByText('Closed', {exact: true})).toBeVisible();
  await button(page, /^09:00 Ayşe/).focus();
  for (const key of ['Shift+ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('dialog')).toContainText('The practice is not open on this day');
});

test('a morning is drawn to scale, and changed by drag and by keys', async ({open, server}) => {
  const {admin, queueId, addSlots, book} = await openCalendar(server);
  const nowak = await admin.post('/queues', {name: 'Dr. Nowak'});
  const kind = await admin.post('/kinds', {name: 'Check-up', minutes: 30, queueIds: [queueId, nowak.id]});
  const morning = {startTime: '07:30', endTime: '12:30', minutes: 10};
  const slots = await addSlots(morning);
  await addSlots({...morning, queueId: nowak.id});
  await book(slots[0], {name: 'Anna', kindId: kind.id, reason: 'Sport'});
  await book(slots[6], {name: 'Ben'});
  await book(slots.at(-1), {name: 'Cem'});
  await admin.post('/absences', {queueIds: [nowak.id], from: TUESDAY, until: TUESDAY, untilTime: '09:00'});
  server.clock.set('2027-02-02T06:00:00Z');
  const page = await open.desk(ON_TUESDAY, {token: admin.token});
  const [anna, ben] = [button(page, /^\S+ Anna/), button(page, /^\S+ Ben/)];
  await expect(anna).toContainText('Check-up · Sport');
  await expect(page.getByText('Absent until 09:00')).toBeVisible();
  // This line above the calendar takes its room first.
  await expect(button(page, /^Dr. Nowak: /)).toBeVisible();
  for (const tile of [anna, button(page, /Cem/)]) await expect(tile).toBeInViewport({ratio: 1});
  const [long, short] = [await anna.boundingBox(), await ben.boundingBox()];
  const tenMinutes = (short.y - long.y) / 6;
  expect((long.height + 1) / tenMinutes).toBeCloseTo(3, 1);

  async function drag(from: {x: number; y: number}, dx: number, dy: number) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + dx, from.y + dy, {steps: 4});
    await expect(page.getByTestId('ghost')).toBeVisible();
    await page.mouse.up();
  }
  await drag({x: long.x + 50, y: long.y + long.height - 2}, 0, tenMinutes);
  await expect(page.getByText('Anna now has 40 minutes')).toBeVisible();
  await drag({x: short.x + 50, y: short.y + 5}, short.width, tenMinutes);
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/New: Tuesday, 2 February 2027, 08:40, Dr. Nowak.*Dr. Nowak is absent then/s);
  await inDialog(page, 'Book anyway').click();
  await expect(button(page, /^08:40 Ben, Booked, .*Dr. Nowak/)).toBeVisible();

  await anna.focus();
  for (const key of ['Shift+ArrowRight', ...Array(4).fill('Shift+ArrowDown'), 'Enter']) await page.keyboard.press(key);
  await expect(question).toContainText('This time is taken: Ben (08:40).');
  await inDialog(page, 'Squeeze in').click();
  await expect(button(page, /^08:10 Anna, Check-up · Sport, Booked, .*Dr. Nowak, 40 minutes/)).toBeFocused();
  await expectAccessible(page);

  await page.evaluate(() => (window.print = () => {}));
  await button(page, 'More calendar actions').click();
  await page.getByRole('menuitem', {name: 'Print'}).click();
  await expect(page.locator('#paper')).toContainText(/Dr. Nowak.*08:10–08:50\s+Anna · Check-up · Sport.*Ben/);
});

test('the desk books a run by kind, squeezes somebody in, and cannot open the past', async ({open, server}) => {
  const {admin, queueId, addSlots, book} = await openCalendar(server);
  await admin.post('/kinds', {name: 'Dressing', minutes: 30, queueIds: [queueId]});
  const slots = await addSlots({until: '2027-02-16', weekdays: [2]});
  await book(slots[4], {name: 'Ben'});
  await addSlots({from: '2027-02-01', startTime: '10:00', endTime: '11:00'});
  server.clock.set('2027-02-01T09:31:00Z');
  const page = await open.desk('/staff/appointments', {token: admin.token});
  await expect(button(page, /Free until/)).toHaveAccessibleName(/^10:30 Free until 11:00/);

  await button(page, 'New appointment').click();
  await page.getByLabel('Kind of appointment').selectOption({index: 1});
  await button(page, /^Tuesday, 2 February 2027, 09:00/).click();
  await page.getByLabel('Name', {exact: true}).fill('Karl Roth');
  await page.getByLabel('Repeat visits').selectOption({label: 'Every week'});
  await expect(page.getByText(/9 Feb 2027: 09:15, the nearest free time/)).toBeVisible();
  await expect(page.getByText(/23 Feb 2027: nothing free, left out/)).toBeVisible();
  await expectAccessible(page);
  await inDialog(page, 'Book 3 appointments').click();

  await button(page, /^09:00 Karl Roth/).click();
  await chooseFromMore(page, 'Squeeze someone in');
  await page.getByLabel('Name', {exact: true}).fill('Eva Lang');
  await inDialog(page, 'Book').click();
  await expect(page.getByRole('alert')).toContainText('Nothing was booked');
  await page.getByRole('checkbox', {name: 'Squeeze in anyway'}).click();
  await inDialog(page, 'Book').click();
  await expect(button(page, /^09:00 Eva Lang/)).toBeVisible();
  const {items} = await admin.get('/bookings');
  expect(items.filter(({name}) => name === 'Karl Roth').map(({start}) => start.slice(5, 16))).toEqual([
    '02-02T08:00',
    '02-09T08:15',
    '02-16T08:00',
  ]);
});

test("a doctor's day is cancelled in one step, and staff see whom to tell", async ({open, server}) => {
  const {code, admin, addSlots, book} = await openCalendar(server);
  const slots = await addSlots();
  const {device} = await book(slots[0]);
  await book(slots[1], {name: 'Karl Roth', phone: '040 123456'}, admin);
  const phone = await open.phone(`/p/${code}/appointments`, {deviceId: device.deviceId});
  const desk = await open.desk(ON_TUESDAY, {token: admin.token});
  await button(desk, 'More calendar actions').click();
  await desk.getByRole('menuitem', {name: 'Cancel a whole day'}).click();
  await expect(desk.getByText('2 patients lose their appointments.')).toBeVisible();
  await inDialog(desk, 'Cancel appointments').click();

  await expect(desk.getByRole('list', {name: 'Please phone'})).toContainText(/Karl Roth.*040 123456/);
  await expect(desk.getByRole('list', {name: 'Message not seen yet'})).toContainText('Ayşe Yılmaz');
  await expectAccessible(desk);
  await expect(phone.getByText('The practice has cancelled your appointment')).toBeVisible();
  await button(phone, 'Got it').click();
  await button(desk, 'Told: Karl Roth').click();
  await inDialog(desk, 'Told').click();
  await expect(desk.getByText('Everyone has been told')).toBeVisible();
});

test('the owner sets state, closed days and notice, and hears of bookings on a closed day', async ({open, server}) => {
  const {admin, addSlots, book, free} = await openCalendar(server);
  await book((await addSlots())[0]);
  const page = await open.desk('/staff/settings/booking', {token: admin.token});
  await page.getByLabel('In which state is the practice?').selectOption({label: 'Bayern'});
  await expect(page.getByRole('checkbox', {name: 'Corpus Christi'})).toBeChecked();
  await page.getByRole('checkbox', {name: 'Christmas Eve', checked: false}).click();
  await expect(page.getByRole('checkbox', {name: 'Christmas Eve'})).toBeChecked();
  await page.getByRole('radio', {name: 'This time only'}).click();
  await page.getByRole('checkbox', {name: 'Corpus Christi'}).click();
  await expect(page.getByText('27 May 2027 · This time only')).toBeVisible();
  await page.getByLabel('How much notice do you need?').selectOption({label: '2 hours'});
  await page.getByLabel('First day').fill('2.2.27');
  await button(page, 'Add closed days').click();
  await expect(page.getByText('1 booking falls on a closed day.')).toBeVisible();
  await expectAccessible(page);
  expect(await free()).toEqual([]);
  expect(await admin.get('/practice')).toMatchObject({region: 'BY', bookingNoticeMinutes: 120});

  await button(page, 'Remove: Tuesday, 2 February 2027').click();
  await expect.poll(free).toHaveLength(3);
});

test('"Cancel the appointment of Anna?" never cancels whoever has her slot by then', async ({open, server}) => {
  const {admin, addSlots, book, calendar} = await openCalendar(server);
  const [slot] = await addSlots();
  const anna = await book(slot, {name: 'Anna'});
  const page = await open.desk('/staff/appointments?day=2027-02-02', {token: admin.token});
  await button(page, /^09:00 Anna/).click();
  await button(page, 'Cancel appointment').click();
  const question = page.getByRole('dialog', {name: 'Cancel the appointment of Anna?'});
  await expect(question).toBeVisible();

  await anna.device.delete(`/slots/${slot.id}/booking`);
  await book(slot, {name: 'Ben'});
  await question.getByRole('button', {name: 'Cancel appointment'}).click();
  await expect(page.getByText('Anna no longer has this appointment')).toBeVisible();
  expect((await calendar())[0].booking).toMatchObject({name: 'Ben'});
});
