import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {kindRoutes} from '#common/contract/kinds';
import type {Queue} from '#common/contract/queues';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import type {SettingsRoutes} from '#common/routes';
import {LinkText} from '#components/ui/LinkText';
import {Notice} from '#components/ui/Notice';

/** Where patients first choose a kind, a doctor who has none is never offered. */
export function NoKinds({queue}: {queue: Queue}): ReactElement | null {
  const t = useStaffWords();
  const navigation = useNavigation<NavigationProp<SettingsRoutes>>();
  const online = useView('staff', kindRoutes.list, {}).data?.items.filter(kind => kind.online) ?? [];
  const isOffered = online.length === 0 || online.some(({queueIds}) => queueIds.includes(queue.id));
  if (isOffered || queue.access === 'internal') return null;
  return (
    <Notice tone="warning" text={t('schedule.noKinds', {name: queue.name})}>
      <LinkText label={t('shell.pages.Kinds')} onPress={() => navigation.navigate('Kinds')} />
    </Notice>
  );
}
