import fc from 'fast-check';
import {expect, test} from 'vitest';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import type {TestServer} from '#test/support/server';
import {outcome} from '#test/support/waitingRoom';

const WEDNESDAY = '2027-02-03';
const when = ({start}: {start: string}) => start.slice(5, 16);

/** Two doctors with four slots from 09:00 on Tuesday and Wednesday. The first one is about to be away on Tuesday. */
async function twoDoctors(server?: TestServer) {
  const calendar = await openCalendar(server ?? (await testServer()));
  const {admin, queueId, addSlots} = calendar;
  const colleagueId = (await admin.post('/queues', {name: 'Dr. Weber'})).id;
  const own = await addSlots({until: WEDNESDAY});
  const colleague = await addSlots({queueId: colleagueId, until: WEDNESDAY});

  async function away(more = {}) {
    const {id} = await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY, ...more});
    const plan = (query = '') => admin.get(`/absences/${id}/bookings?${query}`);
    const movesOf = ({unmoved}) =>
      unmoved
        .filter(({proposal}) => proposal)
        .map(({booking, proposal}) => ({bookingId: booking.id, ifSequence: booking.sequence, slotId: proposal.id}));
    const moveAll = async (shown?) => admin.post(`/absences/${id}/moves`, {moves: movesOf(shown ?? (await plan()))});
    const proposed = async (query?: string) => (await plan(query)).unmoved.map(({proposal}) => proposal?.id);
    return {path: `/absences/${id}`, plan, moveAll, proposed};
  }
  const summary = async () => (await admin.get('/absences')).items;
  const atDesk = (slot, more = {}) => admin.post(`/slots/${slot.id}/book`, {name: 'Otto Alt', ...more});
  return {...calendar, colleagueId, own, colleague, away, summary, atDesk};
}

test('absent time is neither offered nor booked, while its bookings stay', async () => {
  const {server, admin, queueId, own, book, away, free} = await twoDoctors();
  const kept = await book(own[1]);
  await away({fromTime: '09:15', untilTime: '09:40'});
  expect((await free(`until=${TUESDAY}&queueId=${queueId}`)).map(when)).toEqual(['02-02T08:00', '02-02T08:45']);
  for (const caller of [server.patient(), admin]) {
    expect(await outcome(caller.request('POST', `/slots/${own[2].id}/book`, {name: 'Ben'}))).toBe('422 doctor_absent');
  }
  expect(await kept.mine()).toMatchObject([{state: 'booked', start: own[1].start}]);
});

test('nobody is reminded, sent off or checked in for a doctor who is away', async () => {
  const {server, admin, own, book, away} = await twoDoctors();
  const {device, path, cards, mine} = await book(own[0]);
  await device.patch(path, {travelMinutes: 20});
  await away();
  await admin.post('/workflows/run', {trigger: 'slot_tomorrow'});
  server.clock.set('2027-02-02T07:45:00Z');
  await server.catchUp();
  expect(await cards()).toEqual([]);
  expect(await mine()).toMatchObject([{forecast: null}]);
  expect(await outcome(device.request('POST', `${path}/check-in`))).toBe('422 doctor_absent');
});

test('proposes the same time with a colleague, then a later one, then the next day; never the lab', async () => {
  const {admin, colleagueId, own, colleague, book, addSlots, away} = await twoDoctors();
  await admin.patch(`/queues/${colleagueId}`, {name: 'Dr. Blutke'});
  for (const [name, access] of [
    ['EKG', 'internal'],
    ['Labor', 'appointments'],
  ]) {
    const {id} = await admin.post('/queues', {name});
    await admin.patch(`/queues/${id}`, {access});
    await addSlots({queueId: id});
  }
  for (const slot of [own[1], own[2], own[3], colleague[2]]) await book(slot);
  const {proposed} = await away();
  expect(await proposed()).toEqual([colleague[1].id, colleague[3].id, own[7].id]);
  expect(await proposed(`without=${colleagueId}`)).toEqual([own[5].id, own[6].id, own[7].id]);
});

test('a kind stays with the doctors who offer it, and keeps its length', async () => {
  const {admin, queueId, own, book, away} = await twoDoctors();
  const kind = await admin.post('/kinds', {name: 'Check-up', minutes: 30, queueIds: [queueId]});
  for (const slot of [own[0], own[2], own[5]]) await book(slot, slot === own[5] ? {} : {kindId: kind.id});
  const {unmoved} = await (await away()).plan();
  expect(unmoved.map(({proposal}) => proposal)).toMatchObject([{id: own[6].id, minutes: 30}, null]);
});

