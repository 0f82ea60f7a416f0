import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {scheduleRoutes} from '#common/contract/schedules';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import type {StaffRoutes} from '#common/routes';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';

/** A change touches no booking, so staff must see those that it left outside the week. */
export function LeftOutside({queueId}: {queueId: string}): ReactElement | null {
  const t = useStaffWords();
  const times = useTimes();
  const navigation = useNavigation<NavigationProp<StaffRoutes>>();
  const outside = useView('staff', scheduleRoutes.outside, {params: {id: queueId}}, {memoryOnly: true}).data;
  if (!outside?.count) return null;
  const title = t('schedule.outside', {count: outside.count});
  return (
    <Section title={title} hint={t('schedule.outsideHint')}>
      <List label={title}>
        {outside.items.map(({id, name, start, phone}) => (
          <ListRow
            key={id}
            icon="alert-triangle"
            title={name}
            detail={[times.dayAndTime(start), phone].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('Appointments', {day: times.dayOf(start)})}
          />
        ))}
      </List>
    </Section>
  );
}
