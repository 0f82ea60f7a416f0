import type {BoardTicket} from '#common/contract/tickets';
import {useTranslations, type StaffKey, type Values} from '#common/i18n';

/** The staff's translations, for code outside a component. */
export const t = (key: StaffKey, values?: Values): string => useTranslations.getState().staff(key, values);

export const nameOf = ({number, patientName}: BoardTicket): string => `${number} ${patientName}`;

export const callText = (ticket: BoardTicket): string =>
  t(ticket.roomName ? 'board.did.call' : 'board.did.callToReception', {who: nameOf(ticket), room: ticket.roomName});

/** Someone who was sent on waits again when their visit ends. */
export function endText(ticket: BoardTicket): string {
  const who = nameOf(ticket);
  if (ticket.state === 'waiting') return t('myRoom.returned', {who});
  return t(ticket.state === 'no_show' ? 'board.did.no_show' : 'board.did.done', {who});
}
