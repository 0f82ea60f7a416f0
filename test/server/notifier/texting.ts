import {onTestFinished} from 'vitest';
import {gatewayKey} from '#server/features/notify/notifier/gatewayCalls';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {startPushService} from '#test/support/pushService';
import {startSevenStandIn} from '#test/support/sevenStandIn';
import {allowSms} from '#test/support/sms';

export const MOBILE = '+491713920001';
export const EMAIL = 'anna@example.org';
export const FRIDAY = '2027-02-05';
export const ENGLISH = {'accept-language': 'en'};

/** A practice on Monday at 09:00 that may send SMS, on a server whose SMS and pushes go to stand-ins. */
export async function texting({env = {}, logsErrors = false} = {}) {
  const [gateway, pushes] = [await startSevenStandIn(), await startPushService()];
  const server = await testServer({logsErrors, env: {...gateway.env, ...pushes.env, ...env}});
  // Before the server closes, which waits for what is being sent.
  onTestFinished(() => (gateway.close(), pushes.close()));
  const calendar = await openCalendar(server);
  const {admin, queueId} = calendar;
  await allowSms(server, calendar.id);

  async function settle() {
    await server.catchUp();
    await server.drainOutbox();
  }

  const webhook = (webhook_event: string, data: object, key = gatewayKey(server.services.keys)) =>
    server.nobody.request('POST', `/sms/seven?key=${key}`, {webhook_event, data});

  return {
    ...calendar,
    gateway,
    pushes,
    settle,
    webhook,
    report: (id: string, status: string) => webhook('dlr', {msg_id: id, status}),
    async after(milliseconds: number) {
      server.clock.advance(milliseconds);
      await settle();
    },
    async at(instant: string) {
      server.clock.set(instant);
      await settle();
    },
    /** Has phoned, is first in line, and should leave at once. */
    addCaller: (more = {}) =>
      admin.post('/tickets', {queueId, patientName: 'Frau Roth', phone: MOBILE, presence: 'home', ...more}),
    row: ({id}: {id: string}) => admin.get(`/tickets/${id}`),
    reach: ({id}: {id: string}) => admin.get(`/reach/${id}`),
    call: ({id}: {id: string}, roomId?: string) => admin.patch(`/tickets/${id}`, {state: 'called', roomId}),
    /** The sentence of each SMS, without the practice's name and the link. */
    smsSentences: (to = MOBILE) => gateway.textsTo(to).map(text => /^Praxis Nord: (.*?)( Info\/.*)?$/.exec(text)[1]),
    mailSentences: (to = EMAIL) =>
      server.mailbox.unread.filter(mail => mail.to === to).map(({text}) => text.split('\n')[0]),
  };
}
