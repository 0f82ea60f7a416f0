import {iso} from '#common/domain/time';
import {hasServerKey} from '#server/adapters/crypto/serverKeys';
import type {Config} from '#server/config';
import {SetupError} from '#server/core/setupError';
import {sqliteFileIn} from './database';
import type {Db} from './tables';
import {bestBackupIn} from './backupFolder';

/** What to do about a database that cannot be mended. */
export function wayBack({backupDir, dataDir, databaseUrl}: Config): string {
  const backup = bestBackupIn(backupDir);
  const clear = databaseUrl ? 'Make an empty database' : `Move ${sqliteFileIn(dataDir)}* to another folder`;
  const restore = backup ? `${backup.file}, which is from ${iso(backup.madeAt)}` : 'FILE, with your newest backup';
  return `${clear}, and run: waiting-room restore ${restore}.`;
}

/** Starting empty would hide the loss, and in a day its backups would have replaced the good ones. */
export function refuseLostDatabase({backupDir}: Config): void {
  const backup = bestBackupIn(backupDir);
  if (!backup) return;
  throw new SetupError(
    `The database is empty, but ${backupDir} holds backups. Run: waiting-room restore ${backup.file}. To start afresh, move them away.`,
  );
}

export async function refuseLostData(config: Config, db: Db): Promise<void> {
  if (!(await hasServerKey(db))) refuseLostDatabase(config);
}
