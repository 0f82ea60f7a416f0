import type {ReactElement} from 'react';
import type {Moved, Unmoved} from '#common/contract/absences';
import type {StaffBooking} from '#common/contract/bookings';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {ReachStatus} from '#components/reach/ReachStatus';
import {Button, type ButtonProps} from '#components/ui/Button';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import {markTold} from './actions';
import {Particulars} from './Particulars';
import {useAbsenceNames} from './useAbsenceNames';

interface Rebookable {
  onRebook: (booking: StaffBooking) => void;
}

function RowButton({name, ...button}: ButtonProps & {name: string}): ReactElement {
  const offline = useOffline();
  return (
    <Button small variant="secondary" aria-label={`${button.label}: ${name}`} disabled={Boolean(offline)} {...button} />
  );
}

export function UnmovedRow({booking, proposal, onRebook}: Unmoved & Rebookable): ReactElement {
  const t = useStaffWords();
  const {ofTime} = useAbsenceNames();
  return (
    <ListRow
      title={booking.name}
      detail={proposal ? `${ofTime({start: booking.start})} → ${ofTime(proposal)}` : ofTime(booking)}
      trailing={booking.state === 'checked_in' && <Status tone="warning" icon="users" label={t('absence.checkedIn')} />}
      actions={
        <RowButton name={booking.name} variant="quiet" label={t('absence.rebook')} onPress={() => onRebook(booking)} />
      }
    >
      {!proposal && <Particulars booking={booking} />}
    </ListRow>
  );
}

export function MovedRow({
  booking,
  fromStart,
  reach,
  wasHere,
  told,
  toTell,
  onRebook,
}: Moved & Rebookable): ReactElement {
  const t = useStaffWords();
  const {ofTime} = useAbsenceNames();
  const {name} = booking;
  const tick = (key: 'told' | 'notTold'): ReactElement => (
    <RowButton
      name={name}
      variant={told ? 'quiet' : 'secondary'}
      label={t(`absence.${key}`)}
      onPress={() => void markTold(booking, !told)}
    />
  );
  return (
    <ListRow
      title={name}
      detail={`${ofTime({start: fromStart})} → ${ofTime(booking)}`}
      trailing={
        told ? (
          <Status plain tone="success" label={t('absence.told')} />
        ) : wasHere && toTell ? (
          <Status plain tone="warning" icon="users" label={t('absence.isHere')} />
        ) : (
          <ReachStatus reach={reach} />
        )
      }
      actions={
        <>
          <RowButton
            name={name}
            variant={toTell ? 'secondary' : 'quiet'}
            label={t('absence.rebook')}
            onPress={() => onRebook(booking)}
          />
          {toTell && tick('told')}
          {told && tick('notTold')}
        </>
      }
    >
      {toTell && <Particulars booking={booking} />}
    </ListRow>
  );
}
