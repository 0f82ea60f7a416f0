import type {ReactElement} from 'react';
import type {BookedKind, Booking} from '#common/contract/bookings';
import {FIRST_FREE_DAYS, MOST_FREE_DAYS, type FreeDays, type FreeSlot} from '#common/contract/slots';
import {isKindHidden, useFreeDays, useQueueName} from '#common/data/patient/bookings';
import {usePractice} from '#common/data/practice';
import {useNow, useTimes} from '#common/data/useTimes';
import {gapFreeFirst} from '#common/domain/booking/fitting';
import {kindWords} from '#common/domain/booking/starterKinds';
import {LIMITS} from '#common/domain/limits';
import {MINUTE, type Day} from '#common/domain/time';
import {useLanguage, useWords} from '#common/i18n';
import {DaySlots} from '#components/booking/DaySlots';
import {SlotSummary} from '#components/booking/SlotSummary';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import AbsenceNotices from '../shared/AbsenceNotices';
import {PatientScreen} from '../shared/PatientScreen';
import {MonthSelect} from './MonthSelect';

export interface SlotSearch {
  queueId?: string;
  from?: Day;
  days?: number;
}

interface Props {
  /** The device may book no more after this one. */
  isLast: boolean;
  kind?: BookedKind & {minutes?: number};
  moving?: Booking;
  search: SlotSearch;
  onSearch: (changes: SlotSearch) => void;
  onChoose: (slot: FreeSlot) => void;
  onOtherKind?: () => void;
}

const MORE_DAYS = 7;

/** The list grows up to what one answer holds, and then turns the page. */
function widened({days}: SlotSearch, free: FreeDays): SlotSearch {
  const more = (days ?? FIRST_FREE_DAYS) + MORE_DAYS;
  const isFull = more > MOST_FREE_DAYS || free.days.length < (days ?? 0);
  return isFull ? {from: free.nextDay ?? undefined, days: undefined} : {days: more};
}

/** Of the first day's times, the first that leaves no gap. */
function NextFree({slots, onChoose}: {slots: FreeSlot[]} & Pick<Props, 'onChoose'>): ReactElement | null {
  const t = useWords();
  const times = useTimes();
  const queueName = useQueueName();
  const [slot] = gapFreeFirst(slots, 1);
  if (!slot) return null;
  return (
    <Card tinted>
      <Text variant="label" level={2} color="brand">
        {t(slot.start === slots[0]?.start ? 'booking.nextFree' : 'booking.kind.suggested')}
      </Text>
      <SlotSummary slot={slot} queueName={queueName(slot.queueId)} />
      <Button
        label={t('booking.takeNext')}
        aria-label={`${t('booking.takeNext')}: ${times.dayAndTime(slot.start)}`}
        onPress={() => onChoose(slot)}
      />
    </Card>
  );
}

function ChosenKind({
  kind,
  minutes,
  onOther,
}: {
  kind: BookedKind;
  minutes?: number;
  onOther?: () => void;
}): ReactElement {
  const t = useWords();
  const {name} = kindWords(kind, useLanguage());
  const change = onOther && (
    <Button
      small
      variant="quiet"
      label={t('booking.kind.change')}
      aria-label={`${t('booking.kind.change')}: ${name}`}
      onPress={onOther}
    />
  );
  return (
    <List>
      <ListRow title={name} detail={minutes ? t('common.minutes', {count: minutes}) : null} actions={change} />
    </List>
  );
}

export function ChooseSlot(props: Props): ReactElement {
  const {isLast, kind, moving, search, onSearch, onChoose, onOtherKind} = props;
  const t = useWords();
  const times = useTimes();
  const {name, phone, queues} = usePractice();
  const now = useNow(MINUTE);
  const today = times.dayOf(now);
  const view = useFreeDays({queueId: search.queueId, from: search.from, days: search.days}, kind, moving);
  const doctors = queues.filter(({id}) => id === search.queueId || view.data?.queueIds.includes(id));
  const named = kind ? queues.length > 1 : doctors.length > 1 && !search.queueId;
  const firstDay = view.data?.days[0]?.slots ?? [];
  const byPhone = kind?.online === false || (isKindHidden(moving) && view.data?.queueIds.length === 0);

  return (
    <PatientScreen
      title={t(moving ? 'booking.moveTitle' : 'booking.title')}
      subtitle={moving ? t('booking.keptUntilMoved', {when: times.dayAndTime(moving.start)}) : name}
    >
      {isLast && <Note>{t('family.lastFree', {limit: LIMITS.futureBookings})}</Note>}
      {kind && <ChosenKind kind={kind} minutes={moving?.minutes ?? kind.minutes} onOther={onOtherKind} />}
      {!onOtherKind && <AbsenceNotices />}
      {doctors.length > 1 && (
        <Select
          label={t('booking.withWhom')}
          options={[{value: '', label: t('booking.anyone')}, ...optionsOf(doctors)]}
          value={search.queueId ?? ''}
          onChange={queueId => onSearch({queueId: queueId || undefined, from: undefined, days: undefined})}
        />
      )}
      <Loaded view={view}>
        {free =>
          free.lastDay === null ? (
            <Empty
              framed
              icon="calendar"
              title={t(byPhone ? 'booking.kind.byPhone' : 'booking.none')}
              hint={t(
                byPhone ? 'booking.kind.byPhoneHint' : doctors.length > 1 ? 'booking.noneWithThem' : 'booking.noneHint',
              )}
              action={phone && <PhoneLink number={phone} />}
            />
          ) : (
            <>
              {!search.from && <NextFree slots={firstDay} onChoose={onChoose} />}
              <Section title={t('booking.allFree')}>
                <MonthSelect
                  today={today}
                  lastDay={free.lastDay}
                  value={search.from}
                  onChange={from => onSearch({from, days: undefined})}
                />
                {free.days.map(({day, slots}) => (
                  <DaySlots
                    key={day}
                    {...{day, today, slots, onChoose}}
                    queues={queues.map(queue => ({id: queue.id, name: named ? queue.name : undefined}))}
                  />
                ))}
                {free.nextDay ? (
                  <OnlineButton
                    variant="secondary"
                    label={t('booking.moreDays')}
                    busy={view.stale}
                    onPress={() => onSearch(widened(search, free))}
                  />
                ) : (
                  <Note center>{t('booking.noLater')}</Note>
                )}
              </Section>
            </>
          )
        }
      </Loaded>
    </PatientScreen>
  );
}
