import {describe, expect, test} from 'vitest';
import {HOUR, MINUTE, RETENTION} from '#common/domain/time';
import {openCalendar} from '#test/support/appointments';
import {GDT_SETTINGS, gdtFile, readStrictly, sendPatient, type Fields} from '#test/support/gdt';
import {testServer} from '#test/support/onBothDatabases';
import {readPdf} from '#test/support/pdf';
import {allRows, tablesQuoting} from '../trust/tables';

const KAETHE = {name: 'Käthe Weiß', birthDate: '1984-02-29'};

async function monday() {
  const server = await testServer();
  const practice = await openCalendar(server);
  const {admin} = practice;
  return {
    ...practice,
    slots: await practice.addSlots({from: '2027-02-01', startTime: '14:00', endTime: '15:00'}),
    send: (fields?: Fields, query?: object) => sendPatient(admin, gdtFile(fields), query),
    tickets: async () => (await admin.get('/tickets')).items,
  };
}

describe('a patient from the practice software', () => {
  test('is checked in for their next booking today, once, however the name was typed', async () => {
    const {server, admin, book, slots, send, tickets, queueId, code} = await monday();
    await book(slots[0], {...KAETHE, birthDate: '1960-01-01'});
    const own = await book(slots[1], {...KAETHE, name: 'weiss, kaethe'});
    const later = await book(slots[2], KAETHE);

    const sent = await send({}, {queueId});
    expect(sent).toMatchObject({checkedInId: own.id, bookingIds: [later.id], ticket: {number: 'A01'}});
    expect(await send({3101: 'Married-Since'}, {queueId})).toMatchObject({checkedInId: null, ticket: sent.ticket});
    expect(await tickets()).toMatchObject([{patientName: 'weiss, kaethe', presence: 'here'}]);
    const {items} = await own.device.get(`/practices/${code}/my-data`);
    expect(items.flatMap(({facts}) => facts)).toContainEqual({name: 'patientNumber', value: '20981'});

    await admin.delete(`${own.path}/check-in`);
    expect((await admin.get('/gdt/patients?ownName=wartezim')).items).toMatchObject([{ticket: null}]);
    await own.device.delete('/devices/me');
    expect((await allRows(server)).patientNumbers ?? []).toEqual([]);
  });

  test('is neither checked in nor queued while it is in doubt which booking is theirs', async () => {
    const {book, slots, send, tickets, queueId} = await monday();
    const namesakes = [await book(slots[0], {name: KAETHE.name}), await book(slots[1], {name: KAETHE.name})];
    const similar = await book(slots[2], {name: 'Hans Berg', birthDate: '1950-01-01'});
    expect((await send({}, {queueId})).bookingIds).toEqual(namesakes.map(({id}) => id));
    const hans = {3000: '3', 3101: 'Berg', 3102: 'Hans Peter', 3103: '01011950'};
    expect((await send(hans, {queueId})).bookingIds).toEqual([similar.id]);
    expect(await tickets()).toEqual([]);
  });

  test('is checked in by name alone only if no phone number speaks against it', async () => {
    const {book, slots, send} = await monday();
    const namesake = await book(slots[0], {name: KAETHE.name, phone: '0171 3920002'});
    const own = await book(slots[1], {name: 'Eva Weiß', phone: '0171 3920001'});
    expect(await send()).toMatchObject({checkedInId: null, bookingIds: [namesake.id]});
    expect(await send({3000: '2', 3102: 'Eva'})).toMatchObject({checkedInId: own.id});
  });

  test('is checked in although their twin is waiting', async () => {
    const {admin, book, slots, send, queueId} = await monday();
    await admin.post('/tickets', {queueId, patientName: 'Lotte Weiß', birthDate: KAETHE.birthDate});
    const own = await book(slots[0], KAETHE);
    expect(await send()).toMatchObject({checkedInId: own.id});
  });

  test('is queued at once where the desk wants that, which can be undone', async () => {
    const {admin, send, tickets, queueId} = await monday();
    expect(await send()).toMatchObject({ticket: null, phone: '+491713920001', putAway: false});
    const long = {3102: 'Käthe Maria Theresia Anna', 3100: 'von', 3101: 'Weiß-Hohenstein-Lauterbach'};
    const {undoId} = await send(long, {queueId});
    const patientName = 'Käthe von Weiß-Hohenstein-Lauterbach';
    expect(await tickets()).toMatchObject([{patientName, birthDate: KAETHE.birthDate, phone: '+491713920001'}]);
    await admin.post(`/undo/${undoId}`);
    expect(await tickets()).toEqual([]);
  });

  test('is only offered from an old file, to show a result, for a filing, and at a closed queue', async () => {
    const {admin, send, tickets, queueId} = await monday();
    expect(await send({}, {queueId, old: 'true'})).toMatchObject({obstacle: 'gdt_old_file'});
    await send({8000: '6311'}, {queueId});
    await admin.post('/gdt/expected', {ownName: 'WARTEZIM', expected: true});
    expect(await send({}, {queueId})).toMatchObject({obstacle: 'gdt_expected'});
    await admin.patch(`/queues/${queueId}`, {open: false});
    expect(await send({}, {queueId})).toMatchObject({obstacle: 'queue_closed', putAway: false});
    expect(await tickets()).toEqual([]);
  });

  test('is taken once by desks that send the same file together, and seen only under its name', async () => {
    const {server, admin, addStaff, tickets, queueId} = await monday();
    const [colleague, other] = [await addStaff(), await server.createPractice()];
    const take = (desk, version = 'one') =>
      desk.post(`/gdt/files?ownName=WARTEZIM&queueId=${queueId}&version=${version}`, gdtFile());
    const answers = await Promise.all([admin, colleague, admin, colleague].map(desk => take(desk)));
    expect(answers.filter(({takenBefore}) => !takenBefore)).toHaveLength(1);
    const [ticket] = await tickets();
    await admin.post(`/tickets/${ticket.id}/remove`, {});
    expect(await take(colleague)).toEqual({takenBefore: true});
    expect(await tickets()).toHaveLength(1);
    expect(await take(colleague, 'two')).toEqual({takenBefore: false});
    expect((await admin.get('/gdt/patients?ownName=DESK2')).items).toEqual([]);
    expect((await other.admin.get('/gdt/patients?ownName=WARTEZIM')).items).toEqual([]);
  });

  test('leaves a sealed number that goes with their record, and nothing else', async () => {
    const {server, admin, send, walkIn} = await monday();
    const {id} = await send({3000: 'NR-20981'});
    const own = await walkIn(KAETHE.name, KAETHE);
    const retyped = await walkIn('Otto Berg');
    await admin.post(`/gdt/patients/${id}/put-away`, {recordIds: [own.id, retyped.id]});
    const rows = await allRows(server);
    expect(rows.patientNumbers).toMatchObject([{id: own.id}]);
    expect(JSON.stringify(rows)).not.toMatch(/NR-20981|Käthe/);

    server.clock.advance(16 * MINUTE);
    await server.catchUp();
    expect(await tablesQuoting(server, ['NR-20981'])).toEqual(['patientNumbers']);
    server.clock.advance(RETENTION);
    await server.catchUp();
    expect(await tablesQuoting(server, ['NR-20981', 'Käthe'])).toEqual([]);
  });
});

