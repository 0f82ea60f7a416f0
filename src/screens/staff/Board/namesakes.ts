import type {StaffBooking} from '#common/contract/bookings';
import type {BoardQueue} from '#common/contract/desk';
import type {Times} from '#common/data/useTimes';
import {isSamePerson} from '#common/domain/input/search';
import {confirm} from '#common/overlays';
import {rowsOf} from './found';
import {t} from './steps';

export interface Today {
  queues: readonly BoardQueue[];
  bookings: readonly StaffBooking[];
}

/** Asks where somebody of this name holds a ticket or is still expected today. Gives whether to add the walk-in. */
export async function askIfNamesake(
  name: string,
  {queues, bookings}: Today,
  times: Times,
  checkInInstead: (booking: StaffBooking) => void,
): Promise<boolean> {
  const tickets = queues.flatMap(rowsOf).filter(({patientName}) => isSamePerson(patientName, name));
  const expected = bookings.filter(booking => booking.state === 'booked' && isSamePerson(booking.name, name));
  if (tickets.length + expected.length === 0) return true;

  const queueOf = ({queueId}: {queueId: string}): string => queues.find(({id}) => id === queueId)?.name ?? '';
  const who = (named: string, birthDate: string | null): string =>
    birthDate ? `${named} (${times.date(birthDate)})` : named;
  const lines = [
    ...tickets.map(ticket =>
      t('board.namesake.ticket', {
        name: who(ticket.patientName, ticket.birthDate),
        number: ticket.number,
        queue: queueOf(ticket),
      }),
    ),
    ...expected.map(booking =>
      t('board.namesake.booking', {
        name: who(booking.name, booking.birthDate),
        time: times.time(booking.start),
        queue: queueOf(booking),
      }),
    ),
  ];
  const [booking] = expected;
  return confirm({
    title: t('board.namesake.title'),
    body: lines.join('\n'),
    confirmLabel: t('board.namesake.add'),
    alternative: booking && {
      label: t('board.namesake.checkIn', {time: times.time(booking.start)}),
      onPress: () => checkInInstead(booking),
    },
  });
}
