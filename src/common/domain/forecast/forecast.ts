import {MINUTE, type Instant} from '../time';
import {departure, earliestArrival, isVague, minutesToLeave} from './arrival';
import {PATIENCE_MINUTES, stalledMinutes} from './lanes';
import {readDay, type DayReading} from './learn';
import {minutesAt, play, type Doctor} from './play';
import {reasonFor, type Circumstances} from './reason';
import {minutesWithin} from './spans';
import type {Forecast, ForecastInput, ForecastTicket, Journey, QueueForecast} from './types';

/**
 * The chance of being called before arriving, and before the earliest, likely and latest time. The first is under 5%
 * because a short visit can make it jump: an alert at 3% leaves about 5% late.
 */
const CHANCES = [0.03, 0.1, 0.5, 0.9];
/** A booking that has not checked in this long after its time is not coming. */
const BOOKING_GRACE = 10 * MINUTE;
/** A visit that is this many visits overdue ended without a click. */
const FORGOTTEN_VISITS = 2.5;
/** For this many usual visits, a visit in progress explains why the queue is silent. */
const LONG_VISIT = 3;

type Waiting = Journey & Pick<ForecastTicket, 'persons' | 'bookedFor'>;

const NEWCOMER: Waiting = {
  persons: 1,
  bookedFor: null,
  presence: 'here',
  travelMinutes: null,
  alertedAt: null,
  setOffAt: null,
  arrivedAt: null,
};

function doctorsAt(start: Instant, {lanes, setting, pace}: DayReading): Doctor[] {
  const firstCall = lanes.visits[0]?.calledAt ?? -Infinity;
  const minutesSince = (instant: Instant): number => (start - instant) / MINUTE;
  return lanes.current.map(last => {
    const open = last?.freeAt === null && {sinceMinutes: minutesSince(last.beganAt), persons: last.ticket.persons};
    const stalled = last ? stalledMinutes(last, start, setting) : minutesWithin(setting.demand, firstCall, start);
    return {
      visit: open && open.sinceMinutes < (open.persons + FORGOTTEN_VISITS) * pace.visitMinutes ? open : null,
      changeoverLeft: Math.max(0, pace.changeoverMinutes - Math.max(0, minutesSince(last?.freeAt ?? -Infinity))),
      stalledMinutes: Math.min(stalled, PATIENCE_MINUTES),
      sure: lanes.visits.length === 0 || last === lanes.visits.at(-1),
    };
  });
}

function clicksOf({tickets, blocked, now}: ForecastInput): Instant[] {
  return [
    ...tickets.map(({calledAt, doneAt}) => Math.max(calledAt ?? 0, doneAt ?? 0)),
    ...blocked.flatMap(({from, until}) => [from, until]),
  ].filter(click => click <= now);
}

function playForward(input: ForecastInput): QueueForecast & {silentMinutes: number} {
  const {now} = input;
  // Within a minute the clock moves only with a click, so that asking twice gives the same answer.
  const minute = Math.floor(now / MINUTE) * MINUTE;
  const start = Math.max(minute, ...clicksOf(input));
  const inMinutes = (instant: Instant): number => (instant - minute) / MINUTE;
  const reading = readDay({...input, now: start});
  const {pace, setting} = reading;
  const tickets = input.tickets.filter(({state}) => state === 'waiting');
  const waiting: Waiting[] = [...tickets, NEWCOMER];
  const bookings = input.bookings.filter(due => due > minute - BOOKING_GRACE);
  const dueAt = ({bookedFor}: Waiting): Instant => (bookedFor !== null && bookedFor > now ? bookedFor : Infinity);
  const doctors = doctorsAt(start, reading);
  // With someone present, Call next passes over those on the way instead of waiting for them.
  const someoneIsHere = tickets.some(({presence}) => presence === 'here');

  const calls = play({
    start: inMinutes(start),
    pace,
    doctors,
    waiting: waiting.map(party => ({
      persons: party.persons,
      dueIn: inMinutes(dueAt(party)),
      arrivesIn: someoneIsHere ? 0 : inMinutes(earliestArrival(party, start)),
    })),
    bookings: bookings.map(inMinutes),
    blocked: setting.blocked.map(({from, until}) => ({from: inMinutes(from), until: inMinutes(until)})),
  }).map(runs => minutesAt(runs, CHANCES));

  const circumstances: Circumstances = {
    input,
    blocked: reading.blocked,
    bookings: [...bookings, ...waiting.map(dueAt).filter(Number.isFinite)],
    serving: doctors.length,
    visitMinutes: pace.visitMinutes,
    busyMinutes: doctors.every(({visit}) => visit) ? Math.min(calls[0]?.[2] ?? 0, pace.visitMinutes) : 0,
  };
  const at = (minutes: number): Instant => Math.max(now, minute + minutes * MINUTE);

  let personsAhead = 0;
  function forecastFor(party: Waiting, place: number): Forecast {
    const [arriveBy = 0, earliest = 0, likely = 0, latest = 0] = calls[place] ?? [];
    const vague = isVague(latest - earliest, ((personsAhead + 1) * pace.visitMinutes) / doctors.length, party);
    const reason = reasonFor(at(likely), personsAhead, dueAt(party), circumstances);
    personsAhead += party.persons;
    return {
      earliest: at(earliest),
      likely: at(likely),
      // Even a free doctor takes a moment to call.
      latest: at(Math.max(latest, 2)),
      vague,
      ...departure(vague ? null : at(minutesToLeave(arriveBy, earliest, party)), party),
      reason,
    };
  }

  return {
    tickets: new Map(tickets.map((ticket, place) => [ticket.id, forecastFor(ticket, place)])),
    newcomer: forecastFor(NEWCOMER, tickets.length),
    serving: doctors.length,
    silentMinutes: doctors.some(({visit}) => visit) ? LONG_VISIT * pace.visitMinutes : 0,
  };
}

/**
 * A visit that runs long moves the time to leave, but not for ever: a silent queue may only mean that nobody clicks.
 * Past one long visit, or with no visit in progress, the time that the last click gave is kept.
 */
export function forecastQueue(input: ForecastInput): QueueForecast {
  const {silentMinutes, ...current} = playForward(input);
  const since = Math.max(...clicksOf(input), Math.min(input.now, ...input.tickets.map(({createdAt}) => createdAt)));
  const minutesAfter = (instant: Instant): number =>
    Math.max(0, Math.floor(instant / MINUTE) - Math.floor(since / MINUTE));
  if (minutesAfter(input.now) === 0) return current;
  const movesUntil = Math.max(input.now, Math.ceil(since / MINUTE + silentMinutes) * MINUTE);

  let then: QueueForecast | undefined;
  for (const ticket of input.tickets) {
    const {id, createdAt, presence} = ticket;
    const forecast = current.tickets.get(id);
    if (presence !== 'home' || !forecast?.departAt || forecast.departAt <= movesUntil) continue;
    then ??= playForward({...input, now: since});
    // Someone who joined during the silence was told a time that much later.
    const told = (then.tickets.get(id)?.departAt ?? Infinity) + minutesAfter(createdAt) * MINUTE;
    Object.assign(forecast, departure(Math.min(forecast.departAt, Math.max(told, movesUntil)), ticket));
  }
  return current;
}
