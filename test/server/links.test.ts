import {describe, expect, onTestFinished, test} from 'vitest';
import {EVERY_DAY} from '#test/support/appointments';
import type {Client} from '#test/support/client';
import {tokenOf} from '#common/domain/practice/personalLink';
import {testServer} from '#test/support/onBothDatabases';
import {readPdf} from '#test/support/pdf';
import {startPushService} from '#test/support/pushService';
import {tablesQuoting} from './trust/tables';

const MONDAY = '2027-02-01';
const ANNA = {name: 'Anna Berg', reason: 'Rückenschmerzen'};
const BORN = '1948-03-14';

async function setUp(env = {}) {
  const server = await testServer({env});
  server.clock.set(`${MONDAY}T08:00:00Z`);
  const {admin, code, queueId} = await server.createPractice();
  const times = {from: MONDAY, until: MONDAY, weekdays: EVERY_DAY, startTime: '09:20', endTime: '12:00', minutes: 20};
  const slots = (await admin.post('/slots/series', {queueId, ...times})).items;
  const at = `/practices/${code}`;
  return {
    ...{server, admin, queueId, slots, at},
    first: server.patient(),
    second: server.patient(),
    book: (by: Client, more = {}) => by.post(`/slots/${slots.shift().id}/book`, {...ANNA, ...more}),
    claim: (by: Client, record: {link: string}, more = {}) =>
      by.request('POST', `${at}/claims`, {token: tokenOf(record), ...more}),
    bookingsOn: async (device: Client) => (await device.get(`${at}/bookings`)).items,
  };
}

const outcome = ({status, body}) => `${status} ${body?.code ?? ''}`.trim();

