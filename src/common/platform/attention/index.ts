import {AccessibilityInfo, Vibration} from 'react-native';
import Sound from 'react-native-sound';
import type {Chime, Urgency} from '../types';
import {VIBRATION_MS} from './chimes';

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

export function tellScreenReader(text: string, urgency: Urgency = 'polite'): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: urgency === 'polite'});
}

/** Only browsers hold sound back until a tap. */
export function unlockSound(): void {}
export const keepSoundReady = (): (() => void) => () => {};
