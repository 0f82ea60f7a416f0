import {INBOX_PAGE} from '#common/contract/inbox';
import {DAY, HOUR} from '#common/domain/time';
import {expect, expectAccessible, test} from '#test/support/browser';
import {writeOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';
import {phonePhoto} from '#test/support/files';
import {FRIDAY_EVENING, inboxPractice, MONDAY_OPENING} from '#test/support/inbox';
import {button, inDialog} from '#test/support/locators';

const card = (page, name: string | RegExp) => page.getByRole('article', {name});

test('each kind is sent on Friday evening, answered on Monday and read', async ({open, server}) => {
  server.clock.set(FRIDAY_EVENING);
  const {code, admin, atDesk} = await inboxPractice(server);
  const phone = await open.phone(`/p/${code}/prescription`);
  const deliver = () => button(phone, 'Deliver on Monday, 07:30').click();
  await phone.getByLabel('Which medicine do you need?').fill('Insulin');
  await button(phone, 'Add another medicine').click();
  await phone.getByRole('textbox', {name: 'Medicine 2'}).fill('Metformin 500');
  await phone.getByLabel('What is the patient’s name?').fill('Anna Berg');
  await deliver();
  await expect(card(phone, /Insulin/)).toContainText('It will be delivered on Mon 8 Feb, 7:30');

  await phone.goto(`/p/${code}/requests`);
  for (const [kind, label, text] of [
    ['Referral', 'To which specialist', 'Eye doctor'],
    ['Sick note', 'Since when are you ill', 'Flu since Thursday'],
  ]) {
    await button(phone, kind).click();
    await phone.getByLabel(label).fill(text);
    await deliver();
    await expect(card(phone, text)).toContainText('Waiting to be delivered');
  }
  await phone.goto(`/p/${code}/chat`);
  await phone.getByLabel('Your message').fill('Blood results');
  await button(phone, 'Ask for a callback instead').click();
  await expect(phone.getByLabel('What is it about?')).toHaveValue('Blood results');
  await phone.getByLabel('Which number should we ring?').fill('0171 3920001');
  await deliver();
  await expect(card(phone, 'Blood results')).toBeVisible();
  await button(phone, 'Referral').click();
  await phone.getByLabel('To which specialist').fill('By mistake');
  await deliver();
  await button(card(phone, 'By mistake'), 'Withdraw').click();
  await inDialog(phone, 'Withdraw').click();
  await expect(card(phone, 'By mistake')).toHaveCount(0);
  await phone.goto(`/p/${code}/forms`);
  await button(phone, /^New patient/).click();
  await phone.getByLabel('What is your work?').fill('Baker');
  await deliver();
  await expect(phone.getByRole('heading', {name: 'Waiting to be delivered'})).toBeVisible();
  const storageState = await phone.context().storageState();
  await phone.context().close();

  const friday = await open.desk('/staff/inbox', {token: admin.token});
  await expect(friday.getByText('5 wait for Monday')).toBeVisible();
  await expect(friday.getByText('No open requests')).toBeVisible();
  await friday.context().close();

  server.clock.set(MONDAY_OPENING);
  await server.catchUp();
  const desk = await open.desk('/staff/inbox', {token: (await atDesk()).token});
  const rows = desk.getByRole('article');
  await expect(rows).toHaveCount(5);
  await expectAccessible(desk);
  await desk.keyboard.press('ArrowDown');
  await desk.keyboard.press('t');
  await expect(rows.first()).toContainText('You have it');
  // Each answer moves the focus on to the next row.
  for (const [done, key] of ['1', '2', '3', '1'].entries()) {
    await expect(button(rows.first(), 'Anna Berg')).toBeFocused();
    await desk.keyboard.press(key);
    await expect(rows).toHaveCount(4 - done);
  }
  await button(desk, 'Read').click();
  await expect(desk.getByRole('dialog')).toContainText('Baker');
  await button(desk.getByRole('dialog'), 'Done').click();
  await desk.getByRole('menuitem', {name: 'Tick off'}).click();
  await expect(desk.getByRole('dialog')).toContainText('Answered');

  const later = await open.phone(`/p/${code}/requests`, {storageState});
  await expect(card(later, /Insulin\sMetformin 500/)).toContainText('Go straight to a pharmacy');
  await expect(card(later, 'Eye doctor')).toContainText('has gone straight to the specialist');
  await expect(card(later, 'Flu since Thursday')).toContainText('by post');
  await expect(card(later, 'Blood results')).toContainText('has spoken with you');
  await expect(card(later, 'New patient')).toContainText('The practice has all it needs');
  await expectAccessible(later);
});

test('over Easter a request waits for Tuesday, is asked about, and is asked for again', async ({open, server}) => {
  server.clock.set('2027-03-25T16:30:00Z');
  const {code, atDesk} = await inboxPractice(server);
  const phone = await open.phone(`/p/${code}/prescription`);
  await phone.getByLabel('Which medicine do you need?').fill('Ramipril');
  await phone.getByLabel('What is the patient’s name?').fill('Anna Berg');
  await phone.getByRole('checkbox', {name: 'Remember these medicines'}).click();
  await button(phone, 'Deliver on Tuesday, 07:30').click();
  await expect(card(phone, 'Ramipril')).toBeVisible();
  await phone.goto('about:blank');

  server.clock.set('2027-03-30T05:30:00Z');
  await server.catchUp();
  const desk = await open.desk('/staff/prescriptions', {token: (await atDesk()).token});
  await button(desk, 'Ask back').click();
  await button(desk, 'Send question').click();
  await phone.goto(`/p/${code}/prescription`);
  await expect(card(phone, 'Ramipril')).toContainText('Which strength, and how much do you take?');
  await phone.getByLabel('Your reply').fill('5 mg, one a day');
  const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), button(phone, 'Choose photos').click()]);
  await chooser.setFiles({name: 'box.jpg', mimeType: 'image/jpeg', buffer: await phonePhoto()});
  await button(phone, 'Send reply').click();
  await expect(card(desk, 'Anna Berg')).toContainText(/1 file.*Replied.*Which strength.*5 mg, one a day/);
  await button(desk, 'Ready').click();
  await desk.getByRole('menuitem', {name: 'Paper, at the desk'}).click();
  await expect(card(phone, 'Ramipril')).toContainText('Collect the paper prescription');
  await desk.context().close();

  server.clock.set('2027-06-29T08:00:00Z');
  await server.catchUp();
  await phone.reload();
  await button(phone, /^Ramipril/).click();
  await button(phone, 'Send request').click();
  await expect(card(phone, 'Ramipril')).toContainText('The practice has your request');
});

