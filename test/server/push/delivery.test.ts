import {createPublicKey} from 'node:crypto';
import {jwtVerify} from 'jose';
import {describe, expect, test} from 'vitest';
import {LANGUAGES} from '#common/domain/languages';
import {HOUR, MINUTE, SECOND} from '#common/domain/time';
import {eventually} from '#test/support/eventually';
import {onPostgres} from '#test/support/onBothDatabases';
import {query} from '#test/support/postgres';
import {browserSubscription} from '#test/support/pushService';
import {pushing} from './pushing';

test('a call is visible, urgent, names the room and lasts ten minutes', async () => {
  const {service, server, admin, code, waitingPhone, call} = await pushing();
  const {ticket, token} = await waitingPhone();
  await call(ticket, (await admin.post('/rooms', {name: 'Raum 2'})).id);

  const {notification, data, android, apns} = await service.message(token, 'called');
  expect(notification).toEqual({title: 'It is your turn', body: 'Please come to Raum 2'});
  expect(data).toEqual({type: 'called', roomName: 'Raum 2', path: `/p/${code}/wait/${ticket.id}`});
  expect(android).toMatchObject({priority: 'high', notification: {channel_id: 'calls', sound: 'chime_call'}});
  expect(parseInt(android.ttl)).toSatisfy((seconds: number) => seconds > 540 && seconds <= 600);
  expect(apns.headers).toMatchObject({'apns-push-type': 'alert', 'apns-priority': '10'});
  expect(apns.headers['apns-collapse-id'].length).toBeLessThanOrEqual(64);
  expect(apns.headers['apns-expiration'] * SECOND - server.clock.now()).toSatisfy(
    (left: number) => left > 9 * MINUTE && left <= 10 * MINUTE + SECOND,
  );
});

test('each device is spoken to in its own language, and follows a change', async () => {
  const {service, server, waitingPhone, call} = await pushing();
  const bodies = [];
  for (const language of LANGUAGES) {
    const {patient, ticket, token} = await waitingPhone(undefined, 'de');
    await patient.put('/devices/me/push', {token}, {'accept-language': language});
    await call(ticket);
    await server.drainOutbox();
    bodies.push(...service.acceptedFor(token).map(({message}) => message.notification.body));
  }
  expect(bodies.slice(0, 2)).toEqual(['Bitte kommen Sie zum Empfang', 'Please come to reception']);
  expect(new Set(bodies).size).toBe(LANGUAGES.length);
});

test('messages, requests and bookings ring, and no push holds anything that was typed', async () => {
  const {service, server, admin, id, code, queueId, bookSlot} = await pushing({
    details: {name: 'CANARY Praxis', country: 'AT'},
  });
  const patient = server.patient();
  await patient.put('/devices/me/push', {token: 'phone'});
  const patientName = 'CANARY Name';

  await patient.post('/tickets', {queueId, patientName, presence: 'here'});
  const reminder = await service.message('phone', 'reminder');
  expect(reminder.data).toEqual({type: 'reminder', kind: 'insurance_card', path: `/p/${code}`});
  expect(reminder.notification.body).toBe('Bitte bringen Sie Ihre e-card mit.');

  await patient.post(`/practices/${code}/messages`, {patientName, body: 'CANARY question'});
  await admin.post(`/threads/${(await admin.get('/threads')).items[0].id}/messages`, {body: 'CANARY answer'});
  expect((await service.message('phone', 'chat')).data).toEqual({type: 'chat', path: `/p/${code}/chat`});

  const request = await patient.post('/prescriptions', {practiceId: id, patientName, medication: 'CANARY 400'});
  await admin.patch(`/prescriptions/${request.id}`, {state: 'ready'});
  expect((await service.message('phone', 'prescription')).data).toEqual({
    type: 'prescription',
    path: `/p/${code}/prescription`,
  });

  await admin.delete(`/slots/${(await bookSlot(patient, '2027-02-10')).id}/booking`);
  expect((await service.message('phone', 'booking')).data).toEqual({type: 'booking', path: `/p/${code}/appointments`});

  const sent = service.tries.map(({bytes, headers}) => bytes + JSON.stringify(headers)).join();
  for (const secret of ['CANARY', 'Anna', patient.deviceId]) expect(sent).not.toContain(secret);
});

