import {expect, test} from 'vitest';
import {endpoints} from '../../server/app';
import {AUDIT_DAYS} from '../../src/common/contract/audit';
import {DAY} from '../../src/common/domain/time';
import {testServer} from '../support/onBothDatabases';

test('the log holds sign-ins and admin changes: once each, without their values, and nothing refused', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  await server.createPractice();
  const staff = await addStaff();
  await staff.post('/rooms', {name: 'Raum 1'});
  for (let sent = 0; sent < 2; sent++) {
    await admin.patch('/practice', {imprint: 'Dr. Weiß', chatEnabled: false}, {'idempotency-key': 'one'});
  }
  expect((await admin.request('POST', '/members', {email: staff.email})).status).toBe(409);
  await admin.delete(`/members/${staff.memberId}`);

  const {items} = await admin.get('/audit');
  expect(items).toMatchObject([
    {actor: admin.email, action: 'DELETE /members/:id', subject: staff.email},
    {actor: admin.email, action: 'PATCH /practice', fields: ['imprint', 'chatEnabled=false']},
    {actor: staff.email, action: 'signed_in'},
    {actor: admin.email, action: 'POST /members', subject: staff.email, fields: ['email', 'role=staff']},
    {actor: admin.email, action: 'signed_in'},
  ]);
  expect(JSON.stringify(items)).not.toContain('Weiß');
});

test("every admin's write runs in its practice, where the log sees it, except deleting the practice", () => {
  const unseen = endpoints.filter(
    ({route, ...handler}) => route.method !== 'GET' && route.who.every(who => who === 'admin') && 'unscoped' in handler,
  );
  expect(unseen.map(({route}) => `${route.method} ${route.path}`)).toEqual(['DELETE /practice']);
});

test('the log comes in pages, and ends after its retention', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  for (let change = 0; change < 30; change++) await admin.patch('/practice', {city: `Ort ${change}`});
  const first = await admin.get('/audit');
  const second = await admin.get(`/audit?before=${first.older}`);
  expect(new Set([...first.items, ...second.items].map(entry => entry.id)).size).toBe(31);
  expect([first.items.length, second.items.length, second.older]).toEqual([25, 6, null]);

  server.clock.advance(AUDIT_DAYS * DAY);
  await server.catchUp();
  expect(await server.services.database.db.selectFrom('auditEntries').select('id').execute()).toEqual([]);
});
