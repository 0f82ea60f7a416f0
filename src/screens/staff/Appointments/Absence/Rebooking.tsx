import {useState, type ReactElement, type ReactNode} from 'react';
import {absenceRoutes, type Rebooking as Plan, type StaffAbsence} from '#common/contract/absences';
import type {StaffBooking} from '#common/contract/bookings';
import {useNow} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {isStation} from '#common/domain/booking/starterKinds';
import {MINUTE} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {Chips} from '#components/fields/Chips';
import {optionsOf} from '#components/fields/Field';
import {Dialog} from '#components/overlays/Dialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {cancelBookings, moveBookings, moveOf} from './actions';
import {MovedRow, UnmovedRow} from './BookingRows';
import {ChooseTime} from './ChooseTime';
import {EndAbsence} from './EndAbsence';
import {useAbsenceNames} from './useAbsenceNames';
import {WalkIns} from './WalkIns';

interface GroupProps {
  name: 'toTell' | 'unplaced' | 'proposed' | 'reached';
  rows: ReactElement[];
  children?: ReactNode;
}

function Group({name, rows, children}: GroupProps): ReactNode {
  const t = useStaffWords();
  const title = t(`absence.groups.${name}`, {total: rows.length});
  return (
    rows.length > 0 && (
      <Section level={3} title={title} hint={name === 'reached' ? undefined : t(`absence.hints.${name}`)}>
        <List label={title}>{rows}</List>
        {children}
      </Section>
    )
  );
}

function Groups({unmoved, moved, more, onRebook}: Plan & {onRebook: (booking: StaffBooking) => void}): ReactElement {
  const t = useStaffWords();
  if (unmoved.length + moved.length === 0) return <Empty icon="check" title={t('absence.nobody')} />;
  const movedRows = (toTell: boolean): ReactElement[] =>
    moved
      .filter(row => row.toTell === toTell)
      .map(row => <MovedRow key={row.booking.id} {...row} onRebook={onRebook} />);
  const unmovedRows = (rows: Plan['unmoved']): ReactElement[] =>
    rows.map(row => <UnmovedRow key={row.booking.id} {...row} onRebook={onRebook} />);
  const unplaced = unmoved.filter(({proposal}) => !proposal);
  return (
    <>
      <Group name="toTell" rows={movedRows(true)} />
      <Group name="unplaced" rows={unmovedRows(unplaced)}>
        <Row>
          <OnlineButton
            small
            variant="quietDanger"
            label={t('absence.cancel.label', {count: unplaced.length})}
            onPress={() => void cancelBookings(unplaced.map(({booking}) => booking))}
          />
        </Row>
      </Group>
      <Group name="proposed" rows={unmovedRows(unmoved.filter(({proposal}) => proposal))} />
      {more > 0 && <Note>{t('absence.more', {total: more})}</Note>}
      <Group name="reached" rows={movedRows(false)} />
    </>
  );
}

/** An absence's patients: who gets which new time, and who still has to be told. */
export function Rebooking({absence, onClose}: {absence: StaffAbsence; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const now = useNow(MINUTE);
  const {queues = [], ofAbsence} = useAbsenceNames();
  const [without, setWithout] = useState<string[]>([]);
  const [step, setStep] = useState<StaffBooking | 'end'>();
  const [moving, setMoving] = useState(false);
  const input = {params: {id: absence.id}, query: {without: without.join() || undefined}};
  const view = useView('staff', absenceRoutes.rebooking, input, {memoryOnly: true});
  const {unmoved = [], moved = []} = view.data ?? {};
  const moves = unmoved.flatMap(({booking, proposal}) => (proposal ? [moveOf(booking, proposal)] : []));
  const checkedIn = unmoved.filter(({booking}) => booking.state === 'checked_in').length;
  const doctors = queues.filter(queue => !isStation(queue));
  const isAhead = absence.startsAt < absence.endsAt && Date.parse(absence.endsAt) > now;
  const back = (): void => setStep(undefined);

  async function moveAll(): Promise<void> {
    setMoving(true);
    await moveBookings(absence, moves);
    setMoving(false);
  }

  if (step === 'end') {
    const returnable = moved.filter(({fromStart}) => Date.parse(fromStart) > now).length;
    return <EndAbsence {...{absence, returnable}} onBack={back} onEnded={onClose} />;
  }
  if (step) return <ChooseTime absence={absence} booking={step} onBack={back} />;

  const actions = (
    <>
      {(moves.length > 0 || moving) && (
        <OnlineButton
          label={t('absence.moveAll', {count: moves.length})}
          busy={moving}
          busyLabel={words('common.saving')}
          onPress={moveAll}
        />
      )}
      <Button variant="secondary" label={t(unmoved.length > 0 ? 'absence.later' : 'absence.done')} onPress={onClose} />
      {isAhead && <Button variant="quiet" label={t('absence.end.label')} onPress={() => setStep('end')} />}
    </>
  );
  return (
    <Dialog wide title={ofAbsence(absence)} onClose={onClose} actions={actions}>
      {isAhead && (
        <Text>
          {t('absence.closed')}
          {checkedIn > 0 && ` ${t('absence.countCheckedIn', {count: checkedIn})}`}
        </Text>
      )}
      {isAhead && <WalkIns absence={absence} />}
      {doctors.length > 1 && (unmoved.length > 0 || !view.data) && (
        <Chips
          label={t('absence.proposeWith')}
          options={optionsOf(doctors)}
          value={doctors.map(({id}) => id).filter(id => !without.includes(id))}
          onChange={ids => setWithout(doctors.map(({id}) => id).filter(id => !ids.includes(id)))}
        />
      )}
      <Loaded view={view}>{plan => <Groups {...plan} onRebook={setStep} />}</Loaded>
    </Dialog>
  );
}
