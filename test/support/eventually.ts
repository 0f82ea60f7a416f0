import {setTimeout as sleep} from 'node:timers/promises';

/** Asks again until the answer is truthy. */
export async function eventually<T>(
  ask: () => T | Promise<T>,
  what: string | (() => string) = 'the condition',
  timeout = 30_000,
) {
  const deadline = performance.now() + timeout;
  for (;;) {
    const answer = await ask();
    if (answer) return answer as NonNullable<T>;
    if (performance.now() > deadline) throw new Error(`Waited in vain for ${typeof what === 'string' ? what : what()}`);
    await sleep(10);
  }
}
