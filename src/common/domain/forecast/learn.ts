import {MINUTE, type Instant} from '../time';
import {callableFrom, CLICK_SLACK, findLanes, visitsIn, type Lanes, type Setting, type Visit} from './lanes';
import {median, sum} from './maths';
import {expectedDoctors, habitualOpening, paceOf, type Pace} from './pace';
import {merged, minutesWithin, without} from './spans';
import type {Blocked, DayLesson, QueueDay} from './types';

/** Shorter than this, somebody was tidying the board. */
const SHORTEST_MINUTES = 0.5;
/** This many times the usual length is a forgotten click or a lunch, not a visit. */
const LONGEST_MULTIPLE = 5;
const LONGEST_CHANGEOVER_MINUTES = 15;
const LONGEST_PAUSE_MINUTES = 30;

interface Measure {
  minutes: number;
  changeover: number | null;
}

/** From this call to the same doctor's next, without the time in which nobody waited or could be called. */
function measure({ticket, calledAt, beganAt, freeAt, next}: Visit, setting: Setting): Measure | null {
  if (ticket.state === 'no_show' || ticket.state === 'left') return null;
  // A visit that ended before the patient was expected began with the call after all.
  const minutesUntil = (end: Instant): number => (end - (end > beganAt + MINUTE ? beganAt : calledAt)) / MINUTE;
  const nextHadWaited = next !== null && next.calledAt - callableFrom(next.ticket, next.calledAt) >= MINUTE;
  // A click just as the next patient walks in after a lull may be long overdue.
  const trustedUntil = next ? next.calledAt + (nextHadWaited ? CLICK_SLACK : -CLICK_SLACK) : Infinity;
  if (freeAt !== null && freeAt <= trustedUntil) {
    const endedAt = Math.min(freeAt, next?.calledAt ?? Infinity);
    const gap = next && nextHadWaited ? minutesWithin(setting.demand, endedAt, next.calledAt) : Infinity;
    const minutes = minutesUntil(endedAt);
    // Some desks click Done as soon as they have called: then the gap is the visit.
    const changeover = gap <= LONGEST_CHANGEOVER_MINUTES || (minutes < 1 && gap < Infinity) ? gap : null;
    return {minutes: (minutes + (changeover ?? setting.changeoverMinutes)) / visitsIn(ticket, setting), changeover};
  }
  if (!next || !nextHadWaited || minutesWithin(setting.blocked, calledAt, next.calledAt) > 0) return null;
  return {minutes: minutesUntil(next.calledAt) / visitsIn(ticket, setting), changeover: null};
}

function lessonOf(day: QueueDay, {visits, servingAtCalls}: Lanes, setting: Setting): DayLesson {
  const all = visits.flatMap(visit => measure(visit, setting) ?? []).filter(({minutes}) => minutes >= SHORTEST_MINUTES);
  const usual = median([setting.visitMinutes, setting.visitMinutes, ...all.map(({minutes}) => minutes)]) ?? 0;
  const kept = all.filter(({minutes}) => minutes <= LONGEST_MULTIPLE * usual);
  const changeovers = kept.flatMap(({changeover}) => changeover ?? []);
  const turns = day.tickets.filter(({state}) => state !== 'waiting' && state !== 'left');
  const serving = median(servingAtCalls) ?? setting.expectedDoctors;
  const pauses = merged(day.blocked.filter(({kind, until}) => kind === 'pause' && until <= day.now));
  const pauseMinutes = sum(pauses.map(({from, until}) => Math.min(LONGEST_PAUSE_MINUTES, (until - from) / MINUTE)));
  const [first] = visits;
  const awaited = first && first.calledAt - first.ticket.createdAt >= 2 * MINUTE;
  return {
    visits: kept.length,
    minutes: sum(kept.map(({minutes}) => minutes)),
    squares: sum(kept.map(({minutes}) => minutes ** 2)),
    changeovers: changeovers.length,
    changeoverMinutes: sum(changeovers),
    turns: turns.length,
    noShows: turns.filter(({state}) => state === 'no_show').length,
    interruptions: turns.filter(({urgent}) => urgent).length + (pauseMinutes * serving) / setting.visitMinutes,
    doneClicks: turns.filter(({state, endedByCall}) => state === 'done' && !endedByCall).length,
    serving,
    firstCallMinute: awaited ? Math.round((first.calledAt - day.dayStartsAt) / MINUTE) : null,
  };
}

function clicksDone({tickets, history}: QueueDay, visitMinutes: number): boolean {
  if (tickets.some(({state, endedByCall}) => state === 'done' && !endedByCall)) return true;
  const calls = tickets.flatMap(({calledAt}) => calledAt ?? []);
  const tooSoonToTell = Math.max(...calls) - Math.min(...calls) < 2 * visitMinutes * MINUTE;
  return tooSoonToTell && history[0]?.doneClicks !== 0;
}

export interface DayReading {
  blocked: Blocked[];
  setting: Setting;
  lanes: Lanes;
  lesson: DayLesson;
  pace: Pace;
}

export function readDay(day: QueueDay): DayReading {
  const blocked = [...day.blocked, ...habitualOpening(day)];
  const closed = merged(blocked);
  const waits = day.tickets.flatMap(ticket => {
    const until = ticket.state === 'waiting' ? day.now : ticket.calledAt;
    return until === null ? [] : [{from: callableFrom(ticket, until), until}];
  });
  const demand = without(merged(waits), closed);

  function read({visitMinutes, changeoverMinutes}: Pace): DayReading {
    const setting: Setting = {
      demand,
      blocked: closed,
      visitMinutes,
      avgMinutes: day.avgMinutes,
      changeoverMinutes,
      expectedDoctors: expectedDoctors(day),
      clicksDone: clicksDone(day, visitMinutes),
    };
    const lanes = findLanes(day.tickets, setting);
    const lesson = lessonOf(day, lanes, setting);
    return {blocked, setting, lanes, lesson, pace: paceOf(day, lesson)};
  }

  // Lanes are found with a pace and the pace is measured on lanes, so a bad first guess needs a second look.
  const guess = paceOf(day);
  const reading = read(guess);
  const wasClose = Math.abs(Math.log(reading.pace.visitMinutes / guess.visitMinutes)) < 0.2;
  return wasClose && reading.pace.changeoverMinutes - guess.changeoverMinutes < 2 ? reading : read(reading.pace);
}
