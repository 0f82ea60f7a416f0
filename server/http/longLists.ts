import {setImmediate as letOthersRun} from 'node:timers/promises';

const ITEMS_AT_ONCE = 1000;

type Answer = Record<string, unknown>;

const longListsIn = (answer: unknown): [name: string, list: unknown[]][] =>
  Object.entries(answer ?? {}).filter(([, value]) => Array.isArray(value) && value.length > ITEMS_AT_ONCE);

export const isLongList = (answer: unknown): answer is Answer => longListsIn(answer).length > 0;

/** The answer as JSON. A year's slots take too long to check and write in one go while other requests wait. */
export async function writeInParts(answer: Answer, shape: (part: Answer) => unknown): Promise<Buffer> {
  const long = new Map(longListsIn(answer));
  const rest = {...answer, ...Object.fromEntries([...long.keys()].map(name => [name, []]))};
  const parts: Buffer[] = [];
  const write = (text: string): void => void parts.push(Buffer.from(text));
  for (const [name, value] of Object.entries(shape(rest) as Answer)) {
    if (value === undefined) continue;
    const list = long.get(name);
    write(`${parts.length > 0 ? ',' : '{'}${JSON.stringify(name)}:${list ? '[' : JSON.stringify(value)}`);
    if (!list) continue;
    for (let first = 0; first < list.length; first += ITEMS_AT_ONCE) {
      await letOthersRun();
      const shaped = shape({...rest, [name]: list.slice(first, first + ITEMS_AT_ONCE)}) as Answer;
      write((first > 0 ? ',' : '') + JSON.stringify(shaped[name]).slice(1, -1));
    }
    write(']');
  }
  write('}');
  return Buffer.concat(parts);
}
