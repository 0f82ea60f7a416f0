import {readColor} from '#common/domain/input/typed';
import {DEFAULT_BRAND_COLOR} from '#common/domain/practice/brandColor';
import {brandShade} from '#common/domain/practice/brandShade';

export type Scheme = 'light' | 'dark';
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

/** `text` reads on `tint`, on a card and on the ground. */
type Tones = Record<Tone, {text: string; tint: string; line: string}>;

const SHARED = {
  called: '#00703C',
  calledPressed: '#005A30',
  onCalled: '#FFFFFF',
  focus: '#FFDD00',
  /** QR codes and logos need white behind them in the dark too. */
  paper: '#FFFFFF',
  ink: '#000000',
};

const LIGHT = {
  ...SHARED,
  ground: '#F0F3F5',
  card: '#FFFFFF',
  text: '#1C2733',
  quiet: '#4C5B69',
  hairline: '#D5DCE2',
  /** The edge of a field or tick box: 3:1 against what is around it. */
  outline: '#738290',
  hover: '#E9EDF1',
  pressed: '#DDE3E9',
  scrim: 'rgba(17, 23, 29, 0.55)',
  danger: '#B3261E',
  dangerPressed: '#8C1D17',
  onDanger: '#FFFFFF',
  inverse: '#1C2733',
  onInverse: '#FFFFFF',
  neutral: {text: '#41505E', tint: '#E6EBEF', line: '#C5CED6'},
  info: {text: '#0B5394', tint: '#E6F0FA', line: '#B4D0EC'},
  success: {text: '#00632F', tint: '#E2F3E8', line: '#A9D6B9'},
  warning: {text: '#734A00', tint: '#FFF4D6', line: '#E8CB7B'},
  error: {text: '#A82219', tint: '#FDEBE9', line: '#F0B9B4'},
} satisfies Tones & Record<string, unknown>;

const DARK: typeof LIGHT = {
  ...SHARED,
  ground: '#11171D',
  card: '#1B242D',
  text: '#EDF1F4',
  quiet: '#A9B6C2',
  hairline: '#33404C',
  outline: '#7C8B99',
  hover: '#25303B',
  pressed: '#2F3C49',
  scrim: 'rgba(0, 0, 0, 0.7)',
  danger: '#FF9F96',
  dangerPressed: '#FFC0BA',
  onDanger: '#11171D',
  inverse: '#EDF1F4',
  onInverse: '#11171D',
  neutral: {text: '#C3CED8', tint: '#29343F', line: '#42505E'},
  info: {text: '#9CCBF7', tint: '#142C43', line: '#28507A'},
  success: {text: '#8BDBA8', tint: '#12301F', line: '#245C3B'},
  warning: {text: '#F5CF73', tint: '#352A0E', line: '#66511A'},
  error: {text: '#FFA9A1', tint: '#3D1B19', line: '#74332E'},
};

type BrandRole = 'brand' | 'brandPressed' | 'brandTint' | 'brandTintPressed' | 'brandLine';

/** Each role's OKLCH lightness, and the most chroma that it may have. */
const BRAND_SHADES: Record<Scheme, Record<BrandRole, [lightness: number, chroma: number]>> = {
  light: {
    brand: [0.48, 0.17],
    brandPressed: [0.4, 0.15],
    brandTint: [0.96, 0.03],
    brandTintPressed: [0.92, 0.045],
    brandLine: [0.85, 0.06],
  },
  dark: {
    brand: [0.78, 0.13],
    brandPressed: [0.85, 0.1],
    brandTint: [0.28, 0.045],
    brandTintPressed: [0.34, 0.055],
    brandLine: [0.42, 0.07],
  },
};

export type Colors = typeof LIGHT & Record<BrandRole | 'onBrand', string>;

export function colorsFor(scheme: Scheme, brandColor: string): Colors {
  const color = readColor(brandColor).value ?? DEFAULT_BRAND_COLOR;
  const shades = Object.entries(BRAND_SHADES[scheme]).map(([role, [l, chroma]]) => [
    role,
    brandShade(color, l, chroma),
  ]);
  return {
    ...(scheme === 'dark' ? DARK : LIGHT),
    ...(Object.fromEntries(shades) as Record<BrandRole, string>),
    onBrand: scheme === 'dark' ? DARK.ground : LIGHT.card,
  };
}
