import type {ReactElement} from 'react';
import {NewQuestion, requestRoutes, type StaffRequest} from '#common/contract/requests';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {isolatedIfArabic} from '#common/domain/direction';
import {KINDS} from '#common/domain/requests/kinds';
import {useStaffWords, useWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {FormDialog} from '#components/overlays/FormDialog';
import {QuestionsAndReplies} from '#components/requests/QuestionsAndReplies';
import {Text} from '#components/ui/Text';
import {useLatest} from './useLatest';

export function AskDialog({opened, onClose}: {opened: StaffRequest; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const {run, busy, problem, formError} = useAction('staff', requestRoutes.ask, {inline: true});
  const presets = KINDS[opened.kind].questions;
  const fields = useFields(NewQuestion, {preset: presets[0] ?? null, text: ''});
  const request = useLatest(opened);
  // A colleague's question that arrives meanwhile shows above the fields, before this one replaces it.
  const {id, patientName, text, questions} = request ?? opened;

  async function send(): Promise<void> {
    if ((await fields.submit(body => run({params: {id}, body, shown: {questions}})))?.ok) onClose();
  }

  return (
    <FormDialog
      title={t('inbox.askBack')}
      submit={{
        label: t('inbox.sendQuestion'),
        busy,
        disabledReason: offline?.reason ?? (!request && t('meanwhile.cannotSave')),
        onPress: () => void send(),
      }}
      changed={fields.values.text !== ''}
      onClose={onClose}
    >
      {request && <Text>{`${isolatedIfArabic(patientName)}: ${text}`}</Text>}
      {request && <QuestionsAndReplies questions={questions} />}
      <EditorNotices
        editor={{
          clashes: [],
          gone: !request,
          canAdd: false,
          formError: request && problem?.status ? formError : undefined,
          stops: 0,
        }}
      />
      {presets.length > 0 && (
        <ChoiceGroup
          {...fields.choice('preset')}
          label={t('inbox.whichQuestion')}
          hint={t('inbox.whyHint')}
          options={[
            ...presets.map(value => ({value, label: words(`requests.questions.${value}`)})),
            {value: null, label: t('inbox.onlyOwnWords')},
          ]}
        />
      )}
      <TextField
        {...fields.text('text')}
        label={t('inbox.ownWords')}
        optional={fields.values.preset !== null}
        multiline
      />
    </FormDialog>
  );
}
