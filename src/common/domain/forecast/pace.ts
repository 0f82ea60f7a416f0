// What earlier days and today say together. Each estimate starts from a guess and moves as evidence comes in.
import {MINUTE} from '../time';
import {clamp, median, sum} from './maths';
import type {Blocked, DayLesson, QueueDay} from './types';

/** The record of windows needs many days to be steady, while the pace should follow a change sooner. */
export const HISTORY_DAYS = 60;
const PACE_DAYS = 20;

/** Spreads are relative to the mean. */
const GUESS = {
  visitSpread: {value: 0.48, visits: 12},
  /** How far off `avgMinutes` may be. */
  settingSpread: 0.3,
  daySpread: {value: 0.08, days: 4},
  /** Changeovers and rates start from zero, as if this many had been seen. */
  changeovers: 1,
  turns: 20,
};

export interface Pace {
  /** The mean from one call to the same doctor's next, per person. */
  visitMinutes: number;
  /** How unsure that mean is, relative to it. */
  doubt: number;
  /** How much single visits differ, relative to the mean. */
  spread: number;
  changeoverMinutes: number;
  noShowRate: number;
  interruptionRate: number;
}

/** A mean, and its variance relative to it. */
interface Belief {
  mean: number;
  variance: number;
}

function combined(belief: Belief, seen: Belief): Belief {
  // Evidence far outside what was believed shows that the belief was wrong, not that the day is odd.
  const surprise = Math.log(seen.mean / belief.mean) ** 2;
  const variance = Math.max(belief.variance, surprise / 2 - 2 * seen.variance);
  const weight = variance / (variance + seen.variance);
  return {mean: belief.mean + weight * (seen.mean - belief.mean), variance: weight * seen.variance};
}

const meanOf = (day: DayLesson): number => day.minutes / day.visits;

function visitVariance(days: readonly DayLesson[]): number {
  const {value, visits} = GUESS.visitSpread;
  const squares = sum(days.map(day => day.squares / meanOf(day) ** 2 - day.visits));
  return (squares + visits * value ** 2) / (sum(days.map(day => day.visits - 1)) + visits);
}

/** What to expect of a day that has not begun. */
function usualDay(avgMinutes: number, days: readonly DayLesson[], variance: number): Belief {
  const setting = {mean: avgMinutes, variance: GUESS.settingSpread ** 2};
  if (days.length === 0) return setting;
  const visits = sum(days.map(day => day.visits));
  const mean = sum(days.map(day => day.minutes)) / visits;
  const {value, days: guessDays} = GUESS.daySpread;
  const beyondChance = sum(days.map(day => day.visits * (meanOf(day) / mean - 1) ** 2)) - (days.length - 1) * variance;
  const betweenDays =
    (Math.max(0, beyondChance) * (days.length / visits) + guessDays * value ** 2) / (days.length - 1 + guessDays);
  const usual = combined(setting, {mean, variance: variance / visits + betweenDays / days.length});
  return {mean: usual.mean, variance: usual.variance + betweenDays};
}

export function paceOf({avgMinutes, history}: QueueDay, today?: DayLesson): Pace {
  const past = history.slice(0, PACE_DAYS);
  const days = today ? [today, ...past] : past;
  const total = (field: Exclude<keyof DayLesson, 'firstCallMinute' | 'windows'>): number =>
    sum(days.map(day => day[field]));
  const measured = (day: DayLesson): boolean => day.visits > 0;
  const variance = clamp(visitVariance(days.filter(measured)), 0.1 ** 2, 1.2 ** 2);
  const usual = usualDay(avgMinutes, past.filter(measured), variance);
  const pace = today?.visits ? combined(usual, {mean: meanOf(today), variance: variance / today.visits}) : usual;
  return {
    visitMinutes: pace.mean,
    doubt: Math.sqrt(pace.variance),
    spread: Math.sqrt(variance),
    changeoverMinutes: total('changeoverMinutes') / (total('changeovers') + GUESS.changeovers),
    noShowRate: total('noShows') / (total('turns') + GUESS.turns),
    interruptionRate: total('interruptions') / (total('turns') + GUESS.turns),
  };
}

const RECENT_DAYS = 5;
/** With fewer, somebody was trying the board out. */
const VISITS_OF_A_REAL_DAY = 5;

export function expectedDoctors({doctors, history}: QueueDay): number {
  const realDays = history.filter(({visits}) => visits >= VISITS_OF_A_REAL_DAY).slice(0, RECENT_DAYS);
  return doctors > 1 ? doctors : (median(realDays.map(day => day.serving)) ?? 1);
}

/** Where no opening hours say when calling starts, the practice's habit does, if it has one. */
export function habitualOpening({dayStartsAt, history, blocked, tickets}: QueueDay): Blocked[] {
  if (blocked.some(({kind}) => kind === 'opening')) return [];
  const recent = history.slice(0, RECENT_DAYS);
  const starts = recent.flatMap(day => day.firstCallMinute ?? []);
  const usual = median(starts) ?? 0;
  const kept = starts.filter(start => Math.abs(start - usual) <= 15).length;
  if (kept < 2 || kept <= recent.length / 2) return [];
  const until = tickets.reduce(
    (first, {calledAt}) => Math.min(first, calledAt ?? Infinity),
    dayStartsAt + usual * MINUTE,
  );
  return [{kind: 'opening', from: dayStartsAt, until}];
}
