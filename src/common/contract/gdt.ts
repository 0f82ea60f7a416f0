import * as z from 'zod/mini';
import {GDT_CHARSETS, isSameGdtName, LARGEST_GDT_FILE} from '#common/domain/gdt/files';
import {Id, InstantOrNull, InstantText, line, list, TextOrNull} from './fields';
import {problems} from './problems';
import {route} from './route';

export const fileProblems = problems({
  gdt_not_gdt: [400, 'This is not a GDT file: it does not begin with a record type (field 8000)'],
  gdt_bad_line: [400, 'A line does not begin with a length of three digits and a field of four'],
  gdt_incomplete: [400, 'The file is incomplete'],
  gdt_record_type: [400, 'This type of record sends no patient; 6301, 6302 and 6311 do'],
  gdt_no_patient: [400, 'The record has neither a patient number (3000) nor a surname (3101)'],
  gdt_bad_field: [400, 'A field cannot be read'],
});

export const gdtProblems = problems({
  gdt_several_patients: [400, 'The file holds more than one patient'],
  gdt_no_number: [422, 'The practice software sent this patient without a number'],
  gdt_other_patient: [409, 'Name and date of birth do not agree with the record; send `confirmed` if staff say so'],
});

export const GdtPatient = z.object({
  patientNumber: TextOrNull,
  lastName: TextOrNull,
  firstName: TextOrNull,
  birthDate: TextOrNull,
  /** E.164; a mobile number before a landline. */
  phone: TextOrNull,
  email: TextOrNull,
});

const GdtName = line(8).check(
  z.toUpperCase(),
  z.refine(name => /^[\w-]*$/.test(name), 'gdt_characters'),
);

const Addressing = z.object({
  /** What the practice software calls this desk. Desks with one name see the same patients. */
  ownName: GdtName,
  softwareName: GdtName,
  charset: z.enum(GDT_CHARSETS),
});

const forResults = {
  /** Field 8402, unless the software has sent one with the patient. */
  procedure: line(6).check(
    z.toUpperCase(),
    z.refine(code => /^\w*$/.test(code), 'gdt_characters'),
  ),
  /** The folder as the practice software sees it. With the PDF's name it must fit into 60 characters. */
  folderPath: line(47, 0).check(z.refine(path => /^[ -~äöüÄÖÜß]*$/.test(path), 'gdt_path')),
};

/** Kept on each computer. */
export const GdtSettings = z
  .extend(Addressing, {
    ...forResults,
    /** For software that reads one file only. Without it, files are counted. */
    fileName: line(40, 0).check(z.refine(name => /^(\w[\w-]*\.\w+)?$/.test(name), 'gdt_file_name')),
  })
  .check(
    z.refine(({ownName, softwareName}) => !isSameGdtName(ownName, softwareName), {
      path: ['softwareName'],
      error: 'gdt_same_names',
    }),
  );
export type GdtSettings = z.infer<typeof GdtSettings>;

/** A patient whom the practice software has just sent. */
export const SentPatient = z.extend(GdtPatient, {
  id: z.string(),
  namePrefix: TextOrNull,
  /** The software's GDT name, as the file gave it. */
  sender: TextOrNull,
  sentAt: InstantText,
  /** The desk has dealt with them. They can still be filed for. */
  putAway: z.boolean(),
  /** The ticket that they hold now. */
  ticket: z.nullable(z.object({id: z.string(), number: z.string(), queueName: z.string()})),
  /** Today's bookings that may be theirs, and are not checked in. */
  bookingIds: z.array(z.string()),
  /** What the file did by itself, and so how to take it back. */
  checkedInId: TextOrNull,
  undoId: TextOrNull,
  /** Why it did nothing: `gdt_old_file`, `gdt_expected`, or the code of a refusal. */
  obstacle: TextOrNull,
  expiresAt: InstantText,
});
export type SentPatient = z.infer<typeof SentPatient>;

/** What goes to the record. */
export const Subject = z.object({kind: z.enum(['request', 'chat']), id: Id});
export type Subject = z.infer<typeof Subject>;

