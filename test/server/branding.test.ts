import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';
import {scratchFolder} from '#test/support/scratchFolder';

const plain = (width: number, height: number, background: string) =>
  sharp({create: {width, height, channels: 4, background}});

/** Red on the left, blue on the right. */
const halves = async (width: number, height: number) =>
  plain(width, height, 'red').composite([
    {
      input: await plain(width / 2, height, 'blue')
        .png()
        .toBuffer(),
      gravity: 'east',
    },
  ]);

async function practice() {
  const server = await testServer();
  const {admin, code} = await server.createPractice();
  const upload = (file: Buffer, query = '') => admin.request('PUT', `/practice/logo${query}`, file);
  async function served() {
    const {body, headers} = await server.nobody.request('GET', (await server.nobody.get(`/practices/${code}`)).logoUrl);
    const {data, info} = await sharp(body).ensureAlpha().raw().toBuffer({resolveWithObject: true});
    return {
      bytes: body,
      headers,
      size: [info.width, info.height],
      first: [...data.subarray(0, 4)],
      last: [...data.subarray(-4)],
    };
  }
  return {server, admin, upload, served};
}

const hue = ([red, , blue]: number[]) => (red > 150 && blue < 100 ? 'red' : blue > 120 && red < 100 ? 'blue' : 'other');

test('a 12-megapixel photo is turned upright, made small and stripped of its metadata', async () => {
  const {upload, served} = await practice();
  const photo = await (
    await halves(4000, 3000)
  )
    .withMetadata({orientation: 6})
    .withExifMerge({IFD0: {Artist: 'Dr. Geheim'}})
    .jpeg()
    .toBuffer();
  expect(photo.includes('Dr. Geheim')).toBe(true);
  await upload(photo);
  const logo = await served();
  expect([logo.size, hue(logo.first), hue(logo.last)]).toEqual([[288, 384], 'red', 'blue']);
  expect(logo.bytes.includes('Geheim')).toBe(false);
  expect((await sharp(logo.bytes).metadata()).exif).toBeUndefined();
  expect(logo.headers.get('content-type')).toBe('image/png');

  await upload(photo, '?crop=0,60,100,40');
  const cropped = await served();
  expect([cropped.size, hue(cropped.first), hue(cropped.last)]).toEqual([[384, 205], 'blue', 'blue']);
});

test('a transparent PNG, a CMYK JPEG and a WebP keep their look', async () => {
  const {upload, served} = await practice();
  await upload(await plain(50, 50, '#ff000080').png().toBuffer());
  expect((await served()).first[3]).toBe(128);
  await upload(await plain(50, 50, 'red').removeAlpha().toColourspace('cmyk').jpeg().toBuffer());
  expect(hue((await served()).first)).toBe('red');
  await upload(await plain(50, 50, 'blue').webp().toBuffer(), '?crop=100,100,500,0');
  expect(hue((await served()).first)).toBe('blue');
});

test('every way of saving one picture gives the same logo', async () => {
  const {upload, served} = await practice();
  const original = await (await halves(600, 400)).png().toBuffer();
  const ways: Record<string, (picture: sharp.Sharp) => sharp.Sharp> = {
    progressive: picture => picture.jpeg({progressive: true}),
    upsideDown: picture => picture.rotate(180).withMetadata({orientation: 3}).jpeg(),
    mirrored: picture => picture.flop().withMetadata({orientation: 2}).jpeg(),
    sixteenBits: picture => picture.toColourspace('rgb16').png(),
    palette: picture => picture.png({palette: true, progressive: true}),
    gif: picture => picture.gif(),
    avif: picture => picture.avif({effort: 0}),
    printersTiff: picture => picture.removeAlpha().toColourspace('cmyk').tiff({compression: 'lzw'}),
    onAWhitePage: picture => picture.extend({top: 300, bottom: 900, left: 500, right: 200, background: 'white'}),
    onAClearPage: picture => picture.extend({top: 300, bottom: 900, left: 500, right: 200, background: '#0000'}),
  };
  for (const [way, save] of Object.entries(ways)) {
    expect([way, (await upload(await save(sharp(original)).toBuffer())).status]).toEqual([way, 200]);
    const {size, first, last} = await served();
    expect([way, size, hue(first), hue(last)]).toEqual([way, [384, 256], 'red', 'blue']);
  }
});

