import {expect, test} from 'vitest';
import {DAY} from '#common/domain/time';
import {openField} from '#server/adapters/crypto/seal';
import {deviceRefOf} from '#server/core/caller';
import {DESCRIPTIONS} from '#server/features/practice/privacy/descriptions';
import {testServer} from '#test/support/onBothDatabases';
import {busyPractice} from './busyPractice';
import {allRows, rowsWhere} from './tables';

const textsIn = (value: unknown): string[] =>
  typeof value === 'string' ? [value] : value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];

test('Privacy shows every table that erasing empties, and all that is sealed in them', async () => {
  const server = await testServer();
  const {code, patients} = await busyPractice(server);
  const [{device}, other] = patients;
  const {keys, database} = server.services;
  expect(Object.keys(DESCRIPTIONS).sort()).toEqual([...database.catalog.ofDevice].sort());

  const rows = await allRows(server);
  const own = rowsWhere(rows, row => row.deviceRef === deviceRefOf(server.services, device.deviceId));
  const sealingKeys = [keys.derive('fields'), keys.unwrapPracticeKey(rows.practices[0] as never)];
  const opened = (row, column: string) =>
    sealingKeys.flatMap(key => {
      try {
        return row[column] === null ? [] : [openField(key, row, column)];
      } catch {
        return [];
      }
    });
  const {items} = await device.get(`/practices/${code}/my-data`);
  const shown = textsIn(items);
  const timesOf = ({facts}) => facts.map(({name}) => name).filter(name => name === 'createdAt' || name === 'sentAt');
  expect(items.map(timesOf)).toContainEqual(['sentAt', 'createdAt']);
  expect(items.map(timesOf)).not.toContainEqual(['createdAt', 'createdAt']);

  // Found by trying the keys on every column, so neither a type nor a list can hide one.
  let texts = 0;
  for (const [table, tableRows] of Object.entries(own)) {
    for (const row of tableRows) {
      for (const column of Object.keys(row)) {
        for (const value of opened(row, column)) {
          expect(DESCRIPTIONS[table].sealed, `${table}.${column}`).toHaveProperty(column);
          if (DESCRIPTIONS[table].sealed[column] === 'withheld') continue;
          const meant = column === 'answers' ? (value as []).map(({label, value: given}) => [label, given]) : value;
          expect(shown, `${table}.${column}`).toEqual(expect.arrayContaining(textsIn(meant)));
          texts += textsIn(meant).length;
        }
      }
    }
  }
  expect(shown).toContain(patients[0].canaries.email);
  expect(texts).toBeGreaterThan(30);
  const {idempotencyKeys, ...records} = own;
  expect(idempotencyKeys.length).toBeGreaterThan(1);
  expect(items).toHaveLength(Object.values(records).flat().length + 1);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`token-of|${other.canaries.words}`));

  await device.delete('/devices/me');
  expect((await device.get(`/practices/${code}/my-data`)).items).toEqual([]);
});

test("a finished ticket is listed until it expires, with its details, and not at another practice's", async () => {
  const server = await testServer();
  const {admin, code, queueId} = await server.createPractice();
  const elsewhere = await server.createPractice();
  const patient = server.patient();
  const join = {queueId, patientName: 'Zoë Weiß', travelMinutes: 25, persons: 2};
  const {id} = await patient.post('/tickets', join, {'idempotency-key': crypto.randomUUID()});
  await admin.patch(`/tickets/${id}`, {state: 'called', note: 'Hört schlecht', birthDate: '1948-03-14'});
  await admin.patch(`/tickets/${id}`, {state: 'no_show'});

  const held = async (at: string) => (await patient.get(`/practices/${at}/my-data`)).items;
  const [ticket] = await held(code);
  expect(Object.fromEntries(ticket.facts.map(({name, value}) => [name, value]))).toMatchObject({
    name: 'Zoë Weiß',
    birthDate: '1948-03-14',
    practiceNote: 'Hört schlecht',
    number: 'A01',
    persons: 2,
    travelMinutes: 25,
    noShow: true,
    calledAt: expect.stringMatching(/^2027-02-01T08:0/),
  });
  expect(await held(elsewhere.code)).toEqual([]);
  server.clock.advance(2 * DAY);
  expect(await held(code)).toEqual([]);
});

test('a visit that ended with a move to another queue is listed too', async () => {
  const server = await testServer();
  const {admin, code, queueId, addQueue, addRoom, callNext} = await server.createPractice();
  const [lab, room] = [await addQueue('Labor'), await addRoom('Blutabnahme')];
  const patient = server.patient();
  const {id} = await patient.post('/tickets', {queueId: lab, patientName: 'Zoë Weiß'});
  await callNext(room, lab);
  await admin.post(`/tickets/${id}/move`, {queueId});

  const {facts} = (await patient.get(`/practices/${code}/my-data`)).items.find(({kind}) => kind === 'visit');
  expect(Object.fromEntries(facts.map(({name, value}) => [name, value]))).toMatchObject({
    queue: 'Labor',
    room: 'Blutabnahme',
    calledAt: expect.stringMatching(/^2027-02-01T08:0/),
  });
});
