import {encode} from 'uqr';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';

const heading = (page, name) => page.getByRole('heading', {name, level: 1});

test('a code works as people type it, and the practice is saved', async ({open, server}) => {
  const {code} = await server.createPractice();
  const page = await open.phone('/');
  const field = page.getByLabel('What is your practice code?');
  const [first, second] = [code.slice(0, 3), code.slice(3)];
  for (const typed of [`${first} ${second}`.toLowerCase(), `${first}-${second}`, `${server.url}/p/${code}`]) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(heading(page, 'Praxis Nord')).toBeFocused();
    await expect(page).toHaveURL(`/p/${code}`);
    await page.goBack();
  }
  await page.reload();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Remove Praxis Nord').click();
  await expect(page.getByRole('listitem')).toHaveCount(0);
  await button(page, 'Undo').click();
  await button(page, 'Praxis Nord Hamburg').click();
  await expect(page).toHaveTitle(/^Praxis Nord/);
});

test('a wrong code says how to mend it, takes focus and stays', async ({open}) => {
  const page = await open.phone('/');
  const field = page.getByLabel('What is your practice code?');
  for (const [typed, error] of [
    ['K7M', /Enter the 6 letters and digits/],
    ['K7M 2PX', /Practice not found/],
  ] as const) {
    await field.fill(typed);
    await button(page, 'Continue').click();
    await expect(field).toHaveAccessibleDescription(error);
    await expect(field).toBeFocused();
    await expect(field).toHaveValue(typed);
  }
  await expectAccessible(page);

  await page.goto('/p/K7M2PX/join');
  await expect(heading(page, 'Practice not found')).toBeVisible();
  await button(page, 'Enter a code').click();
  await expect(heading(page, 'Find practice')).toBeVisible();
});

test('without a camera, scanning hands over to typing', async ({open}) => {
  const page = await open.phone('/');
  await button(page, 'Scan QR code').click();
  await expect(page.getByText('The camera cannot be used')).toBeVisible();
  await expect(page.getByLabel('What is your practice code?')).toBeFocused();
});

test('from the link to a place: a name and three taps, and a returning patient types nothing', async ({
  open,
  server,
}) => {
  const {code, admin} = await practiceWithQueue(server, 1);
  await admin.post('/queues', {name: 'Labor'});
  const page = await open.phone(`/p/${code}`);
  const taps = async (name?: string) => {
    await page.evaluate("taps = 0; addEventListener('touchstart', () => taps++, true)");
    await button(page, 'Join queue').tap();
    if (name) {
      await expect(page.getByLabel('What is your name?')).toBeFocused();
      await page.keyboard.type(name);
    }
    await page.getByRole('radio', {name: 'Labor'}).tap();
    await button(page, 'Join queue').tap();
    await expect(page.getByRole('main').getByText('You are next')).toBeVisible();
    expect(await page.evaluate('taps')).toBe(3);
  };
  await taps("Zoë D'Angelo-Weiß");
  await button(page, 'Leave').tap();
  await button(page, 'Leave the queue').tap();
  await expect(page.getByText('You have left the queue')).toBeVisible();

  await page.goto(`/p/${code}`);
  await taps();
  const {items} = await admin.get('/tickets');
  const own = items.filter(ticket => ticket.patientName === "Zoë D'Angelo-Weiß");
  expect(own.map(ticket => ticket.state).sort()).toEqual(['left', 'waiting']);
});

test('joining by keyboard: errors stand beside their fields, and nothing typed is lost', async ({open, server}) => {
  const {code, admin} = await practiceWithQueue(server, 0);
  const page = await open.desk(`/p/${code.toLowerCase()}/join`);
  const name = page.getByLabel('What is your name?');
  const travel = page.getByLabel('How many minutes');
  await button(page, 'Join queue').press('Enter');
  await expect(name).toBeFocused();
  await expect(name).toHaveAccessibleDescription(/Enter your name/);

  await page.keyboard.type('Mia & Ben <Kind>');
  for (const reason of await page.getByRole('checkbox').all()) {
    await page.keyboard.press('Tab');
    await expect(reason).toBeFocused();
  }
  await page.keyboard.press('Tab');
  await page.keyboard.type('181');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowRight');
  await button(page, 'Join queue').press('Enter');
  await expect(travel).toBeFocused();
  await expect(travel).toHaveAccessibleDescription(/Enter 180 or less/);
  await expectAccessible(page);

  await travel.fill('15 min');
  await travel.press('Enter');
  await expect(heading(page, 'My wait')).toBeVisible();
  expect((await admin.get('/tickets')).items).toMatchObject([
    {patientName: 'Mia & Ben <Kind>', persons: 2, travelMinutes: 15},
  ]);

  await button(page, 'Back').press('Enter');
  await expect(heading(page, 'Praxis Nord')).toBeVisible();
  await expect(button(page, 'My wait')).toBeVisible();
  await expect(button(page, 'Join queue')).toHaveCount(0);
});

