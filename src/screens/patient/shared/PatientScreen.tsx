import {useNavigation} from '@react-navigation/native';
import {use, type ComponentProps, type ReactElement} from 'react';
import {PracticeContext} from '#common/data/practice';
import {useStale} from '#common/data/useOffline';
import {OfflineBanner} from '#components/screen/OfflineBanner';
import {Screen} from '#components/screen/Screen';
import {CallBanner} from './CallBanner';

/** A `Screen` with the banners for old values and for a call, the practice's name under its title and, unless `onBack` says otherwise, the way back. */
export function PatientScreen(props: Omit<ComponentProps<typeof Screen>, 'banner'>): ReactElement {
  const stale = useStale();
  const {goBack} = useNavigation();
  const practice = use(PracticeContext);
  return (
    <Screen
      subtitle={props.title && practice?.name}
      onBack={goBack}
      banner={
        <>
          <OfflineBanner stale={stale} />
          <CallBanner />
        </>
      }
      {...props}
    />
  );
}
