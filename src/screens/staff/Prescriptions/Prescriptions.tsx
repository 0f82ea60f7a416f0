import {useState, type ReactElement} from 'react';
import {prescriptionRoutes, type StaffPrescription} from '../../../common/contract/prescriptions';
import {useView} from '../../../common/data/useView';
import {statusOf} from '../../../common/domain/prescriptions';
import {useStaffWords, useWords} from '../../../common/i18n';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Empty} from '../../../components/Empty';
import {List} from '../../../components/List';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {StaffScreen} from '../shared/StaffScreen';
import {UnansweredNotice} from '../shared/UnansweredNotice';
import {DeclineDialog} from './DeclineDialog';
import {RequestRow} from './RequestRow';

const PAGE = 50;

interface GroupProps {
  title: string;
  requests: StaffPrescription[];
  onDecline: (request: StaffPrescription) => void;
}

function Group({title, requests, onDecline}: GroupProps): ReactElement | null {
  const words = useWords();
  const [most, setMost] = useState(PAGE);
  if (requests.length === 0) return null;
  return (
    <Section title={title} action={<Badge quiet count={requests.length} />}>
      <List label={title}>
        {requests.slice(0, most).map(request => (
          <RequestRow key={request.id} request={request} onDecline={onDecline} />
        ))}
      </List>
      {requests.length > most && (
        <Button variant="quiet" label={words('common.more')} onPress={() => setMost(most + PAGE)} />
      )}
    </Section>
  );
}

/** Open requests come oldest first, as they expire; a new one never moves the rows above it. */
export default function Prescriptions(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', prescriptionRoutes.list, {});
  const [declining, setDeclining] = useState<StaffPrescription>();
  const requests = view.data?.items ?? [];
  const open = requests.filter(request => statusOf(request) === 'open');
  const cardNeeded = requests.filter(request => statusOf(request) === 'card_needed');
  const answered = requests.filter(request => request.state !== 'open').reverse();

  return (
    <StaffScreen mode="wide" title={t('shell.tabs.Prescriptions')}>
      <UnansweredNotice kind="prescription" />
      <Loaded view={view}>
        {() => (
          <>
            {open.length === 0 && (
              <Card>
                <Empty icon="file-text" title={t('prescriptions.none')} hint={t('prescriptions.noneHint')} />
              </Card>
            )}
            <Group title={t('prescriptions.groups.open')} requests={open} onDecline={setDeclining} />
            <Group title={t('prescriptions.groups.cardNeeded')} requests={cardNeeded} onDecline={setDeclining} />
            <Group title={t('prescriptions.groups.answered')} requests={answered} onDecline={setDeclining} />
          </>
        )}
      </Loaded>
      {declining && <DeclineDialog request={declining} onClose={() => setDeclining(undefined)} />}
    </StaffScreen>
  );
}
