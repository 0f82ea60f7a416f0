import {URGENT_LIFETIME} from '#common/domain/notifications/channels';
import {MINUTE, RETENTION, SECOND, type Instant} from '#common/domain/time';
import type {Receipt} from '#server/adapters/push/push';
import type {Delivery} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Row} from '#server/db/tables';
import {retryWait} from '#server/jobs/outbox';
import {WORDS} from '#server/words';
import {dropAddress, markRefused} from './addresses';
import {aboutTurn, endOfNews, type News} from './news';
import {sendersOf} from './senders';

/** What came of one try by one channel. After `failed`, another try there would not help. */
export type Outcome = {state: 'sent' | 'failed'} | {state: 'delayed'; wait: number};

const FIRST_WAIT = 10 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;

/** As FCM asks: Retry-After in seconds or as a date; else a minute after a 429, and a growing wait from ten seconds. */
function waitAfter(
  {status, retryAfter = ''}: Extract<Receipt, {outcome: 'busy'}>,
  attempts: number,
  now: Instant,
): number {
  const asked = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND : Date.parse(retryAfter) - now;
  if (asked > 0) return Math.min(asked, RETENTION);
  return Math.min((status === 429 ? MINUTE : FIRST_WAIT) * 2 ** attempts, LONGEST_WAIT) * (1 + Math.random() / 4);
}

/** The tickets on this device whose call is on its way and has not been seen, in any practice. */
async function unseenCalls({database: {db}, clock}: Services, deviceRef: string): Promise<string[]> {
  const calls = db.selectFrom('tickets').select(['id', 'callRev', 'seenCallRev', 'state', 'lastCalledAt']);
  const linked = db
    .selectFrom('linkedDevices')
    .innerJoin('contacts', 'contacts.id', 'linkedDevices.contactId')
    .select(eb => eb.fn.coalesce('checkInId', 'contacts.id').as('id'))
    .where('deviceRef', '=', deviceRef);
  const tickets = [
    ...(await calls.where('deviceRef', '=', deviceRef).execute()),
    ...(await calls.where('id', 'in', linked).execute()),
  ];
  return tickets
    .filter(({state, callRev, seenCallRev}) => state === 'called' && callRev !== seenCallRev)
    .filter(({lastCalledAt}) => Number(lastCalledAt) > clock() - URGENT_LIFETIME)
    .map(({id}) => id);
}

/** For a phone that is offline, FCM and APNs keep only an app's last notification. Web Push keeps one for each tag. */
async function wouldDisplaceCall(services: Services, deviceRef: string, {tag, data}: News): Promise<boolean> {
  if (data.type === 'called') return false;
  const calls = await unseenCalls(services, deviceRef);
  return calls.length > 0 && !calls.some(id => aboutTurn(id).tag === tag);
}

async function pushTo(services: Services, row: Row<'pushAddresses'>, news: News, delivery: Delivery): Promise<Outcome> {
  const {store, keys, clock, log} = services;
  const address = keys.open(row, 'address');
  if (!address.keys && (await wouldDisplaceCall(services, row.deviceRef, news)))
    return {state: 'delayed', wait: FIRST_WAIT};

  const {data, tag, urgent} = news;
  const words = WORDS[row.language].push;
  const {title = words.title, body} = news.say(words);
  const push = {title, body, lang: row.language, data, tag, urgent, endsAt: endOfNews(news, delivery.createdAt)};
  const receipt = await sendersOf(services)
    .send(address, push)
    .catch((err: unknown): Receipt => {
      log.warn({task: 'push', err}, 'a push service did not answer');
      return {outcome: 'unreachable'};
    });
  if (receipt.outcome === 'unreachable') return {state: 'delayed', wait: retryWait(delivery.attempts)};
  if (receipt.outcome === 'busy') {
    log.warn({task: 'push', status: receipt.status}, 'a push service is busy');
    return {state: 'delayed', wait: waitAfter(receipt, delivery.attempts, clock())};
  }
  const refused = receipt.outcome === 'refused';
  if (refused) log.error({task: 'push', code: receipt.code}, 'a push was refused');
  if (receipt.outcome === 'gone') await store.transaction(transaction => dropAddress(transaction, 'id', row.id));
  else if (refused !== row.refused) await store.transaction(transaction => markRefused(transaction, row, refused));
  return {state: receipt.outcome === 'sent' ? 'sent' : 'failed'};
}

/** Sent once any of the devices' services has taken it. */
export async function sendPush(
  services: Services,
  delivery: Delivery,
  deviceRefs: readonly string[],
  news: News,
): Promise<Outcome> {
  if (deviceRefs.length === 0 || endOfNews(news, delivery.createdAt) <= services.clock()) return {state: 'failed'};
  const addresses = services.database.db.selectFrom('pushAddresses').selectAll();
  const rows = await addresses.where('deviceRef', 'in', deviceRefs).execute();
  const outcomes = await Promise.all(rows.map(row => pushTo(services, row, news, delivery)));
  return (
    outcomes.find(({state}) => state === 'sent') ?? outcomes.find(({state}) => state === 'delayed') ?? {state: 'failed'}
  );
}
