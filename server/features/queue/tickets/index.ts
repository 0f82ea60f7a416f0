import {ticketRoutes, type Ticket} from '#common/contract/tickets';
import {byId, idIn, implement, type Feature} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {admit, originOf, refuseBeyondShare} from '#server/features/identity';
import {linkToRecord} from '#server/features/notify';
import type {TicketRow} from '../today/rows';
import {forecastLongQueues, loadToday, loadTodayAtDesk} from '../today/today';
import {changeAsPatient, changeAsStaff, takeCompanionsAlong} from './changes';
import {checkInEndpoints, eraseTicketOfBooking, keepWaiting} from './checkIn';
import {activeTicketsOn, reachableTicket} from './claim';
import {correctTicketOfBooking} from './corrections';
import {editDay, type DayEdit} from './dayEdit';
import {bringToToday, retireLongExpired} from './clockJump';
import {addUndoableWalkIn, deskEndpoints, onTicket} from './desk';
import {endDays, eraseTickets} from './endings';
import {join} from './join';
import {myRoomEndpoints} from './myRoom';
import {letOneAhead} from './places';
import {searchEndpoints} from './search';
import {ticketMessageListeners} from './ticketMessages';
import {patientTicket, patientView, staffTicket, staffView} from './views';

/** The action gives the id of the ticket to answer with. */
const asPatient = async (scope: Scope, action: (edit: DayEdit) => Promise<string>): Promise<Ticket> =>
  patientView(scope, await editDay(scope, 'patient', action));

/** More persons count against the address that the ticket came from, wherever the patient is by now. */
async function refuseLargerParty(scope: Scope, ticket: TicketRow, persons = ticket.persons): Promise<void> {
  const sourceRef = persons > ticket.persons && (await originOf(scope, ticket.id));
  if (sourceRef) await refuseBeyondShare(scope, sourceRef, {persons: persons - ticket.persons});
}

const ticketEndpoints = implement(ticketRoutes, {
  join: {
    via: ({body}) => ['queues', body.queueId],
    async run({scope, caller, language, body, address, services}) {
      const ticket = await (caller.kind === 'staff'
        ? addUndoableWalkIn(scope, body, language)
        : admit({scope, address, deviceRef: caller.deviceRef}, 'ticket', {persons: body.persons ?? 1, tickets: 1}, () =>
            asPatient(scope, edit => join(edit, {deviceRef: caller.deviceRef, language}, body)),
          ));
      return {...ticket, link: await linkToRecord(scope, services.publicUrl, ticket.id)};
    },
  },
  async list({scope}) {
    await forecastLongQueues(scope);
    const today = await loadTodayAtDesk(scope);
    return {items: await scope.mapInTurns(today.tickets, row => staffTicket(today, scope, row))};
  },
  get: {
    via: idIn('tickets'),
    run: async ({scope, caller, params}) =>
      caller.kind === 'staff'
        ? staffView(scope, params.id)
        : patientView(scope, (await reachableTicket(scope, caller.deviceRef, params.id)).id),
  },
  async current({scope, caller}) {
    const today = await loadToday(scope);
    const held = await activeTicketsOn(scope, caller.deviceRef);
    const [ticket = null, ...others] = held.map(row => patientTicket(today, scope, row));
    return {ticket, others: others.length > 0 ? others : undefined};
  },
  change: {
    via: idIn('tickets'),
    current: byId(staffView),
    run: ({scope, caller, params, body}) =>
      caller.kind === 'staff'
        ? onTicket(scope, params.id, (edit, id) => changeAsStaff(edit, id, body))
        : asPatient(scope, async edit => {
            const ticket = await reachableTicket(scope, caller.deviceRef, params.id);
            await refuseLargerParty(scope, ticket, body.persons);
            changeAsPatient(edit, ticket, body);
            if (ticket.deviceRef === caller.deviceRef) takeCompanionsAlong(edit, ticket, body);
            return params.id;
          }),
  },
  letOneAhead: {
    via: idIn('tickets'),
    run: ({scope, caller, params}) =>
      asPatient(scope, async edit => {
        letOneAhead(edit, (await reachableTicket(scope, caller.deviceRef, params.id)).id);
        return params.id;
      }),
  },
});

export const tickets: Feature = {
  endpoints: [...ticketEndpoints, ...deskEndpoints, ...myRoomEndpoints, ...checkInEndpoints, ...searchEndpoints],
  listeners: {
    ...ticketMessageListeners,
    clock_corrected: bringToToday,
    expiring: async (scope, {table, ids}) => table === 'tickets' && retireLongExpired(scope, ids),
    booking_corrected: correctTicketOfBooking,
    booking_handed_over: keepWaiting,
    check_in_withdrawn: eraseTicketOfBooking,
    device_erasing: (scope, {deviceRef}) => eraseTickets(scope, ticket => ticket.deviceRef === deviceRef),
  },
  jobs: [endDays],
};
