// A full day's calendar is rebuilt for every booking that is made, and half of that went on decrypting the same names.
import type {StaffBooking} from '#common/contract/bookings';
import {MINUTE} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

const FIELDS = ['name', 'reason', 'birthDate', 'phone'] as const;
const MOST_KEPT = 5000;

type Field = (typeof FIELDS)[number];
type Details = Pick<StaffBooking, Field>;

/** By booking. It is emptied a minute after its first entry, so that nothing erased stays in memory for longer. */
const opened = new Map<string, {sealed: Pick<Row<'bookings'>, Field>; details: Details}>();

export function openDetails(scope: Scope, row: Row<'bookings'>): Details {
  const known = opened.get(row.id);
  if (known && FIELDS.every(field => known.sealed[field] === row[field])) return known.details;
  const details = {
    name: scope.open(row, 'name'),
    reason: scope.open(row, 'reason'),
    birthDate: scope.open(row, 'birthDate'),
    phone: scope.open(row, 'phone'),
  };
  if (opened.size === 0) setTimeout(() => opened.clear(), MINUTE).unref();
  else if (opened.size >= MOST_KEPT) opened.clear();
  opened.set(row.id, {sealed: row, details});
  return details;
}
