import {useId, type ReactElement, type ReactNode, type Ref} from 'react';
import {Pressable, type PressableProps, type StyleProp, type View, type ViewStyle} from 'react-native';
import {guardPress} from '#common/platform/input/presses';
import {useTheme} from '#common/theme';
import {webProps, type KeyEvent} from './webProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onKeyDown'> {
  onPress: () => void;
  /** Made for pressing again and again, as a stepper is: a quick second press and a held key count. */
  repeats?: boolean;
  /** A browser's `data-` attributes. */
  dataSet?: object;
  onKeyDown?: (event: KeyEvent) => void;
  style?: StyleProp<ViewStyle>;
  /** The ground under the pointer and under a press; grey unless given. */
  feedback?: {hover: string; pressed: string};
  children?: ReactNode;
  ref?: Ref<View>;
}

/** react-native-web presses only buttons with the space bar. */
const TICKED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab', 'menuitem'];

/** The base of everything that can be pressed. A double press counts once. */
export function Touchable({
  role = 'button',
  onPress,
  repeats,
  dataSet,
  onKeyDown,
  style,
  feedback,
  ...rest
}: TouchableProps): ReactElement {
  const {colors} = useTheme();
  const control = useId();
  const {hover, pressed} = feedback ?? colors;
  const handleKey = (event: KeyEvent): void => {
    onKeyDown?.(event);
    // It also leaves Enter on a link to the browser, which knows only links with an address.
    const followsLink = event.key === 'Enter' && role === 'link' && !(rest as {href?: string}).href;
    const ticks = event.key === ' ' && TICKED_BY_SPACE.includes(role);
    if (rest.disabled || !(ticks || followsLink)) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={guardPress(onPress, {control, repeats})}
      {...webProps({onKeyDown: handleKey, dataSet: {...dataSet, press: repeats ? 'repeats' : 'once'}})}
      style={(state: {pressed: boolean; hovered?: boolean}) => [
        style,
        !rest.disabled && state.hovered && {backgroundColor: hover},
        state.pressed && {backgroundColor: pressed},
      ]}
      {...rest}
    />
  );
}
