import {Readable} from 'node:stream';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import type {OpenList} from '#server/core/feature';

const ITEMS_AT_ONCE = 1000;

type List = Required<OpenList<unknown>>;
type Shape = (part: {items: unknown[]}) => unknown;

export const isOpenList = (answer: unknown): answer is List => Symbol.asyncIterator in Object(Object(answer).rest);

async function* partsOf({items, rest}: List): AsyncGenerator<unknown[]> {
  yield items.splice(0);
  yield* rest;
}

async function* textOf(list: List, shape: Shape): AsyncGenerator<string> {
  let comma = '';
  yield '{"items":[';
  for await (const part of partsOf(list)) {
    while (part.length > 0) {
      await letOthersRun();
      const shaped = shape({items: part.splice(0, ITEMS_AT_ONCE)}) as {items: unknown[]};
      yield comma + JSON.stringify(shaped.items).slice(1, -1);
      comma = ',';
    }
  }
  yield ']}';
}

/** Goes on only as fast as the caller reads. A failure on the way cuts the connection, so no part passes for the whole. */
export const streamOf = (list: List, shape: Shape): Readable => Readable.from(textOf(list, shape), {objectMode: false});
