import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {GdtSettings} from '#common/contract/gdt';
import {onStoredElsewhere, storage} from '#common/platform/storage';
import {useStaff} from '../../practice';

/** How one computer talks to one practice's software. It holds nothing about a patient. */
export interface GdtDesk extends GdtSettings {
  isOn: boolean;
  /** New with each choice of a folder, so that every tab turns to it. Null while files go by hand. */
  folderId: string | null;
  /** Where a patient without a booking is queued at once. */
  queueId: string | null;
}

const FIRST_SETTINGS: GdtDesk = {
  isOn: false,
  folderId: null,
  queueId: null,
  ownName: 'WARTEZIM',
  softwareName: 'PRAX_EDV',
  charset: 'cp437',
  procedure: 'ALLG00',
  folderPath: '',
  fileName: '',
};

/** By practice, so that a folder's patients never reach another one that the same person works for. */
const useDesks = create<Record<string, GdtDesk>>()(
  persist(() => ({}), {name: 'gdt', storage: createJSONStorage(() => storage)}),
);
onStoredElsewhere(key => key === 'gdt' && useDesks.persist.rehydrate());

export const folderKeyOf = (practiceId: string): string => `gdt/${practiceId}`;

export const gdtDeskOf = (practiceId: string): GdtDesk => useDesks.getState()[practiceId] ?? FIRST_SETTINGS;

export function useGdtDesk(): GdtDesk {
  const {id} = useStaff().practice;
  return useDesks(desks => desks[id] ?? FIRST_SETTINGS);
}

export const changeGdtDesk = (practiceId: string, changes: Partial<GdtDesk>): void =>
  void useDesks.setState({[practiceId]: {...gdtDeskOf(practiceId), ...changes}});
