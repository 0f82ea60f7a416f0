import type {PointerEvent, ReactElement} from 'react';
import type {PenSurfaceProps} from '../types';

const SURFACE = {flex: 1, minHeight: 0, touchAction: 'none', userSelect: 'none', cursor: 'crosshair'} as const;

function placeOf({clientX, clientY, currentTarget}: PointerEvent): [number, number] {
  const {left, top} = currentTarget.getBoundingClientRect();
  return [clientX - left, clientY - top];
}

export function PenSurface({onDown, onMove, onUp, children}: PenSurfaceProps): ReactElement {
  function begin(event: PointerEvent): void {
    if (!event.isPrimary || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    onDown(...placeOf(event));
  }
  return (
    <div
      style={SURFACE}
      onPointerDown={begin}
      onPointerMove={event => event.isPrimary && onMove(...placeOf(event))}
      onPointerUp={event => event.isPrimary && onUp()}
      onPointerCancel={onUp}
    >
      {children}
    </div>
  );
}
