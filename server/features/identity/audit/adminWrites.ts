import type {Route} from '#common/contract/route';
import type {AnyRequest} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {record} from './log';

type Body = Record<string, unknown>;

/** Only these kinds are named, so that no route, present or future, can put a patient's words into the log. */
async function subjectOf(scope: Scope, kind: string | undefined, id = '', body: Body): Promise<string | undefined> {
  if (kind === 'members') {
    const member = await scope
      .from('members')
      .innerJoin('accounts', 'accounts.id', 'members.accountId')
      .select('email')
      .where('members.id', '=', id)
      .executeTakeFirst();
    return member?.email ?? (body.email as string | undefined);
  }
  if (kind !== 'queues') return undefined;
  return (await scope.findRow('queues', id))?.name ?? (body.name as string | undefined);
}

/** Runs before the write, while what it deletes still has a name. A refusal rolls the entry back too. */
export async function auditAdminWrite(scope: Scope, route: Route, {caller, params, body}: AnyRequest): Promise<void> {
  if (caller.kind !== 'staff' || route.who.some(kind => kind !== 'admin')) return;
  const sent = (route.body ? body : {}) as Body;
  await record(scope, {
    actor: caller.email,
    action: `${route.method} ${route.path}`,
    subject: await subjectOf(scope, route.path.split('/')[1], params.id, sent),
    fields: Object.entries(sent)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => (name === 'role' || typeof value === 'boolean' ? `${name}=${String(value)}` : name)),
  });
}
