import {HOUR} from '#common/domain/time';
import {QUESTIONS, FRIDAY} from '#test/server/trust/busyPractice';
import {EVERY_DAY} from '#test/support/appointments';
import type {TestServer} from '#test/support/server';

/** Needs `TRUST_PROXY`. The addresses are from the range for documentation. */
const from = (host: number) => ({'x-forwarded-for': `203.0.113.${host}`});

/** Two more practices, for the tables that only fill when something expires, is erased or cannot be sent. */
export async function leaveTraces(server: TestServer) {
  const today = server.clock.now();
  server.clock.set(today - 25 * HOUR);
  const {id: practiceId, admin, code, queueId, walkIn, callNext} = await server.createPractice({name: 'Praxis Süd'});
  const see = async (id: string) => {
    await callNext();
    await admin.patch(`/tickets/${id}`, {state: 'in_room'});
    server.clock.advance(HOUR / 6);
    await admin.patch(`/tickets/${id}`, {state: 'done'});
  };
  await see((await walkIn('Gestern')).id);
  await server.patient().post('/requests', {practiceId, kind: 'referral', patientName: 'Unerhört', text: 'Knie'});
  server.clock.set(today - HOUR / 6);
  await server.catchUp();

  const join = (patientName: string, device = server.patient(), host = 1) =>
    device.post('/tickets', {queueId, patientName}, from(host));
  const forgotten = server.patient();
  await see((await join('Vergessen', forgotten)).id);
  await forgotten.delete('/devices/me');
  await join('Von außen');
  const prank = await join('Streich', server.patient(), 2);
  await server.patient().post(`/practices/${code}/messages`, {patientName: 'Streich', body: 'Haha'}, from(2));
  await admin.post(`/sources/${prank.id}/remove`, undefined, from(3));
  await admin.post('/setup/marks', {mark: 'posterPrinted'});
  const form = await admin.post('/forms', {title: 'Anamnese', fields: QUESTIONS, published: true});
  await admin.patch(`/forms/${form.id}`, {title: 'Neue Anamnese'});

  const closing = await server.createPractice({name: 'Praxis Ost'});
  const series = {from: FRIDAY, until: FRIDAY, weekdays: EVERY_DAY, startTime: '09:00', endTime: '09:10', minutes: 10};
  const [slot] = (await closing.admin.post('/slots/series', {...series, queueId: closing.queueId})).items;
  server.mailbox.refusing.set('voll@example.org', 452);
  await server.patient().post(`/slots/${slot.id}/book`, {name: 'Voll', email: 'voll@example.org'});
  await closing.admin.delete(`/practice?code=${closing.code}`);
}
