import {describe, expect, test} from 'vitest';
import {tokenOf} from '#common/domain/practice/personalLink';
import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {smtpOptions} from '#server/adapters/mail';
import {readConfig} from '#server/config';
import {browserSubscription} from '#test/support/pushService';
import {linkIn} from '#test/support/sms';
import {tablesQuoting} from '../trust/tables';
import {EMAIL, ENGLISH, FRIDAY, MOBILE, texting} from './texting';

describe('a booking', () => {
  test('is confirmed, moved and cancelled by mail, with one calendar entry throughout', async () => {
    const {server, admin, gateway, addSlots, settle, at, reach} = await texting();
    const [first, second, third] = await addSlots({from: FRIDAY});
    const device = server.patient();
    const details = {name: 'Anna Berg', reason: 'Husten', email: EMAIL, phone: MOBILE};
    const booking = await device.post(`/slots/${first.id}/book`, details, ENGLISH);
    const next = async () => (await settle(), server.mailbox.take(EMAIL));

    const confirmation = await next();
    expect(confirmation.subject).toBe('Praxis Nord: Your appointment: Fri 5 Feb, 09:00.');
    expect(linkIn(confirmation.text)).toBe(booking.link);
    expect(confirmation).toMatchObject({stopUrl: booking.link, language: 'en', html: undefined});
    await device.patch(`/bookings/${booking.id}`, {slotId: second.id});
    const ownMove = await next();
    await admin.patch(`/bookings/${booking.id}`, {slotId: third.id});
    const move = await next();
    expect(move.text).toMatch(/^Your appointment was moved to Fri 5 Feb, 09:30/);
    await admin.delete(`/bookings/${booking.id}`);
    const cancellation = await next();
    expect(cancellation.text).toMatch(/^Your appointment on Fri 5 Feb, 09:30 is cancelled/);
    expect(await reach(booking)).toMatchObject({topic: 'cancelled', channel: 'mail', state: 'sent'});

    const mails = [confirmation, ownMove, move, cancellation];
    const field = (name: string) => mails.map(({calendar}) => new RegExp(`^${name}:(.*)\r`, 'm').exec(calendar)[1]);
    expect(field('UID')).toEqual(mails.map(() => `${booking.id}@waiting-room`));
    expect(field('SEQUENCE')).toEqual(['0', '1', '2', '3']);
    expect(field('STATUS')).toEqual(['CONFIRMED', 'CONFIRMED', 'CONFIRMED', 'CANCELLED']);
    expect(JSON.stringify(mails)).not.toMatch(/Berg|Husten/);
    await at('2027-02-04T16:01:00Z');
    expect([server.mailbox.triesTo(EMAIL), gateway.tries.length]).toEqual([4, 0]);
  });

  test('is confirmed in Arabic by a mail that reads from the right, in which a name stays text', async () => {
    const {server, admin, addSlots, settle} = await texting();
    await admin.patch('/practice', {name: 'Mia & Ben <Kind>', phone: '040 123456'});
    const [slot] = await addSlots({from: FRIDAY});
    const details = {name: 'نور مراد', email: EMAIL};
    const {link} = await server.patient().post(`/slots/${slot.id}/book`, details, {'accept-language': 'ar-SY'});
    await settle();

    const {subject, text, html, language, calendar} = await server.mailbox.take(EMAIL);
    expect(subject).toBe('\u200f\u200eMia & Ben <Kind>\u200e: موعدك: الجمعة، 5 فبراير، 09:00.');
    expect([language, linkIn(text)]).toEqual(['ar', link]);
    expect(html).toMatch(/<div lang="ar" dir="rtl"[^>]*>موعدك: الجمعة، 5 فبراير، 09:00\.<br>/);
    expect(html).toContain(`<a href="${link}" dir="ltr"`);
    expect(html).toContain('Mia &#38; Ben &#60;Kind&#62;');
    expect(html).toContain('<br>\u200e040 123456\u200e<br>');
    expect(calendar).toContain('SUMMARY:موعد: \u200eMia & Ben <Kind>\u200e\r\n');
  });

  test('made at the desk is reminded of once by SMS, however many workflows and runs there are', async () => {
    const {admin, addSlots, settle, at, smsSentences} = await texting();
    await admin.post('/workflows', {trigger: 'slot_tomorrow', action: 'send_reminder', payload: 'insurance_card'});
    await admin.post(`/slots/${(await addSlots())[0].id}/book`, {name: 'Frau Roth', phone: MOBILE});
    await settle();
    await at('2027-02-01T16:01:00Z');
    await admin.post('/workflows/run', {trigger: 'slot_tomorrow'});
    await at('2027-02-01T17:00:00Z');
    expect(smsSentences()).toEqual(['Ihr Termin: Di., 2. Feb., 09:00.', 'Erinnerung: Termin am Di., 2. Feb., 09:00.']);
  });

  test('that is moved after its reminder is reminded of again, and not while its doctor is away', async () => {
    const {admin, queueId, addSlots, settle, at, smsSentences} = await texting();
    const WEDNESDAY = '2027-02-03';
    const [[tuesday], [wednesday], [friday]] = [
      await addSlots(),
      await addSlots({from: WEDNESDAY}),
      await addSlots({from: FRIDAY}),
    ];
    const {id} = await admin.post(`/slots/${tuesday.id}/book`, {name: 'Anna', phone: MOBILE});
    await at('2027-02-01T16:00:00Z');
    await admin.patch(`/bookings/${id}`, {slotId: friday.id});
    await settle();
    await admin.post(`/slots/${wednesday.id}/book`, {name: 'Ben', phone: '+491713920002'});
    await admin.post('/absences', {queueIds: [queueId], from: WEDNESDAY, until: WEDNESDAY});
    await at('2027-02-02T16:00:00Z');
    await at('2027-02-04T16:00:00Z');
    expect(smsSentences().slice(-3)).toEqual([
      'Erinnerung: Termin am Di., 2. Feb., 09:00.',
      'Ihr Termin wurde auf Fr., 5. Feb., 09:00 verschoben.',
      'Erinnerung: Termin am Fr., 5. Feb., 09:00.',
    ]);
    expect(smsSentences('+491713920002').join()).not.toContain('Erinnerung');
  });

  test('that is cancelled is listed with what became of the news', async () => {
    const {admin, gateway, addSlots, settle, untold} = await texting();
    const phones = [MOBILE, '+491713920002', '040 123456'];
    const slots = await addSlots({from: FRIDAY});
    const book = (phone: string, index: number) => admin.post(`/slots/${slots[index].id}/book`, {name: 'Roth', phone});
    const bookings = await Promise.all(phones.map(book));
    await settle();
    gateway.answer(phones[1], {code: '202'});
    for (const {id} of bookings) await admin.delete(`/bookings/${id}`);
    await settle();
    expect((await untold()).map(({reach}) => reach.state)).toEqual(['sent', 'failed', 'unreachable']);
  });

  test('that repeats is confirmed by one SMS', async () => {
    const {admin, queueId, addSlots, settle, smsSentences} = await texting();
    await addSlots({until: '2027-02-16'});
    const visit = {queueId, start: '2027-02-02T08:00:00Z', minutes: 15, name: 'Frau Roth', phone: MOBILE};
    const {items} = await admin.post('/bookings', {
      ...visit,
      repeats: ['2027-02-09T08:00:00Z', '2027-02-16T08:00:00Z'],
    });
    await settle();
    expect(items).toHaveLength(3);
    expect(smsSentences()).toEqual(['Ihr Termin: Di., 2. Feb., 09:00.']);
  });

  test('at short notice is moved by SMS, since mail may be read too late', async () => {
    const {admin, addSlots, book, settle, smsSentences, mailSentences} = await texting();
    const [today] = await addSlots({from: '2027-02-01', startTime: '14:00', endTime: '14:15'});
    const booking = await book(today, {email: EMAIL, phone: MOBILE});
    await settle();
    await admin.patch(booking.path, {slotId: (await addSlots({from: FRIDAY}))[0].id});
    await settle();
    expect(mailSentences()).toEqual(['Ihr Termin: Mo., 1. Feb., 14:00.']);
    expect(smsSentences()).toEqual(['Ihr Termin wurde auf Fr., 5. Feb., 09:00 verschoben.']);
  });

  test('hears of an earlier time in the morning, and only if that is still free', async () => {
    const {addSlots, book, settle, at, reach, mailSentences} = await texting();
    const slots = await addSlots({from: FRIDAY, endTime: '09:30'});
    const [early, late] = [await book(slots[0]), await book(slots[1], {email: EMAIL})];
    await late.device.patch(late.path, {wantsEarlier: true});
    await settle();
    await at('2027-02-01T21:00:00Z');
    await early.device.delete(early.path);
    await settle();
    expect(await reach(late)).toMatchObject({topic: 'earlier_slot', state: 'held'});
    const quick = await book(slots[0]);
    await at('2027-02-02T06:01:00Z');
    expect(mailSentences()).toHaveLength(1);

    await at('2027-02-02T21:00:00Z');
    await quick.device.delete(quick.path);
    await at('2027-02-03T05:58:00Z');
    expect(mailSentences()).toHaveLength(1);
    await at('2027-02-03T06:01:00Z');
    expect(mailSentences().slice(1)).toEqual(['Ein früherer Termin ist frei: Fr., 5. Feb., 09:00.']);
  });

  test('falls to SMS when the mail server refuses the address', async () => {
    const {server, addSlots, book, settle, reach, smsSentences} = await texting();
    server.mailbox.refusing.set(EMAIL, 550);
    const booking = await book((await addSlots())[0], {email: EMAIL, phone: MOBILE});
    await settle();
    expect(smsSentences()).toEqual(['Ihr Termin: Di., 2. Feb., 09:00.']);
    expect(await reach(booking)).toMatchObject({channel: 'sms', state: 'sent'});
  });
});

