import {eventually} from '../eventually';
import {reservePort} from '../ports';
import {START_TIMEOUT, type Driver, type Sandbox} from './driver';

/** WebKitGTK's MiniBrowser, on a display of its own. */
export async function startWebKit({deadProxyPort, spawn}: Sandbox): Promise<Driver> {
  const xvfb = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '900x1000x24'], {}, 'pipe');
  const display = await eventually(
    () => /^(\d+)\n/m.exec(xvfb.text)?.[1],
    () => `Xvfb: ${xvfb.text}`,
    START_TIMEOUT,
  );
  const port = await reservePort();
  spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    DISPLAY: `:${display}`,
    LANGUAGE: 'en_GB',
    // No desktop and no graphics card.
    NO_AT_BRIDGE: '1',
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    GSETTINGS_BACKEND: 'memory',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  });

  async function send(path: string, body: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {method: 'POST', body: JSON.stringify(body)});
    const {value} = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error}: ${value.message}`);
    return value;
  }

  const isUp = () =>
    fetch(`http://127.0.0.1:${port}/status`).then(
      answer => answer.text(),
      () => false,
    );
  await eventually(isUp, 'WebKitWebDriver', START_TIMEOUT);
  const deadProxy = `127.0.0.1:${deadProxyPort}`;
  const proxy = {proxyType: 'manual', httpProxy: deadProxy, sslProxy: deadProxy, noProxy: ['127.0.0.1']};
  const {sessionId} = await send('/session', {capabilities: {alwaysMatch: {proxy}}});
  const command = (name: string, body = {}) => send(`/session/${sessionId}/${name}`, body);

  return {
    goto: url => command('url', {url}),
    reload: () => command('refresh'),
    evaluate: expression => command('execute/sync', {script: `return ${expression}`, args: []}),
    perform: source => command('actions', {actions: [source]}),
  };
}
