import {useCallback, useState, type ReactElement} from 'react';
import {formRoutes} from '#common/contract/forms';
import {useView} from '#common/data/useView';
import {STARTER_FORMS, STARTER_NAMES} from '#common/domain/requests/starterForms';
import {useStaffWords, useWords} from '#common/i18n';
import type {SettingsScreenProps} from '#common/routes';
import {Failed} from '#components/screen/Failed';
import {Loaded} from '#components/screen/Loaded';
import {StaffScreen} from '../shared/StaffScreen';
import {blankField, Editor} from './Editor';

export default function FormEditor({navigation, route}: SettingsScreenProps<'FormEditor'>): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {formId} = route.params;
  const view = useView('staff', formRoutes.list, {});
  const toList = useCallback(() => navigation.popTo('FormList'), [navigation]);
  const form = view.data?.items.find(({id}) => id === formId);
  // The editor stays, so that what is being typed survives another desk deleting the form.
  const [wasFound, setWasFound] = useState(false);
  if (form && !wasFound) setWasFound(true);
  const [firstField] = useState(blankField);

  if (formId === 'new' || wasFound) {
    const starter = STARTER_NAMES.find(name => name === route.params.starter);
    const draft = starter
      ? {
          title: t(`forms.starter.${starter}`),
          fields: STARTER_FORMS[starter].map(field => ({...field, label: t(`forms.starter.${field.key}`)})),
        }
      : {title: '', fields: [firstField]};
    return <Editor key={formId} form={form} draft={{...draft, published: false}} onSaved={toList} />;
  }
  return (
    <StaffScreen title={t('forms.edit')}>
      <Loaded view={view}>{() => <Failed text={words('problems.not_found')} />}</Loaded>
    </StaffScreen>
  );
}