test('moving all tells those who can be reached, and lists the others until they are told', async () => {
  const {server, admin, code, own, colleague, book, away, atDesk, summary} = await twoDoctors();
  const byMail = await book(own[0], {email: 'ayse@example.org'});
  const onScreen = await book(own[1]);
  const caller = await atDesk(own[2], {phone: '030 23125000', reason: 'Husten'});
  const {plan, moveAll} = await away();
  expect(await summary()).toMatchObject([{toMove: 3, toTell: 0}]);
  expect(await moveAll()).toEqual({moved: 3, skipped: []});
  await server.catchUp();

  expect(await byMail.mine()).toMatchObject([{slotId: colleague[0].id}]);
  expect((await plan()).moved).toMatchObject([
    {toTell: false, reach: {state: 'sent', channel: 'mail'}},
    {toTell: true},
    {toTell: true, reach: {state: 'unreachable'}, booking: {phone: '030 23125000', reason: 'Husten'}},
  ]);
  const card = (await onScreen.cards()).find(({kind}) => kind === 'moved');
  expect(card).toMatchObject({at: own[1].start, text: 'Dr. Weber'});
  await onScreen.device.delete(`/practices/${code}/cards/${card.id}`);
  expect(await summary()).toMatchObject([{toMove: 0, toTell: 1}]);
  await admin.post(`/bookings/${caller.id}/told`, {told: true});
  expect(await summary()).toMatchObject([{toMove: 0, toTell: 0}]);
});

test('a moved patient stays on the list to ring when the desk corrects the kind', async () => {
  const {admin, queueId, colleagueId, own, away, atDesk, summary} = await twoDoctors();
  const kind = await admin.post('/kinds', {name: 'Impfung', minutes: 15, queueIds: [queueId, colleagueId]});
  const {id} = await atDesk(own[0]);
  await (await away()).moveAll();
  await admin.patch(`/bookings/${id}/details`, {kindId: kind.id});
  expect(await summary()).toMatchObject([{toMove: 0, toTell: 1}]);
});

test('what changed since the plan was shown is skipped, and a second press moves nobody again', async () => {
  const {own, colleague, book, away} = await twoDoctors();
  const [moving, robbed, cancelling] = [await book(own[0]), await book(own[1]), await book(own[2])];
  await book(own[3]);
  const {plan, moveAll} = await away();
  const shown = await plan();
  await moving.device.patch(moving.path, {slotId: own[4].id});
  await book(colleague[1]);
  await cancelling.device.delete(cancelling.path);
  expect(await moveAll(shown)).toEqual({moved: 1, skipped: [moving.id, robbed.id, cancelling.id]});
  expect((await moveAll(shown)).moved).toBe(0);
  expect(await moving.mine()).toMatchObject([{slotId: own[4].id}]);
  expect((await plan()).unmoved).toMatchObject([{booking: {id: robbed.id}}]);
});

test('a checked-in patient counts, comes first, and keeps waiting with the colleague', async () => {
  const {server, admin, colleagueId, own, colleague, away, atDesk, summary} = await twoDoctors();
  const [seen, waiting, expected] = [await atDesk(own[0]), await atDesk(own[1]), await atDesk(own[2])];
  server.clock.set('2027-02-02T08:25:00Z');
  const {ticketId} = await admin.post(`/bookings/${seen.id}/check-in`);
  await admin.patch(`/tickets/${ticketId}`, {state: 'called'});
  await admin.post(`/bookings/${waiting.id}/check-in`);
  const {plan, moveAll} = await away({fromTime: '09:25'});
  expect(await summary()).toMatchObject([{toMove: 2}]);
  expect((await plan()).unmoved).toMatchObject([
    {booking: {id: waiting.id}, proposal: {id: colleague[2].id}},
    {booking: {id: expected.id}, proposal: {id: colleague[3].id}},
  ]);
  await moveAll();
  const tickets = (await admin.get('/tickets')).items.filter(({state}) => state === 'waiting');
  expect(tickets).toMatchObject([{queueId: colleagueId, arrived: true}]);
  expect((await plan()).moved[0]).toMatchObject({wasHere: true, toTell: true, booking: {state: 'checked_in'}});
});

test("an absent doctor's booking follows its ticket to a colleague, and back with the undo", async () => {
  const {server, admin, queueId, colleagueId, own, colleague, away, atDesk, free} = await twoDoctors();
  const {id} = await atDesk(own[1]);
  server.clock.set('2027-02-02T07:50:00Z');
  const {ticketId} = await admin.post(`/bookings/${id}/check-in`);
  const handOver = () => admin.post(`/queues/${queueId}/move`, {queueId: colleagueId});
  const booking = () => admin.get(`/bookings/${id}`);
  const isOffered = async () => (await free(`until=${TUESDAY}`)).some(slot => slot.id === colleague[1].id);

  const beforeAbsence = await handOver();
  expect(await booking()).toMatchObject({queueId});
  await admin.post(`/undo/${beforeAbsence.undoId}`);

  await away();
  const {undoId} = await handOver();
  expect(await booking()).toMatchObject({queueId: colleagueId, start: own[1].start, state: 'checked_in', ticketId});
  expect(await isOffered()).toBe(false);
  await admin.post(`/undo/${undoId}`);
  expect(await booking()).toMatchObject({queueId, start: own[1].start, state: 'checked_in', ticketId});
  expect(await isOffered()).toBe(true);
});

