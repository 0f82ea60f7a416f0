import {expect, test} from 'vitest';
import {isSameName} from './sameName';

test.each([
  ['Room 1', ' room1 ', true],
  ['Großer Saal', 'GROSSER\u00a0SAAL', true],
  ['Röntgen', 'ro\u0308ntgen', true],
  ['Room 1', 'Room 11', false],
])('%s and %s are the same name: %s', (one, other, same) => expect(isSameName(one, other)).toBe(same));
