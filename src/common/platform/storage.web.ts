import type {Store} from './types';

// A browser that blocks storage throws on the mere access, which then rejects the call instead of stopping the page.
export const storage: Store = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export function onStoredElsewhere(listener: (key: string | null) => void): void {
  window.addEventListener('storage', ({key}) => listener(key));
}
