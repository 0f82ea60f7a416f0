import {expect, test} from 'vitest';
import {localHostOf} from './localLink';

test.each([
  ['http://127.0.0.1:8080/p/K7M2PX', '127.0.0.1'],
  ['http://localhost/p/K7M2PX', 'localhost'],
  ['https://praxis.localhost:8443', 'praxis.localhost'],
  ['http://[::1]:8080/p/K7M2PX', '[::1]'],
  ['https://warten.praxis.example/p/K7M2PX', undefined],
  ['https://localhost.praxis.example/p/K7M2PX', undefined],
  ['https://127.0.0.1.praxis.example', undefined],
])('%s', (link, host) => expect(localHostOf(link)).toBe(host));
