import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';

const SLOTS_A_STEP = 300;

export interface Span {
  from: Instant;
  before: Instant;
}

/** For a write that goes through any number of one queue's slots. Returns the sum of what `work` counted. */
export async function inSlotSteps(
  scope: Scope,
  queueId: string,
  {from, before}: Span,
  work: (step: Span) => Promise<number | bigint | void>,
): Promise<number> {
  let count = 0;
  while (from < before) {
    await scope.letOthersIn();
    const ahead = scope.from('slots').select('start').where('queueId', '=', queueId).where('start', '>=', from);
    const next = await ahead.orderBy('start').limit(1).offset(SLOTS_A_STEP).executeTakeFirst();
    const step = {from, before: Math.min(next?.start ?? before, before)};
    count += Number((await work(step)) ?? 0);
    from = step.before;
  }
  return count;
}

export const deleteSlotsIn = (scope: Scope, queueId: string, span: Span, {keepBooked = true} = {}): Promise<number> =>
  inSlotSteps(scope, queueId, span, async ({from, before}) => {
    const slots = scope.delete('slots').where('queueId', '=', queueId);
    const inStep = slots.where('start', '>=', from).where('start', '<', before);
    return (await (keepBooked ? inStep.where('state', '!=', 'booked') : inStep).executeTakeFirstOrThrow())
      .numDeletedRows;
  });
