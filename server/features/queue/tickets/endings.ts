import {ACTIVE_STATES, isActive} from '#common/domain/queue/states';
import {SECOND} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {unexpired} from '#server/db/unexpired';
import {forEachPractice} from '#server/jobs/eachPractice';
import {throttled} from '#server/db/throttled';
import {markBusy} from '../today/rooms';
import {endedFor, storedTickets, type TicketRow} from '../today/rows';
import {editDay} from './dayEdit';

declare module '#server/core/events' {
  interface Events {
    /** Raised before the tickets are ended and deleted, so a listener can still read them. */
    tickets_erasing: {ticketIds: string[]};
  }
}

/** Reads already show yesterday's tickets as ended. This stores it, and so tells their owners why. */
export const endDays: Job = {
  name: 'endDays',
  every: 10 * SECOND,
  async run(services) {
    const {database, store, clock} = services;
    const due = await database.db
      .selectFrom('tickets')
      .select('practiceId')
      .where('state', 'in', ACTIVE_STATES)
      .where('dayEndsAt', '<=', clock())
      .where(unexpired(clock()))
      .groupBy('practiceId')
      .execute();
    const ids = due.map(({practiceId}) => practiceId);
    await forEachPractice(services, 'endDays', ids, id =>
      throttled(database, () => store.write(id, scope => editDay(scope, 'clock', () => {}))),
    );
  },
};

/** Ends them first, which frees a room that they were only called to. One that they are in stays busy. */
export async function eraseTickets(scope: Scope, isMeant: (ticket: TicketRow) => boolean): Promise<void> {
  const meant = (await storedTickets(scope)).filter(isMeant).map(({id}) => id);
  if (meant.length === 0) return;
  await scope.emit({type: 'tickets_erasing', ticketIds: meant});
  const occupiedRoomIds = await editDay(scope, 'patient', edit => {
    const inRooms = meant.map(id => edit.ticket(id)).filter(({state}) => state === 'in_room');
    for (const id of meant) if (isActive(edit.ticket(id))) edit.change(id, endedFor('by_patient', scope.now));
    return inRooms.flatMap(({roomId}) => roomId ?? []);
  });
  for (const roomId of occupiedRoomIds) await markBusy(scope, roomId);
  await editDay(scope, 'patient', edit => meant.forEach(id => edit.remove(id)));
}
