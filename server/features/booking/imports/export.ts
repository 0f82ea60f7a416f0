import {endOf} from '#common/domain/booking/booking';
import {kindWords} from '#common/domain/booking/starterKinds';
import {OWN_HEADINGS} from '#common/domain/imports/headings';
import {writeDate} from '#common/domain/input/typed';
import type {StaffLanguage} from '#common/domain/languages';
import {dayOf, wallTimeOf} from '#common/domain/time';
import {OWN_PROPERTIES} from '#server/adapters/calendarFiles/icsColumns';
import {csvText} from '#server/core/spreadsheet';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {emailsOf} from '#server/features/notify';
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

const CALENDAR_END = 'END:VCALENDAR';

export async function bookingsAsIcs(scope: Scope, language: StaffLanguage): Promise<Buffer> {
  const {ICalCalendar} = await import('ical-generator');
  const newCalendar = (): InstanceType<typeof ICalCalendar> => new ICalCalendar({prodId: '//waiting-room//export//EN'});
  const opening = newCalendar().toString().slice(0, -CALENDAR_END.length);
  const parts = [Buffer.from(opening)];
  for await (const some of exported(scope, language)) {
    const calendar = newCalendar();
    for (const {booking, cells} of some) {
      calendar.createEvent({
        // Not the UID of the patient's own entry, which says other things.
        id: `${booking.id}@export.waiting-room`,
        sequence: booking.sequence,
        stamp: new Date(scope.now),
        start: new Date(booking.start),
        end: new Date(endOf(booking)),
        summary: cells.name ?? '',
        description: cells.reason,
        location: cells.calendar,
        x: Object.entries(OWN_PROPERTIES).flatMap(([column, key]) => {
          const value = cells[column as keyof Cells];
          return value ? {key, value} : [];
        }),
      });
    }
    parts.push(Buffer.from(calendar.toString().slice(opening.length, -CALENDAR_END.length)));
  }
  return Buffer.concat([...parts, Buffer.from(`${CALENDAR_END}\r\n`)]);
}
