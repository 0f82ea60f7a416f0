import {randomInt, randomUUID} from 'node:crypto';
import {CODE_LIFETIME, type MailState} from '#common/contract/accounts';
import type {StaffLanguage} from '#common/domain/languages';
import {DAY, HOUR} from '#common/domain/time';
import {isSameSecret} from '#server/adapters/crypto/isSameSecret';
import {isLoopback} from '#server/config';
import {tooManyUntil} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {countUse} from '#server/db/counters';
import type {Transaction} from '#server/db/store';
import type {Row} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';
import type {CodeLetter} from '../accounts/tables';

const TRIES_ON_A_CODE = 5;
const WRONG_TRIES_A_DAY = 20;
/** For any emails together. Each try may write a row. */
const TRIES_OF_AN_ADDRESS = {most: 300, window: HOUR};

/** Codes and wrong tries are kept per email and client address, so a stranger can neither replace nor use up reception's. */
export interface Asker {
  email: string;
  address: string;
}

const refsOf = ({keys}: Services, {email, address}: Asker): {emailRef: string; clientRef: string} => ({
  emailRef: keys.hash('sign-in', email),
  clientRef: keys.hash('sign-in', `${email} ${address}`),
});

const attemptRefOf = ({keys}: Services, attempt: string): string => keys.hash('sign-in', `attempt ${attempt}`);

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

/** Whatever concerns the codes of one address runs one after another. */
export const lockCodes = (services: Services, {db}: Transaction, asker: Asker): Promise<unknown> =>
  services.database.lock(db, refsOf(services, asker).emailRef);

export async function issueCode(
  services: Services,
  {db, now, enqueue}: Transaction,
  asker: Asker,
  language: StaffLanguage,
  attempt?: string,
): Promise<void> {
  const {emailRef, clientRef} = refsOf(services, asker);
  const id = randomUUID();
  const letter: CodeLetter = {email: asker.email, code: String(randomInt(1e8)).padStart(8, '0'), language};
  await services.database.lock(db, emailRef);
  const attemptRef = attempt === undefined ? null : attemptRefOf(services, attempt);
  // A retry must not replace the code that is already on its way.
  const earlier = db.selectFrom('signInCodes').select('id').where('emailRef', '=', emailRef).where(unexpired(now));
  if (attemptRef && (await earlier.where('attemptRef', '=', attemptRef).executeTakeFirst())) return;
  // A flood from many addresses is dropped without a word. It locks nobody out: the codes already mailed work from anywhere.
  if (await countUse(db, services.keys, now, [{key: `mails ${emailRef}`, most: 20, window: CODE_LIFETIME}])) return;
  await db.deleteFrom('signInCodes').where('emailRef', '=', emailRef).where('clientRef', '=', clientRef).execute();
  await db
    .insertInto('signInCodes')
    .values({
      id,
      emailRef,
      clientRef,
      attemptRef,
      letter: services.keys.seal(id, 'letter', letter),
      mail: 'sending',
      expiresAt: now + CODE_LIFETIME,
    })
    .execute();
  enqueue({type: 'code_requested', codeId: id});
}

type WrongTries = Row<'wrongTries'> | undefined;

/** Under `lockCodes`, before a code is compared with anything. Refuses whoever has tried too often. */
export async function admitTry(services: Services, {db, now}: Transaction, asker: Asker): Promise<WrongTries> {
  const {clientRef} = refsOf(services, asker);
  const allowances = isLoopback(asker.address) ? [] : [{key: `tries ${asker.address}`, ...TRIES_OF_AN_ADDRESS}];
  const usedUpUntil = await countUse(db, services.keys, now, allowances);
  if (usedUpUntil) throw tooManyUntil(usedUpUntil, now);
  const tries = await db
    .selectFrom('wrongTries')
    .selectAll()
    .where('id', '=', clientRef)
    .where(unexpired(now))
    .executeTakeFirst();
  if (tries && tries.total >= WRONG_TRIES_A_DAY) throw tooManyUntil(tries.expiresAt, now);
  return tries;
}

/** Returns false instead of throwing, because the wrong try has to be committed. */
export async function redeemCode(
  services: Services,
  {db, now}: Transaction,
  asker: Asker,
  {code: typed, signInRef, tries}: {code: string; signInRef: string | null; tries: WrongTries},
): Promise<boolean> {
  const {emailRef, clientRef} = refsOf(services, asker);
  const codes = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailRef', '=', emailRef)
    .where(unexpired(now))
    .orderBy('expiresAt', 'desc')
    .execute();
  // A phone may change networks between asking and typing; then any code in the mailbox will do.
  const own = codes.find(row => row.clientRef === clientRef);
  const candidates = own ? [own] : codes;
  const [code] = candidates;
  const onCode = code && tries?.codeId === code.id ? tries.onCode : 0;
  const right = candidates.find(row => isSameSecret(typed, services.keys.open(row, 'letter').code));
  if (right && onCode < TRIES_ON_A_CODE) {
    await db.deleteFrom('signInCodes').where('id', '=', right.id).execute();
    return true;
  }
  if (signInRef && tries?.lastRef === signInRef && tries.codeId === (code?.id ?? null)) return false;

  const counted = {
    lastRef: signInRef,
    total: (tries?.total ?? 0) + 1,
    codeId: code?.id ?? null,
    onCode: onCode + 1,
    expiresAt: tries?.expiresAt ?? now + DAY,
  };
  await db
    .insertInto('wrongTries')
    .values({id: clientRef, ...counted})
    .onConflict(conflict => conflict.column('id').doUpdateSet(counted))
    .execute();
  return false;
}
