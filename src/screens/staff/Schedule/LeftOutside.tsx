import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {scheduleRoutes} from '#common/contract/schedules';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords, useWords} from '#common/i18n';
import type {StaffRoutes} from '#common/routes';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';

/** The week stands below them, and must stay within reach. */
const SHOWN_AT_FIRST = 5;

/** A change touches no booking, so staff must see those that it left outside the week. */
export function LeftOutside({queueId}: {queueId: string}): ReactElement | null {
  const t = useStaffWords();
  const words = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const times = useTimes();
  const navigation = useNavigation<NavigationProp<StaffRoutes>>();
  const outside = useView('staff', scheduleRoutes.outside, {params: {id: queueId}}, {memoryOnly: true}).data;
  if (!outside?.count) return null;
  const title = t('schedule.outside', {count: outside.count});
  return (
    <Section title={title} hint={t('schedule.outsideHint')}>
      <List label={title}>
        {outside.items.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(({id, name, start, phone}) => (
          <ListRow
            key={id}
            icon="alert-triangle"
            title={name}
            detail={[times.dayAndTime(start), phone].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('Appointments', {day: times.dayOf(start)})}
          />
        ))}
      </List>
      {!showsAll && outside.count > SHOWN_AT_FIRST && (
        <Button variant="quiet" label={words('common.more')} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
