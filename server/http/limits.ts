import {accountRoutes} from '../../src/common/contract/accounts';
import {bookingRoutes} from '../../src/common/contract/bookings';
import {memberRoutes} from '../../src/common/contract/members';
import {practiceRoutes} from '../../src/common/contract/practices';
import type {Route} from '../../src/common/contract/route';
import {ticketRoutes} from '../../src/common/contract/tickets';
import {DAY, HOUR, MINUTE} from '../../src/common/domain/time';
import {isLoopback} from '../config';
import type {Caller} from '../core/caller';
import {countUse} from '../core/counters';
import type {AnyRequest} from '../core/feature';
import type {KeyPlace} from '../core/idempotency';
import {tooManyUntil} from '../core/refusal';

interface Limit {
  name: string;
  /** Every write, unless given. */
  route?: Route;
  by: Caller['kind'][];
  per: 'device' | 'account' | 'address' | 'address and practice' | 'address and email';
  most: number;
  window: number;
}

/** Those per address leave room for a whole waiting room on one Wi-Fi, but not for filling a queue or a calendar. */
const LIMITS: Limit[] = [
  {name: 'writes', by: ['patient'], per: 'device', most: 1000, window: HOUR},
  {name: 'writes', by: ['patient', 'anyone'], per: 'address', most: 5000, window: HOUR},
  {name: 'joins', route: ticketRoutes.join, by: ['patient'], per: 'address and practice', most: 120, window: HOUR},
  {name: 'bookings', route: bookingRoutes.book, by: ['patient'], per: 'address and practice', most: 200, window: DAY},
  {
    name: 'codes',
    route: accountRoutes.requestCode,
    by: ['anyone'],
    per: 'address and email',
    most: 10,
    window: 10 * MINUTE,
  },
  {name: 'codes', route: accountRoutes.requestCode, by: ['anyone'], per: 'address and email', most: 40, window: DAY},
  {name: 'codes', route: accountRoutes.requestCode, by: ['anyone'], per: 'address', most: 60, window: HOUR},
  {name: 'invitations', route: memberRoutes.invite, by: ['staff'], per: 'account', most: 50, window: DAY},
  {name: 'invitations', route: memberRoutes.invite, by: ['staff'], per: 'address', most: 100, window: DAY},
  {name: 'invitations', route: memberRoutes.inviteAgain, by: ['staff'], per: 'account', most: 50, window: DAY},
  {name: 'invitations', route: memberRoutes.inviteAgain, by: ['staff'], per: 'address', most: 100, window: DAY},
  {name: 'practices', route: practiceRoutes.create, by: ['account', 'staff'], per: 'address', most: 20, window: DAY},
];

/** Nothing for a limit that does not apply. A loopback client is this machine itself, since a proxy names its clients. */
function subjectOf({per}: Limit, {caller, address, body}: AnyRequest, practiceId: string | null): string | false {
  if (per === 'device') return caller.kind === 'patient' && caller.deviceRef;
  if (per === 'account') return 'accountId' in caller && caller.accountId;
  if (per === 'address and email') return `${address} ${(body as {email: string}).email}`;
  return !isLoopback(address) && (per === 'address' ? address : `${address} ${practiceId}`);
}

/** Counts a write that is about to be committed, and refuses it past a limit. */
export async function enforceLimits({db, now, practiceId}: KeyPlace, route: Route, request: AnyRequest): Promise<void> {
  const allowances = LIMITS.flatMap(limit => {
    const applies = limit.by.includes(request.caller.kind) && (limit.route ?? route) === route;
    const subject = applies && subjectOf(limit, request, practiceId);
    return subject ? [{...limit, key: `${limit.name} ${subject}`}] : [];
  });
  const until = await countUse(db, request.services.keys, now, allowances);
  if (until) throw tooManyUntil(until, now);
}

/** For the one read that anyone can make expensive. Refuses it past its limit. */
export async function countLongList({services, address}: Pick<AnyRequest, 'services' | 'address'>): Promise<void> {
  if (isLoopback(address)) return;
  const allowance = {key: `long lists ${address}`, most: 30, window: 10 * MINUTE};
  const until = await services.store.transaction(({db, now}) => countUse(db, services.keys, now, [allowance]));
  if (until) throw tooManyUntil(until, services.clock());
}
