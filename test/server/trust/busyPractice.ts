import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {gatewayKey} from '#server/features/notify/notifier/gatewayCalls';
import {EVERY_DAY, TUESDAY} from '#test/support/appointments';
import {totpAt, turnOnSecondFactor} from '#test/support/authenticator';
import {clientOf, type Client} from '#test/support/client';
import {gdtFile, sendPatient} from '#test/support/gdt';
import {tokenOf} from '#common/domain/practice/personalLink';
import {pdfOf} from '#test/support/files';
import {MONDAY_MORNING, type TestServer} from '#test/support/server';
import {allowSms} from '#test/support/sms';

export const MONDAY = '2027-02-01';
export const THURSDAY = '2027-02-04';
export const FRIDAY = '2027-02-05';

/** Moves only when told to, so no job runs between two looks at the database. */
export function stoppedClock() {
  let now = Date.parse(MONDAY_MORNING);
  return {
    now: () => now,
    advance: (milliseconds: number) => void (now += milliseconds),
    set: (instant: string | number) => void (now = new Date(instant).getTime()),
  };
}

/** Sends a key with every write, as the app does, so that the answers are stored. */
function likeTheApp<Person extends Client>(client: Person): Person {
  const keyed = (method: string) => (path: string, body?: unknown) =>
    client[method](path, body, {'idempotency-key': randomUUID()});
  return {...client, post: keyed('post'), put: keyed('put'), patch: keyed('patch'), delete: keyed('delete')};
}

let people = 0;

/** What one person types, and staff type about them: unlike anybody else's. */
function newCanaries() {
  const number = ++people;
  const words = `Kanarie${number}vogel`;
  return {
    words,
    phone: `0171392${1000 + number}`,
    email: `kanarie${number}@example.org`,
    birthDate: `${1900 + number}-07-23`,
  };
}

