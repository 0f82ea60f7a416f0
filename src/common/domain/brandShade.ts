import {clampChroma, formatHex, modeOklch, modeRgb, useMode as addMode} from 'culori/fn';

addMode(modeRgb);
const toOklch = addMode(modeOklch);

/** Keeps a colour's hue and sets its OKLCH lightness, so that text is readable whatever colour a practice chose. */
export function brandShade(color: string, lightness: number, mostChroma: number): string {
  const {c = 0, h} = toOklch(color) ?? {};
  return formatHex(clampChroma({mode: 'oklch', l: lightness, c: Math.min(c, mostChroma), h}, 'oklch'));
}
