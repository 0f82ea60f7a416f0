import {statSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import {pragmaInThread} from './sqliteFile';

/** In pages. Moving more than this from the log to the file at once would hold requests up. */
export const LONGEST_LOG = 4000;
const LOOK_AGAIN = 500;
/** The system takes longer to free more of a file than a request may wait. */
const BYTES_FREED_AT_ONCE = 16_000_000;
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

  get isBehind(): boolean {
    return this.catchingUp !== undefined;
  }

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

  /**
   * Empties the log's file, or cuts a piece off a large one and returns true: then there is more to do.
   * Waiting for a running backup would stall every request; the next sweep tries again.
   */
  truncate(): boolean {
    this.flush();
    if (this.catchingUp) return false;
    const before = this.logBytes();
    const patience = Number(this.file.pragma('busy_timeout', {simple: true}));
    this.file.pragma('busy_timeout = 0');
    try {
      if (before > BYTES_FREED_AT_ONCE) this.cutTo(before - BYTES_FREED_AT_ONCE);
      else this.file.pragma('wal_checkpoint(truncate)');
    } finally {
      this.file.pragma(`busy_timeout = ${patience}`);
    }
    return before > BYTES_FREED_AT_ONCE && this.logBytes() < before;
  }

  async close(): Promise<void> {
    this.isClosing = true;
    await this.catchingUp;
  }

  private logBytes(): number {
    return statSync(`${this.file.name}-wal`, {throwIfNoEntry: false})?.size ?? 0;
  }

  /** The first write after a whole checkpoint begins the log anew, and applies the limit. This one changes nothing. */
  private cutTo(bytes: number): void {
    try {
      this.file.exec(`pragma journal_size_limit = ${bytes}; pragma user_version = 0`);
    } catch {
      // A full disk or an operator's command is in the way, which must not keep the log from being emptied.
      this.file.pragma('wal_checkpoint(truncate)');
    } finally {
      this.file.pragma('journal_size_limit = -1');
    }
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
