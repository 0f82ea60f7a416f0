import type {Chime} from '../types';

/** Pitches in hertz, played one after another. The phone's sound files are made from the same notes. */
export const CHIME_NOTES: Record<Chime, number[]> = {call: [659, 523, 784], message: [880]};
export const NOTE_GAP_SECONDS = 0.22;
export const NOTE_SECONDS = 0.7;
export const NOTE_VOLUME = 0.3;
export const NOTE_FADES_TO = 0.001;

export const VIBRATION_MS = 600;
