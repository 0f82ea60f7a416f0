import {randomUUID} from 'node:crypto';
import {clientOf} from '#test/support/client';
import {secondServer, testServer} from '#test/support/onBothDatabases';

// The addresses are only ever written into a header; all traffic is on loopback.
export const from = (address: string) => ({'x-forwarded-for': address});
export const PRANKSTER = from('203.0.113.66');
export const HOME = from('198.51.100.9');
export const WIFI = from('192.0.2.7');
export const PHONE = '040 123456';

export const outcomeOf = ({status, body}) => (status < 300 ? `${status}` : `${status} ${body.code}`);

export async function tally(count: number, request: (turn: number) => Promise<{status: number; body: unknown}>) {
  const outcomes = {};
  for (let turn = 0; turn < count; turn++) {
    const outcome = outcomeOf(await request(turn));
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }
  return outcomes;
}

/** A practice with free slots, behind a proxy. On PostgreSQL, its patients take turns at two servers. */
export async function practiceBehindProxy() {
  const server = await testServer({env: {TRUST_PROXY: '127.0.0.1'}});
  const urls = [server.url, (await secondServer(server)).url];
  const practice = await server.createPractice();
  const {admin, queueId, code, id: practiceId} = practice;
  await admin.patch('/practice', {phone: PHONE});
  const days = {from: '2027-02-02', until: '2027-02-04', weekdays: [2, 3, 4], startTime: '08:00', endTime: '18:00'};
  const slots = (await admin.post('/slots/series', {queueId, ...days, minutes: 5})).items;
  let [devices, booked] = [0, 0];

  /** A new device at this address. */
  function phone(headers: Record<string, string>, patientName = 'Max Muster') {
    const client = clientOf(urls[devices++ % 2], {deviceId: randomUUID()});
    const post = (path: string, body: object) => client.request('POST', path, body, headers);
    return {
      ...client,
      join: (persons = 1) => post('/tickets', {queueId, patientName, persons}),
      book: (slotId: string = slots[booked++].id) => post(`/slots/${slotId}/book`, {name: patientName}),
      write: (body = 'Hallo') => post(`/practices/${code}/messages`, {patientName, body}),
      ask: (more = {}) => post('/requests', {practiceId, kind: 'referral', patientName, text: 'Orthopädie', ...more}),
      upload: (id: string, file: Buffer) => client.request('PUT', `/practices/${code}/uploads/${id}`, file, headers),
    };
  }
  return {...practice, server, slots, phone};
}
