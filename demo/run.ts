import {EventEmitter, once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {accountRoutes} from '#common/contract/accounts';
import type {Mail} from '#server/adapters/mail';
import {startServer} from '#server/app';
import {readConfig} from '#server/config';
import {SetupError} from '#server/core/setupError';
import {apiOf, withToken, type Api} from './api';
import {playMorning} from './morning';
import {createSamplePractice} from './samplePractice';

const EMAIL = 'demo@praxis.example';

const post = new EventEmitter<{mail: [Mail]}>();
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

  // Only the port comes from outside, so the demo can never touch real data or send real mail.
  const config = readConfig({
    PORT: process.env.PORT,
    DATA_DIR: folder,
    MASTER_KEY_FILE: join(folder, 'key'),
    LOG_LEVEL: 'warn',
  });
  const mailer = {send: async (mail: Mail) => void post.emit('mail', mail), verify: async () => {}};
  const {url} = await startServer(config, {webRoot: resolve('dist/web'), mailer});
  const practice = await createSamplePractice(url, await signIn(url));
  await playMorning(practice);

  post.on('mail', mail => console.log(`Mail to ${mail.to}: ${codeIn(mail) ?? mail.text}`));
  console.log(`The demo is running. Its data goes when you stop it with Ctrl+C.
  As a patient:  ${url}/p/${practice.code}
  As reception:  ${url}/staff, signing in as ${EMAIL}. The code is printed here.`);
}

runDemo().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
