// Node compares buffers at once, and `expect` byte by byte.
import {deepStrictEqual} from 'node:assert';
import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {addressOf, type Route, type Who} from '#common/contract/route';
import {deviceRefOf} from '#server/core/caller';
import {clientOf, type Client} from '#test/support/client';
import {newDatabaseUrl} from '#test/support/onBothDatabases';
import {startTestServer, type TestServer} from '#test/support/server';
import {busyPractice, pairTv, stoppedClock, type BusyPractice} from './busyPractice';
import {fieldsOf, nameOf, ROUTES, SAMPLE_ENV, samplesOf, send, type Sample} from './samples';
import {allRows, bookmark, rowsWhere, type Rows} from './tables';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
/** Here an id only narrows a list, so a foreign one may give an empty list. */
const FILTERS = ['GET /slots'];

let server: TestServer;
let ours: BusyPractice;
let theirs: BusyPractice;
let goBack: () => Promise<Rows>;
let rowsAtFirst: Rows;
/** `is` lists what the caller may pass as; `elsewhere` is their answer on any other route. */
let callers: Record<string, {client: Client; is: Who[]; elsewhere: number}>;

beforeAll(async () => {
  server = await startTestServer({clock: stoppedClock(), env: {...SAMPLE_ENV, DATABASE_URL: await newDatabaseUrl()}});
  [ours, theirs] = [await busyPractice(server), await busyPractice(server)];
  const [removed, signedOut] = [await ours.addStaff('admin'), await ours.addStaff('admin')];
  await ours.admin.delete(`/members/${removed.memberId}`);
  await signedOut.post('/auth/sign-out');
  const revokedTv = await pairTv(server, ours.staff);
  await ours.staff.delete(`/displays/${revokedTv.id}`);
  const [header, , signature] = theirs.admin.token.split('.');
  const forged = clientOf(server.url, {token: [header, ours.admin.token.split('.')[1], signature].join('.')});
  callers = {
    nobody: {client: server.nobody, is: [], elsewhere: 401},
    'a forged token': {client: forged, is: [], elsewhere: 401},
    'an ended session': {client: signedOut, is: [], elsewhere: 401},
    'a disconnected TV': {client: revokedTv, is: [], elsewhere: 401},
    'a removed member': {client: removed, is: ['account'], elsewhere: 401},
    'an account without a practice': {client: await server.signIn(), is: ['account'], elsewhere: 403},
    'a patient': {client: ours.patients[0].device, is: ['patient'], elsewhere: 403},
    'a non-admin': {client: ours.staff, is: ['account', 'staff'], elsewhere: 403},
    'an admin': {client: ours.admin, is: ['account', 'staff', 'admin'], elsewhere: 403},
    'a TV': {client: ours.tv, is: ['display'], elsewhere: 403},
  };
  await server.catchUp();
  goBack = await bookmark(server);
  rowsAtFirst = await goBack();
});

afterAll(async () => {
  await server.close();
  expect(server.errors()).toEqual([]);
});

/** Over HTTP and, for a live route, as a topic too, which must give the same verdict. */
async function attempt(client: Client, route: Route, sample: Sample) {
  const {status, body} = await send(client, route, sample);
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  if (!route.live || !(client.token ?? client.deviceId)) return {status, text};
  const {messages, close} = await client.watch(addressOf(route, sample));
  close();
  expect(messages[0].error?.status ?? 200, 'as a topic').toBe(status);
  return {status, text: text + JSON.stringify(messages)};
}

/** The intruder's own request, with one of its ids changed to the owner's; and last the owner's whole request. */
function withForeignIds(own: Sample, foreign: Sample): Sample[] {
  const mixed = ['params', 'query', 'body'].flatMap(part =>
    Object.entries(foreign[part] ?? {})
      .filter(([name, value]) => UUID.test(String(value)) && value !== own[part][name])
      .map(([name, value]) => ({...own, [part]: {...own[part], [name]: value}})),
  );
  return mixed.length > 0 ? [...mixed, foreign] : [];
}

const quoted = (text: string, secrets: string[]) => secrets.filter(secret => text.includes(secret));

/** Who has the right kind of credential, but no right to the first patient of our practice. */
function intrudersAs(who: Who) {
  const [{device, canaries, records}, neighbour] = ours.patients;
  const ofPatient = [...Object.values(canaries), device.deviceId, ...Object.values(records).map(({id}) => id)];
  if (who === 'patient') {
    const deviceRef = deviceRefOf(server.services, device.deviceId);
    return {
      practice: ours,
      patient: neighbour,
      secrets: [...ofPatient, deviceRef],
      owns: row => row.deviceRef === deviceRef,
    };
  }
  const secrets = [...ofPatient, ...ours.canaries, ours.id, ours.code, ours.queueId, ours.admin.email];
  const owns = row => [row.id, row.practiceId].includes(ours.id);
  return {practice: theirs, patient: theirs.patients[0], secrets, owns};
}

test('every route of every contract file is served, and the OpenAPI document has no other', async () => {
  const folder = resolve('src/common/contract');
  const files = readdirSync(folder).filter(file => !file.includes('.test.'));
  const exported = (await Promise.all(files.map(file => import(`${folder}/${file}`)))).flatMap(Object.values);
  const declared = exported.flatMap(one => [one, ...Object.values(one)]).filter(one => one?.method && one.who);
  expect(ROUTES.map(nameOf).sort()).toEqual(declared.map(nameOf).sort());

  const {paths} = await server.nobody.get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
});

