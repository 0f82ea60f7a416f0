import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {forecastQueue, pickNext} from '.';
import {alertStep} from '../queue/leaveAlert';
import {MINUTE} from '../time';
import {at, dayAt, minutesOf, visit, waiting} from './testDay';

const line = count => Array.from({length: count}, () => waiting());
const newcomer = (...day) => forecastQueue(dayAt(...day)).newcomer;
const likely = (...day) => minutesOf(newcomer(...day).likely);

describe('the forecast', () => {
  it('is now when the doctor is free and nobody waits', () => {
    expect(newcomer(5.5, [])).toMatchObject({earliest: at(5.5), likely: at(5.5), reason: null});
  });

  it('agrees with the headline on a plain first day', () => {
    expect(Math.abs(likely(0, line(3)) - 36)).toBeLessThanOrEqual(3);
    expect(newcomer(0, line(3)).reason).toBeNull();
  });

  it('counts the visit in progress', () => {
    const day = [0, [visit(0, null)], {avgMinutes: 20}];
    expect(likely(...day)).toBeGreaterThan(15);
    expect(newcomer(...day).reason).toEqual({kind: 'visit'});
  });

  it('notices a second doctor, and that they have gone', () => {
    const both = [visit(0, 12, {roomId: 'a'}), visit(0, 12, {roomId: 'b'})];
    expect(newcomer(5, [visit(0, null, {roomId: 'a'}), visit(0, null, {roomId: 'b'}), ...line(8)]).reason).toEqual({
      kind: 'doctors',
      count: 2,
    });
    const alone = [visit(12, 24, {roomId: 'a'}), visit(24, null, {roomId: 'a'})];
    expect(forecastQueue(dayAt(25, [...both, ...alone, ...line(8)])).serving).toBe(1);
  });

  it.each([
    ['opening', 'opening'],
    ['break', 'break'],
    ['pause', 'break'],
  ])('waits for the end of: %s', (kind, said) => {
    expect(newcomer(0, [], {blocked: [{kind, from: at(-5), until: at(30)}]})).toMatchObject({
      earliest: at(30),
      reason: {kind: said, until: at(30)},
    });
  });

  it('follows a pause from the second in which it begins, and in which it is ended', () => {
    expect(likely(0.5, [], {blocked: [{kind: 'pause', from: at(0.4), until: at(30)}]})).toBe(30);
    expect(likely(0.9, [], {blocked: [{kind: 'pause', from: at(-9), until: at(0.8)}]})).toBeLessThanOrEqual(1);
  });

  it('counts a booking with its own minutes: still to come, checked in, or under way', () => {
    const long = {bookedFor: at(0), plannedMinutes: 48, presence: 'here'};
    for (const day of [
      [0, [], {bookings: [{dueAt: at(0), plannedMinutes: 48}]}],
      [0, [waiting(long)]],
      [0, [visit(0, null, long)]],
    ]) {
      expect(Math.abs(likely(...day) - 45)).toBeLessThanOrEqual(5);
    }
    expect(newcomer(0, [waiting(long)]).reason).toEqual({kind: 'bookings', count: 1});
    expect(likely(0, [waiting({...long, plannedMinutes: 4})])).toBeLessThanOrEqual(4);
  });

  it('does not take long appointments that kept their time for a slow day', () => {
    const checkUps = [0, 36, 72].map(from => visit(from, from + 36, {bookedFor: at(from), plannedMinutes: 36}));
    expect(Math.abs(likely(108, [...checkUps, ...line(3)]) - 108 - 36)).toBeLessThanOrEqual(3);
  });

  it('lets bookings go first from their time on', () => {
    expect(newcomer(0, line(3), {bookings: [5, 20, 400, -30].map(due => ({dueAt: at(due)}))}).reason).toEqual({
      kind: 'bookings',
      count: 2,
    });
    const booked = waiting({bookedFor: at(20)});
    const forecast = forecastQueue(dayAt(0, [...line(10), booked])).tickets.get(booked.id);
    expect(minutesOf(forecast.earliest)).toBeGreaterThanOrEqual(20);
    expect(minutesOf(forecast.latest)).toBeLessThan(45);
    expect(forecast.reason).toEqual({kind: 'appointment', until: at(20)});
  });

  it('counts a family as its persons', () => {
    expect(Math.abs(likely(0, [waiting({persons: 4})]) - likely(0, line(4)))).toBeLessThanOrEqual(1);
  });
});

