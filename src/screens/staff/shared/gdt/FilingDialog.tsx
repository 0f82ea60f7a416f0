import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {Filing, SentPatient, Subject} from '#common/contract/gdt';
import {useGdtDesk} from '#common/data/staff/gdt/desk';
import {sendResult} from '#common/data/staff/gdt/outgoing';
import {useExpectedPatient} from '#common/data/staff/gdt/sentPatients';
import {useTimes} from '#common/data/useTimes';
import {fullName, likenessOf, type Likeness} from '#common/domain/gdt/patient';
import {useStaffWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Dialog} from '#components/overlays/Dialog';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {OnlineButton} from '#screens/OnlineButton';
import {AskSoftware, useHanding} from './AskSoftware';
import {FolderNotices} from './FolderNotices';
import {Person} from './Person';

interface Props {
  subject: Subject;
  filing: Filing;
  /** The latest first. */
  sent: SentPatient[];
  onClose: () => void;
}

/** Files at once where name and date of birth agree with a patient whom the software has sent; otherwise it asks. */
export function FilingDialog({subject, filing, sent, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const {dayAndTime} = useTimes();
  const desk = useGdtDesk();
  const ask = useExpectedPatient(sent[0]);
  const {busy, handed, run} = useHanding();
  const likenessTo = (patient: SentPatient): Likeness => likenessOf(patient, {...filing, name: filing.name ?? ''});
  const agreeing = sent.filter(each => each.patientNumber && likenessTo(each) === 'same');
  const patient = agreeing[0] ?? sent[0];
  const likeness = patient && likenessTo(patient);
  const number = patient?.patientNumber;

  async function file(chosen: SentPatient): Promise<void> {
    const about = {name: fullName(chosen), number: chosen.patientNumber};
    const isDoubtful = likeness === 'similar' || likeness === 'other';
    const question = {
      title: t('gdt.file.question', about),
      body: t('gdt.file.questionBody', {name: filing.name ?? t('gdt.noName')}),
      confirmLabel: t('gdt.file.anyway'),
      destructive: true,
    };
    if (isDoubtful && !(await confirm(question))) return;
    const outcome = await run(() =>
      sendResult(desk, {subject, sentPatientId: chosen.id, confirmed: likeness !== 'same'}),
    );
    if (!outcome.ok) return;
    toast(t(outcome.fileName ? 'gdt.file.written' : 'gdt.file.downloaded', about));
    onClose();
  }

  // Not a second time unasked, and not where the software has this patient under two numbers.
  const isClear = agreeing.length === 1 && !filing.filedAt;
  const hasTried = useRef(false);
  const fileUnasked = useEffectEvent(() => {
    if (hasTried.current || busy || !patient) return;
    hasTried.current = true;
    void file(patient);
  });
  useEffect(() => void (isClear && fileUnasked()), [isClear]);

  const isLikely = likeness === 'same' || likeness === 'same_name';
  const doubt =
    patient && (!number ? 'noNumber' : agreeing.length > 1 ? 'twoNumbers' : likeness !== 'same' && likeness);
  const action = patient && number && (
    <OnlineButton
      variant={isLikely ? 'primary' : 'quietDanger'}
      label={t(isLikely ? 'gdt.file.under' : 'gdt.file.anyway', {number})}
      busy={busy}
      onPress={() => void file(patient)}
    />
  );
  return (
    <Dialog title={t('gdt.toRecord')} onClose={onClose} actions={action || undefined}>
      <FolderNotices />
      {handed?.ok === false && <Notice tone="error" text={handed.errorText} />}
      {filing.filedAt && !busy && (
        <Notice
          tone="warning"
          text={t('gdt.file.before', {when: dayAndTime(filing.filedAt), number: filing.patientNumber})}
        />
      )}
      <Card>
        <Person source={t('gdt.file.patientWrote')} name={filing.name} birthDate={filing.birthDate} />
        {patient && <Person {...patient} source={t('gdt.file.softwareSent')} name={fullName(patient)} />}
      </Card>
      {doubt && <Notice tone="warning" text={t(`gdt.file.doubts.${doubt}`)} />}
      {agreeing.length === 0 && <AskSoftware ask={ask} />}
    </Dialog>
  );
}
