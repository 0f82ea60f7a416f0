import {accountProblems, accountRoutes} from '#common/contract/accounts';
import {commonProblems} from '#common/contract/problems';
import type {Route, Who} from '#common/contract/route';
import {secondFactorProblems, secondFactorRoutes} from '#common/contract/secondFactor';
import type {Instant} from '#common/domain/time';
import type {Claims} from '#server/adapters/crypto/tokens';
import {deviceRefOf, type Caller, type Patient} from '#server/core/caller';
import {Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Db} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';

/** What a client showed, checked for form and signature but not yet against the database. */
export interface Credentials {
  patient?: Patient;
  claims?: Claims;
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** All that a session may do until it has proved its account's second factor. */
const BEFORE_SECOND_FACTOR: readonly Route[] = [secondFactorRoutes.prove, accountRoutes.signOut];

const unauthorized = (): Refusal => new Refusal(commonProblems.unauthorized);

export async function readCredentials(services: Services, deviceId: unknown, token: unknown): Promise<Credentials> {
  const isDevice = typeof deviceId === 'string' && UUID.test(deviceId);
  const claims = typeof token === 'string' ? await services.tokens.verify(token) : undefined;
  if (token !== undefined && !claims) return {};
  return {patient: isDevice ? {kind: 'patient', deviceRef: deviceRefOf(services, deviceId)} : undefined, claims};
}

async function holderOf(db: Db, now: Instant, claims: Claims, route: Route): Promise<Caller> {
  if ('displayId' in claims) {
    const display = await db.selectFrom('displays').select('id').where('id', '=', claims.displayId).executeTakeFirst();
    if (!display) throw unauthorized();
    return {kind: 'display', practiceId: claims.practiceId, displayId: display.id};
  }
  const session = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .leftJoin('members', join =>
      join
        .onRef('members.accountId', '=', 'accounts.id')
        .on('members.joined', '=', true)
        .on('members.practiceId', '=', claims.practiceId ?? ''),
    )
    .leftJoin('practices', 'practices.id', 'members.practiceId')
    .leftJoin('secondFactors', 'secondFactors.id', 'accounts.id')
    .select(['sessions.accountId', 'accounts.email', 'members.practiceId', 'members.role'])
    .select(['sessions.secondFactorAt', 'secondFactors.confirmedAt', 'practices.requireSecondFactor'])
    .where('sessions.id', '=', claims.sid)
    .where(unexpired(now, 'sessions'))
    .executeTakeFirst();
  if (!session) throw unauthorized();
  const {accountId, email, practiceId, role} = session;
  const needsPractice = !route.who.includes('account');
  const hasSecondFactor = session.confirmedAt !== null;
  if (hasSecondFactor && session.secondFactorAt === null && !BEFORE_SECOND_FACTOR.includes(route)) {
    throw new Refusal(secondFactorProblems.second_factor_needed);
  }
  if (!hasSecondFactor && session.requireSecondFactor && needsPractice) {
    throw new Refusal(secondFactorProblems.second_factor_required);
  }
  if (practiceId && role) return {kind: 'staff', accountId, email, sessionId: claims.sid, practiceId, role};
  if (claims.practiceId && needsPractice) throw new Refusal(accountProblems.membership_ended);
  return {kind: 'account', accountId, email, sessionId: claims.sid, lostPracticeId: claims.practiceId ?? undefined};
}

function isOneOf(caller: Caller, who: Who): boolean {
  if (who === 'admin') return caller.kind === 'staff' && caller.role === 'admin';
  return caller.kind === who || (who === 'account' && caller.kind === 'staff');
}

/** Who is calling this route. Session, second factor and membership are read each time, so a removal takes effect at once. */
export async function authenticate(
  db: Db,
  now: Instant,
  route: Route,
  {patient, claims}: Credentials,
): Promise<Caller> {
  const {who} = route;
  if (who.includes('anyone')) return {kind: 'anyone'};
  const asPatient = patient && (!claims || who.every(kind => kind === 'patient'));
  const caller = asPatient ? patient : claims && (await holderOf(db, now, claims, route));
  if (!caller) throw unauthorized();
  if (!who.some(kind => isOneOf(caller, kind))) throw new Refusal(commonProblems.forbidden);
  return caller;
}