describe('a personal link', () => {
  test('gives its one booking after the date of birth, and none of the first device’s other records', async () => {
    const {first, second, book, claim, bookingsOn, slots, at, queueId} = await setUp();
    const booking = await book(first, {birthDate: BORN, phone: '0171 3920001'});
    const other = await book(first, {name: 'Mia Berg'});
    const ticket = await first.post('/tickets', {queueId, patientName: 'Ben Berg'});
    await first.post(`${at}/messages`, {patientName: 'Anna', body: 'Hallo'});
    expect(booking.link).toMatch(/\/p\/\w{6}\/link#[A-Z\d]{20}$/);

    const preview = await second.request('POST', `${at}/claims/preview`, {token: tokenOf(booking)});
    expect(preview.body).toMatchObject({record: 'booking', start: booking.start, needsBirthDate: true});
    expect(outcome(await claim(second, booking))).toBe('422 birth_date_needed');
    expect(await bookingsOn(second)).toEqual([]);

    expect((await claim(second, booking, {birthDate: '14.3.48'})).body).toMatchObject({id: booking.id, ...ANNA});
    expect(await bookingsOn(second)).toMatchObject([{id: booking.id, ...ANNA}]);
    expect((await second.get(`${at}/messages`)).items).toEqual([]);
    expect((await second.get(`${at}/ticket`)).ticket).toBeNull();
    for (const path of [`/tickets/${ticket.id}`, `/bookings/${other.id}/calendar`, `${at}/contacts/${other.id}`]) {
      expect(outcome(await second.request('GET', path)), path).toBe('404 not_found');
    }

    await second.patch(`/bookings/${booking.id}`, {slotId: slots[0].id});
    expect((await bookingsOn(first)).find(({id}) => id === booking.id).start).toBe(slots[0].start);
  });

  test('locks after five different wrong dates from any devices, until the desk makes a new one', async () => {
    const {server, admin, first, second, book, claim, at} = await setUp();
    const booking = await book(first, {birthDate: BORN});
    const wrong = (day: number) => claim(server.patient(), booking, {birthDate: `1950-01-0${day}`});
    expect((await wrong(1)).body).toMatchObject({code: 'birth_date_wrong', details: {triesLeft: 4}});
    expect((await wrong(1)).body.details).toEqual({triesLeft: 4});
    const atOnce = await Promise.all([2, 3, 4, 5, 6, 7].map(wrong));
    expect(atOnce.filter(({body}) => body.code === 'birth_date_wrong')).toHaveLength(3);
    expect(outcome(await claim(second, booking, {birthDate: BORN}))).toBe('429 link_locked');
    expect(outcome(await claim(first, booking))).toBe('200');
    expect((await admin.get(`${at}/contacts/${booking.id}`)).locked).toBe(true);

    const renewed = await admin.post(`${at}/contacts/${booking.id}/new-link`);
    expect(outcome(await claim(second, renewed, {birthDate: BORN}))).toBe('200');
  });

  test('without a date of birth on file shows time and place, in every answer, and allows cancelling', async () => {
    const {admin, second, book, claim, bookingsOn, at, queueId} = await setUp();
    const kind = await admin.post('/kinds', {name: 'HIV-Test', minutes: 20, queueIds: [queueId]});
    const booking = await book(admin, {kindId: kind.id, phone: '0171 3920001', email: 'anna@example.org'});
    await admin.post(`/bookings/${booking.id}/messages`, {text: 'Seiteneingang'});
    const seen = [
      (await claim(second, booking, {birthDate: BORN})).body,
      await bookingsOn(second),
      await second.get(`${at}/cards`),
      await second.patch(`/bookings/${booking.id}`, {travelMinutes: 10}),
      await second.get(`${at}/contacts/${booking.id}`),
      await second.post(`/bookings/${booking.id}/check-in`),
      await second.get(`${at}/my-data`),
    ];
    expect(seen[0]).toMatchObject({start: booking.start, queueId});
    expect(JSON.stringify(seen)).toContain('Seiteneingang');
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Anna|Rücken|HIV|${kind.id}|3920001|anna@`));
    expect(outcome(await second.request('PATCH', `${at}/contacts/${booking.id}`, {email: 'x@example.org'}))).toBe(
      '403 forbidden',
    );
    expect(outcome(await second.request('POST', `${at}/contacts/${booking.id}/new-link`))).toBe('403 forbidden');

    await second.delete(`/slots/${booking.slotId}/booking`);
    expect((await admin.get('/bookings')).items).toEqual([]);
    expect(outcome(await claim(second, booking))).toBe('404 not_found');
  });

  test('without a date of birth cannot move or cancel behind the back of the device that booked', async () => {
    const {first, second, book, claim, at, slots} = await setUp();
    const [booking, guarded] = [await book(first), await book(first, {birthDate: BORN})];
    await claim(second, booking);
    await claim(second, guarded, {birthDate: BORN});
    await second.delete(`/bookings/${guarded.id}`);
    const moved = await second.patch(`/bookings/${booking.id}`, {slotId: slots[0].id});
    await second.delete(`/bookings/${booking.id}`);
    expect((await first.get(`${at}/cards`)).items).toMatchObject(
      [booking, moved].map(({start}) => ({kind: 'changed_by_link', at: start})),
    );
    expect((await second.get(`${at}/cards`)).items).toEqual([]);
  });

  test('without a date of birth is offered only the times that its hidden kind can be moved to', async () => {
    const {admin, first, second, book, claim, queueId} = await setUp();
    const other = await admin.post('/queues', {name: 'Dr. Nowak'});
    const times = {from: MONDAY, until: MONDAY, weekdays: EVERY_DAY, startTime: '09:20', endTime: '10:00', minutes: 20};
    await admin.post('/slots/series', {queueId: other.id, ...times});
    const kind = await admin.post('/kinds', {name: 'HIV-Test', minutes: 20, queueIds: [queueId]});
    const booking = await book(admin, {kindId: kind.id});
    await claim(second, booking);
    const path = `/bookings/${booking.id}/free-days`;
    const {days, queueIds} = await second.get(path);
    expect(queueIds).toEqual([queueId]);
    await second.patch(`/bookings/${booking.id}`, {slotId: days[0].slots[0].id});
    expect(outcome(await first.request('GET', path))).toBe('404 not_found');

    await admin.patch(`/kinds/${kind.id}`, {online: false});
    expect(await second.get(path)).toMatchObject({days: [], queueIds: []});
    expect((await admin.get(path)).queueIds).toEqual([queueId]);
  });

  test('lets several devices follow a ticket live, also that of a check-in', async () => {
    const {server, admin, first, second, book, claim, queueId, at} = await setUp();
    const ticket = await first.post('/tickets', {queueId, patientName: 'Anna'});
    expect((await claim(second, ticket)).body).toMatchObject({record: 'ticket', number: ticket.number});
    const watching = await second.watch(`tickets/${ticket.id}`);
    await admin.post(`/queues/${queueId}/call-next`);
    await watching.until(view => view.state === 'called');
    expect((await second.get(`${at}/ticket`)).ticket.id).toBe(ticket.id);

    const booking = await book(admin);
    const third = server.patient();
    await claim(third, booking);
    const {ticketId} = await admin.post(`/bookings/${booking.id}/check-in`);
    expect((await third.get(`${at}/ticket`)).ticket.id).toBe(ticketId);
  });

  test('brings the call’s push to each of its devices', async () => {
    const pushes = await startPushService();
    onTestFinished(pushes.close);
    const {server, admin, first, second, claim, queueId} = await setUp(pushes.env);
    await claim(second, await first.post('/tickets', {queueId, patientName: 'Anna'}));
    await first.put('/devices/me/push', {token: 'first'});
    await second.put('/devices/me/push', {token: 'second'});
    // The job that drops addresses without a record has to count the link as one.
    await server.catchUp();
    await admin.post(`/queues/${queueId}/call-next`);
    await server.drainOutbox();
    for (const token of ['first', 'second']) {
      expect(JSON.stringify(pushes.acceptedFor(token).map(({message}) => message)), token).toContain('"type":"called"');
    }
  });

  test('takes the place of a linked ticket without ending it', async () => {
    const {admin, second, claim, queueId, at} = await setUp();
    const mother = await admin.post('/tickets', {queueId, patientName: 'Erna'});
    const father = await admin.post('/tickets', {queueId, patientName: 'Otto'});
    await claim(second, mother);
    expect(outcome(await claim(second, father))).toBe('409 active_ticket');
    await claim(second, father, {insteadOfId: mother.id});
    expect((await second.get(`${at}/ticket`)).ticket.id).toBe(father.id);
    expect((await admin.get(`/tickets/${mother.id}`)).state).toBe('waiting');
  });

  test('that is withdrawn opens nothing, and its devices lose the record at once', async () => {
    const {server, first, second, book, claim, bookingsOn, at} = await setUp();
    const booking = await book(first);
    await claim(second, booking);
    const watching = await second.watch(`${at.slice(1)}/bookings`);
    const renewed = await first.post(`${at}/contacts/${booking.id}/new-link`);
    await watching.until(view => view.items.length === 0);
    expect(outcome(await claim(second, booking))).toBe('404 not_found');
    expect(await bookingsOn(first)).toHaveLength(1);
    expect(outcome(await claim(server.patient(), renewed))).toBe('200');
  });

  test('shows what a request says only after the date of birth', async () => {
    const {admin, first, second, claim, at} = await setUp();
    const {id: practiceId} = await admin.get('/practice');
    const request = {practiceId, kind: 'referral', patientName: 'Anna', text: 'Onkologie', email: 'anna@example.org'};
    const plain = await first.post('/requests', request);
    await admin.post(`/requests/${plain.id}/questions`, {text: 'Onkologie in Kiel?'});
    expect((await claim(second, plain)).body).toMatchObject({record: 'request', state: 'open', text: ''});
    expect(outcome(await second.request('POST', `/requests/${plain.id}/reply`, {text: 'Ja'}))).toBe(
      '409 no_open_question',
    );
    await admin.patch(`/requests/${plain.id}`, {state: 'declined', message: 'Onkologie nur nach Besuch'});
    const {items} = await second.get(`${at}/requests`);
    expect(items).toMatchObject([{id: plain.id, state: 'declined'}]);
    expect(JSON.stringify(items)).not.toContain('Onkologie');

    const dated = await first.post('/requests', {...request, birthDate: BORN});
    expect(outcome(await claim(second, dated))).toBe('422 birth_date_needed');
    expect((await claim(second, dated, {birthDate: BORN})).body.text).toBe('Onkologie');
  });

  test('does not name the form that was sent, without a date of birth', async () => {
    const {admin, first, second, claim, at} = await setUp();
    const fields = [{key: 'since', type: 'text', label: 'Seit wann?'}];
    const form = await admin.post('/forms', {title: 'HIV-Beratung', fields, published: true});
    const {id} = await first.post(`/forms/${form.id}/submissions`, {patientName: 'Anna', answers: {since: 'Mai'}});
    const seen = [
      (await claim(second, await first.get(`${at}/contacts/${id}`))).body,
      await second.get(`${at}/requests`),
    ];
    expect(seen[0].id).toBe(id);
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Anna|HIV|Mai|${form.id}`));
  });

  test('says before any press that the doctor is away, or that the practice has cancelled', async () => {
    const {admin, second, book, queueId, at} = await setUp();
    const booking = await book(admin, {birthDate: BORN});
    const preview = async () => (await second.request('POST', `${at}/claims/preview`, {token: tokenOf(booking)})).body;
    expect(await preview()).toMatchObject({cancelled: false, doctorAbsent: false});
    await admin.post('/absences', {queueIds: [queueId], from: MONDAY, until: MONDAY});
    expect(await preview()).toMatchObject({cancelled: false, doctorAbsent: true});
    await admin.delete(`/bookings/${booking.id}`);
    expect(await preview()).toMatchObject({cancelled: true, doctorAbsent: false});
  });

  test('is in the calendar file and on the printed slip, and neither has the reason', async () => {
    const {admin, first, book} = await setUp();
    const booking = await book(first);
    const slip = await readPdf(await admin.get(`/bookings/${booking.id}/slip?language=de`));
    expect(slip.link).toBe(booking.link);
    expect(slip.text).toMatch(/Montag, 1. Februar 2027.*09:20.*Anna Berg/);
    const file = String(await first.get(`/bookings/${booking.id}/calendar`)).replaceAll('\r\n ', '');
    expect(file).toContain(`DESCRIPTION:${booking.link}`);
    expect(slip.text + file).not.toContain(ANNA.reason);
  });
});

