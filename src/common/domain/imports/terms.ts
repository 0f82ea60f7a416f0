const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  bytes: 20 * MEGABYTE,
  /** What the zip of an XLSX file may hold. */
  unpackedBytes: 60 * MEGABYTE,
  /** Each appointment of a series counts. */
  rows: 50_000,
  columns: 200,
  doctors: 100,
} as const;

/** How far a series without an end is followed. */
export const ENDLESS_SERIES_DAYS = 365;
export const DEFAULT_MINUTES = 15;

/** What a column can hold. A date or time column may hold both. */
export const FIELDS = [
  'ignored',
  'date',
  'time',
  'endDate',
  'endTime',
  'minutes',
  'name',
  'surnameFirst',
  'firstName',
  'lastName',
  'birthDate',
  'mobile',
  'phone',
  'email',
  'reason',
  'kind',
  'calendar',
  'status',
  'cancelled',
  'allDay',
  'squeezed',
] as const;
export type Field = (typeof FIELDS)[number];

export const FORMATS = ['csv', 'xlsx', 'ics'] as const;
export type Format = (typeof FORMATS)[number];

export const ENCODINGS = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE', 'macintosh', 'cp850'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Why a row is left out, those first that staff may want to mend. */
export const SKIP_REASONS = [
  'unreadable',
  'clashing',
  'too_far',
  'all_day',
  'doctor_left_out',
  'duplicate',
  'cancelled',
  'past',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** What makes a row unreadable. */
export const FAULTS = ['date', 'time', 'minutes', 'name', 'zone', 'repeat', 'quotes', 'line'] as const;
export type Fault = (typeof FAULTS)[number];

/** How an appointment will differ from its row. */
export const REMARKS = [
  'no_length',
  'name_cut',
  'reason_cut',
  'bad_birth_date',
  'bad_phone',
  'bad_email',
  'unknown_kind',
  'doctor_absent',
  'day_closed',
] as const;
export type Remark = (typeof REMARKS)[number];

/** What imported patients hear. `confirmation` includes the reminder. */
export const TELLINGS = ['nothing', 'reminder', 'confirmation'] as const;
export type Telling = (typeof TELLINGS)[number];

/** In place of a queue's id: this doctor's rows are not wanted. */
export const LEFT_OUT = 'none';
