import fc from 'fast-check';
import {expect, test} from 'vitest';
import {timesOf} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import {iso, MINUTE, wallTimeOf} from '#common/domain/time';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';

const NINE = Date.parse(`${TUESDAY}T08:00:00Z`);
const KIND_MINUTES = [5, 15, 20, 40];
const clockOf = (instant: number) => wallTimeOf(instant, 'Europe/Berlin');

const pick = fc.nat(99);
const time = fc.record({doctor: fc.nat(1), at: fc.nat(26), length: fc.integer({min: 1, max: 8})});
const step = fc.oneof(
  fc.record({does: fc.constant('book'), slot: pick, kind: pick, atDesk: fc.boolean()}),
  fc.record({does: fc.constant('move'), booking: pick, slot: pick}),
  fc.record({does: fc.constantFrom('place', 'drag'), booking: pick, time, squeeze: fc.nat(3).map(one => one === 0)}),
  fc.record({does: fc.constantFrom('cancel', 'lengthen', 'closeSlot', 'openSlot'), booking: pick, slot: pick, time}),
  fc.record({does: fc.constantFrom('schedule', 'absence', 'moveAll', 'endAbsence'), kind: pick, time}),
);
const steps = fc.array(step, {minLength: 15, maxLength: 25});

/** Two doctors with grids of their own, a break, and blocks that are kept for the desk or for one kind. */
async function openPractice(server) {
  const practice = await openCalendar(server);
  const {admin, addSlots, addQueue, calendar} = practice;
  const queueIds = [practice.queueId, await addQueue('Dr. Nowak')];
  const kinds = [];
  for (const minutes of KIND_MINUTES) kinds.push(await admin.post('/kinds', {name: 'EKG', minutes, queueIds}));
  await addSlots({minutes: 10});
  await addSlots({minutes: 15, startTime: '10:15', endTime: '11:00'});
  const slots = await addSlots({queueId: queueIds[1], minutes: 5, startTime: '09:30', endTime: '11:00'});
  await server.services.store.write(practice.id, async scope => {
    for (const {id} of slots.slice(0, 3)) await scope.updateRow('slots', id, {online: 'never'});
    for (const {id} of slots.slice(-5)) await scope.updateRow('slots', id, {kindIds: JSON.stringify([kinds[1].id])});
  });
  const all = await calendar();
  const devices = new Map();
  const squeezedIn = new Set<string>();
  const bookings = async () => (await admin.get('/bookings')).items;
  const one = <Item>(items: Item[], index: number): Item => items[index % items.length];

  async function play({does, slot, kind, booking, atDesk, time: wanted, squeeze}: Record<string, never>) {
    const slotId = one(all, slot ?? 0).id;
    const own = one(await bookings(), booking ?? 0);
    const device = (own ? devices.get(own.id) : undefined) ?? admin;
    const newcomer = atDesk ? admin : server.patient();
    const minutes = wanted && 5 * wanted.length;
    const place = wanted && {
      queueId: queueIds[wanted.doctor],
      start: iso(NINE + 5 * wanted.at * MINUTE),
      minutes,
      squeeze,
    };
    const path = `/bookings/${own?.id}`;
    const [from, until] = wanted
      ? [0, 3 * minutes].map(later => clockOf(Date.parse(place.start) + later * MINUTE))
      : [];
    const absence = `/absences/${(await admin.get('/absences')).items[0]?.id}`;
    const {status, body} = await {
      schedule: () =>
        admin.request('PUT', `/queues/${place.queueId}/schedule`, {
          week: [{weekday: 2, from, until, minutes, kindIds: kind % 3 ? [] : [kinds[0].id]}],
          replaceSeries: kind % 2 === 0,
        }),
      absence: () =>
        admin.request('POST', '/absences', {
          queueIds: [place.queueId],
          from: TUESDAY,
          until: TUESDAY,
          fromTime: from,
          untilTime: until,
        }),
      async moveAll() {
        const {unmoved = []} = (await admin.request('GET', `${absence}/bookings`)).body;
        const moves = unmoved
          .filter(({proposal}) => proposal)
          .map(({booking: {id, sequence}, proposal}) => ({bookingId: id, ifSequence: sequence, slotId: proposal.id}));
        const answer = await admin.request('POST', `${absence}/moves`, {moves});
        expect(answer.body.skipped ?? []).toEqual([]);
        return answer;
      },
      endAbsence: () => admin.request('DELETE', `${absence}?moveBack=true`),
      book: () =>
        newcomer.request('POST', `/slots/${slotId}/book`, {name: 'Ben', kindId: one([{}, ...kinds], kind).id}),
      move: () => device.request('PATCH', path, {slotId}),
      place: () => admin.request('POST', '/bookings', {name: 'Ben', ...place}),
      drag: () => admin.request('POST', `${path}/move`, place),
      lengthen: () => admin.request('POST', `${path}/move`, {minutes}),
      cancel: () => device.request('DELETE', path),
      closeSlot: () => admin.request('PATCH', `/slots/${slotId}`, {state: 'cancelled'}),
      openSlot: () => admin.request('PATCH', `/slots/${slotId}`, {state: 'free'}),
    }[does]();
    expect(status).toBeLessThan(500);
    if (does === 'book' && status === 201) devices.set(body.id, newcomer);
    if (squeeze && status < 300) squeezedIn.add((body.items?.[0] ?? body).id);
  }
  return {...practice, kinds, bookings, squeezedIn, play};
}

