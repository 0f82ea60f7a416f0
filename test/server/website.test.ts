import {XMLValidator} from 'fast-xml-parser';
import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';

test("the picture for a practice's website shows the present wait to anybody, with no script or cookie", async () => {
  const server = await testServer();
  const {admin, code, queueId, walkIn, callNext, addQueue} = await server.createPractice();
  await admin.patch(`/queues/${queueId}`, {name: 'Mia & Ben <script>', avgMinutes: 10});
  const internal = await addQueue('Labor');
  await admin.patch(`/queues/${internal}`, {access: 'internal'});
  const ask = (query = 'language=en') => server.nobody.request('GET', `/practices/${code}/wait.svg?${query}`);
  const shown = async (query?: string) => String((await ask(query)).body);

  expect(await shown()).toContain('>not calling right now<');
  await walkIn('Mia');
  await callNext();
  for (const name of ['Eva Roth', 'Tom Berg']) await walkIn(name);
  const {headers, body} = await ask();
  expect(XMLValidator.validate(String(body))).toBe(true);
  expect(String(body)).toContain('>about 20 min<');
  expect(String(body)).not.toMatch(/<script|Labor|Eva/);
  expect(['content-type', 'cache-control', 'set-cookie'].map(name => headers.get(name))).toEqual([
    'image/svg+xml; charset=utf-8',
    'no-store',
    null,
  ]);
  expect(await shown('language=de')).toContain('>etwa 20 Min.<');
  expect(await shown('language=ar')).toMatch(/direction="rtl".*>نحو 20 دقيقة</);
  expect((await ask(`queueId=${internal}`)).status).toBe(404);

  await admin.patch(`/queues/${queueId}`, {open: false});
  expect(await shown()).toContain('>closed to walk-ins<');
});
