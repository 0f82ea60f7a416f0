import {describe, expect, test} from 'vitest';
import {MINUTE, SECOND} from '#common/domain/time';
import {eventually} from '#test/support/eventually';
import {tokenOf} from '#common/domain/practice/personalLink';
import {spawnCommand} from '#test/support/process';
import {linkIn} from '#test/support/sms';
import {atTimeOf, spawnOn} from '../trust/processes';
import {EMAIL, FRIDAY, MOBILE, texting} from './texting';

const IN_QUEUE = 'Sie sind in der Warteschlange.';
const LEAVE = expect.stringMatching(/^Zeit loszugehen \(09:0\d\)/);
const CALLED = expect.stringMatching(/^Sie sind dran \(09:\d\d\)/);
const ASK_FIRST = 'Bitte gehen Sie nicht los, ohne bei uns nachzufragen.';

test('a caller with only SMS gets the link, is told to leave and is called, and nobody has to ring', async () => {
  const {admin, gateway, addCaller, settle, row, call, report, smsSentences} = await texting();
  const room = await admin.post('/rooms', {name: 'Raum 2'});
  const caller = await addCaller({phone: '0171 / 392 00 01', travelMinutes: 20});
  await settle();
  expect(smsSentences().sort()).toEqual([IN_QUEUE, LEAVE]);
  expect(gateway.textsTo(MOBILE).map(linkIn)).toEqual([caller.link, caller.link]);
  const told = {topic: 'leave_now', channel: 'sms', state: 'sent'};
  expect(await row(caller)).toMatchObject({ringNow: false, textChannel: 'sms', told});

  await call(caller, room.id);
  await settle();
  const sms = await gateway.sms(MOBILE, /Sie sind dran .* Bitte kommen Sie in Raum 2/);
  expect(sms.fields).toMatchObject({from: 'Praxis', ttl: '10'});
  await report(sms.id, 'DELIVERED');
  await report(sms.id, 'TRANSMITTED');
  expect(await row(caller)).toMatchObject({ringNow: false, told: {topic: 'called', state: 'delivered'}});
  expect(gateway.tries).toHaveLength(3);
});

test('a caller is told to stay after all, to leave again, and that a call was taken back or missed', async () => {
  const {admin, queueId, addCaller, settle, at, row, call, smsSentences} = await texting();
  const caller = await addCaller({travelMinutes: 20});
  const lastAfter = async (step: Promise<unknown>) => (await step, await settle(), smsSentences().at(-1));
  await settle();
  expect(await lastAfter(admin.post(`/queues/${queueId}/pause`, {until: '2027-02-01T09:30:00Z'}))).toMatch(
    /^Sie müssen noch nicht los, erst gegen 10:/,
  );
  expect(await row(caller)).toMatchObject({ringNow: false, ringAboutDelay: false});
  expect(await lastAfter(at('2027-02-01T09:12:00Z'))).toMatch(/^Zeit loszugehen \(10:12\)/);

  const {undoId} = await call(caller);
  await settle();
  expect(await lastAfter(admin.post(`/undo/${undoId}`))).toBe('Sie sind doch noch nicht dran. Ihr Platz bleibt.');
  await call(caller);
  expect(await lastAfter(admin.patch(`/tickets/${caller.id}`, {state: 'no_show'}))).toMatch(/^Aufruf verpasst/);
});

test('a removal is told, and so is its undo; a broadcast is a fixed sentence', async () => {
  const {admin, addCaller, settle, smsSentences} = await texting();
  const caller = await addCaller({presence: 'here'});
  expect(await admin.post('/broadcasts', {text: 'Dr. Weber ist krank'})).toMatchObject({count: 1});
  await settle();
  const {undoId} = await admin.post(`/tickets/${caller.id}/remove`, {});
  await settle();
  await admin.post(`/undo/${undoId}`);
  await settle();
  expect(smsSentences().slice(0, 2).sort()).toEqual(['Es gibt einen Hinweis für Sie.', IN_QUEUE]);
  expect(smsSentences().slice(2)).toEqual([
    'Sie sind nicht mehr in der Warteschlange.',
    'Sie sind wieder in der Warteschlange.',
  ]);
});

