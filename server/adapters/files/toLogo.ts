import type {Region, Sharp} from 'sharp';
import {LIMITS} from '#common/domain/limits';
import {sharp} from './sharp';

type LogoFault = 'logo_heic' | 'logo_svg' | 'logo_no_picture' | 'logo_too_many_pixels';
export type Logo = {png: Buffer} | {fault: LogoFault};

const SIDE = 384;
const SIDE_BEFORE_TRIM = 2048;
const LEAST_TO_TRIM = 3;
const NEARLY_WHITE = 235;
const DARK_GROUND = '#1C2733';
const DARK_MARGIN = 24;

const atMost = (side: number, picture: Sharp): Sharp =>
  picture.resize(side, side, {fit: 'inside', withoutEnlargement: true});

/** At least one pixel, and never outside the picture. */
function regionOf(crop: string, picture: {width: number; height: number}): Region {
  const [left = 0, top = 0, width = 0, height = 0] = crop.split(',').map(percent => Number(percent) / 100);
  const span = (start: number, length: number, whole: number): [number, number] => {
    const first = Math.min(Math.round(start * whole), whole - 1);
    return [first, Math.max(1, Math.min(Math.round(length * whole), whole - first))];
  };
  const [[x, across], [y, down]] = [span(left, width, picture.width), span(top, height, picture.height)];
  return {left: x, top: y, width: across, height: down};
}

/** A logo saved as a whole page would be a speck in its frame. */
async function withoutMargins(picture: Sharp): Promise<Sharp> {
  const {data, info} = await picture.ensureAlpha().raw().toBuffer({resolveWithObject: true});
  const [red = 0, green = 0, blue = 0, opacity] = data;
  const hasMargin = opacity === 0 || Math.min(red, green, blue) >= NEARLY_WHITE;
  const copy = sharp(data, {raw: {width: info.width, height: info.height, channels: info.channels}});
  return hasMargin && Math.min(info.width, info.height) >= LEAST_TO_TRIM ? copy.trim() : copy;
}

/** A white logo that was made for a dark website would vanish on our white frame and on paper. */
async function visibleOnWhite(png: Buffer): Promise<Buffer> {
  const {isOpaque, channels} = await sharp(png).stats();
  if (isOpaque || channels.at(-1)?.max === 0) return png;
  const onWhite = await sharp(png).flatten({background: 'white'}).raw().toBuffer();
  if (onWhite.some(shade => shade < NEARLY_WHITE)) return png;
  return sharp(png)
    .resize(SIDE - 2 * DARK_MARGIN, SIDE - 2 * DARK_MARGIN, {fit: 'contain', background: DARK_GROUND})
    .extend({top: DARK_MARGIN, right: DARK_MARGIN, bottom: DARK_MARGIN, left: DARK_MARGIN, background: DARK_GROUND})
    .flatten({background: DARK_GROUND})
    .toBuffer();
}

function whyUnreadable(file: Buffer): LogoFault {
  const start = file.toString('latin1', 0, 4096);
  if (/^.{4}ftyphe[iv]/s.test(start)) return 'logo_heic';
  return start.includes('<svg') ? 'logo_svg' : 'logo_no_picture';
}

/** A small, upright sRGB PNG, with nothing left of the file that it came from. */
export async function toLogo(file: Buffer, crop: string | undefined): Promise<Logo> {
  try {
    const {autoOrient: upright} = await sharp(file, {limitInputPixels: false}).metadata();
    if (upright.width * upright.height > LIMITS.logoPixels) return {fault: 'logo_too_many_pixels'};
    const picture = sharp(file, {autoOrient: true, failOn: 'error'}).toColourspace('srgb').timeout({seconds: 20});
    const chosen = crop
      ? picture.extract(regionOf(crop, upright))
      : await withoutMargins(atMost(SIDE_BEFORE_TRIM, picture));
    return {png: await visibleOnWhite(await atMost(SIDE, chosen).png().toBuffer())};
  } catch {
    return {fault: whyUnreadable(file)};
  }
}
