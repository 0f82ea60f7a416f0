// Reads are counted in memory, and so in each process by itself: a count in the database would cost more than they do.
import {LRUCache} from 'lru-cache';
import {MINUTE, SECOND, type Instant} from '#common/domain/time';
import type {Claims} from '#server/adapters/crypto/tokens';
import {isLoopback} from '#server/config';
import {perServer} from '#server/core/perServer';
import type {AnyRequest} from '#server/core/feature';
import {tooManyUntil} from '#server/core/refusal';
import type {Clock} from '#server/core/clock';

export const READ_LIMITS = {aMinute: 6000, atOnce: 8, waiting: 500, unsentBytes: 64 * 1024 * 1024} as const;
/** Smaller answers fit into the system's own buffer. */
export const LARGE_ANSWER = 64 * 1024;

export interface Reader {
  key: string;
  /** It waits for its turn like any other, but is not counted. */
  isExempt: boolean;
}

/** Staff are not counted with the patients on their Wi-Fi. A device id costs nothing, so patients count by address. */
export function readerOf(
  {caller, address, params}: Pick<AnyRequest, 'caller' | 'address' | 'params'>,
  claims?: Claims,
): Reader {
  const isExempt = isLoopback(address);
  if ('accountId' in caller) return {key: caller.accountId, isExempt};
  if (caller.kind === 'display') return {key: caller.displayId, isExempt};
  // Their sockets also carry public views.
  if (claims) return {key: 'displayId' in claims ? claims.displayId : claims.sid, isExempt};
  return {key: isExempt ? `${address} ${params.code}` : address, isExempt};
}

export class ReadLimits {
  private readonly counts = new LRUCache<string, {reads: number; until: Instant}>({max: 50_000});
  private readonly underWay = new Map<string, {running: number; waiting: (() => void)[]}>();
  private readonly unsent = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  count({key, isExempt}: Reader): void {
    if (isExempt) return;
    const now = this.clock();
    const count = this.counts.get(key);
    // A window that ends too far ahead began before the clock was set back.
    if (!count || count.until <= now || count.until > now + MINUTE)
      this.counts.set(key, {reads: 1, until: now + MINUTE});
    else if (++count.reads > READ_LIMITS.aMinute) throw tooManyUntil(count.until, now);
  }

  /** Only a few of one caller's reads are worked on at once, which bounds their memory. */
  async inTurn<Value>(reader: Reader, work: () => Promise<Value>): Promise<Value> {
    this.count(reader);
    const own = this.underWay.get(reader.key) ?? {running: 0, waiting: []};
    this.underWay.set(reader.key, own);
    if (own.running < READ_LIMITS.atOnce) own.running++;
    else if (own.waiting.length >= READ_LIMITS.waiting && !reader.isExempt) throw tooManyUntil(SECOND, 0);
    else await new Promise<void>(begin => own.waiting.push(begin));
    try {
      return await work();
    } finally {
      const next = own.waiting.shift();
      if (next) next();
      else if (--own.running === 0) this.underWay.delete(reader.key);
    }
  }

  /** For an answer that stays in memory until the caller has taken it. Gives what to call then, or nothing past the limit. */
  holdUnsent({key}: Reader, bytes: number): (() => void) | undefined {
    const change = (by: number): void => {
      const held = (this.unsent.get(key) ?? 0) + by;
      if (held > 0) this.unsent.set(key, held);
      else this.unsent.delete(key);
    };
    if ((this.unsent.get(key) ?? 0) + bytes > READ_LIMITS.unsentBytes && this.unsent.has(key)) return undefined;
    change(bytes);
    return () => change(-bytes);
  }
}

export const readLimitsOf = perServer(({clock}) => new ReadLimits(clock));
