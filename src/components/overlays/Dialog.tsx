import type {ReactElement} from 'react';
import {Overlays} from './Overlays';
import {Sheet, type SheetProps} from './Sheet';

export function Dialog(sheet: SheetProps): ReactElement {
  // A dialog covers the app's own toasts and questions, so it shows them itself.
  return <Sheet {...sheet} above={<Overlays nested />} />;
}
