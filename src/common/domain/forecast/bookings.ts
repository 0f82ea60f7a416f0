// The delay of bookings that are not checked in. They join the queue's forecast as if they were, so both share one model.
import {dueAtOf} from '../booking/booking';
import {alertStep} from '../queue/leaveAlert';
import {MINUTE, type Instant} from '../time';
import {forecastQueue} from './forecast';
import {clamp, sum} from './maths';
import type {Forecast, ForecastInput, ForecastTicket, Planned} from './types';

/** Nobody is told to come later unless this much of the delay is left after all margins. */
const SURE_DELAY = 3 * MINUTE;
/** Larger than a walk-in's, since the margins below cover what goes wrong most often. */
const EARLIEST_SHARE = 0.2;
/** A long delay keeps many at home, who are all late if it shrinks, so this much of it is not counted on. */
const DELAY_MARGIN = {share: 0.12, mostMinutes: 3};
/** Each booking ahead that has not checked in may never come, so this share of its visit is not counted on. */
const NO_SHOW_MARGIN = 0.25;
/** Further ahead of the usual time to leave, a delay may well melt away. */
export const ADVICE_AHEAD = 60 * MINUTE;
/** A desk that has been silent for this long, or for three visits, may just not be using the board. */
const SILENT_MINUTES = 45;
/** How long after it was due a patient is still counted on. */
const GRACE = 10 * MINUTE;
const DELAY_STEP_MINUTES = 5;

/** What has been said to a booked patient. */
export interface Told {
  /** When the leave-now alert fired; null again once it is withdrawn. */
  alertedAt: Instant | null;
  /** The latest time at which they were ever advised to come; null while that is their booked time. */
  excusedUntil: Instant | null;
}

export interface AwaitedBooking extends Told, Planned {
  id: string;
  start: Instant;
  travelMinutes: number | null;
}

export interface BookingForecast {
  /** The likely delay, in steps of 5 minutes. Null where the board gives nothing to go by. */
  delayMinutes: number | null;
  /** The booked time, or later where the delay is sure enough. */
  comeAt: Instant;
  /** The time to leave as things stand. Null without travel minutes. */
  departAt: Instant | null;
}

const asTicket = ({id, start, plannedMinutes}: AwaitedBooking, now: Instant): ForecastTicket => ({
  ...{id, state: 'waiting', persons: 1, urgent: false, bookedFor: start, createdAt: now, plannedMinutes},
  ...{roomId: null, calledAt: null, doneAt: null, endedByCall: false},
  ...{presence: 'home', travelMinutes: 0, alertedAt: null, setOffAt: null, arrivedAt: null},
});

/** Whether a waiting ticket stays in front of a booking whose time has come. */
export const goesBeforeBooking = (
  {urgent, bookedFor}: Pick<ForecastTicket, 'urgent' | 'bookedFor'>,
  start: Instant,
): boolean => urgent || (bookedFor !== null && bookedFor <= start);

/** False once a patient has missed their time, or the one that they were advised. */
export const isExpected = (booking: AwaitedBooking, now: Instant): boolean =>
  now <= dueAtOf(booking) + (booking.excusedUntil ? GRACE : 0);

/** For the forecast of those who wait: a patient whom we keep at home is due, but has not missed their time. */
export const dueForOthers = (booking: AwaitedBooking, now: Instant): Instant =>
  Math.max(booking.start, Math.min(dueAtOf(booking), now - (now % MINUTE)));

function turnsOf(input: ForecastInput, bookings: readonly AwaitedBooking[]): Map<string, Forecast> {
  const line = input.tickets.filter(({state}) => state === 'waiting');
  for (const booking of bookings) {
    const place = booking.start <= input.now ? line.findIndex(each => !goesBeforeBooking(each, booking.start)) : -1;
    line.splice(place < 0 ? line.length : place, 0, asTicket(booking, input.now));
  }
  const tickets = [...input.tickets.filter(({state}) => state !== 'waiting'), ...line];
  return forecastQueue({...input, tickets, bookings: input.bookings.filter(({returns}) => returns)}, EARLIEST_SHARE)
    .tickets;
}

