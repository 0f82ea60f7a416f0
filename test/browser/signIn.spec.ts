import type {Page} from '@playwright/test';
import {STEP, totpAt, turnOnSecondFactor} from '#test/support/authenticator';
import {expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {button, heading, inDialog} from '#test/support/locators';
import type {TestServer} from '#test/support/server';

async function typeAndEnter(page: Page, label: string, text: string) {
  await page.getByLabel(label).fill(text);
  await page.keyboard.press('Enter');
}

async function signIn(page: Page, server: TestServer, email: string) {
  await typeAndEnter(page, 'Email address', email);
  await typeAndEnter(page, 'Code from the email', await server.mailbox.takeCode(email));
}

async function setUpOnScreen(page: Page, server: TestServer) {
  const secret = (await page.getByTestId('second-factor-key').textContent()).replaceAll(' ', '');
  await expectAccessible(page);
  await typeAndEnter(page, '6-digit code', totpAt(secret, server.clock.now()));
  const recoveryCodes = (await page.getByTestId('recovery-codes').textContent()).split('\n');
  await expectAccessible(page);
  await button(page, 'I have saved them').click();
  return {secret, recoveryCodes};
}

test('staff sign in as they type and paste, land on the page they asked for, and sign out', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings/account');
  await typeAndEnter(page, 'Email address', 'nobody');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await expectAccessible(page);
  await typeAndEnter(page, 'Email address', ` ${admin.email.toUpperCase()} `);
  const code = await server.mailbox.takeCode(admin.email);

  await typeAndEnter(page, 'Code from the email', code === '00000000' ? '00000001' : '00000000');
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', {name: 'This is the practice’s computer'}).click();
  await typeAndEnter(page, 'Code from the email', `${code.slice(0, 4)} ${code.slice(4)}\n`);

  await expect(heading(page, 'Account')).toBeVisible();
  await expectAccessible(page);
  const sessions = async () => (await admin.get('/account/sessions')).items;
  expect((await sessions())[0]).toMatchObject({trusted: true, device: expect.stringContaining('Chrome')});
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(sessions).toHaveLength(1);
  await expect(page.getByText('Your session ran out')).toBeHidden();
});

test('a patient who opens Sign in by mistake has a way back', async ({open}) => {
  const page = await open.phone('/');
  await page.getByText('Sign in for practice staff').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Find practice')).toBeVisible();
});

test('a second factor is set up, asked for at sign-in, and turned off with a fresh code', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const desk = await open.desk('/staff/settings/security', {token: admin.token});
  await button(desk, 'Set up second factor').click();
  const {secret, recoveryCodes} = await setUpOnScreen(desk, server);
  await expect(desk.getByText('10 recovery codes left')).toBeVisible();
  await expect(desk.getByText('Second factor turned on')).toBeVisible();
  await expectAccessible(desk);

  const phone = await open.phone('/staff/settings');
  await signIn(phone, server, admin.email);
  await expect(heading(phone, 'One more step')).toBeVisible();
  await expectAccessible(phone);
  await typeAndEnter(phone, 'Code from your authenticator app', recoveryCodes[0]);
  await expect(heading(phone, 'Settings')).toBeVisible();

  server.clock.advance(20 * STEP);
  await button(desk, 'Turn off').click();
  await desk.getByRole('dialog').getByRole('button', {name: 'Turn off'}).click();
  await typeAndEnter(desk, 'Code from your authenticator app', totpAt(secret, server.clock.now()));
  await expect(button(desk, 'Set up second factor')).toBeVisible();
});

test('once an admin requires it, an open screen asks for a second factor and then goes on, live', async ({
  server,
  open,
}) => {
  const {admin, addStaff} = await server.createPractice();
  await turnOnSecondFactor(server, admin);
  const phone = await open.desk('/staff/settings', {...PHONE, token: (await addStaff()).token});
  await expect(heading(phone, 'Settings')).toBeVisible();

  const desk = await open.desk('/staff/settings/security', {token: admin.token});
  await desk.getByRole('switch', {name: 'Require it of the whole team'}).click();
  await button(desk, 'Require it').click();
  await setUpOnScreen(phone, server);

  await phone.getByRole('tab', {name: 'Settings'}).click();
  await admin.patch('/practice', {name: 'Praxis am Hafen'});
  await expect(phone.getByText(/^Praxis am Hafen ·/)).toBeVisible();
});

test('signing another device out takes it to Sign in at once', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const laptop = await open.desk('/staff/settings', {token: (await server.signIn(admin.email)).token});
  await expect(heading(laptop, 'Settings')).toBeVisible();
  const desk = await open.desk('/staff/settings/security', {token: admin.token});
  await button(desk, 'Sign out: Unknown device').click();
  await button(desk, 'Sign out').click();
  await expect(heading(laptop, 'Sign in')).toBeVisible();
  await expect(laptop.getByText('was ended from another device')).toBeVisible();
  await expect(button(desk, 'Sign out: Unknown device')).toBeHidden();
});

