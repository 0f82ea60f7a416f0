import type {Field} from '#common/domain/imports/terms';

/** Where our own export keeps what a calendar has no property for. */
export const OWN_PROPERTIES = {
  calendar: 'X-WAITING-ROOM-DOCTOR',
  birthDate: 'X-WAITING-ROOM-BIRTH-DATE',
  phone: 'X-WAITING-ROOM-PHONE',
  email: 'X-WAITING-ROOM-EMAIL',
  kind: 'X-WAITING-ROOM-KIND',
  squeezed: 'X-WAITING-ROOM-SQUEEZED',
} satisfies Partial<Record<Field, string>>;

/** The properties of an event that become columns, after its start and end. */
export const EVENT_COLUMNS: [property: string, field: Field][] = [
  ['SUMMARY', 'name'],
  ['DESCRIPTION', 'reason'],
  ['STATUS', 'status'],
  ['LOCATION', 'ignored'],
  ['CATEGORIES', 'ignored'],
  ...Object.entries(OWN_PROPERTIES).map(([field, property]): [string, Field] => [property, field as Field]),
];
