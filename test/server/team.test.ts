import {expect, test} from 'vitest';
import {DAY, HOUR} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {secondServer, testServer} from '#test/support/onBothDatabases';
import {tablesHolding} from '#test/support/rows';

test('an invitation is mailed once per address, in any letter case', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const member = await admin.post('/members', {email: ' Mia@Praxis.example'});
  expect(member).toMatchObject({email: 'mia@praxis.example', role: 'staff', joined: false});
  expect((await server.mailbox.take(member.email)).text).toContain(`${server.url}/staff`);
  expect((await admin.request('POST', '/members', {email: 'MIA@praxis.example'})).body.code).toBe('already_member');

  expect(await (await server.signIn(member.email)).get('/membership')).toEqual({role: 'staff'});
  expect((await admin.get('/members')).items[1]).toMatchObject({id: member.id, joined: true});
});

test('only admins manage the team and the practice, and only their own', async () => {
  const server = await testServer();
  const [{addStaff, code}, foreign] = [await server.createPractice(), await server.createPractice()];
  const staff = await addStaff();
  for (const [method, path, body] of [
    ['GET', '/members'],
    ['GET', '/audit'],
    ['POST', '/members', {email: 'a@praxis.example'}],
    ['PATCH', `/members/${staff.memberId}`, {role: 'admin'}],
    ['DELETE', `/members/${staff.memberId}`],
    ['PATCH', '/practice', {name: 'Mine'}],
    ['PUT', '/practice/second-factor', {required: false}],
    ['DELETE', `/practice?code=${code}`],
  ] as const) {
    expect((await staff.request(method, path, body)).status, `${method} ${path}`).toBe(403);
    if (path.includes(staff.memberId)) expect((await foreign.admin.request(method, path, body)).status).toBe(404);
  }
});

test('demotion and removal take effect at once, open sockets included', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const deputy = await addStaff('admin');
  const elsewhere = clientOf((await secondServer(server)).url, {token: deputy.token});
  const [team, role] = [await elsewhere.watch('members'), await elsewhere.watch('membership')];

  await admin.patch(`/members/${deputy.memberId}`, {role: 'staff'});
  expect((await elsewhere.request('GET', '/members')).status).toBe(403);
  expect(await team.refusal()).toMatchObject({status: 403});
  await role.until(view => view.role === 'staff');

  await admin.delete(`/members/${deputy.memberId}`);
  expect((await elsewhere.request('GET', '/practice')).status).toBe(401);
  expect(await role.refusal()).toMatchObject({status: 401});
});

test('the last admin stays, and an admin who was only invited does not count', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  await admin.post('/members', {email: 'typo@praxis.example', role: 'admin'});
  const {id} = (await admin.get('/members')).items[0];
  expect((await admin.request('PATCH', `/members/${id}`, {role: 'staff'})).body.code).toBe('last_admin');
  expect((await admin.request('DELETE', `/members/${id}`)).body.code).toBe('last_admin');
  expect((await admin.request('DELETE', '/account')).body).toMatchObject({
    code: 'last_admin_of',
    details: {practice: 'Praxis Nord'},
  });
});

test('of two admins who leave at the same moment, one stays', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const deputy = clientOf((await secondServer(server)).url, {token: (await addStaff('admin')).token});
  const replies = await Promise.all([admin, deputy].map(one => one.request('DELETE', '/account')));
  expect(replies.map(reply => reply.status).sort()).toEqual([204, 409]);
});

test('a deleted account leaves no readable trace, and its sockets end', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const staff = await addStaff();
  const socket = await staff.watch('practice');

  await staff.delete('/account', undefined, {'idempotency-key': 'one'});
  expect(await socket.refusal()).toMatchObject({status: 401});
  expect((await admin.get('/members')).items).toHaveLength(1);
  expect(await tablesHolding(server, staff.email)).toEqual([]);
});

test('an address with neither practice nor session is forgotten', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const typo = await admin.post('/members', {email: 'typo@praxis.example'});
  await admin.delete(`/members/${typo.id}`);
  const visitor = await server.signIn();
  await server.catchUp();
  expect(await tablesHolding(server, typo.email)).toEqual([]);
  expect(await tablesHolding(server, visitor.email)).toEqual(['accounts']);

  server.clock.advance(31 * DAY);
  await server.catchUp();
  await server.catchUp();
  expect(await tablesHolding(server, visitor.email)).toEqual([]);
  expect(await tablesHolding(server, admin.email)).toEqual(['accounts']);
});

test("a practice's details change one by one, and an empty field clears its value", async () => {
  const server = await testServer();
  const {admin, code} = await server.createPractice();
  await admin.patch('/practice', {phone: '040 123456', address: 'Mühlweg 3'});
  await admin.patch('/practice', {address: ' '});
  await admin.patch('/practice', {});
  expect(await server.nobody.get(`/practices/${code}`)).toMatchObject({phone: '040 123456', address: null});
});

test('deleting a practice removes every row and its key, tells sockets, and spares other practices', async () => {
  const server = await testServer();
  const {admin, id, code, addStaff} = await server.createPractice();
  const {practice: south} = await admin.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  await admin.post('/rooms', {name: 'Raum 1'}, {'idempotency-key': 'one'});
  const {url} = await secondServer(server);
  const sockets = [
    await clientOf(url, {token: (await addStaff()).token}).watch('rooms'),
    await server.patient().watch(`practices/${code}`),
  ];
  const {wrappedKey} = await server.services.store.read(id, scope => scope.practice);

  expect((await admin.request('DELETE', `/practice?code=${south.code}`)).status).toBe(400);
  const {token} = await admin.delete(`/practice?code=${code.toLowerCase()}`);

  for (const socket of sockets) expect(await socket.refusal()).toMatchObject({status: 404});
  expect((await server.nobody.request('GET', `/practices/${code}`)).status).toBe(404);
  expect(await clientOf(server.url, {token}).get('/practice')).toMatchObject({id: south.id});
  await server.drainOutbox();
  expect(await tablesHolding(server, `"practiceId":"${id}"`)).toEqual([]);
  expect(await tablesHolding(server, wrappedKey)).toEqual([]);
});

