import {useState, type ReactElement} from 'react';
import {importRoutes, type Import, type ImportChoices, type ImportPreview} from '#common/contract/imports';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {TELLINGS, type Telling} from '#common/domain/imports/terms';
import {useStaffWords, useWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Progress} from './EarlierImports';
import {useCount} from './useCount';
import type {OpenFile} from './usePreview';

interface Props {
  file: OpenFile;
  preview: ImportPreview;
  choices: ImportChoices;
  imports: Import[];
  /** The preview is not yet that of the choices. */
  isReading: boolean;
  onDone: (done: Import, firstDay?: string) => void;
  onCancel: () => void;
}

export function Confirm({file, preview, choices, imports, isReading, onDone, onCancel}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const counted = useCount();
  const {dayOf} = useTimes();
  const offline = useOffline();
  const [tell, setTell] = useState<Telling>('nothing');
  const importing = useAction('staff', importRoutes.run, {inline: true});
  const {items, doctors} = preview;
  const [first] = items;
  const running = importing.busy && imports.find(({state}) => state === 'running');
  const lacksDoctor = doctors.some(({rows, queueId}) => rows > 0 && !queueId);

  async function start(): Promise<void> {
    // The doctors as they were shown, even if a queue has been renamed since.
    const query = {...choices, tell, doctors: doctors.map(({queueId}) => queueId).join()};
    const outcome = await importing.run({body: file.bytes, query});
    if (outcome.ok) onDone(outcome.answer, first && dayOf(first.start));
  }

  return (
    <Card>
      {!first && <Notice text={t('exchange.nothingToAdd')} />}
      {items.some(({phone, email}) => phone ?? email) && (
        <ChoiceGroup
          label={t('exchange.tell.question')}
          hint={t('exchange.tell.hint')}
          options={TELLINGS.map(value => ({value, label: t(`exchange.tell.${value}`)}))}
          value={tell}
          onChange={setTell}
        />
      )}
      {importing.errorText && <Notice tone="error" text={importing.errorText} />}
      {running && <Progress of={running} />}
      <Row wrap align="flex-start">
        {first && (
          <Button
            icon="check"
            label={t('exchange.start', counted(items.length))}
            busy={importing.busy || isReading}
            disabledReason={
              offline?.reason ?? (lacksDoctor && !isReading && t('exchange.problems.import_doctor_unknown'))
            }
            onPress={start}
          />
        )}
        {!importing.busy && <Button variant="quiet" label={words('common.cancel')} onPress={onCancel} />}
      </Row>
    </Card>
  );
}
