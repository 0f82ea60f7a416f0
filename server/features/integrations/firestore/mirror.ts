import {setImmediate as letRequestsIn, setTimeout as sleep} from 'node:timers/promises';
import {HOUR, SECOND, type Instant} from '#common/domain/time';
import type {Documents, FirestoreMirror} from '#server/adapters/firebase/firestore';
import type {FirebaseSettings} from '#server/adapters/firebase/settings';
import {isNotFound} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {documentsOf} from './documents';

interface Reading {
  documents: Documents;
  /** The same for as long as neither a write nor the clock has changed them. */
  digest: string;
  tables: ReadonlySet<string>;
}

const LONGEST_WAIT = 30 * SECOND;

/**
 * Keeps Firestore equal to the database. It copies the present state and replays nothing, so an outage of any length
 * leaves no backlog, and what was deleted meanwhile is deleted afterwards.
 */
export class Mirror {
  private adapter?: Promise<FirestoreMirror>;
  private readonly written = new Map<string, Omit<Reading, 'documents'>>();
  private readonly due = new Set<string>();
  private readonly copying = new Map<string, Promise<void>>();
  private isOpen = true;
  private reviewing = false;
  private reviewAgain = false;
  private ledgersListedAt: Instant = -Infinity;

  constructor(
    private readonly services: Services,
    private readonly settings: NonNullable<FirebaseSettings['mirror']>,
  ) {
    services.onClose(async () => {
      this.isOpen = false;
      (await this.adapter)?.close();
    });
  }

  /** Loaded late: the SDK is large. */
  firestore(): Promise<FirestoreMirror> {
    return (this.adapter ??= import('#server/adapters/firebase/firestore').then(
      adapter => new adapter.FirestoreMirror(this.settings),
    ));
  }

  /** Returns at once. A burst of changes becomes one copy. */
  changed(practiceId: string, tables: string[]): void {
    const read = this.written.get(practiceId)?.tables;
    if (!read || tables.some(table => read.has(table))) void this.copy(practiceId);
  }

  /** Returns at once. Finds what the clock changed, and what a stopped process left undone. */
  review(): void {
    this.reviewAgain = true;
    if (!this.reviewing) void this.reviewWhileDue();
  }

  private async reviewWhileDue(): Promise<void> {
    this.reviewing = true;
    while (this.reviewAgain && this.isOpen) {
      this.reviewAgain = false;
      await this.persist(() => this.reviewAll());
    }
    this.reviewing = false;
  }

  private async reviewAll(): Promise<void> {
    const {database, clock} = this.services;
    const listsLedgers = Math.abs(clock() - this.ledgersListedAt) >= HOUR;
    const mirrored = listsLedgers ? await (await this.firestore()).practices() : [];
    const existing = await database.db.selectFrom('practices').select('id').execute();
    for (const id of new Set([...mirrored, ...this.written.keys(), ...existing.map(row => row.id)])) {
      if (!this.isOpen) return;
      // One practice that keeps failing must not hold up the review of the others. A copy under way may be old already.
      if (this.copying.has(id)) this.due.add(id);
      else if (await this.isBehind(id)) {
        await Promise.race([this.copy(id), sleep(SECOND, undefined, {ref: false})]);
      }
      await letRequestsIn();
    }
    if (listsLedgers) this.ledgersListedAt = clock();
  }

  private copy(practiceId: string): Promise<void> {
    this.due.add(practiceId);
    const copying = this.copying.get(practiceId) ?? this.copyWhileDue(practiceId);
    this.copying.set(practiceId, copying);
    return copying;
  }

  private async copyWhileDue(practiceId: string): Promise<void> {
    // Yields once, so that `copying` is set before this can end.
    await Promise.resolve();
    while (this.due.delete(practiceId)) await this.persist(() => this.copyOnce(practiceId));
    this.copying.delete(practiceId);
  }

  private async copyOnce(practiceId: string): Promise<void> {
    let last: Reading | undefined;
    this.written.delete(practiceId);
    await (await this.firestore()).replace(practiceId, async () => (last = await this.read(practiceId)).documents);
    if (last?.digest) this.written.set(practiceId, {digest: last.digest, tables: last.tables});
  }

  /** A practice that was deleted has no documents and no digest. */
  private async read(practiceId: string): Promise<Reading> {
    const {store, keys} = this.services;
    if (!this.isOpen) throw new Error('The server has stopped');
    let exists = false;
    try {
      return await store.read(practiceId, async scope => {
        exists = true;
        const documents = await documentsOf(scope, this.services);
        const versions = [...documents.values()].map(({version}) => version);
        return {documents, tables: scope.reads.tables, digest: keys.hash('mirror', `${scope.rev} ${versions.join()}`)};
      });
    } catch (error) {
      if (exists || !isNotFound(error)) throw error;
      return {documents: new Map(), digest: '', tables: new Set()};
    }
  }

  /** A reading that fails counts too: the copy reports it, and tries again. */
  private async isBehind(practiceId: string): Promise<boolean> {
    const reading = await this.read(practiceId).catch(() => undefined);
    return !reading || reading.digest !== this.written.get(practiceId)?.digest;
  }

  /** Tries until it works, or the server stops. */
  private async persist(work: () => Promise<void>): Promise<void> {
    for (let failures = 0; this.isOpen; failures++) {
      try {
        return await work();
      } catch (err) {
        if (this.isOpen) this.services.log.warn({task: 'firestore', err}, 'will be tried again');
        await sleep(Math.min(SECOND * 2 ** failures, LONGEST_WAIT) * (0.5 + Math.random() / 2), undefined, {
          ref: false,
        });
      }
    }
  }
}