export const Filing = z.object({
  name: TextOrNull,
  birthDate: TextOrNull,
  patientNumber: TextOrNull,
  /** When a desk last handed it to the practice software. */
  filedAt: InstantOrNull,
});
export type Filing = z.infer<typeof Filing>;

const ToFile = z.object({
  sentPatientId: Id,
  /** Staff say that this is the patient, although name and date of birth do not show it. */
  confirmed: z.optional(z.boolean()),
});

const Desk = z.pick(Addressing, {ownName: true});
const GdtFile = z.object({base64: z.string()});
const flag = z.optional(z.enum(['true', 'false']));
const filingProblems = [gdtProblems.gdt_no_number, gdtProblems.gdt_other_patient];

export const gdtInRoutes = {
  read: route({
    method: 'POST',
    path: '/gdt/read',
    summary: 'Reads the patient of a GDT file. Stores nothing',
    who: ['staff'],
    upload: LARGEST_GDT_FILE,
    answer: GdtPatient,
    problems: [...Object.values(fileProblems), gdtProblems.gdt_several_patients],
  }),
  take: route({
    method: 'POST',
    path: '/gdt/files',
    summary: 'Takes a GDT file, once: checks its patient in, queues them in `queueId`, or offers them to the desk',
    who: ['staff'],
    query: z.extend(Desk, {
      /** Tells this file from a later one with the same bytes, such as by its name and time. */
      version: line(100),
      queueId: z.optional(Id),
      /** It has lain in the folder for long, so its patient may have gone. */
      old: flag,
    }),
    upload: LARGEST_GDT_FILE,
    answer: z.object({takenBefore: z.boolean()}),
    problems: Object.values(fileProblems),
  }),
  sent: route({
    method: 'GET',
    path: '/gdt/patients',
    summary: 'The patients whom the practice software has just sent to this desk, the latest first',
    who: ['staff'],
    query: Desk,
    answer: list(SentPatient),
    live: true,
  }),
  putAway: route({
    method: 'POST',
    path: '/gdt/patients/:id/put-away',
    summary: 'The desk has dealt with this patient. The tickets and bookings made for them get their number',
    who: ['staff'],
    body: z.object({recordIds: z.optional(z.array(Id).check(z.maxLength(100)))}),
  }),
  expect: route({
    method: 'POST',
    path: '/gdt/expected',
    summary: 'Says whether the next patient sent to this desk is for a filing or a test, and so is not to be queued',
    who: ['staff'],
    body: z.extend(Desk, {expected: z.boolean()}),
  }),
};

const Result = z.extend(Addressing, {...forResults, ...ToFile.shape});

export const gdtOutRoutes = {
  ask: route({
    method: 'GET',
    path: '/gdt/patient-request',
    summary: 'A 6300 record, which asks the practice software for its open patient',
    who: ['staff'],
    query: Addressing,
    answer: GdtFile,
  }),
  filing: route({
    method: 'GET',
    path: '/gdt/filing',
    summary: 'Whom a request, form or chat names, and whether it has gone to the record',
    who: ['staff'],
    query: Subject,
    answer: Filing,
    live: true,
  }),
  result: route({
    method: 'POST',
    path: '/gdt/results',
    summary: 'A request, form or chat as a 6310 record; without `subject`, a test result. Stores nothing',
    who: ['staff'],
    body: z.extend(Result, {subject: z.optional(Subject)}),
    answer: z.extend(GdtFile, {pdfName: z.string()}),
    problems: filingProblems,
  }),
  pdf: route({
    method: 'GET',
    path: '/gdt/pdf',
    summary: 'The PDF that goes with that result',
    who: ['staff'],
    query: z.partial(Subject),
    file: 'application/pdf',
  }),
  filed: route({
    method: 'POST',
    path: '/gdt/filings',
    summary: 'Notes that the result has been handed over, and keeps the patient number with its record',
    who: ['staff'],
    body: z.extend(ToFile, {subject: Subject}),
    problems: filingProblems,
  }),
};
