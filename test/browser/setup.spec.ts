import {readFile} from 'node:fs/promises';
import {words} from '#common/i18n/en';
import {copiedOn, expect, expectAccessible, test} from '#test/support/browser';
import {readPdf} from '#test/support/pdf';

test("the checklist takes an owner from a new practice's board to the poster", async ({server, open}) => {
  const {admin, code} = await server.createPractice();
  const link = `${server.url}/p/${code}`;
  const desk = await open.desk('/staff/board', {
    token: admin.token,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await desk.getByRole('button', {name: 'Finish setting up'}).click();
  await expect(desk.getByRole('heading', {name: '0 of 5 steps done'})).toBeVisible();
  await expectAccessible(desk);

  await desk.getByRole('button', {name: 'Add your rooms'}).click();
  await expect(desk).toHaveURL(/settings\/rooms/);
  await admin.post('/rooms', {name: 'Raum 1'});
  await desk.getByRole('button', {name: 'Back'}).click();
  await expect(desk.getByRole('heading', {name: '1 of 5 steps done'})).toBeVisible();

  await desk.evaluate(() => {
    window.open = () => {
      throw new Error('Not allowed here');
    };
  });
  await desk.getByRole('button', {name: 'Print poster'}).click();
  await expect(desk.getByText(words.problems.unknown)).toBeVisible();
  expect((await admin.get('/setup')).steps.poster).toBe(false);

  await desk.getByLabel('Language of the poster').selectOption('de');
  const saved = desk.waitForEvent('download');
  await desk.getByRole('button', {name: 'Save as PDF'}).click();
  const poster = await readPdf(await readFile(await (await saved).path()));
  expect(poster).toMatchObject({link, text: expect.stringContaining('Warten Sie, wo Sie möchten.')});
  await expect(desk.getByRole('heading', {name: '2 of 5 steps done'})).toBeVisible();

  await desk.getByRole('button', {name: 'Copy link'}).click();
  await expect.poll(() => copiedOn(desk)).toBe(link);
  await desk.getByRole('button', {name: 'Go to the queue board'}).click();
  await expect(desk.getByText('No patients waiting')).toBeVisible();
  await expect(desk.getByRole('button', {name: 'Finish setting up'})).toBeHidden();
});

test('a poster that points to this computer says why no phone can open it', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings/setup', {token: admin.token});
  await expect(page.getByText(/It points to 127\.0\.0\.1/)).toBeVisible();
  await expect(page.getByText(/sets PUBLIC_URL/)).toBeVisible();
  await expect(page.getByText('Try it now')).toBeHidden();
});
