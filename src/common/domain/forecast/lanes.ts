// A lane is one doctor's run of visits. Nobody tells us who saw whom, so lanes are pieced together from calls, rooms
// and clicks on Done, any of which a practice may leave out.
import {MINUTE, type Instant} from '../time';
import {earliestArrival} from './arrival';
import {minutesWithin} from './spans';
import type {ForecastTicket, Planned, Span} from './types';

export interface Visit {
  ticket: ForecastTicket;
  calledAt: Instant;
  /** Later than the call where the doctor had to wait for the patient to arrive. */
  beganAt: Instant;
  /** When the doctor became free, if anyone said so. */
  freeAt: Instant | null;
  /** The same doctor's next visit. */
  next: Visit | null;
}

export interface Setting {
  /** When someone was waiting and could have been called. */
  demand: readonly Span[];
  /** When nobody could be called. */
  blocked: readonly Span[];
  visitMinutes: number;
  /** What the practice plans for a usual visit. */
  avgMinutes: number;
  changeoverMinutes: number;
  expectedDoctors: number;
  /** Without Done clicks, calls that name no room cannot tell two doctors from one who is twice as fast. */
  clicksDone: boolean;
}

export interface Lanes {
  visits: Visit[];
  /** The latest visit of each doctor who is still calling; null for one who is expected but has not begun. */
  current: (Visit | null)[];
  /** How many doctors were at work at each call. */
  servingAtCalls: number[];
}

/** How many usual visits it counts for. So a doctor who overruns usual visits is expected to overrun long ones as well. */
export const visitsIn = ({persons = 1, plannedMinutes}: Planned & {persons?: number}, {avgMinutes}: Setting): number =>
  plannedMinutes === undefined ? persons : plannedMinutes / avgMinutes;

/** Desks click Done and Call next in either order. */
export const CLICK_SLACK = MINUTE;
const HANDOVER = 2 * MINUTE;
/** A free doctor who lets patients wait this long while others call has gone. */
export const PATIENCE_MINUTES = 10;
const SHORTEST_SHARE = 0.3;

/**
 * From when a patient kept the doctor from being idle, as known at `at`. A desk may wait for people to arrive, and that
 * wait is not the doctor's time. Only the call of someone who is not there yet shows that it did not.
 */
export function callableFrom(ticket: ForecastTicket, at: Instant): Instant {
  const {state, createdAt, arrivedAt} = ticket;
  const arrival = arrivedAt !== null && arrivedAt <= at ? arrivedAt : earliestArrival(ticket, at);
  return arrival > at && state !== 'waiting' ? createdAt : Math.max(createdAt, arrival);
}

function visitsOf(tickets: readonly ForecastTicket[]): Visit[] {
  const visits: Visit[] = [];
  for (const ticket of tickets) {
    const {state, calledAt, doneAt, endedByCall} = ticket;
    if (calledAt === null || state === 'waiting') continue;
    const missed = state === 'no_show' || state === 'left';
    const clickedAt = state === 'done' && !endedByCall ? doneAt : null;
    const beganAt = Math.max(calledAt, earliestArrival(ticket, calledAt));
    visits.push({ticket, calledAt, beganAt, freeAt: missed ? calledAt : clickedAt, next: null});
  }
  return visits.sort((a, b) => a.calledAt - b.calledAt);
}

/** Visits whose Done was clicked on time: a call followed at once, or nobody was waiting and the length is ordinary. */
function punctualVisits(visits: readonly Visit[], setting: Setting): Set<Visit> {
  const {demand, visitMinutes} = setting;
  const ends = visits.flatMap(visit => (visit.freeAt === null ? [] : [{visit, at: visit.freeAt}]));
  ends.sort((a, b) => a.at - b.at);
  const punctual = new Set<Visit>();
  for (const {visit, at} of ends) {
    const plausible = at - visit.beganAt <= (visitsIn(visit.ticket, setting) + 1) * visitMinutes * MINUTE;
    if (plausible && minutesWithin(demand, at, at + HANDOVER) < 1) punctual.add(visit);
  }
  let oldest = 0;
  for (const {calledAt} of visits) {
    while ((ends[oldest]?.at ?? Infinity) < calledAt - HANDOVER) oldest++;
    const end = ends[oldest];
    if (!end || end.at > calledAt + CLICK_SLACK) continue;
    punctual.add(end.visit);
    oldest++;
  }
  return punctual;
}

