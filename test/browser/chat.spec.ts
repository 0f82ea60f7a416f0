import {HOUR, MINUTE} from '#common/domain/time';
import {expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {conversation, cutOffApi, storedOn, writeOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';
import {button} from '#test/support/locators';
import {ticketFor} from '#test/support/patientScreens';

async function receivedBy(admin) {
  const [thread] = (await admin.get('/threads')).items;
  return thread ? (await admin.get(`/threads/${thread.id}/messages`)).items.map(message => message.body) : [];
}

test('offline messages survive a restart, and go in order and once while the chat is closed', async ({
  open,
  server,
}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`);
  await expect(phone.getByText('No messages yet')).toBeVisible();
  await expect.poll(() => storedOn(phone)).toContain('/messages');
  const reconnect = await cutOffApi(phone);
  await phone.reload();
  await writeOnScreen(phone, 'One', 'Anna Berg');
  await writeOnScreen(phone, 'Two');
  await writeOnScreen(phone, 'Two');
  await expect(phone.getByText(/Waiting to send/)).toHaveCount(3);
  await phone.reload();
  await expect(phone.getByText(/Waiting to send/)).toHaveCount(3);
  await expectAccessible(phone);

  await phone.goto('/');
  reconnect();
  await expect.poll(() => receivedBy(admin)).toEqual(['One', 'Two', 'Two']);
  await phone.goto(`/p/${code}/chat`);
  await expect(phone.getByText(/· Sent$/)).toHaveCount(3);
  expect(await receivedBy(admin)).toEqual(['One', 'Two', 'Two']);
});

test('a message whose answer is lost shows once and arrives once', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`);
  let tries = 0;
  await phone.route('**/messages', async route => {
    if (route.request().method() !== 'POST' || ++tries > 2) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await writeOnScreen(phone, 'One', 'Anna Berg');
  await writeOnScreen(phone, 'Two');
  await expect(phone.getByText(/· Sent$/)).toHaveCount(2);
  await expect(conversation(phone).getByText('One', {exact: true})).toHaveCount(1);
  expect(await receivedBy(admin)).toEqual(['One', 'Two']);
  expect(tries).toBe(4);
});

test('a message that is over an hour old asks first, and holds up those behind it', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`, {movableClock: true});
  await expect(phone.getByText('No messages yet')).toBeVisible();
  await phone.context().setOffline(true);
  await writeOnScreen(phone, 'I am on my way', 'Anna Berg');
  await writeOnScreen(phone, 'Still wanted');
  await expect(phone.getByText(/Waiting to send/)).toHaveCount(2);
  await letTimePass(server, [phone], HOUR + MINUTE);
  await writeOnScreen(phone, 'Fresh');
  await phone.context().setOffline(false);
  await expect(phone.getByText(/^Offline/)).toHaveCount(0);

  await button(phone, 'Back').click();
  await expect(phone.getByText('Your message has not been sent')).toBeVisible();
  await button(phone, 'Open chat').click();
  expect(await receivedBy(admin)).toEqual([]);
  await button(phone, 'Delete').first().click();
  await phone.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(button(phone, 'Send now')).toHaveCount(1);
  await button(phone, 'Send now').click();
  await expect.poll(() => receivedBy(admin)).toEqual(['Still wanted', 'Fresh']);
});

test('a message that the practice refuses stays, and says why', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`);
  await expect(phone.getByText('No messages yet')).toBeVisible();
  await phone.context().setOffline(true);
  await writeOnScreen(phone, 'Hello', 'Anna Berg');
  await admin.patch('/practice', {chatEnabled: false});
  await phone.context().setOffline(false);
  await expect(phone.getByRole('alert')).toContainText('This practice has switched chat off');
  await expect(phone.getByLabel('Your message')).toHaveCount(0);

  await admin.patch('/practice', {chatEnabled: true});
  await button(phone, 'Try again').click();
  await expect.poll(() => receivedBy(admin)).toEqual(['Hello']);
});

test('the desk hears and counts a message on any tab, and stores none of it', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const write = (patientName: string) =>
    server.patient().post(`/practices/${code}/messages`, {patientName, body: 'Hello'});
  await write('Ben Ort');
  const desk = await open.desk('/staff/prescriptions', {token: admin.token});
  await desk.evaluate(() => {
    const {start} = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (when) {
      document.body.dataset.chimed = 'yes';
      start.call(this, when);
    };
  });
  await desk.getByRole('tab', {name: 'Settings'}).click();
  await expect(desk.getByRole('tab', {name: 'Chat, 1 to do'})).toBeVisible();
  await expect(desk.locator('body')).not.toHaveAttribute('data-chimed');

  await write('Mia & Ben <Kind>');
  await desk.getByRole('tab', {name: 'Chat, 2 to do'}).click();
  await expect(desk.locator('body')).toHaveAttribute('data-chimed');
  await desk.getByRole('button', {name: /^Mia & Ben <Kind>/}).click();
  await expect(desk.getByRole('tab', {name: 'Chat, 1 to do'})).toBeVisible();
  // The token's random letters may spell a name.
  expect((await storedOn(desk)).replace(admin.token, '')).not.toMatch(/Mia|Hello/);

  await desk.getByLabel('Your reply').fill('Half a sentence');
  await desk.getByRole('button', {name: /^Ben Ort/}).click();
  await expect(desk.getByLabel('Your reply')).toHaveValue('');
  await desk.getByRole('button', {name: /^Mia & Ben <Kind>/}).click();
  await expect(desk.getByLabel('Your reply')).toHaveValue('Half a sentence');
});

