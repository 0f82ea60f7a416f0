import type {ReactElement} from 'react';
import {PatientChanges, type Ticket} from '../../../common/contract/tickets';
import {useTicketChange} from '../../../common/data/patient/myTicket';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {readNumber} from '../../../common/domain/typed';
import {useWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/overlays/Dialog';
import {TravelField} from '../shared/TravelField';

export function TravelDialog({ticket, onClose}: {ticket: Ticket; onClose: () => void}): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const change = useTicketChange(ticket.id);
  const fields = useFields(PatientChanges, {travelMinutes: String(ticket.travelMinutes ?? '')}, typed => ({
    travelMinutes: readNumber(typed.travelMinutes) ?? null,
  }));
  const save = (): void => void fields.submit(change.run).then(outcome => outcome?.ok && onClose());
  return (
    <Dialog
      title={t('wait.travel.title')}
      onClose={onClose}
      actions={<Button label={t('common.save')} busy={change.busy} disabledReason={offline?.reason} onPress={save} />}
    >
      <TravelField {...fields.text('travelMinutes')} autoFocus selectTextOnFocus onSubmitEditing={save} />
    </Dialog>
  );
}
