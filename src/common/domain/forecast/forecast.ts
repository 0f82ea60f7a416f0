import {MINUTE, type Instant} from '../time';
import {DEFAULT_TRAVEL_MINUTES} from './arrival';
import {RUNS} from './draws';
import {PATIENCE_MINUTES, stalledMinutes} from './lanes';
import {readDay, type DayReading} from './learn';
import {play, type Doctor} from './play';
import {reasonFor, type Circumstances} from './reason';
import {minutesWithin} from './spans';
import type {Forecast, ForecastInput, ForecastTicket, Journey, QueueForecast} from './types';

/** The chance of being called before each of these times. */
const CHANCE = {arrival: 0.05, earliest: 0.1, likely: 0.5, latest: 0.9};
/** A booking that has not checked in this long after its time is not coming. */
const BOOKING_GRACE = 10 * MINUTE;

type Waiting = Journey & Pick<ForecastTicket, 'persons' | 'bookedFor'>;

const NEWCOMER: Waiting = {
  persons: 1,
  bookedFor: null,
  presence: 'here',
  travelMinutes: null,
  alertedAt: null,
  setOffAt: null,
};

function doctorsAt(start: Instant, {lanes, setting, pace}: DayReading): Doctor[] {
  const firstCall = lanes.visits[0]?.calledAt ?? -Infinity;
  const doctors = lanes.current.map((last): Doctor => {
    const pausedSince = last && setting.blocked.some(({from, until}) => from > last.calledAt && until <= start);
    const stalled = last ? stalledMinutes(last, start, setting) : minutesWithin(setting.demand, firstCall, start);
    if (last && last.freeAt === null && stalled === 0 && !(pausedSince && last.ticket.state === 'called')) {
      return {busy: true, sinceMinutes: Math.max(0, start - last.calledAt) / MINUTE, persons: last.ticket.persons};
    }
    const freeFor = Math.max(0, start - (last?.freeAt ?? -Infinity)) / MINUTE;
    return {
      busy: false,
      changeoverLeft: Math.max(0, pace.changeoverMinutes - freeFor),
      stalledMinutes: Math.min(stalled, PATIENCE_MINUTES),
      sure: lanes.visits.length === 0 || last === lanes.visits.at(-1),
    };
  });
  return doctors;
}

export function forecastQueue(input: ForecastInput): QueueForecast {
  const {now} = input;
  // Within a minute the clock stands still, so that asking twice gives the same answer.
  const minute = Math.floor(now / MINUTE) * MINUTE;
  const start = input.tickets.reduce(
    (latest, {calledAt, doneAt}) => Math.max(latest, calledAt ?? 0, doneAt ?? 0),
    minute,
  );
  const fromStart = (instant: Instant): number => (instant - start) / MINUTE;
  const reading = readDay({...input, now: start});
  const tickets = input.tickets.filter(({state}) => state === 'waiting');
  const waiting: Waiting[] = [...tickets, NEWCOMER];
  const bookings = input.bookings.filter(due => due > minute - BOOKING_GRACE);
  const doctors = doctorsAt(start, reading);
  const laterBooking = ({bookedFor}: Waiting): Instant[] =>
    bookedFor !== null && bookedFor > minute ? [bookedFor] : [];

  const calls = play({
    pace: reading.pace,
    doctors,
    waiting: waiting.map(party => ({persons: party.persons, dueIn: fromStart(laterBooking(party)[0] ?? Infinity)})),
    bookings: bookings.map(fromStart),
    blocked: reading.setting.blocked.map(({from, until}) => ({from: fromStart(from), until: fromStart(until)})),
  });
  const sortedCalls = waiting.map((_, place) => calls.subarray(place * RUNS, (place + 1) * RUNS).sort());
  const minutesAt = (place: number, chance: number): number => sortedCalls[place]?.[Math.floor(chance * RUNS)] ?? 0;

  const circumstances: Circumstances = {
    input,
    blocked: reading.blocked,
    bookings: [...bookings, ...waiting.flatMap(laterBooking)],
    serving: doctors.length,
    visitMinutes: reading.pace.visitMinutes,
    busyMinutes: doctors.every(({busy}) => busy) ? Math.min(minutesAt(0, CHANCE.likely), reading.pace.visitMinutes) : 0,
  };

  let personsAhead = 0;
  function forecastFor({persons, presence, travelMinutes, alertedAt}: Waiting, place: number): Forecast {
    const at = (chance: number, earlierBy = 0): Instant =>
      Math.max(now, Math.round(start / MINUTE + minutesAt(place, chance) - earlierBy) * MINUTE);
    const likely = at(CHANCE.likely);
    const leaveAt = alertedAt ?? at(CHANCE.arrival, travelMinutes ?? DEFAULT_TRAVEL_MINUTES);
    const reason = reasonFor(likely, personsAhead, circumstances);
    personsAhead += persons;
    return {
      earliest: at(CHANCE.earliest),
      likely,
      // Even a free doctor takes a moment to call.
      latest: Math.max(at(CHANCE.latest), minute + 2 * MINUTE),
      leaveAt: travelMinutes === null ? null : leaveAt,
      alertAt: alertedAt === null && presence === 'home' ? leaveAt : null,
      reason,
    };
  }

  return {
    tickets: new Map(tickets.map((ticket, place) => [ticket.id, forecastFor(ticket, place)])),
    newcomer: forecastFor(NEWCOMER, tickets.length),
    serving: doctors.length,
  };
}
