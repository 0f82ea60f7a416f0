import {bookingProblems, checkInRoutes, type StaffBooking} from '#common/contract/bookings';
import type {Input, StaffAnswer} from '#common/contract/route';
import {act, type Outcome} from '#common/data/useAction';
import {useTranslations} from '#common/i18n';
import {confirm, toast} from '#common/overlays';

/** Sends with `inline`, since a refusal may be a question. */
type Send = (input: Input<typeof checkInRoutes.checkIn>) => Promise<Outcome<StaffAnswer<typeof checkInRoutes.checkIn>>>;

async function offerToTakeAlong(
  {id, name}: StaffBooking,
  companions: StaffBooking[],
  evenIfClosed: boolean,
): Promise<void> {
  if (companions.length === 0) return;
  const t = useTranslations.getState().staff;
  const sure = await confirm({
    title: t('together.question', {name}),
    body: companions.map(companion => companion.name).join(', '),
    confirmLabel: t('together.yes'),
    cancelLabel: t('together.no'),
  });
  const body = {together: companions.map(companion => companion.id), evenIfClosed};
  if (sure) await act('staff', checkInRoutes.checkIn, {params: {id}, body, shown: {state: 'checked_in'}});
}

/** Checks a booking in, but asks first if the day is closed or its patient holds a ticket. Undefined if nothing was done. */
export async function checkInAtDesk(booking: StaffBooking, send: Send): Promise<StaffBooking | undefined> {
  const t = useTranslations.getState().staff;
  const {id, name, start} = booking;
  const body = {evenIfClosed: false, unlessTicketHeld: true};
  for (;;) {
    const outcome = await send({params: {id}, body: {...body}, shown: {start}});
    if (outcome.ok) {
      await offerToTakeAlong(booking, outcome.answer.companions ?? [], body.evenIfClosed);
      return outcome.answer;
    }
    const {code, status} = outcome.problem;
    if (code === bookingProblems.check_in_closed.code) body.evenIfClosed = true;
    else if (code === bookingProblems.ticket_held.code) body.unlessTicketHeld = false;
    else return void (status !== 0 && toast(outcome.errorText, {failed: checkInRoutes.checkIn}));
    const sure = await confirm({
      title: t('board.bookings.question', {name}),
      body: code === bookingProblems.ticket_held.code ? outcome.errorText : t('board.bookings.dayClosed'),
      confirmLabel: t('board.bookings.anyway'),
    });
    if (!sure) return undefined;
  }
}
