import {useState, type ReactElement} from 'react';
import {useOwnRequests} from '#common/data/patient/ownRequests';
import {useHasDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useOffline} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Stack} from '#components/ui/Stack';
import {PatientScreen} from '../shared/PatientScreen';
import {requestCards} from '../shared/requests/requestCards';
import {RequestForm} from '../shared/requests/RequestForm';

/** The device's prescriptions with their live status or, where there is none, the form. */
export default function Prescription({navigation}: PatientScreenProps<'Prescription'>): ReactElement {
  const t = useWords();
  const {code, requestKinds} = usePractice();
  const offline = useOffline();
  const own = useOwnRequests(code);
  const hasDraft = useHasDraft('prescription');
  const [wantsForm, setWantsForm] = useState(false);
  const cards = requestCards(own, 'prescription');
  const asking = wantsForm || (cards.length === 0 && (own.view.data !== undefined || offline !== undefined));
  const another = requestKinds.includes('prescription') && (
    <Button
      variant="secondary"
      icon={hasDraft ? 'edit-2' : 'plus'}
      label={t(hasDraft ? 'requests.continueDraft' : 'requests.another')}
      onPress={() => setWantsForm(true)}
    />
  );

  return (
    <PatientScreen
      // A new page starts at its top, for the eye and for a screen reader.
      key={String(asking)}
      title={t(asking ? 'requests.ask.prescription.title' : 'requests.yourPrescriptions')}
      onBack={asking && cards.length > 0 ? () => setWantsForm(false) : navigation.goBack}
    >
      {asking ? (
        <RequestForm kind="prescription" onSent={() => setWantsForm(false)} />
      ) : (
        <Stack>
          <Loaded view={own.view}>{() => null}</Loaded>
          {cards}
          {another}
        </Stack>
      )}
    </PatientScreen>
  );
}
