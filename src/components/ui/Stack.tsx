import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {space, type Space} from '#common/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that is left in its row or column. */
  grow?: boolean;
}

export function Stack({gap = 'l', align, grow, style, ...rest}: Props): ReactElement {
  return <View style={[{gap: space[gap], alignItems: align}, grow && {flex: 1}, style]} {...rest} />;
}
