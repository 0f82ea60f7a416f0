import {useImperativeHandle, useLayoutEffect, useRef, type ReactElement} from 'react';
import type {View} from 'react-native';
import {useTheme} from '#common/theme';
import {Icon, type IconName} from './Icon';
import type {TextColor} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read out, and shown under the pointer. */
  label: string;
  color?: TextColor;
  small?: boolean;
}

export function IconButton({icon, label, color = 'quiet', small, style, ref, ...rest}: Props): ReactElement {
  const {size, radius, density} = useTheme();
  const button = useRef<View>(null);
  useImperativeHandle(ref, () => button.current as View);
  // react-native-web passes no `title` on.
  useLayoutEffect(() => (button.current as Partial<HTMLElement> | null)?.setAttribute?.('title', label), [label]);
  const side = small || density === 'patient' ? size.small : size.control;
  return (
    <Touchable
      ref={button}
      aria-label={label}
      style={[
        {width: side, height: side, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center'},
        rest.disabled && {opacity: 0.4},
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
