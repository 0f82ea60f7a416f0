import {existsSync, readdirSync} from 'node:fs';
import {parseSync, transformWithOxc} from 'vite';
import {expect, test} from 'vitest';
import {read} from './project';

const PLATFORM = 'src/common/platform';

/** The type checker only ever sees the phone's file behind an import. */
const twins = readdirSync(PLATFORM, {recursive: true, encoding: 'utf8'})
  .filter(file => /\.(web|ios)\.tsx?$/.test(file))
  .flatMap(twin =>
    ['.ts', '.tsx']
      .map(ending => [`${PLATFORM}/${twin}`, `${PLATFORM}/${twin.replace(/\.\w+\.tsx?$/, ending)}`])
      .filter(([, original]) => existsSync(original)),
  );

async function exportsOf(file: string) {
  const {code} = await transformWithOxc(read(file), file);
  return parseSync('module.js', code).module.staticExports.flatMap(({entries}) =>
    entries.map(entry => entry.exportName.name),
  );
}

test.each(twins)('%s offers all that %s does', async (twin, original) => {
  const wanted = await exportsOf(original);
  expect(wanted).not.toEqual([]);
  expect(await exportsOf(twin)).toEqual(expect.arrayContaining(wanted));
});
