// Turns a calendar into a table with a row for each appointment, so that staff can correct it like any other.
import ICAL from 'ical.js';
import {ENDLESS_SERIES_DAYS, IMPORT_LIMITS} from '#common/domain/imports/terms';
import {cleanText} from '#common/domain/input/typed';
import {DAY, dayOf, iso, SECOND, type Instant} from '#common/domain/time';
import {EVENT_COLUMNS} from './icsColumns';
import {BROKEN_LINE, calendarsIn, type Component, type Property} from './icsLines';
import {isEndless, startsByRule} from './icsSeries';
import {movedAlike, propertyOf, textIn, UnknownZone, zonesOf, type Zone} from './icsTimes';
import {MOST_QUOTED, RefusedFile, type Table, type TableRow} from './table';

export interface Period {
  timeZone: string;
  now: Instant;
  /** Nothing can be booked after it. */
  horizon: Instant;
}

interface Calendar extends Period {
  zoneOf: (property: Property) => Zone;
  /** By UID: a series, and the events that change it. */
  related: Map<string, Component[]>;
}

interface Occurrence {
  start?: Instant;
  end?: Instant;
  skip?: TableRow['skip'];
}

const all = ([, properties]: Component, name: string): Property[] => properties.filter(([each]) => each === name);
const isDay = (value: unknown): boolean => !/T\d/.test(String(value));

/** Of an RDATE that is a period, its start. */
const instantsIn = ({zoneOf}: Calendar, [name, parameters, type, ...values]: Property): Instant[] =>
  values.map(value => String([value].flat()[0])).map(time => zoneOf([name, parameters, type, time])(time));

function lengthOf(calendar: Calendar, event: Component, start: Instant): number | undefined {
  const end = propertyOf(event, 'dtend');
  if (end) return (instantsIn(calendar, end)[0] ?? NaN) - start;
  const duration = textIn(event, 'duration');
  return duration ? ICAL.Duration.fromString(duration).toSeconds() * SECOND : undefined;
}

const repeats = (event: Component): boolean =>
  ['rrule', 'rdate'].some(name => propertyOf(event, name)) && !propertyOf(event, 'recurrence-id');

/** A RECURRENCE-ID that stands for "this and all following". */
const isOnward = ([, {range}]: Property): boolean => range?.toUpperCase() === 'THISANDFUTURE';

const relatedTo = ({related}: Calendar, event: Component): Component[] => related.get(textIn(event, 'uid')) ?? [];

/** The series that this event is, or that it changes from some appointment on. */
function seriesBehind(calendar: Calendar, event: Component): Component | undefined {
  if (repeats(event)) return event;
  return all(event, 'recurrence-id').some(isOnward) ? relatedTo(calendar, event).find(repeats) : undefined;
}

/** The starts that the series itself gives, in order, and those of them that are neither taken out nor replaced. */
function startsOf(calendar: Calendar, series: Component, horizon: Instant): {starts: Instant[]; standing: Instant[]} {
  const replaced = relatedTo(calendar, series).flatMap(one => all(one, 'recurrence-id'));
  const excluded = [...all(series, 'exdate'), ...replaced.filter(id => !isOnward(id))];
  const instants = new Set(excluded.flatMap(property => instantsIn(calendar, property)));
  const days = new Set(
    excluded.flatMap(([, , , ...values]) => values.filter(isDay).map(day => String(day).slice(0, 10))),
  );
  const byRules = all(series, 'dtstart').flatMap(first =>
    all(series, 'rrule').flatMap(rule => startsByRule(rule, String(first[3]), calendar.zoneOf(first), horizon)),
  );
  const listed = [...all(series, 'dtstart'), ...all(series, 'rdate')].flatMap(one => instantsIn(calendar, one));
  const starts = [...new Set([...listed, ...byRules])].sort((a, b) => a - b);
  return {starts, standing: starts.filter(start => !instants.has(start) && !days.has(dayOf(start, calendar.timeZone)))};
}

/** Of a series' starts, those that this event decides on, at the times that it gives them. */
function decidedBy(calendar: Calendar, event: Component, series: Component, starts: Instant[]): Instant[] {
  const onwardFrom = (one: Component): Instant[] =>
    all(one, 'recurrence-id').flatMap(id => (isOnward(id) ? instantsIn(calendar, id) : []));
  const [from = -Infinity] = onwardFrom(event);
  const changes = relatedTo(calendar, series).flatMap(onwardFrom);
  const until = Math.min(...changes.filter(change => change > from));
  const own = starts.filter(start => start >= from && start < until);
  const [first, moved] = [propertyOf(series, 'dtstart'), propertyOf(event, 'dtstart')];
  if (event === series || !first || !moved) return own;
  const [to = from] = instantsIn(calendar, moved);
  return own.map(start => movedAlike(start, from, to, calendar.zoneOf(first)));
}

