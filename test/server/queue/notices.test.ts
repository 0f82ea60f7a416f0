import {expect, test} from 'vitest';
import {openWaitingRoom} from '#test/support/waitingRoom';

const FORM = {title: 'Anamnese', fields: [{key: 'allergies', label: 'Allergien?', type: 'text'}], published: true};

async function annaWaits(...rules: object[]) {
  const room = await openWaitingRoom();
  const {server, admin, code} = room;
  const form = await admin.post('/forms', FORM);
  for (const rule of rules) await admin.post('/workflows', {payload: form.id, ...rule});
  const anna = await room.join('Anna');
  async function received(what: 'cards' | 'messages') {
    await server.drainOutbox();
    return (await anna.device.get(`/practices/${code}/${what}`)).items;
  }
  return {
    ...room,
    anna,
    form,
    back: () => admin.post(`${anna.path}/back-to-waiting`),
    undo: ({undoId}) => admin.post(`/undo/${undoId}`),
    cards: () => received('cards'),
    kinds: async () => (await received('cards')).map(card => card.kind),
    messages: async () => (await received('messages')).map(message => message.body),
  };
}

test.each([
  ['removed', ({anna}) => `${anna.path}/remove`],
  ['queue_cleared', ({queueId}) => `/queues/${queueId}/clear`],
  ['day_closed', () => '/close-day'],
])('the notice "%s" shows, once, exactly while the ticket has ended for that reason', async (kind, pathOf) => {
  const room = await annaWaits();
  const {admin, anna, code, back, undo, kinds} = room;
  expect(await kinds()).toEqual(['insurance_card']);
  const live = await anna.device.watch(`practices/${code}/cards`);
  await admin.post(pathOf(room));
  expect(await kinds()).toEqual([kind]);
  await live.until(({items}) => items[0].kind === kind);

  const putBack = await back();
  expect(await kinds()).toEqual(['insurance_card']);
  await live.until(({items}) => items.length === 1 && items[0].kind === 'insurance_card');
  await undo(putBack);
  expect(await kinds()).toEqual([kind]);

  await back();
  await admin.post(pathOf(room));
  expect(await kinds()).toEqual([kind]);
  await anna.device.delete(`/practices/${code}/cards/${(await anna.notices())[0].id}`);
  expect(await kinds()).toEqual([]);
});

test('why a ticket ended is not told again after the next visit', async () => {
  const {admin, anna, join, callNext, change, kinds} = await annaWaits();
  await admin.post(`${anna.path}/remove`);
  const again = await join('Anna', {}, anna.device);
  expect(await kinds()).toEqual(['insurance_card']);
  await admin.post('/broadcasts', {text: 'Es dauert'});
  await callNext();
  await change(again, {state: 'done'});
  expect(await kinds()).toEqual([]);
});

const ON_CALL = [
  {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte kommen'},
  {trigger: 'ticket_called', action: 'send_form'},
];

test('a call that is taken back takes its message and form with it, and the real call sends each once', async () => {
  const {admin, callNext, back, undo, kinds, messages} = await annaWaits(...ON_CALL);
  const sent = async () => [await messages(), await kinds()];
  const [before, after] = [await sent(), [['Bitte kommen'], ['insurance_card', 'fill_in']]];
  const call = await callNext();
  expect(await sent()).toEqual(after);
  await undo(call);
  expect(await sent()).toEqual(before);
  expect((await admin.get('/threads')).items).toEqual([]);

  await callNext();
  expect(await sent()).toEqual(after);
  const putBack = await back();
  expect(await sent()).toEqual(before);
  await undo(putBack);
  expect(await sent()).toEqual(after);
});

test('two events for one call send one message', async () => {
  const {server, id, anna, queueId, callNext, messages} = await annaWaits(...ON_CALL);
  await callNext();
  await server.services.store.write(id, scope => scope.emit({type: 'ticket_called', ticketId: anna.id, queueId}));
  expect(await messages()).toEqual(['Bitte kommen']);
});

test("an undone call leaves the patient's own chat as it was", async () => {
  const {admin, anna, code, callNext, undo, messages} = await annaWaits(...ON_CALL);
  await anna.device.post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Bin gleich da'});
  const call = await callNext();
  expect(await messages()).toEqual(['Bin gleich da', 'Bitte kommen']);
  await undo(call);
  expect((await admin.get('/threads')).items).toMatchObject([{unread: 1, last: {body: 'Bin gleich da'}}]);
});

test('a form is asked for once, under its present title, and not of someone who has left', async () => {
  const {admin, anna, form, join, callNext, cards, kinds} = await annaWaits(
    {trigger: 'ticket_created', action: 'send_form'},
    {trigger: 'ticket_called', action: 'send_form'},
  );
  expect(await kinds()).toContain('fill_in');
  await anna.device.patch(anna.path, {state: 'left'});
  expect(await kinds()).toEqual([]);
  await join('Anna', {}, anna.device);
  await callNext();
  await admin.patch(`/forms/${form.id}`, {title: 'Fragebogen'});
  expect((await cards()).filter(card => card.type === 'form')).toMatchObject([{text: 'Fragebogen'}]);
});

test('a move names the queue that the patient is in now, by its present name', async () => {
  const {admin, anna, addQueue, undo} = await annaWaits();
  const [lab, xRay] = [await addQueue('Labor'), await addQueue('Röntgen')];
  await admin.post(`${anna.path}/move`, {queueId: lab});
  await admin.patch(`/queues/${lab}`, {name: 'Blutabnahme'});
  expect(await anna.notices()).toMatchObject([{kind: 'moved_queue', text: 'Blutabnahme'}]);
  const second = await admin.post(`${anna.path}/move`, {queueId: xRay});
  expect(await anna.notices()).toMatchObject([{text: 'Röntgen'}]);
  await undo(second);
  expect(await anna.notices()).toMatchObject([{text: 'Blutabnahme'}]);
});

test('nobody who was called is told that the day ended before their turn', async () => {
  const {server, anna, join, callNext, change} = await annaWaits();
  const [ben, cem] = [await join('Ben'), await join('Cem')];
  await callNext();
  await change(anna, {state: 'in_room'});
  const {calledAt} = await callNext();
  server.clock.set('2027-02-02T03:00:00Z');
  await server.catchUp();
  expect(await anna.notices()).toEqual([]);
  expect(await ben.notices()).toMatchObject([{kind: 'day_ended', at: calledAt}]);
  expect((await cem.notices()).map(({kind, at}) => [kind, at])).toEqual([['day_ended', undefined]]);
});
