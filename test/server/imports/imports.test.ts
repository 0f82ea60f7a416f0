import {describe, expect, test} from 'vitest';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {csvOf, manyRows, sample} from '#test/support/imports';
import {testServer} from '#test/support/onBothDatabases';

const HEADINGS = 'Datum;Uhrzeit;Dauer;Patient;E-Mail';
const onTuesday = (...rows: string[]) => csvOf(HEADINGS, ...rows.map(row => `${TUESDAY};${row}`));

async function practice(server?) {
  const calendar = await openCalendar(server ?? (await testServer()));
  const {admin} = calendar;
  return {
    ...calendar,
    preview: (file: Buffer, query = '') => admin.post(`/imports/preview?${query}`, file),
    run: (file: Buffer, query = '') => admin.post(`/imports?${query}`, file),
    bookings: async () => (await admin.get('/bookings')).items,
  };
}

const reasonsIn = ({skipped}) => skipped.map(({row, reason}) => [row, reason]);

describe('the preview', () => {
  test('reads every sample as expected, and stores nothing', async () => {
    const {preview, admin, bookings} = await practice();
    const absent = {birthDate: null, phone: null, reason: null, calendar: null};
    for (const [name, items] of Object.entries<object[]>(JSON.parse(String(sample('expected.json'))))) {
      expect((await preview(sample(name))).items, name).toMatchObject(items.map(item => ({...absent, ...item})));
    }
    expect(reasonsIn(await preview(sample('google-style.ics')))).toEqual([
      [4, 'cancelled'],
      [5, 'all_day'],
    ]);
    expect([await bookings(), await admin.get('/imports')]).toEqual([[], {items: []}]);
  });

  test('points out who would come to an absent doctor, or to a closed practice', async () => {
    const {admin, queueId, preview} = await practice();
    await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY});
    const [maundyThursday, goodFriday] = ['2027-03-25', '2027-03-26'];
    const file = csvOf(HEADINGS, ...[TUESDAY, maundyThursday, goodFriday].map(day => `${day};8:00;10;Eva`));
    expect((await preview(file)).items.map(({remarks}) => remarks)).toEqual([['doctor_absent'], [], ['day_closed']]);
  });

  test('names the cause of a refusal, or asks', async () => {
    const {admin, preview} = await practice();
    const ambiguous = csvOf(HEADINGS, '03/04/2027;8:00;10;Eva');
    expect(await admin.request('POST', '/imports/preview', ambiguous)).toMatchObject({
      status: 400,
      body: {code: 'import_date_order', message: expect.stringContaining('Row 2, 03/04/2027')},
    });
    expect((await preview(ambiguous, 'questions=ask')).question).toBe('import_date_order');
    expect((await preview(ambiguous, 'dateOrder=dayFirst')).items[0].start).toBe('2027-04-03T06:00:00.000Z');
    const picture = await admin.request('POST', '/imports/preview', Buffer.from('89504e470d0a1a0a0000', 'hex'));
    expect([picture.status, picture.body.code]).toEqual([400, 'import_unreadable']);
  });

  test('reads a file of the stated size, and refuses one byte more', async () => {
    const {admin} = await practice();
    const statusOf = async (bytes: number) =>
      (await admin.request('POST', '/imports/preview', Buffer.alloc(bytes, '%PDF'))).status;
    expect([await statusOf(IMPORT_LIMITS.bytes), await statusOf(IMPORT_LIMITS.bytes + 1)]).toEqual([400, 413]);
  });

  test('matches doctors by name, and leaves the others to staff', async () => {
    const {admin, preview, run, addQueue, queueId} = await practice();
    const [file, probe] = [sample('doctolib-french-headers.csv'), await addQueue('Frau Dr. med. Probe')];
    expect((await preview(file)).doctors).toEqual([
      {calendar: 'Dr. Probe', rows: 2, queueId: probe},
      {calendar: 'Labor', rows: 1, queueId: null},
    ]);
    expect((await admin.request('POST', '/imports', file)).body.code).toBe('import_doctor_unknown');
    expect(reasonsIn(await preview(file, 'doctors=,none'))).toEqual([[3, 'doctor_left_out']]);
    expect((await run(file, `doctors=,${queueId}`)).added).toBe(3);
  });

  test('lists what clashes with the calendar or with the file, unless that is to be squeezed in', async () => {
    const {preview, run, addSlots, book, bookings} = await practice();
    await book((await addSlots())[0]);
    const file = onTuesday('09:10;10;Eva', '09:20;20;Mia', '09:30;5;Ben', '09:40;5;Tom', '09:40;5;tom');
    expect(reasonsIn(await preview(file))).toEqual([
      [2, 'clashing'],
      [4, 'clashing'],
      [6, 'duplicate'],
    ]);
    await run(file, 'clashes=squeeze');
    expect((await bookings()).filter(({squeezed}) => squeezed).map(({name}) => name)).toEqual(['Eva', 'Ben']);
  });
});

