import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {storage} from '../../common/platform/storage';

export const SOUNDS = ['chime', 'speech', 'off'] as const;
export type Sound = (typeof SOUNDS)[number];

interface SoundState {
  sound: Sound;
  /** A browser plays nothing until somebody has pressed something on the page. */
  unlocked: boolean;
}

export const useSound = create<SoundState>()(
  persist((): SoundState => ({sound: 'chime', unlocked: false}), {
    name: 'tv',
    storage: createJSONStorage(() => storage),
    partialize: ({sound}) => ({sound}),
  }),
);
