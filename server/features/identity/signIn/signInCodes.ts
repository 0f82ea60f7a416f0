// Nothing here refuses a request, since a stranger may share reception's address and could use any limit up. Instead a
// short code takes few tries, and an email that is guessed at or flooded gets a long one, which takes any number.
import {randomInt, randomUUID} from 'node:crypto';
import {CODE_DIGITS, CODE_LIFETIME, type MailState} from '#common/contract/accounts';
import type {StaffLanguage} from '#common/domain/languages';
import {DAY, HOUR} from '#common/domain/time';
import {isSameSecret} from '#server/adapters/crypto/isSameSecret';
import {isLoopback} from '#server/config';
import type {Services} from '#server/core/services';
import {countUse, isUsedUp, type Allowance} from '#server/db/counters';
import type {Transaction} from '#server/db/store';
import type {Row} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';
import type {CodeLetter} from '../accounts/tables';

/** For whoever asked for a short code, and as many again for all others together. */
const TRIES = 5;
/** With `guessesAt`, short codes meet at most 19 + 10 × 10 guesses a week: 1 chance in 15,000 a year. */
const MOST_SHORT_CODES = 10;
const guessesAt = (email: string): Allowance => ({key: `guesses ${email}`, most: 20, window: 7 * DAY});

const mailsTo = (email: string): Allowance[] => [
  {key: `mails ${email}`, most: 10, window: CODE_LIFETIME},
  {key: `mails ${email}`, most: 40, window: DAY},
];
const mailsFor = (address: string): Allowance[] =>
  isLoopback(address) ? [] : [{key: `codes ${address}`, most: 60, window: HOUR}];

/** A code belongs to the `attempt` that asked for it, or without one to the network address. */
export interface Asker {
  email: string;
  address: string;
  attempt?: string;
}

type Code = Row<'signInCodes'> & {digits: string; isLong: boolean; isOwn: boolean};

const refOf = ({keys}: Services, value: string): string => keys.hash('sign-in', value);
const clientRefOf = (services: Services, {email, address}: Asker): string => refOf(services, `${email} ${address}`);
const attemptRefOf = (services: Services, attempt?: string): string | null =>
  attempt === undefined ? null : refOf(services, `attempt ${attempt}`);

/** Tells nothing about accounts, since a code is mailed to any address. */
export async function mailStateOf(services: Services, attempt: string): Promise<MailState | null> {
  const code = await services.database.db
    .selectFrom('signInCodes')
    .select('mail')
    .where('attemptRef', '=', attemptRefOf(services, attempt))
    .where(unexpired(services.clock()))
    .executeTakeFirst();
  return code?.mail ?? null;
}

/** Also locks them, so that whatever concerns one email runs one after another. */
export async function openCodes(services: Services, {db, now}: Transaction, asker: Asker): Promise<Code[]> {
  const emailRef = refOf(services, asker.email);
  await services.database.lock(db, emailRef);
  const open = db.selectFrom('signInCodes').selectAll().where('emailRef', '=', emailRef).where(unexpired(now));
  return (await open.execute()).map(row => {
    const {code: digits} = services.keys.open(row, 'letter');
    const isOwn = row.attemptRef
      ? row.attemptRef === attemptRefOf(services, asker.attempt)
      : row.clientRef === clientRefOf(services, asker);
    return {...row, digits, isOwn, isLong: digits.length === CODE_DIGITS.long};
  });
}

export const isGuessedAt = ({keys}: Services, {db, now}: Transaction, email: string): Promise<boolean> =>
  isUsedUp(db, keys, now, guessesAt(email));

export const countGuess = ({keys}: Services, {db, now}: Transaction, email: string): Promise<unknown> =>
  countUse(db, keys, now, [guessesAt(email)]);

export async function issueCode(
  services: Services,
  transaction: Transaction,
  asker: Asker,
  language: StaffLanguage,
): Promise<void> {
  const {db, now, enqueue} = transaction;
  const {keys} = services;
  const {email, address} = asker;
  const open = await openCodes(services, transaction, asker);
  // A retry must not replace the code that is already on its way.
  if (open.some(code => code.isOwn && code.attemptRef)) return;
  // An address that asks for one email after another reaches only accounts, and cannot watch which those are.
  const asksTooOften = await countUse(db, keys, now, mailsFor(address));
  if (asksTooOften && !(await db.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst()))
    return;
  const isFlooded = await countUse(db, keys, now, mailsTo(email));
  if (isFlooded && open.some(code => code.isLong && code.expiresAt > now + CODE_LIFETIME / 2)) return;

  // Past its allowance an address gets codes that belong to no attempt, so anybody on it could use up a short one's tries.
  const isUnderFlood = isFlooded || asksTooOften || open.length >= MOST_SHORT_CODES;
  const isLong = isUnderFlood || (await isGuessedAt(services, transaction, email));
  const code = Array.from({length: CODE_DIGITS[isLong ? 'long' : 'short']}, () => randomInt(10)).join('');
  const replaced = open.find(({isOwn, isLong}) => isOwn && !isLong);
  if (replaced) await db.deleteFrom('signInCodes').where('id', '=', replaced.id).execute();
  const id = randomUUID();
  await db
    .insertInto('signInCodes')
    .values({
      id,
      emailRef: refOf(services, email),
      clientRef: clientRefOf(services, asker),
      attemptRef: asksTooOften ? null : attemptRefOf(services, asker.attempt),
      letter: keys.seal(id, 'letter', {email, code, language} satisfies CodeLetter),
      mail: 'sending',
      expiresAt: now + CODE_LIFETIME,
    })
    .execute();
  enqueue({type: 'code_requested', codeId: id});
}

/** Returns false instead of throwing, because the wrong try has to be committed. */
export async function redeemCode(
  services: Services,
  transaction: Transaction,
  open: Code[],
  {email, code: typed, signInRef}: {email: string; code: string; signInRef: string | null},
): Promise<boolean> {
  const {db} = transaction;
  const tried = open.filter(
    ({isLong, isOwn, ownTries, otherTries}) => isLong || (ownTries < TRIES && (isOwn || otherTries < TRIES)),
  );
  const right = tried.find(({digits}) => isSameSecret(typed, digits));
  if (right) {
    await db.deleteFrom('signInCodes').where('id', '=', right.id).execute();
    return true;
  }
  for (const {id, isLong, isOwn, ownTries, otherTries, lastRef} of tried) {
    if (isLong || (signInRef && lastRef === signInRef)) continue;
    const tries = isOwn ? {ownTries: ownTries + 1} : {otherTries: otherTries + 1};
    await db
      .updateTable('signInCodes')
      .set({...tries, lastRef: signInRef})
      .where('id', '=', id)
      .execute();
    await countGuess(services, transaction, email);
  }
  return false;
}
