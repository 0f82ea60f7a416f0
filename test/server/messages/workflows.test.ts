import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {TRIGGERS} from '#common/contract/cards';
import {LIMITS} from '#common/domain/limits';
import {clientOf} from '#test/support/client';
import {secondServer} from '#test/support/onBothDatabases';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

const TOMORROW = {from: '2027-02-02', until: '2027-02-02', weekdays: [2], startTime: '14:00', endTime: '14:15'};
const FORM = {title: 'Anamnese', fields: [{key: 'allergies', label: 'Allergien?', type: 'text'}]};
const SLOT = {start: '2027-02-02T13:00:00.000Z', end: '2027-02-02T13:15:00.000Z'};

async function openWorkflows({keepDefaults = false} = {}) {
  const room = await openWaitingRoom();
  const {server, admin, code} = room;
  const rules = async () => (await admin.get('/workflows')).items;
  if (!keepDefaults) for (const {id} of await rules()) await admin.delete(`/workflows/${id}`);
  const patient = server.patient();

  async function book(queueId = room.queueId) {
    const [slot] = (await admin.post('/slots/series', {...TOMORROW, queueId, minutes: 15})).items;
    await patient.post(`/slots/${slot.id}/book`, {name: 'Anna'});
    return slot;
  }
  const run = () => admin.post('/workflows/run', {trigger: 'slot_tomorrow'});
  const received = async (what: 'cards' | 'messages') => {
    await server.drainOutbox();
    return (await patient.get(`/practices/${code}/${what}`)).items;
  };
  return {
    ...room,
    patient,
    rules,
    book,
    run,
    addForm: (published = true) => admin.post('/forms', {...FORM, published}),
    addRule: (rule = {}) =>
      admin.post('/workflows', {trigger: 'ticket_created', action: 'send_chat', payload: 'Willkommen', ...rule}),
    /** Raises each of the four triggers once. */
    async visit(queueId = room.queueId) {
      await room.join('Anna', {queueId}, patient);
      await room.callNext(undefined, queueId);
      await book(queueId);
      await run();
    },
    cards: () => received('cards'),
    messages: () => received('messages'),
  };
}

test('a new practice reminds of the card on joining, and of card and referral for a booking', async () => {
  const {rules, visit, cards} = await openWorkflows({keepDefaults: true});
  const expected = [
    ['ticket_created', 'insurance_card'],
    ['slot_booked', 'insurance_card_and_referral'],
    ['slot_tomorrow', 'insurance_card_and_referral'],
  ];
  expect(await rules()).toMatchObject(
    expected.map(([trigger, payload]) => ({
      trigger,
      payload,
      action: 'send_reminder',
      enabled: true,
      conditionQueueId: null,
    })),
  );
  await visit();
  expect((await cards()).map(({trigger, kind}) => [trigger, kind]).sort()).toEqual(expected.sort());
});

describe.each(TRIGGERS)('%s', trigger => {
  const ofBooking = trigger.startsWith('slot_') ? {at: SLOT.start, expiresAt: SLOT.end} : {};

  test('sends a reminder', async () => {
    const {addRule, visit, cards} = await openWorkflows();
    await addRule({trigger, action: 'send_reminder', payload: 'insurance_card'});
    await visit();
    expect(await cards()).toMatchObject([{type: 'reminder', kind: 'insurance_card', trigger, ...ofBooking}]);
  });

  test('sends a chat message, which is nothing unread for staff', async () => {
    const {admin, addRule, visit, messages} = await openWorkflows();
    await addRule({trigger, payload: 'Bitte {{name}} & <b>nüchtern</b>'});
    await visit();
    expect(await messages()).toMatchObject([
      {from: 'staff', automatic: true, body: 'Bitte {{name}} & <b>nüchtern</b>'},
    ]);
    expect((await admin.get('/threads')).items).toMatchObject([{automatic: true, unread: 0}]);
  });

  test('sends a form', async () => {
    const {addForm, addRule, visit, cards} = await openWorkflows();
    const form = await addForm();
    await addRule({trigger, action: 'send_form', payload: form.id});
    await visit();
    expect(await cards()).toMatchObject([{type: 'form', refId: form.id, text: 'Anamnese', trigger, ...ofBooking}]);
  });

  test('heeds the queue and the switch', async () => {
    const {queueId, addQueue, addRule, visit, messages} = await openWorkflows();
    const lab = await addQueue('Labor');
    await addRule({trigger, conditionQueueId: lab, payload: 'Labor'});
    await addRule({trigger, conditionQueueId: queueId, payload: 'Sprechstunde'});
    await addRule({trigger, enabled: false, payload: 'Aus'});
    await addRule({trigger, payload: 'Alle'});
    await visit(lab);
    expect((await messages()).map(message => message.body)).toEqual(['Labor', 'Alle']);
  });
});

