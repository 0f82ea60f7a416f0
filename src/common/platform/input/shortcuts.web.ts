import {useEffect, useEffectEvent} from 'react';
import {isRepeatedKey} from './presses.web';
import type {ShortcutHandler} from './shortcuts';

function nameOf({key, ctrlKey, metaKey, shiftKey}: KeyboardEvent): string {
  // Shift is part of typing a character, and which ones need it depends on the keyboard.
  const name = key.length === 1 ? key.toLowerCase() : shiftKey ? `Shift+${key}` : key;
  return ctrlKey || metaKey ? `Ctrl+${name}` : name;
}

/** Hears keys that are typed into no field and no dialog. */
export function useShortcuts(handle: ShortcutHandler): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const typing = (event.target as Element).closest('input, textarea, select');
    if (typing || event.altKey || event.defaultPrevented || document.querySelector('dialog[open]')) return;
    // A key that is held down or struck twice must not reach the next patient.
    if (isRepeatedKey(event) && !event.key.startsWith('Arrow')) return;
    if (handle(nameOf(event))) event.preventDefault();
  });
  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}

const SETTLING_FRAMES = 6;

/** A long list draws its rows once they are scrolled to, and their true heights may push this one out of view again. */
function keepInView(element: HTMLElement, frames: number): void {
  element.scrollIntoView({block: 'nearest', inline: 'nearest'});
  if (frames > 0) requestAnimationFrame(() => document.activeElement === element && keepInView(element, frames - 1));
}

function focusOn(element: HTMLElement | null): void {
  element?.focus({preventScroll: true});
  if (element) keepInView(element, SETTLING_FRAMES);
}

/** A row that was out of view is drawn right after the key that asked for it, so a missing one gets a second try. */
export function focusById(id: string): void {
  const element = document.getElementById(id);
  if (element) focusOn(element);
  else queueMicrotask(() => focusOn(document.getElementById(id)));
}

export const isFocusLost = (): boolean => document.activeElement === document.body;