/** The server gets the next request, and the browser no answer. */
const loseAnswer = (page: Page, path: string) =>
  page.route(path, route => route.fetch().then(() => route.abort()), {times: 1});

test('the mailed code survives a reload and lost answers, and so does the second factor', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const {nextCode} = await turnOnSecondFactor(server, admin);
  const page = await open.desk('/staff/settings');
  await loseAnswer(page, '/auth/code');
  await typeAndEnter(page, 'Email address', admin.email);
  const code = await server.mailbox.takeCode(admin.email);
  await expect(page.getByText(`We sent a code to ${admin.email}`)).toBeVisible();

  await page.reload();
  await loseAnswer(page, '/auth/verify');
  await typeAndEnter(page, 'Code from the email', code);
  await loseAnswer(page, '/auth/second-factor');
  await typeAndEnter(page, 'Code from your authenticator app', nextCode());
  await expect(heading(page, 'Settings')).toBeVisible();
  expect((await admin.get('/account/sessions')).items).toHaveLength(2);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(admin.email);
});

test('a refused mail is not called sent, and an email that is guessed at signs in with a long code', async ({
  server,
  open,
}) => {
  const [typo, email] = ['emfpang@praxis.example', 'empfang@praxis.example'];
  server.mailbox.refusing.set(typo, 550);
  for (let guess = 0; guess < 20; guess++) {
    if (guess % 5 === 0) await server.nobody.post('/auth/code', {email}).then(() => server.mailbox.takeCode(email));
    await server.nobody.request('POST', '/auth/verify', {email, code: '1'});
  }
  const page = await open.phone('/staff');
  await typeAndEnter(page, 'Email address', typo);
  await expect(heading(page, 'No code was sent')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change address').click();
  await expect(page.getByLabel('Email address')).toHaveValue(typo);

  await typeAndEnter(page, 'Email address', email);
  const code = await server.mailbox.takeCode(email);
  expect(code).toHaveLength(20);
  await typeAndEnter(page, 'Code from the email', code);
  await expect(page.getByLabel('Practice name')).toBeVisible();
});

test('a required second factor can be set up from either of two devices', async ({server, open}) => {
  const {admin, addStaff} = await server.createPractice();
  await turnOnSecondFactor(server, admin);
  await admin.put('/practice/second-factor', {required: true});
  const staff = await addStaff();
  const desk = await open.desk('/staff/settings', {token: staff.token});
  const key = await desk.getByTestId('second-factor-key').textContent();
  const tablet = await open.desk('/staff/settings', {token: (await server.signIn(staff.email)).token});
  await expect(tablet.getByTestId('second-factor-key')).toHaveText(key);

  const codeAt = (steps: number) => totpAt(key.replaceAll(' ', ''), server.clock.now() + steps * STEP);
  await typeAndEnter(desk, '6-digit code', codeAt(0));
  await button(desk, 'I have saved them').click();
  await typeAndEnter(tablet, '6-digit code', codeAt(1));
  for (const page of [desk, tablet]) await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
});

test('recovery codes do not go on Escape, Back or a reload without a question', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings', {token: admin.token});
  await page.getByRole('button', {name: /^Security/}).click();
  await button(page, 'Set up second factor').click();
  const secret = (await page.getByTestId('second-factor-key').textContent()).replaceAll(' ', '');
  await typeAndEnter(page, '6-digit code', totpAt(secret, server.clock.now()));
  const codes = page.getByTestId('recovery-codes');
  await expect(codes).toBeVisible();

  for (const leave of [() => page.keyboard.press('Escape'), () => page.evaluate(() => history.back())]) {
    await leave();
    await expect(heading(page, 'Close without saving the codes?')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(heading(page, 'Close without saving the codes?')).toBeHidden();
    await expect(codes).toBeVisible();
    await expect(page).toHaveURL(/security$/);
  }
  const asked = page.waitForEvent('dialog').then(dialog => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');
  await expect(codes).toBeVisible();

  await page.keyboard.press('Escape');
  await inDialog(page, 'Close anyway').click();
  await expect(codes).toBeHidden();
});

test('an invitation that was refused says so, and is sent again', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const email = 'mia@praxis.example';
  server.mailbox.refusing.set(email, 550);
  const page = await open.desk('/staff/settings/team', {token: admin.token});
  await typeAndEnter(page, 'Email address', email);
  await expect(page.getByText('Email refused: check the address')).toBeVisible();
  await expectAccessible(page);

  server.mailbox.refusing.clear();
  await button(page, `Send again: ${email}`).click();
  await expect(page.getByText('Valid until 15 Feb 2027')).toBeVisible();
  await server.mailbox.take(email);
});
