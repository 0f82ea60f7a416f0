import type {PublicQueue} from '../../../src/common/contract/queues';
import type {Scope} from '../../core/scope';

export async function publicQueues(scope: Scope): Promise<PublicQueue[]> {
  const queues = await scope.from('queues').selectAll().orderBy('sortIndex').execute();
  return queues.map(queue => ({...queue, length: 0, closedReason: null, opensAt: null, hasHours: false, withinHours: false, startsAt: null, pausedUntil: null, calling: false, etaMinutes: 0, likelyAt: null}));
}
