import {startTransition, useEffect, useState} from 'react';

/**
 * A long list's first `step` items, then that many more in each frame, so that a press never waits for all of them.
 * Once the list has been whole, it stays so.
 */
export function useInSlices<Item>(items: readonly Item[], step: number): readonly Item[] {
  const [most, setMost] = useState(items.length <= step ? Infinity : step);
  const {length} = items;
  useEffect(() => {
    if (most === Infinity) return undefined;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setMost(most + step < length ? most + step : Infinity)),
    );
    return () => cancelAnimationFrame(frame);
  }, [most, step, length]);
  return most === Infinity ? items : items.slice(0, most);
}
