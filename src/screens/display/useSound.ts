import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {storage} from '#common/platform/storage';

export const SOUNDS = ['chime', 'speech', 'off'] as const;
export type Sound = (typeof SOUNDS)[number];

interface SoundState {
  sound: Sound;
}

export const useSound = create<SoundState>()(
  persist((): SoundState => ({sound: 'chime'}), {name: 'tv', storage: createJSONStorage(() => storage)}),
);
