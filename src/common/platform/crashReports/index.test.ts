import {beforeEach, expect, test, vi} from 'vitest';

const {loadReporter, send} = vi.hoisted(() => ({loadReporter: vi.fn(), send: vi.fn()}));
vi.mock('./reporter', () => ({loadReporter}));

const settled = () => new Promise(setImmediate);
const messages = () => send.mock.calls.map(([error]) => error.message);

beforeEach(() => {
  vi.resetModules();
  send.mockReset();
  loadReporter.mockReset().mockResolvedValue(send);
});

test('a server failure is reported once, and a refusal never', async () => {
  const {reportApiError} = await import('.');
  for (const status of [409, 500, 500, 404, 503]) reportApiError({method: 'POST', route: '/tickets', status});
  await settled();
  expect(messages()).toEqual(['POST /tickets answered 500', 'POST /tickets answered 503']);
});

test('a report made offline goes out with the next one', async () => {
  const {reportCrash} = await import('.');
  loadReporter.mockRejectedValueOnce(new Error('offline'));
  reportCrash(new Error('first'));
  await settled();
  reportCrash(new Error('second'));
  await settled();
  expect(messages()).toEqual(['first', 'second']);
});

test('a fault in a loop sends 20 reports', async () => {
  const {reportCrash} = await import('.');
  for (let turn = 0; turn < 1000; turn++) reportCrash('not even an error');
  await settled();
  expect(send).toHaveBeenCalledTimes(20);
});
