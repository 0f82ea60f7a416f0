import {createContext, use, useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useColorScheme, useWindowDimensions, type TextStyle, type ViewStyle} from 'react-native';
import type {Direction} from '#common/domain/direction';
import {DEFAULT_BRAND_COLOR} from '#common/domain/practice/brandColor';
import {colorsFor, type Colors, type Scheme} from './colors';
import {radius, SCALES, space, type Density, type Scale} from './tokens';

export {type Colors, type Scheme, type Tone} from './colors';
export {font, radius, space, textWidth, type Density, type Space, type TextVariant} from './tokens';

export interface Theme extends Scale {
  scheme: Scheme;
  density: Density;
  direction: Direction;
  brandColor: string;
  colors: Colors;
  space: typeof space;
  radius: typeof radius;
  /** The ground, hairline and corners that cards share, and those that controls share. */
  boxes: Record<'card' | 'control', ViewStyle>;
}

function themeFor(scheme: Scheme, density: Density, brandColor: string, direction: Direction): Theme {
  const colors = colorsFor(scheme, brandColor);
  const box = {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline};
  const boxes = {card: {...box, borderRadius: radius.card}, control: {...box, borderRadius: radius.control}};
  return {scheme, density, direction, brandColor, colors, space, radius, boxes, ...SCALES[density]};
}

const ThemeContext = createContext<Theme | null>(null);
const PLAIN_THEME = themeFor('light', 'patient', DEFAULT_BRAND_COLOR, 'ltr');

interface Props {
  brandColor?: string | null;
  density?: Density;
  direction?: Direction;
  /** For previews. Otherwise the device decides. */
  scheme?: Scheme;
  children: ReactNode;
}

/** Can be nested: what is not set is inherited. */
export function ThemeProvider({children, ...own}: Props): ReactElement {
  const outer = use(ThemeContext);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = own.scheme ?? outer?.scheme ?? deviceScheme;
  const density = own.density ?? outer?.density ?? 'patient';
  const brandColor = own.brandColor ?? outer?.brandColor ?? DEFAULT_BRAND_COLOR;
  const direction = own.direction ?? outer?.direction ?? 'ltr';
  const theme = useMemo(
    () => themeFor(scheme, density, brandColor, direction),
    [scheme, density, brandColor, direction],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext) ?? PLAIN_THEME;

/** Makes a hook for a component's styles. They are built once for each theme, however many rows use them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  const stylesFor = (theme: Theme): Styles => {
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  };
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}

/** A style for each of a few values, built once. A browser takes much longer over a style that is written inline. */
export function styleByValue<Value>(build: (value: Value) => TextStyle): (value: Value) => TextStyle {
  const built = new Map<Value, TextStyle>();
  return value => {
    const style = built.get(value) ?? StyleSheet.create({style: build(value)}).style;
    built.set(value, style);
    return style;
  };
}

const WIDE_FROM = 768;

export function useLayout(): 'phone' | 'wide' {
  return useWindowDimensions().width >= WIDE_FROM ? 'wide' : 'phone';
}
