import {useMemo, useRef, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';

/** What a scroll view shows. */
export interface Viewport {
  /** Where it is in the window. */
  frame: () => Record<'left' | 'right' | 'top' | 'bottom', number> | undefined;
  /** Tells when it has scrolled, or it or its content has changed size. Returns the way to stop. */
  subscribe: (listener: () => void) => () => void;
}

export interface ViewportProps extends Pick<ScrollViewProps, 'scrollEventThrottle'> {
  ref: RefObject<ScrollView | null>;
  onScroll: () => void;
  onLayout: () => void;
  onContentSizeChange: () => void;
}

/** Lets a list follow the scroll view around it. Spread `props` on that view. */
export function useViewport(): {viewport: Viewport; props: ViewportProps} {
  const ref = useRef<ScrollView>(null);
  return useMemo(() => {
    const listeners = new Set<() => void>();
    const tell = (): void => listeners.forEach(listener => listener());
    return {
      viewport: {
        frame: () => ref.current?.getNativeScrollRef?.()?.getBoundingClientRect?.(),
        subscribe(listener) {
          listeners.add(listener);
          return () => void listeners.delete(listener);
        },
      },
      props: {ref, onScroll: tell, onLayout: tell, onContentSizeChange: tell, scrollEventThrottle: 1},
    };
  }, []);
}