/** What is past, and what is too far ahead, is one row each. */
function seriesOf(calendar: Calendar, event: Component, series: Component, length = 0): Occurrence[] {
  const horizon = all(series, 'rrule').some(isEndless) ? calendar.now + ENDLESS_SERIES_DAYS * DAY : calendar.horizon;
  const {starts, standing} = startsOf(calendar, series, horizon);
  const own = decidedBy(calendar, event, series, standing);
  const lastPast = own.findLast(start => start + length <= calendar.now);
  const firstTooFar = decidedBy(calendar, event, series, starts).find(start => start > horizon);
  return [
    ...(lastPast ? [{start: lastPast, skip: {reason: 'past', isSeries: true} as const}] : []),
    ...own.filter(start => start + length > calendar.now && start <= horizon).map(start => ({start})),
    ...(firstTooFar ? [{start: firstTooFar, skip: {reason: 'too_far', isSeries: true} as const}] : []),
  ];
}

function occurrencesOf(calendar: Calendar, event: Component): Occurrence[] {
  const first = propertyOf(event, 'dtstart');
  const series = seriesBehind(calendar, event);
  const isSeries = series !== undefined;
  try {
    const [start = NaN] = first ? instantsIn(calendar, first) : [];
    const broken = textIn(event, BROKEN_LINE).slice(0, MOST_QUOTED);
    if (broken)
      return [{start: start || undefined, skip: {reason: 'unreadable', fault: 'line', value: broken, isSeries}}];
    if (!first || Number.isNaN(start)) {
      return [{skip: {reason: 'unreadable', fault: 'date', value: textIn(event, 'dtstart')}}];
    }
    if (isDay(first[3])) return [{start, skip: {reason: 'all_day', isSeries}}];
    if (/cancelled/i.test(textIn(event, 'status'))) return [{start, skip: {reason: 'cancelled', isSeries}}];
    const length = lengthOf(calendar, event, start);
    if (Number.isNaN(length)) return [{start, skip: {reason: 'unreadable', fault: 'minutes', isSeries}}];
    return (series ? seriesOf(calendar, event, series, length) : [{start}]).map(one => ({
      ...one,
      end: length === undefined ? undefined : (one.start ?? 0) + length,
    }));
  } catch (error) {
    if (error instanceof UnknownZone) return [{skip: {reason: 'unreadable', fault: 'zone', value: error.message}}];
    return [{skip: {reason: 'unreadable', fault: isSeries ? 'repeat' : 'minutes', isSeries}}];
  }
}

function calendarOf(root: Component, events: Component[], period: Period): Calendar {
  const related = new Map<string, Component[]>();
  for (const event of events.filter(one => propertyOf(one, 'recurrence-id') || repeats(one))) {
    const uid = textIn(event, 'uid');
    if (uid) related.set(uid, [...(related.get(uid) ?? []), event]);
  }
  return {...period, related, zoneOf: zonesOf(root, period.timeZone)};
}

const timeText = (instant?: Instant): string => (instant === undefined ? '' : iso(instant));

export function readIcs(text: string, period: Period): Table {
  const rows: TableRow[] = [];
  let row = 0;
  for (const root of calendarsIn(text)) {
    const events = root[2].filter(([name]) => name === 'vevent');
    const calendar = calendarOf(root, events, period);
    const name = textIn(root, 'x-wr-calname');
    for (const event of events) {
      row++;
      const texts = EVENT_COLUMNS.map(([property, field]) =>
        cleanText(textIn(event, property.toLowerCase()) || (field === 'calendar' ? name : '')),
      );
      for (const {start, end, skip} of occurrencesOf(calendar, event)) {
        rows.push({row, cells: [timeText(start), timeText(end), ...texts], skip});
      }
      if (rows.length > IMPORT_LIMITS.rows) throw new RefusedFile('import_too_large');
    }
  }
  return {
    headingRow: 0,
    headings: ['DTSTART', 'DTEND', ...EVENT_COLUMNS.map(([property]) => property.replace('X-WAITING-ROOM-', ''))],
    fields: ['time', 'endTime', ...EVENT_COLUMNS.map(([, field]) => field)],
    rows,
  };
}