/** One device books for each name, from ten minutes ahead, and a rule invites each to one form. */
async function invitedFamily(trigger: string, names: string[]) {
  const practice = await openWorkflows();
  const {admin, patient, queueId, addForm, addRule, cards} = practice;
  const form = await addForm();
  await addRule({trigger, action: 'send_form', payload: form.id});
  const series = {from: '2027-02-01', until: '2027-02-01', weekdays: [1], startTime: '09:10', endTime: '09:40'};
  const slots = (await admin.post('/slots/series', {...series, queueId, minutes: 10})).items;
  for (const name of names) {
    const {id} = await patient.post(`/slots/${slots.shift().id}/book`, {name});
    if (trigger === 'ticket_created') await admin.post(`/bookings/${id}/check-in`, {});
    await cards();
  }
  return {
    ...practice,
    invited: async () => (await cards()).map(({person}) => person).sort(),
    send: (patientName: string) => patient.post(`/forms/${form.id}/submissions`, {patientName, answers: {}}),
  };
}

test.each(['slot_booked', 'ticket_created'])(
  'after %s each sibling has an invitation, which only a form in their name settles',
  async trigger => {
    const {cards, invited, send} = await invitedFamily(trigger, ['Mia Berg', 'Ben Berg']);
    expect((await cards()).flatMap(Object.keys)).not.toContain('invitee');
    for (const nobodys of ['Frau Berg', 'Berg']) await send(nobodys);
    expect(await invited()).toEqual(['Ben Berg', 'Mia Berg']);
    await send('mia');
    await send('Mia Berg');
    expect(await cards()).toMatchObject([{person: 'Ben Berg'}]);
    expect((await cards())[0].bookingId).toBeUndefined();
    await send('Ben Berg');
    expect(await invited()).toEqual([]);
  },
);

test("a walk-in's invitation names nobody, so any name but a sibling's settles it", async () => {
  const {patient, queueId, addRule, cards, invited, send} = await invitedFamily('slot_booked', ['Mia Berg']);
  await addRule({trigger: 'ticket_created', action: 'send_form', payload: (await cards())[0].refId});
  await patient.post('/tickets', {queueId, patientName: 'Fr. Berg'});
  expect(await invited()).toEqual(['Mia Berg', undefined]);
  await send('Anna Berg');
  expect(await invited()).toEqual(['Mia Berg']);
});

test("putting an invitation away takes that person's others, and leaves a sibling's", async () => {
  const {patient, code, cards, invited} = await invitedFamily('slot_booked', ['Ben Berg', 'Mia Berg', 'Ben Berg']);
  const shown = await cards();
  expect(shown).toMatchObject([{person: 'Mia Berg'}, {person: 'Ben Berg'}]);
  await patient.delete(`/practices/${code}/cards/${shown[1].id}`);
  expect(await invited()).toEqual(['Mia Berg']);
});

test("a cancellation leaves the invitation of a sibling's appointment at the same time", async () => {
  const {patient, addQueue, addForm, addRule, book, cards} = await openWorkflows();
  await addRule({trigger: 'slot_booked', action: 'send_form', payload: (await addForm()).id});
  const slots = [await book(), await book(await addQueue('Labor'))];
  for (const [cancelled, {id}] of slots.entries()) {
    expect(await cards(), `${cancelled} cancelled`).toHaveLength(1);
    await patient.delete(`/slots/${id}/booking`);
  }
  expect(await cards()).toEqual([]);
});

test('with chat off, a message arrives as a notice', async () => {
  const {admin, addRule, visit, cards, messages} = await openWorkflows();
  await addRule();
  await admin.patch('/practice', {chatEnabled: false});
  await visit();
  expect(await cards()).toMatchObject([{type: 'notice', text: 'Willkommen', trigger: 'ticket_created'}]);
  expect(await messages()).toEqual([]);
});

test("tomorrow's reminder goes once per rule and booking, however often it is run", async () => {
  const {server, addRule, book, run, messages} = await openWorkflows();
  await addRule({trigger: 'slot_tomorrow', payload: 'Erste'});
  await book();
  server.clock.set('2027-02-01T16:00:30Z');
  await server.catchUp();
  await server.restart();
  await run();
  await server.catchUp();
  expect(await messages()).toMatchObject([{body: 'Erste'}]);

  await addRule({trigger: 'slot_tomorrow', payload: 'Später angelegt'});
  await server.catchUp();
  expect(await messages()).toMatchObject([{body: 'Erste'}, {body: 'Später angelegt'}]);
});

