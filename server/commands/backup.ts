import {existsSync} from 'node:fs';
import {restoreBackup} from '#server/backup/restoreBackup';
import {saveBackup} from '#server/backup/saveBackup';
import {readConfig} from '#server/config';
import {systemClock} from '#server/core/clock';
import {SetupError} from '#server/core/setupError';
import {say} from './say';
import {refuseMissingData, withDatabase} from './withDatabase';

export async function backUp(file: string): Promise<void> {
  const config = readConfig(process.env);
  await refuseMissingData(config);
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  const rows = await withDatabase(config, 'beside', database =>
    saveBackup(database, config.masterKeyFile, file, systemClock(), say),
  );
  say(`Saved ${rows} rows in ${file}. It opens only with ${config.masterKeyFile}: keep a copy of that, apart.`);
}

export async function restore(file: string): Promise<void> {
  const config = readConfig(process.env);
  const rows = await withDatabase(config, 'alone', database =>
    restoreBackup(database, config.masterKeyFile, file, systemClock(), say),
  );
  say(`Restored ${rows} rows. Start the server; staff sign in again.`);
}
