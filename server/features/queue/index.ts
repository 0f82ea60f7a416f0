// Who waits, and for how long: tickets, queues, rooms, arrival, statistics and the TV.
import type {Feature} from '#server/core/feature';
import {arrival} from './arrival';
import {displays} from './displays';
import {queues} from './queues';
import {rooms} from './rooms';
import {statistics} from './statistics';
import {tickets} from './tickets';

export const queueFeatures: Feature[] = [queues, rooms, tickets, arrival, statistics, displays];

export {readTicketCard} from './arrival/ticketCards';
export {readTicketMessage} from './tickets/ticketMessages';
export {checkInUnasked} from './tickets/checkIn';
export {addUndoableWalkIn} from './tickets/desk';
export {claimSlip, makeRoomForTicket} from './tickets/claim';
export {removeWithBlock} from './tickets/desk';
export {boardTicket, patientTicket, patientView as patientTicketView} from './tickets/views';
export {publicHours, publicQueues, staffQueue} from './today/queueViews';
export {findQueue, listQueues} from './today/queues';
export type {TicketRow} from './today/rows';
export {listRooms} from './today/rooms';
export {findTicket, loadToday, loadTodayAtDesk, lookUpTicket} from './today/today';
export {earlierVisitsOf} from './today/visits';
export {tracesOfTickets} from './statistics/erasedCounts';
