import {onTap} from './activity.web';

const LONGEST_SPEECH_MS = 12_000;

/** A tablet speaks only if its first sentence came from a tap. Returns the way to stop waiting for one. */
export function unlockSpeech(): () => void {
  const stop = onTap(() => {
    stop();
    void speak('', 'en');
  });
  return stop;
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
