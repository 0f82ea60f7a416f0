import type {ReactElement} from 'react';
import {bookingRoutes, type CancelledBooking} from '#common/contract/bookings';
import {getsText, mustBePhoned} from '#common/data/staff/bookingCancellations';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Dialog} from '#components/overlays/Dialog';
import {PhoneLink} from '#components/patient/PhoneLink';
import {ReachStatus} from '#components/reach/ReachStatus';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import type {Calendar} from './useCalendar';

export function UntoldNotice({onOpen}: {onOpen: () => void}): ReactElement | null {
  const t = useStaffWords();
  const untold = useView('staff', bookingRoutes.untold, {}).data?.items ?? [];
  if (untold.length === 0) return null;
  const count = untold.filter(booking => !getsText(booking)).length;
  return (
    <Notice tone={untold.some(mustBePhoned) ? 'warning' : 'info'} icon="phone">
      <Row wrap justify="space-between">
        <Text>
          {count > 0 ? t('appointments.untold.count', {count}) : t('reach.cancelledByText', {count: untold.length})}
        </Text>
        <Button small variant="secondary" label={t('appointments.untold.show')} onPress={onOpen} />
      </Row>
    </Notice>
  );
}

export function UntoldDialog({calendar, onClose}: {calendar: Calendar; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const offline = useOffline();
  const view = useView('staff', bookingRoutes.untold, {});

  async function tick({id, name}: CancelledBooking): Promise<void> {
    const sure = await confirm({
      title: t('appointments.untold.question', {name}),
      body: t('appointments.untold.erases'),
      confirmLabel: t('appointments.untold.told'),
    });
    if (sure) await act('staff', bookingRoutes.told, {params: {id}});
  }

  const group = (key: 'toPhone' | 'unseen', bookings: CancelledBooking[]): ReactElement | false =>
    bookings.length > 0 && (
      <Section level={3} title={t(`appointments.untold.${key}`)} hint={t(`appointments.untold.${key}Hint`)}>
        <List label={t(`appointments.untold.${key}`)}>
          {bookings.map(booking => (
            <ListRow
              key={booking.id}
              title={booking.name}
              detail={[times.dayAndTime(booking.start), calendar.queueName(booking.queueId)]
                .filter(Boolean)
                .join(' · ')}
              actions={
                <Button
                  small
                  variant="secondary"
                  icon="check"
                  label={t('appointments.untold.told')}
                  aria-label={`${t('appointments.untold.told')}: ${booking.name}`}
                  disabled={Boolean(offline)}
                  onPress={() => void tick(booking)}
                />
              }
            >
              <ReachStatus reach={booking.reach} />
              {booking.phone && <PhoneLink number={booking.phone} />}
              {!booking.phone && mustBePhoned(booking) && (
                <Text variant="small" color="warning">
                  {t('appointments.untold.noPhone')}
                </Text>
              )}
            </ListRow>
          ))}
        </List>
      </Section>
    );

  return (
    <Dialog title={t('appointments.untold.title')} onClose={onClose}>
      <Loaded view={view}>
        {({items}) =>
          items.length === 0 ? (
            <Empty icon="check" title={t('appointments.untold.none')} />
          ) : (
            <>
              {group('toPhone', items.filter(mustBePhoned))}
              {group(
                'unseen',
                items.filter(booking => !mustBePhoned(booking)),
              )}
            </>
          )
        }
      </Loaded>
    </Dialog>
  );
}
