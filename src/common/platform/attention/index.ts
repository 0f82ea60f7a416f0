import {AccessibilityInfo, Platform, Vibration} from 'react-native';
import Sound from 'react-native-sound';
import type {Chime, Urgency} from '../types';
import {VIBRATION_MS} from './chimes';

export function chime(kind: Chime): void {
  // Ambient sound respects the mute switch and leaves music playing.
  // Android must be told to mix. On iOS the library would add an option that makes the category invalid.
  Sound.setCategory('Ambient', Platform.OS === 'android');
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
