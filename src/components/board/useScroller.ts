import {useMemo} from 'react';
import type {ScrollViewProps} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useViewport} from '#components/ui/useViewport';
import type {Scroller} from './DragList';

const EDGE = 32;
const FASTEST = 16;

/** Lets a drag follow and move a scroll view. Spread `props` on that view. */
export function useScroller(axis: 'x' | 'y' = 'y'): {
  scroller: Scroller;
  props: ScrollViewProps;
  scrollTo: (to: number) => void;
} {
  const {viewport, props} = useViewport();
  const offset = useSharedValue(0);
  return useMemo(() => {
    const scrollTo = (to: number): void => props.ref.current?.scrollTo({[axis]: Math.max(0, to), animated: false});
    function nudge(pointer: number): void {
      const box = viewport.frame();
      if (!box) return;
      const [start, end] = axis === 'x' ? [box.left, box.right] : [box.top, box.bottom];
      const beyond = Math.min(0, pointer - start - EDGE) + Math.max(0, pointer - end + EDGE);
      const step = Math.max(-FASTEST, Math.min(beyond / 3, FASTEST));
      if (step !== 0) scrollTo(offset.value + step);
    }
    const onScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) => {
      offset.set(nativeEvent.contentOffset[axis]);
      props.onScroll();
    };
    return {scrollTo, scroller: {...viewport, offset, nudge}, props: {...props, onScroll}};
  }, [axis, offset, viewport, props]);
}
