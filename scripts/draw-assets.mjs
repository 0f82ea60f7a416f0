// Remakes the apps' icons from web/public/icon.svg, and their sounds from the browser's notes.
// Run with: npx tsx scripts/draw-assets.mjs
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  CHIME_NOTES,
  NOTE_FADES_TO,
  NOTE_GAP_SECONDS,
  NOTE_SECONDS,
  NOTE_VOLUME,
} from '../src/common/platform/attention/chimes';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/WaitingRoom';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SAMPLES_A_SECOND = 22_050;

const icon = await readFile('web/public/icon.svg', 'utf8');
const square = icon.replace(/ rx=".*?"/, '');
const mark = viewBox => icon.replace(/<rect .*?>/, '').replace(/viewBox=".*?"/, `viewBox="${viewBox}"`);
const picture = (svg, size) => sharp(Buffer.from(svg), {density: 1200}).resize(size, size).png();

async function save(file, content) {
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(file, content);
}

function wav(notes) {
  const seconds = (notes.length - 1) * NOTE_GAP_SECONDS + NOTE_SECONDS;
  const samples = Int16Array.from({length: Math.ceil(seconds * SAMPLES_A_SECOND)}, (_, index) => {
    const levels = notes.map((hertz, position) => {
      const age = index / SAMPLES_A_SECOND - position * NOTE_GAP_SECONDS;
      const volume = NOTE_VOLUME * (NOTE_FADES_TO / NOTE_VOLUME) ** (age / NOTE_SECONDS);
      return age < 0 ? 0 : volume * Math.sin(2 * Math.PI * hertz * age);
    });
    // Twice as loud as in the browser: the phone may be in a pocket.
    return 2 * 32_767 * levels.reduce((sum, level) => sum + level);
  });
  const bytes = (Type, ...numbers) => Buffer.from(Type.from(numbers).buffer);
  const chunk = (name, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), bytes(Uint32Array, body.length), body]);
  };
  const monoPcm16 = [
    bytes(Uint16Array, 1, 1),
    bytes(Uint32Array, SAMPLES_A_SECOND, 2 * SAMPLES_A_SECOND),
    bytes(Uint16Array, 2, 16),
  ];
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', ...monoPcm16), chunk('data', Buffer.from(samples.buffer)));
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, picture(icon, 48 * scale));
  await save(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, picture(mark('-20 -20 104 104'), 108 * scale));
  await save(`${ANDROID}/drawable-${density}/ic_notification.png`, picture(mark('7 7 50 50'), 24 * scale));
}

// The App Store refuses an icon with an alpha channel.
await save(`${IOS}/Images.xcassets/AppIcon.appiconset/icon.png`, picture(square, 1024).removeAlpha());
for (const scale of [2, 3]) {
  await save(`${IOS}/Images.xcassets/Mark.imageset/mark@${scale}x.png`, picture(mark('0 0 64 64'), 144 * scale));
}

for (const size of [192, 512]) await save(`web/public/icon-${size}.png`, picture(icon, size));
await save('web/public/icon-touch.png', picture(square, 180));
await save('web/public/icon-maskable.png', picture(square, 512));
await save('web/public/badge.png', picture(mark('7 7 50 50'), 96));

for (const [kind, notes] of Object.entries(CHIME_NOTES)) {
  for (const folder of [`${ANDROID}/raw`, IOS]) await save(`${folder}/chime_${kind}.wav`, wav(notes));
}
