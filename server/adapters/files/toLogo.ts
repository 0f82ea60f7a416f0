import type {Region, Sharp} from 'sharp';
import {LIMITS} from '#common/domain/limits';
import {groundFor, isBlank} from './logoGround';
import {drawSvg, sharp} from './sharp';

type LogoFault = 'logo_blank' | 'logo_heic' | 'logo_svg' | 'logo_no_picture' | 'logo_too_many_pixels';
export type Logo = {png: Buffer} | {fault: LogoFault};

const SIDE = 384;
const SIDE_BEFORE_TRIM = 2048;
const LEAST_TO_TRIM = 3;
const NEARLY_WHITE = 235;
const MARGIN_SHARE = 0.12;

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

/** White lettering that was made for a dark website would vanish on our white frame and on paper. */
async function finished(picture: Sharp): Promise<Logo> {
  const png = await picture.png().toBuffer();
  const {data, info} = await sharp(png).ensureAlpha().raw().toBuffer({resolveWithObject: true});
  const pixels = {data, width: info.width, height: info.height};
  if (isBlank(pixels)) return {fault: 'logo_blank'};
  const background = groundFor(pixels);
  if (!background) return {png};
  const margin = Math.ceil(Math.min(info.width, info.height) * MARGIN_SHARE);
  const framed = sharp(png)
    .flatten({background})
    .extend({top: margin, right: margin, bottom: margin, left: margin, background});
  return {png: await framed.toBuffer()};
}

/** Drawing programs put long comments before the first tag. */
const isSvg = (file: Buffer): boolean => {
  const start = file.toString('utf8', 0, 64 * 1024);
  return /^\s*</.test(start) && start.includes('<svg');
};

function whyUnreadable(file: Buffer): LogoFault {
  if (/^.{4}ftyphe[iv]/s.test(file.toString('latin1', 0, 16))) return 'logo_heic';
  return isSvg(file) ? 'logo_svg' : 'logo_no_picture';
}

/** A small, upright sRGB PNG, with nothing left of the file that it came from. */
export async function toLogo(file: Buffer, crop: string | undefined): Promise<Logo> {
  try {
    const raster = isSvg(file) ? await drawSvg(file, SIDE_BEFORE_TRIM) : file;
    const {autoOrient: upright} = await sharp(raster, {limitInputPixels: false}).metadata();
    if (upright.width * upright.height > LIMITS.logoPixels) return {fault: 'logo_too_many_pixels'};
    const picture = sharp(raster, {autoOrient: true, failOn: 'error'}).toColourspace('srgb').timeout({seconds: 20});
    const chosen = crop
      ? picture.extract(regionOf(crop, upright))
      : await withoutMargins(atMost(SIDE_BEFORE_TRIM, picture));
    return await finished(atMost(SIDE, chosen));
  } catch {
    return {fault: whyUnreadable(file)};
  }
}
