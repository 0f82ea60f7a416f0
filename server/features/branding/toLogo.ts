import sharp, {type Region} from 'sharp';
import {brandingProblems} from '../../../src/common/contract/branding';
import {LIMITS} from '../../../src/common/domain/limits';
import {Refusal} from '../../core/refusal';

const SIDE = 384;

// An SVG is a program of sorts, so it is not even parsed.
sharp.block({operation: ['VipsForeignLoadSvg']});
sharp.cache(false);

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

/** A small, upright sRGB PNG, with nothing left of the file that it came from. */
export async function toLogo(file: Buffer, crop: string | undefined): Promise<Buffer> {
  try {
    const {autoOrient: upright} = await sharp(file, {limitInputPixels: false}).metadata();
    if (upright.width * upright.height > LIMITS.logoPixels) throw new Refusal(brandingProblems.logo_too_many_pixels);
    const picture = sharp(file, {autoOrient: true, failOn: 'error'}).timeout({seconds: 20});
    return await (crop ? picture.extract(regionOf(crop, upright)) : picture)
      .resize(SIDE, SIDE, {fit: 'inside', withoutEnlargement: true})
      .toColourspace('srgb')
      .png()
      .toBuffer();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      file.subarray(0, 4096).includes('<svg') ? brandingProblems.logo_svg : brandingProblems.logo_no_picture,
    );
  }
}
