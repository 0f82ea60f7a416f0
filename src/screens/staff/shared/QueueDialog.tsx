import type {ReactElement} from 'react';
import type * as z from 'zod/mini';
import {QueueDetails, queueRoutes, type Queue} from '#common/contract/queues';
import {useStaff} from '#common/data/practice';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction, type Outcome} from '#common/data/useAction';
import {readNumber} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import {QUEUE_ACCESS} from '#common/domain/queue/hours';
import {useStaffWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Stepper} from '#components/fields/Stepper';
import {TextField} from '#components/fields/TextField';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {withUnusedName} from './withUnusedName';

interface Props {
  /** As it was when the dialog opened. Missing for a new one. */
  opened?: Queue;
  queues: Queue[];
  onAdded?: (queueId: string) => void;
  onClose: () => void;
}

const NUMBER = {keypad: 'number', width: 96} as const;

export function QueueDialog({opened, queues, onAdded, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const add = useAction('staff', queueRoutes.add, {inline: true});
  const change = useAction('staff', queueRoutes.change, {inline: true});
  const isAdmin = useStaff().role === 'admin';
  const queue = queues.find(({id}) => id === opened?.id);

  async function addQueue(body: z.output<typeof QueueDetails>): Promise<Outcome<Queue>> {
    const outcome = await add.run({body});
    if (outcome.ok) onAdded?.(outcome.answer.id);
    return outcome;
  }

  const editor = useEditor({
    record: queue,
    schema: withUnusedName(QueueDetails, queues, queue),
    valuesOf: stored => ({
      name: stored?.name ?? '',
      access: stored?.access ?? 'walk_in',
      avgMinutes: String(stored?.avgMinutes ?? 10),
      doctors: stored?.doctors ?? 1,
      maxLength: String(stored?.maxLength ?? ''),
    }),
    toInput: values => ({
      ...values,
      avgMinutes: readNumber(values.avgMinutes) ?? null,
      maxLength: readNumber(values.maxLength) ?? null,
    }),
    fields: {
      name: {label: t('queues.name')},
      access: {label: t('queues.accessQuestion'), describe: access => t(`queues.access.${access}`)},
      avgMinutes: {label: t('queues.minutes')},
      doctors: {label: t('queues.doctors')},
      maxLength: {label: t('queues.cap')},
    },
    change: (changes, {id}) => change.run({params: {id}, ...changes}),
    add: isAdmin ? addQueue : undefined,
    actions: [change, add],
  });

  return (
    <EditorDialog
      title={opened ? t('queues.edit', {name: (queue ?? opened).name}) : t('queues.add')}
      editor={editor}
      onClose={onClose}
    >
      {save => (
        <>
          <TextField
            label={t('queues.name')}
            hint={t('queues.nameHint')}
            autoFocus
            onSubmitEditing={save}
            {...editor.text('name')}
          />
          <ChoiceGroup
            label={t('queues.accessQuestion')}
            options={QUEUE_ACCESS.map(value => ({
              value,
              label: t(`queues.access.${value}`),
              hint: t(`queues.accessHints.${value}`),
            }))}
            {...editor.choice('access')}
          />
          <TextField
            label={t('queues.minutes')}
            hint={t('queues.minutesHint')}
            {...NUMBER}
            onSubmitEditing={save}
            {...editor.text('avgMinutes')}
          />
          <Stepper
            label={t('queues.doctors')}
            hint={t('queues.doctorsHint')}
            min={1}
            max={LIMITS.doctors}
            {...editor.choice('doctors')}
          />
          {editor.values.access === 'walk_in' && (
            <TextField
              label={t('queues.cap')}
              hint={t('queues.capHint')}
              optional
              {...NUMBER}
              onSubmitEditing={save}
              {...editor.text('maxLength')}
            />
          )}
        </>
      )}
    </EditorDialog>
  );
}
