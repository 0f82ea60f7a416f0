import {randomUUID} from 'node:crypto';
import {mkdtempSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {clientOf, peopleOf} from './client';
import {startMailbox} from './mailbox';
import {newDatabaseUrl} from './onBothDatabases';
import {reservePort} from './ports';
import {spawnServer} from './process';
import {MONDAY_MORNING} from './server';

/** The built `waiting-room serve` as another program sees it: no way in but HTTP, mail, restarts and its `Date.now`. */
export async function startOutsideServer() {
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-'));
  const mailbox = await startMailbox();
  const env = {
    DATA_DIR: join(folder, 'data'),
    MASTER_KEY_FILE: join(folder, 'master.key'),
    DATABASE_URL: await newDatabaseUrl(),
    SMTP_URL: mailbox.url,
    CLOCK_OFFSET_FILE: join(folder, 'offset'),
  };
  let offset = 0;
  function setClock(instant: string | number) {
    offset = new Date(instant).getTime() - Date.now();
    writeFileSync(join(folder, 'next'), String(offset));
    renameSync(join(folder, 'next'), env.CLOCK_OFFSET_FILE);
  }
  setClock(MONDAY_MORNING);
  const PORT = String(await reservePort());
  const start = () => spawnServer({...env, PORT}, {nodeArgs: ['--require', resolve('test/support/movedClock.cjs')]});
  let process = await start();
  const {url} = process;
  const {nobody, patient, signIn} = peopleOf(url, mailbox);

  /** Sends only the fixed fields, so the session is the short one. */
  const signInPlainly = (email = `${randomUUID()}@praxis.example`) => signIn(email, false);

  async function createPractice(country = 'DE') {
    const account = await signInPlainly();
    const {practice, token} = await account.post('/practices', {name: 'Praxis Nord', country, city: 'Hamburg'});
    const {id, code, queues} = practice;
    return {id, code, queueId: queues[0].id, email: account.email, admin: clientOf(url, {token})};
  }

  return {
    url,
    env,
    mailbox,
    nobody,
    patient,
    createPractice,
    signIn: signInPlainly,
    setClock,
    now: () => Date.now() + offset,
    advance: (milliseconds: number) => setClock(Date.now() + offset + milliseconds),
    output: () => process.output.stdout + process.output.stderr,
    async restart(whileDown = () => {}) {
      await process.stop('SIGKILL');
      whileDown();
      process = await start();
    },
    async close() {
      await process.stop();
      await mailbox.close();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}

export type OutsideServer = Awaited<ReturnType<typeof startOutsideServer>>;
