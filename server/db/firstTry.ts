/** Usual writes are over before this, so they never pay for a journal. */
const FIRST_TRY_MILLISECONDS = 25;

export class TooLong extends Error {}

/** A write begins as one transaction. Where it would pause and has grown long, it is given up, to begin again in steps. */
export class FirstTry {
  private endsAt = Infinity;

  begin(): void {
    this.endsAt = performance.now() + FIRST_TRY_MILLISECONDS;
  }

  pauseIfDue(): undefined {
    if (performance.now() > this.endsAt) throw new TooLong();
  }
}
