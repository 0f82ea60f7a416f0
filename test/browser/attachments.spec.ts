import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {HOUR, RETENTION} from '#common/domain/time';
import {EVERY_DAY} from '#test/support/appointments';
import {expect, expectAccessible, test} from '#test/support/browser';
import {CAMERA, heicPhoto, lookAt, pdfOf, phonePhoto} from '#test/support/files';
import {button} from '#test/support/locators';
import {readPdf} from '#test/support/pdf';

const OPEN_DAILY = {
  hours: EVERY_DAY.map(weekday => ({weekday, from: '08:00', until: '18:00'})),
  earlyJoinMinutes: 0,
  autoClose: true,
};

async function choose(page: Page, label: string, ...files: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(
    files.map((buffer, index) => ({name: `IMG_${index}`, mimeType: 'application/octet-stream', buffer})),
  );
}

const filesOnDevice = (page: Page) => page.evaluate(async () => (await (await caches.open('files')).keys()).length);

test('a consent form is built, and filled in with photos, a PDF and a signature', async ({open, server}) => {
  const {admin, code} = await server.createPractice();
  await admin.put('/hours', OPEN_DAILY);
  const desk = await open.desk('/staff/settings/forms', {token: admin.token});
  await desk.getByRole('button', {name: /^Consent/}).click();
  const question = (number: number) => desk.getByRole('group', {name: `Question ${number}`, exact: true});
  async function addQuestion(number: number, label: string, type: string) {
    await button(desk, 'Add a question').click();
    await question(number).getByRole('textbox').fill(label);
    await desk.getByLabel(`Kind of answer to question ${number}`).selectOption({label: type});
  }
  await addQuestion(8, 'How are you insured?', 'One choice');
  await question(8).getByLabel('Answer 1', {exact: true}).fill('Privately');
  await addQuestion(9, 'A photo of your card', 'Photo or PDF');
  await question(9)
    .getByLabel('When is it shown?')
    .selectOption({label: 'Depending on question 8: How are you insured?'});
  await desk.getByRole('switch', {name: /^Published/}).click();
  await button(desk, 'Save').click();
  await expect(question(8).getByLabel('Answer 2', {exact: true})).toBeFocused();
  await desk.keyboard.type('By law');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(button(desk, 'Unpublish: Consent')).toBeVisible();

  const phone = await open.phone(`/p/${code}/forms`);
  // A request's `postDataBuffer` is empty for these.
  await phone.addInitScript(() => {
    const {send} = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof ArrayBuffer) window['firstUpload'] ??= Array.from(new Uint8Array(body));
      send.call(this, body);
    };
  });
  await phone.reload();
  await phone.getByRole('button', {name: /^Consent/}).click();
  await phone.getByLabel('What is the patient’s name?').fill('Zoë Weiß');
  await phone.getByLabel('What is your date of birth?').fill('14.03.2090');
  for (const no of await phone.getByRole('radio', {name: 'No', exact: true}).all()) await no.click();
  await expect(phone.getByLabel('What is your name, and how')).toHaveCount(0);
  await expect(button(phone, 'Take a photo')).toHaveCount(0);
  await phone.getByRole('radio', {name: 'Privately'}).click();

  await choose(phone, 'Take a photo', await phonePhoto(4000, 3000));
  await expect(phone.getByText('Ready to send')).toHaveCount(1);
  const uploaded = Buffer.from(await phone.evaluate(() => window['firstUpload']));
  expect(await lookAt(uploaded)).toEqual({
    format: 'jpeg',
    width: 1800,
    height: 2400,
    hasMetadata: false,
    isRedOnTop: true,
  });
  expect(uploaded.includes(CAMERA)).toBe(false);
  await choose(phone, 'Choose photos', heicPhoto(), Buffer.from('no photo'));
  await expect(phone.getByText('This file is not a photo or a PDF')).toBeVisible();
  await choose(phone, 'Choose a PDF', Buffer.alloc(11 * 1024 * 1024, '%PDF-'));
  await expect(phone.getByText('This file is larger than 10 MB')).toBeVisible();
  await choose(phone, 'Choose a PDF', await pdfOf(['Versicherungsschein']));
  await expect(phone.getByText('Ready to send')).toHaveCount(3);
  await expect(phone.getByRole('listitem').locator('img')).toHaveCount(2);
  const small = await phonePhoto();
  await choose(phone, 'Choose photos', small, small, small);
  await expect(phone.getByText('You can add 5 files at most.')).toBeVisible();
  await expect(phone.getByText('Ready to send')).toHaveCount(5);
  await button(phone, 'Remove Photo 4').click();
  await expect.poll(() => filesOnDevice(phone)).toBe(4);

  await button(phone, 'Send form').click();
  await expect(phone.getByText('The date of birth cannot be in the future.')).toBeVisible();
  await expect(phone.getByText('Sign to continue.')).toBeVisible();
  await expectAccessible(phone);
  const pad = phone.getByRole('img', {name: 'Your signature'});
  await pad.hover({position: {x: 30, y: 100}});
  const {x, y} = await pad.boundingBox();
  await phone.mouse.down();
  for (const step of [1, 2, 3, 4, 5]) await phone.mouse.move(x + 30 + step * 50, y + (step % 2 ? 20 : 110), {steps: 3});
  await phone.mouse.up();
  await expect(phone.getByRole('alert')).toHaveText([/cannot be in the future/]);

  // The uploads have expired by now, and the draft sends its own copies.
  server.clock.advance(3 * HOUR);
  await phone.reload();
  await phone.getByLabel('What is your date of birth?').fill('14.03.48');
  await expect(phone.getByText('Ready to send')).toHaveCount(4);
  await button(phone, 'Send form').click();
  await expect(phone.getByRole('heading', {name: 'Your form has been sent'})).toBeVisible();

  await desk.getByRole('tab', {name: /^Inbox/}).click();
  await desk.getByRole('button', {name: /^Zoë Weiß/}).click();
  await expect(desk.getByRole('img', {name: 'Signed on the screen'})).toBeVisible();
  await expect(button(desk, 'Open the attached PDF, 1 page')).toBeVisible();
  await button(desk, 'Enlarge Photo 2').click();
  await expect(button(desk, 'Enlarge Photo 2').locator('img')).toHaveJSProperty('naturalHeight', 508);
  await expectAccessible(desk);
  const [saved] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Save as PDF').click()]);
  expect(saved.suggestedFilename()).toBe('2027-02-01 Zoë Weiß.pdf');
  const {textOfPages, blackPixels} = await readPdf(readFileSync(await saved.path()));
  expect(textOfPages[0]).toMatch(/14\.03\.1948.*Your consent is voluntary.*Privately/);
  expect([textOfPages.length, textOfPages.at(-1), blackPixels > 100]).toEqual([5, 'Versicherungsschein', true]);

  await phone.goto(`/p/${code}/privacy`);
  await button(phone, 'Delete my data').click();
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: /^Delete/})
    .click();
  await expect.poll(() => filesOnDevice(phone)).toBe(0);
});

