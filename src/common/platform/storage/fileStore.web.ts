import type {FileStore} from '../types';

const open = (): Promise<Cache> => caches.open('files');

/** localStorage holds a few megabytes at most. Nothing is ever fetched from these addresses. */
export const fileStore: FileStore = {
  put: async (id, bytes) => (await open()).put(`/${id}`, new Response(bytes)),
  get: async id => (await (await open()).match(`/${id}`))?.arrayBuffer(),
  async keepOnly(isWanted) {
    const cache = await open();
    for (const entry of await cache.keys())
      if (!isWanted(new URL(entry.url).pathname.slice(1))) await cache.delete(entry);
  },
};
