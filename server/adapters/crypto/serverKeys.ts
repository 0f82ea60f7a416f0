import {createHmac, hkdfSync, randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {SetupError} from '#server/core/setupError';
import type {Db} from '#server/db/tables';
import {createMasterKey, readMasterKey} from './masterKey';
import {decrypt, encrypt, KEY_BYTES, openField, sealField, type Opened, type Sealed} from './seal';

export const SERVER_KEY = 'serverKey';

export const wrapKey = (master: Buffer, owner: string, key: Buffer): string =>
  encrypt(master, owner, key).toString('base64');

export const unwrapKey = (master: Buffer, owner: string, wrapped: string): Buffer =>
  decrypt(master, owner, Buffer.from(wrapped, 'base64'));

/** The master key only wraps other keys, so it can be replaced without touching the data. */
export class ServerKeys {
  private readonly derived = new Map<string, Buffer>();

  constructor(
    private readonly master: Buffer,
    private readonly serverKey: Buffer,
  ) {}

  /** A key for one purpose, the same in every process. */
  derive(purpose: string): Buffer {
    const key = this.derived.get(purpose) ?? Buffer.from(hkdfSync('sha256', this.serverKey, '', purpose, KEY_BYTES));
    this.derived.set(purpose, key);
    return key;
  }

  /** Stands in for a value that must be recognised but not kept. */
  hash(purpose: string, value: string): string {
    return createHmac('sha256', this.derive(purpose)).update(value).digest('hex').slice(0, 32);
  }

  /** For fields that belong to no practice. */
  seal<Value>(rowId: string, field: string, value: Value): Sealed<Value> {
    return sealField(this.derive('fields'), rowId, field, value);
  }

  open<Row extends {id: string}, Field extends keyof Row & string>(row: Row, field: Field): Opened<Row[Field]> {
    return openField(this.derive('fields'), row, field);
  }

  newPracticeKey(practiceId: string): string {
    return wrapKey(this.master, practiceId, randomBytes(KEY_BYTES));
  }

  unwrapPracticeKey(practice: {id: string; wrappedKey: string}): Buffer {
    return unwrapKey(this.master, practice.id, practice.wrappedKey);
  }
}

const storedServerKey = async (db: Db): Promise<string | undefined> =>
  (await db.selectFrom('serverSettings').select('value').where('name', '=', SERVER_KEY).executeTakeFirst())?.value;

/** False while the data is new. */
export const hasServerKey = async (db: Db): Promise<boolean> => (await storedServerKey(db)) !== undefined;

/** Proves that the master key belongs to this data. */
export async function readServerKey(db: Db, master: Buffer, masterKeyFile: string): Promise<Buffer> {
  const wrapped = (await storedServerKey(db)) ?? '';
  try {
    return unwrapKey(master, SERVER_KEY, wrapped);
  } catch {
    throw new SetupError(
      `The master key ${masterKeyFile} does not fit this data. Point MASTER_KEY_FILE at the key that the data was made with.`,
    );
  }
}

export async function openServerKeys(db: Db, masterKeyFile: string): Promise<ServerKeys> {
  const dataIsNew = !(await hasServerKey(db));
  if (dataIsNew && !existsSync(masterKeyFile)) createMasterKey(masterKeyFile);
  const master = readMasterKey(masterKeyFile);
  if (dataIsNew) {
    await db
      .insertInto('serverSettings')
      .values({name: SERVER_KEY, value: wrapKey(master, SERVER_KEY, randomBytes(KEY_BYTES))})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return new ServerKeys(master, await readServerKey(db, master, masterKeyFile));
}
