import type {Scope} from '#server/db/scope';

/** Longer than any turn, step or first try. */
export function computeForLong(): void {
  for (const until = performance.now() + 30; performance.now() < until;);
}

/** On SQLite a write goes on from here as a long one, with all that it did so far committed. */
export async function endStep(scope: Scope): Promise<void> {
  computeForLong();
  await scope.letOthersIn();
}
