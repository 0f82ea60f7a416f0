import {once} from 'node:events';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import WebSocket from 'ws';
import {addressOf, HEADERS, type Route} from '#common/contract/route';
import {eventually} from '#test/support/eventually';
import {newDatabaseUrl} from '#test/support/onBothDatabases';
import {startTestServer, type TestServer} from '#test/support/server';
import {busyPractice, stoppedClock, type BusyPractice} from './busyPractice';
import {anythingOdd, oddFor} from './oddInput';
import {fieldsOf, nameOf, ROUTES, SAMPLE_ENV, samplesOf, send, type Sample} from './samples';
import {bookmark} from './tables';

const SEED = Number(process.env.SEED ?? 2027);
const RUNS_A_FIELD = 12;

let server: TestServer;
let practice: BusyPractice;
let goBack: () => Promise<unknown>;

beforeAll(async () => {
  server = await startTestServer({clock: stoppedClock(), env: {...SAMPLE_ENV, DATABASE_URL: await newDatabaseUrl()}});
  practice = await busyPractice(server);
  goBack = await bookmark(server);
});

afterAll(() => server.close());

const samplesFor = (route: Route) =>
  route.who
    .flatMap(who => samplesOf(route, who, practice))
    .map(sample => ({...sample, as: sample.as ?? server.nobody}));

/** What a URL can carry of a value. */
const inUrl = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** One change to a request each: a parameter, a field, or the whole body. */
function changesTo(route: Route, sample: Sample): fc.Arbitrary<(sample: Sample) => Sample>[] {
  const setting = (part: string, name: string, values: fc.Arbitrary<unknown>) =>
    values.map(value => (before: Sample) => ({
      ...before,
      [part]: {...before[part], [name]: part === 'body' ? value : inUrl(value)},
    }));
  return [
    ...Object.keys(sample.params).map(name => setting('params', name, anythingOdd)),
    ...(['query', 'body'] as const).flatMap(part =>
      Object.entries(fieldsOf(route, part)).map(([name, schema]) => setting(part, name, oddFor(schema, name))),
    ),
    ...(route.body ? [anythingOdd.map(body => (before: Sample) => ({...before, body}) as Sample)] : []),
  ];
}

function expectVerdict({status, body}, sent: unknown) {
  const what = `${JSON.stringify(sent).slice(0, 600)} ${server.errors().join()}`;
  expect(status, what).toBeLessThan(500);
  if (status >= 400) expect(body, what).toMatchObject({code: expect.any(String), message: expect.any(String)});
}

/** An odd value that was accepted must not break a later reader or job. */
async function expectAllReadable() {
  await server.catchUp();
  const readers = ROUTES.filter(({method, file}) => method === 'GET' && !file);
  await Promise.all(
    readers.map(async reader => {
      const [sample] = samplesFor(reader);
      expectVerdict(await send(sample.as, reader, sample), nameOf(reader));
    }),
  );
}

const withInput = ROUTES.filter(({path, query, body}) => path.includes(':') || query || body);

test.each(withInput.map(route => [nameOf(route), route] as const))('%s gives odd input a verdict', async (_, route) => {
  await goBack();
  server.log.length = 0;
  const samples = samplesFor(route);
  const changes = changesTo(route, samples[0]);
  let hasWritten = false;
  const changed = fc.array(fc.oneof(...changes), {minLength: 1, maxLength: 2});
  await fc.assert(
    fc.asyncProperty(fc.nat(samples.length - 1), changed, async (index, some) => {
      const {as, ...sample} = some.reduce((before, change) => change(before), samples[index] as Sample);
      let answer = await send(as, route, sample);
      // An earlier success may stand in the way, as a ticket does for the next.
      if (hasWritten && [409, 422, 429].includes(answer.status)) {
        await goBack();
        hasWritten = false;
        answer = await send(as, route, sample);
      }
      hasWritten ||= route.method !== 'GET' && answer.status < 300;
      expectVerdict(answer, sample);
    }),
    {seed: SEED, numRuns: RUNS_A_FIELD * changes.length, endOnFailure: true},
  );
  if (hasWritten) await expectAllReadable();
  expect(server.errors()).toEqual([]);
});

