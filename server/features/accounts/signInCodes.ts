import {randomInt, randomUUID} from 'node:crypto';
import {commonProblems} from '../../../src/common/contract/problems';
import type {StaffLanguage} from '../../../src/common/domain/languages';
import {DAY, HOUR, MINUTE} from '../../../src/common/domain/time';
import {isSameSecret} from '../../adapters/crypto/isSameSecret';
import {unexpired} from '../../adapters/database/unexpired';
import {isLoopback} from '../../config';
import {countUse} from '../../core/counters';
import {Refusal} from '../../core/refusal';
import type {Services} from '../../core/services';
import type {Transaction} from '../../core/store';
import type {CodeLetter} from './tables';

const CODE_LIFETIME = 10 * MINUTE;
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

export async function issueCode(
  services: Services,
  {db, now, enqueue}: Transaction,
  asker: Asker,
  language: StaffLanguage,
): Promise<void> {
  const {emailRef, clientRef} = refsOf(services, asker);
  const id = randomUUID();
  const letter: CodeLetter = {email: asker.email, code: String(randomInt(1e8)).padStart(8, '0'), language};
  await services.database.lock(db, emailRef);
  // A flood from many addresses is dropped without a word. It locks nobody out: the codes already mailed work from anywhere.
  if (await countUse(db, services.keys, now, [{key: `mails ${emailRef}`, most: 20, window: CODE_LIFETIME}])) return;
  await db.deleteFrom('signInCodes').where('emailRef', '=', emailRef).where('clientRef', '=', clientRef).execute();
  await db
    .insertInto('signInCodes')
    .values({id, emailRef, clientRef, letter: services.keys.seal(id, 'letter', letter), expiresAt: now + CODE_LIFETIME})
    .execute();
  enqueue({type: 'code_requested', codeId: id});
}

/** Returns false instead of throwing, because the wrong try has to be committed. */
export async function redeemCode(
  services: Services,
  {db, now}: Transaction,
  asker: Asker,
  typed: string,
): Promise<boolean> {
  const {emailRef, clientRef} = refsOf(services, asker);
  await services.database.lock(db, emailRef);
  const allowances = isLoopback(asker.address) ? [] : [{key: `tries ${asker.address}`, ...TRIES_OF_AN_ADDRESS}];
  if (await countUse(db, services.keys, now, allowances)) throw new Refusal(commonProblems.too_many_requests);
  const tries = await db
    .selectFrom('wrongTries')
    .selectAll()
    .where('id', '=', clientRef)
    .where(unexpired(now))
    .executeTakeFirst();
  if (tries && tries.total >= WRONG_TRIES_A_DAY) throw new Refusal(commonProblems.too_many_requests);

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

  const counted = {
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
