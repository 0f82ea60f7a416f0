import {randomUUID} from 'node:crypto';
import type {Role} from '#common/contract/accounts';
import {INVITATION_DAYS, memberProblems, type Invitation, type Member} from '#common/contract/members';
import type {StaffLanguage} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {DAY, iso, RETENTION, type Instant} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {accountFor} from '../accounts/accounts';
import {noteLoss} from '../accounts/lostPractices';

function invitationOf(row: Pick<Row<'members'>, 'invitedAt' | 'createdAt' | 'mail'>, now: Instant): Invitation {
  const invitedAt = row.invitedAt ?? row.createdAt;
  const ends = invitedAt + INVITATION_DAYS * DAY;
  // The outbox holds a mail for this long.
  const givenUp = (row.mail === 'sending' || row.mail === 'delayed') && now >= invitedAt + RETENTION;
  return {state: now >= ends ? 'expired' : givenUp ? 'failed' : (row.mail ?? 'unknown'), endsAt: iso(ends)};
}

export async function listMembers(scope: Scope): Promise<Member[]> {
  const rows = await scope
    .from('members')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .leftJoin('secondFactors', 'secondFactors.id', 'members.accountId')
    .select(['members.id', 'email', 'role', 'joined', 'invitedAt', 'mail', 'members.createdAt', 'confirmedAt'])
    .orderBy('members.createdAt')
    .orderBy('email')
    .execute();
  // Inviting an address must tell nothing about its account.
  return rows.map(({confirmedAt, ...row}) => ({
    ...row,
    invitation: row.joined ? null : invitationOf(row, scope.now),
    hasSecondFactor: row.joined && confirmedAt !== null,
    createdAt: iso(row.createdAt),
  }));
}

export const findMember = async (scope: Scope, id: string): Promise<Member> =>
  found((await listMembers(scope)).find(member => member.id === id));

export async function addMember(scope: Scope, accountId: string, role: Role, joined: boolean): Promise<string> {
  const id = randomUUID();
  await scope.insert('members', {id, accountId, role, joined, createdAt: scope.now}).execute();
  return id;
}

async function mailInvitation(scope: Scope, id: string, language: StaffLanguage): Promise<Member> {
  await scope.update('members').set({invitedAt: scope.now, mail: 'sending'}).where('id', '=', id).execute();
  await scope.emit({type: 'member_invited', memberId: id, language, invitedAt: scope.now});
  return findMember(scope, id);
}

export async function invite(scope: Scope, email: string, role: Role, language: StaffLanguage): Promise<Member> {
  const members = await listMembers(scope);
  if (members.some(member => member.email === email)) throw new Refusal(memberProblems.already_member);
  if (members.length >= LIMITS.members)
    throw new Refusal(memberProblems.member_limit, {details: {limit: LIMITS.members}});
  const account = await accountFor(scope.shared, scope.now, email);
  return mailInvitation(scope, await addMember(scope, account.id, role, false), language);
}

export async function inviteAgain(scope: Scope, id: string, language: StaffLanguage): Promise<Member> {
  if ((await findMember(scope, id)).joined) throw new Refusal(memberProblems.already_joined);
  return mailInvitation(scope, id, language);
}

/** An admin who was only invited does not count: the address may be mistyped. */
export const hasAdminWithout = (members: Member[], id: string): boolean =>
  members.some(other => other.id !== id && other.role === 'admin' && other.joined);

/** Finds the member, and refuses if the practice would be left without an admin. */
async function refuseLastAdmin(scope: Scope, id: string, staysAdmin = false): Promise<Member> {
  const members = await listMembers(scope);
  const member = found(members.find(candidate => candidate.id === id));
  if (!staysAdmin && !hasAdminWithout(members, id)) throw new Refusal(memberProblems.last_admin);
  return member;
}

export async function changeRole(scope: Scope, id: string, role: Role): Promise<Member> {
  const member = await refuseLastAdmin(scope, id, role === 'admin');
  await scope.update('members').set({role}).where('id', '=', id).execute();
  if (role !== 'admin') await scope.emit({type: 'removed'});
  return {...member, role};
}

export async function removeMember(services: Services, scope: Scope, id: string): Promise<void> {
  await refuseLastAdmin(scope, id);
  await noteLoss(services, scope.shared, {practiceId: scope.practice.id, memberId: id}, 'removed');
  await scope.delete('members').where('id', '=', id).execute();
  await scope.emit({type: 'removed'});
}
