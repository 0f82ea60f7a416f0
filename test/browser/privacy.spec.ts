import {expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {joinOnScreen} from '#test/support/patientScreens';

test.use({serverEnv: {OPERATOR_NAME: 'Betrieb GmbH', OPERATOR_ADDRESS: 'Kai 1, 20457 Hamburg'}});

test("the notice names practice and operator, in the reader's language and under the country's law", async ({
  server,
  open,
}) => {
  const {admin, code} = await server.createPractice({country: 'CH', city: 'Bern'});
  await admin.patch('/practice', {
    imprint: 'Dr. Weiß <b>FMH</b>',
    email: 'empfang@praxis.example',
    phone: '031 123 45 67',
  });
  const page = await open.phone(`/p/${code}/privacy`);
  await expect(page.getByText('Dr. Weiß <b>FMH</b>')).toBeVisible();
  await expect(page.getByText('Kai 1, 20457 Hamburg')).toBeVisible();
  await expect(page.getByText(/^Praxis Nord is responsible.*Swiss Federal Act/)).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/end-to-end/i);
  await expect(page.getByText('Nothing about this device is stored here.')).toBeVisible();
  await expectAccessible(page);

  const ukrainian = await open.phone(`/p/${code}/privacy`, {locale: 'uk', colorScheme: 'dark'});
  await expect(ukrainian.getByText('Оператор сервісу', {exact: true})).toBeVisible();
  await expectAccessible(ukrainian);
});

test('Privacy shows all that is held, in words, and writes none of it to disk', async ({server, open}) => {
  const {admin, code, queueId} = await server.createPractice();
  const patient = server.patient();
  const {id} = await patient.post('/tickets', {queueId, patientName: 'Zoë Weiß', travelMinutes: 25});
  await admin.patch(`/tickets/${id}`, {note: 'Hört schlecht', birthDate: '1948-03-14', infectious: true});
  await admin.post('/broadcasts', {preset: 'running_late', minutes: 20});
  const fields = [{key: 'smokes', label: 'Do you smoke', type: 'bool'}];
  const form = await admin.post('/forms', {title: 'History', fields, published: true});
  await patient.post(`/forms/${form.id}/submissions`, {patientName: 'Zoë Weiß', answers: {smokes: false}});
  await patient.patch(`/tickets/${id}`, {state: 'left'});

  const page = await open.phone(`/p/${code}/privacy`, {deviceId: patient.deviceId});
  for (const line of [
    'Date of birth: 14.03.1948',
    'The practice’s note: Hört schlecht',
    'Possibly infectious',
    'Travel time: 25 min',
    'Do you smoke: No',
    'We are running about 20 min late',
    'Kept until: Tue, 2 Feb 2027',
  ])
    await expect(page.getByRole('main')).toContainText(line);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('views'))).toContain('imprint');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Hört schlecht');
});

test('Delete my data needs a connection, and then empties server and device', async ({server, open}) => {
  const {admin, code} = await server.createPractice();
  const {deviceId} = server.patient();
  const page = await open.phone(`/p/${code}`, {deviceId});
  await joinOnScreen(page, 'Zoë Weiß');
  await page.evaluate(() => localStorage.setItem('kept by a screen that is not loaded', 'Weiß'));
  // As left by a draft that a full storage could not keep.
  await page.evaluate(async () => (await caches.open('files')).put('/photo', new Response('Weiß')));
  await page.goto(`/p/${code}/privacy`);
  await expect(page.getByText('Betrieb GmbH')).toBeVisible();
  const traces = async () => {
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    return [deviceId, 'Weiß', code].filter(text => stored.includes(text));
  };
  expect(await traces()).toHaveLength(3);

  await page.context().setOffline(true);
  await expect(button(page, 'Delete my data')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your data is deleted.')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/`);

  // The views are saved a moment after they change, so wait for that last write.
  await expect.poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('views'))?.views)).toEqual([]);
  expect(await traces()).toEqual([]);
  expect(await page.evaluate(async () => (await (await caches.open('files')).keys()).length)).toBe(0);
  expect(JSON.stringify(await admin.get('/tickets'))).not.toContain('Weiß');
});
