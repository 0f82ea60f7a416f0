import {EventEmitter, once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {accountRoutes} from '#common/contract/accounts';
import {smsGatewayRoutes} from '#common/contract/smsGateway';
import {SECOND} from '#common/domain/time';
import type {Mail} from '#server/adapters/mail';
import {startServer} from '#server/app';
import {readConfig} from '#server/config';
import {SetupError} from '#server/core/setupError';
import {gatewayKey} from '#server/features/notify';
import {apiOf, withToken, type Api} from './api';
import {playMorning} from './morning';
import {startPhone} from './phone';
import {createSamplePractice} from './samplePractice';
import {fillWeek} from './week';

const EMAIL = 'demo@praxis.example';

const post = new EventEmitter<{mail: [Mail]; delivered: [smsId: string]}>();
const codeIn = ({text}: Mail): string | undefined => /\d{8}/.exec(text)?.[0];

async function signIn(url: string): Promise<Api> {
  const nobody = apiOf(url);
  const [[mail]] = await Promise.all([once(post, 'mail'), nobody(accountRoutes.requestCode, {body: {email: EMAIL}})]);
  const {token} = await nobody(accountRoutes.verify, {body: {email: EMAIL, code: codeIn(mail as Mail) ?? ''}});
  return withToken(url, token);
}

async function runDemo(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-demo-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  const phone = await startPhone(id => setTimeout(() => post.emit('delivered', id), 2 * SECOND));
  // Only the port comes from outside, so the demo can never touch real data or send real mail or SMS.
  const config = readConfig({
    PORT: process.env.PORT,
    DATA_DIR: folder,
    MASTER_KEY_FILE: join(folder, 'key'),
    LOG_LEVEL: 'warn',
    SMS_URL: phone.smsUrl,
    // Never connected to: it makes the screens offer mail, which the mailer below takes.
    SMTP_URL: 'smtp://127.0.0.1',
  });
  const mailer = {send: async (mail: Mail) => void post.emit('mail', mail), verify: async () => {}};
  const {url, services} = await startServer(config, {webRoot: resolve('dist/web'), mailer});
  const practice = await createSamplePractice(url, await signIn(url));
  await services.store.write(practice.id, scope => scope.updatePractice({smsAllowed: true}));
  post.on('delivered', id => {
    const body = {webhook_event: 'dlr', data: {msg_id: id, status: 'DELIVERED'}};
    void apiOf(url)(smsGatewayRoutes.seven, {query: {key: gatewayKey(services.keys)}, body}).catch(() => {});
  });
  post.on('mail', mail => {
    // Only a mail to a patient has an id.
    if (mail.id) phone.show({kind: 'Mail', ...mail});
    else console.log(`Mail to ${mail.to}: ${codeIn(mail) ?? mail.text}`);
  });
  await fillWeek(practice, Date.now());
  await playMorning(practice);

  console.log(`The demo is running. Its data goes when you stop it with Ctrl+C.
  As a patient:  ${url}/p/${practice.code}
  As reception:  ${url}/staff, signing in as ${EMAIL}. The code is printed here.
  As a doctor:   the same, then My room
  SMS and mail:  ${phone.url}, a make-believe phone`);
}

runDemo().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
