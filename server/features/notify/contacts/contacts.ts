import type {Language} from '#common/domain/languages';
import type {TextChannel} from '#common/domain/notifications/channels';
import {personalLink, type RecordKind} from '#common/domain/practice/personalLink';
import type {Day, Instant} from '#common/domain/time';
import {hashOfToken, newLinkToken} from '#server/adapters/crypto/linkToken';
import {found} from '#server/core/refusal';
import type {NewRow} from '#server/db/practiceQueries';
import type {Scope} from '#server/db/scope';
import {FACTS_OF} from './records';
import type {ContactRow} from './tables';
import './tables';

declare module '#server/core/events' {
  interface Events {
    /** A record got a phone number or an email address, or a new link to send there. */
    contact_changed: {
      recordId: string;
      /** The channels whose former address may have been a stranger's. */
      misdirected?: TextChannel[];
    };
  }
}

/** All the ways to one record's patient. */
export interface Contact {
  /** The same for a booking and the ticket of its check-in: the booking's id. */
  id: string;
  recordId: string;
  kind: RecordKind;
  phone: string | null;
  email: string | null;
  birthDate: Day | null;
  language: Language;
  stopped: boolean;
  /** That made the record. */
  ownDeviceRef: string | null;
  /** The record's own device first, then those that opened its link. */
  deviceRefs: string[];
  token: ContactRow['token'];
  wrongDates: Day[];
  expiresAt: Instant;
}

export interface NewContact {
  /** The record holds it. */
  phone?: string | null;
  email?: string | null;
  language: Language;
}

export function newToken(scope: Scope, id: string): Pick<ContactRow, 'token' | 'tokenHash' | 'wrongDates'> {
  const token = newLinkToken();
  return {token: scope.seal(id, 'token', token), tokenHash: hashOfToken(token), wrongDates: null};
}

export function newContactRow(scope: Scope, kind: RecordKind, id: string, given: NewContact): NewRow<'contacts'> {
  const email = given.email ? scope.seal(id, 'email', given.email) : null;
  return {id, kind, [`${kind}Id`]: id, ...newToken(scope, id), email, language: given.language};
}

/** Call it right after inserting the record. */
export async function addContact(scope: Scope, kind: RecordKind, id: string, given: NewContact): Promise<void> {
  await scope.insertRow('contacts', newContactRow(scope, kind, id, given));
  if (given.phone || given.email) await scope.emit({type: 'contact_changed', recordId: id});
}

export const shareContactWithCheckIn = (scope: Scope, bookingId: string, ticketId: string | null): Promise<void> =>
  scope.updateRow('contacts', bookingId, {checkInId: ticketId});

export const contactRowOf = async (scope: Scope, recordId: string): Promise<ContactRow | undefined> =>
  (await scope.findRow('contacts', recordId)) ?? (await scope.rowsWhere('contacts', 'checkInId', recordId))[0];

/** Undefined once the record is gone. */
export async function contactOf(scope: Scope, recordId: string): Promise<Contact | undefined> {
  const row = await contactRowOf(scope, recordId);
  const kind = row?.id === recordId ? row.kind : 'ticket';
  const facts = row && (await FACTS_OF[kind](scope, recordId));
  if (!row || !facts) return undefined;
  const linked = (await scope.allRows('linkedDevices')).filter(({contactId}) => contactId === row.id);
  return {
    id: row.id,
    recordId,
    kind,
    phone: facts.phone,
    email: scope.open(row, 'email'),
    birthDate: facts.birthDate,
    language: facts.language ?? row.language,
    stopped: row.stopped,
    ownDeviceRef: facts.deviceRef,
    deviceRefs: [...new Set([facts, ...linked].flatMap(({deviceRef}) => deviceRef ?? []))],
    token: row.token,
    wrongDates: scope.open(row, 'wrongDates') ?? [],
    expiresAt: facts.expiresAt,
  };
}

export const linkOf = (scope: Scope, publicUrl: string, contact: Pick<Contact, 'id' | 'token'>): string =>
  personalLink(publicUrl, scope.practice.code, scope.open(contact, 'token'));

export async function linkToRecord(scope: Scope, publicUrl: string, recordId: string): Promise<string> {
  return linkOf(scope, publicUrl, found(await contactRowOf(scope, recordId)));
}

export async function contactOfToken(scope: Scope, token: string): Promise<Contact | undefined> {
  const [row] = await scope.rowsWhere('contacts', 'tokenHash', hashOfToken(token.toUpperCase()));
  return row && contactOf(scope, row.id);
}
