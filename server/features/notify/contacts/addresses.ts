import type {Scope} from '#server/db/scope';
import {renewLink} from './access';
import {contactOf, mobileOf} from './contacts';

/**
 * Call it after writing a record's phone or email address, with what was there before. An address that is replaced
 * may have been a stranger's, so the link that went there is withdrawn.
 */
export async function addressChanged(
  scope: Scope,
  recordId: string,
  before: {phone?: string | null; email?: string | null},
): Promise<void> {
  const now = await contactOf(scope, recordId);
  if (!now) return;
  const {phone = now.phone, email = now.email} = before;
  const changes = [
    [mobileOf(scope, phone), now.mobile],
    [email, now.email],
  ].filter(([old, fresh]) => fresh && fresh !== old);
  if (changes.length === 0) return;
  if (changes.some(([old]) => old)) await renewLink(scope, now.id, ({verified}) => !verified);
  await scope.updateRow('contacts', now.id, {stopped: false});
  await scope.emit({type: 'contact_changed', recordId});
}
