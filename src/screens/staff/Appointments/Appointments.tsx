import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {bookingRoutes, type StaffBooking} from '#common/contract/bookings';
import {slotRoutes, type CalendarSlot} from '#common/contract/slots';
import {useStaff} from '#common/data/practice';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import type {Day} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import type {StaffTabProps} from '#common/routes';
import {space, useLayout} from '#common/theme';
import {CalendarAgenda} from '#components/booking/CalendarAgenda';
import {CalendarGrid} from '#components/booking/CalendarGrid';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
import {StaffScreen} from '../shared/StaffScreen';
import {CalendarActions} from './CalendarActions';
import {CalendarDialogs, type OpenDialog} from './CalendarDialogs';
import {Toolbar} from './Toolbar';
import {UntoldNotice} from './Untold';
import {useActOnBooking} from './useActOnBooking';
import {useCalendar} from './useCalendar';

export default function Appointments({navigation, route}: StaffTabProps<'Appointments'>): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const {practice} = useStaff();
  const wide = useLayout() === 'wide';
  const calendar = useCalendar(route.params?.day);
  const {subject: dialog, open, replace, close} = useDialog<OpenDialog>();
  const actOn = useActOnBooking();
  const [picked, setMoving] = useState<StaffBooking>();
  // The banner follows the booking, and goes once that is cancelled or checked in elsewhere.
  const bookings = useView('staff', bookingRoutes.list, picked ? {query: {}} : null, {memoryOnly: true}).data?.items;
  const moving = bookings ? bookings.find(({id, state}) => id === picked?.id && state === 'booked') : picked;
  const nextFree = useView('staff', slotRoutes.freeDays, {
    params: {code: practice.code},
    query: {queueId: calendar.queueId, days: 1},
  }).data?.days[0]?.day;
  const showDay = (day: Day): void => navigation.setParams({day: day === calendar.today ? undefined : day});

  async function moveTo(booking: StaffBooking, slot: CalendarSlot): Promise<void> {
    const when = times.dayAndTime(slot.start);
    const sure = await confirm({
      title: t('appointments.moveQuestion', {name: booking.name}),
      body: t(booking.hasDevice ? 'appointments.moveWithCard' : 'appointments.moveWithoutCard', {when}),
      confirmLabel: t('appointments.move'),
    });
    const input = {params: {id: booking.id}, body: {slotId: slot.id}, shown: {start: booking.start}};
    if (!sure || !(await actOn(booking, bookingRoutes.change, input))) return;
    setMoving(undefined);
    toast(t('appointments.moved', {when}));
  }

  function press(slot: CalendarSlot): void {
    if (moving && slot.state === 'free') void moveTo(moving, slot);
    else open({kind: slot.state === 'free' ? 'book' : 'slot', slot});
  }

  const actions = (
    <CalendarActions
      onOpen={open}
      onRules={() => navigation.navigate('Settings', {screen: 'BookingRules', initial: false})}
    />
  );
  const head = (
    <>
      <Toolbar calendar={calendar} nextFree={nextFree} onDay={showDay} />
      {moving && (
        <Notice
          icon="repeat"
          text={t('appointments.moving', {name: moving.name, when: times.dayAndTime(moving.start)})}
        >
          <Row>
            <Button small variant="secondary" label={words('common.cancel')} onPress={() => setMoving(undefined)} />
          </Row>
        </Notice>
      )}
      <UntoldNotice onOpen={() => open({kind: 'untold'})} />
    </>
  );
  const Slots = wide ? CalendarGrid : CalendarAgenda;
  const slots = (
    <Loaded view={calendar.columns}>
      {columns =>
        columns.some(column => column.slots.length > 0) ? (
          <Slots columns={columns} now={calendar.now} onPress={press} />
        ) : (
          <Empty
            icon="calendar"
            title={(calendar.span === 'day' && columns[0]?.closed) || t('appointments.noSlots')}
            hint={t('appointments.noSlotsHint')}
            action={
              <OnlineButton icon="plus" label={t('appointments.addSlots')} onPress={() => open({kind: 'series'})} />
            }
          />
        )
      }
    </Loaded>
  );

  return (
    <StaffScreen mode="full" title={t('shell.tabs.Appointments')} actions={actions}>
      {wide ? (
        <>
          <Stack gap="m" style={{paddingHorizontal: space.l, paddingBottom: space.m}}>
            {head}
          </Stack>
          {slots}
        </>
      ) : (
        <ScrollView contentContainerStyle={{gap: space.m, padding: space.l, paddingTop: 0}}>
          {head}
          {slots}
        </ScrollView>
      )}
      {dialog && (
        <CalendarDialogs
          {...{dialog, calendar}}
          onReplace={replace}
          onClose={close}
          onMove={setMoving}
          onShow={({start, queueId}) => {
            showDay(times.dayOf(start));
            if (calendar.queueId) calendar.setQueueId(queueId);
          }}
        />
      )}
    </StaffScreen>
  );
}
