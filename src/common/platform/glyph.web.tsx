import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

type Props = TextProps & {name: keyof typeof glyphs; size: number; color: string};

/** The library's own component would pull all of react-native-web into the first page. global.css loads the font. */
export function Glyph({name, size, color, style, ...rest}: Props): ReactElement {
  return (
    <Text
      {...rest}
      style={[{fontFamily: 'Feather', fontSize: size, fontWeight: '400', color, userSelect: 'none'}, style]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
