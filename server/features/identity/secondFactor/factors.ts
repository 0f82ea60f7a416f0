import type {JSONColumnType} from 'kysely';
import {Secret, TOTP} from 'otpauth';
import {RECOVERY_CODE_LENGTH} from '#common/contract/secondFactor';
import type {Instant} from '#common/domain/time';
import {randomCode} from '#server/adapters/crypto/randomCode';
import type {Sealed} from '#server/adapters/crypto/seal';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {Db, Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** `id` is the account's. */
    secondFactors: {
      id: string;
      secret: Sealed<string>;
      /** Null while the secret has only been shown. */
      confirmedAt: Instant | null;
      /** When a device last asked for the unconfirmed secret. */
      shownAt: Instant | null;
      /** The 30-second step of the last code that was accepted. */
      lastStep: number;
      recoveryHashes: JSONColumnType<string[]>;
      wrongTries: number;
      pausedUntil: Instant;
    };
  }
}

export type Factor = Row<'secondFactors'>;

const RECOVERY_CODES = 10;

export const confirmedFactor = (db: Db, accountId: string): Promise<Factor | undefined> =>
  db
    .selectFrom('secondFactors')
    .selectAll()
    .where('id', '=', accountId)
    .where('confirmedAt', 'is not', null)
    .executeTakeFirst();

export const newSecret = (): string => new Secret({size: 20}).base32;

export const uriOf = (issuer: string, email: string, secret: string): string =>
  new TOTP({issuer, label: email, secret}).toString();

/** The step that the code belongs to, unless that or a later one was used. A phone's clock may be one step off. */
export function unusedStepOf(keys: ServerKeys, factor: Factor, code: string, now: Instant): number | undefined {
  const totp = new TOTP({secret: keys.open(factor, 'secret')});
  const drift = totp.validate({token: code, timestamp: now, window: 1});
  if (drift === null) return undefined;
  const step = totp.counter({timestamp: now}) + drift;
  return step > factor.lastStep ? step : undefined;
}

export const recoveryHash = (keys: ServerKeys, accountId: string, code: string): string =>
  keys.hash('recovery', `${accountId} ${code}`);

export async function replaceRecoveryCodes(keys: ServerKeys, db: Db, accountId: string): Promise<string[]> {
  const codes = Array.from({length: RECOVERY_CODES}, () => randomCode(RECOVERY_CODE_LENGTH));
  const recoveryHashes = JSON.stringify(codes.map(code => recoveryHash(keys, accountId, code)));
  await db.updateTable('secondFactors').set({recoveryHashes}).where('id', '=', accountId).execute();
  return codes.map(code => code.replace(/.{4}(?!$)/g, '$&-'));
}
