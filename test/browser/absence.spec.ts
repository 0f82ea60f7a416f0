import {openCalendar, TUESDAY} from '#test/support/appointments';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, heading, inDialog} from '#test/support/locators';

test('a sick day with 28 patients takes under 10 presses', async ({open, server}) => {
  const {admin, code, queueId, addSlots, addQueue, book} = await openCalendar(server);
  await admin.patch(`/queues/${queueId}`, {name: 'Dr. Albers'});
  const day = {startTime: '08:00', endTime: '15:00'};
  const slots = await addSlots({...day, until: '2027-02-03'});
  await addSlots({queueId: await addQueue('Dr. Weber'), startTime: '08:00', endTime: '12:00'});
  const atDesk = (slot, body) => admin.post(`/slots/${slot.id}/book`, body);
  const here = await atDesk(slots[0], {name: 'Renate Vogel'});
  await atDesk(slots[1], {name: 'Otto Alt', phone: '030 23125000', reason: 'Husten'});
  const online = [];
  for (const [index, slot] of slots.slice(2, 28).entries()) {
    online.push(await book(slot, {name: `Patient ${index}`, email: `patient${index}@example.org`}));
  }
  server.clock.set('2027-02-02T06:40:00Z');
  const staff = await server.signIn(admin.email);
  const desk = await open.desk(`/staff/appointments?day=${TUESDAY}`, {token: staff.token});
  await staff.post(`/bookings/${here.id}/check-in`);
  let presses = 0;
  await desk.exposeFunction('countPress', () => presses++);
  await desk.evaluate("addEventListener('pointerdown', () => countPress(), true)");

  await button(desk, 'Absence').click();
  await desk.getByRole('checkbox', {name: 'Dr. Albers'}).click();
  await desk.getByLabel('Covering practice').click();
  await desk.keyboard.type('Praxis Meier');
  await inDialog(desk, 'Enter absence').click();
  await expect(desk.getByText('One patient has already checked in.')).toBeVisible();
  await expectAccessible(desk);

  const phone = await open.phone(`/p/${code}`, {deviceId: online[0].device.deviceId});
  await expect(phone.getByText('Not available: Dr. Albers')).toBeVisible();
  await expect(phone.getByText('Praxis Meier')).toBeVisible();
  await expect(phone.getByText('This appointment cannot take place')).toBeVisible();

  await inDialog(desk, 'Move all 28 and tell them').click();
  await expect(heading(desk, 'Moved (26)')).toBeVisible();
  const toTell = desk.getByRole('list', {name: 'Still to tell (2)'});
  await expect(toTell).toContainText('In the waiting room');
  await expect(toTell).toContainText('Husten');
  await expect(toTell.getByRole('link', {name: '030 23125000'})).toBeVisible();
  await expect(phone.getByText('The practice has changed your appointment')).toBeVisible();
  await expect(phone.getByText(/The time stays: today at 08:30.\s+Dr. Weber/)).toBeVisible();

  await inDialog(desk, 'Told: Renate Vogel').click();
  await inDialog(desk, 'Rebook: Otto Alt').click();
  await inDialog(desk, 'Wednesday, 3 February 2027, 08:00, Dr. Albers').click();
  await expect(desk.getByRole('list', {name: 'Still to tell (1)'})).toContainText('Wed 3 Feb, 08:00');
  await inDialog(desk, 'Told: Otto Alt').click();
  await expect(heading(desk, 'Moved (28)')).toBeVisible();
  expect(presses).toBe(9);
  expect((await staff.get('/absences')).items).toMatchObject([{toMove: 0, toTell: 0}]);
});

test('walk-ins are handed over, the unplaced are cancelled, and ending it moves the others back', async ({
  open,
  server,
}) => {
  const {admin, queueId, addSlots, addQueue, book, untold} = await openCalendar(server);
  const today = {from: '2027-02-01', startTime: '11:00'};
  const slots = await addSlots({...today, endTime: '11:30'});
  const colleagueId = await addQueue('Dr. Weber');
  await addSlots({...today, endTime: '11:15', queueId: colleagueId});
  const [kept] = [await book(slots[0]), await book(slots[1], {name: 'Otto Alt'})];
  await admin.post('/tickets', {queueId, patientName: 'Anna'});
  await admin.post('/absences', {queueIds: [queueId], from: today.from, until: today.from});
  const desk = await open.desk('/staff/appointments', {token: admin.token});

  await button(desk, /2 to move$/).click();
  await inDialog(desk, 'Hand over to Dr. Weber').click();
  await expect.poll(async () => (await admin.get('/tickets')).items).toMatchObject([{queueId: colleagueId}]);
  await inDialog(desk, 'Move and tell the patient').click();
  await expect(heading(desk, 'Still to tell (1)')).toBeVisible();
  await inDialog(desk, 'Cancel this appointment').click();
  await expect(heading(desk, 'Cancel this appointment?')).toBeVisible();
  await inDialog(desk, 'Cancel this appointment').click();
  await expect.poll(untold).toMatchObject([{name: 'Otto Alt'}]);

  await inDialog(desk, 'End absence').click();
  await desk.getByRole('checkbox', {name: /^Move the appointment back/}).click();
  await inDialog(desk, 'End absence').click();
  await expect(desk.getByText('Moved back: 1 of 1')).toBeVisible();
  expect(await kept.mine()).toMatchObject([{slotId: slots[0].id}]);
});

test("once its time has come, an absent doctor's appointment points to a new booking", async ({open, server}) => {
  const {admin, code, queueId, addSlots, book} = await openCalendar(server);
  const [slot] = await addSlots({startTime: '11:00', endTime: '11:15'});
  const {device} = await book(slot);
  await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY});
  server.clock.set('2027-02-02T10:05:00Z');
  const phone = await open.phone(`/p/${code}/appointments`, {deviceId: device.deviceId});
  await expect(phone.getByText('Book another appointment, or phone the practice.')).toBeVisible();
  await expect(button(phone, 'Book another appointment')).toBeVisible();
});
