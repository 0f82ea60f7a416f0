import {useState, type ReactElement} from 'react';
import {Text} from '#components/ui/Text';

const SMALL_LINE_HEIGHT = 18;

/** How much the reader has enlarged text. A browser does not say, so the returned element must be drawn to measure it. */
export function useTextScale(): [scale: number, probe: ReactElement] {
  const [scale, setScale] = useState(1);
  return [
    scale,
    <Text
      key="probe"
      aria-hidden
      variant="small"
      style={{position: 'absolute', opacity: 0}}
      onLayout={({nativeEvent}) => setScale(Math.max(1, nativeEvent.layout.height / SMALL_LINE_HEIGHT))}
    >
      {'\u00a0'}
    </Text>,
  ];
}
