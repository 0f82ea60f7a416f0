import type {Times} from '#common/data/useTimes';
import {endOf} from '#common/domain/booking/booking';
import {kindWords} from '#common/domain/booking/starterKinds';
import type {PrintableDocument} from '#common/platform/types';
import type {AgendaColumn, Visit} from '#components/agenda/columns';
import type {Wording} from '#components/board/ticketTags';
import {isEmpty} from './useCalendar';

/** The calendar on paper, made from what is on the screen, so that it also works without the network. */
export function printedAgenda(
  title: string,
  columns: readonly AgendaColumn[],
  {t, language}: Wording,
  {time, date}: Times,
): PrintableDocument {
  function line(visit: Visit): string {
    const {name, state, birthDate, phone, kind, reason} = visit.booking;
    return [
      `${state === 'checked_in' ? '☑' : '☐'} ${time(visit.start)}–${time(endOf(visit))}  ${name}`,
      birthDate && date(birthDate),
      kind && kindWords(kind, language).name,
      reason,
      phone,
    ]
      .filter(Boolean)
      .join(' · ');
  }
  return {
    title,
    sections: columns
      .filter(column => !isEmpty(column))
      .map(({title: heading, visits}) => ({
        heading,
        lines: visits.length > 0 ? visits.map(line) : [t('appointments.noBookings')],
      })),
  };
}
