import {randomUUID} from 'node:crypto';
import type {SentPatient} from '#common/contract/gdt';
import {iso} from '#common/domain/time';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {findQueue} from '#server/features/queue';
import type {PatientRecord} from './format/readPatients';
import {expectationExpiry, sentPatientExpiry, type Effect} from './tables';
import {numberVisit, surely, visitsOf} from './visits';

/** As many as one file may hold. */
const MOST_AT_A_DESK = 10;

const rowsAt = async (scope: Scope, desk: string): Promise<Row<'gdtPatients'>[]> =>
  (await scope.rowsWhere('gdtPatients', 'desk', desk)).sort((a, b) => b.rev - a.rev || a.id.localeCompare(b.id));

export const findSentPatient = async (scope: Scope, id: string): Promise<PatientRecord> =>
  scope.open(found(await scope.findRow('gdtPatients', id)), 'content');

async function viewOf(scope: Scope, row: Row<'gdtPatients'>): Promise<SentPatient> {
  const patient = scope.open(row, 'content');
  const {tickets, bookings} = await visitsOf(scope, patient);
  const [ticket] = surely(tickets);
  return {
    ...{checkedInId: null, undoId: null, obstacle: null, ...patient},
    id: row.id,
    putAway: row.putAway,
    ticket: ticket ? {...ticket, queueName: (await findQueue(scope, ticket.queueId)).name} : null,
    bookingIds: bookings.map(({record}) => record.id),
    sentAt: iso(row.sentAt),
    expiresAt: iso(row.expiresAt),
  };
}

export async function listSentPatients(scope: Scope, desk: string): Promise<SentPatient[]> {
  const views: SentPatient[] = [];
  for (const row of await rowsAt(scope, desk)) views.push(await viewOf(scope, row));
  return views;
}

/** Of the earlier ones only those stay who still wait for the desk, so that no list of patients builds up. */
export async function addSentPatient(scope: Scope, desk: string, content: PatientRecord & Effect): Promise<void> {
  for (const [place, earlier] of (await listSentPatients(scope, desk)).entries()) {
    const isSame = content.patientNumber !== null && earlier.patientNumber === content.patientNumber;
    if (isSame || earlier.putAway || earlier.ticket || place >= MOST_AT_A_DESK - 1)
      await scope.delete('gdtPatients').where('id', '=', earlier.id).execute();
  }
  const id = randomUUID();
  const times = {rev: scope.rev, sentAt: scope.now, expiresAt: sentPatientExpiry(scope.now)};
  await scope.insertRow('gdtPatients', {
    id,
    desk,
    content: scope.seal(id, 'content', content),
    putAway: false,
    ...times,
  });
}

export async function putAway(scope: Scope, id: string, recordIds: string[]): Promise<void> {
  const patient = await findSentPatient(scope, id);
  for (const recordId of recordIds) await numberVisit(scope, recordId, patient);
  await scope.updateRow('gdtPatients', id, {putAway: true});
}

export const isExpected = async (scope: Scope, desk: string): Promise<boolean> =>
  (await scope.rowsWhere('gdtExpected', 'desk', desk)).length > 0;

export async function setExpected(scope: Scope, desk: string, expected: boolean): Promise<void> {
  await scope.delete('gdtExpected').where('desk', '=', desk).execute();
  if (expected) await scope.insertRow('gdtExpected', {id: randomUUID(), desk, expiresAt: expectationExpiry(scope.now)});
}
