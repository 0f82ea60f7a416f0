import type {Poster} from '../paper/poster';
import type {Slip} from '../paper/slip';
import type {FileToRead, readCalendarFile} from '../calendarFiles/readFile';
import type {CleanFile} from './cleanFile';
import type {RecordDocument} from './drawRecord';
import type {Logo} from './toLogo';
import type {FileFault} from './unusableFile';

/** What the file worker does. Each task loads only the libraries that it needs. */
export const TASKS = {
  clean: async (file: Buffer): Promise<CleanFile> => (await import('./cleanFile')).cleanFile(file),
  draw: async (record: RecordDocument): Promise<Buffer> => (await import('./drawRecord')).drawRecord(record),
  logo: async ({file, crop}: {file: Buffer; crop?: string}): Promise<Logo> =>
    (await import('./toLogo')).toLogo(file, crop),
  poster: async (poster: Poster): Promise<Buffer> => (await import('../paper/poster')).drawPoster(poster),
  slip: async (slip: Slip): Promise<Buffer> => (await import('../paper/slip')).drawSlip(slip),
  readCalendar: async (given: FileToRead): ReturnType<typeof readCalendarFile> =>
    (await import('../calendarFiles/readFile')).readCalendarFile(given),
};
export type Tasks = typeof TASKS;

export interface Task {
  name: keyof Tasks;
  input: unknown;
}

export interface Reply {
  value?: unknown;
  unusable?: FileFault;
  /** The error's name only: its message may quote the file. */
  error?: string;
  /** The worker holds memory that only its end gives back. */
  isBloated?: boolean;
}
