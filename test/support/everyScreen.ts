import {randomUUID} from 'node:crypto';
import {addDays, dayOf} from '#common/domain/time';
import {SCREEN_PATHS} from '#common/routes';
import {clientOf} from './client';

export const SMALL = {queues: 1, waiting: 3, threads: 3, messages: 4, fields: 3, requests: 3, rooms: 2};
export const LARGE = {queues: 10, waiting: 60, threads: 200, messages: 500, fields: 50, requests: 200, rooms: 20};

async function inTurn<Made>(count: number, make: (index: number) => Promise<Made>): Promise<Made[]> {
  const made = [];
  for (let index = 0; index < count; index++) made.push(await make(index));
  return made;
}

/** Puts something on every screen of a practice, and returns a patient of it who has used everything. */
export async function fillPractice(url: string, {code, token}: {code: string; token: string}, size: typeof SMALL) {
  const admin = clientOf(url, {token});
  const patient = () => clientOf(url, {deviceId: randomUUID()});
  const {body: practice, headers} = await admin.request('GET', `/practices/${code}`);
  const [practiceId, first] = [practice.id, practice.queues[0].id];
  const device = patient();
  const patientName = 'Anna Berg';
  const more = await inTurn(size.queues - 1, index => admin.post('/queues', {name: `Dr. ${index + 2}`}));
  const today = dayOf(Number(headers.get('x-now')), practice.timeZone);
  const week = {from: today, until: addDays(today, 13), weekdays: [1, 2, 3, 4, 5, 6, 7], includeHolidays: true};
  for (const queueId of [first, ...more.map(({id}) => id)]) {
    await inTurn(size.waiting, index => admin.post('/tickets', {queueId, patientName: `Patient ${index}`}));
    await admin.post('/slots/series', {...week, queueId, startTime: '08:00', endTime: '17:00', minutes: 15});
  }
  await inTurn(size.rooms, index => admin.post('/rooms', {name: `Raum ${index + 1}`}));
  const ticket = await device.post('/tickets', {queueId: first, patientName});

  const {items: slots} = await device.get(`/practices/${code}/slots`);
  await device.post(`/slots/${slots.at(-1).id}/book`, {name: patientName});
  await inTurn(size.requests, index => admin.post(`/slots/${slots[20 + 3 * index].id}/book`, {name: `Gast ${index}`}));

  const fields = Array.from({length: size.fields}, (_, index) => ({
    key: `q${index}`,
    label: `Frage ${index + 1}`,
    type: ['text', 'bool', 'date'][index % 3],
  }));
  const form = await admin.post('/forms', {title: 'Anamnese', fields, published: true});
  await inTurn(size.requests, async index => {
    const from = index === 0 ? device : patient();
    await from.post('/prescriptions', {practiceId, patientName, medication: `Ibuprofen ${index}`});
    await from.post(`/forms/${form.id}/submissions`, {patientName, answers: {q0: 'Seit drei Tagen'}});
  });

  const message = {patientName, body: 'Guten Tag, sind meine Blutwerte schon da? Vielen Dank!'};
  await inTurn(size.threads - 1, () => patient().post(`/practices/${code}/messages`, message));
  const write = () => device.post(`/practices/${code}/messages`, message);
  const {id: firstMessage} = await write();
  const thread = (await admin.get('/threads')).items.find(({last}) => last.id === firstMessage);
  await inTurn(size.messages - 1, index =>
    index % 2 ? write() : admin.post(`/threads/${thread.id}/messages`, message),
  );

  const params = {code, ticketId: ticket.id, formId: form.id, threadId: thread.id, token: 'used-up', kind: 'referral'};
  return {params, deviceId: device.deviceId};
}

/** Each screen's name and URL, from the app's own table. */
export function screenAddresses(params: Record<string, string>, screens: object = SCREEN_PATHS, base = '') {
  return Object.entries(screens).flatMap(([name, entry]): [string, string][] =>
    !entry.screens
      ? [[name, `${base}/${entry.path ?? entry}`.replace(/:(\w+)\??/g, (_, param) => params[param])]]
      : screenAddresses(params, entry.screens, `${base}/${entry.path}`),
  );
}