export const picture = () =>
  sharp({create: {width: 8, height: 8, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();

export const calendarFile = (name: string, time: string) =>
  Buffer.from(`Datum;Zeit;Patient\n${MONDAY};${time};${name}`);

export async function pairTv(server: TestServer, staff: Client) {
  const {code, secret} = await server.nobody.post('/pairings');
  const {id} = await staff.post('/displays', {code, name: 'Wartezimmer'});
  return {id, ...clientOf(server.url, await server.nobody.post('/pairings/token', {secret}))};
}

async function withTeam(server: TestServer) {
  const practice = await server.createPractice();
  await allowSms(server, practice.id);
  const admin = likeTheApp(practice.admin);
  const staff = likeTheApp(await practice.addStaff());
  const {recoveryCodes} = await turnOnSecondFactor(server, admin);
  const unproved = await server.signIn(admin.email);
  const {secret} = await staff.post('/account/second-factor');
  await server.nobody.post('/auth/code', {email: staff.email});
  return {
    ...practice,
    admin,
    staff,
    /** The admin on another computer, before the second factor. */
    unproved,
    otherSessionId: (await admin.get('/account/sessions')).items.find(session => !session.current).id,
    invited: await admin.post('/members', {email: `invited.${staff.email}`}),
    recoveryCode: recoveryCodes[0],
    enrolmentCode: totpAt(secret, server.clock.now()),
    mailedCode: await server.mailbox.takeCode(staff.email),
  };
}

export const QUESTIONS = [
  {key: 'allergies', label: 'Allergien', type: 'text', required: true},
  {key: 'since', label: 'Seit wann', type: 'date'},
  {key: 'smokes', label: 'Rauchen Sie', type: 'bool'},
];

/** A practice on Monday at 09:00 with a record of every kind, and two patients who have each used everything. */
export async function busyPractice(server: TestServer) {
  const practice = await withTeam(server);
  const {admin, staff, code, queueId} = practice;
  const spareQueue = await admin.post('/queues', {name: 'Labor'});
  // The only opening hours, so that a request can be held for them.
  const afternoon = await admin.post('/queues', {name: 'Nachmittag'});
  await admin.patch(`/queues/${afternoon.id}`, {hours: [{weekday: 1, from: '14:00', until: '17:00'}]});
  const room = await staff.post('/rooms', {name: 'Raum 2'});
  const form = await staff.post('/forms', {title: 'Anamnese', fields: QUESTIONS, published: true});
  const rule = {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte Maske tragen'};
  const workflow = await staff.post('/workflows', rule);
  const savedReply = await staff.post('/saved-replies', {text: 'Danke'});
  const {logoUrl} = await admin.put('/practice/logo', await picture());
  const times = {queueId, weekdays: EVERY_DAY, startTime: '09:10', endTime: '10:10', minutes: 5};
  const slotsOn = async (day: string) => (await staff.post('/slots/series', {...times, from: day, until: day})).items;
  const [today, tomorrow, later] = [await slotsOn(MONDAY), await slotsOn(TUESDAY), await slotsOn(FRIDAY)];

  async function newPatient() {
    const canaries = newCanaries();
    const {words, phone, birthDate, email} = canaries;
    const device = likeTheApp(server.patient());
    const patientName = `${words} Name`;
    const book = (slots: {id: string}[]) =>
      device.post(`/slots/${slots.shift().id}/book`, {
        name: patientName,
        reason: `${words} reason`,
        phone,
        birthDate,
        email,
      });

    const ticket = await device.post('/tickets', {queueId, patientName, presence: 'here', email});
    await device.put(`/devices/${device.deviceId}/push`, {token: `token-of-${ticket.id}`});
    await staff.patch(`/tickets/${ticket.id}`, {patientName: `${words} corrected`, note: words, phone, birthDate});
    const cancelled = await book(later);
    await staff.delete(`/slots/${cancelled.slotId}/booking`);
    // The device has a ticket already, so this one is made without it.
    const checkedIn = await staff.post(`/bookings/${(await book(today)).id}/check-in`);
    const [booking, nextBooking] = [await book(today), await book(tomorrow)];
    const relative = likeTheApp(server.patient());
    await relative.post(`/practices/${code}/claims`, {token: tokenOf(nextBooking), birthDate});
    const message = await device.post(`/practices/${code}/messages`, {patientName, body: `${words} asks`});
    const thread = await staff.post('/threads', {ticketId: ticket.id});
    const reply = await staff.post(`/threads/${thread.id}/messages`, {body: `${words} is answered`});
    const request = {practiceId: practice.id, patientName, medication: `${words} 400`, note: words, birthDate};
    const prescription = await device.post('/prescriptions', request);
    await staff.patch(`/prescriptions/${prescription.id}`, {state: 'declined', reason: `${words} must come in`});
    const asked = {practiceId: practice.id, patientName, text: words, phone, birthDate};
    const letter = await pdfOf([], {}, pdf => pdf.addPage().addContent(`% ${words} in a file`));
    for (const id of ['sent', 'held', 'unsent']) await device.put(`/practices/${code}/uploads/${id}`, letter);
    const referral = await device.post('/requests', {...asked, kind: 'referral', attachments: ['sent']});
    await staff.post(`/requests/${referral.id}/questions`, {text: `${words} is asked`});
    await device.post(`/requests/${referral.id}/reply`, {text: `${words} replies`});
    await staff.post(`/requests/${referral.id}/questions`, {preset: 'what_for'});
    const held = await device.post('/requests', {
      ...asked,
      kind: 'callback',
      deliver: 'when_open',
      attachments: ['held'],
    });
    const answers = {allergies: words, since: birthDate, smokes: true};
    const submission = await device.post(`/forms/${form.id}/submissions`, {patientName, answers});
    await staff.patch(`/submissions/${submission.id}`, {read: true});
    await server.drainOutbox();
    const card = (await device.get(`/practices/${code}/cards`)).items[0];
    const records = {ticket, cancelled, checkedIn, booking, nextBooking, message, thread, reply, prescription};
    return {canaries, device, relative, records: {...records, referral, held, submission, card}};
  }

  const patients = [await newPatient(), await newPatient()];
  const deskCanaries = newCanaries();
  const {words, ...details} = deskCanaries;
  const walkIn = await staff.post('/tickets', {queueId, patientName: words, note: words, ...details});
  await staff.post(`/slots/${today.shift().id}/book`, {name: words, reason: words, ...details});
  const seen = await staff.post('/tickets', {queueId, patientName: words});
  const call = await staff.patch(`/tickets/${seen.id}`, {state: 'called', roomId: room.id});
  await staff.post('/broadcasts', {text: `${words} fainted`});
  await staff.post('/workflows/run', {trigger: 'slot_tomorrow'});
  const [lost] = await slotsOn(THURSDAY);
  const moved = await staff.post(`/slots/${lost.id}/book`, {name: words, reason: words, ...details});
  const absence = await staff.post('/absences', {queueIds: [queueId], from: THURSDAY, until: THURSDAY});
  const move = {bookingId: moved.id, ifSequence: 0, slotId: later.shift().id};
  await staff.post(`/absences/${absence.id}/moves`, {moves: [move]});
  const patientNumber = `${words} number`;
  const born = details.birthDate.split('-').reverse().join('');
  const sent = await sendPatient(staff, gdtFile({3000: patientNumber, 3101: words, 3102: '', 3103: born}));
  await staff.post('/gdt/expected', {ownName: 'ANOTHER', expected: true});
  const imported = await staff.post(`/imports?doctors=${afternoon.id}`, calendarFile(words, '16:00'));
  await staff.put('/second-calendar', {isOn: true});
  await staff.put(`/second-calendar/${moved.id}`, {queueId, start: lost.start, minutes: 5, isEntered: true});
  const tv = await pairTv(server, staff);
  const pairing = await server.nobody.post('/pairings');
  await server.catchUp();

  return {
    ...practice,
    ...{spareQueue, room, form, workflow, savedReply, walkIn, call, tv, pairing, patients},
    absence,
    imported,
    movedId: moved.id,
    sentPatientId: sent.id,
    gatewayKey: gatewayKey(server.services.keys),
    logoId: logoUrl.split('/').at(-1),
    freeSlot: later.at(-1),
    kind: await staff.post('/kinds', {name: 'Kontrolle', minutes: 5, queueIds: [queueId]}),
    /** Has a slip, and no ticket yet. */
    newcomer: likeTheApp(server.patient()),
    canaries: [deskCanaries, ...patients.map(patient => patient.canaries)].flatMap(Object.values) as string[],
  };
}

export type BusyPractice = Awaited<ReturnType<typeof busyPractice>>;
export type BusyPatient = BusyPractice['patients'][number];
