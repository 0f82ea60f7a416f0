const listeners = new Set<() => void>();

/** Tells whenever a person touches the app, moves its pointer or types. Returns the way to stop. */
export function onActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** For the root view, which every touch reaches. */
export const noteTouch = (): void => listeners.forEach(listener => listener());
