interface Card {
  id: string;
  type: string;
  kind: string;
  refId?: string;
  at?: string;
  bookingId?: string;
  person?: string;
}

interface Ticket {
  id: string;
  state: string;
  presence: string;
  bookedFor?: string | null;
}

function isCurrent({type, kind, refId, at, bookingId}: Card, ticket: Ticket | null): boolean {
  // The appointment gives its advice itself.
  if (bookingId) return false;
  if (kind === 'leave_now')
    return ticket?.state === 'waiting' && ticket.presence === 'home' && (refId ?? ticket.id) === ticket.id;
  // A reminder without a date came with a ticket, and is over with that visit.
  if (kind === 'moved_queue' || (type === 'reminder' && !at))
    return ticket !== null && (refId ?? ticket.id) === ticket.id;
  // News of an earlier ticket would read as news of this one.
  return type !== 'notice' || !ticket || !refId || refId === ticket.id;
}

/** Newest first. The reminders of one visit show as the fullest of them, with the ids of all. */
export function cardsToShow<C extends Card>(
  oldestFirst: readonly C[],
  ticket: Ticket | null,
): {card: C; ids: string[]}[] {
  const shown = new Map<string, {card: C; ids: string[]}>();
  for (const card of oldestFirst.filter(one => isCurrent(one, ticket)).reverse()) {
    const key = card.kind.startsWith('insurance_card')
      ? `${card.person} ${card.at ?? ticket?.bookedFor ?? 'now'}`
      : card.id;
    const same = shown.get(key) ?? {card, ids: []};
    if (same.card.kind === 'insurance_card' && card.kind !== 'insurance_card') same.card = card;
    same.ids.push(card.id);
    shown.set(key, same);
  }
  return [...shown.values()];
}
