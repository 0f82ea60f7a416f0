import ICAL from 'ical.js';
import moment from 'moment-timezone';
import {findIana} from 'windows-iana';
import {instantOf, iso, SECOND, type Instant} from '#common/domain/time';
import {BROKEN_LINE, type Component, type Property} from './icsLines';

export const propertyOf = ([, properties]: Component, name: string): Property | undefined =>
  properties.find(([each]) => each === name);

/** The library leaves the escapes in a property that it does not know. */
export function textIn(component: Component, name: string): string {
  const [, , type, ...values] = propertyOf(component, name) ?? [];
  const text = values.join(', ');
  return type === 'unknown' ? text.replace(/\\([\\,;nN])/g, (_, sign: string) => sign.replace(/n/i, '\n')) : text;
}

/** From `2027-03-25T08:15:00`, `…Z` or `2027-03-25`. NaN for what is no time. */
export type Zone = (wallClock: string) => Instant;

export class UnknownZone extends Error {}

const named =
  (name: string): Zone =>
  wallClock => {
    const [day, time] = [wallClock.slice(0, 10), wallClock.slice(11, 16) || '00:00'];
    const exists = new Date(`${day}T${time}Z`).getUTCDate() === Number(day.slice(8));
    return exists ? instantOf(day, time, name) : NaN;
  };

/** Outlook's `(UTC+01:00) Amsterdam, Berlin, Bern, Rom, Stockholm, Wien`, and its German name. */
const CENTRAL_EUROPE = /\bBerlin\b|Mitteleuropäische/;

function zoneCalled(id: string, calendar: Component): Zone | undefined {
  const name = [id, id.split('/').slice(-2).join('/')].find(each => moment.tz.zone(each));
  if (name) return named(name);
  const described = calendar[2].find(part => part[0] === 'vtimezone' && textIn(part, 'tzid') === id);
  if (described?.[2].length && !described[2].some(rule => propertyOf(rule, BROKEN_LINE))) {
    const zone = new ICAL.Timezone(new ICAL.Component(described));
    return wallClock => {
      const time = ICAL.Time.fromDateTimeString(wallClock.padEnd(19, 'T00:00:00'));
      return named('UTC')(wallClock) - zone.utcOffset(time) * SECOND;
    };
  }
  const [alias] = CENTRAL_EUROPE.test(id) ? ['Europe/Berlin'] : findIana(id as Parameters<typeof findIana>[0]);
  return alias && moment.tz.zone(alias) ? named(alias) : undefined;
}

/** Gives the zone of a property's times. One without a zone is in the calendar's, or else in the practice's. */
export function zonesOf(calendar: Component, timeZone: string): (property: Property) => Zone {
  const floating = zoneCalled(textIn(calendar, 'x-wr-timezone'), calendar) ?? named(timeZone);
  const zones = new Map<string, Zone | undefined>();
  return ([, {tzid}, , value]) => {
    const id = String(value).endsWith('Z') ? 'UTC' : tzid;
    if (!id) return floating;
    if (!zones.has(id)) zones.set(id, zoneCalled(id, calendar));
    const zone = zones.get(id);
    if (!zone) throw new UnknownZone(id);
    return zone;
  };
}

/** Moves `start` as `from` was moved to `to`, on the wall clock, so that a clock change in between shifts nothing. */
export function movedAlike(start: Instant, from: Instant, to: Instant, zone: Zone): Instant {
  const asWallClock = (time: number): Instant => zone(iso(time).slice(0, 19));
  const onWall = (instant: Instant): number => instant + (instant - asWallClock(instant));
  return asWallClock(onWall(start) + onWall(to) - onWall(from));
}
