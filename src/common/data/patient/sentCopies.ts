import {useEffect} from 'react';
import {MOST_ENDINGS, unansweredRoutes} from '#common/contract/unanswered';
import {COPY_LASTS, type SentKind} from '#common/domain/requests/expiry';
import {iso, RETENTION, type Instant} from '#common/domain/time';
import {useView} from '../useView';
import {changeLocalRecords, useLocalRecords, without, type SentCopy} from './localRecords';
import {useIsFamily} from './people';

export const newCopy = (kind: SentKind, code: string, id: string, sentAt: Instant): SentCopy => ({
  id,
  code,
  kind,
  sentAt,
  endsAt: sentAt + RETENTION,
  expiresAt: iso(sentAt + COPY_LASTS),
});

export const keepCopy = (copy: SentCopy): Promise<void> =>
  changeLocalRecords(({sent}) => ({sent: [...without(sent, copy.id), copy]}));

export const changeCopy = (id: string, changes: Partial<SentCopy>): Promise<void> =>
  changeLocalRecords(({sent}) => ({sent: sent.map(copy => (copy.id === id ? {...copy, ...changes} : copy))}));

export const deleteCopy = ({kind, code, id, sentAt}: SentCopy): Promise<void> =>
  keepCopy({...newCopy(kind, code, id, sentAt), deleted: true});

/** Oldest first. */
export const useSentCopies = (code: string): SentCopy[] =>
  useLocalRecords(kept => kept.sent)
    .filter(copy => copy.code === code && !copy.deleted)
    .sort((a, b) => a.sentAt - b.sentAt);

/** On a family's device, in whose name it sent a request or form. */
export function useSentFor(): (id: string | undefined) => string | undefined {
  const isFamily = useIsFamily();
  const copies = useLocalRecords(kept => kept.sent);
  return id => (isFamily ? copies.find(copy => copy.id === id)?.body?.patientName : undefined);
}

/** What has been heard of a copy: changes by its id, and with `orAdd` the copy to start from where there is none. */
export type News = Partial<SentCopy> & {id: string; orAdd?: SentCopy};

function withNews(copies: readonly SentCopy[], news: readonly News[]): SentCopy[] {
  const byId = new Map(copies.map(copy => [copy.id, copy]));
  for (const {orAdd, ...changes} of news) {
    const copy = byId.get(changes.id) ?? orAdd;
    if (copy && !copy.deleted) byId.set(copy.id, {...copy, ...changes});
  }
  // A message that was read needs no copy.
  return [...byId.values()].filter(({kind, read, finished}) => kind !== 'message' || !(read || finished));
}

/** Keeps the copies in step with what the views show. */
export function useCopyNews(news: readonly News[]): void {
  const copies = useLocalRecords(kept => kept.sent);
  const newsAsText = JSON.stringify(news);
  const isNew = JSON.stringify(withNews(copies, news)) !== JSON.stringify(copies);
  useEffect(() => {
    if (isNew) void changeLocalRecords(({sent}) => ({sent: withNews(sent, news)}));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `news` is a new array on every render
  }, [newsAsText, isNew]);
}

/** Asks how these expired records ended, for a device that was away at the time. */
export function useEndings(code: string, ended: readonly SentCopy[]): void {
  const ids = ended
    .filter(({finished, unsent}) => finished === undefined && !unsent)
    .slice(-MOST_ENDINGS)
    .map(({id}) => id)
    .join();
  const input = ids ? {params: {code}, query: {ids}} : null;
  useCopyNews(useView('patient', unansweredRoutes.endings, input, {memoryOnly: true}).data?.items ?? []);
}
