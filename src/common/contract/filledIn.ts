import * as z from 'zod/mini';
import {cleanLine, cleanText, type Reading} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import {
  askedFields,
  dateRangeOf,
  possibleAnswers,
  readDateAnswer,
  readNumberAnswer,
  type AnswerValue,
  type FormField,
} from '#common/domain/requests/formFields';
import {countPoints, isInsideBox, isLongEnough, MOST_SIGNATURE_POINTS} from '#common/domain/requests/signature';
import type {Day} from '#common/domain/time';
import {FileIds} from './attachments';
import {PersonName, text} from './fields';

type Rule = z.ZodMiniType<AnswerValue>;

const readWith = (read: (typed: string) => Reading<AnswerValue, string>): Rule =>
  z.pipe(
    z.string(),
    z.transform((input: string, context) => {
      const {value = null, doubt} = read(input);
      if (doubt) context.issues.push({code: 'custom', message: doubt, input});
      return value;
    }),
  );

const Strokes = z.array(z.array(z.int().check(z.gte(0))).check(z.minLength(2), z.refine(isInsideBox, 'invalid'))).check(
  z.refine(isLongEnough, 'signature_too_short'),
  z.refine(strokes => countPoints(strokes) <= MOST_SIGNATURE_POINTS, 'invalid'),
);

function ruleOf(field: FormField, given: unknown, today: Day): Rule {
  const option = z.string().check(z.refine(key => possibleAnswers(field).includes(key), 'invalid'));
  switch (field.type) {
    case 'text':
      return text(LIMITS.note);
    case 'bool':
      return z.boolean();
    case 'date':
      return readWith(typed => readDateAnswer(typed, dateRangeOf(field), today));
    case 'number':
      return typeof given === 'number' ? z.number() : readWith(typed => readNumberAnswer(typed, field.unit));
    case 'choice':
      return option;
    case 'choices':
      return z.array(option);
    case 'photo':
      return FileIds;
    case 'signature':
      return Object.hasOwn(given as object, 'typedName')
        ? z.object({typedName: PersonName})
        : z.object({strokes: Strokes});
    case 'info':
      return z.null();
  }
}

export function isBlank(given: unknown): boolean {
  if (typeof given === 'string') return cleanText(given) === '';
  if (given === undefined || given === null) return true;
  if (Array.isArray(given)) return given.length === 0;
  const {strokes, typedName} = given as {strokes?: unknown; typedName?: unknown};
  return typeof typedName === 'string' ? cleanLine(typedName) === '' : Array.isArray(strokes) && strokes.length === 0;
}

/** Checks the answers to the questions that they lead to, and drops those to the others. */
function readAnswers(
  fields: readonly FormField[],
  today: Day,
  given: Record<string, unknown>,
  context: z.core.ParsePayload,
): Record<string, AnswerValue> {
  const refuse = (key: string, issue: object): number =>
    context.issues.push({...issue, path: [key], input: given[key]} as z.core.$ZodRawIssue);
  const unknown = Object.keys(given).filter(key => !fields.some(field => field.key === key));
  for (const key of unknown) refuse(key, {code: 'custom', message: 'invalid'});

  const answers: Record<string, AnswerValue> = {};
  for (const field of askedFields(fields, given)) {
    const {key, required} = field;
    answers[key] = null;
    if (isBlank(given[key])) {
      if (required) refuse(key, {code: 'custom', message: 'required'});
      continue;
    }
    const {data = null, error} = z.safeParse(ruleOf(field, given[key], today), given[key]);
    // Whichever part of an answer is wrong, the problem is shown at its question.
    if (error) refuse(key, error.issues[0] as object);
    answers[key] = data;
  }
  return answers;
}

/** The one rule for a filled-in form, on the patient's screen and on the server. */
export const filledIn = (
  fields: readonly FormField[],
  today: Day,
): z.ZodMiniType<{patientName: string; answers: Record<string, AnswerValue>}> =>
  z.object({
    patientName: PersonName,
    answers: z.pipe(
      z.record(z.string(), z.unknown()),
      z.transform((given: Record<string, unknown>, context) => readAnswers(fields, today, given, context)),
    ),
  });
