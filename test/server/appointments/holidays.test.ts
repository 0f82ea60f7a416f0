import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

const isClosed = async ({admin}, day: string) =>
  (await admin.get(`/closed-days?from=${day}&until=${day}`)).items.length > 0;

test('a new practice closes on what is customary where it is', async () => {
  const server = await testServer();
  for (const [country, city, closed, open] of [
    ['DE', 'München', ['2028-08-15', '2028-01-06'], ['2028-08-08', '2027-11-17', '2027-12-24']],
    ['DE', 'Augsburg', ['2028-08-15', '2028-08-08'], []],
    ['DE', 'Dresden', ['2027-11-17'], ['2027-05-27', '2028-08-15']],
    ['DE', 'Kleinkleckersdorf', ['2027-03-29'], ['2028-08-15', '2027-02-08']],
    ['CH', 'Luzern', ['2027-03-29', '2027-05-17', '2029-01-02'], ['2027-03-19']],
    ['CH', 'zürich', ['2029-01-02'], ['2027-09-13', '2027-12-31']],
    ['CH', 'Neuchâtel', ['2027-05-17'], []],
    ['AT', 'Wien', ['2027-12-08'], ['2027-11-15', '2027-03-26']],
  ] as const) {
    const practice = await server.createPractice({country, city});
    for (const day of closed) expect(await isClosed(practice, day), `${city} ${day}`).toBe(true);
    for (const day of open) expect(await isClosed(practice, day), `${city} ${day}`).toBe(false);
  }
});

test.each(['DE', 'AT', 'CH'])('24 and 31 December are offered in %s, and a tick holds every year', async country => {
  const practice = await (await testServer()).createPractice({country});
  const {items} = await practice.admin.get('/holidays?language=en');
  expect(items.filter(({day}) => ['2027-12-24', '2027-12-31'].includes(day))).toMatchObject([
    {key: '12-24', name: 'Christmas Eve', closed: false},
    {key: '12-31', closed: false},
  ]);
  expect(items.map(({name}) => name)).not.toContain("Mother's Day");

  await practice.admin.patch('/practice/holidays', {closedOn: {'12-24': true}});
  await practice.admin.patch('/practice/holidays', {closedOn: {'easter 1': false}});
  const days = ['2027-12-24', '2028-12-24', '2027-03-29', '2028-04-17'];
  expect(await Promise.all(days.map(day => isClosed(practice, day)))).toEqual([true, true, false, false]);
});

test('closing on a holiday keeps its bookings, and opening offers its slots again', async () => {
  const {admin, addSlots, book, free} = await openCalendar(await testServer());
  const booking = await book((await addSlots({from: '2027-02-08'}))[0]);
  await admin.patch('/practice/holidays', {closedOn: {'easter -48': true}});
  expect(await free()).toEqual([]);
  expect(await booking.mine()).toMatchObject([{state: 'booked'}]);
  expect((await admin.get('/agenda/closed-days')).items).toEqual([{day: '2027-02-08', bookings: 1}]);
  await admin.patch('/practice/holidays', {closedOn: {'easter -48': false}});
  expect(await free()).toHaveLength(3);
});

test('a queue without hours takes no joins on a closed day', async () => {
  const server = await testServer();
  server.clock.set('2027-03-29T08:00:00Z');
  const {admin, code, queueId} = await server.createPractice();
  const join = () => outcome(server.patient().request('POST', '/tickets', {queueId, patientName: 'Ben'}));
  expect(await join()).toBe('409 queue_closed');
  expect((await server.nobody.get(`/practices/${code}`)).queues).toMatchObject([
    {open: false, closedReason: 'holiday'},
  ]);

  await admin.patch('/practice/holidays', {closedOn: {'easter 1': false}});
  expect(await join()).toBe('201');
  await admin.patch('/practice/holidays', {closedDays: [{from: '2027-03-29', until: '2027-03-29'}]});
  expect(await join()).toBe('409 queue_closed');
});

test('a practice that has chosen no region, as in release 1.0, follows its city', async () => {
  const practice = await (await testServer()).createPractice({city: 'München'});
  await practice.admin.patch('/practice/holidays', {region: null});
  expect(await isClosed(practice, '2028-08-15')).toBe(true);
  await practice.admin.patch('/practice/holidays', {region: 'HH'});
  expect(await isClosed(practice, '2028-08-15')).toBe(false);
});

test('a holiday can be opened once, until a choice for every year replaces that', async () => {
  const practice = await (await testServer()).createPractice();
  const easterMondays = () => Promise.all(['2027-03-29', '2028-04-17'].map(day => isClosed(practice, day)));
  await practice.admin.patch('/practice/holidays', {closedOn: {'2027-03-29': false}});
  expect(await easterMondays()).toEqual([false, true]);
  const {items} = await practice.admin.get('/holidays');
  expect(items.filter(({isException}) => isException)).toMatchObject([{key: 'easter 1', closed: false}]);
  await practice.admin.patch('/practice/holidays', {closedOn: {'easter 1': true}});
  expect(await easterMondays()).toEqual([true, true]);
});
