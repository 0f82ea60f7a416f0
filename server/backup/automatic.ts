import {mkdir, readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {DAY, HOUR, SECOND, type Instant} from '#common/domain/time';
import {systemClock} from '#server/core/clock';
import {consumer, type Feature, type Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {SetupError} from '#server/core/setupError';
import {readState, saveState} from '#server/db/serverState';
import {checkClock, type Doubt} from '#server/jobs/clockWatch';
import {backupsIn, fileFor, type Kind} from '#server/db/backupFolder';
import {followRestore} from './followRestore';
import {saveBackup} from './saveBackup';

const RHYTHM: Record<Kind, {every: number; keptFor: number}> = {
  hourly: {every: HOUR, keptFor: DAY},
  daily: {every: DAY, keptFor: 30 * DAY},
};

/** A backup from the future was made under a wrong clock, or today's is wrong. It goes once this many have followed. */
const ENOUGH_TO_REPLACE = 3;

/** Keeps the newest of each hour or day, so one that follows a removal replaces the one that still held it. */
async function prune(folder: string, kind: Kind, now: Instant, doubt?: Doubt): Promise<void> {
  const {every, keptFor} = RHYTHM[kind];
  const backups = backupsIn(folder).filter(backup => backup.kind === kind);
  const periods = new Set<number>();
  for (const {file, madeAt} of backups.filter(backup => backup.madeAt <= now)) {
    const period = Math.floor(madeAt / every);
    const age = (doubt && madeAt < doubt.to ? doubt.from : now) - madeAt;
    if (periods.has(period) || age > keptFor) await rm(file, {force: true});
    else periods.add(period);
  }
  if (periods.size < ENOUGH_TO_REPLACE) return;
  for (const {file, madeAt} of backups) if (madeAt > now + every) await rm(file, {force: true});
}

/** Those of a process that was killed. Files carry the system's time. */
async function dropDrafts(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter(one => /^(hourly|daily)-.*\.unfinished$/.test(one))) {
    const {mtimeMs = Infinity} = (await stat(join(folder, name)).catch(() => undefined)) ?? {};
    if (systemClock() - mtimeMs > HOUR) await rm(join(folder, name), {force: true});
  }
}

async function backUpIfDue(services: Services, folder: string, kind: Kind): Promise<void> {
  const {database, clock} = services;
  const now = clock();
  const {madeAt = 0} = backupsIn(folder).find(backup => backup.kind === kind && backup.madeAt <= now) ?? {};
  const isNewPeriod = Math.floor(now / RHYTHM[kind].every) > Math.floor(madeAt / RHYTHM[kind].every);
  const removal = await readState(database.db, 'removal');
  // One from the future was noted under a wrong clock, and no backup could ever be newer.
  const followsRemoval = kind === 'hourly' && removal && removal.at >= madeAt && removal.at <= now;
  if (!isNewPeriod && !followsRemoval) return;

  // A damaged database must not push the good backups out.
  if (isNewPeriod) await database.check();
  await mkdir(folder, {recursive: true, mode: 0o700});
  await saveBackup(services, fileFor(folder, kind, now), {withoutBookings: kind === 'daily'});
  await prune(folder, kind, now, await checkClock(services));
  await dropDrafts(folder);
}

const backUp: Job = {
  name: 'backups',
  every: 20 * SECOND,
  async run(services) {
    const {config, database, log} = services;
    const isInUse = await database.db.selectFrom('accounts').select('id').orderBy('id').limit(1).executeTakeFirst();
    if (!config.backupDir || (!isInUse && backupsIn(config.backupDir).length === 0)) return;
    try {
      for (const kind of ['hourly', 'daily'] as const) await backUpIfDue(services, config.backupDir, kind);
    } catch (error) {
      // These name the cause and the way back, and quote no data.
      if (error instanceof SetupError) log.error({task: 'backups'}, error.message);
      throw error;
    }
  },
};

export const automaticBackups: Pick<Feature, 'consumers' | 'jobs'> = {
  jobs: [backUp, followRestore],
  consumers: ({config, database, clock}) =>
    config.backupDir
      ? [
          consumer({
            name: 'backups',
            events: ['removed', 'device_erasing', 'practice_deleted', 'clock_corrected'],
            deliver: () => database.write(db => saveState(db, 'removal', {at: clock()})),
          }),
        ]
      : [],
};