test('a chat that is open on a hidden tab marks nothing as read', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const patient = server.patient();
  const write = (body: string) => patient.post(`/practices/${code}/messages`, {patientName: 'Anna Berg', body});
  await write('One');
  const desk = await open.desk('/staff/chat', {token: admin.token});
  await desk.getByRole('button', {name: /^Anna Berg/}).click();
  await expect(desk.getByRole('tab', {name: 'Chat', exact: true})).toBeVisible();
  await desk.getByRole('tab', {name: 'Settings'}).click();
  await write('Two');
  await write('Three');
  await desk.getByRole('tab', {name: 'Chat, 2 to do'}).click();
  await expect(desk.getByRole('tab', {name: 'Chat', exact: true})).toBeVisible();
});

test('staff open a chat from a ticket and click German, and the waiting patient reads Ukrainian', async ({
  open,
  server,
}) => {
  const {code, queueId, admin} = await server.createPractice();
  const patient = server.patient();
  const ticket = await patient.post('/tickets', {queueId, patientName: 'Олена Коваленко'}, {'accept-language': 'uk'});
  const phone = await open.phone(`/p/${code}/wait/${ticket.id}`, {deviceId: patient.deviceId, locale: 'uk'});
  const desk = await open.desk(`/staff/chat?ticketId=${ticket.id}`, {token: admin.token, locale: 'de'});
  await expect(desk.getByRole('heading', {name: 'Олена Коваленко'})).toBeVisible();
  await expect(desk.getByRole('group', {name: 'Wartenummer'})).toContainText(ticket.number);
  await expect(desk.getByText('Ukrainisch', {exact: true})).toBeVisible();

  await desk.getByRole('button', {name: /^Bitte kommen Sie jetzt/}).click();
  await expect(desk.getByText('Die Person liest das auf Ukrainisch.')).toBeVisible();
  await desk.keyboard.press('Enter');
  await expect(desk.getByLabel('Ihre Antwort')).toHaveValue('');
  await button(phone, 'Відкрити чат').click();
  await expect(phone.getByRole('log').getByText('Будь ласка, приходьте до практики зараз.')).toBeVisible();
  await expect(desk.getByText(/· Gelesen$/)).toBeVisible();

  await desk.getByRole('button', {name: /^Bitte kommen Sie jetzt/}).click();
  await desk.keyboard.type(' Raum 2.');
  await desk.keyboard.press('Enter');
  await expect(phone.getByRole('log').getByText('Bitte kommen Sie jetzt in die Praxis. Raum 2.')).toBeVisible();
  for (const page of [phone, desk]) await expectAccessible(page);
});

test("on a phone, staff answer one chat at a time, and the page's title holds no name", async ({open, server}) => {
  const practice = await server.createPractice();
  const {patient, ticket} = await ticketFor(server, practice);
  await patient.post(`/practices/${practice.code}/messages`, {patientName: 'Anna Berg', body: 'Hello'});
  const page = await open.desk('/staff/chat', {...PHONE, token: practice.admin.token, colorScheme: 'dark'});
  await page.getByRole('button', {name: /^Anna Berg/}).click();
  await expect(page.getByRole('group', {name: 'Ticket'})).toContainText(ticket.number);
  await expect(page).toHaveTitle(/^Chat/);
  await button(page, 'Saved replies').click();
  await page.getByRole('menuitem', {name: 'Please phone us about this.'}).click();
  await button(page, 'Send').click();
  await expect(page.getByRole('log')).toContainText('Please phone us about this.');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('list', {name: 'Open chats'})).toContainText('Practice: Please phone us');
});

test('a long chat opens at its end, with the emergency notice in view', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const patient = server.patient();
  await patient.post(`/practices/${code}/messages`, {patientName: 'Anna Berg', body: 'The first'});
  const [thread] = (await admin.get('/threads')).items;
  for (let count = 1; count <= 110; count++)
    await admin.post(`/threads/${thread.id}/messages`, {body: `Reply ${count}`});
  const phone = await open.phone(`/p/${code}/chat`, {deviceId: patient.deviceId});
  await expect(phone.getByText('Reply 110', {exact: true})).toBeInViewport();
  await expect(phone.getByRole('link', {name: 'Emergency 112'})).toBeInViewport();
  await button(phone, 'Show earlier messages').click();
  await expect(phone.getByText('The first')).toBeAttached();
});

