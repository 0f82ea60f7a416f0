import {FairQueue} from './fairQueue';

/** In milliseconds. Turns follow each other for this long before the network is looked at. */
const LONGEST_STRETCH = 5;
const LOOK_AGAIN = 2;

/** Gives SQLite's connection, and with it the thread, to one at a time. */
export class Turns {
  private readonly waiting = new FairQueue<{key?: string; begin: () => void}>();
  private current?: {key?: string; since: number};
  private stretch = 0;
  private timer?: NodeJS.Timeout;

  take(key?: string): Promise<void> {
    return new Promise(begin => {
      this.waiting.add(key, {key, begin});
      this.passOn();
    });
  }

  end(): void {
    if (!this.current) return;
    const took = performance.now() - this.current.since;
    this.waiting.charge(this.current.key, took);
    this.current = undefined;
    if (this.stretch === 0 && took > 0) this.endStretchAfterNetwork();
    this.stretch += took;
    this.passOn();
  }

  private endStretchAfterNetwork(): void {
    setImmediate(() => {
      this.stretch = 0;
      this.passOn();
    });
  }

  private passOn(): void {
    if (this.current || this.stretch > LONGEST_STRETCH || this.waiting.isEmpty) return;
    const next = this.waiting.next();
    if (next) {
      this.current = {key: next.key, since: performance.now()};
      return next.begin();
    }
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.passOn();
    }, LOOK_AGAIN);
  }
}
