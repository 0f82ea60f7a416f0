import type {ReactElement} from 'react';
import {useLinkPreview} from '#common/data/patient/contact';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {StopMessages} from '../shared/contact/StopMessages';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {PrivacyLink} from '../shared/PrivacyLink';
import {DeadLink} from './DeadLink';
import {TakeRecord} from './TakeRecord';

function Link({token}: {token: string}): ReactElement {
  const view = useLinkPreview(token);
  if (view.problem?.status === 404 || view.problem?.status === 400) return <DeadLink why="gone" />;
  return (
    <Loaded view={view}>
      {preview => (
        <>
          <TakeRecord token={token} preview={preview} />
          {preview.messages && <StopMessages token={token} wasStopped={preview.messages === 'stopped'} />}
        </>
      )}
    </Loaded>
  );
}

/** Mail scanners open links and run their scripts, so nothing changes before a person presses. */
export default function OpenLink({route}: PatientScreenProps<'OpenLink'>): ReactElement {
  const t = useWords();
  const {token} = route.params;
  return (
    <PatientScreen title={t('link.title')} actions={<PatientLanguage />}>
      <Link key={token} token={token} />
      <PrivacyLink withIcon />
    </PatientScreen>
  );
}
