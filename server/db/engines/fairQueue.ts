import {LRUCache} from 'lru-cache';

/** In milliseconds. Work that takes longer is followed by a rest, in which other practices' requests get through. */
const HEAVY = 20;
const LONGEST_REST = 50;
/** Each millisecond that a practice has lately had puts it this far back in the line. */
const SETBACK = 5;
const HALF_LIFE = 500;

interface LastTurn {
  took: number;
  endedAt: number;
  /** All its turns together, the older ones fading: many quick ones weigh as much as a slow one. */
  used: number;
}

const NO_TURN: LastTurn = {took: 0, endedAt: 0, used: 0};
const usedBy = ({used, endedAt}: LastTurn, now: number): number => used / 2 ** ((now - endedAt) / HALF_LIFE);
const isResting = ({took, endedAt}: LastTurn, now: number): boolean =>
  took > HEAVY && now < endedAt + Math.min(took, LONGEST_REST);

interface Line<Item> {
  items: Item[];
  since: number;
}

/**
 * Who gets the server's one thread next. Each practice's work keeps its order, and the practice that has had least
 * of late goes first. Work that belongs to no practice has no key, and is never set back.
 */
export class FairQueue<Item> {
  private readonly lines = new Map<string | undefined, Line<Item>>();
  private readonly lastTurns = new LRUCache<string, LastTurn>({max: 5000});

  constructor(private readonly now: () => number = () => performance.now()) {}

  get isEmpty(): boolean {
    return this.lines.size === 0;
  }

  add(key: string | undefined, item: Item): void {
    if (!this.lines.get(key)?.items.push(item)) this.lines.set(key, {items: [item], since: this.now()});
  }

  /** Nothing while all who wait are resting, or took longer than `quickerThan` last time. */
  next(quickerThan = Infinity): Item | undefined {
    const now = this.now();
    let best: {key: string | undefined; line: Line<Item>; place: number} | undefined;
    for (const [key, line] of this.lines) {
      const last = (key && this.lastTurns.peek(key)) || NO_TURN;
      const place = line.since + usedBy(last, now) * SETBACK;
      if (!isResting(last, now) && last.took < quickerThan && place < (best?.place ?? Infinity))
        best = {key, line, place};
    }
    if (!best) return undefined;
    best.line.since = now;
    if (best.line.items.length === 1) this.lines.delete(best.key);
    return best.line.items.shift();
  }

  charge(key: string | undefined, took: number): void {
    if (!key) return;
    const endedAt = this.now();
    this.lastTurns.set(key, {took, endedAt, used: usedBy(this.lastTurns.peek(key) ?? NO_TURN, endedAt) + took});
  }
}
