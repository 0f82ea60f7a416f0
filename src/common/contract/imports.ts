import * as z from 'zod/mini';
import {
  DATE_ORDERS,
  ENCODINGS,
  FAULTS,
  FIELDS,
  FORMATS,
  IMPORT_LIMITS,
  LEFT_OUT,
  REMARKS,
  SKIP_REASONS,
  TELLINGS,
} from '#common/domain/imports/terms';
import {LONGEST_VISIT} from './agenda';
import {InstantOrNull, InstantText, list, queryNumber, TextOrNull} from './fields';
import {problems} from './problems';
import {route} from './route';

const commaList = (item: string, most: number): z.ZodMiniString<string> =>
  z.string().check(z.regex(new RegExp(`^(?:${item})(?:,(?:${item})){0,${most - 1}}$`)));

/** Corrections to how a file is read. */
export const ImportChoices = z.object({
  /** The place of a workbook's sheet, from 0. */
  sheet: z.optional(queryNumber(0, 1000)),
  encoding: z.optional(z.enum(ENCODINGS)),
  /** A field for each column, with commas between. */
  columns: z.optional(commaList(FIELDS.join('|'), IMPORT_LIMITS.columns)),
  /** For each of the preview's `doctors`: a queue's id, `none`, or nothing to keep what was found. */
  doctors: z.optional(commaList('[\\w-]{0,100}', IMPORT_LIMITS.doctors)),
  dateOrder: z.optional(z.enum(DATE_ORDERS)),
  /** For rows without a length. */
  minutes: z.optional(queryNumber(1, LONGEST_VISIT)),
  /** `squeeze` imports rows that clash, as squeeze-ins. */
  clashes: z.optional(z.enum(['skip', 'squeeze'])),
});
export type ImportChoices = z.infer<typeof ImportChoices>;

export const PreviewItem = z.object({
  /** In a calendar file, the place of the event. */
  row: z.number(),
  start: InstantText,
  minutes: z.number(),
  name: z.string(),
  birthDate: TextOrNull,
  phone: TextOrNull,
  email: TextOrNull,
  reason: TextOrNull,
  calendar: TextOrNull,
  remarks: z.array(z.enum(REMARKS)),
});
export type PreviewItem = z.infer<typeof PreviewItem>;

export const SkippedRow = z.object({
  row: z.number(),
  reason: z.enum(SKIP_REASONS),
  /** Of an unreadable row: what could not be read, and the cell's text. */
  fault: z.optional(z.enum(FAULTS)),
  value: z.optional(z.string()),
  /** It stands for a whole series, or for the part of it that is past or too far ahead. */
  isSeries: z.optional(z.boolean()),
  start: InstantOrNull,
  name: TextOrNull,
  calendar: TextOrNull,
});
export type SkippedRow = z.infer<typeof SkippedRow>;

const QUESTIONS = ['import_columns', 'import_date_order', 'import_too_many_doctors'] as const;

export const ImportPreview = z.object({
  items: z.array(PreviewItem),
  skipped: z.array(SkippedRow),
  format: z.enum(FORMATS),
  encoding: z.nullable(z.enum(ENCODINGS)),
  sheets: z.array(z.string()),
  sheet: z.number(),
  /** Rows above it are a title. 0 where there are no headings. */
  headingRow: z.number(),
  columns: z.array(z.object({heading: z.string(), example: z.string(), field: z.enum(FIELDS)})),
  /** Each calendar of the file. `queueId` is null until staff have said whose it is. */
  doctors: z.array(z.object({calendar: TextOrNull, rows: z.number(), queueId: TextOrNull})),
  /** Null where no date depends on it. */
  dateOrder: z.nullable(z.enum(DATE_ORDERS)),
  /** A date that could be two days, where the file does not show its order. */
  ambiguousDate: z.nullable(z.object({row: z.number(), value: z.string()})),
  /** With `questions=ask`, the refusal that another choice would mend. No row is read until then. */
  question: z.nullable(z.enum(QUESTIONS)),
});
export type ImportPreview = z.infer<typeof ImportPreview>;

export const Import = z.object({
  id: z.string(),
  createdAt: InstantText,
  format: z.enum(FORMATS),
  tell: z.enum(TELLINGS),
  /** `interrupted`: the server stopped on the way. The same file adds the rest. */
  state: z.enum(['running', 'interrupted', 'done', 'taking_back', 'taken_back']),
  /** What the file had to add, and how many of them are added. Fewer, if somebody took a time meanwhile. */
  total: z.number(),
  added: z.number(),
  /** Of taking back: removed, and kept because they were moved or checked in since. */
  removed: z.number(),
  kept: z.number(),
});
export type Import = z.infer<typeof Import>;

export const importProblems = problems({
  import_unreadable: [400, 'The file is not a CSV, XLSX or ICS file, or it is damaged'],
  import_empty: [400, 'The file holds no appointments'],
  import_old_excel: [400, 'This is an XLS file or a workbook with a password; save it as XLSX or CSV without one'],
  import_columns: [400, 'No column was found for the date, the time or the name; name each column in `columns`'],
  import_date_order: [400, 'A date is ambiguous; say in `dateOrder` whether the day or the month comes first'],
  import_too_many_doctors: [400, `The doctor's column has over ${IMPORT_LIMITS.doctors} different values`],
  import_too_large: [
    413,
    `A file can have ${IMPORT_LIMITS.rows} rows and ${IMPORT_LIMITS.columns} columns, and unpack to ${IMPORT_LIMITS.unpackedBytes} bytes`,
  ],
  import_doctor_unknown: [422, `Give each calendar a queue's id or \`${LEFT_OUT}\` in \`doctors\``],
});

export const importRoutes = {
  preview: route({
    method: 'POST',
    path: '/imports/preview',
    summary: 'How a CSV, XLSX or ICS file is read, and each row that would be left out. Stores nothing',
    who: ['staff'],
    query: z.extend(ImportChoices, {questions: z.optional(z.enum(['refuse', 'ask']))}),
    upload: IMPORT_LIMITS.bytes,
    answer: ImportPreview,
    problems: Object.values(importProblems).filter(({status}) => status !== 422),
  }),
  run: route({
    method: 'POST',
    path: '/imports',
    summary: 'Books what the preview of this file lists. `GET /imports` shows the progress',
    who: ['staff'],
    query: z.extend(ImportChoices, {tell: z.optional(z.enum(TELLINGS))}),
    upload: IMPORT_LIMITS.bytes,
    answer: Import,
    creates: true,
    problems: Object.values(importProblems),
  }),
  list: route({
    method: 'GET',
    path: '/imports',
    summary: 'The imports that have appointments ahead, newest first',
    who: ['staff'],
    answer: list(Import),
    live: true,
  }),
  takeBack: route({
    method: 'POST',
    path: '/imports/:id/take-back',
    summary:
      "Removes an import's bookings, unless they were moved or checked in since. A patient who has heard of theirs is told that it is cancelled",
    who: ['staff'],
    answer: Import,
  }),
};

const EXPORTED = 'Every booking that is not cancelled, with its patient';

/** POST, because each export is written to the audit log. */
export const exportRoutes = {
  csv: route({
    method: 'POST',
    path: '/exports/bookings.csv',
    summary: `${EXPORTED}, for a spreadsheet. Audited`,
    who: ['admin'],
    file: 'text/csv; charset=utf-8',
  }),
  ics: route({
    method: 'POST',
    path: '/exports/bookings.ics',
    summary: `${EXPORTED}, for a calendar. Audited`,
    who: ['admin'],
    file: 'text/calendar; charset=utf-8',
  }),
};
