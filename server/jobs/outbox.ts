import {MINUTE, RETENTION, SECOND} from '#common/domain/time';
import {RetryLater, type Consumer} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {takeFromOutbox} from '#server/db/outboxRows';
import type {Row} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';

type Applier = Extract<Consumer, {apply: unknown}>;
type Deliverer = Extract<Consumer, {deliver: unknown}>;

const AT_ONCE = 50;
/** On SQLite they share a commit. On PostgreSQL they leave half of the connections to requests. */
const PRACTICES_AT_ONCE = {sqlite: 16, postgres: 5};
/** How long a delivery is left to the process that took it. */
const LEASE = 30 * SECOND;
/** Lets the answer and the live update leave first, and gathers a burst into one transaction. */
const GATHER = 10;

export const retryWait = (attempts: number): number =>
  Math.min(SECOND * 2 ** attempts, 5 * MINUTE) * (0.75 + Math.random() / 4);

/** Feeds one consumer, so that slow mail cannot delay a call. */
export class OutboxWorker {
  private readonly underWay = new Set<Promise<void>>();
  private working?: Promise<void>;
  private timer?: NodeJS.Timeout;
  private again = false;
  private stopped = false;

  constructor(
    readonly consumer: Consumer,
    private readonly services: Services,
  ) {}

  wake(): void {
    if (!this.stopped) this.timer ??= setTimeout(() => void this.work(), GATHER);
  }

  /** Resolves once all that is due now has been tried. */
  async drain(): Promise<void> {
    do {
      await Promise.all(this.underWay);
      await this.work();
    } while (this.underWay.size > 0);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.working;
    await Promise.all(this.underWay);
  }

  private work(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.again = true;
    return (this.working ??= this.workWhileDue()
      .catch((error: unknown) => this.report(error))
      .finally(() => (this.working = undefined)));
  }

  private async workWhileDue(): Promise<void> {
    while (this.again && !this.stopped && this.underWay.size < AT_ONCE) {
      this.again = false;
      const now = this.services.clock();
      const {db, longWrites} = this.services.database;
      const held = longWrites?.marks() ?? [];
      const due = await db
        .selectFrom('outbox')
        .selectAll()
        .where('consumer', '=', this.consumer.name)
        .where('dueAt', '<=', now)
        .where(unexpired(now))
        .$if(held.length > 0, query => query.where(eb => eb.and(held.map(mark => eb('id', 'not like', `${mark}%`)))))
        .orderBy('dueAt')
        .limit(eb => eb.lit(AT_ONCE))
        .execute();
      if (due.length === 0) continue;
      await ('apply' in this.consumer ? this.applyAll(this.consumer, due) : this.deliverAll(this.consumer, due));
      if (due.length === AT_ONCE) this.again = true;
    }
  }

  private async applyAll(consumer: Applier, due: Row<'outbox'>[]): Promise<void> {
    const practiceIds = [...new Set(due.map(row => row.practiceId ?? ''))];
    const atOnce = PRACTICES_AT_ONCE[this.services.database.locksRows ? 'postgres' : 'sqlite'];
    while (practiceIds.length > 0) {
      const applying = practiceIds.splice(0, atOnce).map(async practiceId => {
        const rows = due.filter(row => row.practiceId === practiceId);
        try {
          await this.apply(consumer, practiceId, rows);
        } catch {
          // One at a time, so that one bad event does not hold up the others.
          for (const row of rows)
            await this.apply(consumer, practiceId, [row]).catch(error => this.postpone(row, error));
        }
      });
      await Promise.all(applying);
    }
  }

  private apply(consumer: Applier, practiceId: string, rows: Row<'outbox'>[]): Promise<void> {
    return this.services.store.writeEach(practiceId, rows, async (scope, row) => {
      if ((await takeFromOutbox(scope.shared, [row.id])).length > 0) await consumer.apply(scope, row.event);
    });
  }

  private async deliverAll(consumer: Deliverer, due: Row<'outbox'>[]): Promise<void> {
    const {database, clock} = this.services;
    const ids = due.map(row => row.id);
    const leased = await database.write(db =>
      db
        .updateTable('outbox')
        .set({dueAt: clock() + LEASE})
        .where('id', 'in', ids)
        .where('dueAt', '<=', clock())
        .returning('id')
        .execute(),
    );
    for (const row of due.filter(({id}) => leased.some(taken => taken.id === id))) {
      const delivery: Promise<void> = consumer
        .deliver(row.event, row)
        .then(() => database.write(db => takeFromOutbox(db, [row.id])))
        .then(undefined, error => this.postpone(row, error))
        .catch((error: unknown) => this.report(error))
        .then(() => {
          this.underWay.delete(delivery);
          if (this.again) this.wake();
        });
      this.underWay.add(delivery);
    }
  }

  private async postpone(row: Row<'outbox'>, error: unknown): Promise<void> {
    if (!(error instanceof RetryLater)) this.report(error);
    const delay = Math.ceil(error instanceof RetryLater ? error.delay : retryWait(row.attempts));
    const dueAt = this.services.clock() + delay;
    const worthUntil = error instanceof RetryLater ? (error.worthUntil ?? 0) : 0;
    // Its consumer gets one try after that time, in which to give up.
    const expiresAt = worthUntil > row.expiresAt ? Math.max(worthUntil, dueAt) + RETENTION : row.expiresAt;
    await this.services.database.db
      .updateTable('outbox')
      .set({attempts: row.attempts + 1, dueAt, expiresAt})
      .where('id', '=', row.id)
      .execute();
  }

  private report(err: unknown): void {
    this.services.log.warn({task: `outbox/${this.consumer.name}`, err}, 'will be tried again');
  }
}
