import {useEffect, useEffectEvent, useState} from 'react';
import type {DisplayCall, DisplayView} from '#common/contract/displays';
import {SECOND} from '#common/domain/time';
import {useLanguage, useStaffWords} from '#common/i18n';
import {tellScreenReader, chime} from '#common/platform/attention';
import {speak} from '#common/platform/attention/speech';
import {useSound} from './useSound';

const CHIME_LASTS = 1.2 * SECOND;
const SHOWN_AT_LEAST = 4 * SECOND;
/** More than a day's, and still a bound for a TV that runs for months. */
const CALLS_REMEMBERED = 2000;

const pause = (milliseconds: number): Promise<void> => new Promise(resolve => setTimeout(resolve, milliseconds));

/**
 * Announces each new call in turn, whole, and returns the one that is being announced.
 * A call that was undone before its turn is never made, and none is repeated when an undo brings it back.
 */
export function useAnnouncements({
  calls,
  lastCallAt,
}: Pick<DisplayView, 'calls' | 'lastCallAt'>): DisplayCall | undefined {
  const t = useStaffWords();
  const language = useLanguage();
  // Calls up to this one were made before the TV was switched on.
  const [startedAfter] = useState(lastCallAt ?? '');
  const [made, setMade] = useState<string[]>([]);
  const [currentKey, setCurrentKey] = useState<string>();
  const next = currentKey ? undefined : calls.find(({key, calledAt}) => calledAt > startedAfter && !made.includes(key));

  const make = useEffectEvent(async ({key, number, roomName}: DisplayCall) => {
    setCurrentKey(key);
    setMade([...made, key].slice(-CALLS_REMEMBERED));
    const {sound} = useSound.getState();
    const text = t(roomName ? 'display.spoken' : 'display.spokenReception', {number, room: roomName});
    tellScreenReader(text, 'assertive');
    if (sound !== 'off') chime('call');
    const spoken = sound === 'speech' && pause(CHIME_LASTS).then(() => speak(text, language));
    await Promise.all([spoken, pause(SHOWN_AT_LEAST)]);
    setCurrentKey(undefined);
  });
  useEffect(() => void (next && make(next)), [next]);

  return calls.find(({key}) => key === currentKey);
}
