import {afterAll, beforeAll, expect, test} from 'vitest';
import type {Route} from '#common/contract/route';
import {newDatabaseUrl} from '#test/support/onBothDatabases';
import {startTestServer, type TestServer} from '#test/support/server';
import {busyPractice, stoppedClock, type BusyPractice} from './busyPractice';
import {nameOf, ROUTES, SAMPLE_ENV, samplesOf, send} from './samples';
import {allRows, bookmark, type Rows} from './tables';

/** The changes by staff that cannot overwrite a colleague's, and why. */
const NOTHING_TO_OVERWRITE = {
  'DELETE /cancellations/:id': 'a cancelled booking never changes',
  'DELETE /displays/:id': 'a paired TV never changes',
  'DELETE /practice': 'its code is typed to confirm it',
  'PATCH /submissions/:id': 'it sets one switch to the value that was asked for',
  'PUT /practice/second-factor': 'it sets one switch to the value that was asked for',
  'PUT /second-calendar': 'it sets one switch to the value that was asked for',
  'PUT /second-calendar/:id': 'it names the time that was copied, and a booking that has moved since is listed again',
};

const byStaff = ({who}: Route) => who.find(kind => kind === 'staff' || kind === 'admin');

let server: TestServer;
let practice: BusyPractice;
let goBack: () => Promise<Rows>;

beforeAll(async () => {
  server = await startTestServer({clock: stoppedClock(), env: {...SAMPLE_ENV, DATABASE_URL: await newDatabaseUrl()}});
  practice = await busyPractice(server);
  await server.catchUp();
  goBack = await bookmark(server);
});

afterAll(async () => {
  await server.close();
  expect(server.errors()).toEqual([]);
});

test('every route by which staff change or delete a record takes `shown`', () => {
  const changing = ROUTES.filter(route => byStaff(route) && ['PATCH', 'PUT', 'DELETE'].includes(route.method));
  expect(
    changing
      .filter(route => !route.shown)
      .map(nameOf)
      .sort(),
  ).toEqual(Object.keys(NOTHING_TO_OVERWRITE));
});

test.each(ROUTES.filter(route => route.shown).map(route => [nameOf(route), route] as const))(
  '%s writes only to the record that was shown',
  async (_name, route) => {
    const before = await goBack();
    const [sample] = samplesOf(route, byStaff(route), practice);
    const sendWith = (shown: object, as = sample.as) =>
      send(
        as,
        route,
        route.upload ? {...sample, query: {shown: JSON.stringify(shown)}} : {...sample, body: {...sample.body, shown}},
      );
    const stale = Object.fromEntries(Object.keys(route.shown.shape).map(name => [name, 'as it once was']));

    const refusal = await sendWith(stale);
    expect(refusal).toMatchObject({status: 409, body: {code: 'changed_meanwhile'}});
    expect(await allRows(server)).toEqual(before);
    // The refusal quotes what only staff may read.
    expect((await sendWith(stale, practice.patients[0].device)).status).toBe(403);
    expect((await sendWith(refusal.body.current)).status).toBeLessThan(300);
  },
);