test('only these routes are open to anyone, and only these are for admins alone', () => {
  const onlyFor = (who: Who) =>
    ROUTES.filter(route => route.who.includes(who))
      .map(nameOf)
      .sort();
  expect(onlyFor('anyone')).toMatchInlineSnapshot(`
    [
      "GET /.well-known/apple-app-site-association",
      "GET /.well-known/assetlinks.json",
      "GET /auth/code/:attempt",
      "GET /crash-reporting",
      "GET /health",
      "GET /logos/:id",
      "GET /practices/:code",
      "GET /practices/:code/delivery",
      "GET /practices/:code/forms",
      "GET /practices/:code/free-days",
      "GET /practices/:code/imprint",
      "GET /practices/:code/kinds",
      "GET /practices/:code/slots",
      "GET /practices/:code/wait.svg",
      "GET /push",
      "GET /sms/kannel/replies",
      "GET /sms/kannel/reports/:id",
      "POST /auth/code",
      "POST /auth/signed-out",
      "POST /auth/verify",
      "POST /pairings",
      "POST /pairings/token",
      "POST /sms/seven",
    ]
  `);
  expect(onlyFor('admin')).toMatchInlineSnapshot(`
    [
      "DELETE /members/:id",
      "DELETE /practice",
      "DELETE /practice/logo",
      "DELETE /queues/:id",
      "GET /audit",
      "GET /members",
      "GET /statistics",
      "GET /statistics.csv",
      "PATCH /members/:id",
      "PATCH /practice",
      "PATCH /practice/holidays",
      "POST /exports/bookings.csv",
      "POST /exports/bookings.ics",
      "POST /members",
      "POST /members/:id/invitation",
      "POST /queues",
      "PUT /practice/logo",
      "PUT /practice/second-factor",
    ]
  `);
  expect(onlyFor('display')).toEqual(['GET /display']);
});

describe.each(ROUTES.map(route => [nameOf(route), route] as const))('%s', (name, route) => {
  const isPublic = route.who.includes('anyone');
  const tidyUp = async () => route.method !== 'GET' && (rowsAtFirst = await goBack());

  test('answers those it is for', async () => {
    const samples = route.who.flatMap(who => samplesOf(route, who, ours).map(sample => ({who, sample})));
    for (const {who, sample} of samples) {
      const {status, text} = await attempt(sample.as ?? server.patient(), route, sample);
      await tidyUp();
      expect(status, `as ${who}: ${text}`).toBeLessThan(300);
      if (who === 'anyone' || who === 'display') expect(quoted(text, ours.canaries)).toEqual([]);
      expect(quoted(text, [ours.patients[0].device.deviceId])).toEqual([]);
    }
    for (const part of ['query', 'body'] as const) {
      const ids = Object.keys(fieldsOf(route, part)).filter(field => /(^i|I)ds?$/.test(field));
      const untried = ids.filter(id => !samples.some(({sample}) => sample[part]?.[id]));
      expect(untried, 'ids that no sample sends').toEqual([]);
    }
  });

  if (isPublic) return;

  test('refuses every other kind of caller, and changes nothing', async () => {
    const [sample] = samplesOf(route, route.who[0], ours);
    const refused = Object.entries(callers).filter(([, {is}]) => !is.some(who => route.who.includes(who)));
    const answers = {};
    for (const [caller, {client}] of refused) answers[caller] = (await attempt(client, route, sample)).status;
    expect(answers).toEqual(Object.fromEntries(refused.map(([caller, {elsewhere}]) => [caller, elsewhere])));

    if (!['POST /auth/second-factor', 'POST /auth/sign-out'].includes(name)) {
      expect((await attempt(ours.unproved, route, sample)).text).toContain('second_factor_needed');
    }
    deepStrictEqual(await allRows(server), rowsAtFirst);
  });

  test.each(route.who)('gives another %s nothing of ours, and knows none of our ids', async who => {
    const {practice, patient, secrets, owns} = intrudersAs(who);
    const foreign = samplesOf(route, who, ours);
    for (const [index, own] of samplesOf(route, who, practice, patient).entries()) {
      const intruders = who === 'staff' ? [own.as, theirs.admin] : [own.as];
      for (const sample of withForeignIds(own, foreign[index])) {
        for (const intruder of intruders) {
          const {status, text} = await attempt(intruder, route, sample);
          if (FILTERS.includes(name)) expect(text).toContain('"items":[]');
          else expect(status, `${addressOf(route, sample)} ${JSON.stringify(sample.body)}: ${text}`).toBe(404);
          expect(quoted(text, ours.canaries)).toEqual([]);
        }
      }
      deepStrictEqual(await allRows(server), rowsAtFirst);

      const {status, text} = await attempt(own.as, route, own);
      const [before, after] = [rowsWhere(rowsAtFirst, owns), rowsWhere(await allRows(server), owns)];
      expect.soft(after).toEqual(before);
      await tidyUp();
      expect(status, text).toBeLessThan(300);
      expect(quoted(text, secrets)).toEqual([]);
    }
  });
});

test('a socket that shows no credential gets no topic, not even a public one', async () => {
  const {refusal, messages} = await server.nobody.watch(`practices/${ours.code}`);
  expect(await refusal()).toMatchObject({status: 401});
  expect(messages).toHaveLength(1);
});

test("one caller's idempotency key does not fetch another's answer", async () => {
  const ask = ({device, canaries}) =>
    device.request(
      'POST',
      `/practices/${ours.code}/messages`,
      {patientName: canaries.words, body: 'Hallo'},
      {'idempotency-key': 'same'},
    );
  const [first, second] = [await ask(ours.patients[0]), await ask(ours.patients[1])];
  expect([first.status, second.status]).toEqual([201, 201]);
  expect(second.body.id).not.toBe(first.body.id);
});
