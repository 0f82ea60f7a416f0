import {expect, expectAccessible, test} from '../support/browser';
import {button} from '../support/locators';
import {joinOnScreen} from '../support/patientScreens';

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
  await expect(page.getByText(/also held: finished tickets.*date of birth.*form answers/)).toBeVisible();
  await expectAccessible(page);

  const ukrainian = await open.phone(`/p/${code}/privacy`, {locale: 'uk', colorScheme: 'dark'});
  await expect(ukrainian.getByText('Оператор сервісу', {exact: true})).toBeVisible();
  await expectAccessible(ukrainian);
});

test('Delete my data needs a connection, and then empties server and device', async ({server, open}) => {
  const {admin, code} = await server.createPractice();
  const {deviceId} = server.patient();
  const page = await open.phone(`/p/${code}`, {deviceId});
  await joinOnScreen(page, 'Zoë Weiß');
  await page.evaluate(() => localStorage.setItem('kept by a screen that is not loaded', 'Weiß'));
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
  expect(JSON.stringify(await admin.get('/tickets'))).not.toContain('Weiß');
});
