// Compresses the web screens once, at build time, so that the server only has to pick a file.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {ENCODINGS} from './encodings.mjs';

const folder = process.argv[2];
const names = (await readdir(folder, {recursive: true})).filter(name =>
  /\.(js|css|html|svg|ttf|webmanifest)$/.test(name),
);

await Promise.all(
  names.map(async name => {
    const path = join(folder, name);
    const bytes = await readFile(path);
    for (const [ending, encode] of Object.entries(ENCODINGS)) await writeFile(`${path}.${ending}`, await encode(bytes));
  }),
);
