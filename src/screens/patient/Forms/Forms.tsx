import type {ReactElement} from 'react';
import {formRoutes, type Form} from '#common/contract/forms';
import {useHasFormDraft} from '#common/data/patient/formDrafts';
import {useOwnRequests} from '#common/data/patient/ownRequests';
import {usePractice} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {countQuestions} from '#common/domain/requests/formFields';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';
import {PatientScreen} from '../shared/PatientScreen';
import {requestCards} from '../shared/requests/requestCards';

function FormRow({form, onPress}: {form: Form; onPress: () => void}): ReactElement {
  const t = useWords();
  const hasDraft = useHasFormDraft(form.id);
  return (
    <ListRow
      icon="clipboard"
      title={form.title}
      detail={t('forms.questions', {count: countQuestions(form.fields)})}
      onPress={onPress}
    >
      {hasDraft && <Status plain icon="edit-2" label={t('forms.draft')} />}
    </ListRow>
  );
}

export default function Forms({navigation}: PatientScreenProps<'Forms'>): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const view = useView('patient', formRoutes.published, {params: {code}});
  const sent = requestCards(useOwnRequests(code), 'form');
  return (
    <PatientScreen title={t('home.forms')}>
      <LoadedList
        view={view}
        label={t('home.forms')}
        empty={<Empty framed icon="clipboard" title={t('forms.none')} hint={t('forms.noneHint')} />}
      >
        {form => (
          <FormRow key={form.id} form={form} onPress={() => navigation.navigate('FillForm', {code, formId: form.id})} />
        )}
      </LoadedList>
      {sent.length > 0 && <Section title={t('forms.yours')}>{sent}</Section>}
    </PatientScreen>
  );
}
