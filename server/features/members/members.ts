import {randomUUID} from 'node:crypto';
import type {Role} from '../../../src/common/contract/accounts';
import {memberProblems, type Member} from '../../../src/common/contract/members';
import type {StaffLanguage} from '../../../src/common/domain/languages';
import {iso} from '../../../src/common/domain/time';
import {found, Refusal} from '../../core/refusal';
import type {Scope} from '../../core/scope';
import {accountFor} from '../accounts/sessions';

export async function listMembers(scope: Scope): Promise<Member[]> {
  const rows = await scope
    .from('members')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .select(['members.id', 'email', 'role', 'joined', 'members.createdAt'])
    .orderBy('members.createdAt')
    .orderBy('email')
    .execute();
  return rows.map(row => ({...row, createdAt: iso(row.createdAt)}));
}

export async function addMember(scope: Scope, accountId: string, role: Role, joined: boolean): Promise<string> {
  const id = randomUUID();
  await scope.insert('members', {id, accountId, role, joined, createdAt: scope.now}).execute();
  return id;
}

export async function invite(scope: Scope, email: string, role: Role, language: StaffLanguage): Promise<Member> {
  if ((await listMembers(scope)).some(member => member.email === email))
    throw new Refusal(memberProblems.already_member);
  const account = await accountFor(scope.shared, scope.now, email);
  const id = await addMember(scope, account.id, role, false);
  await scope.emit({type: 'member_invited', memberId: id, language});
  return {id, email, role, joined: false, createdAt: iso(scope.now)};
}

/** The member, provided that the practice has an admin without them. One who was only invited does not count. */
async function dispensable(scope: Scope, id: string, staysAdmin = false): Promise<Member> {
  const members = await listMembers(scope);
  const member = found(members.find(candidate => candidate.id === id));
  const otherAdmin = members.some(other => other !== member && other.role === 'admin' && other.joined);
  if (!staysAdmin && !otherAdmin) throw new Refusal(memberProblems.last_admin);
  return member;
}

export async function changeRole(scope: Scope, id: string, role: Role): Promise<Member> {
  const member = await dispensable(scope, id, role === 'admin');
  await scope.update('members').set({role}).where('id', '=', id).execute();
  return {...member, role};
}

export async function removeMember(scope: Scope, id: string): Promise<void> {
  await dispensable(scope, id);
  await scope.delete('members').where('id', '=', id).execute();
}
