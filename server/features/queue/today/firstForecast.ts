// A ticket records two forecasts: its first window, which the statistics compare with the call, and its likely turn
// when the patient sets off, against which a later delay is measured.
import type {Forecast} from '#common/domain/forecast';
import {isWaiting} from '#common/domain/queue/states';
import type {TicketRow} from './rows';

const hasJustSetOff = ({presence, expectedAt}: TicketRow): boolean => presence === 'on_way' && expectedAt === null;

export const lacksFirstForecast = (ticket: TicketRow): boolean =>
  isWaiting(ticket) && (ticket.promisedFrom === null || hasJustSetOff(ticket));

export const firstForecastOf = (ticket: TicketRow, {earliest, likely, latest}: Forecast): Partial<TicketRow> => ({
  ...(ticket.promisedFrom === null && {promisedFrom: earliest, promisedUntil: latest}),
  ...(hasJustSetOff(ticket) && {expectedAt: likely}),
});
