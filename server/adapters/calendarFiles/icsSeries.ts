import {createContext, Script} from 'node:vm';
import ICAL from 'ical.js';
import {SECOND, type Instant} from '#common/domain/time';
import type {Property} from './icsLines';
import type {Zone} from './icsTimes';

const LONGEST_EXPANSION = 3 * SECOND;
const context = createContext({work: undefined});
const callWork = new Script('work()');

/** The library searches for ever for a day that never comes, such as 30 February. */
function withTimeLimit<Value>(work: () => Value): Value {
  context.work = work;
  return callWork.runInContext(context, {timeout: LONGEST_EXPANSION}) as Value;
}

interface Rule {
  freq?: string;
  count?: number;
  until?: string;
}

export const isEndless = ([, , , rule]: Property): boolean => !(rule as Rule).count && !(rule as Rule).until;

/**
 * A rule's starts, up to and with the first one after `horizon`. The library counts on the wall clock only, and the
 * zone is applied here: without a VTIMEZONE it would compare UNTIL wrongly.
 */
export function startsByRule([, , , value]: Property, first: string, zone: Zone, horizon: Instant): Instant[] {
  const {until = '', ...rule} = value as Rule;
  if (!['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'].includes(rule.freq ?? '')) throw new Error('No rule for appointments');
  const last = !until ? Infinity : until.endsWith('Z') ? Date.parse(until) : zone(until.padEnd(19, 'T23:59:59'));
  return withTimeLimit(() => {
    const times = ICAL.Recur.fromData(rule as never).iterator(ICAL.Time.fromDateTimeString(first.slice(0, 19)));
    const starts: Instant[] = [];
    for (let time = times.next(); time; time = times.next()) {
      const start = zone(time.toString());
      if (start > last) break;
      starts.push(start);
      if (start > horizon) break;
    }
    return starts;
  });
}
