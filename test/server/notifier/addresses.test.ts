import {describe, expect, test} from 'vitest';
import {tokenOf} from '#common/domain/practice/personalLink';
import {EMAIL, FRIDAY, MOBILE, texting} from './texting';

const OTHER_MOBILE = '+491713920002';

describe('a mistyped address', () => {
  test.each([
    ['contacts', {email: 'anna@example.net'}],
    ['contacts', {email: null}],
    ['contacts', {phone: null}],
    ['tickets', {phone: OTHER_MOBILE}],
    ['tickets', {phone: '030 23125000'}],
  ])('that is corrected through %s to %o shuts the stranger out', async (through, correction) => {
    const {server, admin, code, addCaller} = await texting();
    const ticket = await addCaller({email: EMAIL});
    const stranger = server.patient();
    const claim = () => stranger.request('POST', `/practices/${code}/claims`, {token: tokenOf(ticket)});
    await claim();
    await admin.patch(`${through === 'contacts' ? `/practices/${code}` : ''}/${through}/${ticket.id}`, correction);
    expect((await stranger.request('GET', `/tickets/${ticket.id}`)).status).toBe(404);
    expect((await claim()).status).toBe(404);
  });

  test('that got "Leave now" does not count as the ring', async () => {
    const {admin, addCaller, settle, row} = await texting();
    const caller = await addCaller();
    await settle();
    expect(await row(caller)).toMatchObject({ringNow: false, told: {topic: 'leave_now', state: 'sent'}});
    await admin.patch(`/tickets/${caller.id}`, {phone: '030 23125000'});
    await settle();
    expect(await row(caller)).toMatchObject({ringNow: true, phone: '030 23125000', told: {state: 'unreachable'}});
  });

  test('is followed by the cancellation that went there, to the right one', async () => {
    const {admin, code, addSlots, settle, smsSentences} = await texting();
    const [slot] = await addSlots({from: FRIDAY});
    const {id} = await admin.post(`/slots/${slot.id}/book`, {name: 'Anna', phone: MOBILE});
    await admin.delete(`/bookings/${id}`);
    await settle();
    await admin.patch(`/practices/${code}/contacts/${id}`, {phone: OTHER_MOBILE});
    await settle();
    expect(smsSentences(OTHER_MOBILE)).toEqual(['Ihr Termin am Fr., 5. Feb., 09:00 fällt aus.']);
  });
});

describe('caps', () => {
  test("strangers' confirmations leave half of the day for a call", async () => {
    const {server, queueId, gateway, addCaller, settle, call, smsSentences} = await texting({
      env: {SMS_DAILY_LIMIT: '4'},
    });
    const caller = await addCaller({presence: 'here'});
    for (const digit of [3, 4, 5, 6]) {
      const phone = `+49171392000${digit}`;
      await server.patient().post('/tickets', {queueId, patientName: 'x', phone, presence: 'here'});
    }
    await settle();
    expect(gateway.tries).toHaveLength(3);
    await call(caller);
    await settle();
    expect(smsSentences().at(-1)).toMatch(/^Sie sind dran/);
  });

  test("nor do their alerts use up the day, so the desk's own message still goes", async () => {
    const {server, admin, code, queueId, gateway, addCaller, addSlots, settle, smsSentences} = await texting({
      env: {SMS_DAILY_LIMIT: '4'},
    });
    await addCaller({phone: null, presence: 'here'});
    const [slot] = await addSlots({from: FRIDAY});
    const booking = await admin.post(`/slots/${slot.id}/book`, {name: 'Anna'});
    for (const digit of [3, 4, 5, 6]) {
      const phone = `+49171392000${digit}`;
      await server.patient().post('/tickets', {queueId, patientName: 'x', phone, presence: 'home', travelMinutes: 60});
    }
    await settle();
    expect(gateway.tries).toHaveLength(3);
    await admin.patch(`/practices/${code}/contacts/${booking.id}`, {phone: MOBILE});
    await settle();
    expect(smsSentences()).toHaveLength(1);
  });

  test('one network address orders a fifth of the day, and others are still confirmed', async () => {
    const {server, queueId, gateway, settle} = await texting({env: {SMS_DAILY_LIMIT: '10', TRUST_PROXY: 'loopback'}});
    const join = (digit: number, address: string) => {
      const ticket = {queueId, patientName: 'x', phone: `+49171392000${digit}`, presence: 'here'};
      return server.patient().request('POST', '/tickets', ticket, {'x-forwarded-for': address});
    };
    for (const digit of [3, 4, 5, 6, 7]) await join(digit, '203.0.113.66');
    await settle();
    expect(gateway.tries).toHaveLength(2);
    await join(1, '198.51.100.9');
    await settle();
    expect(gateway.textsTo(MOBILE)).toHaveLength(1);
  });

  test('a record that is given one number after another gets ten messages in all', async () => {
    const {admin, code, gateway, addCaller, settle} = await texting();
    const {id} = await addCaller({phone: null, presence: 'here'});
    for (let ending = 10; ending < 22; ending++) {
      await admin.patch(`/practices/${code}/contacts/${id}`, {phone: `+4917139200${ending}`});
      await settle();
    }
    expect(gateway.tries).toHaveLength(10);
  });

  test('the spellings of one mailbox share its twenty mails', async () => {
    const {server, addCaller, settle} = await texting();
    for (let count = 0; count < 21; count++)
      await addCaller({phone: null, email: `an.na+${count}@example.org`, presence: 'here'});
    await settle();
    expect(server.mailbox.unread.filter(({to}) => to.startsWith('an.na'))).toHaveLength(20);
  });
});
