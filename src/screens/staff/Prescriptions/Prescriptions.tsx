import type {ReactElement} from 'react';
import {prescriptionRoutes, type StaffPrescription} from '#common/contract/prescriptions';
import {useView} from '#common/data/useView';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {PagedGroup} from '../shared/PagedGroup';
import {StaffScreen} from '../shared/StaffScreen';
import {UnansweredNotice} from '../shared/UnansweredNotice';
import {DeclineDialog} from './DeclineDialog';
import {RequestRow} from './RequestRow';

/** Open requests come oldest first, as they expire; a new one never moves the rows above it. */
export default function Prescriptions(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', prescriptionRoutes.list, {});
  const {subject: declining, open: decline, close} = useDialog<StaffPrescription>();
  const requests = view.data?.items ?? [];
  const open = requests.filter(request => statusOf(request) === 'open');
  const cardNeeded = requests.filter(request => statusOf(request) === 'card_needed');
  const answered = requests.filter(request => request.state !== 'open').reverse();
  const row = (request: StaffPrescription): ReactElement => (
    <RequestRow key={request.id} request={request} onDecline={decline} />
  );

  return (
    <StaffScreen mode="wide" title={t('shell.tabs.Prescriptions')}>
      <UnansweredNotice kind="prescription" />
      <Loaded view={view}>
        {() => (
          <>
            {open.length === 0 && (
              <Empty framed icon="file-text" title={t('prescriptions.none')} hint={t('prescriptions.noneHint')} />
            )}
            <PagedGroup title={t('prescriptions.groups.open')} items={open}>
              {row}
            </PagedGroup>
            <PagedGroup title={t('prescriptions.groups.cardNeeded')} items={cardNeeded}>
              {row}
            </PagedGroup>
            <PagedGroup title={t('prescriptions.groups.answered')} items={answered}>
              {row}
            </PagedGroup>
          </>
        )}
      </Loaded>
      {declining && <DeclineDialog opened={declining} requests={requests} onClose={close} />}
    </StaffScreen>
  );
}
