import type {ReactElement} from 'react';
import {Overlays} from './Overlays';
import {Sheet, type SheetProps} from './Sheet';

export function Dialog({visible = true, ...sheet}: SheetProps & {visible?: boolean}): ReactElement | null {
  // A dialog covers the app's own toasts and questions, so it shows them itself.
  return visible ? <Sheet {...sheet} above={<Overlays nested />} /> : null;
}
