import {useState, type ReactElement} from 'react';
import * as z from 'zod/mini';
import {serverNow} from '#common/client/connection';
import {deskRoutes, type BoardQueue} from '#common/contract/desk';
import {TimeInput} from '#common/contract/fields';
import {useAction, type Outcome} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import {dayOf, instantOf, iso, MINUTE, type Instant} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Chip} from '#components/ui/Chip';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {useCloseOwnDialog} from './deskState';
import {trackForUndo, offerServerUndo} from './steps';

const USUAL_MINUTES = [10, 15, 30, 45, 60];
const PauseForm = z.object({until: TimeInput});

export function PauseDialog({queue}: {queue: BoardQueue}): ReactElement {
  const t = useStaffWords();
  const close = useCloseOwnDialog();
  const words = useWords();
  const {time, timeZone} = useTimes();
  const pause = useAction('staff', deskRoutes.pause, {inline: true});
  const fields = useFields(PauseForm, {until: ''});
  // As it was when the dialog opened. A refusal has said that it changed, so the next press counts.
  const [pausedUntil, setPausedUntil] = useState(queue.pausedUntil);

  async function pauseUntil(until: Instant): Promise<Outcome<unknown>> {
    const outcome = await trackForUndo(
      pause.run({params: {id: queue.id}, body: {until: iso(until)}, shown: {pausedUntil}}),
    );
    if (offerServerUndo(outcome, () => t('board.did.pause', {queue: queue.name, time: time(until)}))) close();
    else if (outcome.problem.current) setPausedUntil(outcome.problem.current.pausedUntil as string | null);
    return outcome;
  }
  const submit = (): unknown =>
    fields.submit(({until}) => pauseUntil(instantOf(dayOf(serverNow(), timeZone), until, timeZone)));

  return (
    <Dialog
      title={t('board.pause.title', {queue: queue.name})}
      onClose={close}
      actions={<Button label={t('board.pause.start')} busy={pause.busy} onPress={submit} />}
    >
      <Text color="quiet">{t('board.pause.hint')}</Text>
      <Row wrap>
        {USUAL_MINUTES.map(count => (
          <Chip
            key={count}
            label={words('common.min', {count})}
            onPress={() => pauseUntil(serverNow() + count * MINUTE)}
          />
        ))}
      </Row>
      <TextField
        label={t('board.pause.field')}
        keypad="date"
        width={120}
        autoFocus
        onSubmitEditing={submit}
        {...fields.text('until')}
      />
      {pause.formError ? <Notice tone="error" text={pause.formError} /> : null}
    </Dialog>
  );
}