test('an invitation shows what became of its mail, and can be sent again', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const email = 'mia@praxis.example';
  const team = await admin.watch('members');
  const shows = (state: string) => team.until(({items}) => items[1]?.invitation.state === state);
  server.mailbox.refusing.set(email, 550);
  const {id, invitation} = await admin.post('/members', {email});
  expect(invitation.state).toBe('sending');
  await shows('refused');
  server.clock.advance(HOUR);
  await server.drainOutbox();
  expect(server.mailbox.triesTo(email)).toBe(1);

  server.mailbox.refusing.set(email, 451);
  await admin.post(`/members/${id}/invitation`);
  await shows('delayed');
  await server.drainOutbox();
  server.mailbox.refusing.clear();
  await admin.post(`/members/${id}/invitation`);
  await shows('sent');
  server.clock.advance(HOUR);
  await server.drainOutbox();
  expect(server.mailbox.unread.filter(({to}) => to === email)).toHaveLength(1);

  await server.signIn(email);
  expect((await admin.get('/members')).items[1].invitation).toBeNull();
  expect((await admin.request('POST', `/members/${id}/invitation`)).body.code).toBe('already_joined');
});

test('an invitation that cannot be mailed for a day has failed, and any runs out after 14 days', async () => {
  const server = await testServer();
  const {admin, id: practiceId} = await server.createPractice();
  const email = 'mia@praxis.example';
  server.mailbox.refusing.set(email, 451);
  const {id} = await admin.post('/members', {email});
  await server.drainOutbox();
  async function stateAfter(time: number) {
    server.clock.advance(time);
    return (await admin.get('/members')).items[1].invitation.state;
  }
  expect([await stateAfter(0), await stateAfter(DAY), await stateAfter(12 * DAY), await stateAfter(DAY)]).toEqual([
    'delayed',
    'failed',
    'failed',
    'expired',
  ]);

  server.mailbox.refusing.clear();
  const mia = await server.signIn(email);
  expect(await mia.get('/account')).toMatchObject({
    practiceId: null,
    practices: [],
    lost: {name: 'Praxis Nord', reason: 'invitation_expired'},
  });
  expect((await mia.request('POST', '/auth/switch', {practiceId})).status).toBe(404);
  await admin.post(`/members/${id}/invitation`);
  await mia.post('/auth/switch', {practiceId});
});

test('a removed colleague learns why, and keeps the session and their other practice', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const staff = await addStaff();
  const {practice: south} = await staff.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  await admin.delete(`/members/${staff.memberId}`);

  expect(await staff.request('GET', '/rooms')).toMatchObject({status: 401, body: {code: 'membership_ended'}});
  expect(await staff.get('/account')).toMatchObject({
    lost: {name: 'Praxis Nord', reason: 'removed'},
    practices: [{id: south.id}],
  });
  const {token} = await staff.post('/auth/switch', {practiceId: south.id});
  expect(await clientOf(server.url, {token}).get('/account')).toMatchObject({role: 'admin', lost: null});

  // A new invitation has to be taken up: the old token does not slip in on it.
  await admin.post('/members', {email: staff.email});
  expect((await staff.request('GET', '/rooms')).status).toBe(401);
  expect((await staff.get('/account')).lost).toBeNull();
});

test('a removal is told at the next sign-in to another practice, once, and interrupts no work there', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const staff = await addStaff();
  const {practice: south, token} = await staff.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  server.clock.advance(DAY);
  await admin.delete(`/members/${staff.memberId}`);
  expect((await clientOf(server.url, {token}).get('/account')).lost).toBeNull();

  const afresh = await server.signIn(staff.email);
  const lost = {name: 'Praxis Nord', reason: 'removed'};
  expect(await afresh.get('/account')).toMatchObject({practiceId: south.id, lost});
  await afresh.post('/auth/switch', {practiceId: south.id});
  expect((await (await server.signIn(staff.email)).get('/account')).lost).toBeNull();
  // A desk that still has the old practice open learns why all the same.
  expect((await staff.get('/account')).lost).toEqual(lost);
});

test('an admin is not told later of a deletion that they made', async () => {
  const server = await testServer();
  const {admin, code} = await server.createPractice();
  await admin.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  await admin.delete(`/practice?code=${code}`);
  expect((await (await server.signIn(admin.email)).get('/account')).lost).toBeNull();
});

test('the team of a deleted practice is told for 30 days, also at a later sign-in', async () => {
  const server = await testServer();
  const {admin, code, addStaff} = await server.createPractice();
  const staff = await addStaff();
  await admin.delete(`/practice?code=${code}`);
  const lost = {name: 'Praxis Nord', reason: 'deleted'};
  expect((await staff.get('/account')).lost).toEqual(lost);
  expect(await tablesHolding(server, 'Praxis Nord')).toEqual([]);

  await staff.post('/auth/sign-out');
  await admin.delete('/account');
  await server.catchUp();
  expect(await tablesHolding(server, staff.email)).toEqual([]);
  const lostOf = async ({email}) => (await (await server.signIn(email)).get('/account')).lost;
  expect([await lostOf(staff), await lostOf(admin)]).toEqual([lost, null]);
  server.clock.advance(30 * DAY);
  expect(await lostOf(staff)).toBeNull();
});
