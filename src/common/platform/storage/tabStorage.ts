import type {Store} from '../types';

const values = new Map<string, string>();

/** Outlives a reload, and goes with the browser's tab. A phone app is never reloaded, so memory does. */
export const tabStorage: Store = {
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  removeItem: async key => void values.delete(key),
  getAllKeys: async () => [...values.keys()],
};
