// Other programs are written against these names, statuses and bodies. A failure here is a broken promise to them.
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {statSync} from 'node:fs';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {clientOf} from '#test/support/client';
import {eventually} from '#test/support/eventually';
import {startOutsideServer, type OutsideServer} from '#test/support/outsideServer';
import {outcome} from '#test/support/waitingRoom';

const TEXT = expect.any(String);
const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/);
const SERIES = {
  from: '2027-02-02',
  until: '2027-02-02',
  weekdays: [2],
  startTime: '08:00',
  endTime: '10:00',
  minutes: 15,
};

let server: OutsideServer;
beforeAll(async () => void (server = await startOutsideServer()));
afterAll(() => server.close());

async function practice(country?: string) {
  const made = await server.createPractice(country);
  const {admin, queueId, code} = made;
  async function join(patientName = 'Anna', more = {}) {
    const device = server.patient();
    const ticket = await device.post('/tickets', {queueId, patientName, ...more});
    const path = `/tickets/${ticket.id}`;
    return {device, ticket, id: ticket.id, path, view: () => device.get(path)};
  }
  return {
    ...made,
    join,
    callNext: `/queues/${queueId}/call-next`,
    names: async () => (await admin.get('/tickets')).items.map(ticket => ticket.patientName),
    series: async (more = {}) => (await admin.post('/slots/series', {queueId, ...SERIES, ...more})).items,
    free: async (query = 'from=2027-02-01&until=2027-02-28') =>
      (await server.nobody.get(`/practices/${code}/slots?${query}`)).items,
  };
}

/** Checks the status, and the shape that every error has. */
async function answers(status: number | string, client, method: string, path: string, body?: unknown, headers = {}) {
  const answer = await client.request(method, path, body, headers);
  const label = `${method} ${path} ${JSON.stringify(body)?.slice(0, 200)}`;
  expect.soft(typeof status === 'number' ? answer.status : await outcome(answer), label).toBe(status);
  if (answer.status >= 400) expect.soft(answer.body, label).toMatchObject({code: TEXT, message: TEXT});
  if (answer.status === 400) expect.soft(answer.body.fields, label).toBeDefined();
  return answer.body;
}