describe('a record that has gone', () => {
  test('a request says that it was answered, or that it expired, and then its address is gone', async () => {
    const {server, id, admin, pushes, settle, after, smsSentences} = await texting();
    const ask = (details = {}, device = server.patient()) =>
      device.post('/requests', {practiceId: id, kind: 'referral', patientName: 'Anna', text: 'Knie', ...details});
    const withPush = server.patient();
    await withPush.put('/devices/me/push', {token: 'phone'});
    const [answered] = [await ask({phone: MOBILE}), await ask({phone: '+491713920002'}), await ask({}, withPush)];
    await settle();
    await admin.patch(`/requests/${answered.id}`, {state: 'declined'});
    await settle();
    await after(DAY + MINUTE);
    expect(smsSentences()).toEqual(['Ihre Anfrage ist gespeichert.', 'Es gibt Neues zu Ihrer Anfrage.']);
    expect(smsSentences('+491713920002').at(-1)).toMatch(/^Ihre Anfrage blieb unbeantwortet/);
    expect(pushes.acceptedFor('phone').map(({message}) => message.data.type)).toEqual(['prescription']);
    expect(await tablesQuoting(server, ['39200'])).toEqual([]);
  });

  test('a deleted practice tells each address once, also through a dead gateway', async () => {
    const {server, admin, code, gateway, addSlots, book, addCaller, settle, after, ...sent} = await texting();
    const slots = await addSlots({from: FRIDAY});
    await book(slots[0], {email: EMAIL}, (await book(slots[1], {email: EMAIL})).device);
    await addCaller({presence: 'here'});
    const request = {practiceId: sent.id, kind: 'referral', patientName: 'Ben', text: 'Knie', email: 'ben@example.org'};
    await server.patient().post('/requests', request);
    await settle();
    gateway.close();
    await admin.delete(`/practice?code=${code}`);
    await settle();
    await gateway.reopen();
    await after(HOUR);
    const gone = 'Die Praxis nutzt diesen Dienst nicht mehr. Bitte rufen Sie';
    expect(sent.mailSentences().slice(2)).toEqual([`${gone} wegen Ihres Termins am Fr., 5. Feb., 09:00 an.`]);
    expect(sent.smsSentences().slice(1)).toEqual([`${gone} dort an.`]);
    expect(sent.mailSentences(request.email).slice(1)).toEqual([`${gone} dort an.`]);
    expect(await tablesQuoting(server, [EMAIL, MOBILE])).toEqual([]);
  });
});

