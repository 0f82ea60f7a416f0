import type {ReactElement} from 'react';
import {PatientChanges} from '#common/contract/tickets';
import type {Outcome} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {readNumber} from '#common/domain/input/typed';
import {useWords} from '#common/i18n';
import {Dialog} from '#components/overlays/Dialog';
import {OnlineButton} from '#screens/OnlineButton';
import {TravelField} from './TravelField';

interface Props {
  minutes: number | null;
  /** Saves them on a ticket or a booking. */
  change: {busy: boolean; run: (body: {travelMinutes?: number | null}) => Promise<Outcome<unknown>>};
  onClose: () => void;
}

export function TravelDialog({minutes, change, onClose}: Props): ReactElement {
  const t = useWords();
  const fields = useFields(PatientChanges, {travelMinutes: String(minutes ?? '')}, typed => ({
    travelMinutes: readNumber(typed.travelMinutes) ?? null,
  }));
  const save = (): void => void fields.submit(change.run).then(outcome => outcome?.ok && onClose());
  return (
    <Dialog
      title={t('wait.travel.title')}
      onClose={onClose}
      actions={<OnlineButton label={t('common.save')} busy={change.busy} onPress={save} />}
    >
      <TravelField {...fields.text('travelMinutes')} autoFocus selectTextOnFocus onSubmitEditing={save} />
    </Dialog>
  );
}
