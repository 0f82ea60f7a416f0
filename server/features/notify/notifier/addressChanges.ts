import {TEXT_CHANNELS} from '#common/domain/notifications/channels';
import type {Scope} from '#server/db/scope';
import {renewLink} from '../contacts/access';
import {contactOf} from '../contacts/contacts';
import {textAddressesOf} from './addresses';

/**
 * Call it after writing a record's phone or email address, with what was there before. One that is replaced or removed
 * may have been a stranger's, so the link is withdrawn, if it can have gone there.
 */
export async function addressChanged(
  scope: Scope,
  recordId: string,
  before: {phone?: string | null; email?: string | null},
): Promise<void> {
  const contact = await contactOf(scope, recordId);
  if (!contact) return;
  const {phone = contact.phone, email = contact.email} = before;
  const old = textAddressesOf(scope, {phone, email, stopped: false});
  const fresh = textAddressesOf(scope, {...contact, stopped: false});
  const changed = TEXT_CHANNELS.filter(channel => old[channel]?.toLowerCase() !== fresh[channel]?.toLowerCase());
  if (changed.length === 0) return;
  const misdirected = changed.filter(channel => old[channel]);
  if (misdirected.length > 0) await renewLink(scope, contact.id, ({verified}) => !verified);
  if (changed.some(channel => fresh[channel])) await scope.updateRow('contacts', contact.id, {stopped: false});
  await scope.emit({type: 'contact_changed', recordId, misdirected});
}