test('every write gives a verdict on a body that is not what it says', async () => {
  const bodies = ['{', '{"a":', '\ufeff{}', '{"__proto__":{"x":1}}', '1e999', '['.repeat(30_000) + ']'.repeat(30_000)];
  for (const route of ROUTES.filter(({body, upload}) => body ?? upload)) {
    await goBack();
    const [sample] = samplesFor(route);
    const sendRaw = (bytes: Buffer, type: string) =>
      sample.as.request(route.method, `/${addressOf(route, sample)}`, bytes, {'content-type': type});
    for (const text of bodies) expectVerdict(await sendRaw(Buffer.from(text), 'application/json'), [route.path, text]);
    for (const type of ['application/json', 'text/plain', 'multipart/form-data', ';']) {
      const answer = await sendRaw(Buffer.from([0xff, 0, 0xc0]), type);
      expect([answer.status, answer.body.code], `${nameOf(route)} as ${type}`).toEqual([400, expect.any(String)]);
    }
  }
  expect(server.errors()).toEqual([]);
});

test('odd headers and addresses get a verdict', async () => {
  await goBack();
  const names = ['authorization', 'accept-language', 'x-forwarded-for', HEADERS.device, HEADERS.idempotencyKey];
  const values = fc.oneof(
    fc.string({maxLength: 300, size: 'max'}),
    fc.constantFrom('Bearer', 'Bearer ..', '*;q=', 'ÿ'),
  );
  const message = {patientName: 'Anna Berg', body: 'Hallo'};
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...names), values, async (name, value) => {
      const path = `/practices/${practice.code}/messages`;
      expectVerdict(await practice.newcomer.request('POST', path, message, {[name]: value}), [name, value]);
    }),
    {seed: SEED, numRuns: 150},
  );
  const ends = ['%', '%ff', '%00', '%ed%a0%80', '..%2f..%2fpackage.json', 'x'.repeat(5000), '?a[b]=%&a=1&a=2'];
  for (const start of ['/', '/tickets/', '/practices/', '/assets/', '/logos/', '/slots?from=', '/live']) {
    for (const end of ends) {
      const {status, body} = await practice.staff.request('GET', start + end);
      expect(status, start + end).toBeLessThan(500);
      expect(String(body)).not.toContain('devDependencies');
    }
  }
  expect(server.errors()).toEqual([]);
});

test('the socket gives odd messages and topics a verdict', async () => {
  await goBack();
  const topics = ROUTES.filter(({live}) => live).map(route => {
    const [sample] = samplesFor(route);
    const change = fc.oneof(
      fc.constant((same: Sample) => same),
      ...changesTo(route, sample),
    );
    return change.map(apply => ({subscribe: addressOf(route, apply(sample))}));
  });
  const field = fc.constantFrom('subscribe', 'unsubscribe', 'token', 'deviceId', 'ping');
  const message = fc.oneof(
    {weight: 6, arbitrary: fc.oneof(...topics).map(one => JSON.stringify(one))},
    {weight: 2, arbitrary: fc.dictionary(field, anythingOdd, {minKeys: 1, maxKeys: 1}).map(one => JSON.stringify(one))},
    {weight: 1, arbitrary: fc.oneof(fc.json(), fc.uint8Array())},
  );
  const {admin, patients, tv} = practice;
  const credential = fc.constantFrom(
    {token: admin.token},
    {deviceId: patients[0].device.deviceId},
    {token: tv.token},
    {},
  );

  await fc.assert(
    fc.asyncProperty(credential, fc.array(message, {minLength: 1, maxLength: 6}), async (hello, messages) => {
      const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
      const answers = [];
      socket.on('message', data => answers.push(JSON.parse(String(data)))).on('error', () => {});
      await once(socket, 'open');
      const last = `practices/${practice.code.toLowerCase()}`;
      for (const one of [JSON.stringify(hello), ...messages, JSON.stringify({subscribe: last})]) socket.send(one);
      await eventually(() => socket.readyState === socket.CLOSED || answers.some(({topic}) => topic === last));
      socket.terminate();
      expect(answers.filter(({error}) => error?.status >= 500)).toEqual([]);
    }),
    {seed: SEED, numRuns: 300, endOnFailure: true},
  );
  expect(server.errors()).toEqual([]);
});
