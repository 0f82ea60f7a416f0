import type {GestureResponderEvent} from 'react-native';
import {isSecondPress, type Press} from '#common/domain/input/secondPress';

let previous: Press | undefined;

/** Makes a `Pressable`'s handler deaf to the second half of a double press, wherever the first half fell. */
export function guardPress(
  onPress: () => void,
  control: Pick<Press, 'control' | 'repeats'>,
): (event?: GestureResponderEvent) => void {
  return event => {
    const touch = event?.nativeEvent;
    // A screen reader's press is no touch.
    if (touch?.timestamp === undefined) return onPress();
    const press = {...control, at: touch.timestamp, point: {x: touch.pageX, y: touch.pageY, byFinger: true}};
    const isSecond = isSecondPress(previous, press);
    previous = press;
    if (!isSecond) onPress();
  };
}
