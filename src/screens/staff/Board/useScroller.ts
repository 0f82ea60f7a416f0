import {useMemo, useRef} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {Scroller} from '#components/board/DragList';

const EDGE = 32;
const FASTEST = 16;

/** Lets a drag follow and move a scroll view. Spread `props` on that view. */
export function useScroller(): {scroller: Scroller; props: ScrollViewProps} {
  const view = useRef<ScrollView>(null);
  const offset = useSharedValue(0);
  return useMemo(() => {
    const frame: Scroller['frame'] = () => view.current?.getNativeScrollRef()?.getBoundingClientRect();
    function nudge(pointerY: number): void {
      const box = frame();
      if (!box) return;
      const beyond = Math.min(0, pointerY - box.top - EDGE) + Math.max(0, pointerY - box.bottom + EDGE);
      const step = Math.max(-FASTEST, Math.min(beyond / 3, FASTEST));
      if (step !== 0) view.current?.scrollTo({y: Math.max(0, offset.value + step), animated: false});
    }
    const onScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) => offset.set(nativeEvent.contentOffset.y);
    return {scroller: {offset, frame, nudge}, props: {ref: view, onScroll, scrollEventThrottle: 1}};
  }, [offset]);
}
