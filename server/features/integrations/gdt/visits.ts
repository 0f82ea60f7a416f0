import {endOf} from '#common/domain/booking/booking';
import {likenessOf, likenessTo, shortName, type Likeness} from '#common/domain/gdt/patient';
import type {Language} from '#common/domain/languages';
import {isActive} from '#common/domain/queue/states';
import type {Day} from '#common/domain/time';
import type {Staff} from '#server/core/caller';
import {readPhone} from '#server/core/phone';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {bookingsDue, bookingsOfDay, findBooking, type BookingRow} from '#server/features/booking';
import {contactOf} from '#server/features/notify';
import {addUndoableWalkIn, checkInUnasked, loadToday, lookUpTicket, type TicketRow} from '#server/features/queue';
import type {PatientRecord} from './format/readPatients';
import {keepNumber, numbersOf} from './patientNumbers';
import type {Effect} from './tables';

interface Named {
  name: string;
  birthDate: Day | null;
}

interface Match<Visit> {
  record: Visit;
  likeness: Likeness;
}

const ofTicket = (scope: Scope, row: TicketRow): Named => ({
  name: scope.open(row, 'patientName'),
  birthDate: scope.open(row, 'details').birthDate,
});

const ofBooking = (scope: Scope, row: Row<'bookings'>): Named => ({
  name: scope.open(row, 'name'),
  birthDate: scope.open(row, 'birthDate'),
});

/** Today's active tickets and expected bookings that may be this patient's. Where both have a number, that decides. */
export async function visitsOf(
  scope: Scope,
  patient: PatientRecord,
): Promise<{tickets: Match<TicketRow>[]; bookings: Match<BookingRow>[]}> {
  const today = await loadToday(scope);
  const tickets = today.tickets.filter(isActive);
  const bookings = await bookingsDue(scope, today.day);
  const checkIns = new Map((await bookingsOfDay(scope, today.day)).map(({ticketId, id}) => [ticketId, id]));
  const contactIdOf = ({id}: {id: string}): string => checkIns.get(id) ?? id;
  const numbers = await numbersOf(scope, [...tickets, ...bookings].map(contactIdOf));

  const likenessToPatient = likenessTo(patient);
  function matches<Visit extends {id: string}>(record: Visit, named: Named): Match<Visit>[] {
    const number = patient.patientNumber && numbers.get(contactIdOf(record));
    const likeness = number ? (number === patient.patientNumber ? 'same' : 'other') : likenessToPatient(named);
    return likeness === 'other' ? [] : [{record, likeness}];
  }
  return {
    tickets: (await scope.mapInTurns(tickets, row => matches(row, ofTicket(scope, row)))).flat(),
    bookings: (await scope.mapInTurns(bookings, row => matches(row, ofBooking(scope, row)))).flat(),
  };
}

const isSame = ({likeness}: Match<unknown>): boolean => likeness === 'same';

/** Those that name and date of birth show to be the patient's, or else the only one that has their name. */
export function surely<Visit>(matches: Match<Visit>[]): Visit[] {
  const same = matches.filter(isSame);
  const isAlone = matches.length === 1 && matches[0]?.likeness === 'same_name';
  return (isAlone ? matches : same).map(({record}) => record);
}

/** Gives a ticket or booking the patient's number, unless it has become somebody else's as the desk typed. */
export async function numberVisit(scope: Scope, recordId: string, patient: PatientRecord): Promise<void> {
  const [ticket, booking] = [await lookUpTicket(scope, recordId), await findBooking(scope, recordId)];
  const named = ticket ? ofTicket(scope, ticket) : booking && ofBooking(scope, booking);
  const likeness = likenessOf(patient, found(named));
  const contact = await contactOf(scope, recordId);
  if (!contact || !patient.patientNumber) return;
  // A record without a date of birth may be a namesake's.
  if (likeness === 'same' || (likeness === 'same_name' && !patient.birthDate))
    await keepNumber(scope, {contactId: contact.id}, patient.patientNumber);
}

/** Where only the name agrees, another phone number speaks for a namesake. */
function doubtedByPhone(scope: Scope, match: Match<BookingRow>, {phone}: PatientRecord): Match<BookingRow> {
  const given = match.likeness === 'same_name' && scope.open(match.record, 'phone');
  const differs = given && phone && readPhone(given, scope.practice.country)?.e164 !== phone;
  return differs ? {...match, likeness: 'similar'} : match;
}

/** Checks the patient in, or else queues them where a queue is given. Whatever is in doubt is left to the desk. */
export async function receive(
  scope: Scope,
  caller: Staff,
  patient: PatientRecord,
  {queueId, language}: {queueId?: string; language: Language},
): Promise<Effect> {
  const {tickets, bookings} = await visitsOf(scope, patient);
  for (const ticket of surely(tickets)) await numberVisit(scope, ticket.id, patient);
  // A twin's ticket must not keep out a patient whose own booking is beyond doubt.
  if (tickets.some(({likeness}) => likeness !== 'similar' || !bookings.some(isSame))) return {};

  const own = surely(bookings.map(match => doubtedByPhone(scope, match, patient)));
  const booking = own.find(each => endOf(each) > scope.now) ?? own.at(-1);
  if (booking) {
    await checkInUnasked(scope, caller, booking);
    await numberVisit(scope, booking.id, patient);
    return {checkedInId: booking.id};
  }

  const patientName = shortName(patient);
  if (!queueId || !patientName || bookings.length > 0) return {};
  const {phone, birthDate} = patient;
  const {id, undoId} = await addUndoableWalkIn(scope, {queueId, patientName, phone, birthDate}, language);
  await numberVisit(scope, id, patient);
  return {undoId};
}
