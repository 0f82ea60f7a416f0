// What a read and a write note about a table. A view or memo is stale when it shares a mark with a write.

/** Few enough that the marks of any write fit into one NOTIFY, and that a mark identifies nobody. */
const DEVICE_GROUPS = 64;
const EVERY_GROUP = 'all';

const groupOf = (deviceRef: string): number => parseInt(deviceRef.slice(0, 2), 16) % DEVICE_GROUPS;

export const readMarks = (table: string, deviceRef?: string): string[] =>
  deviceRef ? [`${table}/${groupOf(deviceRef)}`, `${table}/${EVERY_GROUP}`] : [table];

export const writeMarks = (table: string, deviceRef?: string): string[] => [
  table,
  `${table}/${deviceRef ? groupOf(deviceRef) : EVERY_GROUP}`,
];

export const isWholeTable = (mark: string): boolean => !mark.includes('/');
