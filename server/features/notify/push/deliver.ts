import {MINUTE, RETENTION, SECOND, type Instant} from '#common/domain/time';
import type {Receipt} from '#server/adapters/push/push';
import {RetryLater, type Delivery} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {WORDS} from '#server/words';
import {dropAddress} from './addresses';
import {endOfNews, type News} from './news';
import {sendersOf} from './senders';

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

export async function deliverNews(
  services: Services,
  delivery: Delivery,
  workOut: (scope: Scope) => Promise<News | undefined>,
): Promise<void> {
  const news = delivery.practiceId && (await services.store.read(delivery.practiceId, workOut));
  if (news) await sendNews(services, delivery, news);
}

/** Throws when the outbox should try again. */
export async function sendNews(services: Services, {createdAt, attempts}: Delivery, news: News): Promise<void> {
  const {store, database, keys, clock, log} = services;
  const {deviceRef, data, tag, urgent} = news;
  const row = await database.db
    .selectFrom('pushAddresses')
    .selectAll()
    .where('deviceRef', '=', deviceRef)
    .executeTakeFirst();
  const endsAt = endOfNews(news, createdAt);
  if (!row || endsAt <= clock()) return;

  const words = WORDS[row.language].push;
  const {title = words.title, body} = news.say(words);
  const push = {title, body, lang: row.language, data, tag, urgent, endsAt};
  const receipt = await sendersOf(services).send(keys.open(row, 'address'), push);
  if (receipt.outcome === 'gone') await store.transaction(transaction => dropAddress(transaction, 'id', row.id));
  if (receipt.outcome === 'refused') log.error({task: 'push', code: receipt.code}, 'a push was refused');
  if (receipt.outcome === 'busy') throw new RetryLater(waitAfter(receipt, attempts, clock()));
}
