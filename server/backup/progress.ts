const ROWS_A_LINE = 50_000;

/** Tells when a table begins, and now and then within a large one. */
export class Progress {
  private table?: string;
  rows = 0;

  constructor(private readonly say: (line: string) => void) {}

  add(table: string, rows: number): void {
    const passedMark = Math.floor(this.rows / ROWS_A_LINE) < Math.floor((this.rows + rows) / ROWS_A_LINE);
    this.rows += rows;
    if (table !== this.table || passedMark) this.say(`  ${table} (rows so far: ${this.rows})`);
    this.table = table;
  }
}
