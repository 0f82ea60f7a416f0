// What a patient was first told is kept: the window for the statistics, the turn on setting off to notice a delay.
import type {Forecast} from '#common/domain/forecast';
import {isWaiting} from '#common/domain/queue/states';
import type {TicketRow} from './rows';

const hasJustSetOff = ({presence, expectedAt}: TicketRow): boolean => presence === 'on_way' && expectedAt === null;

export const lacksPromise = (ticket: TicketRow): boolean =>
  isWaiting(ticket) && (ticket.promisedFrom === null || hasJustSetOff(ticket));

export const promisesOf = (ticket: TicketRow, {earliest, likely, latest}: Forecast): Partial<TicketRow> => ({
  ...(ticket.promisedFrom === null && {promisedFrom: earliest, promisedUntil: latest}),
  ...(hasJustSetOff(ticket) && {expectedAt: likely}),
});
