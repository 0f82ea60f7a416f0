import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {useShallow} from 'zustand/react/shallow';
import {identityStore} from '#common/client/identity';
import type {BoardQueue} from '#common/contract/desk';
import type {Room} from '#common/contract/rooms';
import type {BoardTicket} from '#common/contract/tickets';
import type {Day, Instant} from '#common/domain/time';
import {onStoredElsewhere, storage} from '#common/platform/storage';

export type OpenDialog =
  | {kind: 'ticket' | 'edit'; ticket: BoardTicket}
  | {kind: 'walkIn' | 'pause'; queueId: string}
  | {kind: 'room'; queueId: string; taken: {room: string; number: string}; call: (room: Room | null) => Promise<void>}
  | {kind: 'broadcast'; queueId?: string}
  | {kind: 'finished' | 'help'};

export interface Step {
  text: string;
  madeAt: Instant;
  /** False when it could not be tried, and so is still there to be undone. */
  undo: () => Promise<boolean>;
}

interface DeskState {
  /** The queue that the keys act on, and the one that a phone shows. */
  queueId: string | null;
  /** The row that has the focus. */
  ticketId: string | null;
  /** The row that a key has last gone to. It is drawn even while out of view, so that it can take the focus. */
  soughtId: string | null;
  dialog: OpenDialog | null;
  /** The ids of tickets, queues, rooms and bookings with a press under way. */
  pending: readonly string[];
  /** This desk's own actions, the latest last. */
  steps: readonly Step[];
  /** The board's day, on which the steps were made. */
  day: Day | null;
  dragging: boolean;
  /** By room: the ticket that this desk last called there. */
  ownCalls: Readonly<Record<string, string>>;
}

/** Holds names, so it stays in memory and goes with the sign-in. */
export const useDesk = identityStore<DeskState>('staff', () => ({
  queueId: null,
  ticketId: null,
  soughtId: null,
  dialog: null,
  pending: [],
  steps: [],
  day: null,
  dragging: false,
  ownCalls: {},
}));

/** The ids among these rows that have a press under way. Only whoever asks for a row is drawn again by its press. */
export const usePending = (rows: readonly {id: string}[]): readonly string[] =>
  useDesk(useShallow(desk => desk.pending.filter(id => rows.some(row => row.id === id))));

export const openDialog = (dialog: OpenDialog): void => useDesk.setState({dialog});
export const closeDialog = (): void => useDesk.setState({dialog: null});

/** For a dialog that closes on an answer: if that comes late, another dialog may be open, and stays. */
export function useCloseOwnDialog(): () => void {
  const own = useDesk(desk => desk.dialog);
  return () => void (useDesk.getState().dialog === own && closeDialog());
}

interface DeskSettings {
  /** By queue; null is reception. Kept for each computer, so that a doctor's own always calls into their room. */
  rooms: Record<string, string | null>;
  letterKeys: boolean;
  printSlips: boolean;
}

export const useDeskSettings = create<DeskSettings>()(
  persist((): DeskSettings => ({rooms: {}, letterKeys: true, printSlips: false}), {
    name: 'desk',
    storage: createJSONStorage(() => storage),
  }),
);
// The settings are stored as one value, so a tab with an old copy would put another's change back.
onStoredElsewhere(key => key === 'desk' && useDeskSettings.persist.rehydrate());

export const chooseUsualRoom = (queueId: string, room: Room | null): void =>
  void useDeskSettings.setState(({rooms}) => ({rooms: {...rooms, [queueId]: room?.id ?? null}}));

/** `guessed`: this desk never chose a room, so it is the one that the queue's latest call went to. */
export type UsualRoom = Room & {guessed?: true};

/** Null is reception. */
export function usualRoom(
  queue: BoardQueue,
  rooms: readonly Room[],
  own = useDeskSettings.getState().rooms[queue.id],
): UsualRoom | null {
  if (own === null) return null;
  const latest = rooms.find(({id}) => id === queue.lastRoomId);
  return rooms.find(({id}) => id === own) ?? (latest ? {...latest, guessed: true} : null);
}
