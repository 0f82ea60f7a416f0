import {isIP} from 'node:net';
import {join, resolve} from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod/mini';
import {SetupError} from './core/setupError';

export type Env = Record<string, string | undefined>;

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  /** Missing where automatic backups are off. */
  backupDir?: string;
  databaseUrl?: string;
  masterKeyFile: string;
  smtpUrl?: string;
  mailFrom: string;
  trustProxy?: string[];
  publicUrl?: string;
  tls?: {certFile: string; keyFile: string};
  metrics?: {host: string; port: number};
  logLevel: string;
  /** For the features that have settings of their own; see `readSettings`. */
  env: Env;
}

export const isLoopback = (host: string): boolean => /^(localhost|(::ffff:)?127(\.\d+){3}|\[?::1\]?)$/i.test(host);

/** Each schema's error text must read on from "NAME must be". An empty setting counts as unset. */
export function readSettings<Shape extends z.core.$ZodShape>(env: Env, shape: Shape): z.output<z.ZodMiniObject<Shape>> {
  const given = Object.fromEntries(Object.keys(shape).map(name => [name, env[name]?.trim() || undefined]));
  const result = z.safeParse(z.object(shape), given);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new SetupError(`${String(issue?.path[0])} must be ${issue?.message}.`);
}

export const setting = (
  isValid: (value: string) => boolean,
  mustBe: string,
): z.ZodMiniOptional<z.ZodMiniString<string>> => z.optional(z.string().check(z.refine(isValid, mustBe)));

export const anyText = z.optional(z.string());
const isPort = (value: string): boolean => /^\d+$/.test(value) && Number(value) <= 65_535;

const listed = (value: string): string[] => value.split(/[\s,]+/).filter(Boolean);
const isUrl = (value: string, start: RegExp): boolean => start.test(value) && URL.canParse(value);

function isAddressRange(range: string): boolean {
  const [address = '', bits = '1'] = range.split('/');
  return (
    range === 'loopback' ||
    (isIP(address) !== 0 && Number(bits) >= 1 && Number(bits) <= (isIP(address) === 4 ? 32 : 128))
  );
}

const SETTINGS = {
  HOST: anyText,
  PORT: setting(isPort, 'a number from 0 to 65535'),
  DATA_DIR: anyText,
  BACKUP_DIR: anyText,
  DATABASE_URL: setting(
    value => /^postgres(ql)?:\/\//.test(value),
    'like postgres://user:password@host/database, or unset for SQLite',
  ),
  MASTER_KEY_FILE: anyText,
  SMTP_URL: setting(value => isUrl(value, /^smtps?:\/\/./), 'like smtps://user:password@mail.example.org'),
  MAIL_FROM: setting(value => value.includes('@'), 'a mail address'),
  TRUST_PROXY: setting(
    value => listed(value).every(isAddressRange),
    "the proxies' addresses or ranges, like 127.0.0.1,10.0.0.0/8",
  ),
  PUBLIC_URL: setting(
    value => isUrl(value, /^https?:\/\//) && new URL(value).pathname === '/',
    'an address without a path, like https://wait.example.org',
  ),
  TLS_CERT_FILE: anyText,
  TLS_KEY_FILE: anyText,
  METRICS_HOST: anyText,
  METRICS_PORT: setting(isPort, 'a number from 0 to 65535'),
  LOG_LEVEL: setting(
    value => ['debug', 'info', 'warn', 'error', 'silent'].includes(value),
    'debug, info, warn, error or silent',
  ),
};

function refuseUnsafe({host, publicUrl, trustProxy, tls, smtpUrl}: Config): void {
  const publicHost = publicUrl !== undefined && !isLoopback(new URL(publicUrl).hostname);
  const behindTlsProxy = trustProxy !== undefined && publicUrl?.startsWith('https:');
  if (!isLoopback(host) && !tls && !behindTlsProxy) {
    throw new SetupError(
      `HOST=${host} needs TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY with an https PUBLIC_URL.`,
    );
  }
  if (publicHost && !publicUrl.startsWith('https:')) {
    throw new SetupError('PUBLIC_URL must start with https://, because patient data may only travel over TLS.');
  }
  if ((publicHost || !isLoopback(host)) && !smtpUrl) {
    throw new SetupError('A server with a public address must mail its sign-in codes. Set SMTP_URL.');
  }
  if (['0.0.0.0', '::'].includes(host) && !publicUrl) {
    throw new SetupError(
      `HOST=${host} does not say where patients reach this server. Set PUBLIC_URL, which posters and mail point to.`,
    );
  }
}

/** The driver would reach another machine in the clear, unless it is told otherwise. */
function withTlsElsewhere(databaseUrl: string, env: Env): string {
  if (!URL.canParse(databaseUrl)) return databaseUrl;
  const {hostname, search, searchParams} = new URL(databaseUrl);
  const host = searchParams.get('host') ?? (hostname || env.PGHOST || 'localhost');
  const isSocket = /^(\/|%2f)/i.test(host);
  const hasChosen = searchParams.has('sslmode') || searchParams.has('ssl') || env.PGSSLMODE;
  return isLoopback(host) || isSocket || hasChosen
    ? databaseUrl
    : `${databaseUrl}${search ? '&' : '?'}sslmode=verify-full`;
}

export function readConfig(env: Env): Config {
  const given = readSettings(env, SETTINGS);
  const {TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile} = given;
  if (!certFile !== !keyFile) throw new SetupError('Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.');
  const folders = envPaths('waiting-room', {suffix: ''});
  const publicUrl = given.PUBLIC_URL ? new URL(given.PUBLIC_URL) : undefined;
  const dataDir = resolve(given.DATA_DIR ?? folders.data);
  const host = given.HOST ?? '127.0.0.1';
  // Only a proxy on this machine can be what serves that address. Untrusted, it would make all callers look like one.
  const hasLocalProxy = isLoopback(host) && publicUrl?.protocol === 'https:' && !certFile;
  const proxies = [...listed(given.TRUST_PROXY ?? ''), ...(hasLocalProxy ? ['loopback'] : [])];
  const config: Config = {
    host,
    port: Number(given.PORT ?? 3000),
    dataDir,
    backupDir: given.BACKUP_DIR === 'off' ? undefined : resolve(given.BACKUP_DIR ?? join(dataDir, 'backups')),
    databaseUrl: given.DATABASE_URL && withTlsElsewhere(given.DATABASE_URL, env),
    masterKeyFile: resolve(given.MASTER_KEY_FILE ?? join(folders.config, 'master.key')),
    smtpUrl: given.SMTP_URL,
    mailFrom:
      given.MAIL_FROM ?? `no-reply@${publicUrl && !isLoopback(publicUrl.hostname) ? publicUrl.hostname : 'localhost'}`,
    trustProxy: proxies.length > 0 ? proxies : undefined,
    publicUrl: publicUrl?.origin,
    tls: certFile && keyFile ? {certFile, keyFile} : undefined,
    metrics: given.METRICS_PORT
      ? {host: given.METRICS_HOST ?? '127.0.0.1', port: Number(given.METRICS_PORT)}
      : undefined,
    logLevel: given.LOG_LEVEL ?? 'info',
    env,
  };
  refuseUnsafe(config);
  return config;
}
