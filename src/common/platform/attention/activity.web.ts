function onAny(events: string[], listener: () => void): () => void {
  const listening = new AbortController();
  for (const name of events) addEventListener(name, listener, {capture: true, passive: true, signal: listening.signal});
  return () => listening.abort();
}

/** The events inside which a browser grants sound and a wake lock. An iPhone sends no click for a tap on plain text. */
export const onTap = (listener: () => void): (() => void) => onAny(['click', 'touchend', 'keydown'], listener);

export const onActivity = (listener: () => void): (() => void) =>
  onAny(['pointermove', 'pointerdown', 'keydown', 'wheel', 'click'], listener);

export const noteTouch = undefined;
