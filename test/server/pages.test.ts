import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';

const BROWSER = {accept: 'text/html,application/xhtml+xml,*/*;q=0.8', 'accept-language': 'en-GB'};

async function visit(url: string, headers: Record<string, string> = BROWSER) {
  const response = await fetch(url, {headers, redirect: 'manual'});
  const [type, location] = ['content-type', 'location'].map(name => response.headers.get(name));
  return {status: response.status, type, location, text: await response.text()};
}

test('an address as people copy it leads to its screen', async () => {
  const server = await testServer();
  for (const [typed, meant] of [
    ['/K7M2PX', '/p/K7M2PX'],
    ['/k7m-2px/', '/p/K7M2PX'],
    ['/k7m%202px?from=poster', '/p/K7M2PX'],
    ['/P/K7M2PX', '/p/K7M2PX'],
    ['/P/K7M2PX/book?kind=1', '/p/K7M2PX/book?kind=1'],
    ['/p', '/'],
    ['/TV', '/tv'],
    ['/tv/', '/tv'],
    ['/Staff', '/staff'],
  ])
    expect(await visit(server.url + typed), typed).toMatchObject({status: 302, location: meant});
});

test('any other wrong address gives a browser a page in its language, and a program JSON', async () => {
  const server = await testServer();
  for (const [path, status] of [
    ['/no/such/page', 404],
    ['/assets/gone.js', 404],
    ['/practices/ZZZZZZ', 404],
    ['/%E0%A4%A', 400],
    ['/practice', 401],
    ['/p/ZZZZZZ?plain', 404],
  ] as const) {
    const text = expect.stringContaining('<h1>Seite nicht gefunden</h1>');
    expect(await visit(server.url + path, {...BROWSER, 'accept-language': 'de-AT'}), path).toMatchObject({
      status,
      text,
    });
    expect(await visit(server.url + path, {}), path).toMatchObject({status, type: 'application/json; charset=utf-8'});
  }
  expect(await visit(`${server.url}/K7M2PX`, {})).toMatchObject({status: 404});
});

test('a page in Arabic reads from the right, even under a Latin name', async () => {
  const server = await testServer();
  const {code} = await server.createPractice();
  const {text} = await visit(`${server.url}/p/${code}?plain`, {...BROWSER, 'accept-language': 'ar'});
  expect(text).toContain('<html lang="ar" dir="rtl">');
  expect(text).toContain('رقم الطوارئ: <a href="tel:112" dir="ltr">112</a>');
});

test("the plain page has the practice's name as text, its phone and the country's emergency number", async () => {
  const server = await testServer();
  const {code, admin} = await server.createPractice({name: 'Mia & Ben <Kind>', country: 'AT'});
  await admin.patch('/practice', {phone: '+43 (0)1 234 5678'});
  const {status, text} = await visit(`${server.url}/p/${code.toLowerCase()}/join?plain`);
  expect(status).toBe(200);
  expect(text).toContain('<h1>Mia &#38; Ben &#60;Kind&#62;</h1>');
  expect([...text.matchAll(/href="(.*?)"/g)].map(([, link]) => link)).toEqual([
    'tel:+4312345678',
    'tel:144',
    `/p/${code.toLowerCase()}/join`,
  ]);
  expect((await visit(`${server.url}/tv?plain`)).text).toContain('at least Safari 15, Chrome 79 or Firefox 115');
});