describe('signing in and practices', () => {
  test('a mailed code works once, in any spelling, and five wrong tries end it', async () => {
    const {nobody, mailbox} = server;
    await answers(200, nobody, 'GET', '/health');
    await answers(400, nobody, 'POST', '/auth/code', {email: 'nobody'});
    await answers(400, nobody, 'POST', '/auth/code');
    await answers(401, nobody, 'POST', '/auth/verify', {email: 'new@praxis.example', code: '12345678'});
    await answers(204, nobody, 'POST', '/auth/code', {email: ' Ida@Praxis.example '});
    const email = 'ida@praxis.example';
    const code = await mailbox.takeCode(email);
    await answers(401, nobody, 'POST', '/auth/verify', {email, code: '000000'});
    const typed = {email: 'IDA@praxis.example', code: `${code.slice(0, 4)} ${code.slice(4)}\n`};
    const {token} = await answers(200, nobody, 'POST', '/auth/verify', typed, {'idempotency-key': 'same'});
    await answers(401, nobody, 'POST', '/auth/verify', typed, {'idempotency-key': 'same'});
    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())).toMatchObject({practiceId: null});

    await answers(204, nobody, 'POST', '/auth/code', {email});
    const second = await mailbox.takeCode(email);
    for (let tries = 0; tries < 5; tries++) await answers(401, nobody, 'POST', '/auth/verify', {email, code});
    await answers(401, nobody, 'POST', '/auth/verify', {email, code: second});
  });

  test('a new practice has a code, one open queue and the default workflows', async () => {
    const account = await server.signIn();
    const details = {name: 'Praxis Nord', country: 'CH', city: 'Bern'};
    await answers(403, account, 'GET', '/queues');
    await answers(400, account, 'POST', '/practices', {...details, country: 'FR'});
    await answers(400, account, 'POST', '/practices', {...details, name: '  '});
    const made = await answers(201, account, 'POST', '/practices', details);
    const queue = {id: TEXT, name: TEXT, open: true, length: 0};
    const shown = {...details, id: TEXT, timeZone: 'Europe/Zurich', logoUrl: null, queues: [queue]};
    expect(made.practice).toMatchObject({...shown, primaryColor: expect.stringMatching(/^#[0-9a-f]{6}$/i)});
    const {code, id} = made.practice;
    expect(code).toMatch(/^[^01OIl\W]{6}$/);
    expect(JSON.parse(Buffer.from(made.token.split('.')[1], 'base64url').toString())).toMatchObject({
      practiceId: id,
      role: 'admin',
    });
    const [front, back] = [code.slice(0, 3), code.slice(3)];
    for (const typed of [code, `${front} ${back}`.toLowerCase(), `${front}-${back}`, `${server.url}/p/${code}`])
      expect(await answers(200, server.nobody, 'GET', `/practices/${encodeURIComponent(typed)}`)).toMatchObject(shown);
    for (const unknown of ['ZZZZZZ', '000000', 'x']) await answers(404, server.nobody, 'GET', `/practices/${unknown}`);

    const admin = await server.signIn(account.email);
    expect((await admin.get('/queues')).items).toMatchObject([{...queue, avgMinutes: 10}]);
    const rule = {id: TEXT, conditionQueueId: null, action: 'send_reminder', enabled: true};
    expect((await admin.get('/workflows')).items).toMatchObject([
      {...rule, trigger: 'ticket_created', payload: 'insurance_card'},
      {...rule, trigger: 'slot_booked', payload: 'insurance_card_and_referral'},
      {...rule, trigger: 'slot_tomorrow', payload: 'insurance_card_and_referral'},
    ]);
    await answers(201, admin, 'POST', '/practices', details);
  });

  test('no credential is 401, the wrong kind 403, and what is not yours 404', async () => {
    const [ours, theirs] = [await practice(), await practice()];
    const {device, path, id} = await ours.join();
    const [slot, spare] = await ours.series();
    await device.post(`/slots/${slot.id}/book`, {name: 'Anna'});
    await device.post(`/practices/${ours.code}/messages`, {patientName: 'Anna', body: 'Hallo'});
    const request = await device.post('/prescriptions', {practiceId: ours.id, patientName: 'A', medication: 'B'});
    const [thread] = (await ours.admin.get('/threads')).items;
    const {queueId} = ours;
    const byId = [
      ['PATCH', `/queues/${queueId}`, {}],
      ['DELETE', `/queues/${queueId}`],
      ['POST', ours.callNext],
      ['GET', `/threads/${thread.id}/messages`],
      ['POST', `/threads/${thread.id}/messages`, {body: 'Hi'}],
      ['PATCH', `/prescriptions/${request.id}`, {state: 'ready'}],
      ['POST', '/slots/series', {queueId, ...SERIES}],
    ] as const;
    const lists = ['/queues', '/rooms', '/tickets', '/threads', '/prescriptions', '/workflows'];
    const others = [
      ['POST', '/queues', {name: 'Labor'}],
      ['POST', '/rooms', {name: 'Raum'}],
      ['POST', '/practices', {name: 'P', country: 'DE', city: 'C'}],
      ['POST', '/workflows/run', {trigger: 'slot_tomorrow'}],
    ] as const;
    for (const [method, url, body] of [...byId, ...others, ...lists.map(list => ['GET', list, undefined])]) {
      await answers(401, server.nobody, method, url, body);
      await answers(401, clientOf(server.url, {token: 'nonsense'}), method, url, body);
      await answers(403, device, method, url, body);
    }
    for (const [method, url, body] of byId) await answers(404, theirs.admin, method, url, body);
    for (const stranger of [theirs.admin, server.patient()]) {
      await answers(404, stranger, 'GET', path);
      await answers(404, stranger, 'PATCH', path, {arrived: true});
      await answers(404, stranger, 'GET', `/prescriptions/${request.id}`);
      await answers(404, stranger, 'DELETE', `/slots/${slot.id}/booking`);
    }
    await answers(404, theirs.admin, 'POST', '/tickets', {queueId, patientName: 'B'});
    await answers(404, theirs.admin, 'POST', `/slots/${spare.id}/book`, {name: 'B'});
    const foreignRoom = await theirs.admin.post('/rooms', {name: 'Raum'});
    await answers(404, ours.admin, 'POST', ours.callNext, {roomId: foreignRoom.id});
    await answers(404, ours.admin, 'PATCH', path, {state: 'called', roomId: foreignRoom.id});
    await answers(404, theirs.admin, 'PATCH', (await theirs.join()).path, {beforeId: id});
    for (const unknown of [randomUUID(), 'nothing']) {
      await answers(404, device, 'GET', `/tickets/${unknown}`);
      await answers(404, device, 'POST', '/tickets', {queueId: unknown, patientName: 'B'});
      await answers(404, device, 'POST', `/slots/${unknown}/book`, {name: 'B'});
      await answers(404, device, 'POST', '/prescriptions', {practiceId: unknown, patientName: 'B', medication: 'C'});
      await answers(404, ours.admin, 'PATCH', `/queues/${unknown}`, {});
    }
    for (const url of [`/practices/${ours.code}/messages`, `/practices/${ours.code}/cards`]) {
      await answers(401, server.nobody, 'GET', url);
      await answers(401, server.patient('no-uuid'), 'GET', url);
      await answers(403, ours.admin, 'GET', url);
    }
    await answers(404, server.nobody, 'GET', '/no-such-route');
    await answers(413, device, 'POST', '/tickets', {queueId, patientName: 'x'.repeat(70_000)});
  });
});

describe('queues and tickets', () => {
  test('queues: made, changed, limited to 10, deleted only when empty', async () => {
    const {admin, queueId, join, callNext, series} = await practice();
    const lab = await answers(201, admin, 'POST', '/queues', {name: 'Labor'});
    expect(lab).toMatchObject({id: TEXT, name: 'Labor', avgMinutes: 10, open: true, length: 0});
    for (const avgMinutes of [0, 121, 1.5, '5']) await answers(400, admin, 'POST', '/queues', {name: 'X', avgMinutes});
    await answers(200, admin, 'PATCH', `/queues/${lab.id}`);
    const changes = {name: 'Blut', avgMinutes: 120, open: false};
    expect(await answers(200, admin, 'PATCH', `/queues/${lab.id}`, changes)).toMatchObject(changes);
    expect(await admin.patch(`/queues/${lab.id}`, {name: 'Blut 2'})).toMatchObject({avgMinutes: 120, open: false});
    for (const caller of [server.patient(), admin])
      await answers('409 queue_closed', caller, 'POST', '/tickets', {queueId: lab.id, patientName: 'A'});
    for (let count = 2; count < 10; count++) await answers(201, admin, 'POST', '/queues', {name: 'Same name'});
    expect((await answers('422 queue_limit', admin, 'POST', '/queues', {name: 'K'})).message).toContain('10');

    await answers('409 queue_empty', admin, 'POST', callNext);
    const {path} = await join();
    await answers('409 queue_not_empty', admin, 'DELETE', `/queues/${queueId}`);
    await answers(200, admin, 'POST', callNext, undefined, {'content-type': 'application/json'});
    await answers('409 queue_not_empty', admin, 'DELETE', `/queues/${queueId}`);
    await admin.patch(path, {state: 'done'});
    const [slot] = await series();
    await admin.post(`/slots/${slot.id}/book`, {name: 'Ben'});
    await answers('409 queue_not_empty', admin, 'DELETE', `/queues/${queueId}`);
    await answers(204, admin, 'DELETE', `/slots/${slot.id}/booking`, undefined, {'content-type': 'application/json'});
    await answers(204, admin, 'DELETE', `/queues/${queueId}`);
    await answers(404, admin, 'DELETE', `/queues/${queueId}`);
  });

  test('a ticket has its fields, counts persons, and only staff see the name', async () => {
    const {admin, queueId, join, code, names, callNext} = await practice();
    await admin.patch(`/queues/${queueId}`, {avgMinutes: 12});
    const walkIn = await answers(201, admin, 'POST', '/tickets', {queueId, patientName: ' Zoe\u0308 ', persons: 2});
    expect(walkIn).toMatchObject({patientName: 'Zoë', ahead: 0, etaMinutes: 0});
    await join('😀'.repeat(40));
    const {ticket, device, path, view} = await join('Mia & Ben <Kind>');
    const forecast = {earliest: INSTANT, likely: INSTANT, latest: INSTANT, leaveAt: null};
    const fields = {queueId, state: 'waiting', ahead: 3, etaMinutes: 36, roomName: null, forecast};
    for (const shown of [ticket, await view()]) {
      expect(shown).toMatchObject({...fields, number: TEXT, rev: expect.any(Number)});
      expect(shown).not.toHaveProperty('patientName');
    }
    expect((await admin.get('/tickets')).items[2]).toMatchObject({...fields, id: ticket.id, rev: expect.any(Number)});
    expect(JSON.stringify([ticket, await admin.get('/tickets')])).not.toContain(device.deviceId);
    expect(await names()).toEqual(['Zoë', '😀'.repeat(40), 'Mia & Ben <Kind>']);
    expect((await server.nobody.get(`/practices/${code}`)).queues[0].length).toBe(4);
    await answers('409 active_ticket', device, 'POST', '/tickets', {queueId, patientName: 'A'});
    const sameDevice = server.patient(device.deviceId.toUpperCase());
    await answers('409 active_ticket', sameDevice, 'POST', '/tickets', {queueId, patientName: 'A'});
    const bad = [{patientName: ' '}, {patientName: 'x'.repeat(41)}, {persons: 0}, {persons: 5}, {travelMinutes: 181}];
    for (const more of [...bad, {travelMinutes: -1}, {patientName: 7}])
      await answers(400, server.patient(), 'POST', '/tickets', {queueId, patientName: 'A', ...more});

    for (const travelMinutes of [0, 180, 10])
      expect((await answers(200, device, 'PATCH', path, {travelMinutes})).forecast.leaveAt).toEqual(INSTANT);
    for (const body of [undefined, {}, {arrived: true}, {arrived: false}])
      await answers(200, device, 'PATCH', path, body);
    for (const body of [{state: 'called'}, {state: 'done'}, {beforeId: null}, {beforeId: walkIn.id}])
      await answers(403, device, 'PATCH', path, body);
    await answers(400, admin, 'PATCH', path, {state: 'asleep'});
    expect(await answers(200, admin, 'POST', callNext, {})).toMatchObject({id: walkIn.id, state: 'called'});
    expect(await view()).toMatchObject({ahead: 1, etaMinutes: 12});
    for (let twice = 0; twice < 2; twice++) await answers(200, device, 'PATCH', path, {state: 'left'});
    await answers(201, device, 'POST', '/tickets', {queueId, patientName: 'A', travelMinutes: 0, persons: 4});
  });

  test('every move between two states is made, changes nothing, or is 409', async () => {
    const {admin, join} = await practice();
    const allowed = {
      waiting: ['called', 'no_show', 'left'],
      called: ['in_room', 'done', 'no_show', 'left'],
      in_room: ['done'],
      done: [],
      no_show: [],
      left: [],
    };
    const wayTo = {waiting: [], in_room: ['called', 'in_room'], done: ['called', 'done']};
    for (const from of Object.keys(allowed))
      for (const to of Object.keys(allowed)) {
        const {device, path, view} = await join();
        const mover = (state: string) => (state === 'left' ? device : admin);
        for (const state of wayTo[from] ?? [from]) await mover(state).patch(path, {state});
        const goes = from === to || allowed[from].includes(to);
        await answers(goes ? 200 : 409, mover(to), 'PATCH', path, {state: to});
        expect((await view()).state).toBe(goes ? to : from);
      }
  });

  test('rooms follow calls, and the order follows beforeId', async () => {
    const {admin, join, names, callNext} = await practice();
    expect(await admin.get('/rooms')).toEqual({items: []});
    const room = await answers(201, admin, 'POST', '/rooms', {name: 'Raum 2'});
    expect(room).toMatchObject({id: TEXT, name: 'Raum 2', status: 'free'});
    const status = async () => (await admin.get('/rooms')).items[0].status;
    const [a, b, c, d] = [await join('A'), await join('B'), await join('C'), await join('D')];
    expect(await admin.patch(d.path, {beforeId: b.id})).toMatchObject({ahead: 1});
    await admin.patch(a.path, {beforeId: null});
    expect(await names()).toEqual(['D', 'B', 'C', 'A']);
    const lab = await admin.post('/queues', {name: 'Labor'});
    await answers(409, admin, 'PATCH', a.path, {beforeId: (await join('E', {queueId: lab.id})).id});

    expect(await admin.post(callNext, {roomId: room.id})).toMatchObject({
      id: d.id,
      roomName: 'Raum 2',
      patientName: 'D',
    });
    expect(await status()).toBe('busy');
    await admin.patch(d.path, {state: 'in_room'});
    await admin.patch(c.path, {state: 'called', roomId: room.id});
    expect([(await d.view()).state, (await c.view()).roomName]).toEqual(['done', 'Raum 2']);
    await admin.post(callNext, {roomId: room.id});
    expect((await c.view()).state).toBe('called');
    await admin.patch(c.path, {state: 'no_show'});
    expect(await status()).toBe('busy');
    await admin.patch(b.path, {state: 'done'});
    expect(await status()).toBe('free');
    expect(await admin.post(callNext)).toMatchObject({id: a.id, roomName: null});
    expect(await admin.patch(a.path, {state: 'in_room', roomId: room.id})).toMatchObject({roomName: 'Raum 2'});
    expect(await names()).toHaveLength(5);
  });

  test('the 201st in a queue is refused, unless reception adds it', async () => {
    const {admin, queueId, join, names} = await practice();
    for (let count = 0; count < 200; count++) await join();
    await answers('422 queue_full', server.patient(), 'POST', '/tickets', {queueId, patientName: 'A'});
    expect(await names()).toHaveLength(200);
    expect(await admin.post('/tickets', {queueId, patientName: 'A'})).toMatchObject({ahead: 200});
  });

  test('a replay gets the first answer, and keys are per caller', async () => {
    const {admin, queueId, callNext} = await practice();
    const key = {'idempotency-key': 'tap-1'};
    const devices = [server.patient(), server.patient()];
    const join = device => answers(201, device, 'POST', '/tickets', {queueId, patientName: 'A'}, key);
    const [first, again, other] = [await join(devices[0]), await join(devices[0]), await join(devices[1])];
    expect(again).toEqual(first);
    expect(other.id).not.toBe(first.id);
    const calls = await Promise.all([1, 2, 3, 4].map(() => admin.post(callNext, {}, key)));
    expect(calls.map(call => call.id)).toEqual(Array(4).fill(first.id));
  });
});

describe('messages and prescriptions', () => {
  test('a thread holds both sides in order, and reading it clears its count', async () => {
    const {admin, code} = await practice();
    const [device, path] = [server.patient(), `/practices/${code}/messages`];
    expect((await device.get(path)).items).toEqual([]);
    const sent = await answers(201, device, 'POST', path, {patientName: 'Олена', body: '<b>Hallo</b>\nzwei'});
    expect(sent).toMatchObject({id: TEXT, from: 'patient', body: '<b>Hallo</b>\nzwei', sentAt: INSTANT});
    await answers(201, device, 'POST', path, {patientName: 'Олена', body: '😀'.repeat(1000)});
    for (const body of ['', ' ', 'x'.repeat(1001)]) await answers(400, device, 'POST', path, {patientName: 'O', body});
    await answers(400, device, 'POST', path, {body: 'No name'});
    const {items} = await admin.get('/threads');
    expect(items).toMatchObject([{id: TEXT, patientName: 'Олена', unread: 2}]);
    const thread = `/threads/${items[0].id}/messages`;
    expect(await answers(201, admin, 'POST', thread, {body: 'Ja'})).toMatchObject({from: 'staff', sentAt: INSTANT});
    for (const list of [await admin.get(thread), await device.get(path)])
      expect(list.items.map(message => message.from)).toEqual(['patient', 'patient', 'staff']);
    expect((await admin.get('/threads')).items[0].unread).toBe(0);
    expect((await server.patient().get(path)).items).toEqual([]);
  });

  test('a request becomes ready or declined by its state alone', async () => {
    const {admin, id: practiceId} = await practice();
    const request = {practiceId, patientName: 'Ayşe Yılmaz', medication: 'Ibuprofen 400'};
    const device = server.patient();
    for (const more of [{medication: 'x'.repeat(201)}, {note: 'x'.repeat(501)}, {birthDate: '03/04/48'}])
      await answers(400, device, 'POST', '/prescriptions', {...request, ...more});
    for (const [state, birthDate] of [['ready'], ['declined', '14.3.1948'], ['ready', '1948-03-14']]) {
      const made = await answers(201, device, 'POST', '/prescriptions', {...request, birthDate});
      expect(made).toMatchObject({id: TEXT, state: 'open', medication: 'Ibuprofen 400'});
      const path = `/prescriptions/${made.id}`;
      for (let twice = 0; twice < 2; twice++)
        expect(await answers(200, admin, 'PATCH', path, {state})).toMatchObject({id: made.id, state});
      expect(await device.get(path)).toMatchObject({state, medication: 'Ibuprofen 400'});
      expect(await admin.get(path)).toMatchObject({state, patientName: 'Ayşe Yılmaz'});
    }
    expect((await admin.get('/prescriptions')).items).toHaveLength(3);
  });

  test('a push token is taken for "me" and for the own id only', async () => {
    const device = server.patient();
    for (const id of ['me', device.deviceId]) await answers(204, device, 'PUT', `/devices/${id}/push`, {token: 'abc'});
    await answers(404, device, 'PUT', `/devices/${randomUUID()}/push`, {token: 'abc'});
    await answers(400, device, 'PUT', '/devices/me/push', {});
    await answers(401, server.nobody, 'PUT', '/devices/me/push', {token: 'abc'});
  });
});

describe('slots', () => {
  test('a series is wall-clock time, skips holidays, and never overlaps', async () => {
    const {admin, queueId, series, free} = await practice();
    const mondays = {from: '2027-03-22', until: '2027-04-05', weekdays: [1], endTime: '08:20'};
    const made = await answers(201, admin, 'POST', '/slots/series', {queueId, ...SERIES, ...mondays});
    const slots = ['2027-03-22T07:00:00.000Z', '2027-04-05T06:00:00.000Z'].map(start => ({
      queueId,
      start,
      minutes: 15,
    }));
    expect(made.items).toMatchObject(slots);
    expect(await free('from=2027-03-22&until=2027-04-05')).toMatchObject(slots);
    expect(await free('')).toMatchObject(slots);
    await answers('409 slot_overlap', admin, 'POST', '/slots/series', {
      queueId,
      ...SERIES,
      ...mondays,
      includeHolidays: true,
    });
    const easterMonday = {...mondays, from: '2027-03-29', until: '2027-03-29', includeHolidays: true};
    expect(await series(easterMonday)).toHaveLength(1);
    const [onHoliday] = await free('from=2027-03-29&until=2027-03-29');
    await answers(201, server.patient(), 'POST', `/slots/${onHoliday.id}/book`, {name: 'A'});

    const night = day => ({
      from: day,
      until: day,
      weekdays: [7],
      startTime: '02:00',
      endTime: '03:00',
      minutes: 60,
      includeHolidays: true,
    });
    expect(await series(night('2027-10-31'))).toMatchObject([{start: '2027-10-31T00:00:00.000Z'}]);
    expect(await series({...night('2027-03-28'), endTime: '04:00'})).toMatchObject([
      {start: '2027-03-28T01:00:00.000Z'},
    ]);
    for (const more of [
      {until: '2027-02-01'},
      {endTime: '07:00'},
      {weekdays: []},
      {weekdays: [0]},
      {minutes: 0},
      {from: '2027-02-30'},
    ])
      await answers(400, admin, 'POST', '/slots/series', {queueId, ...SERIES, ...more});
    const huge = {
      until: '2028-02-01',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      startTime: '10:00',
      endTime: '20:00',
      minutes: 5,
    };
    await answers(422, admin, 'POST', '/slots/series', {queueId, ...SERIES, ...huge});
    expect(await free()).toEqual([]);
  });

  test('slots are bookable from now to 365 days ahead, in a list that is whole', async () => {
    const {series, free} = await practice();
    const year = {from: '2027-02-01', until: '2028-02-10', weekdays: [1, 2, 3, 4, 5, 6, 7], includeHolidays: true};
    const made = await series({...year, startTime: '12:00', endTime: '16:00'});
    const listed = await free('from=2027-01-01&until=2028-12-31');
    expect(listed.slice(0, 365 * 16).map(slot => slot.id)).toEqual(made.slice(0, 365 * 16).map(slot => slot.id));
    expect(listed.length).toBeLessThanOrEqual(366 * 16);
    await answers(422, server.patient(), 'POST', `/slots/${made.at(-1).id}/book`, {name: 'A'});
    await answers(201, server.patient(), 'POST', `/slots/${made[0].id}/book`, {name: 'A'});
  });

  test('one booking a slot, three a device, and each reminder once', async () => {
    const {admin, code, series, free} = await practice();
    const slots = await series();
    const book = (index: number) => `/slots/${slots[index].id}/book`;
    const [device, other] = [server.patient(), server.patient()];
    await answers(400, device, 'POST', book(0), {name: 'A', reason: 'x'.repeat(201)});
    await answers(201, device, 'POST', book(0), {name: 'Anna', reason: 'Husten'});
    expect((await answers('409 slot_taken', other, 'POST', book(0), {name: 'B'})).message).toBe('Slot just taken');

    await answers(400, admin, 'POST', '/workflows/run', {trigger: 'never'});
    for (let twice = 0; twice < 2; twice++)
      await answers(204, admin, 'POST', '/workflows/run', {trigger: 'slot_tomorrow'});
    const cards = async () => (await device.get(`/practices/${code}/cards`)).items;
    await eventually(async () => (await cards()).length >= 2, 'both reminders');
    expect((await cards()).map(card => card.trigger).sort()).toEqual(['slot_booked', 'slot_tomorrow']);
    const reminder = {id: TEXT, type: 'reminder', kind: 'insurance_card_and_referral', createdAt: INSTANT};
    expect(await cards()).toMatchObject([reminder, reminder]);

    for (const index of [1, 2]) await answers(201, device, 'POST', book(index), {name: 'Anna', reason: ''});
    await answers('429 booking_limit', device, 'POST', book(3), {name: 'Anna'});
    for (const index of [3, 4, 5, 6]) await answers(201, admin, 'POST', book(index), {name: 'Caller'});
    await answers(204, device, 'DELETE', `/slots/${slots[0].id}/booking`);
    await answers(204, admin, 'DELETE', `/slots/${slots[1].id}/booking`);
    expect((await free()).map(slot => slot.id)).toEqual([0, 1, 7].map(index => slots[index].id));
    await answers(201, other, 'POST', book(1), {name: 'B'});
    for (const index of [0, 7]) await answers(201, device, 'POST', book(index), {name: 'Anna'});
  });
});

describe('the socket and the server', () => {
  test("a ticket's topic carries the patient's view, at once and on each change", async () => {
    const {admin, join, callNext} = await practice();
    await join();
    const {device, id, view} = await join();
    const topic = `tickets/${id}`;
    const [own, staff] = [await device.watch(topic), await admin.watch(topic)];
    const rev = expect.any(Number);
    expect(own.messages[0]).toMatchObject({topic, rev, view: {...(await view()), rev, forecast: {}}});
    await admin.post(callNext);
    await own.until(ticket => ticket.ahead === 0);
    await admin.post(callNext);
    for (const watcher of [own, staff]) await watcher.until(ticket => ticket.state === 'called');
    const revs = own.messages.map(message => message.rev);
    expect(revs).toEqual([...new Set(revs)].sort((a, b) => a - b));
    for (const [caller, refused] of [
      [server.patient(), topic],
      [device, 'nonsense'],
      [device, 'tickets'],
    ] as const)
      expect((await caller.watch(refused)).messages).toMatchObject([{topic: refused, error: expect.anything()}]);
  });

  test('an identified socket may stay open with no topic', async () => {
    const {device, id} = await (await practice()).join();
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
    await once(socket, 'open');
    socket.send(JSON.stringify({deviceId: device.deviceId}));
    socket.ping();
    await once(socket, 'pong');
    server.advance(10 * 60_000);
    socket.send(JSON.stringify({subscribe: `tickets/${id}`}));
    expect(JSON.parse(String((await once(socket, 'message'))[0]))).toMatchObject({view: {id}});
    socket.close();
  });

  test('it describes its routes, listens on loopback, and keeps its key private', async () => {
    const {paths} = await server.nobody.get('/openapi.json');
    const fixed = `/health /auth/code /auth/verify /practices /practices/{code} /queues /queues/{id} /queues/{id}/call-next
      /rooms /tickets /tickets/{id} /practices/{code}/messages /threads /threads/{id}/messages /prescriptions
      /prescriptions/{id} /slots/series /practices/{code}/slots /slots/{id}/book /slots/{id}/booking /workflows
      /workflows/run /practices/{code}/cards /devices/{deviceId}/push`;
    expect(fixed.split(/\s+/).filter(path => !paths[path])).toEqual([]);
    expect(new URL(server.url).hostname).toBe('127.0.0.1');
    expect(statSync(server.env.MASTER_KEY_FILE).mode & 0o777).toBe(0o600);
  });
});
