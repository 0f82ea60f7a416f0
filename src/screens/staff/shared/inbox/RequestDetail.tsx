import type {ReactElement} from 'react';
import {requestRoutes} from '#common/contract/requests';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Dialog} from '#components/overlays/Dialog';
import {Loaded} from '#components/screen/Loaded';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {DeskContact} from '../contact/DeskContact';
import {PdfButtons} from '../PdfButtons';
import {RecordReach} from '../RecordReach';
import {RemoveAndBlockButton} from '../RemoveAndBlockButton';
import {RequestFiles} from '../RequestFiles';
import {Answers, Handling} from './RequestActions';
import {RequestFacts, SenderFacts} from './RequestFacts';
import {SentForm} from './SentForm';
import type {OpenDialog} from './steps';

interface Props {
  id: string;
  open: OpenDialog;
  onClose: () => void;
}

/** One request or form, whole. */
export function RequestDetail({id, open, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', requestRoutes.one, {params: {id}}, {memoryOnly: true});
  return (
    <Dialog
      wide
      title={view.data?.patientName ?? t('shell.tabs.Inbox')}
      onClose={onClose}
      actions={view.data && <Answers request={view.data} open={open} />}
    >
      <Loaded view={view}>
        {request => (
          <>
            <Stack gap="none">
              <SenderFacts request={request} />
            </Stack>
            <RequestFacts request={request} />
            {request.kind === 'form' ? (
              <SentForm request={request} onClose={onClose} />
            ) : (
              <>
                <RequestFiles request={request} />
                <Row wrap>
                  <PdfButtons request={request} />
                </Row>
              </>
            )}
            {request.kind !== 'form' && (
              <>
                <RecordReach recordId={id} />
                <DeskContact recordId={id} />
              </>
            )}
            <Handling request={request} open={open} />
            <Row>
              <RemoveAndBlockButton recordId={id} onRemoved={onClose} />
            </Row>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
