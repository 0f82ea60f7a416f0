import sharp from 'sharp';
import {expect, expectAccessible, test} from '#test/support/browser';

async function choose(page, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a picture'}).click();
  await (await chooser).setFiles({name, mimeType, buffer});
}

test('a logo is cropped and a colour previewed, and the patient sees both at once', async ({open, server}) => {
  const {admin, code} = await server.createPractice();
  const phone = await open.phone(`/p/${code}`);
  const desk = await open.desk('/staff/settings/branding', {token: admin.token});

  await choose(
    desk,
    'logo.svg',
    'image/svg+xml',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"/>'),
  );
  await expect(desk.getByRole('alert')).toContainText('This picture shows nothing');
  await choose(desk, 'logo.png', 'image/png', Buffer.from('only text'));
  await expect(desk.getByRole('alert')).toContainText('not a picture');
  await choose(desk, 'logo.png', 'image/png', Buffer.alloc(11e6));
  await expect(desk.getByRole('alert')).toContainText('over 10 MB');

  await choose(
    desk,
    'logo.png',
    'image/png',
    await sharp({create: {width: 1200, height: 600, channels: 3, background: 'teal'}})
      .png()
      .toBuffer(),
  );
  await expect(desk.getByRole('application')).toBeVisible();
  await desk.getByRole('radio', {name: 'Square'}).click();
  await expectAccessible(desk);
  await desk.getByRole('button', {name: 'Use as logo'}).click();
  const logo = phone.locator('img[src*="/logos/"]');
  await expect
    .poll(() => logo.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([384, 384]);

  const wide = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 10"><rect width="30" height="10"/></svg>';
  await choose(desk, 'logo.svg', 'image/svg+xml', Buffer.from(wide));
  await expect.poll(async () => logo.boundingBox().then(box => box && box.width / box.height)).toBeGreaterThan(2.9);

  const colorOf = page =>
    page
      .getByText('Join queue', {exact: true})
      .evaluate(text => getComputedStyle(text.closest('[role=button]')).backgroundColor);
  const before = await colorOf(phone);
  await desk.getByLabel('Or enter a colour code').fill('ff0');
  await expect.poll(() => colorOf(desk)).not.toBe(before);
  const previewed = await colorOf(desk);
  expect(await colorOf(phone)).toBe(before);
  await desk.getByRole('button', {name: 'Save colour'}).click();
  await expect.poll(() => colorOf(phone)).toBe(previewed);
  await expectAccessible(desk);
});
