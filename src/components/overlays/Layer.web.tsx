import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import {createPortal} from 'react-dom';
import {wasLastPressAKey} from '#common/platform/input/presses.web';
import {useTheme} from '#common/theme';
import type {LayerProps} from './Layer';

/** Marked by hand, since older browsers throw on the selector `:modal`. */
function showModal(dialog: HTMLDialogElement): void {
  dialog.toggleAttribute('data-modal', true);
  dialog.showModal();
}

/** Opens it anew as modal. That moves the focus to whatever has `autofocus`, so the focused element gets it. */
function makeModal(dialog: HTMLDialogElement): void {
  if (dialog.contains(document.activeElement)) document.activeElement?.setAttribute('autofocus', '');
  dialog.open = false;
  showModal(dialog);
}

/**
 * React hears no events while it takes a dialog away, so a row is told afterwards that keys are for it. Not after a
 * click: no ring shows the focus then.
 */
function giveFocusBack(opener: HTMLElement | null): void {
  opener?.focus({preventScroll: true});
  if (!wasLastPressAKey()) return;
  queueMicrotask(() => {
    if (document.activeElement === opener) opener?.dispatchEvent(new FocusEvent('focusin', {bubbles: true}));
  });
}

/**
 * A modal dialog has the whole page styled and painted again, which takes long under a full board. So the dialog is
 * shown first, and turns modal one frame later. Returns the way to close it.
 */
function present(dialog: HTMLDialogElement): () => void {
  const opener = document.activeElement as HTMLElement | null;
  // Only a modal dialog can lie over another.
  if (document.querySelector('dialog[open][data-modal]')) {
    showModal(dialog);
  } else {
    dialog.open = true;
    requestAnimationFrame(() => setTimeout(() => dialog.open && makeModal(dialog)));
  }
  return () => {
    dialog.close();
    giveFocusBack(opener);
  };
}

/** The browser's own dialog: it makes the page behind it inert, and closes on Android's back button. */
export function Layer({label, onClose, onPressOutside, dimmed, children}: LayerProps): ReactElement {
  const {colors} = useTheme();
  const dialog = useRef<HTMLDialogElement>(null);
  // The content comes once the dialog is open: before that, `autoFocus` would do nothing.
  const [open, setOpen] = useState(false);

  useLayoutEffect(() => {
    if (!dialog.current) return undefined;
    const close = present(dialog.current);
    setOpen(dialog.current.open);
    return close;
  }, []);

  useEffect(() => {
    const focused = document.activeElement;
    if (focused === dialog.current || !dialog.current?.contains(focused))
      dialog.current?.querySelector<HTMLElement>('[tabindex="0"]')?.focus();
  }, [open]);

  const askToClose = (event: SyntheticEvent): void => {
    // React passes a nested dialog's events through this one too.
    if ((event.target as HTMLElement).closest('dialog') !== dialog.current) return;
    event.preventDefault();
    event.stopPropagation();
    onClose();
  };

  return createPortal(
    <dialog
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={label}
      style={{background: dimmed ? colors.scrim : 'none'}}
      onKeyDownCapture={(event: KeyboardEvent) => event.key === 'Escape' && askToClose(event)}
      onCancel={event => event.target === dialog.current && askToClose(event)}
      onClose={event => {
        // A second press on Android's back button cannot be refused, but the caller decides when this closes.
        if (event.target === dialog.current && !dialog.current.open) dialog.current.showModal();
      }}
      onClick={event => {
        event.stopPropagation();
        if (event.target === dialog.current) onPressOutside?.();
      }}
    >
      {open && children}
    </dialog>,
    document.body,
  );
}
