import type {ReactElement} from 'react';
import {Broadcast, deskRoutes, type BoardQueue} from '#common/contract/desk';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {BROADCAST_PRESETS, takesMinutes, type BroadcastPreset} from '#common/domain/notices/presets';
import {useStaffWords, useWords} from '#common/i18n';
import {hasDevice} from '#components/board/ticketTags';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {Stepper} from '#components/fields/Stepper';
import {TextField} from '#components/fields/TextField';
import {FormDialog} from '#components/overlays/FormDialog';
import {Notice} from '#components/ui/Notice';
import {useCloseOwnDialog} from './deskState';
import {trackForUndo, offerServerUndo} from './steps';

const EVERY_QUEUE = 'all';

export function BroadcastDialog({queues, queueId}: {queues: readonly BoardQueue[]; queueId?: string}): ReactElement {
  const t = useStaffWords();
  const close = useCloseOwnDialog();
  const words = useWords();
  const send = useAction('staff', deskRoutes.broadcast, {inline: true});
  const initial = {
    to: queueId ?? EVERY_QUEUE,
    kind: 'emergency_delay' as BroadcastPreset | 'own',
    minutes: 20,
    text: '',
  };
  const fields = useFields(Broadcast, initial, ({to, kind, minutes, text}) => ({
    queueId: to === EVERY_QUEUE ? undefined : to,
    ...(kind === 'own' ? {text} : {preset: kind, minutes: takesMinutes(kind) ? minutes : undefined}),
  }));
  const {to, kind, minutes, text} = fields.values;
  const unreached = queues
    .flatMap(queue => (to === EVERY_QUEUE || to === queue.id ? queue.waiting : []))
    .filter(ticket => !hasDevice(ticket) && !ticket.textChannel);

  async function submit(): Promise<void> {
    const outcome = await trackForUndo(fields.submit(body => send.run({body})));
    if (offerServerUndo(outcome, ({count}) => t('board.did.broadcast', {count}))) close();
  }

  return (
    <FormDialog
      title={t('board.broadcast.open')}
      changed={text !== ''}
      onClose={close}
      submit={{icon: 'send', label: words('common.send'), busy: send.busy, onPress: submit}}
    >
      {queues.length > 1 && (
        <Select
          label={t('board.broadcast.to')}
          options={[{value: EVERY_QUEUE, label: t('board.broadcast.all')}, ...optionsOf(queues)]}
          {...fields.choice('to')}
        />
      )}
      <ChoiceGroup
        label={t('board.broadcast.what')}
        hint={t('board.broadcast.hint')}
        options={[
          ...BROADCAST_PRESETS.map(value => ({value, label: words(`presets.${value}`, {minutes})})),
          {value: 'own' as const, label: t('board.broadcast.own')},
        ]}
        {...fields.choice('kind')}
      />
      {kind === 'own' && <TextField label={t('board.broadcast.text')} multiline {...fields.text('text')} />}
      {kind !== 'own' && takesMinutes(kind) && (
        <Stepper label={t('board.broadcast.minutes')} min={5} max={180} step={5} {...fields.choice('minutes')} />
      )}
      {unreached.length > 0 && (
        <Notice
          silent
          icon="bell-off"
          text={t('board.broadcast.unreached', {numbers: unreached.map(({number}) => number).join(', ')})}
        />
      )}
      {send.formError ? <Notice tone="error" text={send.formError} /> : null}
    </FormDialog>
  );
}
