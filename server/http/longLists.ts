import {setImmediate as letOthersRun} from 'node:timers/promises';

const ITEMS_AT_ONCE = 2000;

interface List {
  items: unknown[];
}

export function isLongList(answer: unknown): answer is List {
  const {items, ...rest} = (answer ?? {}) as Partial<List>;
  return Array.isArray(items) && items.length > ITEMS_AT_ONCE && Object.keys(rest).length === 0;
}

/** The answer as JSON. A year's slots take too long to check and write in one go while other requests wait. */
export async function writeInParts({items}: List, shape: (part: List) => unknown): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (let first = 0; first < items.length; first += ITEMS_AT_ONCE) {
    if (first > 0) await letOthersRun();
    const shaped = shape({items: items.slice(first, first + ITEMS_AT_ONCE)}) as List;
    parts.push(Buffer.from((first > 0 ? ',' : '{"items":[') + JSON.stringify(shaped.items).slice(1, -1)));
  }
  return Buffer.concat([...parts, Buffer.from(']}')]);
}
