import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {space, type Space} from '#common/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

export function Row({gap = 's', align = 'center', justify, wrap, grow, style, ...rest}: Props): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    rowGap: space[gap],
    columnGap: space[gap],
    alignItems: align,
    justifyContent: justify,
    maxWidth: '100%',
  };
  return <View style={[layout, grow && {flex: 1}, style]} {...rest} />;
}
