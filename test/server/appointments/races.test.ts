import {expect, onTestFinished, test} from 'vitest';
import {addDays, dayOf} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {clientOf} from '#test/support/client';
import {onPostgres, secondServer, testServer} from '#test/support/onBothDatabases';
import {spawnServer} from '#test/support/process';
import {realClock} from '#test/support/server';
import {outcome} from '#test/support/waitingRoom';

const tally = (outcomes: string[]) =>
  Object.fromEntries([...new Set(outcomes)].map(each => [each, outcomes.filter(other => other === each).length]));

test("two people confirm at once; the winner's retry gets the same confirmation", async () => {
  const {server, addSlots} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  const confirm = device => device.request('POST', `/slots/${slot.id}/book`, {name: 'Ben'}, {'idempotency-key': 'tap'});
  const devices = [server.patient(), server.patient()];
  const answers = await Promise.all(devices.map(confirm));
  const winner = answers.findIndex(({status}) => status === 201);
  expect(answers[1 - winner]).toMatchObject({status: 409, body: {code: 'slot_taken', message: 'Slot just taken'}});
  expect(await confirm(devices[winner])).toMatchObject({status: 201, body: answers[winner].body});
});

test('50 devices race for one slot, 100 times: one winner each time', {timeout: 900_000}, async () => {
  const server = await testServer({clock: await realClock()});
  const {addSlots, calendar} = await openCalendar(server);
  const from = addDays(dayOf(Date.now(), 'Europe/Berlin'), 2);
  const slots = await addSlots({from, startTime: '08:00', endTime: '16:20', minutes: 5, includeHolidays: true});
  const processes = onPostgres ? await Promise.all([spawnServer(server.env), spawnServer(server.env)]) : [];
  onTestFinished(async () => void (await Promise.all(processes.map(each => each.stop()))));

  const winners = [];
  for (const slot of slots) {
    const outcomes = await Promise.all(
      Array.from({length: 50}, (_, index) => {
        const device = clientOf(processes[index % 2]?.url ?? server.url, {deviceId: crypto.randomUUID()});
        return outcome(device.request('POST', `/slots/${slot.id}/book`, {name: `Patient ${index}`}));
      }),
    );
    expect(tally(outcomes)).toEqual({'201': 1, '409 slot_taken': 49});
    winners.push(`Patient ${outcomes.indexOf('201')}`);
  }
  expect(winners).toHaveLength(100);
  expect((await calendar(from)).map(slot => slot.booking.name)).toEqual(winners);
});

test('a device cannot pass three bookings by racing', async () => {
  const {server, addSlots, free} = await openCalendar(await testServer());
  const slots = await addSlots({endTime: '14:00'});
  const {deviceId} = server.patient();
  const sameDevice = [server.patient(deviceId), (await secondServer(server)).patient(deviceId)];
  const outcomes = await Promise.all(
    slots.map(({id}, index) => outcome(sameDevice[index % 2].request('POST', `/slots/${id}/book`, {name: 'Ben'}))),
  );
  expect(tally(outcomes)).toEqual({'201': 3, '429 booking_limit': 17});
  expect(await free()).toHaveLength(17);
});

test('of two moves to one slot, the loser keeps the old one', async () => {
  const {addSlots, book, calendar} = await openCalendar(await testServer());
  const slots = await addSlots();
  const movers = [await book(slots[0]), await book(slots[1])];
  const outcomes = await Promise.all(
    movers.map(({device, path}) => outcome(device.request('PATCH', path, {slotId: slots[3].id}))),
  );
  expect(tally(outcomes)).toEqual({'200': 1, '409 slot_taken': 1});
  const loser = outcomes.indexOf('409 slot_taken');
  expect((await calendar()).filter(slot => slot.booking).map(({id}) => id)).toEqual([slots[loser].id, slots[3].id]);
});

test('kinds that overlap race across processes: each gets all its slots or none', async () => {
  const {server, admin, queueId, addSlots, calendar} = await openCalendar(await testServer());
  const slots = await addSlots({endTime: '14:00', minutes: 10});
  const servers = [server, await secondServer(server)];
  const kinds = await Promise.all(
    [20, 30].map(minutes => admin.post('/kinds', {name: 'EKG', minutes, queueIds: [queueId]})),
  );
  const tries = slots
    .slice(0, -2)
    .flatMap(({id}, place) =>
      kinds.map((kind, index) =>
        outcome(
          servers[(place + index) % 2].patient().request('POST', `/slots/${id}/book`, {name: 'Ben', kindId: kind.id}),
        ),
      ),
    );
  const {'201': won, ...lost} = tally(await Promise.all(tries));
  expect(lost).toEqual({'409 slot_taken': tries.length - won});

  const bookings = (await admin.get('/bookings')).items;
  const booked = (await calendar()).filter(({state}) => state === 'booked');
  expect(bookings).toHaveLength(won);
  expect(booked.map(({booking}) => booking.id)).toEqual(
    bookings.flatMap(({id, minutes}) => Array(minutes / 10).fill(id)),
  );
});
