import {writeDate} from '#common/domain/input/typed';
import type {StaffLanguage} from '#common/domain/languages';
import {answerInWords, photosOf, signatureOf, type Answer} from '#common/domain/requests/formFields';
import {dayOf, wallTimeOf, type Instant} from '#common/domain/time';
import {inFileWorker, type Block, type RecordDocument} from '#server/adapters/files';
import type {Staff} from '#server/core/caller';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {RECORD_WORDS} from '#server/words/records';
import {readBlob} from '#server/db/blobs';
import type {StoredFile} from '../files/uploads';
import {findRequest, viewOf} from '../records/rows';

/** All that goes into a record's PDF, except the bytes of its files. */
export interface RecordToPrint {
  practiceId: string;
  text: Omit<RecordDocument, 'photos' | 'pdfs'>;
  files: (StoredFile & {caption: string})[];
}

/** Reads a delivered request or form. Draw it with `recordPdf` once the transaction has ended. */
export async function recordToPrint(
  scope: Scope,
  caller: Staff,
  id: string,
  language: StaffLanguage,
): Promise<RecordToPrint> {
  const words = RECORD_WORDS[language];
  const row = await findRequest(scope, caller, id);
  const request = await viewOf(scope, row);
  const {kind, patientName, text, questions} = request;
  const {timeZone} = scope.practice;
  const when = (instant: Instant): string => `${writeDate(dayOf(instant, timeZone))}, ${wallTimeOf(instant, timeZone)}`;
  const birthDate = request.birthDate && writeDate(request.birthDate);
  const answers = scope.open(row, 'answers') ?? [];
  const files = scope.open(row, 'files') ?? [];
  const photos = files.filter(file => file.kind === 'photo');

  const nameOf = (file: StoredFile): string =>
    file.kind === 'pdf' ? words.pdf(file.pages) : words.photo(photos.indexOf(file) + 1);
  const namesOf = (some: StoredFile[]): string => some.map(nameOf).join(' · ');
  const questionOf = (file: StoredFile): Answer | undefined =>
    answers.find(answer => photosOf(answer).includes(file.id));
  const ifGiven = (label: string, value: string | null | undefined): Block[] => (value ? [{label, text: value}] : []);

  function blockOf(answer: Answer): Block {
    const {label, type} = answer;
    if (type === 'info') return {text: label};
    const signature = signatureOf(answer);
    const own = files.filter(file => photosOf(answer).includes(file.id));
    const inWords = answerInWords(answer, {...words, language, files: () => namesOf(own)});
    return {label, text: inWords, ...(signature && 'strokes' in signature && signature)};
  }

  const title = kind === 'form' ? text : words.kinds[kind];
  const blocks = [
    {label: words.name, text: patientName},
    ...ifGiven(words.birthDate, birthDate),
    ...ifGiven(words.phone, request.phone),
    {label: words.sent, text: when(row.createdAt)},
    ...(kind === 'form' ? answers.map(blockOf) : ifGiven(words.request, text)),
    ...ifGiven(words.note, request.note),
    ...ifGiven(words.attached, namesOf(files.filter(file => !questionOf(file)))),
    ...questions.map(({preset, text: own, reply}) => ({
      label: `${words.askedBack}: ${[preset && words.questions[preset], own].filter(Boolean).join(' ')}`,
      text: reply ?? words.noAnswer,
    })),
  ];
  const footer = [patientName, birthDate, title, when(row.createdAt)].flatMap(part => part || []);
  return {
    practiceId: scope.practice.id,
    text: {language, practiceName: scope.practice.name, title, footer, blocks},
    files: files.map(file => ({...file, caption: [nameOf(file), questionOf(file)?.label].filter(Boolean).join(': ')})),
  };
}

/** One PDF: the text with its signature, a page for each photo, and then the pages of an attached PDF. */
export const recordPdf = (services: Services, {practiceId, text, files}: RecordToPrint): Promise<Buffer> =>
  inFileWorker(practiceId, 'draw', async () => {
    const document: RecordDocument = {...text, photos: [], pdfs: []};
    for (const {kind, caption, blob} of files) {
      const bytes = await readBlob(services, practiceId, blob);
      if (kind === 'pdf') document.pdfs.push(bytes);
      else document.photos.push({caption, bytes});
    }
    return document;
  });
