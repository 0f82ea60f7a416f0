import {MINUTE, SECOND} from '#common/domain/time';
import {wayBack} from './wayBack';
import type {Config} from '#server/config';
import type {Log} from '#server/core/log';
import {SetupError} from '#server/core/setupError';
import type {Database, Engine} from './database';
import {faultOf, FAULTS, type Fault} from './faults';

const PROBE_EVERY = 5 * SECOND;

const REMEDIES: Record<Fault, (config: Config) => string> = {
  damaged: wayBack,
  full: () => 'Nothing is lost: make room, and writes work again.',
  unwritable: ({databaseUrl, dataDir}) =>
    databaseUrl
      ? 'Point DATABASE_URL at the primary, with a user who may write.'
      : `Let this user write ${dataDir} and its files, and check the disk.`,
};

const advice = (fault: Fault, config: Config): string => `${FAULTS[fault].cause} ${REMEDIES[fault](config)}`;

/** For a person at the terminal. Other errors stay as they are. */
export function explained(error: unknown, config: Config): unknown {
  const fault = faultOf(error);
  return fault ? new SetupError(advice(fault, config)) : error;
}

/** Notes the faults that the engine's work meets, so that `/health` does not depend on meeting them itself. */
export function watched(engine: Engine, config: Config, log: Log): Omit<Database, 'catalog'> {
  let latest: {fault: Fault; at: number} | undefined;
  let probedAt = -Infinity;
  // A small write may work on a full disk, so a fault stands for a minute. Damage stands until a restart.
  const standing = (): Fault | undefined =>
    latest && (latest.fault === 'damaged' || performance.now() - latest.at < MINUTE) ? latest.fault : undefined;

  function note(fault?: Fault): void {
    if (fault && standing() !== fault) log.error({task: 'database'}, advice(fault, config));
    if (fault && standing() !== 'damaged') latest = {fault, at: performance.now()};
  }

  function noteAndThrow(error: unknown): never {
    note(faultOf(error));
    throw error;
  }

  const {longWrites} = engine;
  return {
    ...engine,
    longWrites: longWrites && {...longWrites, run: (id, work) => longWrites.run(id, work).catch(noteAndThrow)},
    read: (work, lane) => engine.read(work, lane).catch(noteAndThrow),
    write: (work, practiceId) => engine.write(work, practiceId).catch(noteAndThrow),
    snapshot: work => engine.snapshot(work).catch(noteAndThrow),
    check: () => engine.check().catch(noteAndThrow),
    async fault() {
      if (performance.now() - probedAt > PROBE_EVERY) {
        probedAt = performance.now();
        await engine.probe().catch((error: unknown) => note(faultOf(error)));
      }
      return standing();
    },
  };
}
