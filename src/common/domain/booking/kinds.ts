export const KIND_COLORS = ['blue', 'teal', 'green', 'yellow', 'orange', 'red', 'purple', 'grey'] as const;
export type KindColor = (typeof KIND_COLORS)[number];

export const KIND_LIMITS = {kinds: 40, name: 60, hint: 200, minutes: 480} as const;

export const unusedColor = (kinds: readonly {color: string}[]): KindColor =>
  KIND_COLORS.find(color => kinds.every(kind => kind.color !== color)) ?? 'grey';

/** Where patients can book the kind themselves. */
export const onlineQueueIds = (
  {online, queueIds}: {online: boolean; queueIds: readonly string[]},
  queues: readonly {id: string; access: string}[],
): string[] => queueIds.filter(id => online && queues.some(queue => queue.id === id && queue.access !== 'internal'));
