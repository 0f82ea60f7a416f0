import {join, resolve} from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {STEPS} from '#server/migrations';
import {dataOf, fileOf, jsonOf, releases, rowCounts, sqliteFolderOf, stored} from '#test/release/fixture';
import {clientOf} from '#test/support/client';
import {newDatabaseUrl, onPostgres, testServer} from '#test/support/onBothDatabases';
import {query} from '#test/support/postgres';
import {runCommand, spawnCommand} from '#test/support/process';

const stoppedAt = (now: number) => ({now: () => now}) as never;

const STEP_NAMES = Object.keys(STEPS).sort();

/** Kills the command halfway through the steps that the release lacks, and then after the last. */
async function killTwice(release: string, command: string[], env: Record<string, string | undefined>) {
  const {lastStep = '095-security'} = jsonOf(release, 'sqlite.json');
  const missing = STEP_NAMES.filter(name => name > lastStep);
  for (const KILL_AT_STEP of [missing[missing.length >> 1], missing.at(-1)].filter(Boolean)) {
    const nodeArgs = ['--require', resolve('test/release/killedAtStep.cjs')];
    const {child, ended} = spawnCommand(command, {...env, KILL_AT_STEP}, {nodeArgs});
    expect((await ended).stderr).toBe('');
    expect(child.signalCode).toBe('SIGKILL');
  }
}

describe.each(releases())('what release %s stored', release => {
  async function places() {
    const {folder, remove} = sqliteFolderOf(release);
    onTestFinished(remove);
    return {DATA_DIR: folder, DATABASE_URL: await newDatabaseUrl()};
  }

  test('opens whole after a killed upgrade: every row, and every answer to the credentials of that day', async () => {
    const kind = onPostgres ? 'postgres' : 'sqlite';
    const {now, answers, rows} = jsonOf(release, `${kind}.json`);
    const env = {...(await places()), MASTER_KEY_FILE: fileOf(release, `${kind}.throw-away-key`)};
    if (onPostgres) await query(env.DATABASE_URL, String(dataOf(release, kind)));
    await killTwice(release, ['practices', 'list'], env);
    const server = await testServer({clock: stoppedAt(now), env});

    const {prescriptions = 0, submissions = 0, ...others} = rows;
    // A day’s count of wrong sign-in codes, which are now counted with each code.
    delete others.wrongTries;
    expect(await rowCounts(server)).toMatchObject({requests: prescriptions + submissions, ...others});
    expect(answers.length).toBeGreaterThan(20);
    for (const {credential, path, answer} of answers) {
      expect(stored(await clientOf(server.url, credential).get(path)), path).toMatchObject(answer);
    }
  });

  test('is restored from its backup, also after a restore was killed', async () => {
    const {now, answers, code} = jsonOf(release, 'sqlite.json');
    const {DATA_DIR, DATABASE_URL} = await places();
    const env = {
      DATA_DIR: join(DATA_DIR, 'empty'),
      DATABASE_URL,
      MASTER_KEY_FILE: fileOf(release, 'sqlite.throw-away-key'),
    };
    await killTwice(release, ['restore', fileOf(release, 'backup')], env);
    expect(await runCommand(['restore', fileOf(release, 'backup')], env)).toMatchObject({status: 0, stderr: ''});

    const server = await testServer({clock: stoppedAt(now), env});
    const {credential, path, answer} = answers.find(one => one.path === `/practices/${code}/bookings`);
    const shown = ({id, name, reason, start}) => ({id, name, reason, start});
    expect(answer.items.length).toBeGreaterThan(1);
    expect((await clientOf(server.url, credential).get(path)).items.map(shown)).toEqual(answer.items.map(shown));
  });
});
