import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Page} from '@playwright/test';
import {openCalendar} from '#test/support/appointments';
import {copiedOn, expect, expectAccessible, test} from '#test/support/browser';
import {csvOf, sample} from '#test/support/imports';
import {button, inDialog} from '#test/support/locators';

const CLIPBOARD = {permissions: ['clipboard-read', 'clipboard-write']};

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

test('the desk imports a calendar, corrects a table, exports, and takes an import back', async ({server, open}) => {
  const {admin, addQueue} = await server.createPractice();
  await addQueue('Dr. Probe');
  const names = async () => (await admin.get('/bookings')).items.map(({name}) => name);
  const page = await open.desk('/staff/settings/import', {token: admin.token});

  await choose(page, 'Kalender.ics', sample('google-style.ics'));
  await expect(page.getByRole('list', {name: 'Cancelled or moved (1)'})).toContainText('Dörte Absageprobe');
  await expectAccessible(page);
  await button(page, 'Import 4 appointments').click();
  await expect(page.getByText('4 appointments imported')).toBeVisible();
  await button(page, 'Show in the calendar').click();
  await expect(button(page, /Sören Müster/)).toBeVisible();

  await page.goto('/staff/settings/import');
  await choose(
    page,
    'Termine.csv',
    csvOf('Datum;Zeit;Wer;Arzt', '03/04/2027;8:07;Eva Roth;Labor', '03/04/2027;früh;Mia;Labor'),
  );
  await expect(page.getByText('Say which columns hold the date, the start and the name.')).toBeVisible();
  await page.getByRole('combobox', {name: 'Wer'}).selectOption({label: 'Name, as written'});
  await page.getByRole('radio', {name: /^The month/}).click();
  await expect(page.getByRole('list', {name: 'Unreadable (1)'})).toContainText('No such time: früh');
  await expect(page.getByText('First say whose appointments they are.')).toBeVisible();
  await page.getByRole('combobox', {name: 'Labor'}).selectOption({label: 'Dr. Probe'});
  const start = button(page, 'Import 1 appointment');
  await expect(start).not.toHaveAttribute('aria-busy', 'true');
  await start.click();
  await expect(page.getByText('1 appointment imported')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Table (CSV)').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('04.03.2027;08:07;15;Dr. Probe;Eva Roth');

  await button(page, /^Take back/)
    .last()
    .click();
  await inDialog(page, 'Take back').click();
  await expect(page.getByText('Taken back: 4 removed')).toBeVisible();
  expect(await names()).toEqual(['Eva Roth']);
});

test('the desk copies an online booking and its cancellation to its other calendar', async ({server, open}) => {
  const {admin, addSlots, book} = await openCalendar(server);
  await admin.put('/second-calendar', {isOn: true});
  const booking = await book((await addSlots())[0], {reason: 'Husten'});
  const page = await open.desk('/staff/appointments', {token: admin.token, ...CLIPBOARD});
  await button(page, 'Copy over').click();
  await button(page, /^Copy: /).click();
  await expect.poll(() => copiedOn(page)).toMatch(/^Tue, 2 Feb 2027, 09:00 · 15 min · .*\nAyşe Yılmaz\nHusten$/);
  await button(page, /^Done: /).click();
  await expect(page.getByText('Nothing to copy over')).toBeVisible();

  await booking.device.delete(booking.path);
  await expect(page.getByRole('dialog')).toContainText('Cancelled: take it out');
  await expect(page.getByRole('dialog')).not.toContainText('Yılmaz');
});

test("the copied HTML works on a practice's website that runs no script", async ({server, open}) => {
  const {admin, code} = await server.createPractice();
  const page = await open.desk('/staff/settings/website', {token: admin.token, ...CLIPBOARD});
  const snippets: string[] = [];
  for (const name of ['Join the queue', 'Book an appointment', 'Send a request', 'The present wait']) {
    await button(page, `Copy as HTML: ${name}`).click();
    await expect.poll(() => copiedOn(page)).toContain(name);
    snippets.push(await copiedOn(page));
  }

  const host = createServer((_, response) => response.setHeader('content-type', 'text/html').end(snippets.join('')));
  await once(host.listen(0, '127.0.0.1').unref(), 'listening');
  const website = await open.desk(`http://localhost:${(host.address() as AddressInfo).port}`, {
    javaScriptEnabled: false,
  });
  host.close();
  const picture = website.getByRole('img', {name: 'The present wait'});
  await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(300);
  expect(await website.context().cookies()).toEqual([]);
  const links = await website.getByRole('link').evaluateAll(all => all.map(link => link.getAttribute('href')));
  expect(links).toEqual(['/join', '/book', '/requests', ''].map(path => `${server.url}/p/${code}${path}`));
});
