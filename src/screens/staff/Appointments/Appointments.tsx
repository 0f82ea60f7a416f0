import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {agendaRoutes} from '#common/contract/agenda';
import type {StaffBooking} from '#common/contract/bookings';
import {useStaff} from '#common/data/practice';
import {usePrefill} from '#common/data/staff/gdt/sentPatients';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {endOf} from '#common/domain/booking/booking';
import type {Day, Instant} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {printDocument} from '#common/platform/files';
import {useShortcuts} from '#common/platform/input/shortcuts';
import type {StaffTabProps} from '#common/routes';
import {space, useLayout} from '#common/theme';
import {AgendaGrid} from '#components/agenda/AgendaGrid';
import {changesTime, type AgendaColumn} from '#components/agenda/columns';
import type {Stop} from '#components/agenda/stops';
import {useWording} from '#components/board/Tags';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {StaffScreen} from '../shared/StaffScreen';
import {toastIfFailed} from '#common/toastIfFailed';
import {Absences} from './Absence/Absences';
import {blockTime} from './blockTime';
import {CalendarActions} from './CalendarActions';
import {CalendarDialogs, type OpenDialog} from './CalendarDialogs';
import {ColumnTabs} from './ColumnTabs';
import {printedAgenda} from './printedAgenda';
import {Toolbar} from './Toolbar';
import {UncopiedNotice} from './Uncopied';
import {UntoldNotice} from './Untold';
import {isEmpty, useCalendar} from './useCalendar';
import {useMove} from './useMove';
import {useStandingBooking} from './useStandingBooking';

