import {useState, type ReactElement} from 'react';
import {formRoutes, type OwnSubmission} from '#common/contract/forms';
import {formDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {PatientScreen} from '../shared/PatientScreen';
import {useHeldText} from '../shared/useDelivery';
import {Questions, type Draft} from './Questions';

export default function FillForm({navigation, route}: PatientScreenProps<'FillForm'>): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const heldText = useHeldText();
  const {formId} = route.params;
  const view = useView('patient', formRoutes.published, {params: {code}});
  const [draft, setDraft] = useState(useSavedDraft<Draft>(formDraft(formId)));
  const [sent, setSent] = useState<OwnSubmission>();
  const form = view.data?.items.find(({id}) => id === formId);
  // The form follows the practice's edits until the first answer, and then stays as it is.
  const shown = draft ?? (form && {form});

  if (sent) {
    return (
      <PatientScreen key="sent" onBack={undefined} title={t(sent.held ? 'requests.status.held' : 'forms.thanks')}>
        <Notice
          silent
          tone="success"
          title={shown?.form.title}
          text={sent.held ? heldText(sent) : t('forms.thanksHint')}
        />
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </PatientScreen>
    );
  }
  return (
    <PatientScreen title={shown?.form.title ?? t('home.forms')}>
      {shown ? (
        <Questions draft={shown} onBegin={() => setDraft(shown)} onSent={setSent} />
      ) : (
        <Loaded view={view}>
          {() => <Empty framed icon="clipboard" title={t('forms.gone')} hint={t('forms.goneHint')} />}
        </Loaded>
      )}
    </PatientScreen>
  );
}
