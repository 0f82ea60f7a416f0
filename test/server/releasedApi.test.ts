import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {API_FIXTURES} from '#test/release/fixture';
import {testServer} from '#test/support/onBothDatabases';

/** Every field of a JSON schema, with each type and value that it allows, and whether it is required. */
function* factsOf(schema, place: string): Generator<string> {
  if (!schema) return;
  yield place;
  for (const allowed of [schema.type, schema.enum, schema.const].flat()) if (allowed) yield `${place} is ${allowed}`;
  for (const name of schema.required ?? []) yield `${place}.${name} required`;
  for (const [name, field] of Object.entries(schema.properties ?? {})) yield* factsOf(field, `${place}.${name}`);
  for (const variant of schema.anyOf ?? schema.oneOf ?? []) yield* factsOf(variant, place);
  yield* factsOf(schema.items, `${place}[]`);
}

function factsIn({paths}) {
  const [taken, given] = [new Set<string>(), new Set<string>()];
  const add = (to: Set<string>, schema, place: string) => [...factsOf(schema, place)].forEach(fact => to.add(fact));
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, {parameters = [], requestBody, responses, description}] of Object.entries(methods)) {
      const route = `${method} ${path}`;
      if (description.includes('/live')) given.add(`${route} live`);
      taken.add(route).add(`${route} body`);
      add(taken, requestBody?.content['application/json']?.schema, `${route} body`);
      for (const {name, schema, required} of parameters) {
        add(taken, schema, `${route}.${name}`);
        if (required) taken.add(`${route}.${name} required`);
      }
      for (const status of Object.keys(responses).filter(one => one.startsWith('2')))
        add(given, responses[status].content?.['application/json']?.schema ?? {}, `${route} ${status}`);
    }
  }
  return {taken, given};
}

test.each(readdirSync(API_FIXTURES))('the API takes and answers all that %s describes', async file => {
  const before = factsIn(JSON.parse(String(gunzipSync(readFileSync(join(API_FIXTURES, file))))));
  const now = factsIn(await (await testServer()).nobody.get('/openapi.json'));
  const isDemand = (fact: string) => fact.endsWith(' required');
  const parentOf = (demand: string) => demand.replace(/\.[^.]+$/, '');

  expect(before.given.size).toBeGreaterThan(1000);
  expect([...before.given].filter(fact => !now.given.has(fact))).toEqual([]);
  expect([...before.taken].filter(fact => !isDemand(fact) && !now.taken.has(fact))).toEqual([]);
  const newDemands = [...now.taken].filter(fact => isDemand(fact) && !before.taken.has(fact));
  expect(newDemands.filter(demand => before.taken.has(parentOf(demand)))).toEqual([]);
});
