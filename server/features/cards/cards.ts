import {randomUUID} from 'node:crypto';
import type {Card, CARD_KINDS, CardKind, CardType, Trigger} from '../../../src/common/contract/cards';
import {iso, RETENTION, type Instant} from '../../../src/common/domain/time';
import type {Sealed} from '../../adapters/crypto/seal';
import type {Scope} from '../../core/scope';

type Content = Pick<Card, 'text' | 'at' | 'preset' | 'minutes'>;

declare module '../../adapters/database/tables' {
  interface Tables {
    cards: {
      id: string;
      practiceId: string;
      deviceRef: string;
      type: CardType;
      kind: CardKind;
      trigger: Trigger | null;
      refId: string | null;
      content: Sealed<Content> | null;
      rev: number;
      createdAt: Instant;
      expiresAt: Instant;
    };
  }
}

export type NewCard = {[Type in CardType]: {type: Type; kind: (typeof CARD_KINDS)[Type][number]}}[CardType] & {
  deviceRef: string;
  trigger?: Trigger;
  refId?: string;
  content?: Content;
  /** 24 hours unless given; a booking's cards live until its slot ends. */
  expiresAt?: Instant;
};

/** The card is also pushed where the device can be reached. */
export async function addCard(
  scope: Scope,
  {content, expiresAt = scope.now + RETENTION, ...card}: NewCard,
): Promise<string> {
  const id = randomUUID();
  const sealed = content ? scope.seal(id, 'content', content) : null;
  await scope.insertRow('cards', {...card, id, content: sealed, rev: scope.rev, createdAt: scope.now, expiresAt});
  await scope.emit({type: 'card_added', cardId: id});
  return id;
}

export async function listCards(scope: Scope, deviceRef: string): Promise<Card[]> {
  const rows = await scope.rowsOfDevice('cards', deviceRef);
  rows.sort((a, b) => a.rev - b.rev || (a.id < b.id ? -1 : 1));
  return rows.map(row => ({
    ...row,
    ...scope.open(row, 'content'),
    trigger: row.trigger ?? undefined,
    refId: row.refId ?? undefined,
    createdAt: iso(row.createdAt),
    expiresAt: iso(row.expiresAt),
  }));
}

export async function withdrawCardsAbout(scope: Scope, deviceRef: string, refId: string): Promise<void> {
  await scope
    .onlyFor(deviceRef)
    .delete('cards')
    .where('deviceRef', '=', deviceRef)
    .where('refId', '=', refId)
    .execute();
}
