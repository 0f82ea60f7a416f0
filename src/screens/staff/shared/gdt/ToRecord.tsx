import type {ReactElement} from 'react';
import {gdtOutRoutes, type Subject} from '#common/contract/gdt';
import {useGdtDesk} from '#common/data/staff/gdt/desk';
import {useSentPatients} from '#common/data/staff/gdt/sentPatients';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Status} from '#components/ui/Status';
import {OnlineButton} from '#screens/OnlineButton';
import {FilingDialog} from './FilingDialog';

interface Props extends Subject {
  small?: boolean;
}

function Filer({kind, id, small}: Props): ReactElement {
  const t = useStaffWords();
  const {dayAndTime} = useTimes();
  const {subject, open, close} = useDialog<Subject>();
  const filing = useView('staff', gdtOutRoutes.filing, {query: {kind, id}}, {memoryOnly: true}).data;
  const sent = useSentPatients();
  return (
    <>
      <OnlineButton
        small={small}
        variant="secondary"
        icon="folder-plus"
        label={t('gdt.toRecord')}
        busy={subject !== undefined && !(filing && sent)}
        onPress={() => open({kind, id})}
      />
      {filing?.filedAt && (
        <Status
          tone="success"
          label={t('gdt.file.handed', {when: dayAndTime(filing.filedAt), number: filing.patientNumber})}
        />
      )}
      {subject && filing && sent && <FilingDialog {...{subject, filing, sent}} onClose={close} />}
    </>
  );
}

/** Hands a request, form or chat to the practice software, on a computer that is set up for it. For a wrapping row. */
export function ToRecord(props: Props): ReactElement | null {
  return useGdtDesk().isOn ? <Filer key={props.id} {...props} /> : null;
}
