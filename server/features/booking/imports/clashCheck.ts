import {endOf, type Timed} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import {isSameName} from '#common/domain/input/sameName';
import {DAY, type Instant} from '#common/domain/time';
import type {Entry} from '#server/adapters/calendarFiles/entries';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

/** Without a queue until staff have said whose calendar it is. */
export interface Candidate extends Entry {
  queueId: string | null;
}

export type Verdict = 'fits' | 'squeezed' | 'clashing' | 'duplicate';

type Standing = Pick<Row<'bookings'>, 'id' | 'queueId' | 'start' | 'minutes' | 'name'>;

/** With one doctor, squeeze-ins included. More means that the file was misread. */
const MOST_AT_ONE_TIME = 30;

const isSameDoctor = (one: Candidate, other: Candidate): boolean =>
  one.queueId === other.queueId && (one.queueId !== null || one.calendar === other.calendar);

/** Holds a file's rows against the calendar and against each other, batch by batch in the order of their starts. */
export class ClashCheck {
  /** The file's accepted rows that are not over when the present one begins. */
  private running: Candidate[] = [];
  /** What this import has booked. It is in `running` already. */
  readonly ownIds = new Set<string>();

  constructor(
    private readonly fileKey: string,
    private readonly squeezes: boolean,
  ) {}

  async verdicts(scope: Scope, batch: readonly Candidate[]): Promise<Verdict[]> {
    const [from, until] = [batch[0]?.start ?? 0, Math.max(...batch.map(endOf))];
    const imported = await this.rowsImported(scope, from, until);
    const bookings = await scope
      .from('bookings')
      .select(['id', 'queueId', 'start', 'minutes', 'name'])
      .where('start', '>', from - DAY)
      .where('start', '<', until)
      .where('state', '!=', 'cancelled')
      .execute();
    const standing = bookings.filter(booking => endOf(booking) > from && !this.ownIds.has(booking.id));
    return batch.map(row => (imported.has(`${row.row}@${row.start}`) ? 'duplicate' : this.judge(scope, row, standing)));
  }

  private judge(scope: Scope, row: Candidate, standing: Standing[]): Verdict {
    this.running = this.running.filter(earlier => endOf(earlier) > row.start);
    const inFile = this.running.filter(earlier => isSameDoctor(earlier, row));
    const during = standing.filter(
      booking => overlaps(booking, row) && booking.queueId === (row.queueId ?? booking.queueId),
    );
    const isTwin = ({start}: Timed, name: () => string): boolean => start === row.start && isSameName(name(), row.name);
    const isKnown =
      inFile.some(earlier => isTwin(earlier, () => earlier.name)) ||
      during.some(booking => isTwin(booking, () => scope.open(booking, 'name')));
    if (isKnown) return 'duplicate';
    const clashes = inFile.some(({squeezed}) => !squeezed) || (row.queueId !== null && during.length > 0);
    const hasRoom = inFile.length + during.length < MOST_AT_ONE_TIME;
    if (!hasRoom || (clashes && !row.squeezed && !this.squeezes)) return 'clashing';
    this.running.push(row);
    return clashes || row.squeezed ? 'squeezed' : 'fits';
  }

  private async rowsImported(scope: Scope, from: Instant, until: Instant): Promise<Set<string>> {
    const keys = new Set<string>();
    for (const {id, fileKey} of await scope.allRows('imports')) {
      if (fileKey !== this.fileKey) continue;
      const ofImport = scope.from('importedRows').select(['row', 'start']).where('importId', '=', id);
      const rows = await ofImport.where('start', '>=', from).where('start', '<', until).execute();
      for (const {row, start} of rows) keys.add(`${row}@${start}`);
    }
    return keys;
  }
}
