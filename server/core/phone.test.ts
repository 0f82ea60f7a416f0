import {expect, test} from 'vitest';
import type {Country} from '#common/domain/practice/countries';
import {readPhone} from './phone';

test.each<[string, Country, string, boolean]>([
  ['(+49) 171 3920001', 'DE', '+491713920001', true],
  ['+49 (0)171 3920001', 'CH', '+491713920001', true],
  ['0049 171/392 00 01', 'AT', '+491713920001', true],
  ['\u202a+49\u00a0171\u20113920001\u202c\u200e', 'DE', '+491713920001', true],
  ['०१७१ ३९२०००१', 'DE', '+491713920001', true],
  ['030 / 23 125 000', 'DE', '+493023125000', false],
  ['079 123 45 67', 'CH', '+41791234567', true],
  ['044 668 18 00', 'CH', '+41446681800', false],
  ['0664 1234567', 'AT', '+436641234567', true],
])('%j, typed in %s, is %s', (typed, country, e164, isMobile) =>
  expect(readPhone(typed, country)).toMatchObject({e164, isMobile}),
);

test.each(['...', '', '079 123', '+999 1234567', 'ring 079 123 45 67'])('%j is no number', typed =>
  expect(readPhone(typed, 'CH')).toBeNull(),
);
