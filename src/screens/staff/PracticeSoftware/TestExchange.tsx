import {useEffect, useState, type ReactElement} from 'react';
import type {SentPatient} from '#common/contract/gdt';
import {useGdtDesk} from '#common/data/staff/gdt/desk';
import {useFolder} from '#common/data/staff/gdt/incoming';
import {sendResult} from '#common/data/staff/gdt/outgoing';
import {putAwayWith, useExpectedPatient, useSentPatients} from '#common/data/staff/gdt/sentPatients';
import {useOffline} from '#common/data/useOffline';
import {fullName} from '#common/domain/gdt/patient';
import {useStaffWords} from '#common/i18n';
import {folders} from '#common/platform/folder';
import {Dialog} from '#components/overlays/Dialog';
import {useDialog} from '#components/overlays/useDialog';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {AskSoftware, useHanding} from '../shared/gdt/AskSoftware';
import {FolderNotices} from '../shared/gdt/FolderNotices';
import {Person} from '../shared/gdt/Person';

/** The software deletes a file when it has read it. */
function Collection({fileName}: {fileName: string}): ReactElement {
  const t = useStaffWords();
  const {folder} = useFolder();
  const [isCollected, setCollected] = useState(false);
  useEffect(() => {
    if (isCollected) return;
    return folders.watch(
      () =>
        void folder?.file(fileName).then(
          file => setCollected(!file),
          () => {},
        ),
    );
  }, [folder, fileName, isCollected]);
  return (
    <Notice
      tone={isCollected ? 'success' : 'info'}
      text={t(isCollected ? 'gdt.test.collected' : 'gdt.test.waiting', {name: fileName})}
    />
  );
}

function TestResult({patient}: {patient: SentPatient}): ReactElement {
  const t = useStaffWords();
  const desk = useGdtDesk();
  const {busy, handed, run} = useHanding();
  useEffect(() => putAwayWith(patient.id, []), [patient.id]);
  return (
    <>
      <Notice tone="success" text={t('gdt.test.received')} />
      <Card>
        <Person {...patient} source={t('gdt.file.softwareSent')} name={fullName(patient)} />
      </Card>
      <Text>{t('gdt.test.back')}</Text>
      <Row>
        <OnlineButton
          label={t('gdt.test.send')}
          busy={busy}
          onPress={() => void run(() => sendResult(desk, {sentPatientId: patient.id}))}
        />
      </Row>
      {handed?.ok === false && <Notice tone="error" text={handed.errorText} />}
      {handed?.ok &&
        (handed.fileName ? <Collection fileName={handed.fileName} /> : <Notice text={t('gdt.test.downloaded')} />)}
    </>
  );
}

function Steps({sent: [latest]}: {sent: SentPatient[]}): ReactElement {
  const [before] = useState(latest?.sentAt ?? '');
  const ask = useExpectedPatient(latest);
  return latest && latest.sentAt > before ? <TestResult key={latest.id} patient={latest} /> : <AskSoftware ask={ask} />;
}

function TestDialog({onClose}: {onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const sent = useSentPatients();
  return (
    <Dialog title={t('gdt.test.start')} onClose={onClose}>
      <FolderNotices />
      {sent && <Steps sent={sent} />}
    </Dialog>
  );
}

export function TestExchange(): ReactElement {
  const t = useStaffWords();
  const {isOn} = useGdtDesk();
  const offline = useOffline();
  const {subject: isOpen, open, close} = useDialog<true>();
  return (
    <Section title={t('gdt.test.title')} hint={t('gdt.test.hint')}>
      <Row>
        <Button
          variant="secondary"
          icon="repeat"
          label={t('gdt.test.start')}
          disabledReason={isOn ? offline?.reason : t('gdt.test.firstStep')}
          onPress={() => open(true)}
        />
      </Row>
      {isOpen && isOn && <TestDialog onClose={close} />}
    </Section>
  );
}
