import {useRoute} from '@react-navigation/native';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {bookingRoutes} from '#common/contract/bookings';
import {privacyRoutes} from '#common/contract/privacy';
import {TimeZoneContext} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {showCountry, useWords} from '#common/i18n';
import {SlotSummary} from '#components/booking/SlotSummary';
import {EmergencyNotice} from '#components/patient/EmergencyNotice';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {PrivacyLink} from '../shared/PrivacyLink';

interface Props {
  code: string;
  onLeave: () => void;
  onRetry: () => void;
  /** The screen that was asked for. */
  children: ReactNode;
}

function Appointments({code}: {code: string}): ReactNode {
  const t = useWords();
  return useView('patient', bookingRoutes.mine, {params: {code}}).data?.items.map(booking => (
    <Card key={booking.id}>
      <SlotSummary slot={booking} struck={booking.state === 'cancelled'} />
      <Text>{t(booking.state === 'cancelled' ? 'cards.cancelled' : 'home.stillExpected')}</Text>
    </Card>
  ));
}

/** Stands in for each screen of a suspended practice but Privacy, where patients still see and erase their data. */
export default function Suspended({code, onLeave, onRetry, children}: Props): ReactElement {
  const t = useWords();
  const onPrivacy = useRoute().name === 'Privacy';
  const view = useView('patient', privacyRoutes.providers, {params: {code}});
  const practice = view.data?.practice;
  const country = practice?.country;
  useEffect(() => country && showCountry(country), [country]);

  if (practice && onPrivacy) return <TimeZoneContext value={practice.timeZone}>{children}</TimeZoneContext>;
  return (
    <PatientScreen
      title={t('home.suspended')}
      subtitle={practice?.name}
      onBack={onLeave}
      backLabel={t('home.otherPractice')}
      actions={<PatientLanguage />}
    >
      <Notice tone="warning" text={t('problems.practice_suspended')}>
        {practice?.phone ? <PhoneLink number={practice.phone} /> : null}
      </Notice>
      <Loaded view={view}>
        {loaded => (
          <TimeZoneContext value={loaded.practice.timeZone}>
            <Appointments code={code} />
            <Button variant="secondary" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
            <Stack gap="s">
              <EmergencyNotice practice={loaded.practice} />
              <PrivacyLink withIcon />
            </Stack>
          </TimeZoneContext>
        )}
      </Loaded>
    </PatientScreen>
  );
}