const isFree = (visit: Visit, at: Instant): boolean =>
  visit.freeAt !== null && visit.freeAt <= at + (at - visit.calledAt > 2 * CLICK_SLACK ? CLICK_SLACK : 0);

/** For how many minutes beyond the usual this doctor has let patients wait. */
export function stalledMinutes(last: Visit, at: Instant, setting: Setting): number {
  if (last.freeAt !== null && last.freeAt <= at) {
    return Math.max(0, minutesWithin(setting.demand, last.freeAt, at) - setting.changeoverMinutes);
  }
  const overdueAt = last.beganAt + (visitsIn(last.ticket, setting) + 1.5) * setting.visitMinutes * MINUTE;
  return minutesWithin(setting.demand, overdueAt, at);
}

function best(visits: readonly Visit[], score: (visit: Visit) => number): Visit | undefined {
  return visits.reduce<Visit | undefined>((top, visit) => (!top || score(visit) > score(top) ? visit : top), undefined);
}

export function findLanes(tickets: readonly ForecastTicket[], setting: Setting): Lanes {
  const visits = visitsOf(tickets);
  const punctual = punctualVisits(visits, setting);
  const lastInRoom = new Map<string, Visit>();
  const servingAtCalls: number[] = [];
  let atWork: Visit[] = [];
  let yetToBegin = setting.expectedDoctors;

  /** The visit that most likely ended unclicked. */
  function forgotten({calledAt, ticket}: Visit): Visit | undefined {
    const share = (visit: Visit): number =>
      (calledAt - visit.calledAt) / (visitsIn(visit.ticket, setting) * setting.visitMinutes * MINUTE);
    const candidates = atWork.filter(visit => ticket.roomId === null || visit.ticket.roomId === null);
    if (!setting.clicksDone) return best(candidates, share);
    const plausible = candidates.filter(visit => !punctual.has(visit) && share(visit) >= SHORTEST_SHARE);
    return best(plausible, visit => -Math.abs(Math.log(share(visit))));
  }

  function predecessor(visit: Visit): Visit | undefined {
    const {roomId} = visit.ticket;
    const inSameRoom = roomId === null ? undefined : lastInRoom.get(roomId);
    if (inSameRoom && !inSameRoom.next) return inSameRoom;
    if (roomId !== null && yetToBegin > 0) return undefined;
    const free = atWork.filter(last => isFree(last, visit.calledAt));
    return best(free, last => last.freeAt ?? 0) ?? (yetToBegin > 0 ? undefined : forgotten(visit));
  }

  for (const visit of visits) {
    const hasGone = (last: Visit): boolean => stalledMinutes(last, visit.calledAt, setting) > PATIENCE_MINUTES;
    // A late start or a break that everybody took says nothing about who has gone.
    const active = atWork.filter(last => !hasGone(last));
    if (active.length > 0) atWork = active;
    const [first] = visits;
    if (first && minutesWithin(setting.demand, first.calledAt, visit.calledAt) > PATIENCE_MINUTES) yetToBegin = 0;

    const previous = predecessor(visit);
    if (previous) previous.next = visit;
    else yetToBegin = Math.max(0, yetToBegin - 1);
    atWork = [...atWork.filter(last => last !== previous), visit];
    if (visit.ticket.roomId !== null) lastInRoom.set(visit.ticket.roomId, visit);
    servingAtCalls.push(atWork.length);
  }
  return {visits, current: [...atWork, ...Array<null>(yetToBegin).fill(null)], servingAtCalls};
}
