export const KIND_COLORS = ['blue', 'teal', 'green', 'yellow', 'orange', 'red', 'purple', 'grey'] as const;
export type KindColor = (typeof KIND_COLORS)[number];

export const KIND_LIMITS = {kinds: 40, name: 60, hint: 200, minutes: 480} as const;

export const unusedColor = (kinds: readonly {color: string}[]): KindColor =>
  KIND_COLORS.find(color => kinds.every(kind => kind.color !== color)) ?? 'grey';
