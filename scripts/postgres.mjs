import {existsSync, readdirSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder that holds initdb and pg_ctl, if PostgreSQL is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => Number(b) - Number(a)) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map(version => join(DEBIAN, version, 'bin')),
  ];
  return folders.find(folder => ['initdb', 'pg_ctl', 'postgres'].every(name => existsSync(join(folder, name))));
}
