import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {URGENT_LIFETIME} from '#common/domain/notifications/channels';
import {MINUTE} from '#common/domain/time';
import type {Client} from '#test/support/client';
import {eventually} from '#test/support/eventually';
import {testServer} from '#test/support/onBothDatabases';
import {startPushService} from '#test/support/pushService';
import {spawnOn} from './processes';

const KILLS = 50;
const DESKS = 4;

test(
  `${KILLS} times kill -9 under load loses no write or push, and runs each workflow once`,
  {timeout: 9 * MINUTE},
  async () => {
    const pushes = await startPushService();
    onTestFinished(pushes.close);
    const server = await testServer({env: pushes.env});
    const {admin, code, queueId} = await server.createPractice();
    await admin.post('/workflows', {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte Maske tragen'});
    await server.stop();

    const visits = [];
    const progress = {acknowledged: 0, cutOff: 0, allowed: 0, over: false};

    /** As the app does it: the same key until there is an answer, and never again after one. */
    async function write(client: Client, method: string, path: string, body: object) {
      const headers = {'idempotency-key': randomUUID()};
      for (;;) {
        await eventually(() => progress.allowed > 0 && progress.allowed--, 'a running server', 2 * MINUTE);
        const answer = await client.request(method, path, body, headers).catch(() => void progress.cutOff++);
        if (!answer) continue;
        expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
        progress.acknowledged++;
        return answer.body;
      }
    }

    async function keepVisiting() {
      while (!progress.over) {
        const [patient, token] = [server.patient(), randomUUID()];
        await write(patient, 'PUT', '/devices/me/push', {token});
        const ticket = await write(patient, 'POST', '/tickets', {queueId, patientName: 'Anna Berg', presence: 'here'});
        await write(admin, 'PATCH', `/tickets/${ticket.id}`, {state: 'called'});
        const message = await write(patient, 'POST', `/practices/${code}/messages`, {patientName: 'Anna', body: token});
        visits.push({patient, token, ticket, message});
      }
    }

    async function keepKilling() {
      for (const [round, writes] of fc.sample(fc.integer({min: 4, max: 16}), {seed: 9, numRuns: KILLS}).entries()) {
        const running = await spawnOn(server);
        const [goal, pushed] = [progress.acknowledged + writes, pushes.tries.length];
        progress.allowed = 60;
        await eventually(() => progress.acknowledged >= goal, 'writes');
        // Pushes leave later than answers, so some kills wait for them.
        if (round % 10 === 9) await eventually(() => pushes.tries.length > pushed, 'a push', MINUTE);
        progress.allowed = 0;
        expect((await running.stop('SIGKILL')).stdout).not.toContain('"level":50');
      }
      await server.restart();
      Object.assign(progress, {over: true, allowed: Infinity});
    }

    await Promise.all([keepKilling(), ...Array.from({length: DESKS}, keepVisiting)]);
    // A delivery that a dead process had taken is left to it for half a minute.
    server.clock.advance(MINUTE);
    await server.catchUp();
    // Other pushes wait behind a call that has not been seen.
    server.clock.advance(URGENT_LIFETIME);
    await server.catchUp();

    expect(progress.cutOff, 'writes that a kill cut off').toBeGreaterThan(KILLS / 2);
    const {items: tickets} = await admin.get('/tickets');
    expect(tickets.map(({id, number, state}) => `${id} ${number} ${state}`).sort()).toEqual(
      visits.map(({ticket}) => `${ticket.id} ${ticket.number} called`).sort(),
    );
    for (const {patient, token, message} of visits) {
      const {items: messages} = await patient.get(`/practices/${code}/messages`);
      expect(messages.map(({id, automatic}) => (automatic ? 'workflow' : id)).sort()).toEqual([message.id, 'workflow']);
      expect((await patient.get(`/practices/${code}/cards`)).items).toMatchObject([{kind: 'insurance_card'}]);
      const types = new Set(pushes.acceptedFor(token).map(({message}) => message.data.type));
      expect([...types].sort()).toEqual(['called', 'chat', 'reminder']);
    }
  },
);
