import {describe, expect, it} from 'vitest';
import {forecastQueue} from '.';
import {at, dayAt, minutesOf, visit, waiting} from './testDay';

const line = count => Array.from({length: count}, () => waiting({presence: 'here'}));

function forecastBehind(ahead, fields, day = {}) {
  const ticket = waiting(fields);
  return forecastQueue(dayAt(0, [...ahead, ticket], day)).tickets.get(ticket.id);
}

describe('the time to leave', () => {
  it('follows the queue after the alert too', () => {
    const paused = {blocked: [{kind: 'pause', from: at(0), until: at(90)}]};
    expect(forecastBehind([], {travelMinutes: 20, alertedAt: at(-3)}, paused).departAt).toBe(at(70));
  });

  it('is none where a booked-out morning leaves no telling when the turn comes', () => {
    const bookings = Array.from({length: 20}, (_, slot) => ({dueAt: at(slot * 12)}));
    const nobodyIsSent = {vague: true, departAt: null, leaveAt: null};
    expect(forecastBehind(line(1), {travelMinutes: 20}, {bookings})).toMatchObject(nobodyIsSent);
  });

  it.each([0, 2, 8, 30])('is known behind %i patients on a plain day', count => {
    expect(forecastBehind([visit(0, null), ...line(count)], {}).vague).toBe(false);
  });

  it('is not kept by a silent queue once the turn has slipped past lunch', () => {
    const ticket = waiting({travelMinutes: 10});
    const day = dayAt(105, [...line(4), ticket], {blocked: [{kind: 'break', from: at(120), until: at(270)}]});
    expect(minutesOf(forecastQueue(day).tickets.get(ticket.id).departAt)).toBeGreaterThan(230);
  });

  it('is never before lunch for a window in the afternoon', () => {
    for (let until = 30; until < 70; until++) {
      const blocked = [{kind: 'break', from: at(until), until: at(240)}];
      const {earliest, departAt} = forecastBehind(line(6), {travelMinutes: 10}, {blocked});
      if (minutesOf(earliest) >= 240) expect(minutesOf(departAt)).toBeGreaterThanOrEqual(200);
    }
  });
});