describe('the alert', () => {
  const sixth = fields => {
    const ticket = waiting(fields);
    return forecastQueue(dayAt(0, [...line(5), ticket])).tickets.get(ticket.id);
  };

  it('gets the patient there before the window opens', () => {
    const {leaveAt, departAt, earliest} = sixth({travelMinutes: 20});
    expect(departAt).toBe(leaveAt);
    expect(leaveAt).toBeGreaterThan(at(0));
    expect(leaveAt + 20 * MINUTE).toBeLessThan(earliest);
  });

  it.each([
    ['a visit that never ends', [visit(0, null)]],
    ['no call at all', []],
  ])('keeps its time in a silent queue: %s', (_, visits) => {
    const ticket = waiting({travelMinutes: 10});
    const tickets = [...visits, ...line(6), ticket];
    const forecastAt = minutes => forecastQueue(dayAt(minutes, tickets)).tickets.get(ticket.id);
    const {leaveAt} = forecastAt(0);
    const due = minutesOf(leaveAt);
    for (let minutes = 1; minutes <= due; minutes++) expect(forecastAt(minutes).leaveAt).toBe(leaveAt);
    const stepAt = minutes => alertStep(false, forecastAt(minutes).departAt, at(minutes));
    expect([due - 1, due].map(stepAt)).toEqual([null, 'fire']);
  });

  it('moves with a visit that runs a little long', () => {
    const ticket = waiting({travelMinutes: 10});
    const tickets = [visit(0, null), ...line(2), ticket];
    const leaveAt = minutes => forecastQueue(dayAt(minutes, tickets)).tickets.get(ticket.id).leaveAt;
    expect(leaveAt(12)).toBeGreaterThan(leaveAt(0));
  });

  it('is timed for 15 minutes where none were given', () => {
    expect(sixth({})).toMatchObject({leaveAt: null, departAt: sixth({travelMinutes: 15}).departAt});
  });

  it('is due at once for a long journey, and keeps its time once it has fired', () => {
    expect(sixth({travelMinutes: 180}).departAt).toBe(at(0));
    expect(sixth({travelMinutes: 5, alertedAt: at(-3)}).leaveAt).toBe(at(-3));
  });
});

describe('Call next', () => {
  const away = {travelMinutes: 20, alertedAt: at(0)};
  const here = {presence: 'here'};

  it.each([
    ['passes over someone on the way for someone present', [away, here], 19, 1],
    ['not once they have had their travel time', [away, here], 20, 0],
    [
      'counts the travel time from setting off early',
      [{travelMinutes: 20, presence: 'on_way', setOffAt: at(-5)}, here],
      15,
      0,
    ],
    ['not when nobody is present', [away, {}], 5, 0],
    ['not someone who gave no travel minutes', [away, {}, here], 5, 1],
    ['not someone who came early', [{...away, ...here}, here], 5, 0],
    ['not an urgent case', [{...away, urgent: true}, here], 5, 0],
  ])('%s', (_, fields, minutes, place) => {
    const tickets = fields.map(waiting);
    expect(pickNext(tickets, at(minutes))).toEqual({ticket: tickets[place], passedOver: tickets.slice(0, place)});
  });

  it('finds nobody in an empty queue', () => expect(pickNext([], at(0))).toBeNull());
});

describe('on any day', () => {
  const minutes = (min, max) => fc.integer({min: min * 10, max: max * 10}).map(tenths => tenths / 10);
  const person = {
    persons: fc.integer({min: 1, max: 4}),
    urgent: fc.boolean(),
    travelMinutes: fc.option(fc.integer({min: 0, max: 180})),
    presence: fc.constantFrom('home', 'on_way', 'here'),
  };
  const seen = fc
    .tuple(
      minutes(0, 300),
      fc.option(minutes(0, 90)),
      fc.record({...person, roomId: fc.constantFrom(null, 'a', 'b', 'c'), endedByCall: fc.boolean()}),
      fc.constantFrom({}, {}, {}, {state: 'no_show'}, {state: 'left'}),
    )
    .map(([from, length, fields, end]) =>
      visit(from, length === null ? null : Math.min(300, from + length), {...fields, ...end}),
    );
  const days = fc
    .tuple(
      fc.array(seen, {maxLength: 40, size: 'max'}),
      fc.array(fc.record(person).map(waiting), {maxLength: 40, size: 'max'}),
      fc.record({
        avgMinutes: fc.integer({min: 1, max: 120}),
        doctors: fc.integer({min: 1, max: 10}),
        bookings: fc.array(minutes(200, 600).map(due => ({dueAt: at(due)}))),
        blocked: fc.array(
          fc
            .tuple(minutes(0, 500), minutes(0, 60))
            .map(([from, length]) => ({kind: 'pause', from: at(from), until: at(from + length)})),
          {maxLength: 3},
        ),
      }),
    )
    .map(([visits, queue, fields]) => dayAt(300.25, [...visits, ...queue], fields));
  const holds = check => fc.assert(fc.property(days, check), {seed: 7, numRuns: 300});
  const all = day => {
    const forecast = forecastQueue(day);
    return [...forecast.tickets.values(), forecast.newcomer];
  };

  it('the times are in order, never past, and rise along the queue', () =>
    holds(day => {
      all(day).forEach(({earliest, likely, latest, leaveAt}, place, forecasts) => {
        const times = [day.now, leaveAt ?? day.now, earliest, likely, latest];
        expect(times.every(Number.isSafeInteger)).toBe(true);
        expect(times).toEqual([...times].sort((a, b) => a - b));
        for (const key of ['earliest', 'likely', 'latest']) {
          expect(forecasts[place][key]).toBeGreaterThanOrEqual(forecasts[place - 1]?.[key] ?? 0);
        }
      });
    }));

  it('asking again seconds later moves only what would be past', () =>
    holds(day => {
      const now = day.now + 20_000;
      fc.pre(!day.blocked.some(({from, until}) => [from, until].some(edge => edge > day.now && edge <= now)));
      const expected = all(day).map(({likely}) => Math.max(now, likely));
      expect(all({...day, now}).map(({likely}) => likely)).toEqual(expected);
    }));

  it('someone who joins behind changes nothing in front', () =>
    holds(day => {
      const before = all(day).slice(0, -1);
      expect(all({...day, tickets: [...day.tickets, waiting({createdAt: day.now})]}).slice(0, before.length)).toEqual(
        before,
      );
    }));
});
