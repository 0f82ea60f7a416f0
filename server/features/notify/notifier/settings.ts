import {readSmsSettings, type SmsSettings} from '#server/adapters/sms/settings';
import type {TextChannel} from '#common/domain/notifications/channels';
import {readSettings, setting, type Config} from '#server/config';

export interface NotifierSettings {
  sms?: SmsSettings;
  /** For each practice, in 24 hours. */
  dailyLimits: Record<TextChannel, number>;
}

const count = setting(value => /^\d{1,7}$/.test(value), 'a whole number');
const read = new WeakMap<Config, NotifierSettings>();

export function notifierSettings(config: Config): NotifierSettings {
  const known = read.get(config);
  if (known) return known;
  const limits = readSettings(config.env, {SMS_DAILY_LIMIT: count, MAIL_DAILY_LIMIT: count});
  const dailyLimits = {sms: Number(limits.SMS_DAILY_LIMIT ?? 300), mail: Number(limits.MAIL_DAILY_LIMIT ?? 1000)};
  const settings = {sms: readSmsSettings(config.env), dailyLimits};
  read.set(config, settings);
  return settings;
}
