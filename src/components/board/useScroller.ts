import {useMemo, useRef} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {Scroller} from './DragList';

const EDGE = 32;
const FASTEST = 16;

/** Lets a drag follow and move a scroll view. Spread `props` on that view. */
export function useScroller(axis: 'x' | 'y' = 'y'): {
  scroller: Scroller;
  props: ScrollViewProps;
  scrollTo: (to: number) => void;
} {
  const view = useRef<ScrollView>(null);
  const offset = useSharedValue(0);
  return useMemo(() => {
    const frame: Scroller['frame'] = () => view.current?.getNativeScrollRef()?.getBoundingClientRect();
    const scrollTo = (to: number): void => view.current?.scrollTo({[axis]: Math.max(0, to), animated: false});
    function nudge(pointer: number): void {
      const box = frame();
      if (!box) return;
      const [start, end] = axis === 'x' ? [box.left, box.right] : [box.top, box.bottom];
      const beyond = Math.min(0, pointer - start - EDGE) + Math.max(0, pointer - end + EDGE);
      const step = Math.max(-FASTEST, Math.min(beyond / 3, FASTEST));
      if (step !== 0) scrollTo(offset.value + step);
    }
    const onScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) => offset.set(nativeEvent.contentOffset[axis]);
    return {scrollTo, scroller: {offset, frame, nudge}, props: {ref: view, onScroll, scrollEventThrottle: 1}};
  }, [axis, offset]);
}
