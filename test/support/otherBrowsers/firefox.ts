import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {WebSocket} from 'ws';
import {eventually} from '../eventually';
import {START_TIMEOUT, type Driver, type Sandbox} from './driver';

/** WebDriver BiDi: numbered commands over a WebSocket. */
async function connect(url: string) {
  const socket = new WebSocket(`${url}/session`).on('error', () => {});
  await once(socket, 'open');
  const waiting = new Map<number, (answer) => void>();
  socket.on('message', data => {
    const answer = JSON.parse(String(data));
    waiting.get(answer.id)?.(answer);
  });
  return async (method: string, params: object) => {
    const id = waiting.size;
    const answered = new Promise<{result; error?: string; message?: string}>(resolve => waiting.set(id, resolve));
    socket.send(JSON.stringify({id, method, params}));
    const {result, error, message} = await answered;
    if (error) throw new Error(`${method}: ${error}: ${message}`);
    return result;
  };
}

/** With notifications allowed, and with its push service at `pushUrl`. */
export async function startFirefox({home, deadProxyPort, spawn}: Sandbox, pushUrl: string): Promise<Driver> {
  // Remote control itself turns off updates, telemetry and the captive-portal check. The proxy catches the rest.
  const preferences = {
    'network.proxy.type': 1,
    'network.proxy.http': '127.0.0.1',
    'network.proxy.http_port': deadProxyPort,
    'network.proxy.ssl': '127.0.0.1',
    'network.proxy.ssl_port': deadProxyPort,
    'network.proxy.failover_direct': false,
    'network.proxy.allow_bypass': false,
    'network.dns.forceResolve': '127.0.0.1',
    'network.trr.mode': 5,
    'network.manage-offline-status': false,
    'dom.push.connection.enabled': true,
    'dom.push.serverURL': pushUrl,
    'dom.push.testing.allowInsecureServerURL': true,
    'permissions.default.desktop-notification': 1,
    'alerts.useSystemBackend': false,
    'intl.accept_languages': 'en-GB',
    // Fewer processes.
    'fission.autostart': false,
    'dom.ipc.processPrelaunch.enabled': false,
  };
  const lines = Object.entries(preferences).map(([name, value]) => `user_pref("${name}", ${JSON.stringify(value)});`);
  writeFileSync(join(home, 'user.js'), lines.join('\n'));
  const args = ['--headless', '--no-remote', '--profile', home, '--remote-debugging-port', '0', 'about:blank'];
  const output = spawn('firefox-esr', args, {MOZ_CRASHREPORTER_DISABLE: '1', MOZ_REMOTE_SETTINGS_DEVTOOLS: '1'});
  const listening = () => /BiDi listening on (\S+)\n/.exec(output.text)?.[1];
  const send = await connect(await eventually(listening, () => `Firefox: ${output.text}`, START_TIMEOUT));
  await send('session.new', {capabilities: {}});
  const {context} = await send('browsingContext.create', {type: 'tab'});
  await send('browsingContext.setViewport', {context, viewport: {width: 390, height: 844}});

  return {
    goto: url => send('browsingContext.navigate', {context, url, wait: 'complete'}),
    reload: () => send('browsingContext.reload', {context, wait: 'complete'}),
    async evaluate(source) {
      const expression = `(async () => JSON.stringify((await (${source})) ?? null))()`;
      const {result, exceptionDetails} = await send('script.evaluate', {
        expression,
        target: {context},
        awaitPromise: true,
      });
      if (exceptionDetails) throw new Error(exceptionDetails.text);
      return JSON.parse(result.value);
    },
    perform: source => send('input.performActions', {context, actions: [source]}),
  };
}
