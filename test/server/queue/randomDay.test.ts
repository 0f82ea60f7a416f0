import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MINUTE} from '../../../src/common/domain/time';
import {openWaitingRoom} from '../../support/waitingRoom';

const ACTIVE = ['waiting', 'called', 'in_room'];
const KINDS = [
  'join',
  'join',
  'walkIn',
  'walkIn',
  'callNext',
  'callNext',
  'state',
  'state',
  'room',
  'reorder',
  'urgent',
  'back',
  'move',
  'moveAll',
  'leave',
  'letOneAhead',
  'undo',
  'undo',
  'wait',
] as const;
const step = fc.record({kind: fc.constantFrom(...KINDS), a: fc.nat(999), b: fc.nat(999)});

const pick = <Item>(items: readonly Item[], index: number) => items[index % items.length];
const waitingIn = (tickets, queueId: string) =>
  tickets.filter(each => each.queueId === queueId && each.state === 'waiting');
const idsOf = tickets => tickets.map(({id}) => id);

test.each([1, 2, 3])('order, ahead and rooms stay consistent through random day %i', {timeout: 120_000}, async seed => {
  const {server, id: practiceId, admin, queueId, addQueue, addRoom} = await openWaitingRoom();
  const queues = [queueId, await addQueue('Labor')];
  const rooms = [await addRoom('Raum 1'), await addRoom('Raum 2'), null];
  const devices = Array.from({length: 6}, () => server.patient());
  const owners = new Map<string, (typeof devices)[number]>();
  const undoIds: string[] = [];
  const succeeded = new Set<string>();
  let tickets = [];

  for (const {kind, a, b} of fc.sample(step, {seed, numRuns: 250, unbiased: true})) {
    const active = tickets.filter(({state}) => ACTIVE.includes(state));
    const target = pick(kind === 'back' ? tickets : active, a) ?? {id: 'none'};
    const path = `/tickets/${target.id}`;
    const owner = owners.get(target.id) ?? devices[0];
    const newcomer = {queueId: pick(queues, b), patientName: 'Anna', persons: 1 + (a % 4)};
    const beforeId = pick([...idsOf(waitingIn(tickets, target.queueId)), null], b);
    const {status, body} = await {
      join: () => pick(devices, a).request('POST', '/tickets', newcomer),
      walkIn: () => admin.request('POST', '/tickets', newcomer),
      callNext: () => admin.request('POST', `/queues/${pick(queues, a)}/call-next`, {roomId: pick(rooms, b)}),
      state: () => admin.request('PATCH', path, {state: pick(['called', 'in_room', 'done', 'no_show'], b)}),
      room: () => admin.request('PATCH', path, {roomId: pick(rooms, b)}),
      reorder: () => admin.request('PATCH', path, {beforeId}),
      urgent: () => admin.request('PATCH', path, {urgent: !target.urgent}),
      back: () => admin.request('POST', `${path}/back-to-waiting`),
      move: () => admin.request('POST', `${path}/move`, {queueId: pick(queues, b)}),
      moveAll: () => admin.request('POST', `/queues/${pick(queues, a)}/move`, {queueId: pick(queues, a + 1)}),
      leave: () => owner.request('PATCH', path, {state: 'left'}),
      letOneAhead: () => owner.request('POST', `${path}/let-one-ahead`),
      undo: () => admin.request('POST', `/undo/${pick(undoIds.slice(-4), a)}`),
      wait: () => (server.clock.advance((a % 8) * MINUTE), admin.request('GET', '/queues')),
    }[kind]();
    expect([200, 201, 204, 404, 409]).toContain(status);
    if (body.undoId) undoIds.push(body.undoId);
    if (kind === 'join' && status === 201) owners.set(body.id, pick(devices, a));

    const before = tickets;
    tickets = (await admin.get('/tickets')).items;
    const orderOf = (list, leaveOut?: string) =>
      queues.map(id => idsOf(waitingIn(list, id)).filter(each => each !== leaveOut));
    if (status >= 400) expect(orderOf(tickets)).toEqual(orderOf(before));
    else {
      succeeded.add(kind);
      // An action on one ticket never shuffles the others.
      if (body.id) expect(orderOf(tickets, body.id)).toEqual(orderOf(before, body.id));
      const line = idsOf(waitingIn(tickets, body.queueId));
      if (kind === 'callNext') expect(body.id).toBe(waitingIn(before, body.queueId)[0].id);
      if (kind === 'join' || kind === 'walkIn') expect(line.at(-1)).toBe(body.id);
      if (kind === 'reorder' && beforeId !== body.id) expect(line[line.indexOf(body.id) + 1] ?? null).toBe(beforeId);
    }

    const board = await admin.get('/board');
    for (const queue of board.queues) {
      expect(idsOf(queue.waiting)).toEqual(idsOf(waitingIn(tickets, queue.id)));
      let persons = 0;
      for (const ticket of waitingIn(tickets, queue.id)) {
        expect(ticket.ahead).toBe(persons);
        persons += ticket.persons;
      }
      expect(queue.length).toBe(persons);
    }
    for (const room of board.rooms) {
      const used = tickets.some(({roomId, state}) => roomId === room.id && ACTIVE.includes(state));
      expect(room.status).toBe(used ? 'busy' : 'free');
    }
    expect(new Set(tickets.map(({number}) => number)).size).toBe(tickets.length);
    const holders = tickets
      .filter(({id, state}) => owners.has(id) && ACTIVE.includes(state))
      .map(({id}) => owners.get(id));
    expect(new Set(holders).size).toBe(holders.length);
  }

  expect(succeeded.size).toBeGreaterThanOrEqual(new Set(KINDS).size - 1);
  // This forgets what was kept in memory, so this compares it with what was written.
  await server.services.store.write(practiceId, async scope => scope.touch('tickets'));
  const stored = (await admin.get('/tickets')).items;
  const facts = ({id, state, queueId: queue, ahead, roomId, urgent, calledAt}) => [
    id,
    state,
    queue,
    ahead,
    roomId,
    urgent,
    calledAt,
  ];
  expect(stored.map(facts)).toEqual(tickets.map(facts));
  for (const {id, state, ahead} of stored.filter(ticket => owners.has(ticket.id))) {
    expect(await owners.get(id).get(`/tickets/${id}`)).toMatchObject({state, ahead});
  }
});
