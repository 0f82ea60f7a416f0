import {useEffect, useEffectEvent, useState} from 'react';
import type {DisplayCall} from '../../common/contract/displays';
import {SECOND} from '../../common/domain/time';
import {useLanguage, useStaffWords} from '../../common/i18n';
import {announce, chime, speak} from '../../common/platform/attention';
import {useSound} from './useSound';

const CHIME_LASTS = 1.2 * SECOND;
const SHOWN_AT_LEAST = 4 * SECOND;

const pause = (milliseconds: number): Promise<void> => new Promise(resolve => setTimeout(resolve, milliseconds));

/**
 * Announces each new call in turn, whole, and returns the one that is being announced.
 * A call that was undone before its turn is never made, and what was there at the start is not repeated.
 */
export function useAnnouncements(calls: readonly DisplayCall[]): DisplayCall | undefined {
  const t = useStaffWords();
  const language = useLanguage();
  const [made, setMade] = useState(() => calls.map(({key}) => key));
  const [currentKey, setCurrentKey] = useState<string>();
  const next = currentKey ? undefined : calls.find(({key}) => !made.includes(key));

  const make = useEffectEvent(async ({key, number, roomName}: DisplayCall) => {
    setCurrentKey(key);
    // Forgets calls that have gone, so that days of running use no more memory than the first hour.
    setMade([...made.filter(known => calls.some(call => call.key === known)), key]);
    const {sound} = useSound.getState();
    const text = t(roomName ? 'display.spoken' : 'display.spokenReception', {number, room: roomName});
    announce(text, 'assertive');
    if (sound !== 'off') chime('call');
    const spoken = sound === 'speech' && pause(CHIME_LASTS).then(() => speak(text, language));
    await Promise.all([spoken, pause(SHOWN_AT_LEAST)]);
    setCurrentKey(undefined);
  });
  useEffect(() => void (next && make(next)), [next]);

  return calls.find(({key}) => key === currentKey);
}
