import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays, MINUTE} from '#common/domain/time';
import {stoppedClock} from '#test/server/trust/busyPractice';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

const starts = slots => slots.map(slot => slot.start);

test('Mondays at 08:00 stay at 08:00 across the clock change, and skip Easter Monday', async () => {
  const {addSlots, book, free} = await openCalendar(await testServer());
  const slots = await addSlots({
    from: '2027-03-22',
    until: '2027-04-05',
    weekdays: [1],
    startTime: '08:00',
    endTime: '08:15',
  });
  expect(starts(slots)).toEqual(['2027-03-22T07:00:00.000Z', '2027-04-05T06:00:00.000Z']);
  expect(await free('from=2027-04-05&until=2027-04-05')).toEqual([
    {id: slots[1].id, queueId: slots[1].queueId, start: slots[1].start, minutes: 15},
  ]);
  for (const slot of slots) expect((await book(slot)).start).toBe(slot.start);
  expect(await free()).toEqual([]);
});

test('reads dates and times as people type them', async () => {
  const {addSlots} = await openCalendar(await testServer());
  expect(starts(await addSlots({from: '2.2.2027', startTime: '9', endTime: '09.15'}))).toEqual([
    '2027-02-02T08:00:00.000Z',
  ]);
});

test('an overlap in one queue is refused whole, naming the clash', async () => {
  const {admin, series, addSlots, addQueue, free} = await openCalendar(await testServer());
  await addSlots({endTime: '09:15'});
  const clashing = series({from: '2027-02-01', until: '2027-02-05', startTime: '09:10', endTime: '09:25'});
  const {status, body} = await admin.request('POST', '/slots/series', clashing);
  expect([status, body.code, body.details]).toMatchObject([
    409,
    'slot_overlap',
    {day: TUESDAY, from: '09:00', until: '09:15'},
  ]);
  expect(body.message).toContain('2027-02-02, 09:00-09:15');
  expect(await free()).toHaveLength(1);

  expect(await addSlots({startTime: '09:15', endTime: '09:30'})).toHaveLength(1);
  expect(await addSlots({queueId: await addQueue('Labor'), endTime: '09:15'})).toHaveLength(1);
});

test('a series that is backwards, empty or too large is refused with the reason, and creates nothing', async () => {
  const {admin, series, free} = await openCalendar(await testServer());
  const post = more => admin.request('POST', '/slots/series', series(more));
  const fields = async more => (await post(more)).body.fields;
  expect(await fields({until: '2027-02-01'})).toEqual({until: {code: 'ends_before_start'}});
  expect(await fields({endTime: '08:00'})).toEqual({endTime: {code: 'ends_before_start'}});
  expect(await fields({weekdays: []})).toEqual({weekdays: {code: 'required'}});
  expect(await fields({from: 'soon', until: TUESDAY})).toEqual({from: {code: 'invalid_date'}});
  expect(await outcome(post({weekdays: [3]}))).toBe('422 series_empty');
  expect(await outcome(post({minutes: 90}))).toBe('422 series_empty');
  expect(await outcome(post({from: '2027-01-04'}))).toBe('422 series_past');
  expect(await outcome(post({from: '2027-03-29'}))).toBe('422 series_closed');
  expect(await outcome(post({until: '2199-01-01', minutes: 1}))).toBe('422 series_limit');
  expect(await outcome(post({until: '2199-01-01'}))).toBe('422 series_too_far');
  expect(await outcome(post({queueId: 'elsewhere'}))).toBe('404 not_found');
  expect(await free()).toEqual([]);
});

test('takes a series of 20,000', async () => {
  const {addSlots, free} = await openCalendar(await testServer());
  const series = {until: '2027-08-20', startTime: '08:00', endTime: '16:20', minutes: 5, includeHolidays: true};
  expect(await addSlots(series)).toHaveLength(20_000);
  expect(await free()).toHaveLength(20_000);
});

test.each([
  ['DE', null, '2027-05-27', false],
  ['DE', 'BY', '2027-05-27', true],
  ['DE', 'HH', '2027-05-27', false],
  ['AT', null, '2027-10-26', true],
  ['CH', null, '2027-08-01', true],
  ['CH', 'TI', '2027-03-19', true],
  ['CH', 'ZH', '2027-03-19', false],
])('in %s, region %s, %s is a holiday: %s', async (country, region, from, holiday) => {
  const {admin, series} = await openCalendar(await testServer(), {country});
  await admin.patch('/practice/holidays', {region});
  expect(await outcome(admin.request('POST', '/slots/series', series({from})))).toBe(
    holiday ? '422 series_closed' : '201',
  );
});

