import {useEffect, useRef} from 'react';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import {chatRoutes} from '#common/contract/chat';
import {inboxRoutes, type InboxSummary} from '#common/contract/inbox';
import {deliveryRoutes} from '#common/contract/requests';
import type {InboxKind} from '#common/domain/requests/kinds';
import {MINUTE} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {tellScreenReader, chime, keepSoundReady} from '#common/platform/attention';
import {onActivity} from '#common/platform/attention/activity';
import {useView} from '../useView';

/** What a tab shows. */
export interface TabCounts {
  toDo: number;
  /** Deleted before the practice next opens, unless somebody deals with it today. */
  expiring?: number;
}

/** Sounds once for ids that it has not seen before. Those in the first view are not new. */
function useChimeOnNew(ids: readonly string[] | undefined, announcement: string): void {
  const known = useRef<Set<string>>(undefined);
  useEffect(keepSoundReady, []);
  useEffect(() => {
    if (!ids) return;
    const before = known.current;
    known.current = new Set(ids);
    if (!before || ids.every(id => before.has(id))) return;
    chime('message');
    tellScreenReader(announcement);
  }, [ids, announcement]);
}

/** A screen that was left open reports nothing: it takes a person's touch, pointer or key. */
function useReportActivity(isAsked: boolean): void {
  useEffect(() => {
    if (!isAsked) return undefined;
    let triedAt = -Infinity;
    return onActivity(() => {
      if (Date.now() - triedAt < MINUTE) return;
      triedAt = Date.now();
      callWhileCurrent('staff', deliveryRoutes.reportActivity, {}, {}).catch(() => {});
    });
  }, [isAsked]);
}

export const useInboxSummary = (): InboxSummary | undefined => useView('staff', inboxRoutes.summary, {}).data;

/** Of one kind, or of all. */
export const sumOf = (
  summary: InboxSummary | undefined,
  kind: InboxKind | undefined,
  count: (ofKind: InboxSummary['kinds'][number]) => number,
): number => summary?.kinds.reduce((sum, one) => ((kind ?? one.kind) === one.kind ? sum + count(one) : sum), 0) ?? 0;

/** Whether something with this expiry is gone before the practice next opens. */
export function useExpiresWhileClosed(): (expiresAt: string) => boolean {
  const nextWorkdayAt = useInboxSummary()?.nextWorkdayAt;
  return expiresAt => nextWorkdayAt === null || expiresAt <= (nextWorkdayAt ?? '');
}

export function useChatCounts(): Required<TabCounts> {
  const threads = useView('staff', chatRoutes.threads, {}).data?.items ?? [];
  const expiresWhileClosed = useExpiresWhileClosed();
  return {
    toDo: threads.reduce((sum, thread) => sum + thread.unread, 0),
    expiring: threads.filter(({unreadExpiresAt}) => unreadExpiresAt && expiresWhileClosed(unreadExpiresAt)).length,
  };
}

export function useRequestCounts(kind?: InboxKind): Required<TabCounts> {
  const summary = useInboxSummary();
  return {
    toDo: sumOf(summary, kind, ({counts}) => counts.open - counts.waiting),
    expiring: sumOf(summary, kind, ({expiring}) => expiring),
  };
}

export function useChatTab(): TabCounts {
  const threads = useView('staff', chatRoutes.threads, {}).data?.items;
  const fromPatients = threads?.flatMap(({last}) => (last?.from === 'patient' ? last.id : []));
  useChimeOnNew(fromPatients, useStaffWords()('chat.arrived'));
  return useChatCounts();
}

export const usePrescriptionsTab = (): TabCounts => useRequestCounts('prescription');

export function useInboxTab(): TabCounts {
  const summary = useInboxSummary();
  useChimeOnNew(summary?.latestNews, useStaffWords()('inbox.arrived'));
  useReportActivity(summary?.asksForActivity ?? false);
  return useRequestCounts();
}
