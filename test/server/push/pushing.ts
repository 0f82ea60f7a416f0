import {randomUUID} from 'node:crypto';
import {onTestFinished} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';
import {startPushService} from '#test/support/pushService';

/** A practice on a server whose pushes go to a stand-in. */
export async function pushing({env = {}, logsErrors = false, details = {}} = {}) {
  const service = await startPushService();
  onTestFinished(service.close);
  const server = await testServer({logsErrors, env: {...service.env, ...env}});
  const practice = await server.createPractice(details);
  const {admin, queueId} = practice;

  /** Has joined and is here, so that no reminder is among its pushes. */
  async function waitingPhone(address = {token: `fcm-${randomUUID()}`}, language = 'en') {
    const patient = server.patient();
    const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna Berg', presence: 'here'});
    await server.drainOutbox();
    await patient.put('/devices/me/push', address, {'accept-language': language});
    return {patient, ticket, token: address.token};
  }

  async function bookSlot(patient, day: string) {
    const series = {
      queueId,
      from: day,
      until: day,
      weekdays: [1, 2, 3, 4, 5],
      startTime: '09:00',
      endTime: '09:15',
      minutes: 15,
    };
    const [slot] = (await admin.post('/slots/series', series)).items;
    await patient.post(`/slots/${slot.id}/book`, {name: 'Anna Berg'});
    return slot;
  }

  return {
    ...practice,
    server,
    service,
    waitingPhone,
    bookSlot,
    call: (ticket, roomId?: string) => admin.patch(`/tickets/${ticket.id}`, {state: 'called', roomId}),
    addresses: () => server.services.database.db.selectFrom('pushAddresses').selectAll().execute(),
    /** Moves the clock, and runs all that is due. */
    async after(milliseconds: number) {
      await server.drainOutbox();
      server.clock.advance(milliseconds);
      await server.catchUp();
    },
  };
}
