import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

type Props = TextProps & {name: keyof typeof glyphs};

/** The library's own component would pull all of react-native-web into the first page. global.css loads the font. */
export function Glyph({name, style, ...rest}: Props): ReactElement {
  return (
    <Text {...rest} style={[styles.glyph, style]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({glyph: {fontFamily: 'Feather', fontWeight: '400', userSelect: 'none'}});
