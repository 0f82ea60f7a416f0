import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';
import {isOnline, useConnection} from '#common/client/connection';
import {SECOND} from '#common/domain/time';
import {onActivity} from '#common/platform/attention/activity';

/** What arrives this soon after a touch, such as the touch that opened the chat, is seen too. */
const STILL_THERE = SECOND;

/**
 * Calls `markRead` once a person has seen the message: they opened the chat, came back to the app, or touched it since.
 * A chat that was left open reads nothing.
 */
export function useMarkRead(
  messageId: string | undefined,
  markRead: (messageId: string) => Promise<unknown>,
  isLoaded: boolean,
): void {
  const online = useConnection(connection => isOnline(connection));
  const activeAt = useRef(-Infinity);
  // Opening the chat counts as a touch at the moment when its messages have loaded.
  useEffect(() => void (isLoaded && (activeAt.current = Date.now())), [isLoaded]);

  useEffect(() => {
    let due = online ? messageId : undefined;
    function mark(): void {
      if (!due || AppState.currentState === 'background') return;
      // After a failure it stays unread, which loses nothing.
      markRead(due).catch(() => {});
      due = undefined;
    }
    function noteActivity(): void {
      activeAt.current = Date.now();
      mark();
    }
    if (Date.now() - activeAt.current < STILL_THERE) mark();
    const appState = AppState.addEventListener('change', state => state === 'active' && noteActivity());
    const stop = onActivity(noteActivity);
    return () => {
      appState.remove();
      stop();
    };
  }, [messageId, online, markRead, isLoaded]);
}