test('a closed queue hides Join and says when it opens', async ({open, server}) => {
  const {code, admin, queueId} = await practiceWithQueue(server, 2);
  const page = await open.phone(`/p/${code}`, {timezoneId: 'Europe/Istanbul'});
  await expect(page.getByText('2 waiting, about 24 min')).toBeVisible();

  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 2, from: '08:00', until: '12:00'}], earlyJoinMinutes: 0});
  await expect(page.getByText('Open again tomorrow from 8:00')).toBeVisible();
  await expect(button(page, 'Join queue')).toHaveCount(0);
  await expect(page.getByRole('link', {name: 'Emergency 112'})).toHaveAttribute('href', 'tel:112');
  await expectAccessible(page);
});

test('a queue that closes while the name is typed puts the patient into no other', async ({open, server}) => {
  const {code, admin, queueId} = await practiceWithQueue(server, 0);
  await admin.post('/queues', {name: 'Labor'});
  const page = await open.phone(`/p/${code}/join?queueId=${queueId}`);
  await page.getByLabel('What is your name?').fill('Anna Berg');
  await admin.patch(`/queues/${queueId}`, {open: false});
  await expect(page.getByRole('radio')).toHaveCount(1 + 4);

  await button(page, 'Join queue').click();
  await expect(page.getByText('Choose a queue.')).toBeVisible();
  expect((await admin.get('/tickets')).items).toEqual([]);
});

test('nobody is sent to a locked door', async ({open, server}) => {
  const {code} = await server.createPractice();
  server.clock.advance(3 * 3600_000);
  const page = await open.phone(`/p/${code}`);
  await expect(page.getByText('The practice is not calling patients right now')).toBeVisible();
  await joinOnScreen(page, 'Anna Berg', '10');
  await expect(page.getByText('The practice is not calling patients right now')).toBeVisible();
  await expect(page.getByText('check with the practice before you set off')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'My wait')).toBeVisible();
  await expect(page.getByText('The practice is not calling patients right now')).toBeVisible();
});

test("a walk-in's slip attaches one phone", async ({open, server}) => {
  const {code, walkIns} = await practiceWithQueue(server, 2);
  const link = `/p/${code}/claim/${walkIns[1].claimToken}`;
  const page = await open.phone(link);
  await expect(button(page, 'Show my wait')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show my wait').click();
  await expect(page.getByText('1 ahead, about 12 min')).toBeVisible();
  await page.goto(link);
  await expect(page.getByText(`Your number ${walkIns[1].number}`)).toBeVisible();

  const other = await open.phone(link);
  await button(other, 'Show my wait').click();
  await expect(other.getByText('This code has been used')).toBeVisible();
});

test('the language is named in itself, and stays', async ({open, server}) => {
  const {code} = await practiceWithQueue(server, 3, {country: 'CH', city: 'Bern'});
  const page = await open.phone(`/p/${code}`, {locale: 'de-CH'});
  await expect(page.getByText('3 warten, etwa 36 Min.')).toBeVisible();
  await expect(page.getByRole('link', {name: 'Notruf 144'})).toBeVisible();
  await button(page, 'Sprache: Deutsch').click();
  await expect(button(page, 'Schliessen')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('menuitem', {name: 'Українська'}).click();
  await expect(button(page, 'Стати в чергу')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Стати в чергу')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'uk');
});

test("scanning a slip leads to its ticket, and another site's code leads nowhere", async ({open, server}) => {
  const {code, walkIns} = await practiceWithQueue(server, 1);
  const page = await open.phone('/');
  // The camera is a canvas, on which the test holds up a code.
  const canvas = await page.evaluateHandle(() => {
    const picture = Object.assign(document.createElement('canvas'), {width: 640, height: 640});
    const pen = picture.getContext('2d');
    setInterval(() => pen.drawImage(picture, 0, 0), 50);
    navigator.mediaDevices.getUserMedia = async () => picture.captureStream();
    return picture;
  });
  const holdUp = (text: string) =>
    canvas.evaluate((picture, rows) => {
      const pen = picture.getContext('2d');
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, 640, 640);
      pen.fillStyle = 'black';
      rows.forEach((row, y) => row.forEach((dark, x) => dark && pen.fillRect(40 + x * 10, 40 + y * 10, 10, 10)));
    }, encode(text).data);

  await holdUp(`https://sticker.example/p/${code}`);
  await button(page, 'Scan QR code').click();
  await expect(page.getByText("This is not a practice's code")).toBeVisible();
  await expectAccessible(page);
  await holdUp(`${server.url}/p/${code}/claim/${walkIns[0].claimToken}`);
  await button(page, 'Show my wait').click();
  await expect(page.getByText(`Your number ${walkIns[0].number}`)).toBeVisible();
});

test('a menu works by keyboard, and gives the focus back', async ({open}) => {
  const page = await open.desk('/');
  await button(page, 'Language: English').press('Enter');
  await expect(page.getByRole('menuitem', {name: 'English'})).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Langue: Français')).toBeFocused();
  await expect(page).toHaveTitle(/^Trouver un cabinet/);
});
