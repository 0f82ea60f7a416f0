import {MINUTE, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    /** One row a practice, under the practice's id: when any of its staff last changed something. */
    staffActivity: {id: string; practiceId: string; activeAt: Instant};
  }
}

export const staffActiveAt = async (scope: Scope): Promise<Instant | null> =>
  (await scope.allRows('staffActivity'))[0]?.activeAt ?? null;

/** At most once a minute, so that it costs a busy desk nothing. */
export async function noteActivity(scope: Scope): Promise<void> {
  const {now, practice} = scope;
  const last = await staffActiveAt(scope);
  if (last === null) await scope.insertRow('staffActivity', {id: practice.id, activeAt: now});
  else if (Math.abs(now - last) >= MINUTE) await scope.updateRow('staffActivity', practice.id, {activeAt: now});
}
