/** Usual reads are over before this, so they never pay for a connection of their own. */
const FIRST_TURN_MILLISECONDS = 15;
const TURN_MILLISECONDS = 4;

/** Cuts a read into turns, between which other requests are answered. */
export class LongRead {
  private turnEnds = performance.now() + FIRST_TURN_MILLISECONDS;
  private pausing?: Promise<void>;
  private isOver = false;

  constructor(private readonly stepAside: () => Promise<void>) {}

  /** Nothing to wait for while the turn lasts. */
  pauseIfDue(): Promise<void> | undefined {
    if (this.isOver || performance.now() <= this.turnEnds) return undefined;
    return (this.pausing ??= this.stepAside().then(() => {
      this.turnEnds = performance.now() + TURN_MILLISECONDS;
      this.pausing = undefined;
    }));
  }

  /** Of two queries side by side, one may fail while the other has paused. */
  end(): Promise<void> | undefined {
    this.isOver = true;
    return this.pausing;
  }
}
