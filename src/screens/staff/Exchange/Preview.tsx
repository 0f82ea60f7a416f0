import {useState, type ReactElement} from 'react';
import type {Import, ImportChoices} from '#common/contract/imports';
import {useStaffWords, useWords} from '#common/i18n';
import {Loading} from '#components/screen/Loading';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {StaffScreen} from '../shared/StaffScreen';
import {useConfirmLeave} from '../shared/useConfirmLeave';
import {Columns} from './Columns';
import {Confirm} from './Confirm';
import {Doctors} from './Doctors';
import {Appointments, LeftOut} from './Rows';
import {usePreview, type OpenFile} from './usePreview';

interface Props {
  file: OpenFile;
  imports: Import[];
  onDone: (done: Import, firstDay?: string) => void;
  onCancel: () => void;
}

export function Preview({file, imports, onDone, onCancel}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const [choices, setChoices] = useState<ImportChoices>({});
  const {preview, errorText, mayPass, isReading} = usePreview(file, choices);
  const onChoose = (changes: ImportChoices): void => setChoices(before => ({...before, ...changes}));
  useConfirmLeave(Object.keys(choices).length > 0);
  const shared = preview && {preview, choices, onChoose};

  return (
    <StaffScreen title={t('exchange.preview.title')} subtitle={file.name} onBack={onCancel}>
      {errorText && !isReading && (
        <Notice tone="error" text={errorText}>
          <Row wrap>
            {mayPass && <Button variant="secondary" label={words('common.retry')} onPress={() => onChoose({})} />}
            <Button variant="secondary" label={t('exchange.preview.another')} onPress={onCancel} />
          </Row>
        </Notice>
      )}
      {!preview && isReading && <Loading />}
      {shared && <Columns {...shared} />}
      {shared && !preview.question && (
        <>
          <Doctors {...shared} />
          <Appointments {...shared} />
          <LeftOut {...shared} />
          {!errorText && <Confirm {...{file, preview, choices, imports, isReading, onDone, onCancel}} />}
        </>
      )}
    </StaffScreen>
  );
}
