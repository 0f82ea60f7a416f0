import {mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {BrowserContext, Page} from '@playwright/test';
import {openCalendar} from '#test/support/appointments';
import {DESK, expect, expectAccessible, test as withServer} from '#test/support/browser';
import {SIGNATURE} from '#test/support/files';
import {gdtFile, readStrictly, type Fields} from '#test/support/gdt';
import {button, inDialog} from '#test/support/locators';
import {datePressesApart} from '#test/support/pace';
import {readPdf} from '#test/support/pdf';
import {allowFolders, dropOn, startBrowser, startPracticeSoftware} from '#test/support/practiceSoftware';
import {storedIn} from '#test/support/stored';

const SETTINGS = '/staff/settings/software';
const OTTO = {3000: '77', 3101: 'Müller', 3102: 'Otto', 3103: '07081938', 3618: ''};
const LENA = {3000: '78', 3101: 'Roth', 3102: 'Lena', 3103: '15062001', 3618: '', 3619: 'lena@example.org'};

interface Computers {
  scratch: string;
  software: ReturnType<typeof startPracticeSoftware>;
  /** Starts this computer's browser, or starts it again. */
  start: (name: string, options: {token: string; allowed?: boolean}) => Promise<Page>;
}

const test = withServer.extend<{computers: Computers}>({
  async computers({server}, provide) {
    const scratch = mkdtempSync(join(tmpdir(), 'waiting-room-'));
    const software = startPracticeSoftware(join(scratch, 'GDT'));
    const running = new Map<string, BrowserContext>();
    const {faults} = software;
    async function start(name: string, {token, allowed = true}) {
      await running.get(name)?.close();
      allowFolders(join(scratch, name), server.url, allowed);
      const context = await startBrowser(join(scratch, name), {...DESK, baseURL: server.url, locale: 'en-GB'});
      running.set(name, context);
      context.on('weberror', error => faults.push(String(error.error().stack)));
      await context.addInitScript(datePressesApart);
      const [{value}] = storedIn(server.url, {token}).origins[0].localStorage;
      await context.addInitScript(tokens => void (location.host && (localStorage.tokens ??= tokens)), value);
      const [page] = context.pages();
      await page.goto(SETTINGS);
      return page;
    }
    await provide({scratch, software, start});
    software.stop();
    for (const context of running.values()) await context.close();
    rmSync(scratch, {recursive: true, force: true, maxRetries: 5});
    expect(faults).toEqual([]);
  },
});

const light = (page: Page, text: string) => page.getByText(text, {exact: true});
const card = (page: Page) => page.getByRole('group', {name: 'From the practice software'});

/** Once the file before has gone, since it has the same name. */
async function pressKey(software: Computers['software'], patient: Fields) {
  await expect.poll(software.files).not.toContain('WARTEZIMPRAX_EDV.GDT');
  software.pressKey(patient);
}

async function connect(page: Page, scratch: string) {
  await expect(light(page, 'Not connected')).toBeVisible();
  await dropOn(page, join(scratch, 'GDT'));
  await expect(light(page, 'Connected')).toBeVisible();
}

test('patients come from a real folder, and a signed form goes back', async ({server, computers}) => {
  server.clock.set('2027-02-01T08:00:00Z');
  const {admin, code, addSlots, book} = await openCalendar(server);
  const {software, scratch} = computers;
  const [slot] = await addSlots({from: '2027-02-01', startTime: '14:00', endTime: '15:00'});
  await book(slot, {name: 'Otto Mueller', birthDate: '1938-08-07'});
  const tickets = async () => (await admin.get('/tickets')).items;
  const desk = await computers.start('desk', admin);
  await connect(desk, scratch);

  await test.step('the test exchange queues nobody', async () => {
    software.openPatient = OTTO;
    await button(desk, 'Test exchange').click();
    await inDialog(desk, 'Ask the practice software').click();
    await expect(desk.getByRole('dialog')).toContainText('Otto Müller');
    await inDialog(desk, 'Send a test result').click();
    await expect(desk.getByText('PRAX_EDVWARTEZIM.000 has been collected')).toBeVisible();
    expect(software.filed.pop().fields[6228].join()).toContain('ÄÖÜ äöü ß');
    await expectAccessible(desk);
    const hasEnded = desk.waitForResponse(response => /"expected":false/.test(response.request().postData() ?? ''));
    await inDialog(desk, 'Close').click();
    await hasEnded;
    expect(await tickets()).toEqual([]);
  });

  await test.step('a booked patient is checked in, and others fill in the forms', async () => {
    await pressKey(software, OTTO);
    await expect(card(desk)).toContainText('Checked in: A01');
    await pressKey(software, {});
    await expect(card(desk)).toContainText('Käthe Weißborn 29.02.1984 · no. 20981');
    await expectAccessible(desk);
    await card(desk).getByRole('button', {name: 'Add walk-in'}).click();
    await expect(desk.getByRole('dialog').getByLabel('Name')).toHaveValue('Käthe Weiß');
    await inDialog(desk, 'Add').click();
    await expect(card(desk)).toHaveCount(0);
    expect((await tickets())[1]).toMatchObject({
      patientName: 'Käthe Weiß',
      birthDate: '1984-02-29',
      phone: '+491713920001',
    });

    await pressKey(software, LENA);
    await card(desk).getByRole('button', {name: 'Book'}).click();
    await desk.getByRole('dialog').getByRole('button', {name: /14:30/}).click();
    await inDialog(desk, 'Book').click();
    await expect(card(desk)).toHaveCount(0);
    expect((await admin.get('/bookings')).items[1]).toMatchObject({name: 'Lena Roth', birthDate: '2001-06-15'});
  });

  await test.step('a signed form is filed once the software names the same patient', async () => {
    const fields = [
      {key: 'birthDate', type: 'date', label: 'Date of birth', required: true},
      {key: 'sign', type: 'signature', label: 'Signature', required: true},
    ];
    const form = await admin.post('/forms', {title: 'Consent', fields, published: true});
    const answers = {birthDate: '1984-02-29', sign: SIGNATURE};
    await server.patient().post(`/forms/${form.id}/submissions`, {patientName: 'Käthe Weiß', answers});
    await desk.goto('/staff/inbox');
    await desk.getByRole('button', {name: /^Read/}).click();
    await button(desk, 'To the record').click();
    await expect(desk.getByText('This looks like another patient.')).toBeVisible();
    await expectAccessible(desk);
    software.openPatient = {};
    await inDialog(desk, 'Ask the practice software').click();
    await expect(desk.getByText(/^Written for no\. 20981/)).toBeVisible();
    await expect.poll(() => software.filed.length).toBe(1);
    const {fields: filed, pdf} = software.filed.pop();
    expect(filed).toMatchObject({8000: ['6310'], 3000: ['20981'], 3101: ['Weiß'], 6304: ['Consent']});
    expect(filed[6228]).toContain('Signature: Signed on the screen');
    expect((await readPdf(pdf)).blackPixels).toBeGreaterThan(100);
  });

  await test.step('a chat has no date of birth, so the desk is asked', async () => {
    await server.patient().post(`/practices/${code}/messages`, {patientName: 'Käthe Weiß', body: 'Danke schön'});
    await desk.goto(`/staff/chat/${(await admin.get('/threads')).items[0].id}`);
    await button(desk, 'To the record').click();
    await expect(desk.getByText('Is this the same person?')).toBeVisible();
    await inDialog(desk, 'File under no. 20981').click();
    await expect
      .poll(() => software.filed.map(({fields}) => fields[6228].join()))
      .toEqual([expect.stringMatching(/Danke schön/)]);
  });
  await expect.poll(software.files).toEqual([]);
});

test('two desks and two tabs share a folder, through an outage and a restart', async ({server, computers}) => {
  const {admin} = await server.createPractice();
  const {software, scratch} = computers;
  const names = async () => (await admin.get('/tickets')).items.map(({patientName}) => patientName);
  const desks = [await computers.start('one', admin), await computers.start('two', admin)];
  for (const desk of desks) {
    await connect(desk, scratch);
    await desk.getByLabel('What happens without an appointment?').selectOption({index: 1});
  }
  const tab = await desks[0].context().newPage();
  await tab.goto('/staff/board');
  const leftAlone = ['EKG1PRAX_EDV.001', 'WARTEZIMPRAX_EDV.002', 'notes.txt'];
  software.write(leftAlone[0], gdtFile({...LENA, 8315: 'EKG1'}));
  software.write(leftAlone[1], gdtFile({...LENA, 3103: '99999999'}));
  software.write(leftAlone[2], 'Kaffee kaufen');
  software.write('wartezim_prax_edv.gdt', gdtFile().subarray(0, 100));
  await pressKey(software, OTTO);
  await expect.poll(software.files).toEqual([...leftAlone, 'wartezim_prax_edv.gdt']);
  await expect(tab.getByText('Still in the folder: WARTEZIMPRAX_EDV.002')).toBeVisible();
  await expect(tab.getByText('Field 3103 cannot be read.')).toBeVisible();
  expect(await names()).toEqual(['Otto Müller']);

  // The file stays until the server has it.
  let refused = 0;
  for (const desk of desks)
    await desk.context().route('**/gdt/files?*', route => (refused++, route.fulfill({status: 500})));
  software.write('wartezim_prax_edv.gdt', gdtFile());
  await expect.poll(() => refused).toBeGreaterThanOrEqual(3);
  expect(software.files()).toContain('wartezim_prax_edv.gdt');
  for (const desk of desks) await desk.context().unrouteAll();
  await expect.poll(software.files).toEqual(leftAlone);
  expect(await names()).toEqual(['Otto Müller', 'Käthe Weiß']);

  await desks[1].context().close();
  const unallowed = await computers.start('one', {...admin, allowed: false});
  await expect(button(unallowed, 'Allow access')).toBeVisible();
  await expect(light(unallowed, 'Not connected')).toBeVisible();
  await pressKey(software, LENA);
  const anHourAgo = new Date(Date.now() - 3_600_000);
  utimesSync(join(scratch, 'GDT/WARTEZIMPRAX_EDV.GDT'), anHourAgo, anHourAgo);
  const restarted = await computers.start('one', admin);
  await expect(card(restarted).first()).toContainText('the file had lain in the folder for over 10 minutes');
  await pressKey(software, LENA);
  await expect.poll(names).toEqual(['Otto Müller', 'Käthe Weiß', 'Lena Roth']);

  software.stop();
  rmSync(join(scratch, 'GDT'), {recursive: true});
  await expect(restarted.getByText('folder cannot be reached')).toBeVisible();
});

test('a browser without folders takes dropped files, and downloads the result', async ({open, server, computers}) => {
  const {admin, id} = await server.createPractice();
  const request = {practiceId: id, kind: 'referral', patientName: 'K. Weiss', birthDate: '1984-02-29', text: 'Knie'};
  await server.patient().post('/requests', request);
  const desk = await open.desk('/staff/board', {token: admin.token});
  await desk.addInitScript(() => delete window['showDirectoryPicker']);
  await desk.goto(SETTINGS);
  await expect(desk.getByText('This browser cannot watch a folder')).toBeVisible();
  await button(desk, 'Exchange files by hand').click();
  await button(desk, 'Change these values').click();
  await desk.getByLabel('Fixed name of the file').fill('IMPORT.GDT');
  await inDialog(desk, 'Save').click();

  async function drop(name: string, bytes: Buffer) {
    writeFileSync(join(computers.scratch, name), bytes);
    await dropOn(desk, join(computers.scratch, name));
  }
  await desk.goto('/staff/inbox');
  await desk
    .getByRole('button', {name: /K\. Weiss/})
    .first()
    .click();
  await button(desk, 'To the record').click();
  await expect(inDialog(desk, 'Choose a GDT file')).toBeVisible();
  await drop('result.gdt', gdtFile({8000: '6310'}));
  await expect(desk.getByText('result.gdt: Record type 6310 sends no patient.').last()).toBeVisible();
  await drop('patient.gdt', gdtFile());
  await expect(desk.getByText('the name does not quite')).toBeVisible();

  const downloads = [];
  desk.on('download', download => downloads.push(download));
  await inDialog(desk, 'File it anyway').click();
  await expect(desk.getByText('File this under Käthe Weiß, no. 20981?')).toBeVisible();
  await button(desk, 'File it anyway').last().click();
  await expect.poll(() => downloads.length).toBe(2);
  const named = (name: string) => downloads.find(download => download.suggestedFilename() === name).path();
  const fields = readStrictly(readFileSync(await named('IMPORT.GDT')));
  expect(fields[3000]).toEqual(['20981']);
  expect((await readPdf(readFileSync(await named(fields[6305][0])))).text).toContain('Knie');
});
