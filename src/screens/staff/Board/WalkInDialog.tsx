import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {BoardQueue} from '#common/contract/desk';
import {NewTicket, ticketRoutes} from '#common/contract/tickets';
import {loadStaffDrafts, putStaffDraft, staffDraft, useStaffDraft} from '#common/data/staff/drafts';
import {putAwayWith, usePrefill} from '#common/data/staff/gdt/sentPatients';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useSendInTurn} from '#common/data/useSendInTurn';
import {useTimes} from '#common/data/useTimes';
import {mayDiscard} from '#common/discard';
import {DEFAULT_TRAVEL_MINUTES} from '#common/domain/forecast';
import {typedAfterKey, withoutSent} from '#common/domain/input/typedSince';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {useLanguage, useStaffWords} from '#common/i18n';
import {newId} from '#common/platform/storage/ids';
import {Checkbox} from '#components/fields/Checkbox';
import {Stepper} from '#components/fields/Stepper';
import {FormDialog} from '#components/overlays/FormDialog';
import {Notice} from '#components/ui/Notice';
import {MessageFields} from '../shared/contact/MessageFields';
import {openDialog, useCloseOwnDialog, useDesk, useDeskSettings} from './deskState';
import {askIfNamesake, type Today} from './namesakes';
import {PatientFields} from './PatientFields';
import {checkIn} from './queueActions';
import {trackForUndo, offerServerUndo} from './steps';
import {nameOf, printSlip} from './ticketActions';

const BLANK = {
  patientName: '',
  phone: '',
  email: '',
  /** The desk's own, unless another is chosen. */
  language: undefined as Language | undefined,
  birthDate: '',
  note: '',
  persons: 1,
  caller: false,
  travel: DEFAULT_TRAVEL_MINUTES,
  /** Where the practice software has filled the form in. */
  sentPatientId: undefined as string | undefined,
};

const hasText = ({patientName, phone, email, birthDate, note}: typeof BLANK): boolean =>
  Boolean(patientName || phone || email || birthDate || note);

const draftNameOf = (queueId: string): string => `walkIn/${queueId}`;

/** Opens the walk-in that was half typed when the page was left. */
export function useUnfinishedWalkIn(queues: readonly BoardQueue[]): void {
  const reopen = useEffectEvent(() => {
    const queue = queues.find(({id}) => staffDraft(draftNameOf(id)));
    if (queue && !useDesk.getState().dialog) openDialog({kind: 'walkIn', queueId: queue.id});
  });
  useEffect(() => void loadStaffDrafts().then(() => reopen()), []);
}

/** Opens the walk-in of a patient whom the practice software has sent. */
export function useSentWalkIn(): void {
  usePrefill('walkIn', async ({name, ...details}, queueId) => {
    const draftName = draftNameOf(queueId);
    if (!(await mayDiscard(staffDraft(draftName) !== undefined))) return;
    putStaffDraft(draftName, {values: {...BLANK, ...details, patientName: name}, idempotencyKey: newId()});
    openDialog({kind: 'walkIn', queueId});
  });
}

export function WalkInDialog({queue, today}: {queue: BoardQueue; today: Today}): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const deskLanguage = useLanguage();
  const closeDialog = useCloseOwnDialog();
  const own = useDesk(desk => desk.dialog);
  const isOpen = (): boolean => useDesk.getState().dialog === own;
  const draftName = draftNameOf(queue.id);
  const draft = staffDraft(draftName)?.values as typeof BLANK | undefined;
  const withSlip = useDeskSettings(settings => settings.printSlips);
  const join = useAction('staff', ticketRoutes.join, {inline: true});
  const fields = useFields(NewTicket, draft ?? BLANK, ({caller, travel, ...details}) => ({
    ...details,
    ...(caller && {presence: 'home', travelMinutes: travel}),
    queueId: queue.id,
    evenIfClosed: true,
  }));
  const {patientName, language, caller} = fields.values;
  const isBegun = hasText(fields.values);
  useStaffDraft(draftName, isBegun ? fields.values : null, typed => fields.set(typed ?? BLANK));

  function close(): void {
    closeDialog();
    // After a late answer, the draft may be that of the next walk-in.
    if (useDesk.getState().dialog?.kind !== 'walkIn') putStaffDraft(draftName, undefined);
  }

  // After a lost answer, the namesake on the board may be this very walk-in.
  const clearedName = useRef<string>(null);
  async function isMeant(): Promise<boolean> {
    if (clearedName.current === patientName) return true;
    const meant = await askIfNamesake(patientName, today, times, booking => {
      close();
      void checkIn(booking);
    });
    if (meant) clearedName.current = patientName;
    return meant;
  }

  async function send(): Promise<boolean> {
    if (!fields.check() || !(await isMeant())) return false;
    const idempotencyKey = staffDraft(draftName)?.idempotencyKey;
    const outcome = await trackForUndo(fields.submit(body => join.run({body, idempotencyKey})));
    if (!offerServerUndo(outcome, ticket => t('board.did.add', {who: nameOf(ticket)}))) return false;
    // Closing under typing fingers would lose the next name, and turn its letters into the board's keys.
    const typed = (staffDraft(draftName)?.values as typeof BLANK | undefined) ?? BLANK;
    const next = withoutSent(fields.values, typed, BLANK);
    // After a quicker answer, this `w` would have opened the next walk-in.
    const {letterKeys} = useDeskSettings.getState();
    const nextName = letterKeys ? typedAfterKey('w', patientName, typed.patientName) : undefined;
    const values = {...next, patientName: nextName ?? next.patientName};
    if (isOpen() && hasText(next))
      putStaffDraft(draftName, hasText(values) ? {values, idempotencyKey: newId()} : undefined);
    else close();
    putAwayWith(fields.values.sentPatientId, [outcome.answer]);
    if (withSlip) await printSlip(outcome.answer);
    return true;
  }
  const add = useSendInTurn(patientName, join.busy, send);

  function addByEnter(): void {
    // What is typed before the answer is the next name, whichever field had the Enter.
    fields.focus('patientName');
    add();
  }

  return (
    <FormDialog
      title={t('board.walkIn.title', {queue: queue.name})}
      changed={isBegun}
      keepsDraft
      onClose={close}
      submit={{label: t('board.walkIn.add'), busy: join.busy, onPress: add}}
    >
      {queue.closedReason && <Notice silent icon="lock" text={t('board.walkIn.closed')} />}
      <PatientFields fields={fields} onSubmit={addByEnter}>
        <MessageFields
          email={fields.text('email')}
          language={{...fields.choice('language'), value: language ?? deskLanguage}}
          onSubmit={addByEnter}
        />
      </PatientFields>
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
        onChange={printSlips => useDeskSettings.setState({printSlips})}
      />
      {join.formError ? <Notice tone="error" text={join.formError} /> : null}
    </FormDialog>
  );
}
