import type {ReactElement} from 'react';
import type {BoardQueue} from '../../../common/contract/desk';
import {NewTicket, ticketRoutes} from '../../../common/contract/tickets';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {DEFAULT_TRAVEL_MINUTES} from '../../../common/domain/forecast';
import {LIMITS} from '../../../common/domain/limits';
import {useStaffWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {Checkbox} from '../../../components/Checkbox';
import {Dialog} from '../../../components/Dialog';
import {Notice} from '../../../components/Notice';
import {Stepper} from '../../../components/Stepper';
import {closeUnlessTyped} from './closeUnlessTyped';
import {closeDialog} from './deskState';
import {PatientFields} from './PatientFields';
import {noteStep} from './steps';
import {nameOf, printSlip} from './ticketActions';

const BLANK = {
  patientName: '',
  phone: '',
  birthDate: '',
  note: '',
  persons: 1,
  caller: false,
  travel: DEFAULT_TRAVEL_MINUTES,
};

export function WalkInDialog({queue}: {queue: BoardQueue}): ReactElement {
  const t = useStaffWords();
  const join = useAction('staff', ticketRoutes.join, {inline: true});
  const fields = useFields(NewTicket, BLANK, ({caller, travel, ...details}) => ({
    ...details,
    ...(caller && {presence: 'home', travelMinutes: travel}),
    queueId: queue.id,
    evenIfClosed: true,
  }));
  const {patientName, phone, birthDate, note, caller} = fields.values;

  async function add(withSlip: boolean): Promise<void> {
    if (join.busy) return;
    const outcome = await fields.submit(body => join.run({body}));
    if (!noteStep(outcome, ticket => t('board.did.add', {who: nameOf(ticket)}))) return;
    closeDialog();
    if (withSlip) await printSlip(outcome.answer);
  }

  return (
    <Dialog
      title={t('board.walkIn.title', {queue: queue.name})}
      onClose={() => closeUnlessTyped(Boolean(patientName || phone || birthDate || note))}
      actions={
        <>
          <Button label={t('board.walkIn.add')} busy={join.busy} onPress={() => add(false)} />
          <Button variant="secondary" icon="printer" label={t('board.walkIn.addAndPrint')} onPress={() => add(true)} />
        </>
      }
    >
      {queue.closedReason && <Notice silent icon="lock" text={t('board.walkIn.closed')} />}
      <PatientFields fields={fields} onSubmit={() => add(false)} />
      <Checkbox label={t('board.walkIn.caller')} hint={t('board.walkIn.callerHint')} {...fields.choice('caller')} />
      {caller && (
        <Stepper
          label={t('board.walkIn.travel')}
          min={0}
          max={LIMITS.travelMinutes}
          step={5}
          {...fields.choice('travel')}
        />
      )}
      {join.problem && !join.problem.fields && <Notice tone="error" text={join.errorText} />}
    </Dialog>
  );
}
