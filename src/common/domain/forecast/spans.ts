import {MINUTE, type Instant} from '../time';
import type {Span} from './types';

/** The same time as `spans`, in order and without overlaps. */
export function merged(spans: readonly Span[]): Span[] {
  const result: Span[] = [];
  for (const {from, until} of [...spans].sort((a, b) => a.from - b.from)) {
    const last = result.at(-1);
    if (last && from <= last.until) last.until = Math.max(last.until, until);
    else if (until > from) result.push({from, until});
  }
  return result;
}

/** Both lists must be merged. */
export function without(spans: readonly Span[], holes: readonly Span[]): Span[] {
  return spans.flatMap(span => {
    const parts: Span[] = [];
    let from = span.from;
    for (const hole of holes) {
      if (hole.until <= from || hole.from >= span.until) continue;
      if (hole.from > from) parts.push({from, until: hole.from});
      from = hole.until;
    }
    return from < span.until ? [...parts, {from, until: span.until}] : parts;
  });
}

/** How many minutes between `from` and `until` the merged `spans` cover. */
export function minutesWithin(spans: readonly Span[], from: Instant, until: Instant): number {
  let covered = 0;
  for (const span of spans) {
    if (span.from >= until) break;
    covered += Math.max(0, Math.min(span.until, until) - Math.max(span.from, from));
  }
  return covered / MINUTE;
}
