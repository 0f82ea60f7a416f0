import {expect, test} from 'vitest';
import {DAY, wallTimeOf} from '#common/domain/time';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

const tuesday = (from: string, until: string, more = {}) => ({weekday: 2, from, until, minutes: 30, ...more});
const times = slots => slots.map(({start}) => wallTimeOf(Date.parse(start), 'Europe/Berlin'));

async function openSchedule() {
  const practice = await openCalendar(await testServer());
  const path = `/queues/${practice.queueId}/schedule`;
  const slotsOn = (day: string, more = '') => practice.free(`from=${day}&until=${day}&${more}`);
  return {
    ...practice,
    path,
    slotsOn,
    freeOn: async (day: string, more?: string) => times(await slotsOn(day, more)),
    set: (week: object[], more = {}) => practice.admin.put(path, {week, ...more}),
  };
}

test('a week fills the calendar to the horizon, across holidays and clock changes, and keeps it filled', async () => {
  const {server, set, free, calendar} = await openSchedule();
  await set([{weekday: 1, from: '8', until: '8.15', minutes: 15}]);
  const starts = async () => (await free()).map(({start}) => start.slice(0, 16));
  const year = await starts();
  expect(year.filter(start => start > '2027-03-20' && start < '2027-04-06')).toEqual([
    '2027-03-22T07:00',
    '2027-04-05T06:00',
  ]);
  expect([year.length, year.at(-1)]).toEqual([50, '2028-01-31T07:00']);
  expect(await calendar('2027-03-29')).toEqual([]);

  server.clock.advance(21 * DAY);
  await server.catchUp();
  await server.catchUp();
  expect((await starts()).slice(-4)).toEqual(
    ['2028-01-31', '2028-02-07', '2028-02-14', '2028-02-21'].map(day => `${day}T07:00`),
  );
});

test('a day that is opened gets its slots, and a day that was cleared does not', async () => {
  const {admin, server, queueId, set, freeOn} = await openSchedule();
  await set([{...tuesday('09:00', '10:00'), weekday: 1}]);
  await admin.post('/slots/clear', {queueId, from: '2027-04-05', until: '2027-04-05'});
  await admin.patch('/practice/holidays', {closedOn: {'easter 1': false}});
  await server.catchUp();
  expect([await freeOn('2027-03-29'), await freeOn('2027-04-05')]).toEqual([['09:00', '09:30'], []]);
});

test('a change from a date onward touches no booking, and lists those left outside', async () => {
  const {admin, path, set, slotsOn, freeOn, book} = await openSchedule();
  await set([tuesday('09:00', '11:00')]);
  const before = await book((await slotsOn(TUESDAY))[0]);
  const [nine, , ten] = await slotsOn('2027-02-09');
  const [outside, inside] = [await book(nine, {name: 'Anna'}), await book(ten)];
  const stored = (await admin.get('/bookings')).items;

  const answer = await set([tuesday('10:00', '11:00', {minutes: 20})], {from: '2027-02-08'});
  expect(answer).toMatchObject({from: '2027-02-08', outside: [{id: outside.id}], earlier: [{week: [{from: '09:00'}]}]});
  expect(await admin.get(`${path}/outside`)).toMatchObject({count: 1, items: [{name: 'Anna'}]});
  expect((await admin.get('/bookings')).items).toEqual(stored);
  expect(await freeOn(TUESDAY)).toEqual(['09:30', '10:00', '10:30']);
  expect(await freeOn('2027-02-09')).toEqual(['10:40']);
  expect(await freeOn('2028-01-25')).toEqual(['10:00', '10:20', '10:40']);

  // Freed time follows the week that holds on its day.
  for (const {device, slotId} of [before, outside, inside]) await device.delete(`/slots/${slotId}/booking`);
  expect(await freeOn(TUESDAY)).toHaveLength(4);
  expect(await freeOn('2027-02-09')).toEqual(['10:00', '10:20', '10:40']);
  expect((await admin.get(`${path}/outside`)).count).toBe(0);

  await set([tuesday('10:00', '11:00', {minutes: 20})], {from: '2027-02-15'});
  expect(await freeOn('2027-02-09')).toEqual(['09:00', '09:30', '10:00', '10:30']);
});

test('slots keep their ids, cancelled time stays cancelled, and a series gives way only when asked', async () => {
  const {admin, set, slotsOn, freeOn, addSlots} = await openSchedule();
  await addSlots({endTime: '09:15'});
  await set([tuesday('09:00', '11:00')]);
  const [series, first, second, third] = await slotsOn(TUESDAY);
  expect([series.minutes, ...times([first, second, third])]).toEqual([15, '09:30', '10:00', '10:30']);

  await admin.patch(`/slots/${second.id}`, {state: 'cancelled'});
  await set([tuesday('09:00', '11:30')], {replaceSeries: true});
  expect(await slotsOn(TUESDAY)).toMatchObject([{minutes: 30}, first, third, {minutes: 30}]);
  await set([tuesday('09:00', '11:00', {minutes: 20})]);
  expect(await freeOn(TUESDAY)).toEqual(['09:00', '09:20', '09:40', '10:40']);
  await set([]);
  expect(await freeOn(TUESDAY)).toEqual([]);
});

