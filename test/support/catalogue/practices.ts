import {STARTER_KEYS} from '#common/domain/booking/starterKinds';
import {LIMITS} from '#common/domain/limits';
import {FIELD_LIMITS, FIELD_TYPES} from '#common/domain/requests/formFields';
import {SIGNATURE} from '../files';
import {MINUTE} from '#common/domain/time';
import {addEarlierDays} from '#test/support/earlierDays';
import {tokenOf} from '#common/domain/practice/personalLink';
import type {TestServer} from '#test/support/server';

/** `language` is what most patients speak. */
type Setting = {brandColor: string; language: string};

const WORKDAYS = [1, 2, 3, 4, 5];
const HOURS = WORKDAYS.flatMap(weekday => [
  {weekday, from: '08:00', until: '12:30'},
  ...(weekday === 5 ? [] : [{weekday, from: '15:00', until: '18:00'}]),
]);

/** A new practice with a paired TV, and shorthands for filling it. */
async function open(server: TestServer, name: string, {brandColor: primaryColor, language: usual}: Setting) {
  const {id, code, queueId, admin, pairTv} = await server.createPractice({name});
  await admin.patch('/practice', {primaryColor});
  const sample = {
    params: {code} as Record<string, string>,
    visitors: {admin: {staff: admin.token}, tv: {display: await pairTv()}} as Record<string, Record<string, string>>,
  };

  /** With `as`, the patient whom scenes know by that name. */
  function patient(patientName: string, language = usual, as?: string) {
    const device = server.patient();
    const visitor = {deviceId: device.deviceId, typedName: patientName, practiceName: name};
    if (as) sample.visitors[as] = visitor;
    const post = (path: string, body = {}) => device.post(path, {patientName, ...body}, {'accept-language': language});
    return {
      async join(queue: string, more = {}) {
        const ticket = await post('/tickets', {queueId: queue, ...more});
        Object.assign(visitor, {ticketId: ticket.id});
        return ticket;
      },
      write: (body: string) => post(`/practices/${code}/messages`, {body}),
      ask: (medication: string, more = {}) => post('/prescriptions', {practiceId: id, medication, ...more}),
      request: (kind: string, text: string, more = {}) => post('/requests', {practiceId: id, kind, text, ...more}),
      book: (slot, reason?: string, more = {}) => post(`/slots/${slot.id}/book`, {name: patientName, reason, ...more}),
      fillIn: (form, answers) => post(`/forms/${form.id}/submissions`, {answers}),
    };
  }

  async function addQueues(names: string[], settings = {}) {
    const ids = [queueId];
    while (ids.length < names.length) ids.push((await admin.post('/queues', {name: names[ids.length]})).id);
    for (const [index, queue] of ids.entries())
      await admin.patch(`/queues/${queue}`, {name: names[index], ...settings});
    return ids;
  }

  return {
    id,
    admin,
    sample,
    patient,
    addQueues,
    addRoom: async (room: string) => (await admin.post('/rooms', {name: room})).id,
    walkIn: (queue: string, patientName: string, more = {}) =>
      admin.post('/tickets', {queueId: queue, patientName, ...more}),
    change: (ticket, changes) => admin.patch(`/tickets/${ticket.id}`, changes),
    async addSlots(queue: string, until: string) {
      const series = {from: '2027-02-01', until, weekdays: WORKDAYS, startTime: '10:00', endTime: '12:20', minutes: 20};
      return (await admin.post('/slots/series', {queueId: queue, ...series})).items;
    },
    async reply(body: string) {
      const [thread] = (await admin.get('/threads')).items;
      sample.params.threadId = thread.id;
      await admin.post(`/threads/${thread.id}/messages`, {body});
    },
  };
}

type Practice = Awaited<ReturnType<typeof open>>;

async function fresh(server: TestServer, setting: Setting) {
  const {sample} = await open(server, 'Praxis Nord', setting);
  sample.visitors.applicant = {staff: (await server.signIn()).token};
  return sample;
}

