import {useEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {create} from 'zustand';

/** A new array whenever a bar comes, goes or changes its size. */
export const useBottomBars = create<{bars: View[]}>(() => ({bars: []}));

const noteLayout = (): void => useBottomBars.setState(({bars}) => ({bars: [...bars]}));

/** Controls at the foot of a screen, which a toast must not cover. */
export function BottomBar(props: ViewProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    const own = view.current;
    if (!own) return;
    useBottomBars.setState(({bars}) => ({bars: [...bars, own]}));
    return () => useBottomBars.setState(({bars}) => ({bars: bars.filter(bar => bar !== own)}));
  }, []);
  return <View {...props} ref={view} onLayout={noteLayout} />;
}
