import {commonProblems} from '#common/contract/problems';
import type {Route} from '#common/contract/route';
import {RETENTION, type Instant} from '#common/domain/time';
import type {Opened, Sealed} from '#server/adapters/crypto/seal';
import {callerKey} from '#server/core/caller';
import type {AnyRequest} from '#server/core/feature';
import {notFound, Refusal} from '#server/core/refusal';
import type {Scope} from './scope';
import {insertRow, run} from './statements';
import type {Db, Row} from './tables';

/** Where a key is kept: in a practice under its key, or outside under the server's. */
export interface KeyPlace {
  db: Db;
  now: Instant;
  practiceId: string | null;
  sealer: {
    seal<Value>(rowId: string, field: string, value: Value): Sealed<Value>;
    open<Row extends {id: string}, Field extends keyof Row & string>(row: Row, field: Field): Opened<Row[Field]>;
  };
}

/** As long as a draft that may be sent again, but never longer than the record that the answer quotes. */
const keptUntil = (now: Instant, answer: {expiresAt?: string} | undefined): Instant =>
  Math.min(now + RETENTION, answer?.expiresAt ? Date.parse(answer.expiresAt) : Infinity);

type Asker = Pick<AnyRequest, 'caller' | 'services'>;

const idOf = ({caller, services}: Asker, key: string): string =>
  services.keys.hash('idempotency', `${callerKey(caller)} ${key}`);

/** Whether sending a write again with this key would be a replay. */
export async function isKeyUsed(asker: Asker, key: string): Promise<boolean> {
  const {database, clock} = asker.services;
  const row = database.db.selectFrom('idempotencyKeys').select('expiresAt').where('id', '=', idOf(asker, key));
  return ((await row.executeTakeFirst())?.expiresAt ?? 0) > clock();
}

/** Runs `work` once per caller and key, in the write's own transaction; a replay gets the first answer. */
export async function once(
  {db, now, practiceId, sealer}: KeyPlace,
  route: Route,
  request: AnyRequest,
  key: string | undefined,
  work: () => unknown,
): Promise<unknown> {
  const {caller, services, params, query, body} = request;
  if (key === undefined || caller.kind === 'anyone' || route.path.startsWith('/auth/')) return work();

  const id = idOf(request, key);
  // With the key in it, which is not stored, the fingerprint confirms no guess at what was sent.
  const content = JSON.stringify([
    key,
    route.method,
    route.path,
    params,
    query,
    Buffer.isBuffer(body) ? body.length : body,
  ]);
  const fingerprint = services.keys.hash('idempotency', content);
  // Outside a practice there is no row to lock, so two first tries at once need a lock of their own.
  if (practiceId === null) await services.database.lock(db, id);
  const [earlier] = await run<Row<'idempotencyKeys'>>(db, 'select * from "idempotencyKeys" where "id" = ?', [id]);
  if (earlier && earlier.expiresAt > now) {
    if (earlier.fingerprint !== fingerprint) throw new Refusal(commonProblems.key_reused);
    if (earlier.answer === null) throw notFound();
    return sealer.open(earlier, 'answer');
  }
  if (earlier) await db.deleteFrom('idempotencyKeys').where('id', '=', id).execute();

  const answer = (await work()) as {id?: string; expiresAt?: string} | undefined;
  await insertRow(db, 'idempotencyKeys', {
    id,
    practiceId,
    deviceRef: caller.kind === 'patient' && answer ? caller.deviceRef : null,
    subjectId: answer?.id ?? null,
    fingerprint,
    answer: sealer.seal<unknown>(id, 'answer', answer ?? null),
    expiresAt: keptUntil(now, answer),
  });
  return answer;
}

/** For records erased before their time: drops the stored answers whose `id` they are. A replay then gets 404. */
export async function forgetAnswersAbout(
  scope: Scope,
  ids: readonly string[],
  ofDevices?: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await scope.shared
    .updateTable('idempotencyKeys')
    .set({answer: null, subjectId: null, deviceRef: null})
    .where('practiceId', '=', scope.practice.id)
    .where('subjectId', 'in', ids)
    .$if(ofDevices !== undefined, query => query.where('deviceRef', 'in', ofDevices ?? []))
    .execute();
}
