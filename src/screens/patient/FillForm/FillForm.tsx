import {useState, type ReactElement} from 'react';
import {cardRoutes, type Card} from '#common/contract/cards';
import {formRoutes, type OwnSubmission} from '#common/contract/forms';
import {formDraftName, type Invitation} from '#common/data/patient/formDrafts';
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
  invitation: Invitation | undefined;
  onDone: () => void;
}

function OneForm({formId, invitation, onDone}: Props): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const heldText = useHeldText();
  const [draftName] = useState(() => formDraftName(code, formId, invitation));
  const view = useView('patient', formRoutes.published, {params: {code}});
  const [draft, setDraft] = useState(useSavedDraft<Draft>(draftName));
  const [sent, setSent] = useState<OwnSubmission>();
  const form = view.data?.items.find(({id}) => id === formId);
  // The form follows the practice's edits until the first answer, and then stays as it is.
  const shown = draft ?? (form && {form, invited: invitation?.person});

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
  const cards = useView('patient', cardRoutes.list, invitation ? {params: {code}} : null).data?.items ?? [];
  const isInvitation = ({id}: Card): boolean => id === invitation;
  // The card goes when the form is sent. After a push, it may arrive later than this screen.
  const [seen, setSeen] = useState(cards);
  if (cards.some(isInvitation) && !seen.some(isInvitation)) setSeen(cards);
  const card = seen.find(isInvitation);
  const others = seen.flatMap(one => (one !== card && one.refId === formId && one.person) || []);
  return (
    <OneForm
      key={`${formId}/${card?.id}`}
      formId={formId}
      invitation={card && {id: card.id, person: card.person, others}}
      onDone={navigation.goBack}
    />
  );
}
