import type {Scope} from './scope';

/** A write that is over before its first step ends is whole or not at all. */
const FIRST_STEP_MILLISECONDS = 25;
const STEP_MILLISECONDS = 10;

/** Cuts a write into steps at the places that it names itself. Each step is a transaction. */
export class LongWrite<Value> {
  outcome?: {value: Value};
  /** The first step's. It goes on in each later transaction. */
  scope?: Scope;
  private stepEnds = 0;
  private step?: {end: () => void; fail: (error: unknown) => void};
  private resume?: () => void;

  constructor(private readonly work: (scope: Scope) => Promise<Value>) {}

  /** Resolves when the work has ended or paused. */
  runStep(scope: Scope): Promise<void> {
    this.stepEnds = performance.now() + (this.resume ? STEP_MILLISECONDS : FIRST_STEP_MILLISECONDS);
    return new Promise((end, fail) => {
      this.step = {end, fail};
      if (this.resume) return this.resume();
      this.scope = scope;
      this.work(scope).then(
        value => {
          this.outcome = {value};
          this.step?.end();
        },
        (error: unknown) => this.step?.fail(error),
      );
    });
  }

  /** If the step cannot be committed, the work never goes on. */
  pauseIfDue(): Promise<void> | undefined {
    if (performance.now() <= this.stepEnds) return undefined;
    return new Promise(resume => {
      this.resume = resume;
      this.step?.end();
    });
  }
}
