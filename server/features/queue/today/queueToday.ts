import {CHECK_IN_MINUTES} from '#common/domain/booking/booking';
import {forecastQueue, type Blocked, type ForecastInput, type QueueForecast} from '#common/domain/forecast';
import {etaMinutes, visitMinutes} from '#common/domain/queue/estimate';
import {
  absenceAt,
  absenceBreaks,
  gapsBefore,
  isCalling,
  leavingOn,
  openingAt,
  queueDaySpan,
  spansOfDay,
  type Calendar,
  type Opening,
} from '#common/domain/queue/opening';
import {inOrder} from '#common/domain/queue/order';
import {isWaiting} from '#common/domain/queue/states';
import {MINUTE, type Day, type Instant} from '#common/domain/time';
import {pauseEnd, type QueueRow} from './queues';
import type {Returning} from './route';
import type {TicketRow} from './rows';
import {byVisit, withPlan, type PlannedMinutes} from './visits';

export interface QueueContext extends Pick<ForecastInput, 'now' | 'history' | 'bookings'> {
  day: Day;
  calendar: Calendar;
  /** In any of the practice's queues, today. */
  staffActedAt: Instant | null;
  lastRoomId: string | null;
  /** The queue's tickets, and the visits of those who have moved on to another. */
  visits: TicketRow[];
  plannedMinutes: PlannedMinutes;
  /** Those who were sent on from this queue. A function, since it reads the other queues. */
  returning: () => Returning[];
}

/** The times of a day in which the queue calls nobody. */
export function blockedOn(day: Day, {hours, pausedFrom, pausedUntil}: QueueRow, calendar: Calendar): Blocked[] {
  const bounds = queueDaySpan(day, calendar.timeZone);
  const gaps = [...gapsBefore(spansOfDay(day, hours, calendar), bounds.from), ...absenceBreaks(day, calendar)];
  const paused = pausedFrom !== null && pausedUntil !== null && pausedFrom >= bounds.from && pausedFrom < bounds.until;
  return paused ? [...gaps, {kind: 'pause', from: pausedFrom, until: pausedUntil}] : gaps;
}

/** Time spent in another queue must not count as this one standing still, which would bring the alert forward. */
const sinceItsMove = (ticket: TicketRow): TicketRow =>
  isWaiting(ticket) && ticket.movedAt !== null ? {...ticket, createdAt: ticket.movedAt} : ticket;

/** Someone who has come back is passed by no booking, just like a booking whose time has come. */
const dueOnReturn = (ticket: TicketRow): TicketRow =>
  isWaiting(ticket) && ticket.backFromQueueId !== null ? {...ticket, bookedFor: ticket.movedAt} : ticket;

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
  private readonly turnsOnReturn = new Map<string, Instant | null>();
  private knownForecast?: QueueForecast;
  private knownOpening?: Opening;

  constructor(
    readonly queue: QueueRow,
    tickets: readonly TicketRow[],
    private readonly around: QueueContext,
  ) {
    this.tickets = inOrder(tickets);
    this.waiting = this.tickets.filter(isWaiting);
    for (const {id, persons} of this.waiting) {
      this.personsAhead.set(id, this.length);
      this.length += persons;
    }
    this.visitMinutes = visitMinutes(queue.avgMinutes, tickets);
    const hasLeft = (leavingOn(around.day, around.calendar)?.from ?? Infinity) <= around.now;
    this.calling =
      !hasLeft &&
      isCalling(around.now, spansOfDay(around.day, queue.hours, around.calendar), {
        inPractice: around.staffActedAt,
        inQueue: Math.max(...[queue, ...tickets].map(({staffActedAt}) => staffActedAt ?? 0)),
      });
    this.lastRoomId = around.lastRoomId;
  }

  /** As it would stand if the practice had these tickets today. */
  withTickets(tickets: readonly TicketRow[]): QueueToday {
    const isHere = ({queueId}: TicketRow): boolean => queueId === this.queue.id;
    return new QueueToday(this.queue, tickets.filter(isHere), {
      ...this.around,
      visits: tickets.flatMap(byVisit).filter(isHere),
    });
  }

  /** Staff have closed the day. */
  get closed(): boolean {
    return (this.queue.closedUntil ?? 0) > this.around.now;
  }

  /** Whether its patient may be sent off. An appointment is awaited at its time, whatever the hours and however quiet the desk. */
  calls({bookedFor}: TicketRow): boolean {
    const isAwaited = bookedFor !== null && this.around.now <= bookedFor + CHECK_IN_MINUTES * MINUTE;
    return this.calling || (isAwaited && !this.closed && !absenceAt(bookedFor, this.around.calendar));
  }

  aheadOf(ticketId: string): number {
    return this.personsAhead.get(ticketId) ?? 0;
  }

  etaMinutes(ahead: number): number {
    return etaMinutes(ahead, this.visitMinutes, this.queue.doctors);
  }

  /** When a ticket's visit here should be over. By default it reads no forecast, so that two queues can ask each other. */
  visitEnd({id, calledAt, persons}: TicketRow, likelyCall?: Instant): Instant {
    const minute = this.around.now - (this.around.now % MINUTE);
    const resumesAt = pauseEnd(this.queue, this.around.now) ?? minute;
    const call = calledAt ?? likelyCall ?? resumesAt + this.etaMinutes(this.aheadOf(id)) * MINUTE;
    return Math.max(call + Math.round(persons * this.visitMinutes) * MINUTE, minute + MINUTE);
  }

  /** The likely call of someone who comes back at `dueAt`; null where there is no telling. */
  turnOnReturn(ticket: TicketRow, dueAt: Instant): Instant | null {
    if (!this.turnsOnReturn.has(ticket.id)) {
      const input = this.forecastInput;
      const back = {...ticket, state: 'waiting', calledAt: null, createdAt: input.now, bookedFor: dueAt} as const;
      const others = this.around.returning().filter(({ticketId}) => ticketId !== ticket.id);
      const {tickets} = forecastQueue({
        ...input,
        tickets: [...input.tickets, back],
        bookings: this.bookingsWith(others),
      });
      const turn = tickets.get(ticket.id);
      this.turnsOnReturn.set(ticket.id, !turn || turn.vague ? null : Math.max(turn.likely, dueAt));
    }
    return this.turnsOnReturn.get(ticket.id) ?? null;
  }

  private bookingsWith(returning: readonly Returning[]): ForecastInput['bookings'] {
    const {bookings} = this.around;
    return returning.length === 0 ? bookings : [...bookings, ...returning].sort((a, b) => a.dueAt - b.dueAt);
  }

  get forecastInput(): ForecastInput {
    const {queue} = this;
    const {now, day, calendar, history, visits, plannedMinutes, returning} = this.around;
    return {
      now,
      dayStartsAt: queueDaySpan(day, calendar.timeZone).from,
      avgMinutes: queue.avgMinutes,
      doctors: queue.doctors,
      tickets: withPlan(inOrder(visits).map(sinceItsMove).map(dueOnReturn), plannedMinutes),
      blocked: blockedOn(day, queue, calendar),
      history,
      bookings: this.bookingsWith(returning()),
      headlineMinutes: this.visitMinutes / queue.doctors,
    };
  }

  get forecast(): QueueForecast {
    return (this.knownForecast ??= forecastQueue(this.forecastInput));
  }

  get opening(): Opening {
    return (this.knownOpening ??= openingAt(this.around.now, this.queue, this.around.calendar, {
      tickets: this.waiting.length,
      persons: this.length,
      newcomerTurn: () => this.forecast.newcomer.likely,
    }));
  }
}
