import {unescape} from 'node:querystring';
import {isLoopback, readSettings, setting, type Env} from '#server/config';

export interface SmsSettings {
  provider: 'seven' | 'kannel';
  /** Plain HTTP on loopback only. */
  origin: string;
  /** For seven.io, the API key. */
  user: string;
  password: string;
  from: string;
  countries: string[];
}

function isGatewayUrl(value: string): boolean {
  if (!/^(seven|kannel):\/\//.test(value) || !URL.canParse(value)) return false;
  const {protocol, hostname, username, password} = new URL(value);
  return hostname !== '' && username !== '' && (protocol === 'seven:' || password !== '');
}

const SETTINGS = {
  SMS_URL: setting(isGatewayUrl, 'like seven://KEY@gateway.seven.io or kannel://user:password@host:13013'),
  SMS_FROM: setting(
    value => /^(\+?\d{1,16}|[A-Za-z\d]{1,11})$/.test(value),
    'a phone number, or at most 11 letters and digits',
  ),
  SMS_COUNTRIES: setting(value => /^[A-Z]{2}([\s,]+[A-Z]{2})*$/i.test(value), 'country codes, like DE,AT,CH,LI'),
};

/** Undefined without `SMS_URL`. */
export function readSmsSettings(env: Env): SmsSettings | undefined {
  const {SMS_URL, SMS_FROM = 'Praxis', SMS_COUNTRIES = 'DE,AT,CH'} = readSettings(env, SETTINGS);
  if (!SMS_URL) return undefined;
  const {protocol, hostname, host, username, password} = new URL(SMS_URL);
  return {
    provider: protocol === 'seven:' ? 'seven' : 'kannel',
    origin: `${isLoopback(hostname) ? 'http' : 'https'}://${host}`,
    user: unescape(username),
    password: unescape(password),
    from: SMS_FROM,
    countries: SMS_COUNTRIES.toUpperCase().split(/[\s,]+/),
  };
}
