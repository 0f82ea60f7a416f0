import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {renderSVG} from 'uqr';
import {expect, test as base} from '#test/support/browser';
import {startTestServer} from '#test/support/server';
import {launchOptions} from '../../scripts/chromium.cjs';

const LINK = 'https://praxis.example/p/K7M2PX';

// The real server serves the workbench, so that its content security policy applies.
const test = base.extend<object, {folder: string}>({
  folder: [
    async ({browserName}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), `workbench-${browserName}-`));
      const {build} = await import('vite');
      const [configFile, root] = [resolve('web/vite.config.mts'), resolve('test/browser/workbench')];
      await build({configFile, root, logLevel: 'error', build: {outDir: join(folder, 'web')}});
      await provide(folder);
      rmSync(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],
  async server({folder}, provide) {
    const server = await startTestServer({webRoot: join(folder, 'web')});
    await provide(server);
    await server.close();
  },
});

const seen = (page: Page) => expect.poll(() => page.evaluate('seen'));

test('the scanner reads a code from the camera, and switches the camera off afterwards', async ({
  playwright,
  server,
  folder,
}) => {
  const film = join(folder, 'camera.mjpeg');
  await sharp(Buffer.from(renderSVG(LINK, {border: 8})))
    .resize(640, 480, {fit: 'contain', background: 'gray'})
    .jpeg()
    .toFile(film);
  const options = launchOptions();
  const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
  const browser = await playwright.chromium.launch({...options, args: [...options.args, ...camera]});
  try {
    const page = await browser.newPage({permissions: ['camera']});
    await page.goto(server.url);
    await page.evaluate('showScanner()');
    await seen(page).toEqual([LINK]);

    const stream = await page
      .locator('video')
      .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
    await page.evaluate('hideScanner()');
    await expect.poll(() => stream.evaluate(({active}) => active)).toBe(false);
    await seen(page).toEqual([LINK]);
  } finally {
    await browser.close();
  }
});

test('without a camera that it may use, the scanner hands over to typing', async ({open}) => {
  const page = await open.phone('/', {permissions: []});
  await page.evaluate('showScanner()');
  await seen(page).toEqual(['unavailable']);
});

test('a printed page holds the document alone, with names as text, and leaves nothing behind', async ({open}) => {
  const page = await open.desk('/');
  const paper = {title: 'Mia & Ben <Kind>', sections: [{heading: 'Name', lines: ['<img src=x>', 'Олена Коваленко']}]};
  // The print dialog is not part of the page.
  await page.evaluate(
    `print = () => seen.push('printed'); root.append('The board'); printDocument(${JSON.stringify(paper)})`,
  );
  await seen(page).toEqual(['printed']);
  const shown = async () => (await page.locator('body').innerText()).split(/\n+/);
  expect(await shown()).toEqual(['The board']);

  await page.emulateMedia({media: 'print'});
  expect(await shown()).toEqual(['Mia & Ben <Kind>', 'Name', '<img src=x>', 'Олена Коваленко']);

  await page.evaluate(`dispatchEvent(new Event('afterprint'))`);
  expect(await shown()).toEqual(['The board']);
  await expect(page.locator('article')).toHaveCount(0);
});

test('a file is saved under its name, byte for byte', async ({open}) => {
  const page = await open.desk('/');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(`saveFile({name: 'visit.ics', type: 'text/calendar', bytes: Uint8Array.of(0, 200, 255).buffer})`),
  ]);
  expect(download.suggestedFilename()).toBe('visit.ics');
  expect([...readFileSync(await download.path())]).toEqual([0, 200, 255]);
});

test('two announcements in a row are both made, in order', async ({open}) => {
  const page = await open.phone('/');
  await page.evaluate(`tellScreenReader('A12 to Raum 1', 'assertive'); tellScreenReader('B04 to Raum 3', 'assertive')`);
  await expect(page.locator('[aria-live=assertive] p')).toHaveText(['A12 to Raum 1', 'B04 to Raum 3']);
});

test('the network is reported at once and on each change', async ({open}) => {
  const page = await open.phone('/');
  await page.evaluate('void watchNetwork()');
  await page.context().setOffline(true);
  await seen(page).toEqual([true, false]);
  await page.context().setOffline(false);
  await seen(page).toEqual([true, false, true]);
});
