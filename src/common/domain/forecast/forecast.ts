import {MINUTE, type Instant} from '../time';
import {departure, earliestArrival, isVague, minutesToLeave} from './arrival';
import {bandOf, correctedChances} from './correction';
import {PATIENCE_MINUTES, stalledMinutes, visitsIn} from './lanes';
import {readDay, type DayReading} from './learn';
import {meanOfEarliest, minutesAt, play, type Doctor} from './play';
import {reasonFor, type Circumstances} from './reason';
import {minutesWithin} from './spans';
import type {
  DueBooking,
  Forecast,
  ForecastInput,
  ForecastTicket,
  Journey,
  QueueDay,
  QueueForecast,
  Span,
} from './types';

/** The chances that the call has come at the window's ends. A little over 8 in 10, since a record has its luck too. */
const WINDOW = {opens: 0.094, closes: 0.906};
/**
 * The patient is to be there by the mean call of this share of the runs, the earliest ones, which leaves under 4% late.
 * With several doctors a turn jumps forward more often, so the share is smaller.
 */
const EARLIEST_SHARE = {oneDoctor: 0.041, several: 0.025};
/** Even a free doctor takes a moment to call. */
const SHORTEST_WINDOW_MINUTES = 2;
/** A booking that has not checked in this long after its time is not coming. */
const BOOKING_GRACE = 10 * MINUTE;
/** A visit that is this many visits overdue ended without a click. */
const FORGOTTEN_VISITS = 2.5;
/** For this many usual visits, a visit in progress explains why the queue is silent. */
const LONG_VISIT = 3;

type Waiting = Journey & Pick<ForecastTicket, 'id' | 'persons' | 'bookedFor' | 'plannedMinutes'>;

const NEWCOMER: Waiting = {
  id: 'newcomer',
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
    const open = last?.freeAt === null && {
      sinceMinutes: minutesSince(last.beganAt),
      persons: last.ticket.persons,
      visits: visitsIn(last.ticket, setting),
    };
    const stalled = last ? stalledMinutes(last, start, setting) : minutesWithin(setting.demand, firstCall, start);
    return {
      visit: open && open.sinceMinutes < (open.visits + FORGOTTEN_VISITS) * pace.visitMinutes ? open : null,
      changeoverLeft: Math.max(0, pace.changeoverMinutes - Math.max(0, minutesSince(last?.freeAt ?? -Infinity))),
      stalledMinutes: Math.min(stalled, PATIENCE_MINUTES),
      sure: lanes.visits.length === 0 || last === lanes.visits.at(-1),
    };
  });
}

function clicksOf({tickets, blocked, now}: QueueDay): Instant[] {
  return [
    ...tickets.map(({calledAt, doneAt}) => Math.max(calledAt ?? 0, doneAt ?? 0)),
    ...blocked.flatMap(({from, until}) => [from, until]),
  ].filter(click => click <= now);
}

const dueAt = ({bookedFor}: Waiting, now: Instant): Instant =>
  bookedFor !== null && bookedFor > now ? bookedFor : Infinity;

/** How many stand in front as bookings whose time has come, or as urgent cases before those. No later booking passes them. */
function alreadyDue(waiting: readonly ForecastTicket[], now: Instant): number {
  let count = 0;
  for (const [place, {urgent, bookedFor}] of waiting.entries()) {
    if (bookedFor !== null && bookedFor <= now) count = place + 1;
    else if (!urgent) break;
  }
  return count;
}

interface Place {
  party: Waiting;
  personsAhead: number;
  /** The minute of the call in each run. */
  calls: Int16Array;
}

interface Played {
  reading: DayReading;
  doctors: Doctor[];
  /** Those that are still to come. */
  bookings: DueBooking[];
  /** The waiting tickets in order, and a newcomer behind them. */
  places: Place[];
  /** The time of a minute of the runs. */
  at: (minutes: number) => Instant;
}

function playQueue(input: QueueDay & Pick<ForecastInput, 'bookings'>): Played {
  const {now} = input;
  // Within a minute the clock moves only with a click, so that asking twice gives the same answer.
  const minute = Math.floor(now / MINUTE) * MINUTE;
  const start = Math.max(minute, ...clicksOf(input));
  const inMinutes = (instant: Instant): number => (instant - minute) / MINUTE;
  const spanInMinutes = ({from, until}: Span): Span => ({from: inMinutes(from), until: inMinutes(until)});
  const reading = readDay({...input, now: start});
  const tickets = input.tickets.filter(({state}) => state === 'waiting');
  const waiting: Waiting[] = [...tickets, NEWCOMER];
  const bookings = input.bookings.filter(booking => booking.dueAt > minute - BOOKING_GRACE);
  const doctors = doctorsAt(start, reading);
  // With someone present, Call next passes over those on the way instead of waiting for them.
  const someoneIsHere = tickets.some(({presence}) => presence === 'here');
  const inFront = alreadyDue(tickets, now);

  const calls = play({
    start: inMinutes(start),
    pace: reading.pace,
    doctors,
    waiting: waiting.map((party, place) => ({
      persons: party.persons,
      visits: visitsIn(party, reading.setting),
      dueIn: inMinutes(place < inFront ? minute - BOOKING_GRACE : dueAt(party, now)),
      arrivesIn: someoneIsHere ? 0 : inMinutes(earliestArrival(party, start)),
    })),
    bookings: bookings.map(booking => ({dueIn: inMinutes(booking.dueAt), visits: visitsIn(booking, reading.setting)})),
    blocked: reading.setting.blocked.map(spanInMinutes),
    pauses: input.blocked.filter(({kind}) => kind === 'pause').map(spanInMinutes),
  });

  let persons = 0;
  const places = waiting.map((party, place) => {
    const personsAhead = persons;
    persons += party.persons;
    return {party, personsAhead, calls: calls[place] ?? new Int16Array()};
  });
  return {reading, doctors, bookings, places, at: minutes => Math.max(now, minute + minutes * MINUTE)};
}

