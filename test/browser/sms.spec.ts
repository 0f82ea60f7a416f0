import {boardOn, practiceWith} from '#test/support/board';
import {expect, expectAccessible} from '#test/support/browser';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';
import {allowPushes, test as base} from '#test/support/pushInBrowser';
import {startSevenStandIn} from '#test/support/sevenStandIn';
import {allowSms} from '#test/support/sms';

const MOBILE = '+491713920001';

const test = base.extend<{gateway: Awaited<ReturnType<typeof startSevenStandIn>>}>({
  // eslint-disable-next-line no-empty-pattern
  async gateway({}, provide) {
    const gateway = await startSevenStandIn();
    await provide(gateway);
    gateway.close();
  },
  serverEnv: ({gateway, pushService}, provide) => provide({...gateway.env, ...pushService.env}),
});

test('a caller with only SMS is told to leave and called, and the desk rings only when that fails', async ({
  server,
  open,
  gateway,
}) => {
  const {id, token, admin} = await practiceWith(server);
  await allowSms(server, id);
  const desk = boardOn(await open.desk('/staff/board', {token}));
  await desk.standsStill();
  await desk.page.keyboard.press('w');
  await desk.dialog.getByLabel('Name', {exact: true}).fill('Frau Roth');
  await desk.dialog.getByText('A caller, waiting at home').click();
  await desk.dialog.getByRole('textbox', {name: /^Phone/}).fill('0171 392 00 01');
  await desk.dialog.getByRole('button', {name: 'Add', exact: true}).click();

  await gateway.sms(MOBILE, /Time to leave/);
  await expect(desk.row('A01')).toContainText('Leave now: SMS sent');
  await expect(desk.row('A01')).not.toContainText('Ring now');

  await desk.callInto('Raum 2');
  await gateway.sms(MOBILE, /It is your turn .* to Raum 2/);
  await expect(desk.column()).toContainText('Call: SMS sent');
  await expectAccessible(desk.page);

  gateway.answer('+491713920002', {code: '202'}, {code: '202'});
  const {queueId} = (await admin.get('/tickets')).items[0];
  await admin.post('/tickets', {
    queueId,
    patientName: 'Herr Wolf',
    phone: '0171 3920002',
    presence: 'home',
    travelMinutes: 60,
  });
  await expect(desk.row('A02')).toContainText(/Ring now.*Leave now: SMS failed/);
});

test('a phone whose push is refused for good is told to keep the page open', async ({server, open, pushService}) => {
  const {code, admin} = await practiceWithQueue(server, 2);
  const page = await open.phone(`/p/${code}`);
  const {address} = await allowPushes(page);
  const id = await joinOnScreen(page);
  await expect.poll(async () => (await admin.get(`/tickets/${id}`)).reach).toBe('push');
  await expect(page.getByText('Keep this page open')).toBeHidden();

  await server.catchUp();
  pushService.answer(address.token, ...Array.from({length: 5}, () => ({status: 403})));
  await admin.post('/broadcasts', {text: 'Es dauert länger'});
  await expect(page.getByText('Keep this page open')).toBeVisible();
  // The refusal is logged as an error, for the operator.
  expect(server.log.splice(0).join()).toContain('a push was refused');
});
