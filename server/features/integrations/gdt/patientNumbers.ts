import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';

/** A booking shares its contact with the ticket of its check-in, so both have the number. */
export type Holder = {contactId: string} | {threadId: string};

export async function keepNumber(scope: Scope, holder: Holder, number: string, filedAt?: Instant): Promise<void> {
  const id = 'contactId' in holder ? holder.contactId : holder.threadId;
  await scope.delete('patientNumbers').where('id', '=', id).execute();
  await scope.insertRow('patientNumbers', {id, ...holder, number: scope.seal(id, 'number', number), filedAt});
}

/** A request's contact may stay on for its answer, and would keep the number. */
export async function dropNumbers(scope: Scope, contactIds: string[]): Promise<void> {
  await scope.delete('patientNumbers').where('contactId', 'in', contactIds).execute();
}

/** By the id of the contact. */
export async function numbersOf(scope: Scope, ids: string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const rows = await scope.from('patientNumbers').selectAll().where('contactId', 'in', ids).execute();
  return new Map(await scope.mapInTurns(rows, row => [row.id, scope.open(row, 'number')] as const));
}
