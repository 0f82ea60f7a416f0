import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {Tokens} from '#server/adapters/crypto/tokens';
import type {Mailer} from '#server/adapters/mail';
import type {Config} from '#server/config';
import type {Database} from '#server/db/database';
import type {Owners} from '#server/db/owners';
import type {Store} from '#server/db/store';
import type {Clock} from './clock';
import type {Log} from './log';

export interface Services {
  config: Config;
  clock: Clock;
  log: Log;
  /** Never use it inside a transaction: SQLite has one connection, and would wait for itself. */
  database: Database;
  store: Store;
  owners: Owners;
  keys: ServerKeys;
  tokens: Tokens;
  mailer: Mailer;
  /** Where browsers reach this server, without a last slash. */
  publicUrl: string;
  /** Undone, last first, when the server stops. */
  onClose: (close: () => unknown) => void;
}

export const pingDatabase = async ({database}: Services): Promise<unknown> =>
  database.db.selectFrom('serverSettings').select('name').limit(1).execute();
