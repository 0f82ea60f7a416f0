import type {Holding, StaffRequest} from '#common/contract/requests';
import type {InboxKind} from '#common/domain/requests/kinds';
import {iso} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {found, notFound} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {accessTo, linkedRecords} from '#server/features/notify';
import {isHeld} from '../delivery/holding';
import {attachmentOf} from '../files/uploads';
import type {Answer} from './tables';

/** Without a form's answers, which can be large and which no list shows. */
export type RequestRow = Omit<Row<'requests'>, 'answers'>;

const LISTED = [
  ...['id', 'practiceId', 'deviceRef', 'language', 'kind', 'content', 'formId', 'read', 'takenBy', 'withDoctor'],
  ...[
    'files',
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

/** For a device that opened the link without a date of birth: how it stands, and nothing that anybody wrote. */
function withoutWords<Of extends RequestRow>(scope: Scope, row: Of): Of {
  const content = {patientName: '', text: '', note: null, birthDate: null, phone: null};
  const answer = {...NO_ANSWER, outcome: scope.open<RequestRow, 'answer'>(row, 'answer')?.outcome ?? null};
  return {
    ...row,
    content: scope.seal(row.id, 'content', content),
    answer: scope.seal(row.id, 'answer', answer),
    ...{answers: null, files: null, questions: null, formId: null},
  };
}

/** Undefined where it is not this device's. */
async function asSeenBy<Of extends RequestRow>(scope: Scope, {deviceRef}: Patient, row: Of): Promise<Of | undefined> {
  const access = await accessTo(scope, deviceRef, row);
  return access && (access === 'limited' ? withoutWords(scope, row) : row);
}

/** A patient reaches their own and those that they have by a link, held or not. Staff reach what has been delivered. */
export async function findRequest(
  scope: Scope,
  caller: Patient | Staff,
  id: string,
  kind?: InboxKind,
): Promise<Row<'requests'>> {
  const row = found(await scope.findRow('requests', id));
  if ((kind ?? row.kind) !== row.kind) throw notFound();
  return found(caller.kind === 'patient' ? await asSeenBy(scope, caller, row) : isHeld(scope, row) ? undefined : row);
}

/** All that `findRequest` would find of these kinds, oldest first. */
export async function listRequests(
  scope: Scope,
  caller: Patient | Staff,
  kinds: readonly InboxKind[],
): Promise<RequestRow[]> {
  const ofKinds = scope.from('requests').where('kind', 'in', kinds);
  if (caller.kind === 'staff') {
    const delivered = ofKinds.where('deliverAt', '<=', scope.now).orderBy('deliverAt').orderBy('rev');
    return scope.fetchInTurns('requests', delivered, some => some.select(LISTED));
  }
  const rows = ofKinds.select(LISTED);
  const seen: RequestRow[] = await rows.where('deviceRef', '=', caller.deviceRef).execute();
  for (const id of (await linkedRecords(scope, caller.deviceRef)).keys()) {
    const linked = await rows.where('id', '=', id).executeTakeFirst();
    if (linked) seen.push(found(await asSeenBy(scope, caller, linked)));
  }
  return seen.sort((a, b) => a.rev - b.rev);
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
  attachments: (scope.open(row, 'files') ?? []).map(attachmentOf),
  awaitsReply: row.state === 'open' && row.lastQuestion === 'asked',
  createdAt: iso(row.createdAt),
  ...scope.open(row, 'content'),
  ...(scope.open(row, 'answer') ?? NO_ANSWER),
  ...holdingOf(scope, row),
});

export async function viewsOf(scope: Scope, rows: readonly RequestRow[]): Promise<StaffRequest[]> {
  const views: StaffRequest[] = [];
  for (const row of rows) if (views.push(await viewOf(scope, row)) % 100 === 0) await scope.letOthersIn();
  return views;
}

export async function changeRequest(scope: Scope, row: RequestRow, changes: Partial<RequestRow>): Promise<RequestRow> {
  await scope.updateRow('requests', row.id, changes);
  return {...row, ...changes};
}
