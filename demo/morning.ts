import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {bookingRoutes, checkInRoutes} from '#common/contract/bookings';
import {deskRoutes} from '#common/contract/desk';
import {holidayRoutes} from '#common/contract/holidays';
import {queueRoutes} from '#common/contract/queues';
import {ticketRoutes} from '#common/contract/tickets';
import {dayOf, MINUTE, SECOND} from '#common/domain/time';
import {withPhone} from './api';
import {mobileNumber} from './people';
import type {SamplePractice, Station} from './samplePractice';

const WAITING_AT_FIRST = 4;

const about = (seconds: number): Promise<void> => sleep(seconds * SECOND * (0.7 + 0.6 * Math.random()));

/** Whoever watches may work the board too, so a step can be refused; the morning goes on. */
async function forever(step: () => Promise<unknown>, pause: number): Promise<never> {
  for (;;) {
    await step().catch(() => {});
    await about(pause);
  }
}

/** Open at any hour and on a holiday, with visits of a minute, so that a morning can be watched. */
export async function openNow({desk, doctors, lab, timeZone}: SamplePractice, now: number): Promise<void> {
  for (const {queueId} of [...doctors, lab])
    await desk(queueRoutes.change, {params: {id: queueId}, body: {hours: [], avgMinutes: 1}, shown: {}});
  const {items} = await desk(holidayRoutes.holidays, {query: {}});
  const closedOn = Object.fromEntries(
    items.filter(({day}) => day === dayOf(now, timeZone)).map(({day}) => [day, false]),
  );
  await desk(holidayRoutes.change, {body: {closedOn}, shown: {}});
}

async function arrive({url, desk, nextPerson}: SamplePractice, {queueId, access}: Station): Promise<void> {
  const {name, phone} = withPhone(url, nextPerson());
  const isAtDesk = access !== 'walk_in' || Math.random() < 0.3;
  await (isAtDesk ? desk : phone)(ticketRoutes.join, {body: {queueId, patientName: name}});
}

/** Has phoned, and has only SMS. */
async function takeCall({desk, nextPerson}: SamplePractice, {queueId}: Station): Promise<void> {
  const [patientName, phone] = [nextPerson().name, mobileNumber(randomInt(1, 100))];
  await desk(ticketRoutes.join, {body: {queueId, patientName, phone, presence: 'home', travelMinutes: 2}});
}

async function checkInWhoIsDue({desk, timeZone}: SamplePractice): Promise<void> {
  const {items} = await desk(bookingRoutes.list, {query: {day: dayOf(Date.now(), timeZone)}});
  for (const {id, state, start} of items) {
    if (state === 'booked' && Math.abs(Date.parse(start) - Date.now()) < 3 * MINUTE)
      await desk(checkInRoutes.checkIn, {params: {id}, body: {}, shown: {}});
  }
}

async function seeNext({desk}: SamplePractice, {queueId, roomId}: Station): Promise<void> {
  const {id} = await desk(deskRoutes.callNext, {params: {id: queueId}, body: {roomId}});
  await about(10);
  await desk(ticketRoutes.change, {params: {id}, body: {state: 'in_room'}});
  await about(45);
  await desk(ticketRoutes.change, {params: {id}, body: {state: 'done'}});
}

export async function playMorning(practice: SamplePractice): Promise<void> {
  await openNow(practice, Date.now());
  for (const doctor of practice.doctors) {
    for (let waiting = 0; waiting < WAITING_AT_FIRST; waiting++) await arrive(practice, doctor);
    void forever(() => arrive(practice, doctor), 75);
    if (doctor.access === 'walk_in') void forever(() => takeCall(practice, doctor), 360);
  }
  void forever(() => arrive(practice, practice.lab), 150);
  for (const station of [...practice.doctors, practice.lab]) void forever(() => seeNext(practice, station), 5);
  void forever(() => checkInWhoIsDue(practice), 30);
}
