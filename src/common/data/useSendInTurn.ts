import {useEffect, useEffectEvent, useRef, useState} from 'react';

/**
 * For a field that takes one entry after another. An Enter that comes while the last entry is unanswered waits for it.
 * `send` gives whether its entry was stored, and then takes it out of `text`.
 */
export function useSendInTurn(text: string, busy: boolean, send: () => Promise<boolean>): () => void {
  const sent = useRef<string>(undefined);
  const enteredMeanwhile = useRef<string>(undefined);
  const [due, setDue] = useState<{entered: string}>();

  async function press(): Promise<void> {
    if (busy) {
      // Only the first counts: two entries that have run together must not go as one.
      if (text !== sent.current) enteredMeanwhile.current ??= text;
      return;
    }
    sent.current = text;
    enteredMeanwhile.current = undefined;
    if (!(await send())) return;
    const entered = enteredMeanwhile.current;
    if (entered) setDue({entered});
  }

  // Whoever has typed on since that Enter is not done yet.
  const sendRest = useEffectEvent((entered: string) => void (text.trim() && entered.endsWith(text) && press()));
  useEffect(() => due && sendRest(due.entered), [due]);
  return () => void press();
}