test.each([
  ['DE', 'Gesundheitskarte und Ihre Überweisung'],
  ['AT', 'e-card und Ihre Überweisung oder Zuweisung'],
  ['CH', 'Versichertenkarte und Ihre Überweisung'],
])('in %s a reminder asks for the %s', async (country, papers) => {
  const {service, server, bookSlot} = await pushing({details: {country}});
  const patient = server.patient();
  await patient.put('/devices/me/push', {token: 'phone'}, {'accept-language': 'de'});
  await bookSlot(patient, '2027-02-10');
  expect((await service.message('phone', 'reminder')).notification.body).toBe(`Bitte bringen Sie Ihre ${papers} mit.`);
});

test('a booking made weeks ago still gets its reminder pushed', async () => {
  const {service, server, bookSlot} = await pushing();
  const patient = server.patient();
  await bookSlot(patient, '2027-03-02');
  await server.drainOutbox();
  await patient.put('/devices/me/push', {token: 'phone'}, {'accept-language': 'en'});
  for (const instant of ['2027-02-03T08:00:00Z', '2027-03-01T15:50:00Z']) {
    server.clock.set(instant);
    await server.catchUp();
  }
  expect(service.tries).toEqual([]);

  server.clock.set('2027-03-01T16:01:00Z');
  await server.catchUp();
  const {data, notification, android} = await service.message('phone', 'reminder');
  expect(data.kind).toBe('insurance_card_and_referral');
  expect(notification.body).toBe('Please bring your insurance card and referral.');
  expect(parseInt(android.ttl) * SECOND).toBeLessThan(17 * HOUR);
});

test('the time to leave rings like a call, and the call then takes its place', async () => {
  const {service, server, admin, code, queueId, call} = await pushing();
  const patient = server.patient();
  await patient.put('/devices/me/push', {token: 'phone'});
  await call(await admin.post('/tickets', {queueId, patientName: 'Ben'}));
  const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna Berg', travelMinutes: 30});
  await server.catchUp();
  const {message} = await eventually(() => service.tries.find(one => one.message.data.kind === 'leave_now'));
  expect(message.data).toEqual({type: 'reminder', kind: 'leave_now', path: `/p/${code}/wait/${ticket.id}`});
  await call(ticket);
  expect((await service.message('phone', 'called')).android.notification).toEqual(message.android.notification);
});

test('a booked patient is pushed a delay with the new time to leave, and then the alert', async () => {
  const {service, server, admin, code, queueId, bookSlot} = await pushing();
  const patient = server.patient();
  await bookSlot(patient, '2027-02-02');
  await server.drainOutbox();
  await patient.put('/devices/me/push', {token: 'phone'}, {'accept-language': 'en'});
  const [{id}] = (await admin.get('/bookings')).items;
  await patient.patch(`/bookings/${id}`, {travelMinutes: 15});
  server.clock.set('2027-02-02T07:30:00Z');
  await admin.post(`/queues/${queueId}/pause`, {until: '2027-02-02T08:25:00Z'});
  await server.catchUp();
  const path = `/p/${code}/appointments`;
  expect(await service.message('phone', 'notice')).toMatchObject({
    data: {path},
    notification: {body: 'No need to leave yet. Leave at about 09:07.'},
  });

  server.clock.set('2027-02-02T08:07:00Z');
  await server.catchUp();
  const {message} = await eventually(() => service.tries.find(one => one.message.data.kind === 'leave_now'));
  expect(message.data).toEqual({type: 'reminder', kind: 'leave_now', path});
});

test('nobody is woken at 04:00 to hear that the day has ended', async () => {
  const {service, server, code, waitingPhone} = await pushing();
  const {patient} = await waitingPhone();
  server.clock.set('2027-02-02T03:01:00Z');
  await server.catchUp();
  expect((await patient.get(`/practices/${code}/cards`)).items.map(card => card.kind)).toContain('day_ended');
  expect(service.tries).toEqual([]);
});

