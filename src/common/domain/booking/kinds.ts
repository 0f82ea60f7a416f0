export const KIND_COLORS = ['blue', 'teal', 'green', 'yellow', 'orange', 'red', 'purple', 'grey'] as const;
export type KindColor = (typeof KIND_COLORS)[number];

export const KIND_LIMITS = {kinds: 40, name: 60, hint: 200, minutes: 480} as const;
