import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {SECOND, type Instant} from '#common/domain/time';
import type {Consumer, Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {checkClock} from './clockWatch';
import {OutboxWorker} from './outbox';

interface Scheduled {
  job: Job;
  startedAt?: Instant;
  finishedAt?: Instant;
  running?: Promise<void>;
}

/** Runs the jobs and the outbox. What is due is decided by the clock that was passed in, not by timers. */
export class Background {
  readonly scheduled: Scheduled[];
  private readonly workers: OutboxWorker[];
  private timer?: NodeJS.Timeout;
  private lastStart = Promise.resolve();

  constructor(
    private readonly services: Services,
    jobs: Job[],
    consumers: Consumer[],
  ) {
    this.scheduled = jobs.map(job => ({job}));
    this.workers = consumers.map(consumer => new OutboxWorker(consumer, services));
    services.store.on('enqueued', name => this.workers.find(worker => worker.consumer.name === name)?.wake());
  }

  get consumerNames(): string[] {
    return this.workers.map(worker => worker.consumer.name);
  }

  start(): void {
    this.timer = setInterval(() => this.tick(), SECOND);
    this.tick();
  }

  /** Runs every job now, and everything that follows from it. */
  async catchUp(): Promise<void> {
    for (const entry of this.scheduled) {
      await entry.running;
      await this.run(entry);
    }
    await this.drainOutbox();
  }

  async drainOutbox(): Promise<void> {
    // Twice: a workflow makes a card, which makes a push.
    for (const worker of [...this.workers, ...this.workers]) await worker.drain();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all([...this.scheduled.map(entry => entry.running), ...this.workers.map(worker => worker.stop())]);
  }

  private tick(): void {
    const now = this.services.clock();
    for (const entry of this.scheduled) {
      // Half a tick early rather than a whole one late. A clock that was set back makes everything due.
      const waited = Math.abs(now - (entry.startedAt ?? 0)) + SECOND / 2;
      if (waited >= entry.job.every) void this.run(entry);
    }
    for (const worker of this.workers) worker.wake();
  }

  private run(entry: Scheduled): Promise<void> {
    if (entry.running) return entry.running;
    const {clock, log} = this.services;
    entry.startedAt = clock();
    // Jobs fall due together, and their first queries would add up to one long wait for requests.
    this.lastStart = this.lastStart.then(() => letRequestsIn());
    entry.running = this.lastStart
      .then(async () => (entry.job.needsSureClock && (await checkClock(this.services))) || entry.job.run(this.services))
      .then(() => void (entry.finishedAt = clock()))
      .catch((err: unknown) => log.error({task: entry.job.name, err}, 'job failed'))
      .finally(() => (entry.running = undefined));
    return entry.running;
  }
}
