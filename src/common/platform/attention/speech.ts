import {tellScreenReader} from '.';

/** Spoken calls are for the TV's browser. On a phone only the screen reader says them. */
export const speak: (text: string, language: string) => Promise<void> = async text => tellScreenReader(text);

export const unlockSpeech = (): (() => void) => () => {};