test('the field grows with its text, and shrinks with it', async ({open, server}) => {
  const {code} = await server.createPractice();
  const {deviceId, post} = server.patient();
  await post(`/practices/${code}/messages`, {patientName: 'Anna Berg', body: 'Hello'});
  const phone = await open.phone(`/p/${code}/chat`, {deviceId});
  const field = phone.getByRole('textbox', {name: 'Your message'});
  const height = async () => (await field.boundingBox()).height;
  const oneLine = await height();
  await field.fill('One\nTwo\nThree');
  await expect.poll(height).toBeGreaterThan(oneLine + 40);
  expect(await field.evaluate(box => box.scrollHeight - box.clientHeight)).toBe(0);
  await field.fill('One');
  await expect.poll(height).toBe(oneLine);
});

test('an admin switches chat off, and staff edit the saved replies', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}`);
  const desk = await open.desk('/staff/settings/chat', {token: admin.token});
  await expect(button(phone, /^Chat/)).toBeVisible();
  await desk.getByRole('switch').click();
  await expect(button(phone, /^Chat/)).toHaveCount(0);

  await button(desk, 'Edit: Thank you, we have noted that.').click();
  await desk.getByLabel('What should the reply say?').fill('Got it.');
  await desk.keyboard.press('Escape');
  await button(desk, 'Keep editing').click();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await button(desk, 'Restore built-in replies').click();
  const replies = desk.getByRole('list', {name: 'Saved replies'});
  await expect(replies).toContainText('Thank you, we have noted that.');
  await button(desk, 'Delete: Got it.').click();
  await button(desk, 'Delete').click();
  await expect(replies).not.toContainText('Got it.');
  await expectAccessible(desk);
});

test('"Delete my data" takes the chat, the outbox, drafts and copies', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`);
  await writeOnScreen(phone, 'Delivered', 'Anna Berg');
  await expect(phone.getByText(/· Sent$/)).toBeVisible();
  await phone.route('**/messages', route =>
    route.request().method() === 'POST' ? route.fulfill({status: 500}) : route.continue(),
  );
  await writeOnScreen(phone, 'Undelivered');
  await phone.getByLabel('Your message').fill('Half-written');
  await expect.poll(() => storedOn(phone)).toMatch(/Undelivered.*Half-written/);

  await button(phone, 'More').click();
  await phone.getByRole('menuitem', {name: 'Privacy and your data'}).click();
  await button(phone, 'Delete my data').click();
  await button(phone, 'Delete everything').click();
  await expect(phone.getByText('Your data is deleted.').first()).toBeVisible();
  await expect.poll(() => storedOn(phone)).not.toMatch(/elivered|Half-written|Anna|sentAt/);
  expect((await admin.get('/threads')).items).toEqual([]);
});

test('a chat that was left open on an empty desk reads nothing until somebody is back', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const patient = server.patient();
  const write = (body: string) => patient.post(`/practices/${code}/messages`, {patientName: 'Anna Berg', body});
  const read = async () => (await patient.get(`/practices/${code}/messages`)).items.map(message => message.read);
  await write('In the morning');
  const [thread] = (await admin.get('/threads')).items;
  const desk = await open.desk(`/staff/chat/${thread.id}`, {token: admin.token, movableClock: true});
  await expect.poll(read).toEqual([true]);

  await desk.clock.runFor(5000);
  await write('In the evening');
  await expect(conversation(desk)).toContainText('In the evening');
  await write('At night');
  await expect(desk.getByRole('tab', {name: 'Chat, 2 to do'})).toBeVisible();
  await expect(conversation(desk)).toContainText('At night');
  expect(await read()).toEqual([true, false, false]);

  await desk.mouse.move(700, 400);
  await expect.poll(read).toEqual([true, true, true]);
});

test('each message stays under the name that it was sent with', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`);
  await writeOnScreen(phone, 'I have a fever', 'Anna Berg');
  await expect(conversation(phone)).toContainText('Sent');
  await button(phone, 'More').click();
  await phone.getByRole('menuitem', {name: 'Not Anna Berg?'}).click();
  await writeOnScreen(phone, 'She has a rash', 'Mia Berg');
  const bothNames = /Anna BergI have a fever.*Mia BergShe has a rash/;
  await expect(conversation(phone)).toContainText(bothNames);

  const desk = await open.desk(`/staff/chat/${(await admin.get('/threads')).items[0].id}`, {token: admin.token});
  await expect(conversation(desk)).toContainText(bothNames);
  await expect(desk.getByRole('group', {name: 'Anna Berg'})).toContainText('I have a fever');
});

test('a reply that the device had stored is read when a link opens the chat', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const patient = server.patient();
  await patient.post(`/practices/${code}/messages`, {patientName: 'Anna Berg', body: 'Hello'});
  const messages = `/threads/${(await admin.get('/threads')).items[0].id}/messages`;
  await admin.post(messages, {body: 'Good morning'});
  const phone = await open.phone(`/p/${code}`, {deviceId: patient.deviceId});
  await expect.poll(() => storedOn(phone)).toContain('Good morning');
  await phone.goto(`/p/${code}/chat`);
  await expect.poll(async () => (await admin.get(messages)).items.at(-1).read).toBe(true);
});
