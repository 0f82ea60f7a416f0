import {afterEach, expect, test, vi} from 'vitest';
import {HOUR} from '#common/domain/time';
import {heardFromServer, serverNow, useConnection} from './connection';

afterEach(() => void vi.useRealTimers());

test("the server's clock is followed, but not each answer's travel time", () => {
  vi.useFakeTimers();
  heardFromServer(Date.now() + HOUR);
  expect(serverNow()).toBe(Date.now() + HOUR);
  for (const travelled of [3, 900, 40]) {
    heardFromServer(Date.now() + HOUR - travelled);
    expect(useConnection.getState().clockOffset).toBe(HOUR);
  }
  heardFromServer(Date.now());
  expect(serverNow()).toBe(Date.now());
});