async function queueUp({clock}: TestServer, practice: Practice, [albers, nowak, children, lab]: string[]) {
  const {patient, walkIn, change, addRoom, sample} = practice;
  const rooms = [await addRoom('Raum 1'), await addRoom('Raum 2'), await addRoom('Raum 3'), await addRoom('Labor')];
  const call = (ticket, room: number) => change(ticket, {state: 'called', roomId: rooms[room]});

  const seen = await call(await walkIn(albers, 'Ingrid Lehmann'), 0);
  await change(await call(await patient('Finn Hansen', undefined, 'missed').join(nowak), 1), {state: 'no_show'});
  const helga = await walkIn(albers, 'Helga Brandt');
  const jonas = await patient('Jonas Petersen', undefined, 'called').join(nowak, {presence: 'here'});
  await patient('Ayşe Yılmaz', 'tr', 'next').join(albers, {presence: 'here'});
  const werner = await walkIn(lab, 'Werner Krause');
  clock.advance(7 * MINUTE);
  sample.params.token = (await walkIn(nowak, 'Karl-Heinz Möller')).claimToken;
  await patient('Олена Коваленко', 'uk').join(albers, {travelMinutes: 10, presence: 'on_way'});
  await patient('Amélie Rousseau', 'fr', 'leaving').join(nowak, {travelMinutes: 25});
  const mia = await walkIn(children, 'Mia Schröder');
  await patient('Familie Demir', 'tr').join(children, {persons: 2, presence: 'here'});
  clock.advance(5 * MINUTE);
  await change(seen, {state: 'done'});
  await change(await call(helga, 0), {state: 'in_room'});
  await change(await call(mia, 2), {state: 'in_room'});
  await patient('Daniel Okafor', 'en').join(albers, {travelMinutes: 5});
  await patient('Anna Berg', undefined, 'waiting').join(albers, {travelMinutes: 10});
  await patient('Lena Hoffmann').join(nowak, {travelMinutes: 5});
  await change(await walkIn(lab, 'Gisela Winter'), {needsFetching: true});
  await patient('Emil Sommer').join(children);
  clock.advance(3 * MINUTE);
  await patient('Paul Jäger').join(albers, {travelMinutes: 15});
  await walkIn(albers, 'Hannelore Fuchs', {phone: '040 66969 123', travelMinutes: 15});
  await patient('Sofia Conti', 'it').join(nowak);
  await patient('Tobias Lang').join(lab, {presence: 'on_way'});
  await change(await call(werner, 3), {state: 'in_room'});
  await call(jonas, 1);
}

async function busy(server: TestServer, setting: Setting) {
  const practice = await open(server, 'Praxis am Stadtpark', setting);
  const {admin, sample, patient} = practice;
  await admin.patch('/practice', {address: 'Mühlweg 3, 20095 Hamburg', phone: '040 66969 000'});
  const queues = await practice.addQueues(['Dr. Albers', 'Dr. Nowak', 'Kinder', 'Labor'], {
    avgMinutes: 12,
    hours: HOURS,
  });
  await admin.patch(`/queues/${queues[3]}`, {avgMinutes: 5});
  await admin.post('/members', {email: 'empfang@praxis.example', role: 'staff'});
  await admin.post('/setup/marks', {mark: 'posterPrinted'});
  await addEarlierDays(server, {id: practice.id, queueId: queues[0]}, 29);
  await queueUp(server, practice, queues);

  const slots = [await practice.addSlots(queues[0], '2027-02-19'), await practice.addSlots(queues[1], '2027-02-19')];
  const contact = {birthDate: '1948-03-14', phone: '040 66969 123'};
  practice.sample.params.linkToken = tokenOf(await patient('Renate Vogel').book(slots[0][3], 'Kontrolle', contact));
  await patient('Mehmet Aydın', 'tr').book(slots[0][5]);
  await patient('Clara Neumann').book(slots[1][4], 'Impfung');
  const regular = patient('Martin Keller', undefined, 'regular');
  await regular.book(slots[0][9], 'Check-up');

  const form = await admin.post('/forms', {
    title: 'Neuaufnahme',
    published: true,
    fields: [
      {key: 'born', label: 'Wann sind Sie geboren?', type: 'date', required: true},
      {key: 'medicines', label: 'Welche Medikamente nehmen Sie regelmäßig?', type: 'text'},
      {key: 'smokes', label: 'Rauchen Sie?', type: 'bool', required: true},
    ],
  });
  sample.params.formId = form.id;
  await regular.fillIn(form, {born: '14.03.1958', medicines: 'Ramipril 5 mg', smokes: false});

  const request = await regular.ask('Ramipril 5 mg', {birthDate: '14.03.1958'});
  await admin.patch(`/prescriptions/${request.id}`, {state: 'ready', pickup: 'e_prescription'});
  await patient('Ute Albrecht').ask('L-Thyroxin 75', {birthDate: '02.11.1964', note: 'Bitte die große Packung.'});
  await patient('Marco Ferrari', 'it').ask('Ibuprofen 400');
  const referral = await regular.request('referral', 'Orthopädie, Knie links');
  await admin.patch(`/requests/${referral.id}/assignment`, {taken: true, withDoctor: true});
  await admin.post(`/requests/${referral.id}/questions`, {preset: 'what_for'});
  await patient('Hans Petersen').request('callback', 'Laborwerte', {phone: '040 66969 222'});

  await patient('Zoë D’Angelo-Weiß', 'it').write('Posso passare oggi a ritirare l’impegnativa?');
  await regular.write('Guten Morgen, muss ich zum Check-up nüchtern kommen?');
  await practice.reply('Ja, bitte acht Stunden vorher nichts essen. Wasser dürfen Sie trinken.');
  await server.catchUp();
  return sample;
}

async function late(server: TestServer, setting: Setting) {
  const {admin, sample, patient, addQueues, addSlots} = await open(server, 'Praxis am Stadtpark', setting);
  const [queue] = await addQueues(['Dr. Albers'], {avgMinutes: 20, hours: HOURS});
  const [ten, next] = await addSlots(queue, '2027-02-01');
  const {id} = await patient('Martin Keller', undefined, 'regular').book(ten, 'Check-up');
  await admin.patch(`/bookings/${id}`, {travelMinutes: 15});
  await patient('Renate Vogel').book(next);
  await admin.post(`/queues/${queue}/pause`, {until: '2027-02-01T10:25:00+01:00'});
  await server.catchUp();
  return sample;
}

