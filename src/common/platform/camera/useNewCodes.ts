import {useRef} from 'react';

/** A camera reports the same code many times a second; this passes it on once. */
export function useNewCodes(onCode: (text: string) => void): (text: string | undefined) => void {
  const last = useRef<string>(undefined);
  return text => {
    if (!text || text === last.current) return;
    last.current = text;
    onCode(text);
  };
}
