import {setImmediate as letRequestsIn, setTimeout as sleep} from 'node:timers/promises';
import type {Db} from '#server/db/tables';
import {FairQueue} from './fairQueue';

/** Keeps the event loop from being held for long. */
const MOST_IN_ONE_COMMIT = 16;
/** In milliseconds. After this long no further write joins a commit, nor does one that took as long last time. */
const LONGEST_COMMIT = 10;

type Work<T> = (db: Db) => Promise<T>;

interface Waiting {
  practiceId?: string;
  work: Work<unknown>;
  resolve: (value: unknown) => void;
  reject: (error: unknown) => void;
}

interface Transactions {
  transaction: <T>(work: Work<T>) => Promise<T>;
  /** Takes back only its own work if that fails. Throws when the whole transaction is lost. */
  savepoint: (work: () => Promise<unknown>) => Promise<PromiseSettledResult<unknown>>;
}

/**
 * Writes that arrive together run one after another in one transaction, and share its wait for the disk.
 * None is answered before the commit, not even with a refusal, which may rest on an earlier one of them.
 */
export class SharedCommits {
  private readonly waiting = new FairQueue<Waiting>();
  private working?: Promise<void>;

  constructor(private readonly database: Transactions) {}

  write<T>(work: Work<T>, practiceId?: string): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.waiting.add(practiceId, {practiceId, work, resolve: resolve as Waiting['resolve'], reject});
      this.working ??= this.commitWhileDue();
    });
  }

  async idle(): Promise<void> {
    await this.working;
  }

  private async commitWhileDue(): Promise<void> {
    while (!this.waiting.isEmpty) {
      await letRequestsIn();
      const first = this.waiting.next();
      await (first ? this.commit(first) : sleep(1));
    }
    this.working = undefined;
  }

  private async commit(first: Waiting): Promise<void> {
    const writes = [first];
    const done: {outcome: PromiseSettledResult<unknown>; took: number}[] = [];
    let workedUntil = 0;
    try {
      await this.database.transaction(async db => {
        const started = (workedUntil = performance.now());
        for (const {work} of writes) {
          const outcome = await this.database.savepoint(() => work(db));
          done.push({outcome, took: performance.now() - workedUntil});
          workedUntil = performance.now();
          const hasRoom = writes.length < MOST_IN_ONE_COMMIT && workedUntil - started < LONGEST_COMMIT;
          const next = hasRoom && this.waiting.next(LONGEST_COMMIT);
          if (next) writes.push(next);
        }
      });
    } catch (error) {
      return writes.forEach(({reject}) => reject(error));
    }
    done.forEach(({outcome, took}, place) => {
      const {practiceId, resolve, reject} = writes[place] as Waiting;
      this.waiting.charge(practiceId, took);
      if (outcome.status === 'fulfilled') resolve(outcome.value);
      else reject(outcome.reason);
    });
  }
}
