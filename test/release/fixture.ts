import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {gunzipSync} from 'node:zlib';

/** A folder for each format version. A released one is never changed. */
export const FIXTURES = resolve('test/fixtures/releases');
/** Each release's OpenAPI document. */
export const API_FIXTURES = resolve('test/fixtures/openapi');
export const releases = () => readdirSync(FIXTURES);

export const TYPED = {name: 'Ayşe Yılmaz', draft: 'Ramipril 5 mg', unsent: 'Ich komme etwas später'};

export const fileOf = (release: string, name: string) => join(FIXTURES, release, name);
export const jsonOf = (release: string, name: string) => JSON.parse(readFileSync(fileOf(release, name), 'utf8'));
export const dataOf = (release: string, kind: string) => gunzipSync(readFileSync(fileOf(release, `${kind}.gz`)));

/** A copy of a release's SQLite folder. */
export function sqliteFolderOf(release: string) {
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-release-'));
  writeFileSync(join(folder, 'waiting-room.sqlite'), dataOf(release, 'sqlite'));
  return {folder, remove: () => rmSync(folder, {recursive: true, force: true})};
}

const WORKED_OUT = ['rev', 'forecast', 'likelyAt', 'link'];

/** An answer without what is worked out anew rather than stored. */
export const stored = (answer: unknown) =>
  JSON.parse(JSON.stringify(answer, (key, value) => (WORKED_OUT.includes(key) ? undefined : value)));

export async function rowCounts({services: {database}}) {
  const counts: Record<string, number> = {};
  for (const table of database.catalog.all)
    counts[table] = (await database.db.selectFrom(table).selectAll().execute()).length;
  return counts;
}
