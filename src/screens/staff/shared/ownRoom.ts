import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {useStaff} from '#common/data/practice';
import {onStoredElsewhere, storage} from '#common/platform/storage';

export interface OwnRoom {
  queueId: string;
  /** Missing in a practice without rooms. */
  roomId?: string;
}

/** By practice. It stays with the device, as a doctor's computer stays in its room. */
const useOwnRooms = create<{chosen: Record<string, OwnRoom>}>()(
  persist(() => ({chosen: {}}), {name: 'ownRoom', storage: createJSONStorage(() => storage)}),
);
onStoredElsewhere(key => key === 'ownRoom' && useOwnRooms.persist.rehydrate());

export function useOwnRoom(): [OwnRoom | undefined, (own: OwnRoom) => void] {
  const {id} = useStaff().practice;
  return [
    useOwnRooms(({chosen}) => chosen[id]),
    own => void useOwnRooms.setState(({chosen}) => ({chosen: {...chosen, [id]: own}})),
  ];
}