async function planned(server: TestServer, setting: Setting) {
  const {admin, sample, addQueues} = await open(server, 'Praxis am Stadtpark', setting);
  await admin.patch('/practice', {phone: '040 66969 000'});
  const queueIds = await addQueues(['Dr. Albers', 'Dr. Nowak']);
  const week = {from: '2027-02-02', until: '2027-02-08', weekdays: WORKDAYS, startTime: '08:00', endTime: '12:00'};
  for (const queueId of queueIds) await admin.post('/slots/series', {queueId, ...week, minutes: 10});
  await admin.post('/kinds/starters', {items: STARTER_KEYS.map(starter => ({starter, queueIds}))});
  const away = {queueIds: [queueIds[0]], from: '2027-02-03', until: '2027-02-03'};
  const [slot] = (await admin.get(`/slots?from=${away.from}&until=${away.until}&queueId=${queueIds[0]}`)).items;
  await admin.post(`/slots/${slot.id}/book`, {name: 'Otto Alt', phone: '040 66969 003'});
  await admin.post('/absences', {
    ...away,
    notice: 'Fortbildung',
    coverName: 'Praxis Meier',
    coverPhone: '040 66969 111',
  });
  return sample;
}

/** Cut or repeated to the very limit. */
const longest = (text: string, limit: number) => text.padEnd(limit, ` ${text}`).slice(0, limit).trim();

async function crowded(server: TestServer, setting: Setting) {
  const name = longest('Hausärztliche Gemeinschaftspraxis Dres. Müller-Lüdenscheidt und Kolleginnen', LIMITS.title);
  const practice = await open(server, name, setting);
  const {admin, sample, patient} = practice;
  const person = longest('Maximiliane Leutheusser-Schnarrenberger', LIMITS.name);
  const sentence = 'Arbeitsunfähigkeitsbescheinigung nach Magenschleimhautentzündung';
  await admin.patch('/practice', {
    address: 'Bischöflich-Geistlicher-Rat-Josef-Zinnbauer-Straße 123a\n84130 Dingolfing',
  });
  await admin.post('/members', {email: 'maximiliane.leutheusser-schnarrenberger@gemeinschaftspraxis.example'});

  const ten = (text: string) => Array.from({length: 10}, (_, index) => longest(`${index + 1} ${text}`, LIMITS.name));
  const queues = await practice.addQueues(ten('Infektionssprechstunde Dr. Lüdenscheidt'));
  const rooms = [];
  for (const room of ten('Ultraschalluntersuchungszimmer Erdgeschoss')) rooms.push(await practice.addRoom(room));
  for (const [index, queue] of queues.entries()) {
    const first = await (index ? practice.walkIn(queue, person) : patient(person, undefined, 'called').join(queue));
    await practice.change(first, {state: 'called', roomId: rooms[index]});
  }
  for (let place = 1; place < 60; place++) await Promise.all(queues.map(queue => practice.walkIn(queue, person)));
  await patient(person, 'uk', 'waiting').join(queues[0], {travelMinutes: 20});
  await Promise.all(queues.slice(1).map(queue => practice.walkIn(queue, person)));

  const regular = patient(person, 'uk', 'regular');
  for (const [index, queue] of queues.entries()) {
    const [slot] = await practice.addSlots(queue, '2027-02-02');
    await (index ? patient(person) : regular).book(slot, longest(sentence, LIMITS.reason));
  }
  const form = await admin.post('/forms', {
    title: longest(sentence, LIMITS.title),
    published: true,
    fields: FIELD_TYPES.map(type => ({
      key: type,
      type,
      label: longest(sentence, LIMITS.formLabel),
      required: ['text', 'bool', 'choices', 'signature'].includes(type),
      options: [
        {key: 'long', label: longest(sentence, FIELD_LIMITS.option)},
        {key: 'short', label: 'Nein'},
      ],
      showIf: type === 'date' ? {key: 'bool', anyOf: [true]} : undefined,
    })),
  });
  sample.params.formId = form.id;
  await regular.fillIn(form, {
    text: longest(sentence, LIMITS.note),
    bool: true,
    choices: ['long'],
    signature: SIGNATURE,
  });
  await regular.ask(longest(sentence, LIMITS.medication), {note: longest(sentence, LIMITS.note)});
  await regular.write(longest(sentence, LIMITS.message));
  await practice.reply(`https://gemeinschaftspraxis.example/${sentence.replaceAll(' ', '')}`);
  await server.catchUp();
  return sample;
}

/** The catalogue's practices, each made through the API when a scene first needs it. */
export function practicesOn(server: TestServer, setting: Setting) {
  const made = {};
  return (name = 'busy'): ReturnType<typeof fresh> =>
    (made[name] ??= {busy, fresh, crowded, late, planned}[name](server, setting));
}
