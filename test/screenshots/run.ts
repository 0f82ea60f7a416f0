// npm run screenshots -- [NAME ...] [--size phone,desk] [--language de] [--dark] [--large-text] [--docs]
import {parseArgs} from 'node:util';
import {CATALOGUE, IN_TROUBLE} from '#test/support/catalogue';
import {WORDS} from '#test/support/catalogue/stage';
import {openCamera, SIZES} from './camera';
import {drawDocsPictures} from './docsPictures';

async function main() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      size: {type: 'string'},
      language: {type: 'string', default: 'en'},
      dark: {type: 'boolean'},
      'large-text': {type: 'boolean'},
      docs: {type: 'boolean'},
    },
  });
  const {language, dark, 'large-text': largeText} = values;
  const all = [...new Map([...IN_TROUBLE, ...CATALOGUE].map(entry => [entry.name, entry])).values()];
  const wanted = new RegExp(positionals.join('|'), 'i');
  const chosen = all
    .filter(({name}) => wanted.test(name))
    .filter(({area}) => area === 'patient' || WORDS[language]?.staff);
  const sizes = values.size?.split(',') ?? ['phone', 'tablet', 'desk', 'tv'];
  if (chosen.length === 0) throw new Error(`No scene matches. There are: ${all.map(({name}) => name).join(' ')}`);
  if (!sizes.every(size => size in SIZES)) throw new Error(`The sizes are: ${Object.keys(SIZES).join(', ')}`);
  if (!(language in WORDS)) throw new Error(`The languages are: ${Object.keys(WORDS).join(', ')}`);

  const camera = await openCamera();
  try {
    if (values.docs) return await drawDocsPictures(camera);
    for (const size of sizes) {
      const folder = ['screenshots/' + size, language, dark && 'dark', largeText && 'large'].filter(Boolean).join('-');
      const shoot = await camera.at(size, {language, dark, largeText, whole: true});
      // Unless they are asked for by size, only the TV's screen and the board are shown that large.
      for (const entry of chosen.filter(({screen}) => values.size || size !== 'tv' || /Display$|Board/.test(screen))) {
        const path = `${folder}/${entry.name}.png`;
        await shoot(entry, path).then(
          () => console.log(path),
          error => {
            console.error(`${path} FAILED: ${error.message}`);
            process.exitCode = 1;
          },
        );
      }
    }
  } finally {
    await camera.close();
  }
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
