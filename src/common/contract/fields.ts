import * as z from 'zod/mini';
import {
  bareEmail,
  cleanFigures,
  cleanLine,
  cleanText,
  readBirthDate,
  readColor,
  readDate,
  readTime,
  type Reading,
} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import {dayOf} from '#common/domain/time';

type Text = z.ZodMiniString<string>;

/** One line of text, trimmed and NFC-normalised. Pass 0 as `min` where it may be empty. */
export const line = (max: number, min = 1): Text =>
  z.string().check(z.overwrite(cleanLine), z.minLength(min), z.maxLength(max));

/** Like `line`, but keeps line breaks. */
export const text = (max: number, min = 1): Text =>
  z.string().check(z.overwrite(cleanText), z.minLength(min), z.maxLength(max));

export const whole = (min: number, max: number): z.ZodMiniInt => z.int().check(z.gte(min), z.lte(max));

/** A whole number in a URL's query. */
export const queryNumber = (min: number, max: number): z.ZodMiniPipe<z.ZodMiniNumber<number>, z.ZodMiniInt> =>
  z.pipe(z.coerce.number<number>(), whole(min, max));

export const list = <Item extends z.ZodMiniType>(item: Item): z.ZodMiniObject<{items: z.ZodMiniArray<Item>}> =>
  z.object({items: z.array(item)});

/** Text that is read as people type it, and refused with the reader's doubt. */
const typed = (read: (input: string) => Reading<string, string>): Text =>
  z.string().check(
    z.overwrite(input => read(input).value ?? input),
    z.superRefine((input, context) => {
      const {doubt} = read(input);
      if (doubt) context.addIssue({code: 'custom', message: input.trim() ? doubt : 'required', input});
    }),
  );

/** A code that may be typed in groups, and in either letter case. */
export const typedCode = (form: RegExp, problem: string): Text =>
  z.string().check(
    z.overwrite(input => cleanFigures(input).replace(/[\s-]/g, '').toUpperCase()),
    z.refine(code => form.test(code), problem),
  );

/** An optional field of a form, where an empty text means none. */
export const optionalInput = (
  schema: Text,
): z.ZodMiniOptional<
  z.ZodMiniPipe<
    z.ZodMiniPipe<z.ZodMiniNullable<Text>, z.ZodMiniTransform<string | null, string | null>>,
    z.ZodMiniNullable<Text>
  >
> =>
  z.optional(
    z.pipe(
      z.pipe(
        z.nullable(z.string()),
        z.transform(input => (input === null || cleanText(input) === '' ? null : input)),
      ),
      z.nullable(schema),
    ),
  );

export const Id = z.string().check(z.regex(/^[\w-]{1,100}$/));
/** ISO 8601 in UTC. */
export const InstantText = z.string().register(z.globalRegistry, {format: 'date-time'});
export const TextOrNull = z.nullable(z.string());
export const InstantOrNull = z.nullable(InstantText);
export const InstantInput = z.iso.datetime({offset: true});
export const DayInput = typed(readDate);
/** Only the century of a short year depends on this clock. The server refuses a birth in the future. */
export const BirthDateInput = typed(input => readBirthDate(input, dayOf(Date.now(), 'Europe/Berlin')));
export const TimeInput = typed(readTime);
export const ColorInput = typed(readColor);
export const PersonName = line(LIMITS.name);
/** Kept as typed. Which line it is, only the server knows: see `readPhone`. */
export const Phone = z.string().check(
  z.overwrite(cleanFigures),
  z.maxLength(30),
  z.refine(phone => /^\(?\+?[\d\s()/.\u2010-\u2015-]+$/.test(phone) && /\d.*\d.*\d/.test(phone), 'invalid_phone'),
);
export const Email = z.string().check(
  z.overwrite(bareEmail),
  z.minLength(1),
  z.maxLength(254),
  z.toLowerCase(),
  z.refine(
    email => /^[^\s@,;<>"()\\:[\]]+@[^\s@,;<>"()\\:[\].]+(\.[^\s@,;<>"()\\:[\].]+)+$/.test(email),
    'invalid_email',
  ),
);

/** Of the answer that creates a ticket, booking or request: its personal link, which ends in `#` and the token. */
export const withLink = {link: z.string()};
