export interface Pixels {
  /** RGBA. */
  data: Buffer;
  width: number;
  height: number;
}

const LIGHT = 225;
const DARK = 80;
/** A pixel below this opacity is ground, not logo. */
const CLEAR = 64;
/** This much of the outline is a part of the logo, such as its lettering, and no stray highlight. */
const NOTICEABLE_SHARE = 0.15;

const DARK_GROUND = '#1C2733';
/** Both white and black keep a contrast of 4.5 on it. */
const MIDDLE_GROUND = '#767676';

const isInk = ({data}: Pixels, pixel: number): boolean => data.readUInt8(pixel * 4 + 3) >= CLEAR;

const lightness = ({data}: Pixels, pixel: number): number =>
  0.3 * data.readUInt8(pixel * 4) + 0.59 * data.readUInt8(pixel * 4 + 1) + 0.11 * data.readUInt8(pixel * 4 + 2);

const indexesOf = ({width, height}: Pixels): number[] => Array.from({length: width * height}, (_, pixel) => pixel);

/** Nothing but clear ground, or nothing but white paper. */
export function isBlank(pixels: Pixels): boolean {
  const all = indexesOf(pixels);
  return (
    all.every(pixel => !isInk(pixels, pixel)) ||
    all.every(pixel => isInk(pixels, pixel) && lightness(pixels, pixel) > 245)
  );
}

/** The ground that a logo needs in place of our white one. It goes by the outline, since only that touches the ground. */
export function groundFor(pixels: Pixels): string | null {
  const {width, height} = pixels;
  const touchesGround = (pixel: number): boolean =>
    [pixel - 1, pixel + 1, pixel - width, pixel + width].some(
      other => other >= 0 && other < width * height && !isInk(pixels, other),
    );
  const outline = indexesOf(pixels)
    .filter(pixel => isInk(pixels, pixel) && touchesGround(pixel))
    .map(pixel => lightness(pixels, pixel));
  const has = (isMeant: (shade: number) => boolean): boolean =>
    outline.filter(isMeant).length > NOTICEABLE_SHARE * outline.length;
  if (!has(shade => shade >= LIGHT)) return null;
  return has(shade => shade <= DARK) ? MIDDLE_GROUND : DARK_GROUND;
}
