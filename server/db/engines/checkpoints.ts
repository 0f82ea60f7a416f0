import {setTimeout as sleep} from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import {pragmaInThread} from './sqliteFile';

/** In pages. Moving more than this from the log to the file at once would hold requests up. */
export const LONGEST_LOG = 4000;
const LOOK_AGAIN = 500;
const CHECKPOINT = 'wal_checkpoint(passive)';

interface Progress {
  log: number;
  checkpointed: number;
}

/** Moves the log into the main file. A backup or a long read keeps it from doing so, and a thread then catches up. */
export class Checkpoints {
  private catchingUp?: Promise<void>;
  private isClosing = false;

  constructor(private readonly file: Sqlite.Database) {}

  /** For whoever has the turn, as is `truncate`. */
  flush(): void {
    if (this.catchingUp) return;
    const [progress] = this.file.pragma(CHECKPOINT) as [Progress];
    if (progress.log - progress.checkpointed < LONGEST_LOG) return;
    this.file.pragma('wal_autocheckpoint = 0');
    // A fault of the disk comes up again with the next write.
    this.catchingUp = this.catchUp(progress)
      .catch(() => {})
      .finally(() => {
        this.file.pragma(`wal_autocheckpoint = ${LONGEST_LOG}`);
        this.catchingUp = undefined;
      });
  }

  /** Waiting for a running backup would stall every request; the next sweep tries again. */
  truncate(): void {
    this.flush();
    if (this.catchingUp) return;
    const patience = Number(this.file.pragma('busy_timeout', {simple: true}));
    this.file.pragma('busy_timeout = 0');
    try {
      this.file.pragma('wal_checkpoint(truncate)');
    } finally {
      this.file.pragma(`busy_timeout = ${patience}`);
    }
  }

  async close(): Promise<void> {
    this.isClosing = true;
    await this.catchingUp;
  }

  /** Until one round, which ends where the log ended as it began, has had little to do and left nothing. */
  private async catchUp({checkpointed: moved}: Progress): Promise<void> {
    while (!this.isClosing) {
      const {log, checkpointed} = await pragmaInThread<Progress>(this.file.name, CHECKPOINT);
      if (log - moved < LONGEST_LOG) return;
      if (checkpointed === moved) await sleep(LOOK_AGAIN);
      moved = checkpointed;
    }
  }
}
