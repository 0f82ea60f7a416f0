import {openCalendar} from '#test/support/appointments';
import {expect as quickExpect, test as base} from '#test/support/browser';
import {createSandbox, type Sandbox} from '#test/support/otherBrowsers/driver';
import {startFirefox} from '#test/support/otherBrowsers/firefox';
import {startMozillaPush} from '#test/support/otherBrowsers/mozillaPush';
import {screenOf, type Screen} from '#test/support/otherBrowsers/screen';
import {startWebKit} from '#test/support/otherBrowsers/webKit';
import type {TestServer} from '#test/support/server';
import {PATIENT_WORDS} from '#test/support/words';
import {missingBrowsers} from '../../scripts/programs.cjs';

const expect = quickExpect.configure({timeout: 60_000});

const {booking, common, home, push, requests, wait} = PATIENT_WORDS.en;

const test = base.extend<{sandbox: Sandbox; pushService: Awaited<ReturnType<typeof startMozillaPush>>}>({
  // eslint-disable-next-line no-empty-pattern
  async pushService({}, provide) {
    const service = await startMozillaPush();
    await provide(service);
    service.close();
  },
  serverEnv: ({pushService}, provide) => provide(pushService.env),
  // eslint-disable-next-line no-empty-pattern
  async sandbox({}, provide) {
    const sandbox = await createSandbox();
    await provide(sandbox);
    await sandbox.close();
  },
});

test.describe.configure({timeout: 300_000});

/** Books, asks for a prescription, joins behind one other, reloads, and reloads again without the server. */
async function visitUntilWaiting(phone: Screen, server: TestServer) {
  const practice = await openCalendar(server);
  const {code, admin} = practice;
  await practice.addSlots({endTime: '09:15'});
  await practice.walkIn('Ben Roth');

  await phone.goto(`${server.url}/p/${code}`);
  await phone.press(home.join);
  await phone.type(wait.join.name, 'Anna Berg');
  await phone.press(home.join);
  await phone.shows('1 ahead');
  const myWait = String(await phone.evaluate('location.href'));

  await phone.goto(`${server.url}/p/${code}/book`);
  await phone.press(/2 February.*09:00$/);
  await phone.press(booking.confirm);
  await phone.shows(booking.booked);
  expect((await practice.calendar())[0].booking.name).toBe('Anna Berg');

  await phone.goto(`${server.url}/p/${code}/prescription`);
  await phone.type(requests.ask.prescription.label, 'Insulin');
  await phone.press(requests.send);
  await expect.poll(async () => (await admin.get('/prescriptions')).items).toMatchObject([{medication: 'Insulin'}]);

  await phone.goto(myWait);
  await phone.shows('1 ahead');
  await phone.has("navigator.serviceWorker.controller !== null && localStorage.views.includes('\"tickets/')", true);
  await phone.reload();
  await phone.shows('1 ahead');
  await server.stop();
  await phone.reload();
  await phone.shows(`${common.offline},`);
  await phone.shows('1 ahead');
  await server.restart();
  await phone.reload();
  await phone.shows('1 ahead');
  await phone.noLongerShows(common.offline);
  return {...practice, ticketId: myWait.split('/').at(-1)};
}

test.describe(() => {
  test.skip(missingBrowsers().includes('Firefox'), 'firefox-esr is not installed');

  test('in Firefox a patient joins, books, asks and goes offline, and is called by Web Push', async ({
    server,
    sandbox,
    pushService,
  }) => {
    const phone = screenOf(await startFirefox(sandbox, pushService.url));
    const {admin, ticketId, callNext} = await visitUntilWaiting(phone, server);
    await expect.poll(async () => (await admin.get(`/tickets/${ticketId}`)).reach).toBe('push');

    await callNext();
    await callNext();
    await phone.shows(wait.called.reception);
    const shown = `navigator.serviceWorker.ready.then(worker => worker.getNotifications({tag: 'turn-${ticketId}'}))`;
    await phone.has(`${shown}.then(all => all.map(one => one.body))`, [wait.called.reception]);
  });
});

/** Runs in the page, and only counts: what is granted is WebKit's own decision. */
function watchSoundAndLocks() {
  const got = (window['got'] = {notes: 0, locks: 0});
  const {start} = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function (when) {
    if (this.context.state === 'running') got.notes++;
    start.call(this, when);
  };
  const request = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = type => request(type).then(lock => (got.locks++, lock));
}

test.describe(() => {
  test.skip(missingBrowsers().includes('WebKitGTK'), 'webkit2gtk-driver or xvfb is not installed');

  test('in WebKit a patient does the same; after a reload one tap brings sound and the wake lock back', async ({
    server,
    sandbox,
  }) => {
    const phone = screenOf(await startWebKit(sandbox));
    const {callNext} = await visitUntilWaiting(phone, server);

    await phone.shows(push.soundOff);
    await phone.evaluate(`(${watchSoundAndLocks})()`);
    await phone.press(push.soundOn);
    await phone.noLongerShows(push.soundOff);
    await phone.has('got.locks', 1);

    await callNext();
    await phone.evaluate('got.notes = 0');
    await callNext();
    await phone.shows(wait.called.reception);
    await phone.has('got.notes >= 3', true);
  });
});
