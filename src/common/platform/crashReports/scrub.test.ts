import fc from 'fast-check';
import {expect, test} from 'vitest';
import {scrub, WITHHELD} from './scrub';

test.each([
  ['https://praxis.example/assets/index-B_x1.js', '/assets/index-B_x1.js'],
  ['address at index.android.bundle', 'index.android.bundle'],
  ['/private/var/containers/Bundle/Application/6F1C/WaitingRoom.app/main.jsbundle', 'main.jsbundle'],
])('keeps the kind of error and its place in %s', (file, script) => {
  const place = {method: 'MyWait.render', line: 1, column: 42};
  expect(scrub({name: 'TypeError', message: 'Zoë is not a function', frames: [{file, ...place}]})).toEqual({
    name: 'TypeError',
    message: WITHHELD,
    frames: [{file: script, ...place}],
  });
});

test.each([
  ['POST /queues/:id/call-next answered 500', 'POST /queues/:id/call-next answered 500'],
  ['Minified React error #31; visit https://react.dev/errors/31?args[]=Zoë', 'Minified React error #31'],
  ['GET /practices/KMPXAB answered 500', WITHHELD],
  ['GET /tickets/0b9f7c1e answered 500', WITHHELD],
  ['GET /tickets?name=zoe answered 500', WITHHELD],
])('the message %j becomes %j', (message, kept) => expect(scrub({message, frames: []}).message).toBe(kept));

test('drops a frame that names the page, whose address may hold a token', () => {
  expect(scrub({frames: [{file: 'https://praxis.example/p/K7M2PX/claim/secret', line: 1}]}).frames).toEqual([]);
});

test('a name survives in no field, whatever surrounds it', () => {
  const around = fc.oneof(fc.string(), fc.constantFrom('Error', '/assets/a.js', 'Minified React error #1', '\n'));
  const text = fc.tuple(around, around).map(([before, after]) => `${before}Ada Canary${after}`);
  const crash = fc.record({name: text, message: text, frames: fc.array(fc.record({file: text, method: text}))});
  fc.assert(
    fc.property(crash, report => void expect(JSON.stringify(scrub(report))).not.toMatch(/Ada|Canary/)),
    {seed: 5},
  );
});
