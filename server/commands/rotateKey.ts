import {copyFileSync, existsSync, renameSync} from 'node:fs';
import {iso} from '#common/domain/time';
import {createMasterKey, readMasterKey} from '#server/adapters/crypto/masterKey';
import {readServerKey, SERVER_KEY, unwrapKey, wrapKey} from '#server/adapters/crypto/serverKeys';
import {readConfig} from '#server/config';
import {systemClock} from '#server/core/clock';
import {saveState} from '#server/db/serverState';
import type {Db} from '#server/db/tables';
import {say} from './say';
import {refuseMissingData, withDatabase} from './withDatabase';

const PRACTICES_A_LINE = 1000;

async function rewrap(db: Db, serverKey: Buffer, old: Buffer, next: Buffer): Promise<void> {
  await db
    .updateTable('serverSettings')
    .set({value: wrapKey(next, SERVER_KEY, serverKey)})
    .where('name', '=', SERVER_KEY)
    .execute();
  const practices = await db
    .selectFrom('practices')
    .select(['id', 'wrappedKey'])
    .where('deletedAt', 'is', null)
    .execute();
  for (const [index, {id, wrappedKey}] of practices.entries()) {
    const rewrapped = wrapKey(next, id, unwrapKey(old, id, wrappedKey));
    await db.updateTable('practices').set({wrappedKey: rewrapped}).where('id', '=', id).execute();
    const done = index + 1;
    if (done % PRACTICES_A_LINE === 0 || done === practices.length) say(`  ${done} of ${practices.length} practices`);
  }
}

/** The new key is on disk before the data depends on it, and a run that was cut off is finished by the next. */
export async function rotateKey(): Promise<void> {
  const config = readConfig(process.env);
  await refuseMissingData(config);
  const file = config.masterKeyFile;
  const nextFile = `${file}.next`;
  const oldFile = `${file}.until-${iso(systemClock()).replace(/\D/g, '')}`;
  const old = readMasterKey(file);

  await withDatabase(config, 'alone', async database => {
    await database.write(async db => {
      const fitsNext = (): Promise<boolean> =>
        readServerKey(db, readMasterKey(nextFile), nextFile).then(Boolean, () => false);
      if (existsSync(nextFile) && (await fitsNext())) return;
      const serverKey = await readServerKey(db, old, file);
      createMasterKey(nextFile);
      await rewrap(db, serverKey, old, readMasterKey(nextFile));
      // So far no backup opens with the new key.
      await saveState(db, 'removal', {at: systemClock()});
    });
    copyFileSync(file, oldFile);
    renameSync(nextFile, file);
    await database.scrub();
  });
  say(`${file} holds the new master key. Give it to every server.`);
  say(`${oldFile} opens only older backups. Delete it with the last of them.`);
}
