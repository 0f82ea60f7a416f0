import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {isOnline, useConnection} from '../api/connection';

/** Calls `markRead` once the message can really be seen: not in a hidden tab, and again after being offline. */
export function useMarkRead(messageId: string | undefined, markRead: (messageId: string) => Promise<unknown>): void {
  const online = useConnection(connection => isOnline(connection));
  const [inFront, setInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => setInFront(state === 'active'));
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    // After a failure it stays unread, which loses nothing.
    if (messageId && online && inFront) markRead(messageId).catch(() => {});
  }, [messageId, online, inFront, markRead]);
}