describe('push', () => {
  async function withPhone(address: {token: string} = {token: 'phone'}) {
    const room = await texting({logsErrors: true});
    const anna = room.server.patient();
    await anna.put('/devices/me/push', address, ENGLISH);
    const body = {queueId: room.queueId, patientName: 'Anna', presence: 'here', phone: MOBILE};
    const ticket = await anna.post('/tickets', body, ENGLISH);
    await room.settle();
    const shown = () => room.pushes.acceptedFor('phone').map(({message}) => message);
    return {...room, anna, ticket, shown};
  }

  test('costs nothing, so a device that rings gets no SMS', async () => {
    const {gateway, ticket, call, settle, row} = await withPhone();
    await call(ticket);
    await settle();
    expect((await row(ticket)).told).toMatchObject({channel: 'push', state: 'sent'});
    expect(gateway.tries).toEqual([]);
  });

  test.each([
    ['a missing APNs key', {token: 'phone'}, 401],
    ['a foreign sender', {token: 'phone'}, 403],
    ["a browser's service", browserSubscription().address, 403],
  ])('refused for good, by %s, falls to SMS and is not counted on until it works', async (_, address, status) => {
    const {admin, code, pushes, anna, ticket, call, settle, row, smsSentences} = await withPhone(address);
    const own = await anna.watch(`practices/${code}/push`);
    pushes.answer(address.token, {status});
    await call(ticket);
    await settle();
    expect(smsSentences()).toEqual([expect.stringMatching(/^It is your turn/)]);
    await own.until(view => view.refused);
    await anna.put('/devices/me/push', address);
    expect(await row(ticket)).toMatchObject({reach: 'screen', told: {channel: 'sms', state: 'sent'}});

    await admin.post(`/tickets/${ticket.id}/call-again`);
    await own.until(view => !view.refused);
    expect((await row(ticket)).reach).toBe('push');
  });

  test('on a device that has only the link shows on the board, and saves the ring', async () => {
    const {server, code, addCaller, settle, row, call, pushes} = await texting();
    const caller = await addCaller({phone: '030 23125000'});
    const homeScreen = server.patient();
    await homeScreen.post(`/practices/${code}/claims`, {token: tokenOf(caller)});
    expect((await row(caller)).told.channel).toBeNull();
    await homeScreen.put('/devices/me/push', {token: 'linked'});
    await call(caller);
    await settle();
    expect(pushes.acceptedFor('linked').at(-1).message.data.type).toBe('called');
    expect(await row(caller)).toMatchObject({ringNow: false, told: {state: 'sent', channel: 'push'}});

    const own = await server
      .patient()
      .post('/tickets', {queueId: caller.queueId, patientName: 'Ben', presence: 'here'});
    const app = server.patient();
    await app.post(`/practices/${code}/claims`, {token: tokenOf(own)});
    expect((await row(own)).reach).toBe('screen');
    await app.put('/devices/me/push', {token: 'app'});
    expect((await row(own)).reach).toBe('push');
  });

  test('of a chat answer waits for the morning, unless the patient has just written', async () => {
    const {admin, anna, code, shown, at, settle} = await withPhone();
    const chatPushes = () => shown().filter(({data}) => data.type === 'chat');
    await at('2027-02-01T19:30:00Z');
    await anna.post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Hallo'});
    const [thread] = (await admin.get('/threads')).items;
    await at('2027-02-01T20:10:00Z');
    const before = chatPushes().length;
    await admin.post(`/threads/${thread.id}/messages`, {body: 'Ja'});
    await settle();
    expect(chatPushes()).toHaveLength(before + 1);

    await at('2027-02-01T20:40:00Z');
    await admin.post(`/threads/${thread.id}/messages`, {body: 'Noch etwas'});
    await settle();
    expect(chatPushes()).toHaveLength(before + 1);
    await at('2027-02-02T06:00:01Z');
    expect(chatPushes()).toHaveLength(before + 2);
  });

  test('of a form for tomorrow waits for the morning, and one that answers a booking does not', async () => {
    const {admin, anna, addSlots, shown, at, settle} = await withPhone();
    const formPushes = () => shown().filter(({data}) => data.type === 'form');
    const fields = [{key: 'allergies', label: 'Allergien', type: 'text'}];
    for (const trigger of ['slot_booked', 'slot_tomorrow']) {
      const form = await admin.post('/forms', {title: trigger, fields, published: true});
      await admin.post('/workflows', {trigger, action: 'send_form', payload: form.id});
    }
    const [slot] = await addSlots();
    await at('2027-02-01T21:30:00Z');
    await anna.post(`/slots/${slot.id}/book`, {name: 'Anna'});
    await settle();
    expect(formPushes()).toHaveLength(1);

    await admin.post('/reminders');
    await settle();
    expect(formPushes()).toHaveLength(1);
    await at('2027-02-02T06:00:01Z');
    expect(formPushes()).toHaveLength(2);
  });

  test('that is busy does not keep a call from going by SMS', async () => {
    const {pushes, ticket, call, settle, after, smsSentences, shown} = await withPhone();
    pushes.answer('phone', {status: 503});
    await call(ticket);
    await settle();
    expect(smsSentences()).toEqual([expect.stringMatching(/^It is your turn/)]);
    await after(MINUTE);
    expect(shown().filter(({data}) => data.type === 'called')).toEqual([]);
  });

  test('keeps the call as the last one, which is all that an offline phone gets, until it was seen', async () => {
    const {admin, ticket, call, settle, after, shown} = await withPhone();
    await admin.post('/workflows', {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte Maske tragen'});
    await call(ticket);
    await settle();
    await after(2 * MINUTE);
    expect(shown().at(-1).data.type).toBe('called');
    await admin.patch(`/tickets/${ticket.id}`, {state: 'in_room'});
    await after(MINUTE);
    expect(shown().at(-1).data.type).toBe('chat');
  });

  test("replaces a no-show's call on the lock screen, and an undo brings the call back", async () => {
    const {admin, ticket, call, settle, shown} = await withPhone();
    await call(ticket);
    await settle();
    const {undoId} = await admin.patch(`/tickets/${ticket.id}`, {state: 'no_show'});
    await settle();
    await admin.post(`/undo/${undoId}`);
    await settle();
    expect(
      shown()
        .slice(-3)
        .map(({android, notification}) => [android.notification.tag, notification.body]),
    ).toEqual(
      ['Please come to reception', 'You missed your call. Please speak to reception.', 'Please come to reception'].map(
        body => [`turn-${ticket.id}`, body],
      ),
    );
  });

  test('says which of two appointments on one day it means, and names no time otherwise', async () => {
    const {admin, anna, addSlots, book, settle, shown} = await withPhone();
    const [friday, [tuesday]] = [await addSlots({from: FRIDAY}), await addSlots()];
    await book(friday[0], {}, anna);
    const [second, alone] = [await book(friday[2], {}, anna), await book(tuesday, {}, anna)];
    await settle();
    const titleAfterCancelling = async ({path}) => (
      await admin.delete(path),
      await settle(),
      shown().at(-1).notification.title
    );
    expect(await titleAfterCancelling(second)).toBe('Your appointment at 09:30');
    expect(await titleAfterCancelling(alone)).toBe('Your practice');
  });
});

describe('mail', () => {
  test("greets with the public host's name", async () => {
    const {server} = await texting({env: {PUBLIC_URL: 'https://warten.example.org'}});
    expect(new Set(server.mailbox.greetings)).toEqual(new Set(['warten.example.org']));
  });

  test.each([
    ['smtp://mail.example.org:465', {secure: true}],
    ['smtps://mail.example.org', {secure: true}],
    ['smtp://mail.example.org:587', {secure: false, requireTLS: true}],
  ])('%s connects with %j', (SMTP_URL, expected) => {
    expect(smtpOptions(SMTP_URL, readConfig({SMTP_URL}))).toMatchObject(expected);
  });

  test('has caps for an address and for a practice', async () => {
    const {addCaller, settle, mailSentences} = await texting({env: {MAIL_DAILY_LIMIT: '21'}});
    const add = (email: string) => addCaller({phone: null, email, presence: 'here'});
    for (let count = 0; count < 22; count++) await add(EMAIL);
    await settle();
    for (const email of ['ben@example.org', 'cem@example.org']) await add(email).then(settle);
    expect([EMAIL, 'ben@example.org', 'cem@example.org'].map(to => mailSentences(to).length)).toEqual([20, 1, 0]);
  });

  test('is not sent to patients by a server without SMTP_URL', async () => {
    const {server, addCaller, settle, row} = await texting();
    server.services.config.smtpUrl = undefined;
    const caller = await addCaller({phone: null, email: EMAIL});
    await settle();
    expect(await row(caller)).toMatchObject({textChannel: null, told: {state: 'unreachable'}});
    expect(server.mailbox.triesTo(EMAIL)).toBe(0);
  });
});
