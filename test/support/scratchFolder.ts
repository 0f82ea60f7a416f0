import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';

/** An empty folder that goes when the test ends. A concurrent test hands over its own hook. */
export function scratchFolder(whenFinished = onTestFinished) {
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-'));
  whenFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}