test('a block can be limited to kinds, kept for the desk, or released on the day', async () => {
  const {admin, server, queueId, set, freeOn, calendar} = await openSchedule();
  const addKind = (name: string) => admin.post('/kinds', {name, minutes: 30, queueIds: [queueId]});
  const [checkUp, acute] = [await addKind('Check-up'), await addKind('Akut')];
  await set([tuesday('08:00', '10:00')]);
  await set([
    tuesday('08:00', '08:30', {kindIds: [checkUp.id]}),
    tuesday('08:30', '09:00', {online: 'never'}),
    tuesday('09:00', '09:30', {online: 'on_the_day'}),
    tuesday('09:30', '10:00'),
  ]);
  expect(await freeOn(TUESDAY, `kindId=${checkUp.id}`)).toEqual(['08:00', '09:30']);
  expect(await freeOn(TUESDAY, `kindId=${acute.id}`)).toEqual(['09:30']);
  const [, desk] = await calendar();
  expect((await server.patient().request('POST', `/slots/${desk.id}/book`, {name: 'Ben'})).status).toBe(422);
  await admin.post(`/slots/${desk.id}/book`, {name: 'Ben'});

  await admin.delete(`/kinds/${checkUp.id}`);
  expect((await admin.get('/schedules')).items[0].week[0]).toMatchObject({kindIds: [], online: 'never'});
  server.clock.set('2027-02-01T23:00:00Z');
  expect(await freeOn(TUESDAY, `kindId=${acute.id}`)).toEqual(['09:00', '09:30']);
});

test('a week that cannot be is refused beside its field', async () => {
  const {admin, path} = await openSchedule();
  const put = (...week: object[]) => admin.request('PUT', path, {week});
  expect((await put(tuesday('9', '11'), tuesday('10', '12'), tuesday('13', '13:15'))).body.fields).toEqual({
    'week.1.from': {code: 'hours_overlap'},
    'week.2.minutes': {code: 'block_too_short'},
  });
  expect(await outcome(put(tuesday('9', '11', {kindIds: ['unknown']})))).toBe('404 not_found');
});

test('two changes at once leave one of the weeks, whole', async () => {
  const {admin, set, free} = await openSchedule();
  await Promise.all([set([tuesday('08:00', '12:00', {minutes: 20})]), set([tuesday('08:10', '12:10', {minutes: 15})])]);
  const [{minutes}] = (await admin.get('/schedules')).items[0].week;
  const slots = await free();
  expect(new Set(slots.map(slot => slot.minutes))).toEqual(new Set([minutes]));
  expect(slots).toHaveLength((53 * 240) / minutes);
});

test('a change to the present week can leave a planned one standing', async () => {
  const {set, freeOn, addSlots} = await openSchedule();
  await addSlots({endTime: '09:15'});
  await set([tuesday('09:00', '10:00')]);
  await set([tuesday('14:00', '15:00')], {from: '2027-03-01'});
  await set([tuesday('08:00', '09:00')], {keepLater: true, replaceSeries: true});
  expect([await freeOn(TUESDAY), await freeOn('2027-03-02')]).toEqual([
    ['08:00', '08:30'],
    ['14:00', '14:30'],
  ]);
});

test('deleting a kind brings back no deleted slot, and leaves its block to the desk', async () => {
  const {admin, server, queueId, set, freeOn, calendar} = await openSchedule();
  const addKind = (name: string) => admin.post('/kinds', {name, minutes: 30, queueIds: [queueId]});
  const [gone, kept] = [await addKind('Check-up'), await addKind('Akut')];
  await set([
    tuesday('08:00', '08:30', {kindIds: [gone.id]}),
    tuesday('09:00', '09:30', {kindIds: [gone.id, kept.id]}),
  ]);
  await admin.post('/slots/clear', {queueId, from: '2027-02-09', until: '2027-02-09'});
  await admin.delete(`/kinds/${gone.id}`);
  await server.catchUp();

  expect(await calendar('2027-02-09')).toEqual([]);
  expect([await freeOn(TUESDAY), await freeOn(TUESDAY, `kindId=${kept.id}`)]).toEqual([[], ['09:00']]);
  expect((await admin.get(`/agenda?from=${TUESDAY}&until=${TUESDAY}`)).stretches).toMatchObject([
    {kindIds: null, online: 'never'},
    {kindIds: [kept.id], online: 'always'},
  ]);
  await admin.post(`/slots/${(await calendar())[0].id}/book`, {name: 'Ben', kindId: kept.id});
});