test("a closed lab's booking stays in the lab, wherever its ticket goes", async () => {
  const {server, admin, queueId, colleagueId, own, away, atDesk} = await twoDoctors();
  await admin.patch(`/queues/${queueId}`, {name: 'Labor'});
  const {id} = await atDesk(own[1]);
  server.clock.set('2027-02-02T07:50:00Z');
  await admin.post(`/bookings/${id}/check-in`);
  await away();
  const {undoId} = await admin.post(`/queues/${queueId}/move`, {queueId: colleagueId});
  expect(await admin.get(`/bookings/${id}`)).toMatchObject({queueId});
  await admin.post(`/undo/${undoId}`);
  expect(await admin.get(`/bookings/${id}`)).toMatchObject({queueId, state: 'checked_in'});
});

test.each(['Frau Bluth', 'Prof. Youngblood', 'Blutdruck-Sprechstunde'])('%s is not taken for a lab', async name => {
  const {admin, colleagueId, own, colleague, book, away} = await twoDoctors();
  await admin.patch(`/queues/${colleagueId}`, {name});
  await book(own[1]);
  expect(await (await away()).proposed()).toEqual([colleague[1].id]);
});

test('an absence that is called off can move its bookings back; only who knew of the move is told again', async () => {
  const {admin, own, away, atDesk, summary} = await twoDoctors();
  const [rung] = [await atDesk(own[0]), await atDesk(own[1])];
  const {path, plan, moveAll} = await away();
  await moveAll();
  await admin.post(`/bookings/${rung.id}/told`, {told: true});
  expect(await admin.delete(`${path}?moveBack=true`)).toEqual({movedBack: 2});
  expect((await admin.delete(`${path}?moveBack=true`)).movedBack).toBe(0);
  expect((await admin.get('/bookings')).items.map(({slotId}) => slotId)).toEqual([own[0].id, own[1].id]);
  expect((await plan()).moved).toMatchObject([{booking: {id: rung.id}, toTell: true}]);
  await admin.post(`/bookings/${rung.id}/told`, {told: true});
  expect(await summary()).toEqual([]);
});

test('all proposals of a plan can be taken together', async () => {
  const server = await testServer();
  const wishes = fc.array(fc.record({slot: fc.nat(15), minutes: fc.constantFrom(10, 15, 30, 45)}), {
    minLength: 6,
    maxLength: 10,
  });
  const holds = fc.asyncProperty(wishes, async wanted => {
    const {admin, queueId, colleagueId, own, colleague, away} = await twoDoctors(server);
    for (const [index, {slot, minutes}] of wanted.entries()) {
      const kind = await admin.post('/kinds', {name: `Kind ${index}`, minutes, queueIds: [queueId, colleagueId]});
      const {id} = index < 3 ? own[slot % 4] : [...own, ...colleague][slot];
      await admin.request('POST', `/slots/${id}/book`, {name: 'Anna', kindId: kind.id});
    }
    const {plan, moveAll} = await away();
    const shown = await plan();
    expect(shown.unmoved.filter(({booking, proposal}) => proposal?.start < booking.start)).toEqual([]);
    expect((await moveAll(shown)).skipped).toEqual([]);
  });
  await fc.assert(holds, {seed: 7, numRuns: 8});
});

test("the day before, no workflow runs for an absent doctor's patient until the visit can take place", async () => {
  const {server, admin, code, own, book, away} = await twoDoctors();
  await admin.post('/workflows', {trigger: 'slot_tomorrow', action: 'send_chat', payload: 'Bis morgen!'});
  const [moved, kept] = [await book(own[0]), await book(own[1])];
  const absence = await away();
  async function chats() {
    await server.catchUp();
    await server.catchUp();
    return Promise.all(
      [moved, kept].map(async ({device}) => (await device.get(`/practices/${code}/messages`)).items.length),
    );
  }
  server.clock.set('2027-02-01T16:00:00Z');
  expect(await chats()).toEqual([0, 0]);
  expect(await admin.post('/reminders')).toMatchObject({sent: 0, already: 0});
  await absence.moveAll({unmoved: (await absence.plan()).unmoved.slice(0, 1)});
  expect(await chats()).toEqual([1, 0]);
  await admin.delete(absence.path);
  expect(await chats()).toEqual([1, 1]);
});

test('equally good times are shared out among the colleagues', async () => {
  const {admin, colleagueId, own, book, addSlots, away} = await twoDoctors();
  const thirdId = (await admin.post('/queues', {name: 'Dr. Nowak'})).id;
  await addSlots({queueId: thirdId});
  for (const slot of own.slice(0, 4)) await book(slot);
  const {unmoved} = await (await away()).plan();
  expect(unmoved.map(({proposal}) => proposal.queueId)).toEqual([colleagueId, thirdId, colleagueId, thirdId]);
});