describe('"Delete my data"', () => {
  test('on a linked device ends only its access', async () => {
    const {first, second, book, claim, bookingsOn, at} = await setUp();
    const booking = await book(first, {birthDate: BORN});
    await claim(second, booking, {birthDate: BORN});
    await second.delete('/devices/me');
    expect(await bookingsOn(second)).toEqual([]);
    expect(await first.get(`${at}/contacts/${booking.id}`)).toMatchObject({linkedDevices: 0, link: booking.link});
  });

  test('on the device that booked takes the booking, its address and its link from all', async () => {
    const {server, first, second, book, claim, bookingsOn} = await setUp();
    const booking = await book(first, {email: 'anna@example.org'});
    await claim(second, booking);
    await first.delete('/devices/me');
    await server.drainOutbox();
    expect(await bookingsOn(second)).toEqual([]);
    expect(await tablesQuoting(server, ['anna@example.org', tokenOf(booking), booking.id])).toEqual([]);
  });
});

describe('contact', () => {
  test('a number that is added after joining reaches the desk, and keeps the link', async () => {
    const {admin, first, queueId, at} = await setUp();
    const ticket = await first.post('/tickets', {queueId, patientName: 'Anna'});
    const path = `${at}/contacts/${ticket.id}`;
    expect((await first.request('PATCH', path, {phone: '123'})).body.fields).toEqual({phone: {code: 'invalid_phone'}});
    expect(await first.patch(path, {phone: '0171 3920001'})).toMatchObject({link: ticket.link});
    expect((await admin.get(`/tickets/${ticket.id}`)).phone).toBe('0171 3920001');
    expect((await first.patch(path, {phone: '+49 171 3920001'})).link).toBe(ticket.link);
  });

  test('the desk is warned of a device that opened the link before the date of birth was entered', async () => {
    const {admin, second, book, claim, at} = await setUp();
    const booking = await book(admin);
    await claim(second, booking);
    await admin.patch(`/bookings/${booking.id}/details`, {birthDate: BORN});
    const isOpen = async () => (await admin.get(`${at}/contacts/${booking.id}`)).openWithoutBirthDate;
    expect(await isOpen()).toBe(true);
    await claim(second, booking, {birthDate: BORN});
    expect(await isOpen()).toBe(false);
  });

  test('correcting a number that no SMS can have gone to keeps the printed slip working', async () => {
    const {admin, book, at} = await setUp();
    const {id, link} = await book(admin, {phone: '0171 3920001'});
    expect((await admin.patch(`${at}/contacts/${id}`, {phone: '0171 3920002'})).link).toBe(link);
  });

  test('the desk writes to a caller, who reads it behind the link, also after a move', async () => {
    const {server, admin, first, second, book, claim, slots, at} = await setUp();
    const booking = await book(admin, {email: 'anna@example.org'});
    await claim(second, booking);
    await server.drainOutbox();
    server.mailbox.unread.splice(0);
    await admin.post(`/bookings/${booking.id}/messages`, {text: 'Bitte nüchtern kommen'});
    await server.drainOutbox();
    const mails = JSON.stringify(server.mailbox.unread);
    expect(mails).toContain(tokenOf(booking));
    expect(mails).not.toContain('chtern');

    await second.patch(`/bookings/${booking.id}`, {slotId: slots[0].id});
    const card = (await second.get(`${at}/cards`)).items.find(({kind}) => kind === 'message');
    expect(card.text).toBe('Bitte nüchtern kommen');
    expect((await first.get(`${at}/cards`)).items).toEqual([]);
    expect((await admin.get(`/bookings/${booking.id}/messages`)).items).toMatchObject([{text: card.text}]);
    await second.delete(`${at}/cards/${card.id}`);
    expect((await admin.get(`/bookings/${booking.id}/messages`)).items).toEqual([]);
  });

  test('a message in the appointment’s last minute can still be read after it', async () => {
    const {server, admin, first, book, at} = await setUp();
    const {id} = await book(first);
    server.clock.set(`${MONDAY}T08:39:00Z`);
    await admin.post(`/bookings/${id}/messages`, {text: 'Kommen Sie noch?'});
    server.clock.set(`${MONDAY}T09:30:00Z`);
    expect((await first.get(`${at}/cards`)).items).toMatchObject([{kind: 'message', text: 'Kommen Sie noch?'}]);
  });

  test('a practice can require phone and date of birth of online bookings, and not of its desk', async () => {
    const {admin, first, book, slots, at} = await setUp();
    await admin.patch('/practice', {bookingNeedsContact: true});
    const refused = await first.request('POST', `/slots/${slots[0].id}/book`, ANNA);
    expect(refused.body.fields).toEqual({birthDate: {code: 'required'}, phone: {code: 'required'}});
    await book(admin);
    const {id} = await book(first, {birthDate: BORN, phone: '030 23125000'});
    expect(outcome(await first.request('PATCH', `${at}/contacts/${id}`, {phone: null}))).toBe('400 invalid_input');
  });
});
