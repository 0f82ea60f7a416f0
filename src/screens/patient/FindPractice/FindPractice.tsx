import type {ReactElement} from 'react';
import {useDevice} from '#common/client/identity';
import {useOffline} from '#common/data/useOffline';
import type {ScannedCode} from '#common/domain/input/scannedCode';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {LinkText} from '#components/ui/LinkText';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Wordmark} from '#components/ui/Wordmark';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {CodeForm} from './CodeForm';
import {HeldTicket} from './HeldTicket';
import {SavedPractices} from './SavedPractices';

export default function FindPractice({navigation}: PatientScreenProps<'FindPractice'>): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const saved = useDevice(device => device.savedPractices);

  function open({code, claimToken, linkToken}: ScannedCode): void {
    navigation.navigate('PracticeHome', {code});
    // The code on a walk-in's slip leads on to their ticket.
    if (claimToken) navigation.navigate('ClaimTicket', {code, token: claimToken});
    if (linkToken) navigation.navigate('OpenLink', {code, token: linkToken});
  }

  function openMyWait(code: string, ticketId: string): void {
    open({code});
    navigation.navigate('MyWait', {code, ticketId});
  }

  return (
    <PatientScreen
      title={t('home.find.title')}
      subtitle={t('home.find.lead')}
      onBack={undefined}
      leading={<Wordmark />}
      actions={<PatientLanguage />}
    >
      {saved.map(({code}) => (
        <HeldTicket key={code} code={code} onOpen={ticketId => openMyWait(code, ticketId)} />
      ))}
      {saved.length > 0 && <SavedPractices practices={saved} onOpen={code => open({code})} />}
      <CodeForm onFound={open} offlineReason={offline?.reason} />
      <Stack gap="s">
        {saved.length === 0 && <Note>{t('home.find.noneSaved')}</Note>}
        <LinkText small icon="log-in" label={t('home.find.staff')} onPress={() => navigation.navigate('Staff')} />
      </Stack>
    </PatientScreen>
  );
}