test('a number that is entered later gets the alert that is standing', async () => {
  const {admin, addCaller, settle, row, smsSentences} = await texting();
  const caller = await addCaller({phone: '040 123456'});
  await settle();
  expect(await row(caller)).toMatchObject({ringNow: true, textChannel: null, told: {state: 'unreachable'}});
  await admin.patch(`/tickets/${caller.id}`, {phone: MOBILE});
  await settle();
  expect(smsSentences().sort()).toEqual([IN_QUEUE, LEAVE]);
  expect((await row(caller)).ringNow).toBe(false);
});

describe('when an SMS does not arrive', () => {
  test.each([{code: '202'}, {code: '500', bare: true as const}, {code: '403'}, {status: 401}])(
    'after %j the desk sees it, is asked to ring, and nothing is repeated',
    async verdict => {
      const {gateway, addCaller, settle, after, row} = await texting();
      gateway.answer(MOBILE, verdict, verdict);
      const caller = await addCaller();
      await settle();
      await after(2 * MINUTE);
      expect(await row(caller)).toMatchObject({ringNow: true, told: {state: 'failed', channel: 'sms'}});
      expect(gateway.tries).toHaveLength(2);
    },
  );

  test('a report of its loss asks the desk to ring after all', async () => {
    const {gateway, addCaller, settle, row, report} = await texting();
    const caller = await addCaller();
    await settle();
    await report((await gateway.sms(MOBILE, /loszugehen/)).id, 'NOTDELIVERED');
    expect(await row(caller)).toMatchObject({ringNow: true, told: {state: 'failed'}});
  });

  test('mail takes over where there is an address', async () => {
    const {gateway, addCaller, settle, row, report, mailSentences} = await texting();
    const caller = await addCaller({email: EMAIL});
    await settle();
    expect(mailSentences()).toEqual([IN_QUEUE]);
    await report((await gateway.sms(MOBILE, /loszugehen/)).id, 'EXPIRED');
    await settle();
    expect(mailSentences()).toEqual([IN_QUEUE, LEAVE]);
    expect(await row(caller)).toMatchObject({ringNow: false, told: {state: 'sent', channel: 'mail'}});
  });

  test('a dead gateway shows at the desk, and later gets only what is still true', async () => {
    const {gateway, addCaller, settle, after, row, call, smsSentences} = await texting();
    gateway.close();
    const caller = await addCaller();
    await settle();
    expect(await row(caller)).toMatchObject({ringNow: true, told: {state: 'delayed'}});
    await call(caller);
    await settle();
    await gateway.reopen();
    await after(MINUTE);
    expect(smsSentences().sort()).toEqual([CALLED, IN_QUEUE]);
  });

  test('a call that could not be sent within ten minutes is given up', async () => {
    const {gateway, addCaller, settle, after, row, call, smsSentences} = await texting();
    const caller = await addCaller({presence: 'here'});
    await settle();
    gateway.answer(MOBILE, {status: 503});
    await call(caller);
    await settle();
    await after(10 * MINUTE);
    expect(smsSentences()).toEqual([IN_QUEUE]);
    expect((await row(caller)).told).toMatchObject({topic: 'called', state: 'failed'});
  });

  test('a gateway that hangs delays no request, push, mail or other SMS, and gets no third copy', async () => {
    const {server, queueId, gateway, pushes, addCaller, after, call, reach} = await texting();
    const anna = server.patient();
    await anna.put('/devices/me/push', {token: 'phone'});
    const ticket = await anna.post('/tickets', {queueId, patientName: 'Anna', presence: 'here'});
    // The first push loads its SDK, which on a busy machine could outlast the gateway's timeout.
    await pushes.message('phone', 'reminder');
    gateway.answer(MOBILE, 'silence', 'silence');
    const stuck = await addCaller({presence: 'here'});
    await eventually(gateway.hanging);

    await call(ticket);
    await addCaller({phone: null, email: EMAIL});
    await addCaller({phone: '+491713920002'});
    await pushes.message('phone', 'called');
    await server.mailbox.take(EMAIL);
    await gateway.sms('+491713920002', /Warteschlange/);
    expect(gateway.hanging()).toBe(1);

    gateway.hangUp();
    await server.drainOutbox();
    expect((await reach(stuck)).state).toBe('delayed');
    server.clock.advance(MINUTE + SECOND);
    await eventually(gateway.hanging);
    gateway.hangUp();
    await server.drainOutbox();
    await after(20 * MINUTE);
    expect(gateway.tries.filter(({to}) => to === MOBILE)).toHaveLength(2);
    expect((await reach(stuck)).state).toBe('failed');
  });

  test('a call that is undone while its SMS is still on the way is corrected afterwards', async () => {
    const {admin, gateway, addCaller, settle, call} = await texting();
    const caller = await addCaller({presence: 'here'});
    await settle();
    gateway.answer(MOBILE, 'silence');
    const {undoId} = await call(caller);
    await eventually(gateway.hanging);
    await admin.post(`/undo/${undoId}`);
    await addCaller({phone: '+491713920002', presence: 'here'});
    await gateway.sms('+491713920002', /Warteschlange/);
    gateway.wakeUp();
    await gateway.sms(MOBILE, /doch noch nicht dran/);
  });

  test('kill -9 in the middle of sending loses neither SMS nor mail', async () => {
    const {server, gateway, addSlots, book, addCaller, after, smsSentences, mailSentences} = await texting();
    const [slot] = await addSlots({from: FRIDAY});
    await server.stop();
    const running = await spawnOn(server);
    gateway.answer(MOBILE, 'silence');
    server.mailbox.refusing.set(EMAIL, 451);
    await eventually(() => server.nobody.get('/health').catch(() => false));
    await addCaller({presence: 'here'});
    await book(slot, {email: EMAIL});
    await eventually(gateway.hanging);
    await running.stop('SIGKILL');

    server.mailbox.refusing.clear();
    await server.restart();
    await after(MINUTE);
    await after(MINUTE);
    expect(smsSentences()).toEqual([IN_QUEUE]);
    expect(mailSentences()).toEqual([expect.stringMatching(/^Ihr Termin: Fr\., 5\. Feb\., 09:00/)]);
  });
});

