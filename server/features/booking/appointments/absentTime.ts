import type {JSONColumnType} from 'kysely';
import type {StaffAbsence} from '#common/contract/absences';
import {runsInto, type DoctorTime} from '#common/domain/booking/absence';
import {merged} from '#common/domain/forecast/spans';
import type {Span} from '#common/domain/forecast/types';
import {DAY, dayOf, iso, type Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** Holds nothing of a patient. One that was called off before it began ends when it starts. */
    absences: {
      id: string;
      practiceId: string;
      queueIds: JSONColumnType<string[]>;
      startsAt: Instant;
      endsAt: Instant;
      notice: string | null;
      coverName: string | null;
      coverPhone: string | null;
      expiresAt: Instant;
    };
  }
}

export type AbsenceRow = Row<'absences'>;

/** From its end. It outlives the bookings that it moved, whose patients may still have to be rung. */
export const absenceExpiry = keptFor(92 * DAY);

/** Past ones too, earliest first. */
export const allAbsences = cached(scope =>
  scope.from('absences').selectAll().orderBy('startsAt').orderBy('id').execute(),
);

export const isAhead = ({startsAt, endsAt, queueIds}: AbsenceRow, now: Instant): boolean =>
  endsAt > Math.max(now, startsAt) && queueIds.length > 0;

/** Running and planned ones, earliest first. */
export const absencesOf = async (scope: Scope): Promise<AbsenceRow[]> =>
  (await allAbsences(scope)).filter(absence => isAhead(absence, scope.now));

export const spanOf = ({startsAt, endsAt}: AbsenceRow): Span => ({from: startsAt, until: endsAt});

export const absentSpansByQueue = cached(async scope => {
  const spans = new Map<string, Span[]>();
  for (const absence of await allAbsences(scope)) {
    for (const id of absence.queueIds) spans.set(id, merged([...(spans.get(id) ?? []), spanOf(absence)]));
  }
  return spans;
});

/** When this queue's doctor is or was away, in order and without overlaps. */
export const absentSpans = async (scope: Scope, queueId: string): Promise<readonly Span[]> =>
  (await absentSpansByQueue(scope)).get(queueId) ?? [];

export const isDoctorAbsent = async (scope: Scope, visit: DoctorTime): Promise<boolean> =>
  runsInto(visit, await absentSpans(scope, visit.queueId));

export const absenceView = ({practice: {timeZone}}: Scope, row: AbsenceRow): StaffAbsence => ({
  id: row.id,
  queueIds: row.queueIds,
  from: dayOf(row.startsAt, timeZone),
  until: dayOf(Math.max(row.startsAt, row.endsAt - 1), timeZone),
  startsAt: iso(row.startsAt),
  endsAt: iso(row.endsAt),
  notice: row.notice,
  coverName: row.coverName,
  coverPhone: row.coverPhone,
});

export const absenceViews = async (scope: Scope): Promise<StaffAbsence[]> =>
  (await absencesOf(scope)).map(row => absenceView(scope, row));
