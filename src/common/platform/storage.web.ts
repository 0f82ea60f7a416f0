import type {Store} from './types';

// A browser that blocks storage throws on the mere access, which then rejects the call instead of stopping the page.
const storeIn = (area: 'localStorage' | 'sessionStorage'): Store => ({
  getItem: async key => window[area].getItem(key),
  setItem: async (key, value) => window[area].setItem(key, value),
  removeItem: async key => window[area].removeItem(key),
  getAllKeys: async () => Object.keys(window[area]),
});

export const storage: Store = storeIn('localStorage');

/** Ends with the tab. */
export const sessionStorage: Store = storeIn('sessionStorage');
