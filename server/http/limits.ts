import type {RateLimit, Route} from '#common/contract/route';
import {HOUR} from '#common/domain/time';
import {isLoopback} from '#server/config';
import type {AnyRequest} from '#server/core/feature';
import {tooManyUntil} from '#server/core/refusal';
import {countUse, isUsedUp, type Allowance} from '#server/db/counters';
import type {KeyPlace} from '#server/db/idempotency';
import {hasStaffAt} from '#server/features/identity';

/** Beside those that a route declares. */
const ON_EVERY_WRITE: RateLimit[] = [
  {counts: 'writes', by: ['patient'], per: 'device', most: 1000, window: HOUR},
  {counts: 'writes', by: ['patient'], per: 'address', most: 5000, window: HOUR},
];

/** Not where staff work, or anybody on their Wi-Fi could keep the TV from being paired. */
const ON_ANONYMOUS_WRITE: RateLimit = {counts: 'anonymous writes', per: 'address', most: 5000, window: HOUR};

/** Each number or email address that a patient gives is sent a message, at the operator's cost and to anybody. */
const ON_GIVING_ADDRESS: RateLimit = {counts: 'addresses', by: ['patient'], per: 'address', most: 60, window: HOUR};

const givesAddress = (body: unknown): boolean => ['phone', 'email'].some(field => Boolean(Object(body)[field]));

/** Nothing for a limit that does not apply. A loopback client is this machine itself, since a proxy names its clients. */
function subjectOf({per}: RateLimit, {caller, address}: AnyRequest, practiceId: string | null): string | false {
  if (per === 'device') return caller.kind === 'patient' && caller.deviceRef;
  if (per === 'account') return 'accountId' in caller && caller.accountId;
  return !isLoopback(address) && (per === 'address' ? address : `${address} ${practiceId}`);
}

/** Counts a write that is about to be committed, and refuses it past a limit. */
export async function enforceLimits({db, now, practiceId}: KeyPlace, route: Route, request: AnyRequest): Promise<void> {
  const {caller, address, services} = request;
  const isStranger = caller.kind === 'anyone' && !(await hasStaffAt(db, services, address));
  const limits = [
    ...ON_EVERY_WRITE,
    ...(isStranger ? [ON_ANONYMOUS_WRITE] : []),
    ...(route.limits ?? []),
    ...(givesAddress(request.body) ? [ON_GIVING_ADDRESS] : []),
  ];
  const allowances: Allowance[] = [];
  for (const limit of limits) {
    const applies = limit.by?.some(kind => kind === caller.kind) ?? true;
    const subject = applies && subjectOf(limit, request, practiceId);
    if (!subject) continue;
    const allowance = {key: `${limit.counts} ${subject}`, ...limit};
    const {leavesEachPractice: most} = limit;
    const isLeftOver = most && (await isUsedUp(db, services.keys, now, allowance));
    allowances.push(isLeftOver ? {...allowance, key: `${limit.counts} left to ${practiceId}`, most} : allowance);
  }
  const until = await countUse(db, services.keys, now, allowances);
  if (until) throw tooManyUntil(until, now);
}
