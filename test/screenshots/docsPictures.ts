import {mkdirSync} from 'node:fs';
import sharp from 'sharp';
import {CATALOGUE} from '#test/support/catalogue';
import type {Camera} from './camera';

const scene = (name: string) => CATALOGUE.find(entry => entry.name === name);
const inline = (picture: Buffer) => `data:image/png;base64,${picture.toString('base64')}`;

async function save(name: string, picture: Buffer, width: number) {
  const path = `docs/pictures/${name}.png`;
  await sharp(picture).resize({width}).png({palette: true, dither: 0, effort: 10}).toFile(path);
  console.log(path);
}

async function sideBySide({browser}: Camera, phone: Buffer, desk: Buffer) {
  const page = await browser.newPage({viewport: {width: 1612, height: 760}, deviceScaleFactor: 2});
  await page.setContent(`<body style="margin:0;height:760px;display:flex;gap:32px;align-items:center;justify-content:center">
    <img src="${inline(phone)}" style="height:720px;border:10px solid #1c2733;border-radius:40px">
    <img src="${inline(desk)}" style="width:1170px;border:10px solid #1c2733;border-radius:18px">`);
  return page.screenshot({omitBackground: true});
}

/** The few pictures that the docs show. */
export async function drawDocsPictures(camera: Camera) {
  mkdirSync('docs/pictures', {recursive: true});
  const desk = {viewport: {width: 1440, height: 860}, deviceScaleFactor: 2};
  const wait = await (
    await camera.at('phone', {viewport: {width: 390, height: 796}, deviceScaleFactor: 2})
  )(scene('MyWait-usual'));
  const board = await (await camera.at('desk', desk))(scene('Board-usual'));
  await save('overview', await sideBySide(camera, wait, board), 1800);
  await save('board', board, 1600);
  await save('board-de', await (await camera.at('desk', {...desk, language: 'de'}))(scene('Board-usual')), 1600);
}
