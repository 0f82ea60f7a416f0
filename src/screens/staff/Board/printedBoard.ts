import type {StaffBooking} from '#common/contract/bookings';
import type {Board} from '#common/contract/desk';
import type {BoardTicket} from '#common/contract/tickets';
import type {PrintableDocument} from '#common/platform/types';
import {tagsOf, type Wording} from '#components/board/ticketTags';
import {purposeOf} from '#components/board/visitPurpose';
import {foundIn, rowsOf} from './found';
import {nameOf} from './ticketActions';

/** The board on paper, made from what is on the screen, so that a morning can go on without the network. */
export function printedBoard(
  title: string,
  board: Board,
  bookings: readonly StaffBooking[],
  wording: Wording,
): PrintableDocument {
  const {t, time} = wording;
  const line = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');
  const ticketLine = (ticket: BoardTicket): string =>
    line(
      `☐ ${nameOf(ticket)}`,
      ticket.state !== 'waiting' && `→ ${ticket.roomName ?? t('board.reception')}`,
      ...tagsOf(ticket, wording).map(({label}) => label),
      ticket.phone,
      purposeOf(ticket, wording.language),
    );
  const bookingLine = ({start, name, phone, reason}: StaffBooking): string =>
    line(`☐ ${name}`, t('board.tag.booked', {time: time(start)}), phone, reason);
  return {
    title,
    sections: board.queues.map(queue => {
      const found = foundIn(queue, bookings, '');
      const lines = [...rowsOf(found).map(ticketLine), ...found.bookings.map(bookingLine)];
      return {heading: queue.name, lines: lines.length > 0 ? lines : [t('board.empty')]};
    }),
  };
}
