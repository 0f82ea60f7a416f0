import type {ReactElement} from 'react';
import {confirmDelete} from '#common/confirmDelete';
import {formRoutes, type Form} from '#common/contract/forms';
import {useWorkflowWarning} from '#common/data/staff/workflows';
import {act} from '#common/data/useAction';
import {useView} from '#common/data/useView';
import {countQuestions} from '#common/domain/requests/formFields';
import {STARTER_FORMS, STARTER_NAMES} from '#common/domain/requests/starterForms';
import {useStaffWords, useWords} from '#common/i18n';
import type {SettingsScreenProps} from '#common/routes';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {HeaderButton} from '#components/staff/HeaderButton';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';
import {StaffScreen} from '../shared/StaffScreen';

function FormRow({form: {id, title, fields, published}, onEdit}: {form: Form; onEdit: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const workflowWarning = useWorkflowWarning();
  const turn = t(published ? 'forms.unpublish' : 'forms.publish');

  async function remove(): Promise<void> {
    if (await confirmDelete(t('forms.deleteTitle', {title}), t('forms.deleteBody'), workflowWarning(id)))
      await act('staff', formRoutes.remove, {params: {id}, shown: {title, fields, published}});
  }

  const actions = (
    <>
      <Button
        small
        variant="secondary"
        label={turn}
        aria-label={t('forms.actionFor', {action: turn, title})}
        onPress={() =>
          void act('staff', formRoutes.change, {params: {id}, body: {published: !published}, shown: {title, published}})
        }
      />
      <IconButton
        icon="trash-2"
        label={t('forms.actionFor', {action: words('common.delete'), title})}
        onPress={remove}
      />
    </>
  );
  return (
    <ListRow
      title={title}
      detail={words('forms.questions', {count: countQuestions(fields)})}
      onPress={onEdit}
      actions={actions}
    >
      <Status
        plain
        tone={published ? 'success' : 'neutral'}
        icon={published ? 'eye' : 'eye-off'}
        label={t(published ? 'forms.published' : 'forms.unpublished')}
      />
    </ListRow>
  );
}

export default function FormList({navigation}: SettingsScreenProps<'FormList'>): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const view = useView('staff', formRoutes.list, {});
  const edit = (formId: string, starter?: string): void =>
    navigation.navigate('FormEditor', starter ? {formId, starter} : {formId});
  return (
    <StaffScreen
      title={t('shell.pages.FormList')}
      actions={<HeaderButton icon="plus" label={t('forms.add')} onPress={() => edit('new')} />}
    >
      <LoadedList
        view={view}
        label={t('shell.pages.FormList')}
        empty={<Empty framed icon="clipboard" title={t('forms.none')} hint={t('forms.noneHint')} />}
      >
        {form => <FormRow key={form.id} form={form} onEdit={() => edit(form.id)} />}
      </LoadedList>
      <Section title={t('forms.starters')} hint={t('forms.startersHint')}>
        <List label={t('forms.starters')}>
          {STARTER_NAMES.map(name => (
            <ListRow
              key={name}
              icon="copy"
              title={t(`forms.starter.${name}`)}
              detail={words('forms.questions', {count: countQuestions(STARTER_FORMS[name])})}
              onPress={() => edit('new', name)}
            />
          ))}
        </List>
      </Section>
    </StaffScreen>
  );
}
