import {expect, test} from 'vitest';
import {withYears} from './plannedDays';

test.each([
  ['24.12.', '2.1.', '2027-12-24', '2028-01-02'],
  ['15.2', ' 28. 2. ', '2027-02-15', '2027-02-28'],
  ['1.2.', '1.2.', '2028-02-01', '2028-02-01'],
  ['24. Dez', '20.2.', '2027-12-24', '2028-02-20'],
  ['1.3.27', '01.03.28', '2027-03-01', '2028-03-01'],
  ['22.3.', '1.3.', '2027-03-22', '2027-03-01'],
  ['29.2.', '31.4.', '2028-02-29', '31.4.'],
  ['1.3.2027', '03/04/27', '1.3.2027', '03/04/27'],
  ['1.3.202', '', '1.3.202', ''],
])('on 15 February 2027, %j to %j is %s to %s', (from, until, first, last) =>
  expect(withYears({from, until}, '2027-02-15')).toEqual({from: first, until: last}),
);

test('24.12., typed in January, is next Christmas, and 6.1. after it the January after', () =>
  expect(withYears({from: '24.12.', until: '6.1.'}, '2027-01-05')).toEqual({from: '2027-12-24', until: '2028-01-06'}));
