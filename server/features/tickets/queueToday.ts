import {isDeepStrictEqual} from 'node:util';
import {forecastQueue, type Blocked, type ForecastInput, type QueueForecast} from '../../../src/common/domain/forecast';
import {etaMinutes, visitMinutes} from '../../../src/common/domain/queue/estimate';
import {
  gapsBefore,
  isCalling,
  openingAt,
  queueDaySpan,
  spansOfDay,
  type Calendar,
  type Opening,
} from '../../../src/common/domain/queue/opening';
import {inOrder} from '../../../src/common/domain/queue/order';
import {isWaiting} from '../../../src/common/domain/queue/states';
import {MINUTE, type Day, type Instant} from '../../../src/common/domain/time';
import type {QueueRow} from '../queues/queues';
import type {TicketRow} from './rows';

export interface Surroundings extends Pick<ForecastInput, 'now' | 'history' | 'bookings'> {
  day: Day;
  calendar: Calendar;
  /** In any of the practice's queues, today. */
  staffActedAt: Instant | null;
  lastRoomId: string | null;
  /** The queue's tickets, and the visits of those who have moved on to another. */
  visits: TicketRow[];
}

/** The times of a day in which the queue calls nobody. */
export function blockedOn(day: Day, {hours, pausedFrom, pausedUntil}: QueueRow, calendar: Calendar): Blocked[] {
  const bounds = queueDaySpan(day, calendar.timeZone);
  const gaps = gapsBefore(spansOfDay(day, hours, calendar), bounds.from);
  const paused = pausedFrom !== null && pausedUntil !== null && pausedFrom >= bounds.from && pausedFrom < bounds.until;
  return paused ? [...gaps, {kind: 'pause', from: pausedFrom, until: pausedUntil}] : gaps;
}

/** A change in one queue makes the whole day anew, but the other queues keep their forecasts. */
const latestForecasts = new WeakMap<QueueRow, {tickets: TicketRow[]; asked: object; forecast: QueueForecast}>();

/** A promise is copied from the forecast, so it changes nothing in it. */
const isSameTicket = (a: TicketRow, b: TicketRow | undefined): boolean =>
  a === b ||
  (Object.keys(a) as (keyof TicketRow)[]).every(name => a[name] === b?.[name] || name.startsWith('promised'));

function forecastOf(queue: QueueRow, input: Omit<ForecastInput, 'tickets'> & {tickets: TicketRow[]}): QueueForecast {
  const {tickets} = input;
  const asked = {...input, now: Math.floor(input.now / MINUTE), tickets: tickets.length};
  const latest = latestForecasts.get(queue);
  const holds =
    latest &&
    tickets.every((row, place) => isSameTicket(row, latest.tickets[place])) &&
    isDeepStrictEqual(latest.asked, asked);
  const forecast = holds ? latest.forecast : forecastQueue(input);
  latestForecasts.set(queue, {tickets, asked, forecast});
  return forecast;
}

/** One queue in one minute, worked out once for all who look at it. */
export class QueueToday {
  /** Today's, in every state, in queue order. */
  readonly tickets: TicketRow[];
  readonly waiting: TicketRow[];
  /** The persons who wait. */
  readonly length: number = 0;
  readonly calling: boolean;
  readonly lastRoomId: string | null;
  private readonly personsAhead = new Map<string, number>();
  private readonly visitMinutes: number;
  private knownForecast?: QueueForecast;
  private knownOpening?: Opening;

  constructor(
    readonly queue: QueueRow,
    tickets: readonly TicketRow[],
    private readonly around: Surroundings,
  ) {
    this.tickets = inOrder(tickets);
    this.waiting = this.tickets.filter(isWaiting);
    for (const {id, persons} of this.waiting) {
      this.personsAhead.set(id, this.length);
      this.length += persons;
    }
    this.visitMinutes = visitMinutes(queue.avgMinutes, tickets);
    this.calling = isCalling(around.now, spansOfDay(around.day, queue.hours, around.calendar), around.staffActedAt);
    this.lastRoomId = around.lastRoomId;
  }

  aheadOf(ticketId: string): number {
    return this.personsAhead.get(ticketId) ?? 0;
  }

  etaMinutes(ahead: number): number {
    return etaMinutes(ahead, this.visitMinutes, this.queue.doctors);
  }

  get forecast(): QueueForecast {
    const {queue} = this;
    const {now, day, calendar, history, bookings, visits} = this.around;
    return (this.knownForecast ??= forecastOf(queue, {
      now,
      dayStartsAt: queueDaySpan(day, calendar.timeZone).from,
      avgMinutes: queue.avgMinutes,
      doctors: queue.doctors,
      tickets: inOrder(visits),
      blocked: blockedOn(day, queue, calendar),
      history,
      bookings,
      headlineMinutes: this.visitMinutes / queue.doctors,
    }));
  }

  get opening(): Opening {
    return (this.knownOpening ??= openingAt(this.around.now, this.queue, this.around.calendar, {
      tickets: this.waiting.length,
      persons: this.length,
      newcomerTurn: () => this.forecast.newcomer.likely,
    }));
  }
}
