import type {Channel, TextChannel} from '#common/domain/notifications/channels';
import {readPhone} from '#server/core/phone';
import type {Scope} from '#server/db/scope';
import type {Contact} from '../contacts/contacts';
import {notifierSettings} from './settings';

type Sender = Pick<Scope, 'config' | 'practice'>;

export type TextAddresses = Partial<Record<TextChannel, string>>;

/** What this practice can offer its patients, besides push. */
export const offeredChannels = ({config, practice}: Sender): Record<TextChannel, boolean> => ({
  mail: config.smtpUrl !== undefined,
  sms: practice.smsAllowed && notifierSettings(config).sms !== undefined,
});

/** In E.164, if it is a mobile number of an allowed country and this practice may send SMS. */
export function smsNumberOf(scope: Sender, phone: string | null | undefined): string | undefined {
  const number = phone && offeredChannels(scope).sms ? readPhone(phone, scope.practice.country) : null;
  const isAllowed = number?.isMobile && notifierSettings(scope.config).sms?.countries.includes(number.country ?? '');
  return isAllowed ? number.e164 : undefined;
}

export function textAddressesOf(scope: Sender, contact: Pick<Contact, 'phone' | 'email' | 'stopped'>): TextAddresses {
  if (contact.stopped) return {};
  return {mail: (offeredChannels(scope).mail && contact.email) || undefined, sms: smsNumberOf(scope, contact.phone)};
}

export const channelsOf = (hasPush: boolean, {mail, sms}: TextAddresses): Channel[] =>
  ([hasPush && 'push', mail && 'mail', sms && 'sms'] as const).flatMap(channel => channel || []);