function isBoardInUse({now, tickets, blocked, avgMinutes}: ForecastInput): boolean {
  const since = now - Math.max(SILENT_MINUTES, 3 * avgMinutes) * MINUTE;
  return (
    tickets.some(({createdAt, calledAt, doneAt}) => Math.max(createdAt, calledAt ?? 0, doneAt ?? 0) > since) ||
    blocked.some(({kind, until}) => kind === 'pause' && until > since)
  );
}

const delayOf = ({likely}: Forecast, start: Instant): number =>
  Math.round(Math.max(0, likely - start) / MINUTE / DELAY_STEP_MINUTES) * DELAY_STEP_MINUTES;

/** Once the queue has gone on without a patient who missed their time, it is not the doctor who is late. */
const hasMissedTurn = ({now, tickets}: ForecastInput, booking: AwaitedBooking, turn: Forecast): boolean =>
  !isExpected(booking, now) &&
  (turn.likely <= now + MINUTE ||
    tickets.some(ticket => (ticket.calledAt ?? 0) > dueAtOf(booking) && !goesBeforeBooking(ticket, booking.start)));

/** The time before which the call of a booking at `start` is unlikely. */
function sureTime(start: Instant, turn: Forecast | undefined, uncertainMinutes: number): Instant {
  if (!turn?.departAt) return start;
  const delayMargin = clamp((DELAY_MARGIN.share * (turn.departAt - start)) / MINUTE, 0, DELAY_MARGIN.mostMinutes);
  return turn.departAt - Math.round(delayMargin + NO_SHOW_MARGIN * uncertainMinutes) * MINUTE;
}

function adviceFor(
  {start, travelMinutes, excusedUntil}: AwaitedBooking,
  sure: Instant,
  now: Instant,
): Omit<BookingForecast, 'delayMinutes'> {
  if (travelMinutes === null) return {comeAt: start, departAt: null};
  const travel = travelMinutes * MINUTE;
  const isNews = sure >= start + SURE_DELAY && sure - travel > now && start - travel <= now + ADVICE_AHEAD;
  // Whoever has been told follows the forecast from then on, so that the advice does not flap at the threshold.
  const comeAt = isNews || excusedUntil !== null ? Math.max(start, sure) : start;
  return {comeAt, departAt: comeAt - travel};
}

/** `bookings` are the queue's bookings of the day that are not checked in, earliest first. */
export function forecastBookings(
  input: ForecastInput,
  bookings: readonly AwaitedBooking[],
): Map<string, BookingForecast> {
  const {now} = input;
  // Someone who has missed their time must not keep others at home.
  const expected = bookings.filter(booking => now <= dueAtOf(booking));
  const inUse = bookings.length > 0 && isBoardInUse(input);
  const turns = inUse ? turnsOf(input, expected) : undefined;
  const turnsOfAll = inUse && expected.length < bookings.length ? turnsOf(input, bookings) : undefined;
  return new Map(
    bookings.map(booking => {
      const {id, start} = booking;
      const turn = turns?.get(id) ?? turnsOfAll?.get(id);
      const delayMinutes = turn && !hasMissedTurn(input, booking, turn) ? delayOf(turn, start) : null;
      const awaitedAhead = expected.filter(other => other.start < start);
      const sure = sureTime(
        start,
        turn,
        sum(awaitedAhead.map(other => (other.plannedMinutes ?? input.avgMinutes) / input.avgMinutes)) *
          input.headlineMinutes,
      );
      return [id, {delayMinutes, ...adviceFor(booking, sure, now)}];
    }),
  );
}

/** What the patient has been told once this forecast has reached them. The alert follows a walk-in's rule. */
export function toldAfter(
  booking: AwaitedBooking,
  {comeAt, departAt}: Omit<BookingForecast, 'delayMinutes'>,
  now: Instant,
): Told {
  const step = alertStep(booking.alertedAt !== null, departAt, now);
  const alertedAt = step ? (step === 'fire' ? now : null) : booking.alertedAt;
  const isAdvisedLater = comeAt > booking.start && (alertedAt === null || step === 'fire');
  return {alertedAt, excusedUntil: isAdvisedLater ? Math.max(comeAt, dueAtOf(booking)) : booking.excusedUntil};
}
