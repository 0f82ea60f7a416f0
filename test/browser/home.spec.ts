import {HOUR} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {expect, expectAccessible, test} from '#test/support/browser';
import {letTimePass} from '#test/support/clocks';
import {button, inDialog} from '#test/support/locators';

const daily = (from: string, until: string) => [1, 2, 3, 4, 5].map(weekday => ({weekday, from, until}));

test('with five queues, the first screen holds the appointment, the actions and one line on the queues', async ({
  open,
  server,
}) => {
  const {code, admin, queueId, addSlots, book} = await openCalendar(server);
  const {device} = await book((await addSlots())[0]);
  await admin.patch(`/queues/${queueId}`, {hours: daily('07:00', '10:00'), earlyJoinMinutes: 0});
  for (const name of ['Dr. Nowak', 'Dr. Roth', 'Kinder', 'Labor']) {
    const {id} = await admin.post('/queues', {name});
    await admin.patch(`/queues/${id}`, {
      hours: [...daily('08:00', '12:00'), {weekday: 4, from: '15:00', until: '18:00'}],
      earlyJoinMinutes: 0,
    });
  }
  await admin.patch(`/queues/${queueId}`, {avgMinutes: 12});
  await admin.post('/tickets', {queueId, patientName: 'Otto Alt'});

  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId, viewport: {width: 390, height: 844}});
  const line = page.getByRole('region', {name: 'Waiting now'});
  await expect(line).toContainText('1 waiting, about 0–12 min');
  const inOrder = [button(page, /^Your next appointment/), button(page, 'Join queue'), button(page, 'Chat'), line];
  for (const part of inOrder) await expect(part).toBeInViewport({ratio: 1});
  const tops = await Promise.all(inOrder.map(async part => (await part.boundingBox()).y));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  await expect(page.getByRole('listitem').filter({hasText: 'Thursday'})).toContainText('7:00–12:00, 15:00–18:00');
  await expect(page.getByRole('link', {name: 'Another practice'})).not.toBeInViewport();

  await line.getByRole('button').click();
  await expectAccessible(page);
  await button(page, /^Labor/).click();
  await expect(page.getByRole('radio', {name: 'Labor'})).toBeChecked();

  server.clock.set('2027-02-05T18:00:00Z');
  await page.goto(`/p/${code}`);
  await expect(line).toContainText('Open again Mon from 7:00');
  await expect(button(page, 'Book')).toBeInViewport({ratio: 1});
  await expect(page.getByRole('link', {name: 'Emergency 112'})).toBeInViewport();
});

test("a ticket, a family's appointments and an answer leave Book on the first screen", async ({open, server}) => {
  const {id, code, admin, queueId, addSlots, book} = await openCalendar(server, {
    name: 'Gemeinschaftspraxis am Stadtpark',
  });
  const [first, second] = await addSlots({from: '2027-02-01', startTime: '10:00', endTime: '11:00'});
  const {device} = await book(first);
  await book(second, {name: 'Can Yılmaz'}, device);
  await device.post('/tickets', {queueId, patientName: 'Ayşe Yılmaz'});
  const request = await device.post('/prescriptions', {
    practiceId: id,
    patientName: 'Ayşe Yılmaz',
    medication: 'Ramipril',
  });
  await admin.patch(`/prescriptions/${request.id}`, {state: 'ready', pickup: 'e_prescription'});
  await server.catchUp();

  const page = await open.phone(`/p/${code}`, {
    deviceId: device.deviceId,
    locale: 'de-DE',
    viewport: {width: 390, height: 844},
  });
  await expect(page.getByText('Bitte bringen Sie').first()).toBeVisible();
  for (const part of ['Meine Wartezeit', /^Can Yılmaz/, 'Anfrage ansehen', 'Termin buchen'])
    await expect(button(page, part)).toBeInViewport({ratio: 1});
});

test('with four queues, Join shows its reasons on the first screen, and a reload keeps the answers', async ({
  open,
  server,
}) => {
  const {code, addQueue, walkIn} = await server.createPractice();
  for (const name of ['Dr. Albers', 'Dr. Nowak', 'Dr. Yildiz']) await walkIn('Otto', {queueId: await addQueue(name)});
  const page = await open.phone(`/p/${code}/join`, {locale: 'de-DE'});
  const [name, queue] = [page.getByLabel('Wie heißen Sie?'), page.getByRole('radio', {name: 'Dr. Nowak'})];
  const reason = page.getByRole('checkbox').first();
  await expect(reason).toBeInViewport({ratio: 1});
  await name.fill('Eva Roth');
  await queue.click();
  await reason.click();
  await expect.poll(() => page.evaluate<string>('localStorage.kept')).toContain('"reason"');
  await page.reload();
  await expect(name).toHaveValue('Eva Roth');
  for (const chosen of [queue, reason]) await expect(chosen).toBeChecked();
});

test('a phone that wakes on the day of an appointment no longer says "tomorrow"', async ({open, server}) => {
  const {code, addSlots, book} = await openCalendar(server);
  const {device} = await book((await addSlots())[0]);
  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId, movableClock: true});
  const reminder = page.getByText(/^For your appointment/);
  await expect(reminder).toContainText('tomorrow');
  await letTimePass(server, [page], 22 * HOUR);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(reminder).toContainText('today');
});

test("a patient taps a reason from the practice's list, in their own language", async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const desk = await open.desk('/staff/settings/queues', {token: admin.token});
  await button(desk, 'Edit reasons').click();
  const list = desk.getByLabel('Reasons, one to a line');
  await list.fill(`Sick note\n\n${'x'.repeat(41)}`);
  await inDialog(desk, 'Save').click();
  await expect(list).toHaveAccessibleDescription(/Use 40 characters or fewer/);
  await list.fill('Sick note\n\nVerbandswechsel');
  await inDialog(desk, 'Save').click();
  await expect(desk.getByText('Sick note · Verbandswechsel')).toBeVisible();

  const phone = await open.phone(`/p/${code}/join`, {locale: 'de-DE'});
  const reasons = phone.getByRole('group', {name: 'Worum geht es?'}).getByRole('checkbox');
  await expect(reasons).toHaveText(['Krankschreibung', 'Verbandswechsel']);
  await reasons.first().click();
  await reasons.last().click();
  await expect(reasons.first()).not.toBeChecked();
  await phone.getByLabel('Wie heißen Sie?').fill('Eva Roth');
  await button(phone, 'Jetzt anstellen').click();
  await phone.waitForURL('**/wait/*');
  expect((await admin.get('/tickets')).items).toMatchObject([{reason: 'Verbandswechsel'}]);
});

test('the switch for an earlier time goes once none could be booked', async ({open, server}) => {
  const {code, admin, addSlots, book} = await openCalendar(server);
  const {device} = await book((await addSlots())[0]);
  const page = await open.phone(`/p/${code}/appointments`, {deviceId: device.deviceId});
  await expect(page.getByRole('switch')).toHaveCount(1);
  await admin.patch('/practice', {bookingNoticeMinutes: 25 * 60});
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(button(page, 'Cancel appointment')).toBeVisible();
});