test('a photo added offline goes with its request, and again with one press once that has expired', async ({
  open,
  server,
}) => {
  const {admin, code} = await server.createPractice();
  await admin.put('/hours', OPEN_DAILY);
  const phone = await open.phone(`/p/${code}/requests/referral`);
  await phone.getByLabel('To which specialist').fill('Knee');
  await phone.getByLabel('What is the patient’s name?').fill('Zoë Weiß');
  await phone.route('**/uploads/*', route => route.abort());
  await choose(phone, 'Choose photos', await phonePhoto());
  await expect(phone.getByRole('progressbar', {name: 'Photo 1'})).toBeVisible();
  await expect(phone.getByText('Ready to send')).toBeVisible({timeout: 30_000});
  await phone.unrouteAll();
  await button(phone, 'Send request').click();
  await expect(phone.getByRole('article', {name: 'Knee'})).toContainText('1 file');

  server.clock.advance(RETENTION + HOUR);
  await server.catchUp();
  await phone.goto(`/p/${code}/requests`);
  await button(phone, 'Send again').click();
  const requests = async () => (await admin.get('/requests')).items;
  await expect.poll(requests).toHaveLength(1);
  const [{id, attachments}] = await requests();
  const photo = await admin.get(`/requests/${id}/attachments/${attachments[0].id}`);
  expect(await lookAt(photo)).toMatchObject({width: 300, height: 400, isRedOnTop: true});

  server.clock.advance(15 * RETENTION);
  expect(await filesOnDevice(phone)).toBe(1);
  await phone.reload();
  await expect.poll(() => filesOnDevice(phone), {timeout: 30_000}).toBe(0);
});