test('two servers fire each rule once per event', async () => {
  const {server, code, queueId, addRule} = await openWorkflows();
  await addRule();
  const servers = [server, await secondServer(server)];
  const devices = Array.from({length: 12}, (_, index) => clientOf(servers[index % 2].url, {deviceId: randomUUID()}));
  await Promise.all(devices.map(device => device.post('/tickets', {queueId, patientName: 'Anna'})));
  await Promise.all(servers.map(one => one.drainOutbox()));
  for (const device of devices) expect((await device.get(`/practices/${code}/messages`)).items).toHaveLength(1);
});

test('an event whose rules failed halfway is taken up after a restart, and nothing is sent twice', async () => {
  const {server, patient, addRule, join, cards, messages} = await openWorkflows();
  await addRule({action: 'send_reminder', payload: 'insurance_card'});
  await addRule();
  const rename = (from: string, to: string) =>
    server.services.database.db.schema.alterTable(from).renameTo(to).execute();
  await server.catchUp();
  await rename('threads', 'outOfReach');
  await join('Anna', {}, patient);
  expect(await cards()).toEqual([]);

  await rename('outOfReach', 'threads');
  await server.restart();
  server.clock.advance(600_000);
  expect([(await cards()).length, (await messages()).length]).toEqual([1, 1]);
});

test('a walk-in without a phone gets nothing', async () => {
  const {server, admin, addRule, walkIns, callNext} = await openWorkflows();
  await addRule({trigger: 'ticket_called'});
  await walkIns('Ohne Handy');
  await callNext();
  await server.drainOutbox();
  expect((await admin.get('/threads')).items).toEqual([]);
  expect(
    await server.services.database.db.selectFrom('outbox').select('id').where('consumer', '=', 'workflows').execute(),
  ).toEqual([]);
});

test('deleting a queue switches its rules off and says why, until they name another', async () => {
  const {admin, queueId, addQueue, addRule, rules} = await openWorkflows();
  const lab = await addQueue('Labor');
  const path = `/workflows/${(await addRule({conditionQueueId: lab})).id}`;
  await addRule();
  await admin.delete(`/queues/${lab}`);
  expect(await rules()).toMatchObject([{enabled: false, disabledBecause: 'queue_deleted'}, {enabled: true}]);

  expect(await outcome(admin.request('PATCH', path, {enabled: true}))).toBe('404 not_found');
  expect(await admin.patch(path, {enabled: false})).toMatchObject({disabledBecause: 'queue_deleted'});
  expect(await admin.patch(path, {enabled: true, conditionQueueId: queueId})).toMatchObject({
    enabled: true,
    disabledBecause: null,
  });
});

test('only a published form is sent, and deleting it switches its rules off', async () => {
  const {admin, addForm, addRule, rules, visit, cards} = await openWorkflows();
  const ruleFor = ({id}) => ({trigger: 'ticket_created', action: 'send_form', payload: id});
  expect(await outcome(admin.request('POST', '/workflows', ruleFor(await addForm(false))))).toBe('404 not_found');

  const form = await addForm();
  await addRule(ruleFor(form));
  await admin.patch(`/forms/${form.id}`, {published: false});
  await visit();
  expect(await cards()).toEqual([]);
  await admin.delete(`/forms/${form.id}`);
  expect(await rules()).toMatchObject([{enabled: false, disabledBecause: 'form_deleted'}]);
});

test("a payload must fit its action, and a rule may name only the practice's own things", async () => {
  const {server, admin, addRule} = await openWorkflows();
  const other = await server.createPractice();
  const add = rule => outcome(admin.request('POST', '/workflows', {trigger: 'ticket_created', ...rule}));
  expect(await add({action: 'send_reminder', payload: 'leave_now'})).toBe('400 invalid_input');
  expect(await add({action: 'send_chat', payload: ' '})).toBe('400 invalid_input');
  expect(await add({action: 'send_chat', payload: 'Hallo', conditionQueueId: other.queueId})).toBe('404 not_found');

  const foreignForm = await other.admin.post('/forms', {...FORM, published: true});
  expect(await add({action: 'send_form', payload: foreignForm.id})).toBe('404 not_found');

  const path = `/workflows/${(await addRule()).id}`;
  expect(await outcome(admin.request('PATCH', path, {action: 'send_reminder'}))).toBe('400 invalid_input');
  expect(await outcome(other.admin.request('PATCH', path, {enabled: false}))).toBe('404 not_found');
  expect(await outcome(other.admin.request('DELETE', path))).toBe('404 not_found');
});

test('the limit of 50 workflows holds under concurrent requests', async () => {
  const {admin, rules} = await openWorkflows();
  const rule = {trigger: 'ticket_called', action: 'send_chat', payload: 'Hallo'};
  const adding = Array.from({length: LIMITS.workflows + 3}, () => outcome(admin.request('POST', '/workflows', rule)));
  expect((await Promise.all(adding)).filter(answer => answer === '422 workflow_limit')).toHaveLength(3);
  expect(await rules()).toHaveLength(LIMITS.workflows);
});
