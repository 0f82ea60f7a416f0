import {MOST_PLANNED, type AbsenceSummary, type Rebooking} from '#common/contract/absences';
import type {Scope} from '#server/db/scope';
import {bookingView} from '../appointments/queries';
import {affectedBookings} from './affected';
import {countToTell, movedViews} from './moves';
import {proposeTimes} from './proposals';
import {absenceView, allAbsences, isAhead, type AbsenceRow} from '../appointments/absentTime';

export async function absenceSummaries(scope: Scope): Promise<AbsenceSummary[]> {
  const summaries: AbsenceSummary[] = [];
  for (const absence of await allAbsences(scope)) {
    const toTell = await countToTell(scope, absence.id);
    if (toTell === 0 && !isAhead(absence, scope.now)) continue;
    summaries.push({...absenceView(scope, absence), toTell, toMove: (await affectedBookings(scope, absence)).length});
  }
  return summaries;
}

export async function rebookingView(scope: Scope, absence: AbsenceRow, withoutQueueIds: string[]): Promise<Rebooking> {
  const affected = await affectedBookings(scope, absence);
  const planned = affected.slice(0, MOST_PLANNED);
  const proposals = await proposeTimes(scope, planned, withoutQueueIds);
  return {
    unmoved: planned.map(row => ({booking: bookingView(scope, row), proposal: proposals.get(row.id) ?? null})),
    more: affected.length - planned.length,
    moved: await movedViews(scope, absence.id),
  };
}