describe('an import', () => {
  test('takes the slots under times off the grid, and taking it back frees them', async () => {
    const {admin, run, addSlots, free, bookings} = await practice();
    const slots = await addSlots();
    const done = await run(onTuesday('09:07;13;Eva', '09:45;15;Mia', '19:00;20;Ben'));
    expect(done).toMatchObject({state: 'done', total: 3, added: 3});
    expect((await free()).map(({id}) => id)).toEqual([slots[2].id]);
    expect((await bookings()).map(({slotId}) => slotId)).toEqual([null, slots[3].id, null]);

    expect(await admin.post(`/imports/${done.id}/take-back`)).toMatchObject({state: 'taken_back', removed: 3, kept: 0});
    expect([await bookings(), (await free()).length, (await admin.get('/cancellations')).items]).toEqual([[], 4, []]);
    expect((await run(onTuesday('09:07;13;Eva'))).added).toBe(1);
  });

  test('that is taken back leaves the weekly schedule of all its days as it was', async () => {
    const {admin, run, free, queueId} = await practice();
    const week = [2, 3, 4].map(weekday => ({weekday, from: '09:00', until: '10:00', minutes: 15}));
    await admin.put(`/queues/${queueId}/schedule`, {week});
    const starts = async () => (await free('until=2027-02-05')).map(({start}) => start);
    const before = await starts();
    const {id} = await run(csvOf(HEADINGS, `${TUESDAY};09:00;15;Eva`, '2027-02-04;09:30;15;Mia'));
    expect(await starts()).toHaveLength(before.length - 2);
    await admin.post(`/imports/${id}/take-back`);
    expect(await starts()).toEqual(before);
  });

  test('adds nothing the second time, also at once, and after bookings were moved or cancelled', async () => {
    const {admin, run, preview, addSlots, bookings} = await practice();
    const slots = await addSlots();
    const file = onTuesday('09:00;10;Eva', '09:15;10;Mia', '09:30;10;Ben');
    const both = await Promise.all([run(file), run(file)]);
    expect(both[0].added + both[1].added).toBe(3);
    const [eva, mia] = await bookings();
    await admin.patch(`/bookings/${eva.id}`, {slotId: slots[3].id});
    await admin.delete(`/bookings/${mia.id}`);
    expect((await run(file)).added).toBe(0);
    expect(reasonsIn(await preview(onTuesday('11:00;10;Tom', '09:30;10;Ben')))).toEqual([[3, 'duplicate']]);

    const first = both.find(({added}) => added > 0);
    expect(await admin.post(`/imports/${first.id}/take-back`)).toMatchObject({removed: 1, kept: 1});
    expect((await bookings()).map(({name}) => name)).toEqual(['Eva']);
  });

  test('sends nobody to an absent doctor, or to a closed practice', async () => {
    const {server, admin, queueId, run} = await practice();
    await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY});
    const days = {absent: TUESDAY, open: '2027-03-25', holiday: '2027-03-26'};
    const rows = Object.entries(days).map(([name, day]) => `${day};8:00;10;Eva;${name}@example.org`);
    expect(await run(csvOf(HEADINGS, ...rows), 'tell=confirmation')).toMatchObject({added: 3});
    for (const eve of ['02-01', '03-24', '03-25']) {
      await server.catchUp();
      server.clock.set(`2027-${eve}T17:05:00+01:00`);
    }
    await server.catchUp();
    expect(Object.keys(days).map(name => server.mailbox.triesTo(`${name}@example.org`))).toEqual([0, 2, 0]);
  });

  test('makes up for what it held back, once, when the doctor is there or the day opens after all', async () => {
    const {server, admin, queueId, run} = await practice();
    const absence = await admin.post('/absences', {queueIds: [queueId], from: TUESDAY, until: TUESDAY});
    const rowOf = (name: string, day: string, hour: number) => `${day};${hour}:00;10;Eva;${name}@example.org`;
    const tellings = ['nothing', 'reminder', 'confirmation'];
    for (const [hour, tell] of tellings.entries()) {
      await run(csvOf(HEADINGS, rowOf(tell, TUESDAY, 8 + hour), rowOf(tell, '2027-03-26', 8 + hour)), `tell=${tell}`);
    }
    const counts = async () => {
      await server.catchUp();
      return tellings.map(name => server.mailbox.triesTo(`${name}@example.org`));
    };
    await admin.delete(`/absences/${absence.id}`);
    expect(await counts()).toEqual([0, 0, 1]);
    for (const closed of [false, true, false]) {
      await admin.patch('/practice/holidays', {closedOn: {'2027-03-26': closed}});
      expect(await counts()).toEqual([0, 0, 2]);
    }
    server.clock.set('2027-03-25T17:05:00+01:00');
    expect(await counts()).toEqual([0, 1, 3]);
  });

  test('tells patients only what was asked for, and of taking back only those who were told', async () => {
    const {server, admin, run} = await practice();
    const mailsTo = (name: string) => server.mailbox.triesTo(`${name}@example.org`);
    const imports = [];
    for (const [hour, tell] of ['nothing', 'reminder', 'confirmation'].entries())
      imports.push(await run(onTuesday(`1${hour}:00;10;Eva;${tell}@example.org`), hour ? `tell=${tell}` : ''));
    const counts = async () => {
      await server.catchUp();
      return ['nothing', 'reminder', 'confirmation'].map(mailsTo);
    };
    expect(await counts()).toEqual([0, 0, 1]);
    server.clock.set('2027-02-01T16:05:00Z');
    expect(await counts()).toEqual([0, 1, 2]);
    for (const {id} of imports) await admin.post(`/imports/${id}/take-back`);
    expect(await counts()).toEqual([0, 2, 3]);
  });

  test('of many rows shows its progress, and a request that is sent again is the same import', async () => {
    const {admin, preview} = await practice();
    const file = csvOf(...manyRows(2100, ['Dr. Probe'], TUESDAY).map(cells => cells.join(';')));
    expect((await preview(file)).items).toHaveLength(2100);
    const live = await admin.watch('imports');
    const send = () => admin.post('/imports', file, {'idempotency-key': 'one'});
    const done = await send();
    expect(await send()).toEqual({...done, added: 2100});
    expect((await live.until(({items}) => items[0]?.state === 'done')).items).toHaveLength(1);
    expect(live.messages.some(({view: {items}}) => items[0]?.state === 'running')).toBe(true);
    live.close();
  });
});

