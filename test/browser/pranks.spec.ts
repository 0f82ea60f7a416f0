import {expect, expectAccessible, test} from '#test/support/browser';
import {writeOnScreen} from '#test/support/chatScreens';
import {button} from '#test/support/locators';

test.use({serverEnv: {TRUST_PROXY: '127.0.0.1'}});

// Only ever written into a header; all traffic is on loopback.
const PRANKSTER = {'x-forwarded-for': '203.0.113.66'};

test('a prankster is stopped, and reception removes all of it from any record, and undoes that', async ({
  open,
  server,
}) => {
  const {id: practiceId, code, queueId, admin} = await server.createPractice();
  await admin.patch('/practice', {phone: '040 123456'});
  const series = {
    queueId,
    from: '2027-02-01',
    until: '2027-02-01',
    weekdays: [1],
    startTime: '10:00',
    endTime: '11:00',
  };
  const slots = (await admin.post('/slots/series', {...series, minutes: 30})).items;
  const prank = (path: string, body: object) => server.patient().post(path, body, PRANKSTER);
  for (const patientName of ['Donald Duck', 'Daisy Duck']) await prank('/tickets', {queueId, patientName, persons: 4});
  await server.patient().post('/tickets', {queueId, patientName: 'Anna Berg'});
  await prank(`/slots/${slots[0].id}/book`, {name: 'Gustav Gans'});
  await prank('/requests', {practiceId, kind: 'referral', patientName: 'Dagobert Duck', text: 'Zum Mond'});

  const phone = await open.phone(`/p/${code}/join`, {extraHTTPHeaders: PRANKSTER});
  await phone.getByRole('textbox').first().fill('Tick Duck');
  await button(phone, 'Join queue').click();
  await expect(phone.getByText('Too much has come from your network at once.')).toBeVisible();
  await expect(phone.getByRole('link', {name: '040 123456'}).last()).toBeInViewport();
  await phone.goto(`/p/${code}/chat`);
  await writeOnScreen(phone, 'Quak', 'Tick Duck');
  await expect(phone.getByText(/· Sent$/)).toBeVisible();

  const desk = await open.desk('/staff/board', {token: admin.token});
  const places = {'Queue board': /Donald Duck/, Appointments: /Gustav Gans/, Inbox: /Dagobert Duck/, Chat: /Tick Duck/};
  for (const [tab, record] of Object.entries(places)) {
    await desk.getByRole('tab', {name: new RegExp(`^${tab}`)}).click();
    await button(desk, record).first().click();
    const inMenu = tab !== 'Inbox';
    if (inMenu) await button(desk, 'More').last().click();
    await desk.getByRole(inMenu ? 'menuitem' : 'button', {name: 'Remove and block'}).click();
    const question = desk
      .getByRole('alertdialog')
      .or(desk.getByRole('dialog'))
      .filter({hasText: 'network address?'})
      .last();
    await expect(question).toContainText(
      [
        '2 tickets: Donald Duck, Daisy Duck',
        '1 appointment: Gustav Gans',
        '1 chat: Tick Duck',
        '1 request: Dagobert Duck',
      ].join('\n'),
    );
    if (tab === 'Queue board') await expectAccessible(desk);
    await question.getByRole('button', {name: 'Remove and block'}).click();
    await expect(desk.getByText('5 entries removed, and the sender blocked for 24 hours')).toBeVisible();
    // A ticket goes among the finished ones.
    await expect(button(desk, record)).toHaveCount(tab === 'Queue board' ? 1 : 0);
    expect((await admin.get('/queues')).items[0].length).toBe(1);
    if (tab === 'Chat') break;
    await button(desk, 'Undo').last().click();
    await expect.poll(async () => (await admin.get('/queues')).items[0].length).toBe(9);
    await expect(button(desk, record).first()).toBeVisible();
  }

  await writeOnScreen(phone, 'Quak quak');
  await expect(phone.getByText('This is not possible from this device at the moment.')).toBeVisible();
  await phone.goto(`/p/${code}`);
  await expect(phone.getByText('The practice has removed what you sent')).toBeVisible();
});

test("on the practice's Wi-Fi, reception removes a rush of devices and unticks a real patient", async ({
  open,
  server,
}) => {
  const {queueId, admin} = await server.createPractice();
  await admin.get('/queues', undefined, PRANKSTER);
  for (const patientName of ['Donald Duck', 'Anna Berg', 'Daisy Duck'])
    await server.patient().post('/tickets', {queueId, patientName}, PRANKSTER);
  const desk = await open.desk('/staff/board', {token: admin.token});
  await button(desk, /Donald Duck/)
    .first()
    .click();
  await button(desk, 'More').last().click();
  await desk.getByRole('menuitem', {name: 'Remove and block'}).click();
  await button(desk, 'Also others on your Wi-Fi').click();
  await desk.getByRole('checkbox', {name: 'Anna Berg'}).click();
  await expectAccessible(desk);
  await button(desk, 'Remove and block').click();
  await expect(desk.getByText('2 entries removed')).toBeVisible();
  const {items} = await admin.get('/tickets');
  expect(items.filter(({state}) => state === 'waiting')).toMatchObject([{patientName: 'Anna Berg'}]);
});
