// News that an import, an absence, an expiry or a restore comes between.
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {tokenOf} from '#common/domain/practice/personalLink';
import {DAY, MINUTE} from '#common/domain/time';
import {saveBackup} from '#server/backup/saveBackup';
import {TUESDAY} from '#test/support/appointments';
import {gdtFile, sendPatient} from '#test/support/gdt';
import {csvOf} from '#test/support/imports';
import {newDatabaseUrl, testServer} from '#test/support/onBothDatabases';
import {runCommand} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';
import type {TestServer} from '#test/support/server';
import {linkIn} from '#test/support/sms';
import {tablesQuoting} from '../trust/tables';
import {EMAIL, ENGLISH, FRIDAY, texting} from './texting';

const HEADINGS = 'Datum;Uhrzeit;Dauer;Patient;Telefon;E-Mail';

async function restored(server: TestServer) {
  const backup = join(scratchFolder(), 'backup');
  await saveBackup(server.services, backup);

  const env = {
    MASTER_KEY_FILE: server.env.MASTER_KEY_FILE,
    DATA_DIR: scratchFolder(),
    DATABASE_URL: await newDatabaseUrl(),
  };
  await runCommand(['restore', backup], env);
  const next = await testServer({clock: server.clock, env});
  await next.catchUp();
  return next;
}

test("an import's confirmations wait for the morning, leave room for calls, and all arrive once", async () => {
  const {admin, gateway, at, after, settle, addCaller, call, smsSentences} = await texting({
    env: {SMS_DAILY_LIMIT: '6'},
  });
  const numbers = [1, 2, 3, 4, 5, 6, 7].map(day => `+49171392010${day}`);
  const rows = numbers.map((phone, place) => `2027-03-0${place + 1};8:00;10;Eva ${place};${phone};`);
  const confirmed = () => numbers.flatMap(phone => gateway.textsTo(phone)).length;
  await at('2027-02-01T22:30:00+01:00');
  await admin.post('/imports?tell=confirmation', csvOf(HEADINGS, ...rows));
  await settle();
  expect(confirmed()).toBe(0);

  await at('2027-02-02T09:00:00+01:00');
  expect(confirmed()).toBe(2);
  await call(await addCaller({language: 'en'}));
  await settle();
  expect(smsSentences().at(-1)).toMatch(/^It is your turn/);
  for (const expected of [4, 6, 7, 7]) {
    await after(DAY + MINUTE);
    expect(confirmed()).toBe(expected);
  }
});

test('an import confirms each member of a family by SMS, and a series once', async () => {
  const {admin, gateway, settle} = await texting();
  const visit = (name: string, day: number, hour: number) => `2027-03-${day};${hour}:00;10;${name};+491713920100;`;
  const series = Array.from({length: 12}, (_, day) => visit('Mia', 10 + day, 8));
  await admin.post('/imports?tell=confirmation', csvOf(HEADINGS, ...series, visit('Ben', 10, 9)));
  await settle();
  expect(
    gateway
      .textsTo('+491713920100')
      .map(text => /10\D.*(0[89]:00)/.exec(text)[1])
      .sort(),
  ).toEqual(['08:00', '09:00']);
});

test("an import's waiting confirmation is held back once its doctor is away or its day closed, until that ends", async () => {
  const {admin, queueId, at, settle, mailSentences} = await texting();
  const names = ['absent', 'closed', 'open'];
  const rows = names.map((name, place) => `2027-03-0${place + 1};8:00;10;Eva;;${name}@example.org`);
  const told = () => names.map(name => mailSentences(`${name}@example.org`).join());
  await at('2027-02-01T21:30:00+01:00');
  await admin.post('/imports?tell=confirmation', csvOf(HEADINGS, ...rows), ENGLISH);
  await settle();
  const absence = await admin.post('/absences', {queueIds: [queueId], from: '2027-03-01', until: '2027-03-01'});
  await admin.patch('/practice/holidays', {closedDays: [{from: '2027-03-02', until: '2027-03-02'}]});
  await at('2027-02-02T07:05:00+01:00');
  const confirmations = ['Mon 1', 'Tue 2', 'Wed 3'].map(day => `Your appointment: ${day} Mar, 08:00.`);
  expect(told()).toEqual(['', '', confirmations[2]]);

  await admin.delete(`/absences/${absence.id}`);
  await admin.patch('/practice/holidays', {closedDays: []});
  await settle();
  expect(told()).toEqual(confirmations);
});

test('an address that is added while the doctor is away gets the link, and no confirmation', async () => {
  const {server, admin, code, queueId, addSlots, settle} = await texting();
  const [slot] = await addSlots({from: FRIDAY});
  const booking = await admin.post(`/slots/${slot.id}/book`, {name: 'Eva'}, ENGLISH);
  await admin.post('/absences', {queueIds: [queueId], from: FRIDAY, until: FRIDAY});
  await admin.patch(`/practices/${code}/contacts/${booking.id}`, {email: EMAIL});
  await settle();
  const {text, calendar} = await server.mailbox.take(EMAIL, /^There is a message about your appointment/);
  expect([linkIn(text), calendar]).toEqual([booking.link, undefined]);
});