export default function Appointments({navigation, route}: StaffTabProps<'Appointments'>): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const words = useWords();
  const times = useTimes();
  const {practice} = useStaff();
  const wide = useLayout() === 'wide';
  const inFront = useIsFocused();
  const offline = Boolean(useOffline());
  const calendar = useCalendar(route.params?.day);
  const {day, today, now, span, queueId} = calendar;
  const {subject: dialog, open, replace, close} = useDialog<OpenDialog>();
  usePrefill('booking', prefill => open({kind: 'new', prefill}));
  const move = useMove(calendar);
  const [picked, setMoving] = useState<StaffBooking>();
  // The banner follows the booking, and goes once that is cancelled or checked in elsewhere.
  const followed = useStandingBooking(picked);
  const moving = followed?.state === 'booked' ? followed : undefined;
  const [zoom, setZoom] = useState(1);
  const [openedAt] = useState(now);
  const [sought, setSought] = useState<{start?: Instant; queueId: string}>();
  const nextFree = useView('staff', agendaRoutes.freeDays, {query: {queueId, days: 1}}).data?.days[0]?.day;
  const showDay = (wanted: Day): void => navigation.setParams({day: wanted === today ? undefined : wanted});

  function show(time: {start: string; queueId: string}): void {
    showDay(times.dayOf(time.start));
    setSought({start: Date.parse(time.start), queueId: time.queueId});
    if (queueId) calendar.setQueueId(time.queueId);
  }

  const linkedId = route.params?.bookingId;
  const linked = useView('staff', agendaRoutes.booking, linkedId ? {params: {id: linkedId}} : null, {memoryOnly: true});
  const openLinked = useEffectEvent(() => {
    navigation.setParams({bookingId: undefined});
    if (!linked.data) return toast(linked.errorText ?? '', {failed: agendaRoutes.booking});
    show(linked.data);
    open({kind: 'booking', booking: linked.data});
  });
  const isLinkAnswered = Boolean(linked.data ?? linked.problem);
  useEffect(() => void (isLinkAnswered && openLinked()), [isLinkAnswered]);

  async function unblock({queueId: id, place}: AgendaColumn, stop: Stop): Promise<void> {
    const title = t('appointments.unblockQuestion', {from: times.time(stop.start), until: times.time(endOf(stop))});
    if (await confirm({title, body: place, confirmLabel: t('appointments.unblock')})) await blockTime(id, stop, false);
  }

  function press(column: AgendaColumn, stop: Stop, start: Instant): void {
    const {visit, stretch} = stop;
    const proposal = moving && {booking: moving, column, start, minutes: moving.minutes};
    if (proposal && changesTime(proposal)) void move(proposal).then(done => done && setMoving(undefined));
    else if (visit) open({kind: 'booking', booking: visit.booking});
    else if (stretch?.state === 'free') {
      const kindId = stretch.kindIds?.length === 1 ? stretch.kindIds[0] : undefined;
      open({kind: 'new', pressed: {queueId: column.queueId, start, minutes: stretch.slotMinutes, kindId}});
    } else void unblock(column, stop);
  }

  const columns = calendar.columns.data;
  function print(): void {
    const title = `${practice.name} · ${span === 'day' ? times.day(day) : calendar.queueName(queueId ?? '')}`;
    if (columns) void toastIfFailed(printDocument(printedAgenda(title, columns, wording, times)));
  }

  useShortcuts(key => {
    const action = {'/': () => open({kind: 'find'}), 'Ctrl+p': print, Escape: moving && (() => setMoving(undefined))}[
      key
    ];
    if (inFront) action?.();
    return inFront && action !== undefined;
  });

  const isSought = (column: AgendaColumn): boolean =>
    span === 'week' ? column.day === day : column.queueId === sought?.queueId;
  const onPhone = columns?.find(isSought) ?? columns?.find(column => !isEmpty(column));
  const shown = useMemo(() => (wide ? columns : onPhone && [onPhone]), [wide, columns, onPhone]);
  const showing = [sought?.start, openedAt].find(instant => instant && times.dayOf(instant) === day);

  const head = (
    <Stack gap="s" style={{paddingHorizontal: space.l, paddingBottom: space.s}}>
      <Toolbar {...{calendar, nextFree, zoom}} onDay={showDay} onZoom={setZoom} />
      {moving && (
        <Notice icon="repeat">
          <Row wrap justify="space-between">
            <Text>{t('appointments.moving', {name: moving.name, when: times.dayAndTime(moving.start)})}</Text>
            <Button small variant="secondary" label={words('common.cancel')} onPress={() => setMoving(undefined)} />
          </Row>
        </Notice>
      )}
      <Absences onOpen={absence => open({kind: 'absence', absence})} />
      <UncopiedNotice />
      <UntoldNotice onOpen={() => open({kind: 'untold'})} />
      {!wide && columns && onPhone && (
        <ColumnTabs
          columns={columns}
          chosen={onPhone}
          onChoose={column => (span === 'week' ? showDay(column.day) : setSought({queueId: column.queueId}))}
        />
      )}
    </Stack>
  );

  return (
    <StaffScreen
      mode="full"
      title={t('shell.tabs.Appointments')}
      actions={
        <CalendarActions
          onOpen={open}
          onPrint={print}
          onRules={() => navigation.navigate('Settings', {screen: 'BookingRules', initial: false})}
          onExchange={() => navigation.navigate('Settings', {screen: 'Exchange', initial: false})}
        />
      }
    >
      {wide && head}
      {shown && !columns?.every(isEmpty) ? (
        <AgendaGrid
          columns={shown}
          {...{now, zoom, showing}}
          canMove={!offline}
          above={!wide && head}
          onPress={press}
          onMove={move}
        />
      ) : (
        <ScrollView>
          {!wide && head}
          <Loaded view={calendar.columns}>
            {([first]) => (
              <Empty
                icon="calendar"
                title={(span === 'day' && first?.closed) || t('appointments.noSlots')}
                hint={t('appointments.noSlotsHint')}
                action={
                  <Row wrap justify="center">
                    <Button
                      icon="repeat"
                      label={t('shell.pages.Schedule')}
                      onPress={() => navigation.navigate('Settings', {screen: 'Schedule', initial: false})}
                    />
                    <OnlineButton
                      variant="secondary"
                      icon="plus"
                      label={t('appointments.addSlots')}
                      onPress={() => open({kind: 'series'})}
                    />
                  </Row>
                }
              />
            )}
          </Loaded>
        </ScrollView>
      )}
      {dialog && (
        <CalendarDialogs {...{dialog, calendar}} onReplace={replace} onClose={close} onMove={setMoving} onShow={show} />
      )}
    </StaffScreen>
  );
}
