import {create} from 'zustand';

type Held = 'sound' | 'screen';

/** What the browser holds back until the next tap: sound, or keeping the screen on. Never set in the phone app. */
export const useNeedsTap = create<Record<Held, boolean>>(() => ({sound: false, screen: false}));

/** Long enough that a request for a tap neither flashes up at the start, nor vanishes under the finger that grants it. */
const SETTLES_IN_MS = 400;

/** Where `needsTap` returns undefined, as after its screen has closed, the state stays as it is. */
export function reportNeedsTap(what: Held, needsTap: () => boolean | undefined): void {
  setTimeout(() => useNeedsTap.setState(before => ({[what]: needsTap() ?? before[what]})), SETTLES_IN_MS);
}
