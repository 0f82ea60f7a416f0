import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readScannedCode} from './scannedCode';

const SERVER = 'https://praxis.example';

test.each([
  'K7M2PX',
  'k7m-2px\n',
  `${SERVER}/p/K7M2PX`,
  `${SERVER}/p/k7m2px/`,
  `${SERVER}/p/K7M2PX?from=poster`,
  'HTTPS://PRAXIS.EXAMPLE/P/K7M2PX',
])('reads %j', text => expect(readScannedCode(text, SERVER)).toEqual({code: 'K7M2PX'}));

test('keeps the letter case of a claim token', () => {
  expect(readScannedCode(`${SERVER}/p/K7M2PX/claim/aB_3-x`, SERVER)).toEqual({code: 'K7M2PX', claimToken: 'aB_3-x'});
});

test.each([
  '',
  'WIFI:S:Praxis;;',
  'https://other.example/p/K7M2PX',
  'http://praxis.example/p/K7M2PX',
  `${SERVER}.other.example/p/K7M2PX`,
  `${SERVER}@other.example/p/K7M2PX`,
  `${SERVER}:8443/p/K7M2PX`,
  `https://other.example/?${SERVER}/p/K7M2PX`,
  `${SERVER}/staff/p/K7M2PX`,
  `${SERVER}/p/K7M2P`,
  `${SERVER}/p/K7M2PX/claim/`,
  `${SERVER}/p/K7M2PX/claim/a/../../staff`,
])('refuses %j', text => expect(readScannedCode(text, SERVER)).toBeNull());

test('whatever stands between our address and the path, an accepted link is to our server', () => {
  const between = fc.string({unit: fc.constantFrom(...'/@.:?#\\ap1'), maxLength: 4});
  fc.assert(
    fc.property(between, extra => {
      const link = `${SERVER}${extra}/p/K7M2PX`;
      expect(readScannedCode(link, SERVER) === null || new URL(link).origin === SERVER).toBe(true);
    }),
    {seed: 5, numRuns: 1000},
  );
});
