// Compresses the web screens once, at build time, so that the server only has to pick a file.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

const folder = process.argv[2];
const names = (await readdir(folder, {recursive: true})).filter(name =>
  /\.(js|css|html|svg|ttf|webmanifest)$/.test(name),
);

await Promise.all(
  names.map(async name => {
    const path = join(folder, name);
    const bytes = await readFile(path);
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, {level: 9}));
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  }),
);
