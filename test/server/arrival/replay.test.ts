import {expect, test} from 'vitest';
import {DAY, MINUTE} from '#common/domain/time';
import {openWaitingRoom} from '#test/support/waitingRoom';
import {planDay, seeded} from '../../../bench/simulation/plan';

const TUESDAY = Date.parse('2027-02-02T03:00Z');
const mean = values => values.reduce((total, value) => total + value, 0) / values.length;

/** Plays a day through the API alone. Returns what each patient read on joining, and when they were called. */
async function replay(room, roomIds, {opensAt, patients}) {
  const {server} = room;
  const doctors = roomIds.map(roomId => ({roomId, freeAt: opensAt, ticket: null}));
  const told = new Map();
  const toJoin = [...patients];
  const calls = [];
  for (let now = toJoin[0].joinsAt; now < Infinity;) {
    server.clock.set(Math.max(now, server.clock.now()));
    while (toJoin[0]?.joinsAt <= now) {
      const {visitMinutes} = toJoin.shift();
      const {ticket} = await room.join('Anna Berg');
      told.set(ticket.id, {...ticket, visitMinutes, joinedAt: now});
    }
    for (const doctor of doctors.filter(({freeAt}) => freeAt <= now)) {
      if (doctor.ticket) await room.change(doctor.ticket, {state: 'done'});
      doctor.ticket = calls.length < told.size ? await room.callNext(doctor.roomId) : null;
      if (!doctor.ticket) continue;
      calls.push({...told.get(doctor.ticket.id), calledAt: Date.parse(doctor.ticket.calledAt)});
      doctor.freeAt = now + Math.round(calls.at(-1).visitMinutes * MINUTE);
    }
    now = Math.min(toJoin[0]?.joinsAt ?? Infinity, ...doctors.map(({freeAt}) => (freeAt > now ? freeAt : Infinity)));
  }
  return calls;
}

test('with no set-up at all, two doctors are forecast far better than by the formula', async () => {
  const room = await openWaitingRoom();
  const roomIds = [await room.addRoom('Raum 1'), await room.addRoom('Raum 2')];
  const random = seeded(11);
  const days = [];
  for (let day = 0; day < 6; day++) {
    const plan = planDay({name: 'Two doctors', doctors: 2}, 13.4, TUESDAY + day * DAY, random);
    room.server.clock.set(plan.dayStartsAt + MINUTE);
    await room.server.catchUp();
    days.push(await replay(room, roomIds, plan));
  }

  const calls = days.slice(2).flat();
  const error = mean(calls.map(({forecast, calledAt}) => Math.abs(Date.parse(forecast.likely) - calledAt)));
  const formulaError = mean(calls.map(call => Math.abs(call.joinedAt + call.etaMinutes * MINUTE - call.calledAt)));
  expect(error / formulaError).toBeLessThan(0.4);
  expect(calls.some(({forecast}) => forecast.reason?.kind === 'doctors' && forecast.reason.count === 2)).toBe(true);

  const {total, days: counted} = await room.admin.get('/statistics?days=6');
  expect(counted.map(({seen}) => seen)).toEqual(days.map(({length}) => length));
  expect(total.windows).toBe(days.flat().length);
  const held = mean(counted.slice(2).map(({windowsHeld, windows}) => windowsHeld / windows));
  expect(held).toBeGreaterThan(0.7);
  expect(held).toBeLessThan(0.95);
});

test.each([
  ['the next morning', DAY - 2 * 60 * MINUTE],
  ['after a weekend in which the server was off', 3 * DAY],
])('a day without Done clicks is still learned from, %s', async (_, later) => {
  const room = await openWaitingRoom();
  const {server} = room;
  await room.walkIns(...'ABCDEFGHIJ');
  for (let calls = 0; calls < 10; calls++) {
    await room.callNext();
    server.clock.advance(20 * MINUTE);
  }
  server.clock.set(Date.parse('2027-02-01T08:00Z') + later);
  await server.restart();
  await server.catchUp();

  await room.walkIns(...'ABCD');
  const {ticket} = await room.join('Anna');
  expect(ticket.etaMinutes).toBe(40);
  const minutes = (Date.parse(ticket.forecast.likely) - server.clock.now()) / MINUTE;
  expect(minutes).toBeGreaterThan(70);
  expect(minutes).toBeLessThan(85);
  expect((await room.admin.get('/statistics')).total).toMatchObject({seen: 10, left: 0});
});

/** Ten people wait from 09:00. Gives the share of all windows shown, after each call, that the call fell into. */
async function playStreakyMorning(room, day) {
  const {server, admin} = room;
  server.clock.set(TUESDAY + day * DAY + 5 * 60 * MINUTE);
  await server.catchUp();
  await room.walkIns(...'ABCDEFGHIJ');
  // Long visits come in a row here, and short ones too. The model takes each visit as a fresh throw of the dice.
  const lengths = [8, 7, 9, 8, 7, 17, 16, 18, 15, 17];
  const shown = [];
  const calls = new Map();
  for (const minutes of day % 2 === 0 ? lengths : lengths.reverse()) {
    const ticket = await room.callNext();
    calls.set(ticket.id, ticket.calledAt);
    shown.push(...(await admin.get('/tickets')).items.filter(({state}) => state === 'waiting'));
    server.clock.advance(minutes * MINUTE);
    await room.change(ticket, {state: 'done'});
  }
  return mean(
    shown.map(({id, forecast}) => Number(forecast.earliest <= calls.get(id) && calls.get(id) <= forecast.latest)),
  );
}

test('a queue corrects its windows from its own record, and 1.0’s history without one still serves', async () => {
  const room = await openWaitingRoom();
  const {store, database} = room.server.services;
  for (let day = 0; day < 9; day++) await playStreakyMorning(room, day);
  const corrected = await playStreakyMorning(room, 9);

  room.server.clock.set(TUESDAY + 10 * DAY + MINUTE);
  await room.server.catchUp();
  const kept = await database.db.selectFrom('queueDays').select(['id', 'lesson']).orderBy('day').execute();
  expect(kept.map(({lesson}) => lesson.windows?.length)).toEqual([undefined, ...Array(9).fill(4)]);
  // Nothing but numbers, under these two names.
  expect(new Set(JSON.stringify(kept[1].lesson.windows).match(/[a-z]+/gi))).toEqual(new Set(['shown', 'calledBy']));
  await store.write(room.id, async scope => {
    for (const {id, lesson} of kept) {
      const asOfOld = JSON.stringify({...lesson, windows: undefined});
      await scope.update('queueDays').set({lesson: asOfOld}).where('id', '=', id).execute();
    }
  });
  const uncorrected = await playStreakyMorning(room, 11);
  expect(uncorrected).toBeLessThan(0.76);
  expect(corrected).toBeGreaterThan(0.76);
  expect(corrected).toBeLessThan(0.9);
});

test('the lab’s forecast learns from visits that end with Move to', async () => {
  const room = await openWaitingRoom();
  const {admin, server} = room;
  const doctor = await room.addQueue('Ärztin');
  await room.walkIns(...'ABCDEFGHIJKL');
  for (let calls = 0; calls < 8; calls++) {
    const {id} = await room.callNext();
    server.clock.advance(3 * MINUTE);
    await admin.post(`/tickets/${id}/move`, {queueId: doctor});
  }
  const {ticket} = await room.join('Anna');
  expect(Math.abs((Date.parse(ticket.forecast.likely) - server.clock.now()) / MINUTE - 4 * 3)).toBeLessThan(5);
});
