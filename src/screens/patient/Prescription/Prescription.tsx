import {useState, type ReactElement} from 'react';
import {useOwnPrescriptions} from '#common/data/patient/ownPrescriptions';
import {useHasDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useOffline} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import {tellScreenReader} from '#common/platform/attention';
import type {PatientScreenProps} from '#common/routes';
import {OwnRequest} from '#components/prescriptions/OwnRequest';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Stack} from '#components/ui/Stack';
import {PatientScreen} from '../shared/PatientScreen';
import {Receipts} from '../shared/Receipts';
import {DRAFT, RequestForm} from './RequestForm';

/** The device's requests with their live status or, where there is none, the form. */
export default function Prescription({navigation}: PatientScreenProps<'Prescription'>): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const offline = useOffline();
  const view = useOwnPrescriptions(code);
  const hasDraft = useHasDraft(DRAFT);
  const [wantsForm, setWantsForm] = useState(false);
  const requests = view.data?.items ?? [];
  const asking = wantsForm || (requests.length === 0 && (view.data !== undefined || offline !== undefined));

  function showRequests(): void {
    setWantsForm(false);
    tellScreenReader(t('prescriptions.sent'));
  }

  return (
    <PatientScreen
      // A new page starts at its top, for the eye and for a screen reader.
      key={String(asking)}
      title={t(asking ? 'prescriptions.title' : 'prescriptions.yours')}
      onBack={asking && requests.length > 0 ? () => setWantsForm(false) : navigation.goBack}
    >
      {asking ? (
        <>
          <Receipts kind="prescription" />
          <RequestForm onSent={showRequests} />
        </>
      ) : (
        <Loaded view={view}>
          {() => (
            <Stack>
              {[...requests].reverse().map(request => (
                <OwnRequest key={request.id} request={request} />
              ))}
              <Receipts kind="prescription" />
              <Button
                variant="secondary"
                icon={hasDraft ? 'edit-2' : 'plus'}
                label={t(hasDraft ? 'prescriptions.continueDraft' : 'prescriptions.another')}
                onPress={() => setWantsForm(true)}
              />
            </Stack>
          )}
        </Loaded>
      )}
    </PatientScreen>
  );
}
