import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme, type Tone} from '#common/theme';
import {Icon, type IconName} from './Icon';

interface Props {
  name: IconName;
  tone?: Tone | 'brand';
  large?: boolean;
}

/** An icon on a tinted square, to lead a row, a card or an empty state. */
export function IconTile({name, tone = 'brand', large}: Props): ReactElement {
  const {colors, size, radius} = useTheme();
  const icon = Math.round(size.icon * (large ? 1.4 : 1));
  const backgroundColor = tone === 'brand' ? colors.brandTint : colors[tone].tint;
  const borderRadius = large ? radius.round : radius.control;
  return (
    <View
      style={{
        width: icon * 2,
        height: icon * 2,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={icon} color={tone} />
    </View>
  );
}
