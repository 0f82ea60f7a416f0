import {afterEach, expect, test, vi} from 'vitest';
import {SignInCode} from './accounts';
import {BirthDateInput, Email, Phone} from './fields';

afterEach(() => vi.useRealTimers());

test.each([
  ['(+49) 171 3920001', '(+49) 171 3920001'],
  ['030 / 23 125 000', '030 / 23 125 000'],
  ['\u202a+49\u00a0171 3920001\u202c\u200e', '+49 171 3920001'],
  ['٠١٧١ ٣٩٢٠٠٠١', '0171 3920001'],
  ['141', '141'],
  ['...', undefined],
  ['( ) -', undefined],
  ['call us', undefined],
])('the phone number %j is %j', (typed, value) => expect(Phone.safeParse(typed).data).toBe(value));

test.each([
  ' Anna@Example.org ',
  'Anna Muster <anna@example.org>',
  '"Muster, Anna" <anna@example.org>;',
  'mailto:anna@example.org',
])('the email address %j is read', typed => expect(Email.parse(typed)).toBe('anna@example.org'));

test('two pasted addresses are refused', () =>
  expect(Email.safeParse('Anna <anna@example.org>, Ben <ben@example.org>').success).toBe(false));

test.each(['1234 5678', '12345678\n', '١٢٣٤ ٥٦٧٨'])('the sign-in code %j is read', typed =>
  expect(SignInCode.parse(typed)).toBe('12345678'),
);

test('a date of birth gets the only century that it can have', () => {
  vi.useFakeTimers({now: Date.parse('2027-01-05')});
  expect(BirthDateInput.parse('14.03.48')).toBe('1948-03-14');
  expect(BirthDateInput.safeParse('14.03.25').error?.issues).toMatchObject([{message: 'short_year'}]);
});
