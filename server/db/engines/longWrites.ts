import {randomUUID} from 'node:crypto';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import type {LongWrite, LongWrites} from '#server/db/database';
import type {Db} from '#server/db/tables';
import {restAfter} from '#server/db/throttled';
import type {Checkpoints} from './checkpoints';
import {clearSome, JournalWriter, undoSome} from './journal';
import type {Turns} from './turns';

const STEP_MILLISECONDS = 10;

export interface Connection {
  file: Sqlite.Database;
  /** `before` runs ahead of each statement. */
  dbWith: (before: () => Promise<void> | undefined) => Db;
}

interface Unfinished {
  mark: string;
  /** In the journal, once a step has been committed. */
  number?: number;
  /** Missing while it could not be taken back, and nobody is trying. */
  ending?: Promise<unknown>;
}

/** Runs a write in many short transactions, between which other practices are served. */
export class SteppedWrites implements LongWrites {
  private readonly unfinished = new Map<string, Unfinished>();
  private opening?: Promise<Connection & {journal: JournalWriter}>;
  private clearing?: Promise<void>;
  private holdingBack?: Promise<void>;

  constructor(
    private readonly main: Sqlite.Database,
    private readonly turns: Turns,
    private readonly checkpoints: Checkpoints,
    private readonly connect: () => Connection,
  ) {}

  readonly marks = (): string[] => [...this.unfinished.values()].map(({mark}) => mark);

  readonly untilWhole = (practiceId: string): Promise<unknown> | undefined => {
    const write = this.unfinished.get(practiceId);
    return write && (write.ending ??= this.takeBack(practiceId, write));
  };

  async run<T>(practiceId: string, work: (db: Db, longWrite: LongWrite) => Promise<T>): Promise<T> {
    for (let wait; (wait = this.holdingBack ?? this.untilWhole(practiceId));) await wait;
    const write: Unfinished = {mark: randomUUID()};
    this.unfinished.set(practiceId, write);
    const running = this.inSteps(practiceId, write, work);
    write.ending = running.then(
      () => this.unfinished.delete(practiceId),
      () => this.takeBack(practiceId, write),
    );
    // What a full disk keeps from being taken back or cleared now is tried again by `tidy`.
    await write.ending.then(() => this.clear()).catch(() => {});
    return running;
  }

  /** Resolves at a moment when no write is partly done. New ones wait for that moment. */
  untilAllWhole(): Promise<void> {
    const all = async (): Promise<void> => {
      for (const practiceId of this.unfinished.keys()) await this.untilWhole(practiceId);
    };
    return (this.holdingBack ??= all().finally(() => (this.holdingBack = undefined)));
  }

  async tidy(): Promise<void> {
    for (const [practiceId, {ending}] of this.unfinished) if (!ending) await this.untilWhole(practiceId);
    await this.clear();
  }

  async close(): Promise<void> {
    await Promise.allSettled([this.untilAllWhole()]);
    await Promise.allSettled([this.clearing, this.opening?.then(({file}) => file.close())]);
  }

  private async inSteps<T>(
    practiceId: string,
    write: Unfinished,
    work: (db: Db, longWrite: LongWrite) => Promise<T>,
  ): Promise<T> {
    const {file, dbWith, journal} = await (this.opening ??= this.open());
    let began = 0;
    let pausing: Promise<void> | undefined;
    let hasTurn = false;

    const begin = async (): Promise<void> => {
      await this.turns.take(practiceId);
      hasTurn = true;
      began = performance.now();
      file.exec('begin immediate');
      journal.write = write.number ?? journal.begin();
    };
    const pause = async (): Promise<void> => {
      file.exec('commit');
      write.number = journal.write;
      hasTurn = false;
      this.turns.end();
      await this.flushAndRest(began, practiceId);
      await begin();
      // A pause that failed stays, so that every later statement fails with it.
      pausing = undefined;
    };
    const pauseIfDue = (): Promise<void> | undefined =>
      (pausing ??= performance.now() - began > STEP_MILLISECONDS ? pause() : undefined);

    try {
      await begin();
      const result = await work(dbWith(pauseIfDue), {mark: write.mark, pauseIfDue});
      await pausing;
      journal.finish();
      file.exec('commit');
      return result;
    } finally {
      // Of two queries side by side, one may fail while the other has paused or wants to go on.
      await pausing?.catch(() => {});
      (pausing = Promise.reject(new Error('The write has ended'))).catch(() => {});
      if (hasTurn) this.leave(file);
    }
  }

  private leave(file: Sqlite.Database): void {
    try {
      if (file.inTransaction) file.exec('rollback');
    } finally {
      this.turns.end();
    }
  }

  private async takeBack(practiceId: string, write: Unfinished): Promise<void> {
    const {number} = write;
    try {
      if (number) await this.repeat(() => undoSome(this.main, number), practiceId);
      this.unfinished.delete(practiceId);
    } catch (error) {
      write.ending = undefined;
      throw error;
    }
  }

  private clear(): Promise<void> {
    const all = (): Promise<void> => this.repeat(() => clearSome(this.main));
    return (this.clearing = this.clearing?.then(all, all) ?? all());
  }

  private async repeat(isDoneAfterMore: () => boolean, practiceId?: string): Promise<void> {
    for (;;) {
      let began = 0;
      const isDone = await this.inTurn(practiceId, () => {
        began = performance.now();
        return isDoneAfterMore();
      });
      if (isDone) return;
      await this.flushAndRest(began, practiceId);
    }
  }

  private async flushAndRest(began: number, practiceId?: string): Promise<void> {
    await this.inTurn(practiceId, () => this.checkpoints.flush());
    await restAfter(began);
  }

  private async inTurn<T>(practiceId: string | undefined, work: () => T): Promise<T> {
    await this.turns.take(practiceId);
    try {
      return work();
    } finally {
      this.turns.end();
    }
  }

  private async open(): Promise<Connection & {journal: JournalWriter}> {
    let connection: Connection | undefined;
    try {
      const {file} = (connection = this.connect());
      const journal = await this.inTurn(undefined, () => new JournalWriter(file));
      for (const table of journal.tables()) await letRequestsIn().then(() => journal.watch(table));
      return {...connection, journal};
    } catch (error) {
      connection?.file.close();
      this.opening = undefined;
      throw error;
    }
  }
}
