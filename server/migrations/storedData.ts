import type {Kysely} from 'kysely';
import type {Instant} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {openField, sealField} from '#server/adapters/crypto/seal';
import {readServerKey, ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {Db} from '#server/db/tables';
import type {Schema} from './columns';

export type StoredRow = Record<string, unknown>;

/** For tables as they were on another day, which today's types do not describe. */
export const anyTable = (db: Db): Kysely<Record<string, StoredRow>> =>
  db as unknown as Kysely<Record<string, StoredRow>>;

type Sealer = Pick<ServerKeys, 'seal' | 'open'>;

export interface StoredData {
  db: Kysely<Record<string, StoredRow>>;
  /** A sealed value opens only in its own row and field, so one that moves is opened and sealed again. Null is the server's own. */
  sealerOf: (practiceId: string | null) => Promise<Sealer>;
}

export type Step = (schema: Schema, data: StoredData, now: Instant) => Promise<void>;

/** The master key is read only when a step asks, since a new database has none yet. */
export function storedData(db: Db, masterKeyFile: string): StoredData {
  let opening: Promise<ServerKeys> | undefined;
  async function openKeys(): Promise<ServerKeys> {
    const master = readMasterKey(masterKeyFile);
    return new ServerKeys(master, await readServerKey(db, master, masterKeyFile));
  }
  return {
    db: anyTable(db),
    async sealerOf(practiceId) {
      const keys = await (opening ??= openKeys());
      if (practiceId === null) return keys;
      const practice = db.selectFrom('practices').select(['id', 'wrappedKey']).where('id', '=', practiceId);
      const key = keys.unwrapPracticeKey(await practice.executeTakeFirstOrThrow());
      return {
        seal: (rowId, field, value) => sealField(key, rowId, field, value),
        open: (row, field) => openField(key, row, field),
      };
    },
  };
}
