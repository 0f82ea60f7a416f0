import type {Db} from './tables';

/** Usual reads are over before this, so they never pay for a connection of their own. */
const FIRST_TURN_MILLISECONDS = 30;
const TURN_MILLISECONDS = 4;

/** Cuts a read into turns, between which other requests are answered. */
export class LongRead {
  private turnEnds = performance.now() + FIRST_TURN_MILLISECONDS;

  constructor(private readonly stepAside: () => Promise<Db>) {}

  get isDue(): boolean {
    return performance.now() > this.turnEnds;
  }

  async pause(): Promise<Db> {
    const db = await this.stepAside();
    this.turnEnds = performance.now() + TURN_MILLISECONDS;
    return db;
  }
}