test("a Web Push message is signed with the server's key and opens with the browser's, with no set-up", async () => {
  const {service, server, code, waitingPhone, call} = await pushing({env: {FIREBASE_KEY_FILE: undefined}});
  const browser = browserSubscription();
  const {webPushKey} = await server.nobody.get('/push');
  const {ticket, token} = await waitingPhone(browser.address);
  await call(ticket);

  const {bytes, headers} = await eventually(() => service.acceptedFor(token)[0]);
  expect(browser.decrypt(bytes)).toMatchObject({
    body: 'Please come to reception',
    data: {type: 'called', roomName: '', path: `/p/${code}/wait/${ticket.id}`},
  });
  expect(headers).toMatchObject({urgency: 'high', 'content-encoding': 'aes128gcm'});
  expect(Number(headers.ttl)).toBeLessThanOrEqual(600);
  const point = Buffer.from(webPushKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map(half => half.toString('base64url'));
  const publicKey = createPublicKey({format: 'jwk', key: {kty: 'EC', crv: 'P-256', x, y}});
  await jwtVerify(/t=([^,]+)/.exec(headers.authorization)[1], publicKey, {audience: 'https://fcm.googleapis.com'});
});

describe.each([
  {name: 'FCM', address: () => undefined, dead: 404},
  {name: 'Web Push', address: () => browserSubscription().address, dead: 410},
])('$name', ({address, dead}) => {
  test('a dead token is dropped, and the board sees it come and go', async () => {
    const {service, server, admin, queueId, call, addresses} = await pushing();
    const patient = server.patient();
    const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna Berg', presence: 'here'});
    await server.drainOutbox();
    const board = await admin.watch(`tickets/${ticket.id}`);
    await board.until(view => view.reach === 'screen');
    const body = address() ?? {token: 'phone'};
    await patient.put('/devices/me/push', body);
    await board.until(view => view.reach === 'push');

    service.answer(body.token, {status: dead});
    await call(ticket);
    await board.until(view => view.reach === 'screen');
    expect(await addresses()).toEqual([]);
    expect(service.tries).toHaveLength(1);
  });

  test.each([
    {verdict: {status: 429, retryAfter: '240'}, notBefore: 200, by: 241},
    {verdict: {status: 503, retryAfter: 'Mon, 01 Feb 2027 08:04:00 GMT'}, notBefore: 180, by: 241},
    {verdict: {status: 429}, notBefore: 40, by: 76},
    {verdict: {status: 500}, notBefore: 0, by: 13},
  ])('$verdict is tried again when asked, with what is left of its lifetime', async ({verdict, notBefore, by}) => {
    const {service, waitingPhone, call, after} = await pushing();
    const {ticket, token} = await waitingPhone(address());
    service.answer(token, verdict);
    await call(ticket);
    await after(notBefore * SECOND);
    expect(service.triesTo(token)).toHaveLength(1);
    await after((by - notBefore) * SECOND);
    await after(MINUTE);
    expect(service.triesTo(token).map(one => one.accepted)).toEqual([false, true]);
    const [{message, headers}] = service.acceptedFor(token);
    expect(parseInt(message?.android.ttl ?? headers.ttl)).toBeLessThanOrEqual(600 - by);
  });

  test('any other refusal is logged, keeps the token and is not repeated', async () => {
    const {service, server, waitingPhone, call, after, addresses} = await pushing({logsErrors: true});
    const {ticket, token} = await waitingPhone(address());
    service.answer(token, {status: 403});
    await call(ticket);
    await after(5 * MINUTE);
    expect(service.tries).toHaveLength(1);
    expect(await addresses()).toHaveLength(1);
    expect(server.errors()).toHaveLength(1);
    expect(server.log.join()).not.toContain(token);
  });

  test('a service that hangs for one device holds up no request and no other device', async () => {
    const {service, waitingPhone, call} = await pushing();
    const [first, second] = [await waitingPhone(address()), await waitingPhone(address())];
    service.answer(first.token, 'silence');
    await call(first.ticket);
    await eventually(() => service.triesTo(first.token)[0]);
    await call(second.ticket);
    await eventually(() => service.acceptedFor(second.token)[0]);
    expect(service.hanging()).toBe(1);
    service.stopListening();
  });
});

test('a call that was undone is not pushed late, by the outbox or by the SDK', async () => {
  const {service, server, admin, waitingPhone, call, after} = await pushing();
  const {ticket, token} = await waitingPhone();
  // Left to itself, firebase-admin repeats a 503 at once.
  service.answer(token, {status: 503});
  const {undoId} = await call(ticket);
  await server.drainOutbox();
  await admin.post(`/undo/${undoId}`);
  await after(5 * MINUTE);
  const calls = service.triesTo(token).filter(({message}) => message.data.type === 'called');
  expect(calls.map(one => one.accepted)).toEqual([false]);
});

test('a call that could not be pushed within ten minutes is given up', async () => {
  const {service, waitingPhone, call, after} = await pushing();
  const {ticket, token} = await waitingPhone();
  service.answer(token, {status: 429, retryAfter: '660'});
  await call(ticket);
  await after(12 * MINUTE);
  expect(service.triesTo(token)).toHaveLength(1);
});

test('with the push service away, calls succeed and the push waits', async () => {
  const {service, server, waitingPhone, call} = await pushing();
  const {ticket} = await waitingPhone();
  service.stopListening();
  expect((await call(ticket)).state).toBe('called');
  await server.drainOutbox();
  const waiting = await server.services.database.db.selectFrom('outbox').select(['consumer', 'attempts']).execute();
  expect(waiting).toEqual([{consumer: 'push-calls', attempts: expect.toSatisfy(attempts => attempts > 0)}]);
});

test('deleting a practice tells once whoever has an appointment or still waits, and nobody else', async () => {
  const {service, server, admin, code, waitingPhone, bookSlot, call} = await pushing();
  const [booked, waiting, seen] = [await waitingPhone(), await waitingPhone(), await waitingPhone()];
  await bookSlot(booked.patient, '2027-02-08');
  await bookSlot(booked.patient, '2027-02-09');
  await call(seen.ticket);
  await admin.patch(`/tickets/${seen.ticket.id}`, {state: 'done'});
  await server.drainOutbox();
  const before = [booked, waiting, seen].map(({token}) => service.acceptedFor(token).length);

  await admin.delete(`/practice?code=${code}`);
  await server.drainOutbox();
  const told = [booked, waiting, seen].map(({token}, index) =>
    service
      .acceptedFor(token)
      .slice(before[index])
      .map(({message}) => [message.notification.body, message.data]),
  );
  expect(told).toEqual([
    [['There is news about your appointment. Please take a look.', {type: 'booking', path: `/p/${code}`}]],
    [['There is a notice for you. Please take a look.', {type: 'notice', path: `/p/${code}`}]],
    [],
  ]);
});

describe.runIf(onPostgres)('in the instant in which a practice is deleted', () => {
  /** Lets the requests wait for the practice's lock, and then through in this order. */
  async function inThisOrder({server, id}, ...requests: (() => Promise<unknown>)[]) {
    await server.catchUp();
    const locked = "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    const answers = [];
    await server.services.database.write(async db => {
      // Locked but not changed, since only then does PostgreSQL keep those who wait in order.
      await db.selectFrom('practices').select('id').where('id', '=', id).forUpdate().execute();
      for (const request of requests) {
        answers.push(request());
        await eventually(async () => (await query(server.env.DATABASE_URL, locked)).length >= answers.length);
      }
    });
    await Promise.all(answers);
    await server.drainOutbox();
  }

  test('whoever has just joined is told too', async () => {
    const practice = await pushing();
    const {service, server, admin, code, queueId} = practice;
    const patient = server.patient();
    await patient.put('/devices/me/push', {token: 'late'});
    await inThisOrder(
      practice,
      () => patient.post('/tickets', {queueId, patientName: 'Anna'}),
      () => admin.delete(`/practice?code=${code}`),
    );
    expect(service.acceptedFor('late').map(({message}) => message.data.type)).toContain('notice');
  });

  test('a patient can still withdraw their address', async () => {
    const practice = await pushing();
    const {admin, code, waitingPhone, addresses} = practice;
    const {patient} = await waitingPhone();
    await inThisOrder(
      practice,
      () => admin.delete(`/practice?code=${code}`),
      () => patient.delete('/devices/me/push'),
    );
    expect(await addresses()).toEqual([]);
  });
});

test('a farewell outlasts a busy push service, and the address goes once it has been said', async () => {
  const {service, server, admin, code, waitingPhone, after, addresses} = await pushing();
  const {token} = await waitingPhone();
  service.answer(token, {status: 429, retryAfter: '1800'});
  await admin.delete(`/practice?code=${code}`);
  await after(20 * MINUTE);
  await after(20 * MINUTE);
  expect(service.triesTo(token).map(one => one.accepted)).toEqual([false, true]);
  await after(2 * MINUTE);
  expect(await addresses()).toEqual([]);
  expect(await server.services.database.db.selectFrom('outbox').select('id').execute()).toEqual([]);
});