describe('to the record', () => {
  async function withFiling() {
    const practice = await monday();
    const {admin} = practice;
    const result = (subject, sent, more = {}) =>
      admin.request('POST', '/gdt/results', {...GDT_SETTINGS, subject, sentPatientId: sent.id, ...more});
    const fieldsOf = async (...given: Parameters<typeof result>) =>
      readStrictly(Buffer.from((await result(...given)).body.base64, 'base64'));
    return {...practice, result, fieldsOf, device: practice.server.patient()};
  }

  test('a form goes under the number of the patient whose name and date of birth agree', async () => {
    const {admin, device, send, result, fieldsOf} = await withFiling();
    const fields = [
      {key: 'born', label: 'Wann geboren?', type: 'date', dateRange: 'birth', required: true},
      {key: 'allergy', label: 'Allergien', type: 'text', required: false},
    ];
    const form = await admin.post('/forms', {title: 'Anamnese', fields, published: true});
    const answers = {born: KAETHE.birthDate, allergy: 'Nüsse'};
    const {id} = await device.post(`/forms/${form.id}/submissions`, {patientName: KAETHE.name, answers});
    const subject = {kind: 'request', id};

    for (const other of [{3103: '01011960'}, {3102: 'Lotte'}, {3103: ''}]) {
      const sent = await send(other);
      expect((await result(subject, sent)).body.code).toBe('gdt_other_patient');
      expect((await admin.request('POST', '/gdt/filings', {subject, sentPatientId: sent.id})).status).toBe(409);
    }
    expect((await result(subject, await send({3000: ''}), {confirmed: true})).body.code).toBe('gdt_no_number');

    const sent = await send({8000: '6302', 8402: 'FRAG01', 8316: 'CGM TURBOMED'});
    const filed = await fieldsOf(subject, sent, {folderPath: 'C:\\GDT'});
    expect(filed).toMatchObject({3000: ['20981'], 3101: ['Weiß'], 8402: ['FRAG01'], 8315: ['CGM TURBOMED']});
    expect(filed[6228]).toEqual(expect.arrayContaining(['Anamnese', 'Allergien: Nüsse', 'Wann geboren? 29.02.1984']));
    expect(filed[6305][0]).toMatch(/^C:\\GDT\\W\w{7}\.pdf$/);

    const filing = () => admin.get(`/gdt/filing?kind=request&id=${id}`);
    expect(await filing()).toEqual({...KAETHE, patientNumber: null, filedAt: null});
    await admin.post('/gdt/filings', {subject, sentPatientId: sent.id});
    expect(await filing()).toMatchObject({patientNumber: '20981', filedAt: expect.stringMatching(/^2027-02-01/)});
  });

  test('of a chat that one phone has led for two people, only this patient’s part is filed', async () => {
    const {admin, device, code, send, fieldsOf} = await withFiling();
    await device.post(`/practices/${code}/messages`, {patientName: 'Ben Weiß', body: 'Ben hat Fieber.'});
    const [{id}] = (await admin.get('/threads')).items;
    await admin.post(`/threads/${id}/messages`, {body: 'Kommen Sie mit Ben.'});
    await device.post(`/practices/${code}/messages`, {patientName: KAETHE.name, body: 'Und mein Befund?'});
    expect((await fieldsOf({kind: 'chat', id}, await send(), {confirmed: true}))[6228]).toEqual([
      'Chat',
      'Nachrichten unter einem anderen Namen sind weggelassen.',
      expect.stringContaining('Und mein Befund?'),
    ]);
  });

  test('a chat has no date of birth, so the desk must confirm; its number goes with it', async () => {
    const {server, admin, device, code, send, result, fieldsOf} = await withFiling();
    await device.post(`/practices/${code}/messages`, {patientName: KAETHE.name, body: 'Ist mein Befund da?'});
    const [{id}] = (await admin.get('/threads')).items;
    await admin.post(`/threads/${id}/messages`, {body: 'Ja, alles gut.'});
    const [subject, sent] = [{kind: 'chat', id}, await send({3000: 'NR-20981'})];

    expect((await result(subject, sent)).status).toBe(409);
    expect((await fieldsOf(subject, sent, {confirmed: true}))[6228]).toEqual([
      'Chat',
      expect.stringMatching(/^Käthe Weiß, 01.02.2027, 09:0\d: Ist mein Befund da\?$/),
      expect.stringMatching(/^Praxis Nord, 01.02.2027, 09:0\d: Ja, alles gut\.$/),
    ]);
    expect(JSON.stringify(await readPdf(await admin.get(`/gdt/pdf?kind=chat&id=${id}`)))).toContain('Ja, alles gut.');

    await admin.post('/gdt/filings', {subject, sentPatientId: sent.id, confirmed: true});
    server.clock.advance(HOUR);
    await server.catchUp();
    expect((await result(subject, sent, {confirmed: true})).status).toBe(404);
    expect(await tablesQuoting(server, ['NR-20981'])).toEqual(['patientNumbers']);
    await device.delete('/devices/me');
    expect(await tablesQuoting(server, ['NR-20981'])).toEqual([]);
  });
});
