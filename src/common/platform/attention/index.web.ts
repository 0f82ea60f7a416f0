import type {Chime, Urgency} from '../types';
import {onTap} from './activity.web';
import {CHIME_NOTES, NOTE_FADES_TO, NOTE_GAP_SECONDS, NOTE_SECONDS, NOTE_VOLUME, VIBRATION_MS} from './chimes';
import {reportNeedsTap} from './needsTap';

const ANNOUNCEMENT_DELAY_MS = 100;
const ANNOUNCEMENT_STAYS_MS = 7000;
/** A chime that sound was held back for is dropped, or it would ring at the next tap. */
const LATEST_CHIME_MS = 1000;
const CHIME_LASTS_MS = 2000;

let audio: AudioContext | undefined;

const reportSound = (): void => reportNeedsTap('sound', () => audio?.state !== 'running');

/** Call it from a tap: browsers play nothing before one. */
export function unlockSound(): void {
  audio ??= Object.assign(new AudioContext(), {onstatechange: reportSound});
  audio.resume().catch(() => {});
}

/** WebKit takes sound away with every reload or phone call, and gives it back only inside a tap. Returns the way to stop. */
export function keepSoundReady(): () => void {
  unlockSound();
  reportSound();
  return onTap(unlockSound);
}

export function chime(kind: Chime): void {
  unlockSound();
  const context = audio!;
  const dueAt = performance.now();
  const play = (): void => {
    if (performance.now() - dueAt > LATEST_CHIME_MS) return;
    if (kind === 'call') ringThroughSilentSwitch();
    CHIME_NOTES[kind].forEach((frequency, index) => playNote(context, frequency, index * NOTE_GAP_SECONDS));
  };
  if (context.state === 'running') play();
  else context.resume().then(play, () => {});
}

/** An iPhone's browser cannot vibrate either. Only for the chime, because this kind of sound pauses the patient's music. */
function ringThroughSilentSwitch(): void {
  const {audioSession} = navigator as {audioSession?: {type: string}};
  if (!audioSession) return;
  audioSession.type = 'playback';
  setTimeout(() => (audioSession.type = 'auto'), CHIME_LASTS_MS);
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

export function tellScreenReader(text: string, urgency: Urgency = 'polite'): void {
  const region = (liveRegions[urgency] ??= addLiveRegion(urgency));
  const line = Object.assign(document.createElement('p'), {textContent: text});
  // Screen readers miss text that arrives together with its region.
  setTimeout(() => region.append(line), ANNOUNCEMENT_DELAY_MS);
  setTimeout(() => line.remove(), ANNOUNCEMENT_STAYS_MS);
}
