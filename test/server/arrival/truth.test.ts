// Random mornings: whatever desk and patients do, nothing that a patient reads contradicts their ticket.
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {adviceFor, headlineFor, isAdvice} from '#common/domain/queue/waitAdvice';
import {MINUTE} from '#common/domain/time';
import {openWaitingRoom} from '#test/support/waitingRoom';

const ASSUMED_JOURNEY = 15;
const ENDINGS = ['removed', 'queue_cleared', 'day_closed', 'day_ended'];

/** Two queues, three patients at home, and a rule of each kind. */
async function openMorning(withHours: boolean) {
  const room = await openWaitingRoom();
  const {server, admin, queueId} = room;
  const queueIds = [queueId, (await admin.post('/queues', {name: 'Dr. Lang', avgMinutes: 30})).id];
  const hours = [
    {weekday: 1, from: '09:00', until: '11:00'},
    {weekday: 1, from: '13:30', until: '14:30'},
  ];
  if (withHours) await admin.patch(`/queues/${queueId}`, {hours, autoClose: false});
  const fields = [{key: 'allergies', label: 'Allergien?', type: 'text'}];
  const form = await admin.post('/forms', {title: 'Anamnese', fields, published: true});
  await admin.post('/workflows', {trigger: 'ticket_created', action: 'send_form', payload: form.id});
  await admin.post('/workflows', {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte kommen'});
  await admin.post('/tickets', {queueId: queueIds[1], patientName: 'Familie Weiß', persons: 3});
  const patients = [];
  for (const travelMinutes of [20, null, 5]) {
    const device = server.patient();
    const {id} = await device.post('/tickets', {queueId, patientName: 'Anna', travelMinutes});
    patients.push({device, ticketIds: [id], path: `/tickets/${id}`, moves: 0});
  }
  return {...room, queueIds, patients, undoIds: [], movedAt: new Map()};
}

const inMinutes = ({server}, minutes: number) => new Date(server.clock.now() + minutes * MINUTE).toISOString();

/** `n` picks among an action's variants. A refusal is as good an outcome as any. */
const pick = (n: number, ...values) => values[n % values.length];
const DESK = {
  callNext: ({queueId}) => ['POST', `/queues/${queueId}/call-next`],
  walkIn: ({queueId, n}) => ['POST', '/tickets', {queueId, patientName: 'Ben', persons: pick(n, 1, 4)}],
  pause: ({queueId, n, room}) => ['POST', `/queues/${queueId}/pause`, {until: inMinutes(room, pick(n, 8, 30, 90))}],
  resume: ({queueId}) => ['POST', `/queues/${queueId}/pause`, {until: null}],
  rename: ({queueId, n}) => ['PATCH', `/queues/${queueId}`, {name: `Queue ${n}`}],
  move: ({path, queueId}) => ['POST', `${path}/move`, {queueId}],
  urgent: ({path, n}) => ['PATCH', path, {urgent: pick(n, true, true, false)}],
  state: ({path, n}) => ['PATCH', path, {state: pick(n, 'called', 'in_room', 'done', 'no_show')}],
  back: ({path}) => ['POST', `${path}/back-to-waiting`],
  sendAway: ({path, queueId, n}) => ['POST', pick(n, `${path}/remove`, `${path}/remove`, `/queues/${queueId}/clear`)],
  undo: ({room}) => ['POST', `/undo/${room.undoIds.pop()}`],
};
const PATIENT = {
  join: ({queueId, n}) => ['POST', '/tickets', {queueId, patientName: 'Anna', travelMinutes: pick(n, null, 10, 45)}],
  travel: ({path, n}) => ['PATCH', path, {travelMinutes: pick(n, null, 2, 15, 150)}],
  presence: ({path, n}) => ['PATCH', path, {presence: pick(n, 'on_way', 'home', 'on_way', 'home', 'here')}],
  party: ({path, n}) => ['PATCH', path, {persons: pick(n, 1, 4)}],
  letOneAhead: ({path}) => ['POST', `${path}/let-one-ahead`],
  leave: ({path}) => ['PATCH', path, {state: 'left'}],
};
const OFTEN = ['wait', 'wait', 'wait', 'pause', 'presence', 'back', 'undo'];

const step = fc.record({
  action: fc.constantFrom(...Object.keys(DESK), ...Object.keys(PATIENT), ...OFTEN),
  patient: fc.nat(2),
  queue: fc.constantFrom(0, 0, 1),
  n: fc.nat(59),
});

async function play(room, {action, queue, n, ...chosen}) {
  const {server, admin} = room;
  // Each step starts a minute, so that all its answers come from one forecast.
  const minutes = action === 'wait' ? pick(n, 3, 12, 25, 70) : 1;
  server.clock.set((Math.floor(server.clock.now() / MINUTE) + minutes) * MINUTE);
  if (action === 'wait') return;
  const patient = room.patients[chosen.patient];
  const request = (DESK[action] ?? PATIENT[action])({room, n, path: patient.path, queueId: room.queueIds[queue]});
  const {status, body} = await (action in DESK ? admin : patient.device).request(...request);
  expect(status).toBeLessThan(500);
  if (action === 'move' && status === 200) {
    room.movedAt.set(body.id, {queueId: body.queueId, at: server.clock.now()});
    patient.moves++;
  }
  if (body?.undoId) room.undoIds.push(body.undoId);
  if (action === 'join' && status === 201) patient.ticketIds.push(body.id);
}

/** All that a patient's screens are made of. */
async function readingOf({code}, patient) {
  const {device, ticketIds} = patient;
  const tickets = await Promise.all(ticketIds.map(id => device.get(`/tickets/${id}`)));
  const {items: cards} = await device.get(`/practices/${code}/cards`);
  // The server's own timers may have written in between.
  if ((await device.get(patient.path)).rev !== tickets[0].rev) return readingOf({code}, patient);
  const active = tickets.find(({state}) => ['waiting', 'called', 'in_room'].includes(state));
  patient.path = `/tickets/${(active ?? tickets.at(-1)).id}`;
  return {tickets, active, cards};
}

function checkNotices({tickets, active, cards}) {
  for (const {kind, refId, text} of cards) {
    const ticket = tickets.find(({id}) => id === refId);
    if (ENDINGS.includes(kind)) expect([ticket.endReason, active]).toEqual([kind, undefined]);
    if (kind === 'moved_queue') expect([refId, text]).toEqual([active?.id, active?.queueName]);
    if (kind === 'insurance_card') expect(refId).toBe(active?.id);
    if (kind === 'fill_in') expect(active ?? tickets.find(({state}) => state === 'done')).toBeDefined();
    if (isAdvice(kind)) expect([refId, 'waiting']).toEqual([active?.id, active?.state]);
  }
  const kinds = cards.map(({kind}) => (isAdvice(kind) ? 'advice' : kind));
  expect(kinds).toEqual([...new Set(kinds)]);
}

function checkHeadline(ticket, minutesUntil) {
  const {waitMinutes, etaMinutes, forecast, pausedUntil} = ticket;
  expect([etaMinutes, Math.max(1, Math.ceil(minutesUntil(forecast.likely)))]).toContain(waitMinutes);
  if (pausedUntil) expect(waitMinutes).toBeGreaterThanOrEqual(minutesUntil(pausedUntil) - 11);
  const {minutes, turnAt} = headlineFor(ticket, forecast);
  expect(minutes).toBe(forecast.vague ? null : waitMinutes);
  if (ticket.calling) expect(turnAt).toBe(minutes > 60 ? forecast.likely : null);
}

/** `silentMinutes` is how long nobody has been called: a silent queue keeps the time that it last gave. */
function checkAdvice(ticket, card, {now, minutesUntil, silentMinutes}) {
  const {forecast, travelMinutes, pausedUntil} = ticket;
  const advice = adviceFor(ticket, now);
  const journey = travelMinutes ?? ASSUMED_JOURNEY;
  if (ticket.presence === 'home' && ticket.alertedAt) expect(advice.kind).toBe('leaveNow');
  if (advice.kind === 'leaveNow') {
    expect([ticket.calling, forecast.vague]).toEqual([true, false]);
    if (pausedUntil) expect(minutesUntil(pausedUntil) - journey).toBeLessThanOrEqual(11);
    if (ticket.startsAt) expect(minutesUntil(ticket.startsAt) - journey).toBeLessThanOrEqual(41);
    expect(minutesUntil(forecast.earliest) - journey).toBeLessThanOrEqual(41 + silentMinutes);
  }
  if (card?.kind === 'leave_now') expect(advice.kind).toBe('leaveNow');
  if (card?.kind === 'leave_later') {
    expect(card.at ? ['leaveAt', 'beThereBy'] : ['hold', 'noTelling']).toContain(advice.kind);
    if (advice.kind === 'leaveAt') expect(card.at).toBe(forecast.leaveAt);
  }
  if (card?.kind === 'leave_now' || (card?.kind === 'leave_later' && card.at)) {
    expect(card.minutes).toBe(travelMinutes === null ? ASSUMED_JOURNEY : undefined);
  }
  expect(card?.kind === 'delayed').toBe(advice.kind === 'delayed');
  if (card?.kind === 'delayed') expect(card.at).toBe(forecast.vague ? undefined : forecast.likely);
  return advice;
}

async function check(room, seen: Set<string>, {settled}) {
  const now = room.server.clock.now();
  const minutesUntil = (instant: string) => (Date.parse(instant) - now) / MINUTE;
  const {items: today} = await room.admin.get('/tickets');
  for (const patient of room.patients) {
    const reading = await readingOf(room, patient);
    const {active: ticket, cards} = reading;
    checkNotices(reading);
    for (const {kind} of cards) seen.add(kind);
    if (ticket?.state !== 'waiting') continue;
    checkHeadline(ticket, minutesUntil);
    const queue = today.filter(({queueId}) => queueId === ticket.queueId);
    const calls = queue.flatMap(({calledAt}) => (calledAt ? -minutesUntil(calledAt) : []));
    const moved = room.movedAt.get(ticket.id);
    const inQueueSince = moved?.queueId === ticket.queueId ? moved.at : Date.parse(ticket.createdAt);
    const silentMinutes = Math.min(...calls, (now - inQueueSince) / MINUTE);
    const card = cards.find(({kind}) => isAdvice(kind));
    const advice = checkAdvice(ticket, card, {now, minutesUntil, silentMinutes});
    seen.add(advice.kind);
    if (settled && advice.kind === 'leaveNow') expect(card?.kind).toBe('leave_now');
  }
}

/** The rule's message is there once for each call that was not taken back. A move leaves the earlier call's. */
async function checkMessages({code, patients}) {
  for (const {device, ticketIds, moves} of patients) {
    const tickets = await Promise.all(ticketIds.map(id => device.get(`/tickets/${id}`)));
    const {items: messages} = await device.get(`/practices/${code}/messages`);
    const calls = tickets.filter(({calledAt}) => calledAt).length;
    expect(messages.length).toBeGreaterThanOrEqual(calls);
    expect(messages.length).toBeLessThanOrEqual(calls + moves);
  }
}

test('no card, alert or headline contradicts the ticket and its forecast', async () => {
  const seen = new Set<string>();
  const morning = fc.array(step, {minLength: 30, maxLength: 30});
  await fc.assert(
    fc.asyncProperty(fc.boolean(), morning, async (withHours, steps) => {
      const room = await openMorning(withHours);
      for (const each of steps) {
        await play(room, each);
        // Before the jobs have run as well: what a patient reads must not wait for them.
        await check(room, seen, {settled: false});
        await room.server.catchUp();
        await check(room, seen, {settled: true});
      }
      await checkMessages(room);
      await room.server.stop();
    }),
    {seed: Number(process.env.SEED ?? 15), numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true},
  );
  const reached = ['leave_now', 'leave_later', 'delayed', 'leaveAt', 'beThereBy', 'moved_queue', 'removed', 'fill_in'];
  expect([...seen]).toEqual(expect.arrayContaining(reached));
});
