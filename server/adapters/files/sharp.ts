import sharp from 'sharp';

// Only what cameras and scanners write is parsed. An SVG, for one, is a program of sorts.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif', 'Tiff'].map(name => `VipsForeignLoad${name}Buffer`),
});
sharp.cache(false);
sharp.concurrency(1);

const SVG_LOADER = {operation: ['VipsForeignLoadSvgBuffer']};

/** For an admin's logo only, and never for a patient's file. Drawn from memory, an SVG can load no other file or address. */
export async function drawSvg(file: Buffer, side: number): Promise<Buffer> {
  sharp.unblock(SVG_LOADER);
  try {
    const picture = sharp(file, {limitInputPixels: false}).timeout({seconds: 20});
    return await picture.resize(side, side, {fit: 'inside'}).png({compressionLevel: 1}).toBuffer();
  } finally {
    sharp.block(SVG_LOADER);
  }
}

export {sharp};
