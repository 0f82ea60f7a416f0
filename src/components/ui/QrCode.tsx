import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {encode} from 'uqr';
import {useTheme} from '#common/theme';

interface Props {
  value: string;
  /** What scanning it does. */
  label: string;
  size?: number;
}

export function QrCode({value, label, size = 200}: Props): ReactElement {
  const {colors, radius} = useTheme();
  const {modules, path} = useMemo(() => {
    const code = encode(value, {ecc: 'M', border: 4});
    const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return {modules: code.size, path: squares.join('')};
  }, [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{width: size, height: size, borderRadius: radius.control, overflow: 'hidden'}}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill={colors.paper} />
        <Path d={path} fill={colors.ink} />
      </Svg>
    </View>
  );
}
