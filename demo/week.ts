import {agendaRoutes} from '#common/contract/agenda';
import {bookingRoutes, type Booking} from '#common/contract/bookings';
import {chatRoutes} from '#common/contract/chat';
import {submissionRoutes} from '#common/contract/forms';
import type {Kind} from '#common/contract/kinds';
import {requestRoutes, type NewRequest} from '#common/contract/requests';
import type {FreeSlot} from '#common/contract/slots';
import {addDays, dayOf, type Day, type Instant} from '#common/domain/time';
import {withPhone, type Patient} from './api';
import {mobileNumber} from './people';
import type {SamplePractice, Station} from './samplePractice';

/** Of each doctor, from today on: the calendar thins out. */
const BOOKINGS_A_DAY = [6, 6, 5, 5, 4, 4, 3, 3, 2, 2];

const REQUESTS: Pick<NewRequest, 'kind' | 'text' | 'phone'>[] = [
  {kind: 'prescription', text: 'Ramipril 5 mg\nMetformin 1000 mg'},
  {kind: 'referral', text: 'Orthopädie, rechtes Knie'},
  {kind: 'sick_note', text: 'Seit gestern Fieber und Husten'},
  {kind: 'callback', text: 'Frage zu meinen Blutwerten', phone: '040 66969 123'},
];

export interface SampleWeek {
  /** Without `deviceId`, the desk took it on the phone. */
  bookings: (Booking & {deviceId?: string})[];
  requests: {id: string; kind: string; deviceId: string}[];
  /** Has no smartphone, and is told by SMS. */
  bySms: {bookingId: string; name: string; phone: string};
}

async function freeTimes({desk}: SamplePractice, queueId: string, kind: Kind, from: Day): Promise<[Day?, FreeSlot[]?]> {
  const {days} = await desk(agendaRoutes.freeDays, {query: {from, queueId, kindId: kind.id, days: 1}});
  return [days[0]?.day, days[0]?.slots];
}

async function book(
  {url, desk, nextPerson}: SamplePractice,
  slot: FreeSlot,
  kind: Kind,
  turn: number,
): Promise<SampleWeek['bookings'][number]> {
  const person = nextPerson();
  const input = {params: {id: slot.id}, body: {name: person.name, kindId: kind.id}};
  if (!kind.online || turn % 3 === 0)
    return desk(bookingRoutes.book, {...input, body: {...input.body, phone: `040 66969 ${200 + turn}`}});
  const {phone, deviceId} = withPhone(url, person);
  return {...(await phone(bookingRoutes.book, input)), deviceId};
}

async function fillCalendar(practice: SamplePractice, today: Day): Promise<SampleWeek['bookings']> {
  const bookings: SampleWeek['bookings'] = [];
  async function fillDay({queueId}: Station, day: Day, count: number): Promise<void> {
    const kinds = practice.kinds.filter(({queueIds}) => queueIds.includes(queueId));
    for (let place = 1; place <= count; place++) {
      const kind = kinds[bookings.length % kinds.length] as Kind;
      const [freeDay, slots = []] = await freeTimes(practice, queueId, kind, day);
      const slot = slots[Math.floor((place / (count + 1)) * slots.length)];
      if (freeDay !== day || !slot) return;
      bookings.push(await book(practice, slot, kind, bookings.length));
    }
  }
  for (const [days, count] of BOOKINGS_A_DAY.entries())
    for (const station of practice.doctors) await fillDay(station, addDays(today, days), count);
  return bookings;
}

async function bookBySms(practice: SamplePractice, from: Day): Promise<SampleWeek['bySms']> {
  const kind = practice.kinds.find(({starter}) => starter === 'follow_up') as Kind;
  const [, [slot] = []] = await freeTimes(practice, kind.queueIds[0] ?? '', kind, from);
  const body = {name: 'Erna Wiechmann', kindId: kind.id, phone: mobileNumber(0), birthDate: '1941-03-09'};
  const {id} = await practice.desk(bookingRoutes.book, {params: {id: slot?.id ?? ''}, body});
  return {bookingId: id, name: body.name, phone: body.phone};
}

async function fillInbox({url, id, code, formId, nextPerson}: SamplePractice): Promise<SampleWeek['requests']> {
  const nextPatient = (): Patient => withPhone(url, nextPerson());
  const requests: SampleWeek['requests'] = [];
  for (const request of REQUESTS) {
    const {name, phone, deviceId} = nextPatient();
    const body = {...request, practiceId: id, patientName: name, birthDate: `${1950 + 9 * requests.length}-06-14`};
    requests.push({id: (await phone(requestRoutes.send, {body})).id, kind: request.kind, deviceId});
  }
  const {name: patientName, phone} = nextPatient();
  const answers = {allergies: 'Penicillin', medicines: 'L-Thyroxin 75 µg'};
  await phone(submissionRoutes.submit, {params: {id: formId}, body: {patientName, answers}});
  await phone(chatRoutes.send, {params: {code}, body: {patientName, body: 'Muss ich zur Blutabnahme nüchtern sein?'}});
  return requests;
}

/** Bookings for the next ten days, a request of each kind, a form and a chat. */
export async function fillWeek(practice: SamplePractice, now: Instant): Promise<SampleWeek> {
  const today = dayOf(now, practice.timeZone);
  const requests = await fillInbox(practice);
  const bySms = await bookBySms(practice, addDays(today, 2));
  return {bookings: await fillCalendar(practice, today), requests, bySms};
}