test('a request that is answered at night and gone by morning is still told, and keeps no patient number', async () => {
  const {server, admin, id, code, at, mailSentences} = await texting();
  await at('2027-02-01T22:00:00+01:00');
  const sent = {practiceId: id, kind: 'referral', patientName: 'Käthe Weiß', text: 'Auge', email: EMAIL};
  const request = await server.patient().post('/requests', sent, ENGLISH);
  await server.mailbox.take(EMAIL, /^Your request is saved/);
  await at('2027-02-02T21:15:00+01:00');
  const {id: sentPatientId} = await sendPatient(admin, gdtFile());
  await admin.post('/gdt/filings', {subject: {kind: 'request', id: request.id}, sentPatientId, confirmed: true});
  await admin.patch(`/requests/${request.id}`, {state: 'ready'});
  await at('2027-02-02T22:15:00+01:00');
  expect([mailSentences(), await tablesQuoting(server, ['"20981"'])]).toEqual([[], []]);

  await at('2027-02-03T07:01:00+01:00');
  expect(mailSentences()).toEqual(['There is news about your request.']);
  const token = tokenOf({link: linkIn((await server.mailbox.take(EMAIL)).text)});
  expect(await server.patient().post(`/practices/${code}/claims`, {token})).toMatchObject({state: 'ready'});
  expect(await tablesQuoting(server, [EMAIL])).toEqual([]);
});

test('after a restore, what was told stays told and what waited for the morning goes out', async () => {
  const {server, admin, queueId, addSlots, at, settle} = await texting();
  const [friday] = await addSlots({from: FRIDAY});
  const [monday] = await addSlots({from: '2027-02-08'});
  const tuesday = await addSlots({startTime: '14:00', endTime: '15:00'});
  const book = (slot, name: string) =>
    admin.post(`/slots/${slot.id}/book`, {name, email: `${name}@example.org`}, ENGLISH);
  const [told, moved, cancelled] = [
    await book(friday, 'told'),
    await book(tuesday[0], 'moved'),
    await book(tuesday[1], 'cancelled'),
  ];
  const absence = await admin.post('/absences', {queueIds: [queueId], from: FRIDAY, until: FRIDAY});
  await admin.post(`/absences/${absence.id}/moves`, {moves: [{bookingId: told.id, ifSequence: 0, slotId: monday.id}]});
  const file = csvOf(HEADINGS, '2027-03-01;8:00;10;Eva;;imported@example.org');
  const imported = await admin.post('/imports?tell=confirmation', file, ENGLISH);
  await at('2027-02-01T17:05:00+01:00');
  await at('2027-02-01T22:00:00+01:00');
  await admin.patch(`/bookings/${moved.id}`, {slotId: tuesday[3].id});
  await admin.delete(`/bookings/${cancelled.id}`);
  await settle();
  const next = await restored(server);
  next.clock.set(`${TUESDAY}T07:01:00+01:00`);
  const staff = await next.signIn(admin.email);
  expect((await staff.get('/absences')).items).toMatchObject([{toTell: 0}]);
  await staff.post(`/imports/${imported.id}/take-back`);
  await next.catchUp();
  const mails = next.mailbox.unread.filter(({to}) => to !== admin.email);
  expect(mails.map(({to, text}) => `${to} ${text.split('\n')[0]}`).sort()).toEqual([
    'cancelled@example.org Your appointment on Tue 2 Feb, 14:15 is cancelled.',
    'imported@example.org Your appointment on Mon 1 Mar, 08:00 is cancelled.',
    'moved@example.org Your appointment was moved to Tue 2 Feb, 14:45.',
  ]);
});

test("a restore keeps all the cards of tomorrow's appointment, and none of a ticket", async () => {
  const {server, admin, code, queueId, addSlots, book, at, settle} = await texting();
  const fields = [{key: 'job', label: 'Beruf', type: 'text'}];
  const form = await admin.post('/forms', {title: 'Anamnese', fields, published: true});
  for (const trigger of ['slot_tomorrow', 'ticket_created'])
    await admin.post('/workflows', {trigger, action: 'send_form', payload: form.id});
  const slots = await addSlots();
  const booking = await book(slots[0]);
  await at('2027-02-01T17:05:00+01:00');
  const relative = server.patient();
  await relative.post(`/practices/${code}/claims`, {token: tokenOf(booking)});
  await relative.patch(booking.path, {slotId: slots[1].id});
  const walkIn = server.patient();
  await walkIn.post('/tickets', {queueId, patientName: 'Ben'});
  await settle();
  const cards = await booking.cards();
  expect(cards.map(({kind}) => kind)).toEqual(expect.arrayContaining(['fill_in', 'changed_by_link']));

  const next = await restored(server);
  const cardsOf = async ({deviceId}) => (await next.patient(deviceId).get(`/practices/${code}/cards`)).items;
  expect([await cardsOf(booking.device), await cardsOf(walkIn)]).toEqual([cards, []]);
});
