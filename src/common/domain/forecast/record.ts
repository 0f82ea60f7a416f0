// Once a day is over, its forecasts are made again from its tickets and held against the calls that came. So nothing
// is written while patients wait, and the record is of the model itself, whatever correction they were shown.
import {HOUR, MINUTE, type Instant} from '../time';
import {bandOf, MOST_AHEAD, RECORDED_CHANCES} from './correction';
import {uncorrectedTimes} from './forecast';
import {readDay} from './learn';
import type {DayLesson, DueBooking, ForecastTicket, QueueDay, WindowRecord} from './types';

/** The day is looked at every few minutes, and a long one less often. */
const LEAST_STEP_MINUTES = 4;
const MOST_LOOKS = 80;

function ticketAt(ticket: ForecastTicket, now: Instant): ForecastTicket {
  const ifPast = (instant: Instant | null): Instant | null => (instant !== null && instant <= now ? instant : null);
  const [calledAt, doneAt] = [ifPast(ticket.calledAt), ifPast(ticket.doneAt)];
  const [setOffAt, arrivedAt] = [ifPast(ticket.setOffAt), ifPast(ticket.arrivedAt)];
  const isOver = ticket.doneAt === null ? calledAt !== null : doneAt !== null;
  return {
    ...ticket,
    state: isOver ? ticket.state : calledAt === null ? 'waiting' : 'called',
    presence: arrivedAt !== null ? 'here' : setOffAt !== null ? 'on_way' : 'home',
    alertedAt: ifPast(ticket.alertedAt),
    calledAt,
    doneAt,
    setOffAt,
    arrivedAt,
  };
}

/** What was known at `now`. Only the order in which the day ended is known, so a move by hand counts from the start. */
function dayAt(day: QueueDay, now: Instant): QueueDay & {bookings: DueBooking[]} {
  const precedence = ({urgent, bookedFor}: ForecastTicket): number =>
    urgent ? 0 : bookedFor === null ? 2 : bookedFor <= now ? 1 : 3;
  return {
    ...day,
    now,
    tickets: day.tickets
      .filter(({createdAt}) => createdAt <= now)
      .map(ticket => ticketAt(ticket, now))
      .sort((a, b) => precedence(a) - precedence(b)),
    blocked: day.blocked.filter(({kind, from}) => kind !== 'pause' || from <= now),
    bookings: day.tickets.flatMap(({createdAt, bookedFor, plannedMinutes}) =>
      createdAt > now && bookedFor !== null ? {dueAt: bookedFor, plannedMinutes} : [],
    ),
  };
}

function recordWindows(day: QueueDay): WindowRecord[] {
  const records = MOST_AHEAD.map(() => ({shown: 0, calledBy: RECORDED_CHANCES.map(() => 0)}));
  const calls = new Map(day.tickets.flatMap(({id, calledAt}) => (calledAt === null ? [] : [[id, calledAt]])));
  const from = Math.floor((Math.min(...calls.values()) - HOUR) / MINUTE) * MINUTE;
  const until = Math.max(...calls.values());
  const step = Math.max(LEAST_STEP_MINUTES, Math.ceil((until - from) / MINUTE / MOST_LOOKS)) * MINUTE;
  for (let now = from; now < until; now += step) {
    const then = dayAt(day, now);
    if (!then.tickets.some(({state}) => state === 'waiting')) continue;
    for (const {id, personsAhead, times} of uncorrectedTimes(then, RECORDED_CHANCES)) {
      const calledAt = calls.get(id);
      const record = records[bandOf(personsAhead)];
      if (calledAt === undefined || !record) continue;
      record.shown++;
      // A call at the very edge of a window is inside it, at either end.
      const hasCome = (time: Instant, index: number): boolean =>
        (RECORDED_CHANCES[index] ?? 0) < 0.5 ? calledAt < time : calledAt <= time;
      record.calledBy = times.map((time, index) => (record.calledBy[index] ?? 0) + Number(hasCome(time, index)));
    }
  }
  return records;
}

/** What the day adds to the history; null when nobody's turn came. */
export function learnFromDay(day: QueueDay): DayLesson | null {
  const {lesson} = readDay(day);
  if (lesson.turns === 0) return null;
  // A first day's misses come from its settings, which the history replaces anyway.
  return day.history.length === 0 ? lesson : {...lesson, windows: recordWindows(day)};
}
