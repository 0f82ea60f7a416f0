import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {iso, type Instant} from '#common/domain/time';
import {systemClock} from '#server/core/clock';

/** `daily` ones hold no bookings. */
export type Kind = 'hourly' | 'daily';

export interface Backup {
  kind: Kind;
  file: string;
  madeAt: Instant;
}

/** Without colons, which some file systems refuse. */
export const fileFor = (folder: string, kind: Kind, madeAt: Instant): string =>
  join(folder, `${kind}-${iso(madeAt).replaceAll(':', '_')}.backup`);

/** The automatic backups, the newest first. Other files in the folder are never touched. */
export function backupsIn(folder?: string): Backup[] {
  if (!folder || !existsSync(folder)) return [];
  return readdirSync(folder)
    .flatMap(name => {
      const [, kind, time = ''] = /^(hourly|daily)-(.+Z)\.backup$/.exec(name) ?? [];
      const madeAt = Date.parse(time.replaceAll('_', ':'));
      return madeAt ? [{kind: kind as Kind, file: join(folder, name), madeAt}] : [];
    })
    .sort((a, b) => b.madeAt - a.madeAt);
}

/** The newest that holds bookings, or else the newest. One that was made under a clock that was ahead comes last. */
export function bestBackupIn(folder?: string): Backup | undefined {
  const all = backupsIn(folder);
  const past = all.filter(({madeAt}) => madeAt <= systemClock());
  const backups = past.length > 0 ? past : all;
  return backups.find(({kind}) => kind === 'hourly') ?? backups[0];
}
