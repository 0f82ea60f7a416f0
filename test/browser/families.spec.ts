import {openCalendar} from '#test/support/appointments';
import {chooseAndName, tuesdayAt} from '#test/support/bookingScreens';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, heading, inDialog} from '#test/support/locators';

test('a parent books for two children, checks both in at once, and is called for each', async ({open, server}) => {
  const {admin, code, addSlots} = await openCalendar(server);
  await addSlots();
  const page = await open.phone(`/p/${code}/book`);
  async function confirmAndStartAgain() {
    await button(page, 'Confirm booking').click();
    await expect(heading(page, 'Appointment booked')).toBeVisible();
    await page.goto(`/p/${code}/book`);
  }
  await chooseAndName(page, '09:00', 'Mia Roth');
  await page.getByLabel('Date of birth').fill('3.4.2019');
  await confirmAndStartAgain();
  await tuesdayAt(page, '09:45').click();
  await page.getByLabel('Name', {exact: true}).fill('Ben Roth');
  await expect(page.getByLabel('Date of birth')).toHaveValue('');
  await confirmAndStartAgain();

  await addSlots({from: '2027-02-03'});
  await expect(page.getByText('This will be the last.')).toBeVisible();
  await button(page, 'Wednesday, 3 February 2027, 09:00').click();
  await button(page, 'Mia Roth').click();
  await expect(page.getByLabel('Date of birth')).toHaveValue('03.04.2019');
  await expectAccessible(page);
  await confirmAndStartAgain();
  await expect(page.getByText('You already have 3 appointments here')).toBeVisible();
  await expect(tuesdayAt(page, '09:15')).toBeHidden();

  await page.goto(`/p/${code}`);
  await expect(page.getByText('For Ben Roth')).toBeVisible();
  server.clock.set('2027-02-02T07:40:00Z');
  await page.goto(`/p/${code}/appointments`);
  await button(page, 'Check in together').click();
  await expect(heading(page, 'My wait')).toBeVisible();
  await expect(button(page, /^Ben Roth/)).toBeVisible();

  const staff = await server.signIn(admin.email);
  const [mia, ben] = (await staff.get('/tickets')).items;
  await staff.patch(`/tickets/${ben.id}`, {state: 'called'});
  await expect(page.getByText('It is Ben Roth’s turn')).toBeVisible();
  await expectAccessible(page);
  await staff.patch(`/tickets/${mia.id}`, {state: 'called'});
  await expect(page.getByText('It is Mia Roth’s turn')).toBeVisible();
});

test('the desk checks in those who came along with one more press', async ({open, server}) => {
  const {admin, addSlots} = await openCalendar(server);
  const slots = await addSlots({from: '2027-02-01', startTime: '09:15'});
  for (const name of ['Mia', 'Ben']) await admin.post(`/slots/${slots.shift().id}/book`, {name, phone: '030 23125000'});
  const desk = await open.desk('/staff/appointments', {token: admin.token});
  await button(desk, /^09:15 Mia/).click();
  await inDialog(desk, 'Check in').click();
  await button(desk, 'Check in too').click();
  await expect.poll(async () => (await admin.get('/tickets')).items).toHaveLength(2);
});

test("on a family's phone, forms, their drafts and chat go in the name that is shown", async ({open, server}) => {
  const {admin, code, addSlots, book} = await openCalendar(server);
  const fields = [{key: 'allergies', type: 'text', label: 'Allergies'}];
  const form = await admin.post('/forms', {title: 'History', fields, published: true});
  await admin.post('/workflows', {trigger: 'slot_booked', action: 'send_form', payload: form.id});
  const device = server.patient();
  const slots = await addSlots();
  for (const name of ['Mia Roth', 'Ben Roth']) await book(slots.shift(), {name}, device);
  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId});
  const allergies = page.getByLabel('Allergies');
  async function openInvitation(name: string) {
    await page.getByRole('listitem').filter({hasText: name}).getByRole('button', {name: 'Fill in form'}).click();
    await expect(page.getByRole('textbox').first()).toHaveValue(name);
  }

  await openInvitation('Mia Roth');
  await allergies.fill('Nuts');
  await button(page, 'Back').click();
  await openInvitation('Ben Roth');
  await expect(allergies).toHaveValue('');
  await allergies.fill('Pollen');
  await button(page, 'Send form').click();
  await button(page, 'Done').click();
  await openInvitation('Mia Roth');
  await page.reload();
  await expect(allergies).toHaveValue('Nuts');
  await button(page, 'Send form').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Your next appointment/)).toContainText('For Mia Roth');
  await button(page, 'Forms').click();
  await expect(page.getByRole('article')).toHaveText([/For Mia Roth/, /For Ben Roth/]);

  await page.goto(`/p/${code}/chat`);
  await expect(button(page, 'Mia Roth')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Ben Roth').click();
  await page.getByRole('textbox', {name: 'Message'}).fill('He has a fever');
  await button(page, 'Send').click();
  await expect.poll(async () => (await admin.get('/threads')).items).toMatchObject([{patientName: 'Ben Roth'}]);
});

test("a walk-in's invitation, which names nobody, leaves a sibling's draft alone", async ({open, server}) => {
  const {admin, code, queueId, addSlots, book} = await openCalendar(server);
  const fields = [{key: 'allergies', type: 'text', label: 'Allergies'}];
  const form = await admin.post('/forms', {title: 'History', fields, published: true});
  for (const trigger of ['slot_booked', 'ticket_created'])
    await admin.post('/workflows', {trigger, action: 'send_form', payload: form.id});
  const device = server.patient();
  await book((await addSlots())[0], {name: 'Mia Roth'}, device);
  await device.post('/tickets', {queueId, patientName: 'Ben Roth'});
  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId});
  const allergies = page.getByLabel('Allergies');
  const openInvitation = (filter: {hasText?: string; hasNotText?: string}) =>
    page.getByRole('listitem').filter(filter).getByRole('button', {name: 'Fill in form'}).click();

  await openInvitation({hasText: 'Mia Roth'});
  await allergies.fill('Nuts');
  await button(page, 'Back').click();
  await openInvitation({hasNotText: 'Mia Roth'});
  await expect(allergies).toHaveValue('');
  await page.getByLabel('What is the patient’s name?').fill('Ben Roth');
  await allergies.fill('Pollen');
  await button(page, 'Back').click();
  await openInvitation({hasText: 'Mia Roth'});
  await expect(allergies).toHaveValue('Nuts');
  await allergies.fill('Nuts and milk');
  await button(page, 'Back').click();
  await openInvitation({hasNotText: 'Mia Roth'});
  await page.reload();
  await expect(allergies).toHaveValue('Pollen');
});
