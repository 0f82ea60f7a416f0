import type {Holding, StaffRequest} from '#common/contract/requests';
import type {InboxKind} from '#common/domain/requests/kinds';
import {iso} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {found} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {isHeld} from '../delivery/holding';
import type {Answer} from './tables';

/** Without a form's answers, which can be large and which no list shows. */
export type RequestRow = Omit<Row<'requests'>, 'answers'>;

const LISTED = [
  ...['id', 'practiceId', 'deviceRef', 'language', 'kind', 'content', 'formId', 'read', 'takenBy', 'withDoctor'],
  ...[
    'questions',
    'lastQuestion',
    'state',
    'cardNeeded',
    'answer',
    'rev',
    'createdAt',
    'hold',
    'deliverAt',
    'expiresAt',
  ],
] as const;

export const NO_ANSWER: Answer = {outcome: null, reasonPreset: null, message: null};

/** A patient reaches their own, held or not. Staff reach what has been delivered. */
export async function findRequest(
  scope: Scope,
  caller: Patient | Staff,
  id: string,
  kind?: InboxKind,
): Promise<Row<'requests'>> {
  const row = found(await scope.findRow('requests', id));
  const reaches = caller.kind === 'patient' ? row.deviceRef === caller.deviceRef : !isHeld(scope, row);
  return found(reaches && (kind ?? row.kind) === row.kind ? row : undefined);
}

/** All that `findRequest` would find of these kinds, oldest first. */
export function listRequests(
  scope: Scope,
  caller: Patient | Staff,
  kinds: readonly InboxKind[],
): Promise<RequestRow[]> {
  const rows = scope.from('requests').select(LISTED).where('kind', 'in', kinds);
  return caller.kind === 'patient'
    ? rows.where('deviceRef', '=', caller.deviceRef).orderBy('rev').execute()
    : rows.where('deliverAt', '<=', scope.now).orderBy('deliverAt').orderBy('rev').execute();
}

export function holdingOf(scope: Scope, row: RequestRow): Holding {
  const held = isHeld(scope, row);
  const isKnown = row.hold === 'opening' || (row.hold === 'activity' && !held);
  return {held, deliverAt: isKnown ? iso(row.deliverAt) : null, expiresAt: iso(row.expiresAt)};
}

/** Nobody has a request whose colleague has left the team. */
const emailOfMember = cached(async (scope, accountId: string) => {
  const member = scope.from('members').innerJoin('accounts', 'accounts.id', 'members.accountId').select('email');
  return (await member.where('members.accountId', '=', accountId).executeTakeFirst())?.email ?? null;
});

export const viewOf = async (scope: Scope, row: RequestRow): Promise<StaffRequest> => ({
  id: row.id,
  kind: row.kind,
  state: row.state,
  language: row.language,
  formId: row.formId,
  read: row.read,
  takenBy: row.takenBy && (await emailOfMember(scope, row.takenBy)),
  withDoctor: row.withDoctor,
  cardNeeded: row.cardNeeded,
  questions: scope.open(row, 'questions') ?? [],
  awaitsReply: row.state === 'open' && row.lastQuestion === 'asked',
  createdAt: iso(row.createdAt),
  ...scope.open(row, 'content'),
  ...(scope.open(row, 'answer') ?? NO_ANSWER),
  ...holdingOf(scope, row),
});

export async function viewsOf(scope: Scope, rows: readonly RequestRow[]): Promise<StaffRequest[]> {
  const views: StaffRequest[] = [];
  for (const row of rows) views.push(await viewOf(scope, row));
  return views;
}

export async function changeRequest(scope: Scope, row: RequestRow, changes: Partial<RequestRow>): Promise<RequestRow> {
  await scope.updateRow('requests', row.id, changes);
  return {...row, ...changes};
}
