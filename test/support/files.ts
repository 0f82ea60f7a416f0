import {readFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

/** What a photo's metadata says, and nothing that is stored may. */
export const CAMERA = 'Kanarienkamera';

/** As a phone that is held upright stores it: lying on its side, with a tag that says so, and its location. Red is on top. */
export async function phonePhoto(width = 400, height = 300) {
  const red = {create: {width: width / 2, height, channels: 3, background: 'red'}} as const;
  return sharp({create: {width, height, channels: 3, background: 'blue'}})
    .composite([{input: red, left: 0, top: 0}])
    .withMetadata({orientation: 6})
    .withExifMerge({IFD0: {Make: CAMERA}, IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1'}})
    .jpeg()
    .toBuffer();
}

/** The same, written by libheif in an iPhone's layout: a grid of HEVC tiles, with a turn. */
export const heicPhoto = () => readFileSync('test/fixtures/photo.heic');

export async function lookAt(photo: Buffer) {
  const {format, width, height, exif, xmp} = await sharp(photo).metadata();
  const [red, , blue] = await sharp(photo)
    .extract({left: width - 20, top: 20, width: 1, height: 1})
    .raw()
    .toBuffer();
  return {format, width, height, hasMetadata: Boolean(exif ?? xmp), isRedOnTop: red > 200 && blue < 50};
}

export function pdfOf(
  pages: string[],
  options: PDFKit.PDFDocumentOptions = {},
  draw?: (pdf: PDFKit.PDFDocument) => unknown,
) {
  const pdf = new PdfDocument({autoFirstPage: false, compress: false, ...options});
  for (const text of pages) pdf.addPage().text(text);
  draw?.(pdf);
  pdf.end();
  return buffer(pdf);
}

export const SIGNATURE = {
  strokes: [
    [40, 160, 90, 40, 130, 170, 200, 60, 260, 150],
    [300, 120, 520, 110],
  ],
};
