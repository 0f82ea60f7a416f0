import type {ServerKeys} from '../adapters/crypto/serverKeys';
import type {Tokens} from '../adapters/crypto/tokens';
import type {Database} from '../adapters/database/database';
import type {Mailer} from '../adapters/mail';
import type {Config} from '../config';
import type {Clock} from './clock';
import type {Log} from './log';
import type {Owners} from './owners';
import type {Store} from './store';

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
