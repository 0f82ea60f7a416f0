import {expect, onTestFinished, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';
import {samplePractice} from '#test/support/samplePractice';
import {movableClock} from '#test/support/server';
import {startSevenStandIn} from '#test/support/sevenStandIn';
import {openNow} from '../../demo/morning';

test('the demo’s practice has a full week, and a patient who is told by SMS', async () => {
  const gateway = await startSevenStandIn();
  onTestFinished(gateway.close);
  const server = await testServer({env: gateway.env});
  const {admin, doctors, bySms} = await samplePractice(server);

  const {items: bookings} = await admin.get('/bookings');
  for (const {queueId} of doctors) expect(bookings.filter(one => one.queueId === queueId).length).toBeGreaterThan(15);
  expect(new Set(bookings.map(({name}) => name)).size).toBe(bookings.length);
  const {items: requests} = await admin.get('/requests');
  expect(requests.map(({kind}) => kind)).toEqual(['prescription', 'referral', 'sick_note', 'callback']);
  await gateway.sms('+491713920000', /Praxis am Stadtpark/);
  expect(await admin.get(`/bookings/${bySms.bookingId}`)).toMatchObject({hasDevice: false});
});

test('the demo can be joined on the night of a holiday', async () => {
  const server = await testServer({clock: movableClock('2027-03-26T21:00:00Z')});
  const practice = await samplePractice(server);
  await openNow(practice, server.clock.now());

  for (const {queueId} of [practice.doctors[0], practice.lab]) {
    const ticket = await server.patient().post('/tickets', {queueId, patientName: 'Mia'});
    expect(ticket.state).toBe('waiting');
  }
});
