import * as z from 'zod/mini';
import {cleanLine} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {
  DATE_RANGES,
  FIELD_LIMITS,
  FIELD_TYPES,
  hasOptions,
  isConditionSound,
  type FormField,
} from '#common/domain/requests/formFields';
import {line, text} from './fields';

const Key = z.string().check(
  z.regex(/^[a-z\d][\w-]{0,39}$/i),
  z.refine(key => !(key in Object.prototype), 'invalid'),
);

const hasTwins = (texts: string[]): boolean => new Set(texts).size < texts.length;

/** Drops what belongs to another type, as is left over when the editor changes a question's type. */
function tidied(field: FormField): FormField {
  const {key, label, type, required, options, unit, dateRange, showIf} = field;
  return {
    key,
    label: type === 'info' ? label : cleanLine(label),
    type,
    required: required && type !== 'info',
    ...(hasOptions(field) && {options}),
    ...(type === 'number' && unit && {unit}),
    ...(type === 'date' && dateRange && {dateRange}),
    ...(showIf && {showIf}),
  };
}

const FieldInput = z
  .object({
    key: Key,
    label: text(FIELD_LIMITS.infoText),
    type: z.enum(FIELD_TYPES),
    required: z._default(z.boolean(), false),
    options: z.optional(
      z.array(z.object({key: Key, label: line(FIELD_LIMITS.option)})).check(z.maxLength(FIELD_LIMITS.options)),
    ),
    unit: z.optional(line(FIELD_LIMITS.unit, 0)),
    dateRange: z.optional(z.enum(DATE_RANGES)),
    showIf: z.optional(
      z.object({
        key: Key,
        anyOf: z.array(z.union([Key, z.boolean()])).check(
          z.maxLength(FIELD_LIMITS.options),
          z.refine(answers => answers.length > 0, 'no_condition_answer'),
        ),
      }),
    ),
  })
  .check(
    z.overwrite(tidied),
    z.superRefine((field, context) => {
      const {label, type, options = []} = field;
      if (type !== 'info' && [...label].length > LIMITS.formLabel) {
        context.addIssue({code: 'too_big', origin: 'string', maximum: LIMITS.formLabel, path: ['label'], input: label});
      }
      const refuseOptions = (message: string): void => context.addIssue({code: 'custom', message, path: ['options']});
      if (hasOptions(field) && options.length === 0) refuseOptions('no_options');
      const labels = options.map(option => option.label).filter(Boolean);
      if (hasTwins(labels) || hasTwins(options.map(option => option.key))) refuseOptions('same_option_twice');
    }),
  );

const atMost = (most: number, type: FormField['type']) => (fields: FormField[]) =>
  fields.filter(field => field.type === type).length <= most;

/** A form's fields, as staff send them. */
export const FieldsInput = z.array(FieldInput).check(
  z.maxLength(LIMITS.formFields),
  z.refine(fields => fields.length > 0, 'no_questions'),
  z.refine(fields => !hasTwins(fields.map(field => field.key)), 'same_key_twice'),
  z.refine(atMost(FILE_LIMITS.files, 'photo'), 'too_many_photo_questions'),
  z.refine(atMost(FIELD_LIMITS.signatures, 'signature'), 'too_many_signatures'),
  z.superRefine((fields, context) => {
    for (const [index, {showIf}] of fields.entries()) {
      if (showIf && !isConditionSound(showIf, fields.slice(0, index)))
        context.addIssue({code: 'custom', message: 'broken_condition', path: [index, 'showIf', 'key']});
    }
  }),
);

/** A field, as it is read. */
export const Field = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.optional(z.array(z.object({key: z.string(), label: z.string()}))),
  unit: z.optional(z.string()),
  dateRange: z.optional(z.enum(DATE_RANGES)),
  showIf: z.optional(z.object({key: z.string(), anyOf: z.array(z.union([z.string(), z.boolean()]))})),
});

export const AnswerValue = z.nullable(
  z.union([
    z.string(),
    z.boolean(),
    z.number(),
    z.array(z.string()),
    z.object({strokes: z.array(z.array(z.number()))}),
    z.object({typedName: z.string()}),
  ]),
);

/** With the label that it was given under. */
export const Answer = z.extend(z.pick(Field, {key: true, label: true, type: true, unit: true}), {value: AnswerValue});
