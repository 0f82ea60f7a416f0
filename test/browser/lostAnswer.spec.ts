import type {Page} from '@playwright/test';
import {boardOn, practiceWith} from '#test/support/board';
import {expect, test} from '#test/support/browser';
import {askOnScreen, conversation} from '#test/support/chatScreens';
import {button, heading} from '#test/support/locators';

const UNREACHABLE = 'The server cannot be reached';

/** Writes arrive and their answers do not, nor can the app ask about them. Returns the way to mend the line. */
async function loseAnswers(page: Page, path: string) {
  await page.route('**/idempotency-keys?*', route => route.abort());
  await page.route(path, async route => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  return () => page.unrouteAll({behavior: 'ignoreErrors'});
}

test('a lost Call next ends as if answered late, and the next press calls the next patient', async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna', 'Ben', 'Cem');
  const desk = boardOn(await open.desk('/staff/board', {token}));
  const mend = await loseAnswers(desk.page, '**/call-next');
  await desk.callNext();
  await expect(desk.page.getByText(UNREACHABLE)).toBeVisible();
  await mend();
  await expect(button(desk.page, /^Undo: A01 Anna called/)).toBeVisible();
  await expect(desk.page.getByText(UNREACHABLE)).toBeHidden();
  await desk.shows('called-A01 waiting-A02 waiting-A03');
  await desk.callNext();
  await desk.shows('called-A01 called-A02 waiting-A03');
});

test('after a lost join, My wait shows the one ticket and no error', async ({server, open}) => {
  const {code, admin} = await server.createPractice();
  const page = await open.phone(`/p/${code}`);
  const mend = await loseAnswers(page, '**/tickets');
  await button(page, 'Join queue').click();
  await page.getByLabel('What is your name?').fill('Anna Berg');
  await button(page, 'Join queue').click();
  await expect(page.getByText(UNREACHABLE).first()).toBeVisible();
  await mend();
  await expect(heading(page, 'My wait')).toBeVisible();
  await expect(page.getByText(UNREACHABLE)).toHaveCount(0);
  expect((await admin.get('/board')).queues[0].waiting).toHaveLength(1);
});

test('a prescription request arrives once after a lost answer and a reload, and again when asked anew', async ({
  server,
  open,
}) => {
  const {code, admin} = await server.createPractice();
  const page = await open.phone(`/p/${code}/prescription`);
  const mend = await loseAnswers(page, '**/requests');
  await askOnScreen(page, 'Ibuprofen');
  await expect(page.getByText(UNREACHABLE).first()).toBeVisible();
  await page.reload();
  await mend();
  await expect(page.getByText('Your prescriptions')).toBeVisible();
  await button(page, 'Continue your draft').click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Your request has been sent.')).toBeVisible();
  expect((await admin.get('/prescriptions')).items).toHaveLength(1);

  await button(page, 'Ask for another').click();
  await askOnScreen(page, 'Ibuprofen');
  await expect.poll(async () => (await admin.get('/prescriptions')).items).toHaveLength(2);
});

test('a staff reply arrives once after a lost answer and a reload', async ({server, open}) => {
  const {code, admin} = await server.createPractice();
  await server.patient().post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Hallo'});
  const [{id}] = (await admin.get('/threads')).items;
  const page = await open.desk(`/staff/chat/${id}`, {token: admin.token});
  const reply = page.getByLabel('Your reply');
  const mend = await loseAnswers(page, '**/messages');
  await reply.fill('Guten Tag');
  await button(page, 'Send').click();
  await expect(page.getByText(UNREACHABLE).first()).toBeVisible();
  await page.reload();
  await mend();
  await expect(reply).toHaveValue('Guten Tag');
  await button(page, 'Send').click();
  await expect(reply).toHaveValue('');
  await expect(conversation(page).getByText('Guten Tag')).toHaveCount(1);
  expect((await admin.get(`/threads/${id}/messages`)).items).toHaveLength(2);
});

test('a lost answer leaves nothing on the next practice, and is not asked about there', async ({server, open}) => {
  const {token, admin} = await practiceWith(server, 'Anna', 'Ben');
  await admin.post('/practices', {name: 'Praxis Süd', country: 'DE', city: 'Ulm'});
  const desk = boardOn(await open.desk('/staff/board', {token, movableClock: true}));
  const {page} = desk;
  const broken = {status: 500, json: {code: 'server_error'}};
  let questions = 0;
  await page.route('**/idempotency-keys?*', route => (questions++, route.fulfill(broken)));
  await page.route('**/call-next', route => route.fetch().then(() => route.fulfill(broken)));
  await desk.callNext();
  await expect(page.getByText('Something went wrong on our side')).toBeVisible();

  await page.getByRole('main').getByText('Praxis Nord').click();
  await page.getByRole('menuitem', {name: 'Praxis Süd'}).click();
  await expect(page.getByRole('main').getByText('Nobody waits').first()).toBeVisible();
  const questionsBefore = questions;
  await page.clock.runFor(10_000);
  await expect(page.getByText(/Anna|Something went wrong/)).toHaveCount(0);
  expect(questions).toBe(questionsBefore);
});
