import {useEffect, useState} from 'react';

export function startReadingAt(heading: HTMLElement | null): void {
  const surface = heading?.closest('main, [aria-modal]');
  // A field that took focus by itself keeps it.
  if (!heading || surface?.contains(document.activeElement)) return;
  heading.tabIndex = -1;
  heading.focus({preventScroll: true});
}

/** Remembers the opener while rendering: by the time of an effect, a field in the dialog may have taken focus. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) opener?.focus();
      }),
    [opener],
  );
}
