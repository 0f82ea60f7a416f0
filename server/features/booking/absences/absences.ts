import {randomUUID} from 'node:crypto';
import type * as z from 'zod/mini';
import {absenceProblems, MOST_ABSENCES, type NewAbsence} from '#common/contract/absences';
import {spanOfAbsence} from '#common/domain/booking/absence';
import type {Span} from '#common/domain/forecast/types';
import {MINUTE} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {offerEarlier} from '../appointments/earlierSlots';
import {absenceExpiry, absencesOf, allAbsences, type AbsenceRow} from '../appointments/absentTime';
import {remindAgain} from '../appointments/reminders';

declare module '#server/core/events' {
  interface Events {
    /** With the time that it was to last. */
    absence_ended: Span & {queueIds: string[]};
  }
}

export const findAbsence = async (scope: Scope, id: string): Promise<AbsenceRow> =>
  found((await allAbsences(scope)).find(absence => absence.id === id));

export async function addAbsence(scope: Scope, details: z.output<typeof NewAbsence>): Promise<AbsenceRow> {
  const queueIds = [...new Set(details.queueIds)];
  for (const queueId of queueIds) found(await scope.findRow('queues', queueId));
  const {from, until} = spanOfAbsence(details, scope.practice.timeZone);
  if (until <= Math.max(from, scope.now)) throw new Refusal(absenceProblems.absence_over);
  if ((await absencesOf(scope)).length >= MOST_ABSENCES) {
    throw new Refusal(absenceProblems.absence_limit, {details: {limit: MOST_ABSENCES}});
  }
  const id = randomUUID();
  const {notice, coverName, coverPhone} = details;
  await scope.insertRow('absences', {
    id,
    queueIds: JSON.stringify(queueIds),
    startsAt: from,
    endsAt: until,
    notice: notice ?? null,
    coverName: coverName ?? null,
    coverPhone: coverPhone ?? null,
    expiresAt: absenceExpiry(until),
  });
  return findAbsence(scope, id);
}

export async function endAbsence(scope: Scope, {id, queueIds, startsAt, endsAt}: AbsenceRow): Promise<void> {
  // Cached results change only on the minute.
  const thisMinute = scope.now - (scope.now % MINUTE);
  await scope.updateRow('absences', id, {endsAt: Math.min(endsAt, Math.max(startsAt, thisMinute))});
  await remindAgain(scope);
  await scope.emit({type: 'absence_ended', queueIds, from: startsAt, until: endsAt});
}

export async function forgetQueue(scope: Scope, queueId: string): Promise<void> {
  for (const {id, queueIds} of await allAbsences(scope)) {
    if (!queueIds.includes(queueId)) continue;
    await scope.updateRow('absences', id, {queueIds: JSON.stringify(queueIds.filter(other => other !== queueId))});
  }
}

/** Enough of a long absence's slots to hold the first free time of any kind. */
const SLOTS_ANNOUNCED = 500;

/** Tells those who wait for an earlier time of what the ended absence has given back. */
export async function offerFreedTime(scope: Scope, {queueIds, startsAt, endsAt}: AbsenceRow): Promise<void> {
  for (const queueId of queueIds) {
    const freed = scope
      .from('slots')
      .selectAll()
      .where('queueId', '=', queueId)
      .where('start', '>=', Math.max(startsAt, scope.now))
      .where('start', '<', endsAt)
      .where('state', '=', 'free');
    await offerEarlier(scope, await freed.orderBy('start').limit(SLOTS_ANNOUNCED).execute());
  }
}
