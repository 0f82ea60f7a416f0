import type {RateLimit, Route} from '#common/contract/route';
import {HOUR} from '#common/domain/time';
import {isLoopback} from '#server/config';
import type {AnyRequest} from '#server/core/feature';
import {tooManyUntil} from '#server/core/refusal';
import {countUse} from '#server/db/counters';
import type {KeyPlace} from '#server/db/idempotency';

/** Beside those that a route declares. */
const ON_EVERY_WRITE: RateLimit[] = [
  {counts: 'writes', by: ['patient'], per: 'device', most: 1000, window: HOUR},
  {counts: 'writes', by: ['patient'], per: 'address', most: 5000, window: HOUR},
  // Apart, so that patients on the practice's Wi-Fi cannot keep its TV from being paired.
  {counts: 'anonymous writes', by: ['anyone'], per: 'address', most: 5000, window: HOUR},
];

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
  const limits = [
    ...ON_EVERY_WRITE,
    ...(route.limits ?? []),
    ...(givesAddress(request.body) ? [ON_GIVING_ADDRESS] : []),
  ];
  const allowances = limits.flatMap(limit => {
    const applies = limit.by?.some(kind => kind === request.caller.kind) ?? true;
    const subject = applies && subjectOf(limit, request, practiceId);
    return subject ? [{key: `${limit.counts} ${subject}`, ...limit}] : [];
  });
  const until = await countUse(db, request.services.keys, now, allowances);
  if (until) throw tooManyUntil(until, now);
}
