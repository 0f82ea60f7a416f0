import {useEffect} from 'react';
import {useConnection} from '../../api/connection';
import {useSpeech} from '../../i18n';
import {toast, useOverlays} from '../../overlays';

let staleViews = 0;

/** One toast for a whole spell of failing reads, however many views it takes in and however often they are asked. */
export function useStaleNews(isStale: boolean): void {
  useEffect(() => {
    if (!isStale) return;
    // A failed write or an Undo matters more, and without a network the banner says it all.
    const shown = useOverlays.getState().toast;
    if (staleViews++ === 0 && useConnection.getState().hasNetwork && !shown?.failed && !shown?.action)
      toast(useSpeech.getState().patient('common.notUpdated'));
    return () => void staleViews--;
  }, [isStale]);
}
