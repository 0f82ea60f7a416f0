import {PixelRatio, Platform, type TextStyle} from 'react-native';

export type Density = 'patient' | 'staff' | 'tv';

export const space = {none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48} as const;
export type Space = keyof typeof space;

export const radius = {control: 8, card: 12, round: 999} as const;

export type TextVariant = 'hero' | 'title' | 'heading' | 'subheading' | 'body' | 'label' | 'small';

const LARGE_TEXT = 22;

/** Type that follows the reader's text size. Phones scale it themselves; a browser needs rem. */
export function font(size: number, lineHeight: number, fontWeight: TextStyle['fontWeight'] = '400'): TextStyle {
  const letterSpacing = size >= LARGE_TEXT ? -size / 60 : 0;
  if (Platform.OS !== 'web') return {fontSize: size, lineHeight, fontWeight, letterSpacing};
  const scaled = `${size / 16}rem`;
  // Large type stops growing where one word would no longer fit the screen.
  const fontSize = size >= LARGE_TEXT ? `min(${scaled}, max(${size}px, 1.25rem, ${size / 2.4}vw))` : scaled;
  return {fontSize, lineHeight: String(lineHeight / size), fontWeight, letterSpacing} as unknown as TextStyle;
}

/** A width that grows with the reader's text size, for what must hold a date or a code. */
export const textWidth = (width: number): number =>
  Platform.OS === 'web' ? (`${width / 16}rem` as unknown as number) : width * PixelRatio.getFontScale();

export interface Scale {
  type: Record<TextVariant | 'input', TextStyle>;
  size: {
    /** The least height of a button or field; `small` of a small button, `row` of a list's row. */
    control: number;
    small: number;
    row: number;
    icon: number;
    /** Inside a card. */
    padding: number;
    /** The widest that a page's content gets. */
    page: number;
  };
}

const touch = Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches;

export const SCALES: Record<Density, Scale> = {
  patient: {
    type: {
      hero: font(64, 68, '700'),
      title: font(30, 36, '700'),
      heading: font(22, 28, '700'),
      subheading: font(19, 26, '600'),
      body: font(18, 26),
      label: font(18, 26, '600'),
      small: font(16, 22),
      input: font(18, 26),
    },
    size: {control: 56, small: 44, row: 64, icon: 22, padding: space.l, page: 560},
  },
  staff: {
    type: {
      hero: font(36, 42, '700'),
      title: font(22, 28, '700'),
      heading: font(17, 24, '700'),
      subheading: font(15, 22, '600'),
      body: font(14, 20),
      label: font(14, 20, '600'),
      small: font(13, 18),
      // Safari zooms into a field whose text is smaller than 16.
      input: touch ? font(16, 22) : font(14, 20),
    },
    size: touch
      ? {control: 48, small: 44, row: 48, icon: 18, padding: space.l, page: 760}
      : {control: 36, small: 28, row: 36, icon: 16, padding: space.l, page: 760},
  },
  tv: {
    type: {
      hero: font(120, 128, '700'),
      title: font(64, 72, '700'),
      heading: font(44, 52, '700'),
      subheading: font(36, 44, '600'),
      body: font(32, 42),
      label: font(32, 42, '600'),
      small: font(24, 32),
      input: font(32, 42),
    },
    size: {control: 72, small: 56, row: 88, icon: 36, padding: space.xxl, page: 1200},
  },
};
