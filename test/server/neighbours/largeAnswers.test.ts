import sharp from 'sharp';
import {expect, test} from 'vitest';
import {STATISTICS_DAYS} from '#common/contract/statistics';
import {addDays, DAY, MINUTE} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {MONDAY, stoppedClock} from '../trust/busyPractice';

const times = <Value>(count: number, make: (place: number) => Value) =>
  Array.from({length: count}, (_, at) => make(at));

async function openPractice() {
  const calendar = await openCalendar(await testServer({clock: stoppedClock()}));
  const {store} = calendar.server.services;
  const insert = (table, rowsOf: (scope) => Promise<object[]>) =>
    store.write(calendar.id, async scope => {
      for (const rows = await rowsOf(scope); rows.length > 0;) await scope.insertRows(table, rows.splice(0, 300));
    });
  return {...calendar, insert};
}

test('twenty posters and four logos of 50 megapixels, all at once, are all made', {timeout: 120_000}, async () => {
  const {admin} = await openPractice();
  const logo = await sharp({create: {width: 10_000, height: 5000, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();
  const [posters, logos] = await Promise.all([
    Promise.all(times(20, () => admin.get('/practice/poster'))),
    Promise.all(times(4, () => admin.put('/practice/logo', logo))),
  ]);
  expect(posters.map(pdf => pdf.toString('latin1', 0, 5))).toEqual(times(20, () => '%PDF-'));
  expect(new Set(logos.map(({logoUrl}) => logoUrl)).size).toBe(4);
});

test('two years of statistics come whole and in order', async () => {
  const {admin, queueId, insert} = await openPractice();
  const counts = {seen: 6, noShows: 1, left: 1, waitMinutes: 120, homeMinutes: 60, windows: 5, windowsHeld: 4};
  const hours = JSON.stringify([8, 9].map(hour => ({hour, ...counts})));
  const days = times(STATISTICS_DAYS - 1, place => addDays(MONDAY, place + 1 - STATISTICS_DAYS));
  await insert('queueDays', async ({now}) =>
    days.map(day => ({id: day, queueId, queueName: 'Q', day, hours, expiresAt: now + DAY})),
  );
  const lines = String(await admin.get(`/statistics.csv?days=${STATISTICS_DAYS}`))
    .split('\r\n')
    .slice(1, -1);
  expect(lines.map(line => line.split(';').toSpliced(1, 2).join(' '))).toEqual(
    days.flatMap(day => [8, 9].map(hour => `${day} ${hour} 6 1 1 20 120 60 5 4`)),
  );
});

test('more requests than are fetched at once are listed whole and in order', async () => {
  const {server, id, admin, insert} = await openPractice();
  const first = await server.patient().post('/prescriptions', {practiceId: id, patientName: 'Mia', medication: 'ASS'});
  const ids = times(900, place => `copy ${900 - place}`);
  await insert('requests', async scope => {
    const row = await scope.findRow('requests', first.id);
    const content = scope.open(row, 'content');
    return ids.map((copy, place) => ({
      ...row,
      id: copy,
      rev: row.rev + place + 1,
      content: scope.seal(copy, 'content', content),
    }));
  });
  expect((await admin.get('/prescriptions')).items.map(item => item.id)).toEqual([first.id, ...ids]);
});

test('the second calendar counts thousands of bookings once each, and lists the earliest', async () => {
  const {admin, addSlots, book, insert} = await openPractice();
  await admin.put('/second-calendar', {isOn: true});
  const first = await book((await addSlots())[0]);
  await insert('bookings', async scope => {
    const row = await scope.findRow('bookings', first.id);
    const startOf = (place: number) => row.start + Math.ceil((place + 1) / 7) * MINUTE;
    return times(2500, place => ({
      ...row,
      id: `${place}`,
      start: startOf(place),
      name: scope.seal(`${place}`, 'name', 'X'),
    }));
  });
  const {total, items} = await admin.get('/second-calendar');
  expect([total, items.length, items[0].id]).toEqual([2501, 50, first.id]);
});