/** For each waiting ticket, when the model alone gives its call each of these rising chances. */
export function uncorrectedTimes(
  input: QueueDay & Pick<ForecastInput, 'bookings'>,
  chances: readonly number[],
): {id: string; personsAhead: number; times: Instant[]}[] {
  const {places, at} = playQueue(input);
  return places
    .slice(0, -1)
    .map(({party, personsAhead, calls}) => ({
      id: party.id,
      personsAhead,
      times: minutesAt(calls, chances).map((minutes, index) =>
        at((chances[index] ?? 0) > 0.5 ? Math.max(minutes, SHORTEST_WINDOW_MINUTES) : minutes),
      ),
    }));
}

const chancesByHistory = new WeakMap<QueueDay['history'], number[][]>();

/** Reading the record is a third of a forecast's work, and the history changes only overnight. */
function windowChances(history: QueueDay['history']): number[][] {
  const chances = chancesByHistory.get(history) ?? correctedChances([WINDOW.opens, WINDOW.closes], history);
  chancesByHistory.set(history, chances);
  return chances;
}

function playForward(input: ForecastInput, share?: number): QueueForecast & {silentMinutes: number} {
  const {now} = input;
  const {reading, doctors, bookings, places, at} = playQueue(input);
  const {pace, setting} = reading;
  const longestUnderWay = Math.max(1, ...doctors.map(({visit}) => (visit ? visit.visits / visit.persons : 0)));
  const chances = windowChances(input.history);
  const earliestShare = share ?? (doctors.length > 1 ? EARLIEST_SHARE.several : EARLIEST_SHARE.oneDoctor);
  const [untilFirstCall = 0] = places[0] ? minutesAt(places[0].calls, [0.5]) : [];
  const circumstances: Circumstances = {
    input,
    blocked: reading.blocked,
    bookings: [
      ...bookings.map(booking => ({from: booking.dueAt, visits: visitsIn(booking, setting), returns: booking.returns})),
      ...places.flatMap(({party, personsAhead}) => {
        if (party.bookedFor === null) return [];
        const visits = party.plannedMinutes === undefined ? 1 : visitsIn(party, setting);
        if (party.bookedFor > now) return {id: party.id, from: party.bookedFor, visits};
        // The headline counts a usual visit for those who stand in front already.
        return visits > party.persons ? {id: party.id, from: now, visits: visits - party.persons, personsAhead} : [];
      }),
    ],
    serving: doctors.length,
    visitMinutes: pace.visitMinutes,
    busyMinutes: doctors.every(({visit}) => visit) ? Math.min(untilFirstCall, longestUnderWay * pace.visitMinutes) : 0,
  };

  function forecastFor({party, personsAhead, calls}: Place): Forecast {
    const [opens = 0, closes = 0] = chances[bandOf(personsAhead)] ?? [];
    const [earliest = 0, likely = 0, latest = 0] = minutesAt(calls, [opens, 0.5, closes]);
    const arriveBy = Math.min(earliest, meanOfEarliest(calls, earliestShare));
    const vague = isVague(latest - earliest, ((personsAhead + 1) * pace.visitMinutes) / doctors.length, party);
    return {
      earliest: at(earliest),
      likely: at(likely),
      latest: at(Math.max(latest, SHORTEST_WINDOW_MINUTES)),
      vague,
      reason: reasonFor(at(likely), {id: party.id, personsAhead}, dueAt(party, now), circumstances),
      ...departure(vague ? null : at(minutesToLeave(arriveBy, earliest, party)), party),
    };
  }

  const forecasts = places.map((place): [string, Forecast] => [place.party.id, forecastFor(place)]);
  const [, newcomer] = forecasts.pop() as [string, Forecast];
  return {
    tickets: new Map(forecasts),
    newcomer,
    serving: doctors.length,
    silentMinutes: doctors.some(({visit}) => visit) ? (LONG_VISIT + longestUnderWay - 1) * pace.visitMinutes : 0,
  };
}

/**
 * A visit that runs long moves the time to leave, but not for ever: a silent queue may only mean that nobody clicks.
 * Past one long visit, or with no visit in progress, the time that the last click gave is kept.
 * `earliestShare` takes the place of a walk-in's `EARLIEST_SHARE`.
 */
export function forecastQueue(input: ForecastInput, earliestShare?: number): QueueForecast {
  const {silentMinutes, ...current} = playForward(input, earliestShare);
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
    // Keeping the time would send someone to sit through a break.
    if (input.blocked.some(({from}) => from > input.now && from < forecast.earliest)) continue;
    then ??= playForward({...input, now: since}, earliestShare);
    // Someone who joined during the silence was told a time that much later.
    const told = (then.tickets.get(id)?.departAt ?? Infinity) + minutesAfter(createdAt) * MINUTE;
    Object.assign(forecast, departure(Math.min(forecast.departAt, Math.max(told, movesUntil)), ticket));
  }
  return current;
}
