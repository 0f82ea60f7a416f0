import type {Sharp} from 'sharp';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {sharp} from './sharp';
import {UnusableFile} from './unusableFile';

async function open(file: Buffer): Promise<Sharp> {
  const {width, height, compression} = await sharp(file, {limitInputPixels: false}).metadata();
  if (width * height > FILE_LIMITS.megapixels * 1e6) throw new UnusableFile('photo_too_many_pixels');
  if (compression !== 'hevc') return sharp(file, {autoOrient: true, failOn: 'error'});
  // sharp reads the header of an iPhone's HEIC, but has no decoder for it.
  const {pixels, ...size} = await (await import('./heic')).decodeHeic(file);
  return sharp(pixels, {raw: {...size, channels: 3}});
}

/** An upright sRGB JPEG without any metadata, so without a location. */
export async function cleanPhoto(file: Buffer): Promise<{bytes: Buffer; pages: number}> {
  const photo = (await open(file))
    .resize(FILE_LIMITS.photoSide, FILE_LIMITS.photoSide, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .toColourspace('srgb');
  return {bytes: await photo.jpeg({quality: 82}).toBuffer(), pages: 1};
}