test("only an admin sets the region, and only one of the practice's country", async () => {
  const {admin, addStaff} = await openCalendar(await testServer());
  expect((await admin.get('/regions')).items).toContainEqual({code: 'HH', name: 'Hamburg'});
  expect(await outcome(admin.request('PATCH', '/practice/holidays', {region: 'ZH'}))).toBe('400 invalid_input');
  expect(await outcome((await addStaff()).request('PATCH', '/practice/holidays', {region: 'HH'}))).toBe(
    '403 forbidden',
  );
  expect((await admin.get('/closed-days?from=2027-03-29&until=2027-03-30&language=en')).items).toEqual([
    {day: '2027-03-29', holiday: 'Easter Monday'},
  ]);
});

test('slots are not offered while their day is closed, unless they were put there on purpose', async () => {
  const {admin, server, addSlots, free} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  await admin.patch('/practice/holidays', {closedDays: [{from: TUESDAY, until: '2027-02-03'}]});
  expect(await free()).toEqual([]);
  expect(await outcome(server.patient().request('POST', `/slots/${slot.id}/book`, {name: 'Ben'}))).toBe(
    '422 slot_not_bookable',
  );

  expect(await addSlots({until: '2027-02-04', startTime: '11:00', endTime: '11:15'})).toHaveLength(1);
  await addSlots({from: '2027-02-03', endTime: '09:15', includeHolidays: true});
  expect(starts(await free())).toEqual(['2027-02-03T08:00:00.000Z', '2027-02-04T10:00:00.000Z']);

  await admin.patch('/practice/holidays', {closedDays: []});
  expect(await free()).toHaveLength(6);
});

test('notice and horizon bind patients, but not staff', async () => {
  const {admin, server, addSlots, free} = await openCalendar(await testServer());
  const slots = await addSlots({from: '2027-02-01', until: '2027-02-04', startTime: '10:00', endTime: '10:15'});
  await admin.patch('/practice', {bookingNoticeMinutes: 120, bookingHorizonDays: 2});
  expect(starts(await free())).toEqual(starts(slots.slice(1, 3)));
  for (const {id} of [slots[0], slots[3]]) {
    expect(await outcome(server.patient().request('POST', `/slots/${id}/book`, {name: 'Ben'}))).toBe(
      '422 slot_not_bookable',
    );
    expect(await outcome(admin.request('POST', `/slots/${id}/book`, {name: 'Ben'}))).toBe('201');
  }
});

test('slots are on offer from now to 365 days ahead', async () => {
  const {server, addSlots, free} = await openCalendar(await testServer());
  const [, later] = await addSlots({endTime: '09:30'});
  const [last] = await addSlots({from: '2028-02-02', until: '2028-02-03', endTime: '09:15'});
  server.clock.set('2027-02-02T08:01:00Z');
  expect(starts(await free('from=2020-01-01&until=2030-01-01'))).toEqual([later.start, last.start]);
});

test('finds the next free days however far away, for all queues or one', async () => {
  const {server, code, queueId, addSlots, addQueue} = await openCalendar(await testServer());
  const lab = await addQueue('Labor');
  await addQueue('Impfung');
  await addSlots({from: '2027-11-08', until: '2027-12-06', weekdays: [1]});
  await addSlots({queueId: lab, from: '2028-01-10'});
  const freeDays = async query => {
    const found = await server.nobody.get(`/practices/${code}/free-days?${query}`);
    return {...found, days: found.days.map(({day, slots}) => `${day} ${slots.length}`)};
  };
  expect(await freeDays('days=2')).toEqual({
    days: ['2027-11-08 4', '2027-11-15 4'],
    nextDay: '2027-11-22',
    lastDay: '2028-01-10',
    queueIds: [queueId, lab],
  });
  expect(await freeDays(`queueId=${lab}`)).toMatchObject({days: ['2028-01-10 4'], nextDay: null});
  expect((await freeDays('from=2027-12-01')).days).toEqual(['2027-12-06 4', '2028-01-10 4']);
});

test('a cancelled slot can be offered again, or gives way to a new series', async () => {
  const {admin, addSlots, calendar, free} = await openCalendar(await testServer());
  const [first, second] = await addSlots({endTime: '09:30'});
  for (const {id} of [first, second]) await admin.patch(`/slots/${id}`, {state: 'cancelled'});
  expect(await free()).toEqual([]);
  await admin.patch(`/slots/${first.id}`, {state: 'free'});
  const [longer] = await addSlots({startTime: '09:20', endTime: '09:50', minutes: 30});
  expect((await calendar()).map(({id, state}) => [id, state])).toEqual([
    [first.id, 'free'],
    [longer.id, 'free'],
  ]);
});

