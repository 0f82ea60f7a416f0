interface Card {
  id: string;
  type: string;
  kind: string;
  refId?: string;
  at?: string;
}

interface Ticket {
  id: string;
  state: string;
  presence: string;
}

function isCurrent({type, kind, refId}: Card, ticket: Ticket | null): boolean {
  if (kind === 'leave_now')
    return ticket?.state === 'waiting' && ticket.presence === 'home' && (refId ?? ticket.id) === ticket.id;
  if (kind === 'moved_queue') return ticket !== null && (refId ?? ticket.id) === ticket.id;
  // News of an earlier ticket would read as news of this one.
  return type !== 'notice' || !ticket || !refId || refId === ticket.id;
}

/** Newest first. A reminder that came twice shows once, with the ids of both. */
export function cardsToShow<C extends Card>(
  oldestFirst: readonly C[],
  ticket: Ticket | null,
): {card: C; ids: string[]}[] {
  const shown = new Map<string, {card: C; ids: string[]}>();
  for (const card of oldestFirst.filter(one => isCurrent(one, ticket)).reverse()) {
    const key = card.type === 'reminder' ? `${card.kind} ${card.at}` : card.id;
    const same = shown.get(key) ?? {card, ids: []};
    same.ids.push(card.id);
    shown.set(key, same);
  }
  return [...shown.values()];
}