describe('who is sent one', () => {
  test('only mobiles of DE, AT and CH, unless the operator says otherwise', async () => {
    const numbers = ['040 123456', '+43 664 1234567', '+41 79 123 45 67', '+48 512 345 678', '0900 1234567'];
    for (const [env, expected] of [
      [{}, ['+41791234567', '+436641234567']],
      [{SMS_COUNTRIES: 'de, pl'}, ['+48512345678']],
    ] as const) {
      const {gateway, addCaller, settle} = await texting({env});
      for (const phone of numbers) await addCaller({phone, presence: 'here'});
      await settle();
      expect(gateway.tries.map(({to}) => to).sort()).toEqual(expected);
    }
  });

  test('the operator allows it for each practice, and doctor checks the gateway', async () => {
    const {server, gateway, settle} = await texting();
    const {admin, code, queueId} = await server.createPractice({name: 'Praxis Süd'});
    const run = (args: string[], env = {}) =>
      spawnCommand(args, {...server.env, ...env}, {nodeArgs: atTimeOf(server)}).ended;
    const triesAfterJoin = async () => {
      await admin.post('/tickets', {queueId, patientName: 'Roth', phone: MOBILE});
      await settle();
      return gateway.tries.length;
    };
    expect(await triesAfterJoin()).toBe(0);
    expect((await run(['practices', 'sms', code, 'on'])).stdout).toBe('Praxis Süd may send SMS.\n');
    expect(await triesAfterJoin()).toBe(1);
    const [sound, wrongKey] = await Promise.all([
      run(['doctor']),
      run(['doctor'], {SMS_URL: gateway.env.SMS_URL.replace('//', '//secret-')}),
    ]);
    expect(sound.stdout).toMatch(
      /ok +SMS: seven.io accepts the key, with 12.50 EUR.*\n.*may send: 2.*\n.*sms\/seven\?key=\w+/,
    );
    expect(wrongKey.stdout).toMatch(/MEND +SMS: .*code 900/);
    expect(wrongKey.stdout).not.toContain('secret-');
    await run(['practices', 'sms', code, 'off']);
    expect(await triesAfterJoin()).toBe(1);
  });

  test('one number gets ten a day, and still its call; a practice gets its daily limit', async () => {
    const {gateway, addCaller, settle, row, call, smsSentences} = await texting({env: {SMS_DAILY_LIMIT: '12'}});
    const add = (phone: string) => addCaller({phone, presence: 'here'});
    const tickets = [];
    for (let count = 0; count < 12; count++) tickets.push(await add(MOBILE));
    await settle();
    expect(smsSentences()).toHaveLength(10);
    await call(tickets[0]);
    await add('+491713920002');
    await settle();
    expect(smsSentences().at(-1)).toEqual(CALLED);

    const overLimit = await add('+491713920003');
    await settle();
    expect(gateway.tries).toHaveLength(12);
    expect((await row(overLimit)).told.state).toBe('failed');
  });

  test('one network address can have sixty messages sent in an hour', async () => {
    const {server, admin, queueId} = await texting({env: {TRUST_PROXY: 'loopback', SMS_DAILY_LIMIT: '0'}});
    // Any address but the practice's own would be stopped much sooner.
    await admin.post('/rooms', {name: 'Raum 1'}, {'x-forwarded-for': '192.0.2.7'});
    const join = async (details: object) => {
      const body = {queueId, patientName: 'Anna', presence: 'here', ...details};
      return (await server.patient().request('POST', '/tickets', body, {'x-forwarded-for': '192.0.2.7'})).status;
    };
    for (let count = 0; count < 60; count++) expect(await join({phone: MOBILE})).toBe(201);
    expect([await join({email: EMAIL}), await join({})]).toEqual([429, 201]);
  });
});

