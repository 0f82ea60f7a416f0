import {LRUCache} from 'lru-cache';
import {found} from '#server/core/refusal';
import {run} from './statements';
import type {Db, PracticeTable} from './tables';

/** Finds the practice that a row or a code belongs to, which never changes. */
export class Owners {
  private readonly known = new LRUCache<string, string>({max: 50_000});

  constructor(private readonly db: Db) {}

  async ofRow(table: PracticeTable | 'practices', id: string): Promise<string> {
    if (table === 'practices') return id;
    return this.find(`${table}/${id}`, `select "practiceId" from "${table}" where "id" = ?`, id);
  }

  ofCode(code: string): Promise<string> {
    return this.find(code, 'select "id" as "practiceId" from "practices" where "code" = ?', code);
  }

  /** Most of those rows are gone after a day, and the others are quickly found again. */
  forget(): void {
    this.known.clear();
  }

  private async find(key: string, query: string, value: string): Promise<string> {
    const known = this.known.get(key);
    if (known) return known;
    const {practiceId} = found((await run<{practiceId: string}>(this.db, query, [value]))[0]);
    this.known.set(key, practiceId);
    return practiceId;
  }
}
