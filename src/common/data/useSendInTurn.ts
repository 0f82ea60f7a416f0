import {useEffect, useEffectEvent, useRef, useState} from 'react';

/**
 * For a field that takes one entry after another. An Enter that comes while the last entry is unanswered waits for it.
 * `send` gives whether its entry was stored, and then takes it out of `text`.
 */
export function useSendInTurn(text: string, busy: boolean, send: () => Promise<boolean>): () => void {
  const enteredMeanwhile = useRef<string>(undefined);
  const [due, setDue] = useState<{entered: string}>();

  async function press(): Promise<void> {
    enteredMeanwhile.current = busy ? text : undefined;
    if (busy || !(await send())) return;
    const entered = enteredMeanwhile.current;
    if (entered) setDue({entered});
  }

  // Whoever has typed on since that Enter is not done yet.
  const sendRest = useEffectEvent((entered: string) => void (text.trim() && entered.endsWith(text) && press()));
  useEffect(() => due && sendRest(due.entered), [due]);
  return () => void press();
}
