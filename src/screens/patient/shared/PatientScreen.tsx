import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useOffline} from '../../../common/data/useOffline';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';

/** A `Screen` with the offline banner and, unless `onBack` says otherwise, the way back. */
export function PatientScreen(props: Omit<ComponentProps<typeof Screen>, 'banner'>): ReactElement {
  const offline = useOffline();
  const {goBack} = useNavigation();
  return <Screen onBack={goBack} banner={offline && <OfflineBanner time={offline.since} />} {...props} />;
}
