import {X509Certificate} from 'node:crypto';
import {accessSync, constants, existsSync, readFileSync, statSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {DAY, iso, MINUTE} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {hasServerKey, openServerKeys, readServerKey} from '#server/adapters/crypto/serverKeys';
import {createMailer} from '#server/adapters/mail';
import {bestBackupIn} from '#server/db/backupFolder';
import {refuseLostData, refuseLostDatabase} from '#server/db/wayBack';
import {isLoopback, readConfig, type Config} from '#server/config';
import {systemClock} from '#server/core/clock';
import {messageOf, SetupError} from '#server/core/setupError';
import {explained} from '#server/db/health';
import type {Db} from '#server/db/tables';
import {checkFirestore, collectorOrigins, readPhoneApps} from '#server/features/integrations';
import {checkPush, checkSms} from '#server/features/notify';
import {describeDoubt, readDoubt} from '#server/jobs/clockWatch';
import {ownUrl} from '#server/openServices';
import {say} from './say';
import {hasNoData, withDatabase} from './withDatabase';

/** Says what it found, or throws what to mend. */
type Check = (config: Config) => string | Promise<string>;

const RENEW_WITHIN_DAYS = 14;

function newDataFolder(dataDir: string): string {
  try {
    // The slash refuses a file. A folder that is missing may yet be made for this user, as systemd does.
    if (existsSync(dataDir)) accessSync(`${dataDir}/`, constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `Cannot use ${dataDir} (${messageOf(error)}). Set DATA_DIR to a folder that this user may write.`,
    );
  }
  return `SQLite; the first start makes it in ${dataDir}`;
}

const database: Check = config => {
  if (hasNoData(config)) refuseLostDatabase(config);
  if (hasNoData(config)) return newDataFolder(config.dataDir);
  return withDatabase(config, 'beside', async ({db, probe}) => {
    await refuseLostData(config, db);
    await probe().catch((error: unknown) => Promise.reject(explained(error, config)));
    const {count} = await db
      .selectFrom('practices')
      .where('deletedAt', 'is', null)
      .select(eb => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return `${config.databaseUrl ? 'PostgreSQL' : `SQLite in ${config.dataDir}`}; practices: ${count}`;
  });
};

/** Nothing where no server has had an account yet. */
async function whileInUse<Result>(config: Config, read: (db: Db) => Promise<Result>): Promise<Result | undefined> {
  if (hasNoData(config)) return undefined;
  return withDatabase(config, 'beside', async ({db}) =>
    (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst()) ? read(db) : undefined,
  );
}

const backups: Check = async config => {
  const {backupDir} = config;
  if (!backupDir) return 'automatic ones are off';
  const backup = bestBackupIn(backupDir);
  if (!backup) {
    if (!(await whileInUse(config, async () => true))) return `they will be made in ${backupDir}`;
    throw new SetupError(
      `There is none in ${backupDir}. A running server makes one within a minute, or its log says why not.`,
    );
  }
  const minutes = Math.round((systemClock() - backup.madeAt) / MINUTE);
  const age = `the last is ${minutes} minutes old: ${backup.file}`;
  if (minutes > 2 * 60) throw new SetupError(`They are not being made; ${age}. Start the server, or read its log.`);
  return age;
};

const clock: Check = async config => {
  const doubt = await whileInUse(config, db => readDoubt(db, systemClock()));
  if (doubt) throw new SetupError(describeDoubt(doubt));
  return `it is ${iso(systemClock())}`;
};

const key: Check = async config => {
  const file = config.masterKeyFile;
  const isInUse =
    !hasNoData(config) &&
    (await withDatabase(
      config,
      'beside',
      async ({db}) => (await hasServerKey(db)) && readServerKey(db, readMasterKey(file), file),
    ));
  if (!existsSync(file)) return `the first start makes ${file}`;
  readMasterKey(file);
  if (process.platform !== 'win32' && statSync(file).mode & 0o077)
    throw new SetupError(`Other users can read ${file}. Run: chmod 600 ${file}`);
  return isInUse ? `${file} fits the data` : `${file} is ready for the first start`;
};

const mail: Check = async config => {
  if (!config.smtpUrl) return 'printed in the terminal; set SMTP_URL before others use this server';
  await createMailer(config)
    .verify()
    .catch((error: unknown) => {
      throw new SetupError(`The mail server does not let us in (${messageOf(error)}). Check SMTP_URL.`);
    });
  return `${new URL(config.smtpUrl).host} answers; mail goes out from ${config.mailFrom}`;
};

const sms: Check = config =>
  checkSms(config, async () => {
    if (hasNoData(config)) return undefined;
    return withDatabase(config, 'beside', async ({db}) => {
      if (!(await hasServerKey(db))) return undefined;
      const allowed = await db.selectFrom('practices').select('id').where('smsAllowed', '=', true).execute();
      const publicUrl = config.publicUrl ?? ownUrl(config, config.port);
      return {keys: await openServerKeys(db, config.masterKeyFile), practices: allowed.length, publicUrl};
    });
  });

function readCertificate({certFile, keyFile}: NonNullable<Config['tls']>): X509Certificate {
  try {
    createSecureContext({cert: readFileSync(certFile), key: readFileSync(keyFile)});
    return new X509Certificate(readFileSync(certFile));
  } catch (error) {
    throw new SetupError(`Cannot use the certificate (${messageOf(error)}). Check TLS_CERT_FILE and TLS_KEY_FILE.`);
  }
}

const tls: Check = ({tls: files, publicUrl, host}) => {
  const name = publicUrl ? new URL(publicUrl).hostname : host;
  if (!files) {
    if (isLoopback(name)) return 'none, which is right for this machine alone';
    return `by the proxy in front of ${publicUrl}`;
  }
  const certificate = readCertificate(files);
  const daysLeft = Math.floor((Date.parse(certificate.validTo) - systemClock()) / DAY);
  if (daysLeft < RENEW_WITHIN_DAYS)
    throw new SetupError(`The certificate is valid until ${certificate.validTo}. Renew it, and restart the server.`);
  if (!(/^[\d.]+$/.test(name) ? certificate.checkIP(name) : certificate.checkHost(name))) {
    throw new SetupError(`The certificate is not for ${name}. Get one for that name, or correct PUBLIC_URL.`);
  }
  return `the certificate for ${name} is valid for ${daysLeft} more days`;
};

const crashReports: Check = ({env}) =>
  collectorOrigins(env).map(origin => `browsers send them to ${origin}`)[0] ?? 'off';

const appLinks: Check = ({env}) => {
  const {appleId, android} = readPhoneApps(env);
  const apps = [appleId, android?.id].filter(Boolean);
  return apps.length > 0 ? `they open ${apps.join(' and ')}` : 'they open the browser';
};

const CHECKS: Record<string, Check> = {
  Database: database,
  Backups: backups,
  Clock: clock,
  'Master key': key,
  Mail: mail,
  SMS: sms,
  TLS: tls,
  Push: checkPush,
  Firestore: checkFirestore,
  'Crash reports': crashReports,
  Links: appLinks,
};

export async function doctor(): Promise<void> {
  const config = readConfig(process.env);
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      say(`ok    ${name}: ${await check(config)}`);
    } catch (error) {
      say(`MEND  ${name}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}
