import {describe, expect, it} from 'vitest';
import {forecastQueue, learnFromDay} from '.';
import {at, dayAt, minutesOf, visit, waiting} from './testDay';

const starts = (count, every, from = 0) => Array.from({length: count}, (_, index) => from + index * every);
const learn = (tickets, fields = {}) => learnFromDay(dayAt(600, tickets, fields));
const meanOf = lesson => lesson.minutes / lesson.visits;

describe('what a day teaches', () => {
  it.each([
    ['Done is clicked on time', start => visit(start, start + 15)],
    ['Done is never clicked', start => visit(start, null)],
    ['the next call ends each visit', start => visit(start, start + 15, {roomId: 'a', endedByCall: true})],
    ['Done is clicked 4 minutes before the next call', start => visit(start, start + 11)],
    ['Done is clicked straight after the call', start => visit(start, start + 0.1)],
    ['every third Done comes 20 minutes late', start => visit(start, start + (start % 45 ? 15 : 35))],
    ['all Done clicks are made up for in the evening', start => visit(start, 590, {roomId: 'a'})],
  ])('one doctor and 15 minutes when %s', (_, make) => {
    const lesson = learn(starts(12, 15).map(make));
    expect(meanOf(lesson)).toBeCloseTo(15, 0);
    expect(lesson.serving).toBe(1);
  });

  it.each([
    ['named', ['a', 'b']],
    ['not named', [null, null]],
  ])('two doctors when rooms are %s', (_, rooms) => {
    const lesson = learn(
      rooms.flatMap((roomId, doctor) => starts(10, 14, doctor * 6).map(start => visit(start, start + 14, {roomId}))),
    );
    expect(lesson).toMatchObject({serving: 2, visits: 20, minutes: 280});
  });

  it('one doctor who moves between three rooms', () => {
    const lesson = learn(starts(12, 10).map((start, index) => visit(start, start + 10, {roomId: `room${index % 3}`})));
    expect(lesson).toMatchObject({serving: 1, visits: 12, minutes: 120});
  });

  it('leaves out the time in which nobody waited', () => {
    const sparse = until => starts(8, 40).map(start => visit(start, until(start), {createdAt: at(start), roomId: 'a'}));
    expect(meanOf(learn(sparse(start => start + 10)))).toBe(10);
    expect(learn(sparse(() => null)).visits).toBe(0);
  });

  it('leaves out lunch, announced or not', () => {
    const tickets = [...starts(6, 10), ...starts(6, 10, 150)].map(start => visit(start, null, {roomId: 'a'}));
    expect(meanOf(learn(tickets))).toBe(10);
    expect(meanOf(learn(tickets, {blocked: [{kind: 'break', from: at(60), until: at(150)}]}))).toBe(10);
  });

  it('leaves out the wait for a patient who was called from home', () => {
    expect(learn([visit(0, 30, {travelMinutes: 20})]).minutes).toBe(10);
  });

  it.each([
    ['with travel minutes', {travelMinutes: 20}],
    ['without them', {}],
  ])('leaves out the doctor’s wait at a desk that calls only who has arrived, %s', (_, journey) => {
    // Everybody joined at 0, and comes in 6 minutes after the visit before has ended.
    const onArrival = start => ({...journey, presence: 'here', alertedAt: at(start - 20), arrivedAt: at(start)});
    const lesson = learn(starts(8, 16, 20).map(start => visit(start, start + 10, onArrival(start))));
    expect(lesson).toMatchObject({visits: 8, minutes: 80, changeoverMinutes: 0});
  });

  it('counts a family per person, and no-shows apart', () => {
    const lesson = learn([visit(0, 30, {persons: 3}), visit(30, null, {state: 'no_show'}), visit(30, 40)]);
    expect(lesson).toMatchObject({visits: 2, minutes: 20, turns: 3, noShows: 1});
  });

  it('nothing from a call that was undone', () => {
    expect(learn([waiting({calledAt: at(0)})])).toBeNull();
  });
});

describe('history', () => {
  const morning = learn(starts(12, 20).map(start => visit(start, start + 20, {createdAt: at(-30)})));
  const history = Array(10).fill(morning);
  const queue = () => Array.from({length: 5}, () => waiting({createdAt: at(-40)}));

  it('replaces a wrong setting', () => {
    const {newcomer} = forecastQueue(dayAt(0, queue(), {history, avgMinutes: 5}));
    expect(minutesOf(newcomer.likely)).toBeGreaterThan(95);
    expect(minutesOf(newcomer.likely)).toBeLessThan(105);
  });

  it('knows when a practice without opening hours begins', () => {
    const tickets = queue();
    expect(forecastQueue(dayAt(-40, tickets, {history})).tickets.get(tickets[0].id)).toMatchObject({
      likely: at(0),
      reason: {kind: 'opening', until: at(0)},
    });
  });

  it('is not misled by an evening of trying the board out', () => {
    const trial = learn(['a', 'b', 'c'].map(roomId => visit(0, 0.2, {roomId})));
    expect(forecastQueue(dayAt(0, queue(), {history: [trial]})).serving).toBe(1);
  });

  it('gives way to a day that is clearly different', () => {
    const today = starts(10, 8).map(start => visit(start, start + 8));
    const {newcomer} = forecastQueue(dayAt(80, [...today, ...queue()], {history}));
    expect(minutesOf(newcomer.likely) - 80).toBeLessThan(45);
  });
});
