import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector, GestureHandlerRootView, usePanGesture} from 'react-native-gesture-handler';
import type {PenSurfaceProps} from '../types';

/** A native gesture, since the scroll view around it would take a mere touch handler's touches away. */
export function PenSurface({onDown, onMove, onUp, children}: PenSurfaceProps): ReactElement {
  const pen = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: ({x, y}) => onDown(x, y),
    onUpdate: ({x, y}) => onMove(x, y),
    onFinalize: onUp,
  });
  return (
    <GestureHandlerRootView style={{flex: 1}}>
      <GestureDetector gesture={pen}>
        <View collapsable={false} style={{flex: 1}}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