describe('stopping', () => {
  test('the link stops them without a date of birth, and starts them again', async () => {
    const {server, code, addCaller, settle, row, call, smsSentences} = await texting();
    const caller = await addCaller({presence: 'here', birthDate: '1948-03-14'});
    await settle();
    const stop = (body: object) => server.patient().request('POST', `/practices/${code}/claims/stop`, body);
    expect((await stop({token: 'A'.repeat(20)})).status).toBe(404);
    await stop({token: tokenOf(caller)});
    await call(caller);
    await settle();
    expect(smsSentences()).toEqual([IN_QUEUE]);
    expect(await row(caller)).toMatchObject({textChannel: null, told: {state: 'stopped'}});
    await stop({token: tokenOf(caller), stopped: false});
    expect((await row(caller)).textChannel).toBe('sms');
  });

  test('so does the reply STOP, but no other reply and no call without the key', async () => {
    const {addCaller, settle, row, webhook} = await texting();
    const caller = await addCaller({presence: 'here'});
    await settle();
    const sender = MOBILE.slice(1);
    expect((await webhook('sms_mo', {sender, text: 'STOP'}, 'wrong')).status).toBe(404);
    await webhook('sms_mo', {sender, text: 'Danke, ich komme'});
    expect((await row(caller)).textChannel).toBe('sms');
    await webhook('sms_mo', {sender, text: ' Stopp!'});
    expect((await row(caller)).textChannel).toBeNull();
  });
});

test('after hours a caller is told once to ask before leaving, and is promised nothing', async () => {
  const {admin, queueId, addCaller, settle, at, smsSentences} = await texting();
  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 1, from: '08:00', until: '10:00'}]});
  await addCaller({travelMinutes: 20});
  await settle();
  await at('2027-02-01T09:05:00Z');
  await at('2027-02-01T09:40:00Z');
  expect(smsSentences().slice(2)).toEqual([ASK_FIRST]);
});

test('the promise to get in touch is taken back when the hours end', async () => {
  const {admin, queueId, addCaller, addSlots, settle, at, smsSentences} = await texting();
  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 1, from: '08:00', until: '12:00'}]});
  for (const patientName of ['Ben', 'Cem']) await admin.post('/tickets', {queueId, patientName});
  await addCaller({travelMinutes: 30});
  await settle();
  const today = {from: '2027-02-01', until: '2027-02-01', startTime: '09:10', endTime: '12:00', minutes: 10};
  for (const {id} of await addSlots(today)) await admin.post(`/slots/${id}/book`, {name: 'Booked'});
  await settle();
  expect(smsSentences().at(-1)).toBe('Sie müssen noch nicht los. Wir melden uns.');
  await at('2027-02-01T11:05:00Z');
  await at('2027-02-01T11:10:00Z');
  expect(smsSentences().slice(-2)).toEqual(['Sie müssen noch nicht los. Wir melden uns.', ASK_FIRST]);
});
