import ICAL from 'ical.js';
import {endOf} from '#common/domain/booking/booking';
import {kindWords} from '#common/domain/booking/starterKinds';
import {OWN_HEADINGS} from '#common/domain/imports/headings';
import {writeDate} from '#common/domain/input/typed';
import type {StaffLanguage} from '#common/domain/languages';
import {dayOf, iso, wallTimeOf, type Instant} from '#common/domain/time';
import {OWN_PROPERTIES} from '#server/adapters/calendarFiles/icsColumns';
import {csvText} from '#server/core/spreadsheet';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {emailsOf} from '#server/features/notify';
import {firstSequence} from '../appointments/firstSequence';
import {bookingsAfter} from '../appointments/queries';

type Cells = Record<keyof typeof OWN_HEADINGS, string | null>;
type Exported = {booking: Row<'bookings'>; cells: Cells};

const COLUMNS = Object.keys(OWN_HEADINGS) as (keyof Cells)[];
const WRITTEN_AT_ONCE = 100;

/** Every booking that is not cancelled, in order, a few at a time. */
async function* exported(scope: Scope, language: StaffLanguage): AsyncGenerator<Exported[]> {
  const {timeZone} = scope.practice;
  const queues = new Map((await scope.allRows('queues')).map(({id, name}) => [id, name]));
  const kinds = new Map((await scope.allRows('kinds')).map(kind => [kind.id, kindWords(kind, language).name]));
  let page = await bookingsAfter(scope, {start: 0, id: ''});
  for (let last = page.at(-1); last; last = page.at(-1)) {
    const emails = await emailsOf(
      scope,
      page.map(({id}) => id),
    );
    const cellsOf = (booking: Row<'bookings'>): Cells => {
      const birthDate = scope.open(booking, 'birthDate');
      return {
        date: writeDate(dayOf(booking.start, timeZone)),
        time: wallTimeOf(booking.start, timeZone),
        minutes: String(booking.minutes),
        calendar: queues.get(booking.queueId) ?? null,
        name: scope.open(booking, 'name'),
        birthDate: birthDate && writeDate(birthDate),
        phone: scope.open(booking, 'phone'),
        email: emails.get(booking.id) ?? null,
        kind: kinds.get(booking.kindId ?? '') ?? null,
        reason: scope.open(booking, 'reason'),
        squeezed: booking.squeezed ? 'x' : null,
      };
    };
    for (let first = 0; first < page.length; first += WRITTEN_AT_ONCE) {
      yield page.slice(first, first + WRITTEN_AT_ONCE).map(booking => ({booking, cells: cellsOf(booking)}));
      await scope.letOthersIn();
    }
    page = await bookingsAfter(scope, last);
  }
}

export async function bookingsAsCsv(scope: Scope, language: StaffLanguage): Promise<Buffer> {
  const parts = [Buffer.from(csvText([COLUMNS.map(column => OWN_HEADINGS[column][language])]))];
  for await (const some of exported(scope, language)) {
    const rows = some.map(({cells}) => COLUMNS.map(column => cells[column]));
    parts.push(Buffer.from(csvText(rows, {bom: false})));
  }
  return Buffer.concat(parts);
}

const CALENDAR_START = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//waiting-room//export//EN\r\n';
const CALENDAR_END = 'END:VCALENDAR\r\n';

function eventOf({booking, cells}: Exported, now: Instant, sequenceFrom: number): unknown[] {
  const times = {dtstamp: now, dtstart: booking.start, dtend: endOf(booking)};
  const texts = [
    // Not the UID of the patient's own entry, which says other things.
    ['uid', `${booking.id}@export.waiting-room`],
    ['summary', cells.name],
    ['description', cells.reason],
    ['location', cells.calendar],
    ...Object.entries(OWN_PROPERTIES).map(([column, name]) => [name.toLowerCase(), cells[column as keyof Cells]]),
  ];
  const properties = [
    ...texts.flatMap(([name, text]) => (text ? [[name, {}, 'text', text]] : [])),
    ...Object.entries(times).map(([name, time]) => [name, {}, 'date-time', `${iso(time).slice(0, 19)}Z`]),
    ['sequence', {}, 'integer', sequenceFrom + booking.sequence],
  ];
  return ['vevent', properties, []];
}

/** With ical.js: the library that writes a patient's single entry takes seconds for a whole calendar. */
export async function bookingsAsIcs(scope: Scope, language: StaffLanguage): Promise<Buffer> {
  const parts = [Buffer.from(CALENDAR_START)];
  const sequenceFrom = await firstSequence(scope);
  for await (const some of exported(scope, language)) {
    parts.push(Buffer.from(some.map(one => ICAL.stringify(eventOf(one, scope.now, sequenceFrom))).join('')));
  }
  return Buffer.concat([...parts, Buffer.from(CALENDAR_END)]);
}
