import {randomUUID} from 'node:crypto';
import type {Card, CARD_KINDS, CardKind, CardType, Trigger} from '#common/contract/cards';
import {iso, RETENTION, type Day, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {found} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import {inBackups, keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {linkedRecords} from '../contacts/access';

/** Where a booking was, as far as its patient has been told. */
export interface FormerPlace {
  start: Instant;
  queueId: string;
  leftAt: Instant;
}

type Content = Pick<Card, 'text' | 'at' | 'preset' | 'minutes' | 'bookingId' | 'requestKind' | 'sentAt' | 'answer'> & {
  /** Of an answered request, since its link asks for it. */
  birthDate?: Day;
  movedFrom?: FormerPlace;
  /** It was sent as `hold`, while nobody was being called. */
  sentOnHold?: boolean;
};

declare module '#server/db/tables' {
  interface Tables {
    cards: {
      id: string;
      practiceId: string;
      /** Null where its record has no device. It is kept all the same, and says whether a mail or SMS still holds. */
      deviceRef: string | null;
      type: CardType;
      kind: CardKind;
      trigger: Trigger | null;
      refId: string | null;
      /** The ticket that it came with. */
      ticketId: string | null;
      content: Sealed<Content> | null;
      rev: number;
      createdAt: Instant;
      expiresAt: Instant;
    };
  }
}

// They end with the appointment, a day before their booking does.
inBackups('cards', 'also if it refers to a booking');

const cardExpiry = keptFor(RETENTION);

export type NewCard = {[Type in CardType]: {type: Type; kind: (typeof CARD_KINDS)[Type][number]}}[CardType] & {
  deviceRef: string | null;
  trigger?: Trigger;
  refId?: string;
  ticketId?: string;
  content?: Content;
  /** 24 hours unless given; a booking's cards live until its slot ends. */
  expiresAt?: Instant;
};

/** Tells a patient, with or without a device. The notifier picks push, mail or SMS for the record in `refId`. */
export async function addCard(
  scope: Scope,
  {content, expiresAt = cardExpiry(scope.now), ...card}: NewCard,
): Promise<string> {
  const id = randomUUID();
  const sealed = content ? scope.seal(id, 'content', content) : null;
  await scope.insertRow('cards', {id, content: sealed, rev: scope.rev, createdAt: scope.now, expiresAt, ...card});
  await scope.emit({type: 'card_added', cardId: id});
  return id;
}

/** `invitee` tells a family's invitations to one form apart. Unlike `person`, it never leaves the server. */
export type OpenCard = Omit<Row<'cards'>, 'content'> & Content & Pick<Card, 'person'> & {invitee?: string};

/** Brings a stored card up to date with the ticket, booking or form that it is about. Undefined hides the card. */
export type CardReader = (scope: Scope, card: OpenCard) => Promise<OpenCard | undefined>;

export const openCard = (scope: Scope, row: Row<'cards'>): OpenCard => ({...row, ...scope.open(row, 'content')});

async function readCard(scope: Scope, stored: OpenCard, readers: readonly CardReader[]): Promise<OpenCard | undefined> {
  let card: OpenCard | undefined = stored;
  for (const read of readers) card &&= await read(scope, card);
  return card;
}

/** Undefined once it is gone, or its reason is. */
export async function currentCard(
  scope: Scope,
  id: string,
  readers: readonly CardReader[],
): Promise<OpenCard | undefined> {
  const row = await scope.findRow('cards', id);
  return row && readCard(scope, openCard(scope, row), readers);
}

/** A device's own, and those about the records that it has by a link, oldest first. Cached, because they are read again whenever the queue moves. */
export const storedCards = cached(async (scope, deviceRef: string) => {
  const rows = await scope.rowsWhere('cards', 'deviceRef', deviceRef);
  const linked = await linkedRecords(scope, deviceRef);
  for (const [recordId, access] of linked) {
    // The title of a form that came with a ticket may tell the reason for the visit.
    for (const column of access === 'limited' ? (['refId'] as const) : (['refId', 'ticketId'] as const)) {
      const cards = await scope.rowsWhere('cards', column, recordId);
      rows.push(...cards.filter(card => !rows.some(({id}) => id === card.id)));
    }
  }
  return rows
    .sort((a, b) => a.rev - b.rev || (a.id < b.id ? -1 : 1))
    .map(row => {
      const card = openCard(scope, row);
      if (!card.answer || linked.get(row.refId ?? '') !== 'limited') return card;
      // Such a device learns how the request was settled, and nothing that anybody wrote.
      return {...card, text: undefined, answer: {...card.answer, reasonPreset: null, message: null}};
    });
});

/** Of all devices, as they were stored. */
export const cardsOfKind = cached(async (scope, kind: CardKind) =>
  (await scope.rowsWhere('cards', 'kind', kind)).map(row => openCard(scope, row)),
);

/** Cards that would say the same, such as two invitations of one person to one form, have the same subject. */
const subjectOf = ({id, type, kind, refId, invitee = ''}: OpenCard): string =>
  refId && (type === 'form' || (type === 'notice' && kind !== 'broadcast')) ? `${kind}/${refId}/${invitee}` : id;

/** Those whose reason still holds, each subject once, oldest first. */
export async function listCards(scope: Scope, deviceRef: string, readers: readonly CardReader[]): Promise<Card[]> {
  const bySubject = new Map<string, OpenCard>();
  for (const stored of await storedCards(scope, deviceRef)) {
    const card = await readCard(scope, stored, readers);
    if (!card) continue;
    bySubject.delete(subjectOf(card));
    bySubject.set(subjectOf(card), card);
  }
  const linked = await linkedRecords(scope, deviceRef);
  const mayReadName = (card: OpenCard): boolean =>
    card.deviceRef === deviceRef || linked.get(card.ticketId ?? card.refId ?? '') === 'verified';
  return [...bySubject.values()].map(card => ({
    ...card,
    person: mayReadName(card) ? card.person : undefined,
    trigger: card.trigger ?? undefined,
    refId: card.refId ?? undefined,
    createdAt: iso(card.createdAt),
    expiresAt: iso(card.expiresAt),
  }));
}

/** With the earlier cards on its subject, which would otherwise show in its place. Those of a family's others stay. */
export async function dismissCard(
  scope: Scope,
  deviceRef: string,
  id: string,
  readers: readonly CardReader[],
): Promise<void> {
  const cards = await storedCards(scope, deviceRef);
  const card = found(cards.find(each => each.id === id));
  const inviteeOf = async (one: OpenCard): Promise<string | undefined> =>
    (await readCard(scope, one, readers))?.invitee;
  const invitee = await inviteeOf(card);
  const ids: string[] = [];
  for (const other of cards.filter(each => subjectOf(each) === subjectOf(card))) {
    if ([undefined, invitee].includes(await inviteeOf(other))) ids.push(other.id);
  }
  await scope.delete('cards').where('id', 'in', ids).execute();
  await scope.emit({type: 'card_dismissed', kind: card.kind, refId: card.refId});
}

export async function withdrawCardsAbout(scope: Scope, deviceRef: string, refId: string): Promise<void> {
  await scope.delete('cards').where('deviceRef', '=', deviceRef).where('refId', '=', refId).execute();
}

/** With or without a device. What has not gone out about them never will. */
export async function withdrawCardsOfKinds(scope: Scope, refId: string, kinds: readonly CardKind[]): Promise<void> {
  await scope.delete('cards').where('refId', '=', refId).where('kind', 'in', kinds).execute();
}
