// Only the conversions: culori's registry of colour spaces would add its CSS parser to the patient's first page.
import {convertOklabToRgb, convertRgbToOklab, parseHex, serializeHex, type Rgb} from 'culori/fn';

const HALVINGS = 13;

const fitsScreen = ({r, g, b}: Rgb): boolean => [r, g, b].every(channel => channel >= 0 && channel <= 1);

/** Keeps a colour's hue and sets its OKLCH lightness, so that text is readable whatever colour a practice chose. */
export function brandShade(hex: string, lightness: number, mostChroma: number): string {
  const {a, b} = convertRgbToOklab(parseHex(hex) ?? {r: 0, g: 0, b: 0});
  const shade = (share: number): Rgb => convertOklabToRgb({l: lightness, a: a * share, b: b * share});
  // As much of its chroma as a screen can show at this lightness.
  let [fits, tooMuch] = [0, Math.min(1, mostChroma / Math.hypot(a, b))];
  for (let step = 0; step < HALVINGS; step++) {
    const share = (fits + tooMuch) / 2;
    if (fitsScreen(shade(share))) fits = share;
    else tooMuch = share;
  }
  return serializeHex(shade(fits));
}
