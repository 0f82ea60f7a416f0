import {useNavigation, useRoute} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useStale} from '#common/data/useOffline';
import {OfflineBanner} from '#components/screen/OfflineBanner';
import {Screen} from '#components/screen/Screen';

/** A `Screen` with the offline banner and, on a settings page, the way back. */
export function StaffScreen(props: Omit<ComponentProps<typeof Screen>, 'banner'>): ReactElement {
  const stale = useStale();
  const navigation = useNavigation();
  const {name} = useRoute();
  const isSettingsPage = name !== 'SettingsHome' && navigation.getState()?.routeNames.includes('SettingsHome');
  return (
    <Screen
      onBack={isSettingsPage ? () => navigation.goBack() : undefined}
      banner={<OfflineBanner stale={stale} />}
      {...props}
    />
  );
}