test('a white logo on nothing gets a dark ground, and a black one stays as it is', async () => {
  const {upload, served} = await practice();
  async function corners(color: string) {
    const input = await plain(20, 20, color).png().toBuffer();
    const dots = plain(40, 40, '#0000').composite(['northeast', 'southwest'].map(gravity => ({input, gravity})));
    await upload(await dots.png().toBuffer());
    const {first, bytes} = await served();
    return [first, (await sharp(bytes).stats()).channels[0].max];
  }
  expect(await corners('white')).toEqual([[28, 39, 51, 255], 255]);
  expect(await corners('black')).toEqual([[0, 0, 0, 0], 0]);
});

const svg = (inner: string) =>
  Buffer.from(`\uFEFF<!-- Logo --><svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 10">${inner}</svg>`);

test('an SVG is drawn large, keeps its shape, and gets the ground that its lettering needs', async () => {
  const {upload, served} = await practice();
  async function logoOf(mark: string, lettering: string) {
    await upload(
      svg(
        `<rect width="10" height="10" fill="${mark}"/><rect x="14" y="3" width="26" height="4" fill="${lettering}"/>`,
      ),
    );
    const {size, last} = await served();
    return [size, last];
  }
  expect(await logoOf('red', 'black')).toEqual([
    [384, 96],
    [0, 0, 0, 0],
  ]);
  expect(await logoOf('#e33', 'white')).toEqual([
    [408, 120],
    [28, 39, 51, 255],
  ]);
  expect(await logoOf('black', 'white')).toEqual([
    [408, 120],
    [118, 118, 118, 255],
  ]);
});

test('an SVG reads no file of the server', async () => {
  const {upload} = await practice();
  const path = join(scratchFolder(), 'red.png');
  await plain(9, 9, 'red').png().toFile(path);
  const {body} = await upload(svg(`<image href="file://${path}" width="40" height="10"/>`));
  expect(body.code).toBe('logo_blank');
});

test('what cannot be a logo is refused with its cause, and the old logo stays', async () => {
  const {upload, served} = await practice();
  const good = await (await halves(400, 400)).png().toBuffer();
  await upload(good);
  const refusal = async (file: Buffer) => upload(file).then(({status, body}) => `${status} ${body.code}`);
  expect(
    await refusal(Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  ).toBe('400 logo_blank');
  expect(await refusal(await plain(50, 50, '#0000').png().toBuffer())).toBe('400 logo_blank');
  expect(await refusal(await plain(50, 50, 'white').jpeg().toBuffer())).toBe('400 logo_blank');
  expect(await refusal(Buffer.from('<svg><rect'))).toBe('400 logo_svg');
  expect(await refusal(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'))).toBe('400 logo_heic');
  expect(await refusal(Buffer.from('%PDF-1.7'))).toBe('400 logo_no_picture');
  expect(await refusal(Buffer.alloc(0))).toBe('400 logo_no_picture');
  expect(await refusal(good.subarray(0, 200))).toBe('400 logo_no_picture');
  expect(await refusal(await plain(7100, 7100, 'red').png({compressionLevel: 1}).toBuffer())).toBe(
    '413 logo_too_many_pixels',
  );
  expect(await refusal(readFileSync('test/fixtures/50-megapixels.avif'))).toBe('413 logo_too_many_pixels');
  expect(await refusal(Buffer.alloc(10 * 1024 * 1024 + 1))).toBe('413 too_large');
  expect((await served()).size).toEqual([384, 384]);
});

test('a removed logo is no longer served, and colours are read as typed', async () => {
  const {server, admin, upload} = await practice();
  const {logoUrl} = (await upload(await plain(9, 9, 'red').png().toBuffer())).body;
  await server.nobody.get(logoUrl);
  await admin.delete('/practice/logo');
  expect((await server.nobody.request('GET', logoUrl)).status).toBe(404);
  for (const primaryColor of ['#0a7', '00AA77']) {
    expect(await admin.patch('/practice', {primaryColor})).toMatchObject({primaryColor: '#00AA77', logoUrl: null});
  }
});
