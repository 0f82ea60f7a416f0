import ICAL from 'ical.js';
import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';

function read(file: Buffer) {
  const event = new ICAL.Component(ICAL.parse(file.toString())).getFirstSubcomponent('vevent');
  const {uid, sequence, location, summary, startDate} = new ICAL.Event(event);
  const status = event.getFirstPropertyValue('status');
  return {uid, sequence, location, summary, status, start: startDate.toJSDate().toISOString()};
}

test('downloaded twice, moved and cancelled: one UID, a rising SEQUENCE, the last marked cancelled', async () => {
  const {code, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots();
  const {device, path} = await book(slots[0]);
  const download = async () => read(await device.get(`${path}/calendar`));
  const entries = [await download(), await download()];
  const {id, start, minutes, sequence} = await device.patch(path, {slotId: slots[2].id});
  entries.push(await download());
  await device.delete(`/slots/${slots[2].id}/booking`);
  const query = new URLSearchParams({id, start, minutes, sequence});
  entries.push(read(await device.get(`/practices/${code}/calendar-cancellation?${query}`)));

  expect(new Set(entries.map(entry => entry.uid)).size).toBe(1);
  expect(entries.map(entry => [entry.sequence, entry.status, entry.start])).toEqual([
    [0, 'CONFIRMED', slots[0].start],
    [0, 'CONFIRMED', slots[0].start],
    [1, 'CONFIRMED', slots[2].start],
    [2, 'CANCELLED', slots[2].start],
  ]);
});

test("the event's properties all stand before its alarm, and the file has no METHOD", async () => {
  const {addSlots, book} = await openCalendar(await testServer());
  const {device, path} = await book((await addSlots())[0]);
  const file = (await device.get(`${path}/calendar`)).toString();
  expect(file).toMatch(/^URL[;:].*^STATUS:CONFIRMED.*^BEGIN:VALARM/ms);
  expect(file).toContain('END:VALARM\r\nEND:VEVENT');
  expect(file).not.toContain('METHOD');
});

test('a booking that staff cancelled downloads as cancelled', async () => {
  const {admin, addSlots, book} = await openCalendar(await testServer());
  const [slot] = await addSlots();
  const {device, path} = await book(slot);
  await admin.patch(`/slots/${slot.id}`, {state: 'cancelled'});
  expect(read(await device.get(`${path}/calendar`))).toMatchObject({sequence: 1, status: 'CANCELLED'});
});

test.each([
  'Praxis Süd; Haus B\nMühlweg 3, 20095 Hamburg',
  `Hof \\n "Öst"\nEND:VEVENT\n${'Größere Straße 😀 '.repeat(8)}1`,
])('an independent parser returns the address, and finds no name or reason', async address => {
  const {admin, addSlots, book} = await openCalendar(await testServer(), {name: 'Weiß, Söhne; & Co'});
  await admin.patch('/practice', {address});
  const {device, path} = await book((await addSlots())[0], {name: 'Olena', reason: 'Rückenschmerzen'});
  const {body, headers} = await device.request('GET', `${path}/calendar`, undefined, {'accept-language': 'fr'});
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(read(body)).toMatchObject({location: address, summary: 'Rendez-vous: Weiß, Söhne; & Co'});
  expect(body.toString().replace(/\r\n /g, '')).not.toMatch(/Olena|Rücken/);
});
