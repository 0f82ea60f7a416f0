import {CHIME_NOTES, NOTE_FADES_TO, NOTE_GAP_SECONDS, NOTE_SECONDS, NOTE_VOLUME, VIBRATION_MS} from './chimes';
import type {Chime, Urgency} from './types';

const ANNOUNCEMENT_DELAY_MS = 100;
const ANNOUNCEMENT_STAYS_MS = 7000;
const LONGEST_SPEECH_MS = 12_000;

let audio: AudioContext | undefined;

/** Call it from a tap: browsers play nothing before one. */
export function unlockSound(): void {
  audio ??= new AudioContext();
  void audio.resume();
}

export function chime(kind: Chime): void {
  // Notes scheduled while sound is held back would all ring at the next tap.
  if (navigator.userActivation?.hasBeenActive === false && (audio ??= new AudioContext()).state !== 'running') return;
  unlockSound();
  CHIME_NOTES[kind].forEach((frequency, index) => playNote(audio!, frequency, index * NOTE_GAP_SECONDS));
}

function playNote(context: AudioContext, frequency: number, delay: number): void {
  const start = context.currentTime + delay;
  const volume = new GainNode(context);
  volume.gain.setValueAtTime(NOTE_VOLUME, start).exponentialRampToValueAtTime(NOTE_FADES_TO, start + NOTE_SECONDS);
  const note = new OscillatorNode(context, {frequency});
  note.connect(volume).connect(context.destination);
  note.start(start);
  note.stop(start + NOTE_SECONDS);
}

export function vibrate(): void {
  // Safari cannot vibrate.
  navigator.vibrate?.(VIBRATION_MS);
}

const liveRegions: Partial<Record<Urgency, HTMLElement>> = {};

function addLiveRegion(urgency: Urgency): HTMLElement {
  const region = document.createElement('div');
  region.setAttribute('aria-live', urgency);
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  return document.body.appendChild(region);
}

export function announce(text: string, urgency: Urgency = 'polite'): void {
  const region = (liveRegions[urgency] ??= addLiveRegion(urgency));
  const line = Object.assign(document.createElement('p'), {textContent: text});
  // Screen readers miss text that arrives together with its region.
  setTimeout(() => region.append(line), ANNOUNCEMENT_DELAY_MS);
  setTimeout(() => line.remove(), ANNOUNCEMENT_STAYS_MS);
}

/** Settles once the text has been spoken, or could not be. */
export function speak(text: string, language: string): Promise<void> {
  // Many TVs' browsers have no voice.
  if (!window.speechSynthesis) return Promise.resolve();
  return new Promise(resolve => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.onend = utterance.onerror = () => resolve();
    // Some voices never report their end, which would hold up every later call.
    setTimeout(resolve, LONGEST_SPEECH_MS);
    window.speechSynthesis.speak(utterance);
  });
}

/** Keeps the screen on until the returned function is called. A browser may refuse, to save its battery. */
export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const request = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  };
  // Browsers drop the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', request);
  request();
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then(held => held?.release());
  };
}
