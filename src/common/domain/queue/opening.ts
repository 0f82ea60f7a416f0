import {without} from '../forecast/spans';
import type {Blocked, Span} from '../forecast/types';
import {LIMITS} from '../limits';
import {
  addDays,
  HOUR,
  instantOf,
  MINUTE,
  queueDayEnd,
  queueDayOf,
  wallTimeOf,
  weekdayOf,
  type Day,
  type Instant,
} from '../time';
import type {ClosedReason, OpeningTime, QueueAccess} from './hours';

export interface Calendar {
  timeZone: string;
  /** Public holidays and the practice's own closed days. */
  closedDays: ReadonlySet<Day>;
  /** When the queue's doctor is away, in order and without overlaps. */
  absent?: readonly Span[];
}

export interface OpeningSettings {
  access?: QueueAccess;
  open: boolean;
  /** Set by closing the day. */
  closedUntil: Instant | null;
  /** Nobody joins until then, while the day goes on for those who wait. */
  joiningClosedUntil?: Instant | null;
  hours: readonly OpeningTime[];
  earlyJoinMinutes: number;
  autoClose: boolean;
  maxLength: number | null;
}

export interface Opening {
  closedReason: ClosedReason | null;
  opensAt: Instant | null;
  withinHours: boolean;
  startsAt: Instant | null;
}

export interface Demand {
  tickets: number;
  persons: number;
  /** When a newcomer would be called. It is costly, so only asked where it decides. */
  newcomerTurn: () => Instant;
}

/** How far ahead the next opening is looked for. */
export const LOOK_AHEAD_DAYS = 60;
const DESK_QUIET_AFTER = 2 * HOUR;
const QUIET_AFTER_CLOSING = 30 * MINUTE;

export const queueDaySpan = (day: Day, timeZone: string): Span => ({
  from: queueDayEnd(addDays(day, -1), timeZone),
  until: queueDayEnd(day, timeZone),
});

function spansOn(day: Day, hours: readonly OpeningTime[], {timeZone, closedDays}: Calendar): Span[] {
  if (closedDays.has(day)) return [];
  const weekday = weekdayOf(day);
  return hours
    .filter(time => time.weekday === weekday)
    .map(({from, until}) => ({from: instantOf(day, from, timeZone), until: instantOf(day, until, timeZone)}))
    .sort((a, b) => a.from - b.from);
}

/** The opening times inside one queue day, which reaches into the next date. */
export function spansOfDay(day: Day, hours: readonly OpeningTime[], calendar: Calendar): Span[] {
  if (hours.length === 0) return [];
  const bounds = queueDaySpan(day, calendar.timeZone);
  const smallHours = hours.filter(({from}) => from < '04:00');
  const spans = [...spansOn(day, hours, calendar), ...spansOn(addDays(day, 1), smallHours, calendar)];
  return without(spans, calendar.absent ?? [])
    .map(({from, until}) => ({from: Math.max(from, bounds.from), until: Math.min(until, bounds.until)}))
    .filter(({from, until}) => from < until);
}

/** The time before the first opening, and the breaks. */
export function gapsBefore(spans: readonly Span[], dayStartsAt: Instant): Blocked[] {
  return spans
    .map(({from}, index): Blocked => {
      const earlier = spans[index - 1];
      return {kind: earlier ? 'break' : 'opening', from: earlier?.until ?? dayStartsAt, until: from};
    })
    .filter(({from, until}) => from < until);
}

export const absenceAt = (instant: Instant, {absent = []}: Calendar): Span | undefined =>
  absent.find(({from, until}) => from <= instant && instant < until);

/** The absence from which the doctor does not come back on this day. It ends the day as closing time does. */
export const leavingOn = (day: Day, calendar: Calendar): Span | undefined =>
  absenceAt(instantOf(day, '23:59', calendar.timeZone), calendar);

/** The absences of a day that the doctor comes back from. */
export function absenceBreaks(day: Day, calendar: Calendar): Blocked[] {
  const {from: dayStartsAt} = queueDaySpan(day, calendar.timeZone);
  const midnight = instantOf(day, '24:00', calendar.timeZone);
  return (calendar.absent ?? [])
    .filter(({until}) => until > dayStartsAt && until < midnight)
    .map(({from, until}) => ({kind: 'break', from: Math.max(from, dayStartsAt), until}));
}

