import {cleanFigures, readBirthDate, readDate, writeDate, type Reading} from '../input/typed';
import type {Day} from '../time';
import type {Signature} from './signature';

export const FIELD_TYPES = [
  'text',
  'bool',
  'date',
  'choice',
  'choices',
  'number',
  'photo',
  'signature',
  'info',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const DATE_RANGES = ['any', 'birth', 'past', 'future'] as const;
export type DateRange = (typeof DATE_RANGES)[number];

export const FIELD_LIMITS = {infoText: 3000, options: 20, option: 100, unit: 12, signatures: 3} as const;

/** The question is asked only if this earlier one got one of these answers: yes or no, or the keys of options. */
export interface Condition {
  key: string;
  anyOf: (string | boolean)[];
}

export interface FormField {
  key: string;
  /** Of `info`, the whole text. */
  label: string;
  type: FieldType;
  required: boolean;
  options?: {key: string; label: string}[];
  unit?: string;
  dateRange?: DateRange;
  showIf?: Condition;
}

/** A choice is sent as its option's key and stored as its label. Photos are the ids of their files. */
export type AnswerValue = string | boolean | number | string[] | Signature | null;

/** With the label that it was given under. */
export interface Answer extends Pick<FormField, 'key' | 'label' | 'type' | 'unit'> {
  value: AnswerValue;
}

export const hasOptions = ({type}: Pick<FormField, 'type'>): boolean => type === 'choice' || type === 'choices';

/** The answers on which a later question can depend. */
export const possibleAnswers = (field: FormField): Condition['anyOf'] =>
  field.type === 'bool' ? [true, false] : hasOptions(field) ? (field.options ?? []).map(({key}) => key) : [];

export function isConditionSound({key, anyOf}: Condition, earlier: readonly FormField[]): boolean {
  const source = earlier.find(field => field.key === key);
  return source !== undefined && anyOf.every(answer => possibleAnswers(source).includes(answer));
}

/** The fields that these answers lead to. An answer to a question that is no longer asked leads nowhere. */
export function askedFields(fields: readonly FormField[], answers: Record<string, unknown>): FormField[] {
  const asked: FormField[] = [];
  const holds = ({key, anyOf}: Condition): boolean =>
    asked.some(field => field.key === key) && anyOf.some(answer => [answers[key]].flat().includes(answer));
  for (const field of fields) if (!field.showIf || holds(field.showIf)) asked.push(field);
  return asked;
}

export const countQuestions = (fields: readonly Pick<FormField, 'type'>[]): number =>
  fields.filter(({type}) => type !== 'info').length;

const LEAD_IN = 'wie lautet ihr|wann sind sie|ihr|what is your|when were you|your|quelle est votre|votre|qual è la sua';
const BIRTH =
  'geburts(datum|tag)|geb\\.?-? ?datum|geboren( am)?|date of birth|birth ?(date|day)|born|date de naissance|data di nascita';
/** The whole label, since "Expected date of birth" lies in the future. */
const ASKS_FOR_BIRTH = new RegExp(`^((${LEAD_IN}) )?(${BIRTH})\\W*$`, 'i');

/** A form that does not say which dates it takes may still plainly ask for a date of birth. */
export const dateRangeOf = ({dateRange, key, label}: FormField): DateRange =>
  dateRange ?? (key === 'birthDate' || ASKS_FOR_BIRTH.test(label) ? 'birth' : 'any');

export function readDateAnswer(typed: string, range: DateRange, today: Day): Reading<Day, string> {
  const reading = range === 'birth' ? readBirthDate(typed, today) : readDate(typed);
  if (reading.value === undefined) return reading;
  if (range === 'birth' && reading.value > today) return {doubt: 'born_in_future'};
  if (range === 'past' && reading.value > today) return {doubt: 'date_in_future'};
  return range === 'future' && reading.value < today ? {doubt: 'date_in_past'} : reading;
}

/** `72,5`, `72.5 kg`, `ca. 72`. `1.250` may be one and a quarter or over a thousand, so it is asked again. */
export function readNumberAnswer(typed: string, unit = ''): Reading<number, 'invalid_number' | 'ambiguous_number'> {
  const [, number, rest] = /^(?:ca\.? ?)?(-?\d{1,9}(?:[.,]\d{1,4})?) ?(.*)$/i.exec(cleanFigures(typed)) ?? [];
  if (!number || (rest && rest.toLowerCase() !== cleanFigures(unit).toLowerCase())) return {doubt: 'invalid_number'};
  return /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(number)
    ? {doubt: 'ambiguous_number'}
    : {value: Number(number.replace(',', '.'))};
}

/** As it is stored: a choice by its label, so that it outlives an edit of the form. */
export function answerTo({key, label, type, unit, options}: FormField, given: AnswerValue | undefined): Answer {
  const chosen = options?.filter(option => [given].flat().includes(option.key)).map(option => option.label) ?? [];
  const value = type === 'choice' ? chosen[0] : type === 'choices' && given ? chosen : given;
  return {key, label, type, value: value ?? null, ...(unit && {unit})};
}

export const signatureOf = ({type, value}: Answer): Signature | undefined =>
  type === 'signature' && value ? (value as Signature) : undefined;

export const photosOf = ({type, value}: Pick<Answer, 'type' | 'value'>): string[] =>
  type === 'photo' && Array.isArray(value) ? value : [];

export interface AnswerWords {
  language: string;
  yes: string;
  no: string;
  noAnswer: string;
  files: (count: number) => string;
  drawn: string;
  typed: (name: string) => string;
}

/** For the screen, the clipboard and the PDF alike. */
export function answerInWords(answer: Answer, words: AnswerWords): string {
  const {type, value, unit} = answer;
  if (value === null) return type === 'info' ? '' : words.noAnswer;
  if (typeof value === 'boolean') return value ? words.yes : words.no;
  if (typeof value === 'string') return type === 'date' ? writeDate(value) : value;
  if (typeof value === 'number') {
    return `${String(value).replace('.', words.language === 'en' ? '.' : ',')} ${unit ?? ''}`.trim();
  }
  if (Array.isArray(value)) return type === 'photo' ? words.files(value.length) : value.join('\n');
  return 'typedName' in value ? words.typed(value.typedName) : words.drawn;
}
