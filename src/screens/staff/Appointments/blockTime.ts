import {agendaRoutes} from '#common/contract/agenda';
import {act} from '#common/data/useAction';
import type {Timed} from '#common/domain/booking/booking';
import {iso} from '#common/domain/time';
import {useTranslations} from '#common/i18n';
import {toast, toastWithUndo} from '#common/overlays';

/** Blocks a doctor's free time, or offers blocked time again. Gives whether the server has answered. */
export async function blockTime(queueId: string, {start, minutes}: Timed, blocked: boolean): Promise<boolean> {
  const t = useTranslations.getState().staff;
  const time = {queueId, start: iso(start), minutes};
  const outcome = await act('staff', agendaRoutes.block, {body: {...time, blocked}});
  if (!outcome.ok) return false;
  if (outcome.answer.slots === 0) toast(t('appointments.changed.nothing'), {failed: agendaRoutes.block});
  else {
    toastWithUndo(t(blocked ? 'appointments.blocked' : 'appointments.unblocked'), () =>
      act('staff', agendaRoutes.block, {body: {...time, blocked: !blocked}}),
    );
  }
  return true;
}
