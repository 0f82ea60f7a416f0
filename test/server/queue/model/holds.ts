import type {Action, Step} from './actions';
import {ACTIVE, type State} from './practice';

/** Follows which rooms must be busy although no ticket uses them. */
export function roomHolds() {
  const held = new Set<string>();
  /** By the path of an undo: the holds that its action ended by calling somebody there. */
  const givenBackBy = new Map<string, string[]>();

  function follow(before: State, after: State, {kind}: Step, action?: Action, answer?: {status: number; body}) {
    if (kind === 'night') held.clear();
    if (!answer || answer.status >= 300) return;
    if (kind === 'markRoom') held[action.body.status === 'busy' ? 'add' : 'delete'](answer.body.id);
    for (const roomId of givenBackBy.get(action.path) ?? []) held.add(roomId);
    for (const {id, state, roomId} of kind === 'erase' ? before.tickets : []) {
      if (state === 'in_room' && roomId && !after.tickets.some(ticket => ticket.id === id)) held.add(roomId);
    }
    const used = [...held].filter(id =>
      after.tickets.some(({roomId, state}) => roomId === id && ACTIVE.includes(state)),
    );
    for (const id of used) held.delete(id);
    if (answer.body.undoId) givenBackBy.set(`/undo/${answer.body.undoId}`, used);
  }

  return {held, follow};
}