test('Close the day names what will expire, and one press sends it again', async ({open, server}) => {
  server.clock.set('2027-02-05T09:00:00Z');
  const {code, admin, atDesk} = await inboxPractice(server);
  const phone = await open.phone(`/p/${code}/chat`, {movableClock: true});
  await writeOnScreen(phone, 'Read in time', 'Anna Berg');
  await expect(phone.getByText(/· Sent$/)).toBeVisible();
  await phone.goto(`/p/${code}/requests/referral`);
  await phone.getByLabel('To which specialist').fill('Eye doctor');
  await button(phone, 'Send request').click();
  await expect(card(phone, 'Eye doctor')).toBeVisible();
  await phone.goto('/');

  const desk = await open.desk('/staff/board', {token: admin.token});
  await expect(desk.getByRole('tab', {name: 'Inbox, 1 to do, 1 expires before you next open'})).toBeVisible();
  await desk.locator('[aria-haspopup=menu]').first().click();
  await desk.getByRole('menuitem', {name: 'Close the day'}).click();
  await expect(desk.getByRole('dialog')).toContainText(/1 open request or form will be deleted[^]*1 chat has unread/);
  await desk.context().close();
  const [thread] = (await admin.get('/threads')).items;
  await admin.post(`/threads/${thread.id}/read`, {messageId: thread.last.id});

  await letTimePass(server, [phone], DAY + HOUR);
  await phone.goto(`/p/${code}`);
  await expect(phone.getByRole('article')).toHaveText([/Eye doctor.*Expired, please send again/]);
  await expectAccessible(phone);
  await button(phone, 'Send again').click();
  await expect(phone.getByRole('article')).toHaveText([/Eye doctor.*delivered on Mon 8 Feb, 7:30/]);
  const monday = await open.desk('/staff/inbox', {token: (await atDesk()).token});
  await expect(monday.getByText('Referral: 1 request expired unanswered')).toBeVisible();
  await button(monday, 'Noted').click();
  await expect(monday.getByText('expired unanswered')).toHaveCount(0);
  await button(monday, 'Open now').click();
  await button(monday.getByRole('dialog'), 'Open now').click();
  await expect(card(monday, 'Anna Berg')).toContainText('Eye doctor');
});

test('with no hours set, a person at the desk has delivered what waits, and an open screen has not', async ({
  open,
  server,
}) => {
  const {admin, send} = await inboxPractice(server, []);
  server.clock.advance(3 * HOUR);
  await send({deliver: 'when_open'});
  const desk = await open.desk('/staff/inbox', {token: admin.token});
  await expect(desk.getByText('1 waits until somebody is at work')).toBeVisible();
  await desk.mouse.move(300, 300);
  await expect(card(desk, 'Anna Berg')).toContainText('Insulin');
  expect((await send({deliver: 'when_open'})).held).toBe(false);
});

