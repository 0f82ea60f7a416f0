import pg from 'pg';
import {SECOND} from '#common/domain/time';

const CHECK_EVERY = SECOND;
const PATIENCE = 2 * SECOND;

/** Keeps one LISTEN alive. A connection can die without a word, so LISTEN is repeated as a probe. */
export async function listenForever(
  settings: pg.ClientConfig,
  channel: string,
  onMessage: (payload: string) => void,
  onMissed: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function probe(): Promise<void> {
    const isNew = !client;
    const current = client ?? new pg.Client({...settings, query_timeout: PATIENCE, connectionTimeoutMillis: PATIENCE});
    try {
      if (isNew) {
        current.on('error', () => {});
        current.on('notification', ({payload}) => payload && onMessage(payload));
        await current.connect();
      }
      await current.query(`listen ${channel}`);
      client = current;
      if (isNew) onMissed();
    } catch {
      client = undefined;
      current.end().catch(() => {});
    }
    if (!stopped) timer = setTimeout(() => void (probing = probe()), CHECK_EVERY);
  }

  let probing = probe();
  await probing;
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await probing;
    await client?.end();
  };
}
