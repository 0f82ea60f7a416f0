import type {Store} from '../types';

// A browser that blocks storage throws on the mere access, which then rejects the call instead of stopping the page.
export const storeOver = (area: () => Storage): Store => ({
  getItem: async key => area().getItem(key),
  setItem: async (key, value) => area().setItem(key, value),
  removeItem: async key => area().removeItem(key),
  getAllKeys: async () => Object.keys(area()),
});

export const storage: Store = storeOver(() => localStorage);

export const hasTabs: boolean = true;

export function onStoredElsewhere(listener: (key: string | null) => void): void {
  window.addEventListener('storage', ({key}) => listener(key));
  // A page that Back takes out of the browser's cache has heard nothing meanwhile.
  window.addEventListener('pageshow', ({persisted}) => {
    if (persisted) for (const key of Object.keys(localStorage)) listener(key);
  });
}
