// Between the wall clock and pixels.
import type {Timed} from '#common/domain/booking/booking';
import {instantOf, MINUTE, minutesOf, wallTimeOf, type Day, type Instant} from '#common/domain/time';
import type {AgendaColumn} from './columns';

export interface Scale {
  timeZone: string;
  /** The minutes of the day at the top and at the bottom. */
  first: number;
  last: number;
  perMinute: number;
  /** How much the reader has enlarged text. */
  textScale: number;
}

const HALF_HOUR = 30;
const END_OF_DAY = 24 * 60;
const MORNING = {shortest: 4 * 60, longest: 6 * 60, endsBy: 13 * 60};
const PER_MINUTE = {least: 1.8, most: 9};
/** A visit of five minutes still holds a line of the smallest text. */
const SHORT_VISIT = {minutes: 5, height: 11};

export const clockOf = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':');

const minuteOf = (instant: Instant, timeZone: string): number => minutesOf(wallTimeOf(instant, timeZone));

const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(value, most));

interface Room {
  timeZone: string;
  textScale: number;
  zoom: number;
  /** The morning is to fit into this height, or else the shortest slot is to be this high, for a thumb. */
  fit: {height: number} | {slotHeight: number};
}

export function scaleFor(columns: readonly AgendaColumn[], {timeZone, textScale, zoom, fit}: Room): Scale {
  const spans = columns
    .flatMap(({stretches, visits}) => [...stretches, ...visits])
    .map(({start, minutes}) => ({from: minuteOf(start, timeZone), until: minuteOf(start, timeZone) + minutes}));
  if (spans.length === 0) spans.push({from: 8 * 60, until: 12 * 60});
  const first = Math.floor(Math.min(...spans.map(({from}) => from)) / HALF_HOUR) * HALF_HOUR;
  const morningEnds = Math.max(
    ...spans.map(({from, until}) => (from < MORNING.endsBy ? Math.min(until, MORNING.endsBy) : 0)),
  );
  const morning = clamp(morningEnds - first, MORNING.shortest, MORNING.longest);
  const latest = Math.max(first + morning, ...spans.map(({until}) => until));
  const shortestSlot = Math.min(HALF_HOUR, ...columns.flatMap(({stretches}) => stretches.map(one => one.slotMinutes)));
  const fitting = 'height' in fit ? fit.height / morning : fit.slotHeight / shortestSlot;
  const hasShortVisit = spans.some(({from, until}) => until - from <= SHORT_VISIT.minutes);
  const least =
    hasShortVisit || shortestSlot <= SHORT_VISIT.minutes ? SHORT_VISIT.height / SHORT_VISIT.minutes : PER_MINUTE.least;
  return {
    timeZone,
    textScale,
    first,
    // With room below the last slot, to drag a visit there.
    last: Math.min(END_OF_DAY, Math.ceil(latest / HALF_HOUR + 1) * HALF_HOUR),
    perMinute: clamp(fitting, least, PER_MINUTE.most) * zoom * textScale,
  };
}

export const heightOf = ({first, last, perMinute}: Scale): number => (last - first) * perMinute;

export const yOf = ({timeZone, first, perMinute}: Scale, instant: Instant): number =>
  (minuteOf(instant, timeZone) - first) * perMinute;

/** Cut to what the scale shows. */
export function boxOf(scale: Scale, {start, minutes}: Timed): {top: number; height: number} {
  const from = yOf(scale, start);
  const top = clamp(from, 0, heightOf(scale));
  return {top, height: clamp(from + minutes * scale.perMinute, top, heightOf(scale)) - top};
}

export const instantAt = (scale: Scale, day: Day, y: number): Instant =>
  instantOf(day, clockOf(scale.first), scale.timeZone) + (clamp(y, 0, heightOf(scale)) / scale.perMinute) * MINUTE;

/** The same time of day in another column. */
export const sameTimeOn = ({timeZone}: Scale, day: Day, instant: Instant): Instant =>
  instantOf(day, wallTimeOf(instant, timeZone), timeZone);
