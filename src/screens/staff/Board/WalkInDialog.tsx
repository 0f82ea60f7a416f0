import type {ReactElement} from 'react';
import type {BoardQueue} from '../../../common/contract/desk';
import {NewTicket, ticketRoutes} from '../../../common/contract/tickets';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {DEFAULT_TRAVEL_MINUTES} from '../../../common/domain/forecast';
import {LIMITS} from '../../../common/domain/limits';
import {useStaffWords} from '../../../common/i18n';
import {Checkbox} from '../../../components/fields/Checkbox';
import {Stepper} from '../../../components/fields/Stepper';
import {Notice} from '../../../components/Notice';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {useCloseOwnDialog, useHabits} from './deskState';
import {PatientFields} from './PatientFields';
import {asStep, noteStep} from './steps';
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
  const close = useCloseOwnDialog();
  const withSlip = useHabits(habits => habits.printSlips);
  const join = useAction('staff', ticketRoutes.join, {inline: true});
  const fields = useFields(NewTicket, BLANK, ({caller, travel, ...details}) => ({
    ...details,
    ...(caller && {presence: 'home', travelMinutes: travel}),
    queueId: queue.id,
    evenIfClosed: true,
  }));
  const {patientName, phone, birthDate, note, caller} = fields.values;

  async function add(): Promise<void> {
    if (join.busy) return;
    const outcome = await asStep(fields.submit(body => join.run({body})));
    if (!noteStep(outcome, ticket => t('board.did.add', {who: nameOf(ticket)}))) return;
    close();
    if (withSlip) await printSlip(outcome.answer);
  }

  return (
    <FormDialog
      title={t('board.walkIn.title', {queue: queue.name})}
      changed={Boolean(patientName || phone || birthDate || note)}
      onClose={close}
      submit={{label: t('board.walkIn.add'), busy: join.busy, onPress: add}}
    >
      {queue.closedReason && <Notice silent icon="lock" text={t('board.walkIn.closed')} />}
      <PatientFields fields={fields} onSubmit={add} />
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
      <Checkbox
        label={t('board.do.slip')}
        hint={t('board.walkIn.slipHint')}
        value={withSlip}
        onChange={printSlips => useHabits.setState({printSlips})}
      />
      {join.formError ? <Notice tone="error" text={join.formError} /> : null}
    </FormDialog>
  );
}