test('neither deleting free slots nor cancelling one that looked free touches a booking', async () => {
  const {admin, queueId, addSlots, book, calendar} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  await book(slot);
  expect(await admin.post('/slots/clear', {queueId, from: TUESDAY, until: TUESDAY})).toEqual({slots: 3});
  for (const body of [{state: 'cancelled', keepBooked: true}, {state: 'free'}]) {
    expect(await outcome(admin.request('PATCH', `/slots/${slot.id}`, body))).toBe('409 slot_taken');
  }
  expect(await calendar()).toMatchObject([{state: 'booked', booking: {name: 'Ayşe Yılmaz'}}]);
});

test('a queue with a future booking cannot be deleted; with free slots it can', async () => {
  const {admin, addSlots, addQueue, book, free} = await openCalendar(await testServer());
  const lab = await addQueue('Labor');
  const [slot] = await addSlots({queueId: lab});
  const {device} = await book(slot);
  expect(await outcome(admin.request('DELETE', `/queues/${lab}`))).toBe('409 queue_not_empty');
  await device.delete(`/slots/${slot.id}/booking`);
  await admin.delete(`/queues/${lab}`);
  expect(await free()).toEqual([]);
});

test('a patient who has still to be told of a cancellation stays on the list when the queue is deleted', async () => {
  const {admin, addSlots, addQueue, book, untold} = await openCalendar(await testServer());
  const lab = await addQueue('Labor');
  const [slot] = await addSlots({queueId: lab});
  const {id, cards, mine} = await book(slot);
  await admin.delete(`/slots/${slot.id}/booking`);
  await admin.delete(`/queues/${lab}`);
  for (const list of [await untold(), await mine()]) expect(list).toMatchObject([{id, state: 'cancelled'}]);
  expect(await cards()).toMatchObject([{kind: 'cancelled'}]);
});

test('any span of days lists what the whole year holds of it, near or far, as slots are booked and time passes', async () => {
  const {server, admin, addSlots, addQueue, book, free} = await openCalendar(await testServer({clock: stoppedClock()}));
  const hours = {from: '2027-02-01', until: '2027-05-01', startTime: '10:00', endTime: '11:00', minutes: 30};
  const lab = await addQueue('Labor');
  let left = [...(await addSlots(hours)), ...(await addSlots({...hours, queueId: lab}))];
  await admin.patch('/practice/holidays', {closedDays: [{from: '2027-02-04', until: '2027-02-04'}]});
  const ids = slots => slots.map(({id}) => id).sort();
  const spans = fc.record({skipped: fc.nat(20), days: fc.oneof(fc.nat(8), fc.nat(80)), onlyLab: fc.boolean()});

  for (const {skipped, days, onlyLab} of fc.sample(spans, {seed: 7, numRuns: 60})) {
    const [from, until] = [addDays('2027-01-30', skipped), addDays('2027-01-30', skipped + days)];
    const expected = left.filter(({start, queueId}) => {
      const day = start.slice(0, 10);
      const offered = day !== '2027-02-04' && Date.parse(start) >= server.clock.now();
      return offered && day >= from && day <= until && (!onlyLab || queueId === lab);
    });
    const listed = await free(`from=${from}&until=${until}${onlyLab ? `&queueId=${lab}` : ''}`);
    expect(ids(listed)).toEqual(ids(expected));
    expect(starts(listed)).toEqual(starts(listed).toSorted());

    if (days % 3 === 0 && listed[0]) {
      const {slotId} = await book(listed[0]);
      left = left.filter(({id}) => id !== slotId);
    }
    server.clock.advance(25 * MINUTE);
  }
});

test('the first answer of a large practice holds fewer days, and more can be asked for', async () => {
  const {server, code, addSlots, addQueue} = await openCalendar(await testServer());
  const week = {until: '2027-02-05', startTime: '06:00', endTime: '23:00', minutes: 5};
  await addSlots(week);
  await addSlots({...week, queueId: await addQueue('Dr. Nowak')});
  const ask = (query = '') => server.nobody.get(`/practices/${code}/free-days?${query}`);
  expect(await ask()).toMatchObject({days: [{day: TUESDAY}], nextDay: '2027-02-03', lastDay: '2027-02-05'});
  expect((await ask('days=3')).days).toHaveLength(3);
});

test('says beforehand which bookings cancelling some days would cancel', async () => {
  const {admin, queueId, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots({until: '2027-02-03'});
  const [{id}] = [await book(slots[0]), await book(slots.at(-1))];
  expect(await admin.get(`/slots/cancel?queueId=${queueId}&from=${TUESDAY}&until=${TUESDAY}`)).toEqual({
    bookingIds: [id],
  });
});
