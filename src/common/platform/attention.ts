import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AccessibilityInfo, Vibration} from 'react-native';
import Sound from 'react-native-sound';
import {VIBRATION_MS} from './chimes';
import type {Chime, Urgency} from './types';

export function chime(kind: Chime): void {
  // Ambient sound respects the mute switch and leaves music playing.
  Sound.setCategory('Ambient', true);
  const sound: Sound = new Sound(`chime_${kind}.wav`, Sound.MAIN_BUNDLE, error => {
    if (!error) sound.play(() => sound.release());
  });
}

export function vibrate(): void {
  Vibration.vibrate(VIBRATION_MS);
}

export function announce(text: string, urgency: Urgency = 'polite'): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: urgency === 'polite'});
}

/** Spoken calls are for the TV's browser. On a phone only the screen reader says them. */
export const speak: (text: string, language: string) => Promise<void> = async text => announce(text);

/** Only browsers hold sound back until a tap. */
export function unlockSound(): void {}
export const keepSoundReady = (): (() => void) => () => {};
export const unlockSpeech = keepSoundReady;

const keepingAwake = new Set<symbol>();

/** Keeps the screen on until every caller has let go. */
export function keepAwake(): () => void {
  const caller = Symbol();
  keepingAwake.add(caller);
  activateKeepAwake();
  return () => {
    keepingAwake.delete(caller);
    if (keepingAwake.size === 0) deactivateKeepAwake();
  };
}
