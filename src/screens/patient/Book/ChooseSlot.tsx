import type {ReactElement} from 'react';
import type {Booking} from '#common/contract/bookings';
import {FIRST_FREE_DAYS, MOST_FREE_DAYS, type FreeDays, type FreeSlot} from '#common/contract/slots';
import {useFreeDays, useQueueName} from '#common/data/patient/bookings';
import {usePractice} from '#common/data/practice';
import {useNow, useTimes} from '#common/data/useTimes';
import {holdsMostBookings} from '#common/domain/booking/booking';
import {LIMITS} from '#common/domain/limits';
import {MINUTE, type Day} from '#common/domain/time';
import {useWords} from '#common/i18n';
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
import {Notice} from '#components/ui/Notice';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {PatientScreen} from '../shared/PatientScreen';
import {MonthSelect} from './MonthSelect';

export interface SlotSearch {
  queueId?: string;
  from?: Day;
  days?: number;
}

interface Props {
  mine: Booking[];
  moving?: Booking;
  search: SlotSearch;
  onSearch: (changes: SlotSearch) => void;
  onChoose: (slot: FreeSlot) => void;
  onShowMine: () => void;
}

const MORE_DAYS = 7;

/** The list grows up to what one answer holds, and then turns the page. */
const widened = ({days = FIRST_FREE_DAYS}: SlotSearch, {nextDay}: FreeDays): SlotSearch =>
  days + MORE_DAYS <= MOST_FREE_DAYS ? {days: days + MORE_DAYS} : {from: nextDay ?? undefined, days: undefined};

function NextFree({slot, onChoose}: {slot: FreeSlot; onChoose: () => void}): ReactElement {
  const t = useWords();
  const times = useTimes();
  const queueName = useQueueName()(slot.queueId);
  return (
    <Card tinted>
      <Text variant="label" level={2} color="brand">
        {t('booking.nextFree')}
      </Text>
      <SlotSummary slot={slot} queueName={queueName} />
      <Button
        label={t('booking.takeNext')}
        aria-label={`${t('booking.takeNext')}: ${times.dayAndTime(slot.start)}`}
        onPress={onChoose}
      />
    </Card>
  );
}

export function ChooseSlot({mine, moving, search, onSearch, onChoose, onShowMine}: Props): ReactElement {
  const t = useWords();
  const times = useTimes();
  const {name, phone, queues} = usePractice();
  const now = useNow(MINUTE);
  const today = times.dayOf(now);
  const view = useFreeDays({queueId: search.queueId, from: search.from, days: search.days});
  const doctors = queues.filter(({id}) => id === search.queueId || view.data?.queueIds.includes(id));
  const named = doctors.length > 1 && !search.queueId;
  const next = search.from ? undefined : view.data?.days[0]?.slots[0];
  const held = mine.map(({state, start}) => ({state, start: Date.parse(start)}));

  return (
    <PatientScreen
      title={t(moving ? 'booking.moveTitle' : 'booking.title')}
      subtitle={moving ? t('booking.keptUntilMoved', {when: times.dayAndTime(moving.start)}) : name}
    >
      {!moving && holdsMostBookings(held, now) && (
        <Notice tone="warning" text={t('booking.problems.booking_limit', {limit: LIMITS.futureBookings})}>
          <Button small variant="secondary" label={t('booking.mine')} onPress={onShowMine} />
        </Notice>
      )}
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
              title={t('booking.none')}
              hint={t(doctors.length > 1 ? 'booking.noneWithThem' : 'booking.noneHint')}
              action={phone && <PhoneLink number={phone} />}
            />
          ) : (
            <>
              {next && <NextFree slot={next} onChoose={() => onChoose(next)} />}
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