const collide = (a, b) => a.queueId === b.queueId && overlaps(timesOf(a), timesOf(b));

test('no minute of a doctor is booked twice, except by a squeeze-in', {timeout: 120_000}, async () => {
  const server = await testServer();
  let shared = 0;
  const property = fc.asyncProperty(steps, async played => {
    const {play, bookings, calendar, squeezedIn} = await openPractice(server);
    for (const each of played) {
      await play(each);
      const standing = await bookings();
      const pairs = standing.flatMap((a, index) =>
        standing.slice(0, index).flatMap(b => (collide(a, b) ? [[a, b]] : [])),
      );
      shared += pairs.length;
      expect(pairs.filter(pair => !pair.some(({id, squeezed}) => squeezed && squeezedIn.has(id)))).toEqual([]);
      const open = (await calendar()).filter(({state}) => state !== 'cancelled');
      expect(open.map(({state}) => state === 'booked')).toEqual(
        open.map(slot => standing.some(one => collide(one, slot))),
      );
    }
  });
  await fc.assert(property, {seed: 18, numRuns: 12});
  expect(shared).toBeGreaterThan(0);
});

test('every time that is offered can be booked, and a patient can book no other', {timeout: 120_000}, async () => {
  const server = await testServer();
  let offers = 0;
  const property = fc.asyncProperty(steps, fc.nat(KIND_MINUTES.length), async (played, which) => {
    const {admin, play, kinds, free, calendar} = await openPractice(server);
    for (const each of played) await play(each);
    const kindId = kinds[which]?.id;
    const query = `until=${TUESDAY}${kindId ? `&kindId=${kindId}` : ''}`;
    const atDesk = (await admin.get(`/agenda/free-days?${query}`)).days.slice(0, 1).flatMap(({slots}) => slots);

    async function minutesBooked(client, {id}) {
      const {status, body} = await client.request('POST', `/slots/${id}/book`, {name: 'Eva', kindId});
      if (status === 201) await client.delete(`/bookings/${body.id}`);
      return body.minutes;
    }
    const offered = await free(query);
    offers += offered.length;
    for (const slot of await calendar()) {
      expect(await minutesBooked(server.patient(), slot)).toBe(offered.find(({id}) => id === slot.id)?.minutes);
    }
    for (const slot of atDesk) expect(await minutesBooked(admin, slot)).toBe(slot.minutes);
  });
  await fc.assert(property, {seed: 18, numRuns: 10});
  expect(offers).toBeGreaterThan(20);
});
