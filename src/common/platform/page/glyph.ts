export {Feather as Glyph, type FeatherIconName as GlyphName} from '@react-native-vector-icons/feather/static';
