/** The two programs that share a folder, by their GDT names. */
export interface Partners {
  ownName: string;
  softwareName: string;
}

export const GDT_CHARSETS = ['cp437', 'cp1252', 'utf8', 'ascii'] as const;
export type GdtCharset = (typeof GDT_CHARSETS)[number];

export const LARGEST_GDT_FILE = 256 * 1024;

/** `.GDT`, or a counter. */
export const hasGdtEnding = (fileName: string): boolean => /\.(gdt|\d{3})$/i.test(fileName);

const bare = (name: string): string => name.replace(/[\s_-]/g, '').toUpperCase();

export const isSameGdtName = (one: string, other: string): boolean => bare(one) === bare(other);

/** Field 8315, once its line is whole. Zero bytes are those of UTF-16. */
const receiverOf = (content: string): string | undefined =>
  /^\s*\d{3}8315(.*)[\r\n]/m.exec(content.replaceAll('\0', ''))?.[1]?.trim() || undefined;

/** The receiver that the file names decides. Without one its own name does, which is receiver and then sender. */
export function addresseeOf(fileName: string, content: string, partners: Partners): 'us' | 'other' | 'unclear' {
  const {ownName, softwareName} = partners;
  const stem = bare(fileName.replace(/\.\w+$/, ''));
  const receiver = receiverOf(content);
  if (!receiver) return stem.startsWith(bare(ownName)) ? 'us' : 'other';
  if (isSameGdtName(receiver, ownName)) return 'us';
  return stem === bare(ownName) || stem === bare(ownName + softwareName) ? 'unclear' : 'other';
}

const COUNTER_VALUES = 1000;

/** Counts on from the files that are still there, so that they are read in order. Undefined if no number is free. */
export function nextFileName({ownName, softwareName}: Partners, taken: readonly string[]): string | undefined {
  const present = new Set(taken.map(name => name.toUpperCase()));
  const names = Array.from(
    {length: COUNTER_VALUES},
    (_, count) => `${softwareName}${ownName}.${String(count).padStart(3, '0')}`,
  );
  const isFree = names.map(name => !present.has(name.toUpperCase()));
  return names[isFree.lastIndexOf(false) + 1] ?? names[isFree.indexOf(true)];
}