test('a full page draws the rows in view, and keys reach the others', async ({open, server}) => {
  const {admin, send} = await inboxPractice(server);
  for (let number = 1; number <= INBOX_PAGE; number++) {
    // Higher than a row is taken to be until it is drawn.
    await send({patientName: `Patient ${number}`, text: 'Insulin\nRamipril\nMetformin\nASS\nSimvastatin'});
    server.clock.advance(1000);
  }
  const desk = await open.desk('/staff/inbox', {token: admin.token});
  await expect(card(desk, /^Patient 1$/)).toBeVisible();
  await expect(card(desk, `Patient ${INBOX_PAGE}`)).toHaveCount(0);
  for (const [key, number] of [
    ['ArrowDown', 1],
    ['End', INBOX_PAGE],
    ['1', INBOX_PAGE - 1],
    ['Home', 1],
  ] as const) {
    await desk.keyboard.press(key);
    const name = desk.getByRole('button', {name: `Patient ${number}`, exact: true});
    await expect(name).toBeFocused();
    await expect(card(desk, new RegExp(`^Patient ${number === 1 ? 2 : number - 1}$`))).toBeInViewport();
    await expect(name).toBeInViewport();
  }
});

test('after a look into a request, the keys go on from its row', async ({open, server}) => {
  const {admin, send} = await inboxPractice(server);
  for (const patientName of ['Anna', 'Ben', 'Cem']) {
    await send({patientName});
    server.clock.advance(1000);
  }
  const desk = await open.desk('/staff/inbox', {token: admin.token});
  await button(desk, 'Ben').press('Enter');
  await expect(desk.getByRole('dialog')).toContainText('Insulin');
  await desk.keyboard.press('Escape');
  await expect(button(desk, 'Ben')).toBeFocused();
  await desk.keyboard.press('t');
  await expect(card(desk, 'Ben')).toContainText('You have it');
  await desk.keyboard.press('ArrowDown');
  await expect(button(desk, 'Cem')).toBeFocused();
});

test('a desk turns pages, finds a name, and switches two kinds off on a slow line', async ({open, server}) => {
  const {admin, send} = await inboxPractice(server);
  for (let number = 0; number < INBOX_PAGE; number++) await send();
  await send({kind: 'callback', patientName: 'Ayşe Yılmaz'});
  const desk = await open.desk('/staff/inbox', {token: admin.token, serviceWorkers: 'block'});
  await button(desk, 'Next page').click();
  await expect(desk.getByRole('article')).toHaveText([/Ayşe Yılmaz/]);
  await button(desk, 'Previous page').click();
  await desk.getByLabel('Find by name').fill('yilmaz');
  await desk.getByRole('button', {name: /^Ayşe Yılmaz.*Callback/}).click();
  await inDialog(desk, 'Done').click();
  await desk.getByRole('menuitem', {name: 'Not reached, should phone us'}).click();
  await expect(desk.getByText('Ayşe Yılmaz: done').first()).toBeVisible();

  await desk.goto('/staff/settings/requests');
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await expect(desk.getByRole('switch')).toHaveCount(4);
  await desk.route(/\/practice$/, route => released.then(() => route.continue()));
  for (const name of ['Referral', 'Sick note']) await desk.getByRole('switch', {name}).click();
  release();
  await expect.poll(async () => (await admin.get('/practice')).requestKinds).toEqual(['prescription', 'callback']);
  await expect(desk.getByRole('switch', {checked: true})).toHaveCount(2);
});

test('a draft outlasts a long absence that was entered after it, also where no hours are set', async ({
  open,
  server,
}) => {
  const {code, queueId, admin} = await inboxPractice(server, []);
  server.clock.advance(3 * HOUR);
  const phone = await open.phone(`/p/${code}/requests/referral`, {movableClock: true});
  await phone.getByLabel('To which specialist').fill('Eye doctor');
  await admin.post('/absences', {queueIds: [queueId], from: '2027-02-01', until: '2027-02-21'});
  await letTimePass(server, [phone], 3 * HOUR);
  await button(phone, 'Keep as draft').click();

  await letTimePass(server, [phone], 21 * DAY);
  await phone.goto(`/p/${code}/requests/referral`);
  await expect(button(phone, 'Deliver when the practice is back')).toBeVisible();
  await expect(phone.getByLabel('To which specialist')).toHaveValue('Eye doctor');
});

test('closed for over 7 days, it names the covering practice and keeps a draft', async ({open, server}) => {
  server.clock.set('2027-02-05T18:00:00Z');
  const {code, queueId, admin} = await inboxPractice(server);
  const away = {queueIds: [queueId], from: '2027-02-08', until: '2027-02-19'};
  await admin.post('/absences', {...away, coverName: 'Praxis Süd', coverPhone: '040 66969 222'});
  const phone = await open.phone(`/p/${code}/prescription`, {movableClock: true});
  await expect(phone.getByText('The practice is closed until Mon 22 Feb, 7:30.')).toBeVisible();
  await expect(phone.getByText(/Praxis Süd/).last()).toBeVisible();
  await phone.getByLabel('Which medicine do you need?').fill('Ibuprofen 400');
  await button(phone, 'Keep as draft').click();

  await letTimePass(server, [phone], 16 * DAY + 14 * HOUR);
  await phone.goto(`/p/${code}/prescription`);
  await expect(phone.getByLabel('Which medicine do you need?')).toHaveValue('Ibuprofen 400');
  await expect(button(phone, 'Send request')).toBeVisible();
});
