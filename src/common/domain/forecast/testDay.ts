// Builds days for the tests. Times are minutes after 08:00.
import {HOUR, MINUTE, type Instant} from '../time';
import type {ForecastInput, ForecastTicket} from './types';

const DAY_STARTS_AT = Date.parse('2027-02-01T03:00Z');

export const at = (minutes: number): Instant => DAY_STARTS_AT + 4 * HOUR + Math.round(minutes * MINUTE);
export const minutesOf = (instant: Instant): number => (instant - at(0)) / MINUTE;

let count = 0;

export const waiting = (fields: Partial<ForecastTicket> = {}): ForecastTicket => ({
  id: `ticket${++count}`,
  state: 'waiting',
  persons: 1,
  urgent: false,
  roomId: null,
  createdAt: at(0),
  calledAt: null,
  doneAt: null,
  endedByCall: false,
  bookedFor: null,
  presence: 'home',
  travelMinutes: null,
  alertedAt: null,
  setOffAt: null,
  arrivedAt: null,
  ...fields,
});

export const visit = (from: number, until: number | null, fields: Partial<ForecastTicket> = {}): ForecastTicket =>
  waiting({
    state: until === null ? 'called' : 'done',
    calledAt: at(from),
    doneAt: until === null ? null : at(until),
    ...fields,
  });

export const dayAt = (
  minutes: number,
  tickets: ForecastTicket[],
  fields: Partial<ForecastInput> = {},
): ForecastInput => ({
  now: at(minutes),
  dayStartsAt: DAY_STARTS_AT,
  avgMinutes: 12,
  headlineMinutes: 12,
  doctors: 1,
  tickets,
  blocked: [],
  bookings: [],
  history: [],
  ...fields,
});
