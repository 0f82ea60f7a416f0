import {useState, type ReactElement} from 'react';
import {cardRoutes} from '#common/contract/cards';
import {formRoutes, type OwnSubmission} from '#common/contract/forms';
import {formDraftName} from '#common/data/patient/formDrafts';
import {useSavedDraft} from '#common/data/patient/useDraft';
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

interface Props {
  formId: string;
  invited: string | undefined;
  onDone: () => void;
}

function OneForm({formId, invited, onDone}: Props): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const heldText = useHeldText();
  const [draftName] = useState(() => formDraftName(code, formId, invited));
  const view = useView('patient', formRoutes.published, {params: {code}});
  const [draft, setDraft] = useState(useSavedDraft<Draft>(draftName));
  const [sent, setSent] = useState<OwnSubmission>();
  const form = view.data?.items.find(({id}) => id === formId);
  // The form follows the practice's edits until the first answer, and then stays as it is.
  const shown = draft ?? (form && {form, invited});

  if (sent) {
    return (
      <PatientScreen key="sent" onBack={undefined} title={t(sent.held ? 'requests.status.held' : 'forms.thanks')}>
        <Notice
          silent
          tone="success"
          title={shown?.form.title}
          text={sent.held ? heldText(sent) : t('forms.thanksHint')}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </PatientScreen>
    );
  }
  return (
    <PatientScreen title={shown?.form.title ?? t('home.forms')}>
      {shown ? (
        <Questions draftName={draftName} draft={shown} onBegin={() => setDraft(shown)} onSent={setSent} />
      ) : (
        <Loaded view={view}>
          {() => <Empty framed icon="clipboard" title={t('forms.gone')} hint={t('forms.goneHint')} />}
        </Loaded>
      )}
    </PatientScreen>
  );
}

/** From an invitation, the form is in the name of the person whom that names. */
export default function FillForm({navigation, route}: PatientScreenProps<'FillForm'>): ReactElement {
  const {code, formId, invitation} = route.params;
  const cards = useView('patient', cardRoutes.list, invitation ? {params: {code}} : null).data?.items;
  const card = cards?.find(({id}) => id === invitation);
  // The card goes when the form is sent. After a push, it may arrive later than this screen.
  const [seen, setSeen] = useState(card);
  if (card && card.id !== seen?.id) setSeen(card);
  const invited = seen?.id === invitation ? seen?.person : undefined;
  return <OneForm key={`${formId}/${invited}`} {...{formId, invited}} onDone={navigation.goBack} />;
}
