/** Phones have no keyboard to speak of, so only the browser's twin does anything. */

/** `key` is a `KeyboardEvent.key` with letters in lower case, such as `n`, `Shift+ArrowUp` or `Ctrl+z`. True if it was used. */
export type ShortcutHandler = (key: string) => boolean;

export const useShortcuts: (handle: ShortcutHandler) => void = () => {};

export const focusById: (id: string) => void = () => {};

/** Nothing has the focus, as after the element that had it was removed. */
export const isFocusLost = (): boolean => false;
