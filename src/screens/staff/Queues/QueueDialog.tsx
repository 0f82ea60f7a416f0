import type {ReactElement} from 'react';
import {QueueDetails, queueRoutes, type Queue} from '../../../common/contract/queues';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {LIMITS} from '../../../common/domain/limits';
import {readNumber} from '../../../common/domain/typed';
import {useStaffWords} from '../../../common/i18n';
import {Stepper} from '../../../components/fields/Stepper';
import {TextField} from '../../../components/fields/TextField';
import {Notice} from '../../../components/Notice';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {withUnusedName} from '../shared/withUnusedName';

interface Props {
  /** Missing for a new one. */
  queue?: Queue;
  queues: Queue[];
  onClose: () => void;
}

const NUMBER_WIDTH = 96;

export function QueueDialog({queue, queues, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const add = useAction('staff', queueRoutes.add, {inline: true});
  const change = useAction('staff', queueRoutes.change, {inline: true});
  const {busy, formError} = queue ? change : add;
  const initial = {
    name: queue?.name ?? '',
    avgMinutes: String(queue?.avgMinutes ?? 10),
    doctors: queue?.doctors ?? 1,
    maxLength: String(queue?.maxLength ?? ''),
  };
  const fields = useFields(withUnusedName(QueueDetails, queues, queue), initial, values => ({
    ...values,
    avgMinutes: readNumber(values.avgMinutes) ?? null,
    maxLength: readNumber(values.maxLength) ?? null,
  }));

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => (queue ? change.run({params: {id: queue.id}, body}) : add.run({body})));
    if (outcome?.ok) onClose();
  }
  const save = (): void => void submit();
  const number = {keypad: 'number', width: NUMBER_WIDTH, onSubmitEditing: save} as const;

  return (
    <FormDialog
      title={queue ? t('queues.edit', {name: queue.name}) : t('queues.add')}
      submit={{onPress: save, busy, disabledReason: offline?.reason}}
      onClose={onClose}
      changed={fields.changed}
    >
      {formError ? <Notice tone="error" text={formError} /> : null}
      <TextField
        label={t('queues.name')}
        hint={t('queues.nameHint')}
        autoFocus
        onSubmitEditing={save}
        {...fields.text('name')}
      />
      <TextField
        label={t('queues.minutes')}
        hint={t('queues.minutesHint')}
        {...number}
        {...fields.text('avgMinutes')}
      />
      <Stepper
        label={t('queues.doctors')}
        hint={t('queues.doctorsHint')}
        min={1}
        max={LIMITS.doctors}
        {...fields.choice('doctors')}
      />
      <TextField
        label={t('queues.cap')}
        hint={t('queues.capHint')}
        optional
        {...number}
        {...fields.text('maxLength')}
      />
    </FormDialog>
  );
}