describe('the export', () => {
  test.each(['csv', 'ics'])('as %s imports again unchanged, and is audited', async format => {
    const from = await practice();
    const to = await practice(from.server);
    const ids = [];
    for (const {admin, addQueue} of [from, to]) {
      const queueId = await addQueue('Dr. Weiß; Süd');
      ids.push({queueId, kindId: (await admin.post('/kinds', {name: 'EKG', minutes: 20, queueIds: [queueId]})).id});
    }
    const reason = '=1+1, -"Knie"; C:\\neu\nzweite Zeile';
    const details = {birthDate: '1948-03-14', phone: '+491713920001', email: 'zoe@example.org', reason};
    const visit = {start: '2027-10-31T07:07:00Z', minutes: 23, squeeze: true, ...ids[0]};
    await from.admin.post('/bookings', {...visit, ...details, name: "D'Angelo, Zoë"});
    await from.admin.post('/bookings', {...visit, kindId: undefined, name: '@Олена'});

    const file = await from.admin.post(`/exports/bookings.${format}`, undefined, {'accept-language': 'fr'});
    expect((await from.run(file)).added).toBe(0);
    expect((await to.preview(file)).items.map(({email}) => email).sort()).toEqual([null, details.email]);
    await to.run(file);
    const essence = async ({bookings}) =>
      (await bookings())
        .map(({id: _id, queueId: _queue, kindId: _kind, kind, ...rest}) => ({...rest, kind: kind?.name}))
        .sort((a, b) => a.name.localeCompare(b.name));
    expect(await essence(to)).toEqual(await essence(from));
    expect((await to.bookings()).map(({queueId}) => queueId)).toEqual([ids[1].queueId, ids[1].queueId]);
    expect((await from.admin.get('/audit')).items[0]).toMatchObject({
      action: 'bookings_exported',
      actor: from.admin.email,
    });
  });
});
