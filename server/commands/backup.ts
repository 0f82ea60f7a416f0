import {existsSync} from 'node:fs';
import {iso} from '#common/domain/time';
import {restoreBackup} from '#server/backup/restoreBackup';
import {saveBackup} from '#server/backup/saveBackup';
import {readConfig} from '#server/config';
import {systemClock} from '#server/core/clock';
import {SetupError} from '#server/core/setupError';
import {confirmClock} from '#server/jobs/clockWatch';
import {openServices} from '#server/openServices';
import {say} from './say';
import {refuseMissingData, withDatabase} from './withDatabase';

export async function backUp(file: string): Promise<void> {
  const config = readConfig(process.env);
  await refuseMissingData(config);
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  const {services, close} = await openServices(config);
  const rows = await saveBackup(services, file, {say}).finally(close);
  say(`Saved ${rows} rows in ${file}. It opens only with ${config.masterKeyFile}: keep a copy of that, apart.`);
}

export async function restore(file: string): Promise<void> {
  const config = readConfig(process.env);
  const {rows, madeAt, hasBookings} = await withDatabase(config, 'alone', database =>
    restoreBackup(database, config.masterKeyFile, file, systemClock(), say),
  );
  say(`Restored ${rows} rows as they were at ${iso(madeAt)}${hasBookings ? '' : ', without bookings'}.`);
  say("Start the server. It mails each practice's admins what to check, and staff sign in again.");
}

export async function confirmTime(): Promise<void> {
  const config = readConfig(process.env);
  await refuseMissingData(config);
  await withDatabase(config, 'beside', database => database.write(db => confirmClock(db, systemClock())));
  say(`It is ${iso(systemClock())}. What has expired by then is deleted within a minute.`);
}
