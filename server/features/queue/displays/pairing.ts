import {randomUUID} from 'node:crypto';
import {displayProblems, type Display} from '#common/contract/displays';
import {LIMITS} from '#common/domain/limits';
import {iso, MINUTE, type Instant} from '#common/domain/time';
import {randomCode} from '#server/adapters/crypto/randomCode';
import {found, invalidInput, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Transaction} from '#server/db/store';
import {unexpired} from '#server/db/unexpired';

declare module '#server/db/tables' {
  interface Tables {
    /** `id` is a hash of the TV's secret: the code is on show, so it alone must not yield the token. */
    pairings: {id: string; code: string; displayId: string | null; expiresAt: Instant};
  }
}

const pairingExpiry = keptFor(10 * MINUTE);

export async function startPairing({keys}: Services, {db, now}: Transaction): Promise<{code: string; secret: string}> {
  const secret = randomUUID();
  for (;;) {
    const code = randomCode();
    const made = await db
      .insertInto('pairings')
      .values({id: keys.hash('pairing', secret), code, displayId: null, expiresAt: pairingExpiry(now)})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (made) return {code, secret};
  }
}

export async function collectToken({database, keys, tokens, clock}: Services, secret: string): Promise<string | null> {
  const {displayId, practiceId} = found(
    await database.db
      .selectFrom('pairings')
      .leftJoin('displays', 'displays.id', 'pairings.displayId')
      .select(['pairings.displayId', 'displays.practiceId'])
      .where('pairings.id', '=', keys.hash('pairing', secret))
      .where(unexpired(clock(), 'pairings'))
      .executeTakeFirst(),
  );
  return displayId && practiceId ? tokens.sign({displayId, practiceId}) : null;
}

export async function listDisplays(scope: Scope): Promise<Display[]> {
  const rows = await scope.from('displays').selectAll().orderBy('createdAt').execute();
  return rows.map(row => ({...row, createdAt: iso(row.createdAt)}));
}

export async function pairDisplay(scope: Scope, code: string, name: string): Promise<Display> {
  if ((await listDisplays(scope)).length >= LIMITS.displays) throw new Refusal(displayProblems.display_limit);
  const display = {id: randomUUID(), name, createdAt: scope.now};
  await scope.insert('displays', display).execute();
  const paired = await scope.shared
    .updateTable('pairings')
    // A code entered in its last second still leaves the TV time to collect its token.
    .set({displayId: display.id, expiresAt: pairingExpiry(scope.now)})
    .where('code', '=', code)
    .where('displayId', 'is', null)
    .where(unexpired(scope.now))
    .returning('id')
    .executeTakeFirst();
  if (!paired) throw invalidInput({code: {code: 'unknown_pairing_code'}});
  return {...display, createdAt: iso(display.createdAt)};
}

export async function revokeDisplay(scope: Scope, id: string): Promise<void> {
  found(await scope.delete('displays').where('id', '=', id).returning('id').executeTakeFirst());
  await scope.emit({type: 'removed'});
}
