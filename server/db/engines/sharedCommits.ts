import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Db} from '#server/db/tables';

/** Keeps the event loop from being held for long. */
const MOST_IN_ONE_COMMIT = 16;

type Work<T> = (db: Db) => Promise<T>;

interface Waiting {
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
  private readonly waiting: Waiting[] = [];
  private working?: Promise<void>;

  constructor(private readonly database: Transactions) {}

  write<T>(work: Work<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.waiting.push({work, resolve: resolve as Waiting['resolve'], reject});
      this.working ??= this.commitWhileDue();
    });
  }

  async idle(): Promise<void> {
    await this.working;
  }

  private async commitWhileDue(): Promise<void> {
    while (this.waiting.length > 0) {
      await letRequestsIn();
      const writes = this.waiting.splice(0, MOST_IN_ONE_COMMIT);
      const outcomes = await this.commit(writes).catch((reason: unknown) =>
        writes.map((): PromiseRejectedResult => ({status: 'rejected', reason})),
      );
      outcomes.forEach((outcome, place) =>
        outcome.status === 'fulfilled' ? writes[place]?.resolve(outcome.value) : writes[place]?.reject(outcome.reason),
      );
    }
    this.working = undefined;
  }

  private commit(writes: Waiting[]): Promise<PromiseSettledResult<unknown>[]> {
    return this.database.transaction(async db => {
      const outcomes: PromiseSettledResult<unknown>[] = [];
      for (const {work} of writes) outcomes.push(await this.database.savepoint(() => work(db)));
      return outcomes;
    });
  }
}
