import sharp from 'sharp';
import {expect, test} from 'vitest';
import {AUDIT_DAYS} from '#common/contract/audit';
import {DAY} from '#common/domain/time';
import {endpoints} from '#server/app';
import {testServer} from '#test/support/onBothDatabases';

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

test('the admin writes that open their own transaction are known, and a logo upload is logged', async () => {
  const ownTransaction = endpoints.filter(
    ({route, ...handler}) => route.method !== 'GET' && route.who.every(who => who === 'admin') && 'unscoped' in handler,
  );
  expect(ownTransaction.map(({route}) => `${route.method} ${route.path}`).sort()).toEqual([
    'DELETE /practice',
    'POST /exports/bookings.csv',
    'POST /exports/bookings.ics',
    'PUT /practice/logo',
  ]);

  const {admin} = await (await testServer()).createPractice();
  const logo = await sharp({create: {width: 128, height: 128, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();
  await admin.put('/practice/logo', logo, {'content-type': 'image/png'});
  expect((await admin.get('/audit')).items[0]).toMatchObject({action: 'PUT /practice/logo', fields: []});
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