interface NextOpening extends Span {
  joinFrom: Instant;
  /** The end of that day's last opening time. */
  closingAt: Instant;
}

/** The first opening time that ends after `after`. */
function nextOpening(settings: OpeningSettings, calendar: Calendar, after: Instant): NextOpening | null {
  if (settings.hours.length === 0) return null;
  const firstDay = queueDayOf(after, calendar.timeZone);
  for (let ahead = 0; ahead < LOOK_AHEAD_DAYS; ahead++) {
    const day = addDays(firstDay, ahead);
    const left = spansOfDay(day, settings.hours, calendar).filter(({until}) => until > after);
    const [span] = left;
    if (!span) continue;
    // A ticket from before the day's start would end with the day before.
    const joinFrom = Math.max(
      span.from - settings.earlyJoinMinutes * MINUTE,
      queueDaySpan(day, calendar.timeZone).from,
    );
    return {...span, joinFrom, closingAt: (left.at(-1) ?? span).until};
  }
  return null;
}

/**
 * Whether the queue is open now, and if not, why and when again. The switch and the caps are about joining, so they do
 * not close a queue that takes no walk-ins.
 */
export function openingAt(now: Instant, settings: OpeningSettings, calendar: Calendar, demand: Demand): Opening {
  const closedUntil = Math.max(now, settings.closedUntil ?? now);
  const next = nextOpening(settings, calendar, closedUntil);
  const withinHours = next !== null && next.from <= now;
  const result = (closedReason: ClosedReason | null, opening?: NextOpening | null): Opening => ({
    closedReason,
    opensAt: opening?.joinFrom ?? null,
    withinHours,
    startsAt: withinHours ? null : (next?.from ?? null),
  });

  const takesWalkIns = (settings.access ?? 'walk_in') === 'walk_in';
  if (takesWalkIns && !settings.open) return result('switched_off');
  const absence = absenceAt(now, calendar);
  if (absence) {
    // Without hours, the end of a day away or closed says nothing about when the doctor is back.
    const endsDay = wallTimeOf(absence.until, calendar.timeZone) === '00:00' || closedUntil > absence.until;
    const backAt = next?.from ?? (settings.hours.length > 0 || endsDay ? null : absence.until);
    const opensAt = backAt && Math.max(absence.until, next?.joinFrom ?? 0);
    return {closedReason: 'absence', opensAt, withinHours: false, startsAt: backAt};
  }
  if (closedUntil > now) return result('day_closed', next);
  const joinFrom = settings.joiningClosedUntil ?? now;
  if (takesWalkIns && joinFrom > now) return result('day_closed', nextOpening(settings, calendar, joinFrom));
  const isClosedDay = calendar.closedDays.has(queueDayOf(now, calendar.timeZone));
  if (settings.hours.length > 0 ? !next || next.joinFrom > now : isClosedDay) {
    return result(isClosedDay ? 'holiday' : 'hours', next);
  }
  if (!takesWalkIns && demand.tickets < LIMITS.waitingInQueue) return result(null);
  if (demand.tickets >= LIMITS.waitingInQueue || demand.persons >= (settings.maxLength ?? Infinity)) {
    return result('full');
  }
  if (next && settings.autoClose && demand.newcomerTurn() > next.closingAt) {
    return result('after_closing', nextOpening(settings, calendar, next.closingAt));
  }
  const leaving = leavingOn(queueDayOf(now, calendar.timeZone), calendar);
  if (leaving && leaving.from > now && demand.newcomerTurn() > leaving.from) return result('after_closing');
  return result(null);
}

/** When staff last acted today. */
export interface StaffActivity {
  inPractice: Instant | null;
  inQueue: Instant | null;
}

/**
 * Nobody is sent to a locked door. After closing time a queue is calling only while staff go on working it off, and on
 * a day without hours while they have lately been at work.
 */
export function isCalling(now: Instant, todaysHours: readonly Span[], {inPractice, inQueue}: StaffActivity): boolean {
  if (todaysHours.length === 0) return inPractice !== null && now - inPractice < DESK_QUIET_AFTER;
  return todaysHours.some(({until}) => until > now) || (inQueue !== null && now - inQueue < QUIET_AFTER_CLOSING);
}
