import type {Route} from '#common/contract/route';
import {toast} from '#common/overlays';
import type {Outcome} from '../useAction';

/** This desk's latest write to each record. A record keeps its identity until its view shows a change to it. */
const latestWrites = new WeakMap<object, Promise<Outcome<unknown> | undefined>>();

/** After an `inline` write. A failure to reach the server is a toast already. */
export function toastRefusal(outcome: Outcome<unknown> | undefined, route: Route): void {
  if (outcome?.ok === false && outcome.problem.status !== 0) toast(outcome.errorText, {failed: route});
}

/**
 * For a press that changes a record at once, and may come before the screen shows the press before it. A colleague's
 * change refuses it, but this desk's own does not. `send` acts `inline`, since the refusal is told here.
 */
export async function actOnShown<Stored extends object, Changed extends Stored>(
  record: Stored,
  route: Route,
  send: (seen: Stored) => Promise<Outcome<Changed> | undefined>,
): Promise<Outcome<Changed> | undefined> {
  const writeBefore = latestWrites.get(record);
  const write = send(record).then(async first => {
    const own = first?.ok === false && first.problem.code === 'changed_meanwhile' ? await writeBefore : undefined;
    return own?.ok ? send(own.answer as Stored) : first;
  });
  latestWrites.set(record, write);
  const outcome = await write;
  toastRefusal(outcome, route);
  return outcome;
}
