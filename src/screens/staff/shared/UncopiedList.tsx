import type {ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {secondCalendarRoutes, type Uncopied} from '#common/contract/secondCalendar';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useStaffWords} from '#common/i18n';
import {toast, toastWithUndo} from '#common/overlays';
import {copyWithToast} from '#common/toastIfFailed';
import {Empty} from '#components/screen/Empty';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';

type Time = NonNullable<Uncopied['entered']>;

const LOOKS = {
  booked: {tone: 'success', icon: 'plus'},
  moved: {tone: 'warning', icon: 'repeat'},
  cancelled: {tone: 'error', icon: 'x'},
} as const;

function UncopiedRow({
  id,
  entered,
  booking,
  describe,
}: Uncopied & {describe: (time: Time) => string}): ReactElement | null {
  const t = useStaffWords();
  const language = useLanguage();
  const {date} = useTimes();
  const offline = useOffline();
  const time = booking ?? entered;
  if (!time) return null;
  const change = !booking ? 'cancelled' : entered ? 'moved' : 'booked';
  const patient = booking
    ? [
        booking.name,
        booking.birthDate && date(booking.birthDate),
        booking.phone,
        booking.kind && kindWords(booking.kind, language).name,
        booking.reason,
      ].filter(Boolean)
    : [];
  const save = ({queueId, start, minutes}: Time, isEntered: boolean): ReturnType<typeof act> =>
    act('staff', secondCalendarRoutes.tick, {params: {id}, body: {queueId, start, minutes, isEntered}});

  const tick = async (): Promise<void> => {
    const outcome = await save(time, booking !== null);
    if (outcome.ok) toastWithUndo(t('secondCalendar.ticked'), () => save(entered ?? time, entered !== null));
    else if (outcome.problem.status === 404)
      toast(t('secondCalendar.cancelledMeanwhile'), {failed: secondCalendarRoutes.tick});
  };

  const named = (action: string): {label: string; 'aria-label': string} => ({
    label: action,
    'aria-label': `${action}: ${describe(time)}`,
  });
  return (
    <ListRow
      title={describe(time)}
      detail={patient.join(' · ')}
      actions={
        <Row wrap>
          <Button
            small
            variant="quiet"
            icon="copy"
            {...named(t('secondCalendar.copy'))}
            onPress={() => void copyWithToast([describe(time), ...patient].join('\n'))}
          />
          <Button
            small
            variant="secondary"
            icon="check"
            {...named(t('secondCalendar.tick'))}
            disabled={Boolean(offline)}
            onPress={() => void tick()}
          />
        </Row>
      }
    >
      <Status plain {...LOOKS[change]} label={t(`secondCalendar.changes.${change}`)} />
      {booking && entered && <Text variant="small">{t('secondCalendar.before', {time: describe(entered)})}</Text>}
    </ListRow>
  );
}

/** What the practice's other calendar lacks. A cancellation has erased its patient, so it has only a time and a doctor. */
export function UncopiedList({items, total}: {items: Uncopied[]; total: number}): ReactElement {
  const t = useStaffWords();
  const {briefDay, time} = useTimes();
  const queues = useView('staff', queueRoutes.list, {}).data?.items ?? [];
  const describe = ({start, minutes, queueId}: Time): string =>
    [
      `${briefDay(start)}, ${time(start)}`,
      t('exchange.minutes', {minutes}),
      queues.find(({id}) => id === queueId)?.name,
    ]
      .filter(Boolean)
      .join(' · ');
  if (total === 0) return <Empty framed icon="check" title={t('secondCalendar.none')} />;
  return (
    <>
      <List label={t('secondCalendar.list')}>
        {items.map(item => (
          <UncopiedRow key={item.id} {...item} describe={describe} />
        ))}
      </List>
      {total > items.length && <Note>{t('secondCalendar.more', {shown: items.length, total})}</Note>}
    </>
  );
}
