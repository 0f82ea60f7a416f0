import {useState, type ReactElement} from 'react';
import {importRoutes, type Import} from '#common/contract/imports';
import {useStaff} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {useStaffWords} from '#common/i18n';
import {pickFile} from '#common/platform/files/pickFile';
import type {SettingsScreenProps} from '#common/routes';
import {toastIfFailed} from '#common/toastIfFailed';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {StaffScreen} from '../shared/StaffScreen';
import {EarlierImports} from './EarlierImports';
import {Export} from './Export';
import {Preview} from './Preview';
import {SecondCalendar} from './SecondCalendar';
import {useCount} from './useCount';
import type {OpenFile} from './usePreview';

const ENDINGS = ['.csv', '.txt', '.tsv', '.xlsx', '.xls', '.ics'];
const MEGABYTES = IMPORT_LIMITS.bytes / 1024 / 1024;

type Step = {file?: OpenFile; isTooLarge?: true; done?: {id: string; firstDay?: string}};

export default function Exchange({navigation}: SettingsScreenProps<'Exchange'>): ReactElement {
  const t = useStaffWords();
  const counted = useCount();
  const {role} = useStaff();
  const [{file, isTooLarge, done}, setStep] = useState<Step>({});
  const imports = useView('staff', importRoutes.list, {}).data?.items ?? [];
  const finished = imports.find(({id, state}) => id === done?.id && state === 'done');
  const limits = {megabytes: MEGABYTES, rows: counted(IMPORT_LIMITS.rows).number};

  async function choose(): Promise<void> {
    const chosen = await pickFile(ENDINGS, IMPORT_LIMITS.bytes);
    if (chosen) setStep(chosen.bytes ? {file: {name: chosen.name, bytes: chosen.bytes}} : {isTooLarge: true});
  }

  if (file) {
    const onDone = ({id}: Import, firstDay?: string): void => setStep({done: {id, firstDay}});
    return <Preview {...{file, imports, onDone}} onCancel={() => setStep({})} />;
  }
  return (
    <StaffScreen title={t('shell.pages.Exchange')}>
      {finished && (
        <Notice
          tone="success"
          title={t('exchange.imported', counted(finished.added))}
          text={t(`exchange.told.${finished.tell}`)}
        >
          {finished.added < finished.total && (
            <Text>{t('exchange.takenMeanwhile', counted(finished.total - finished.added))}</Text>
          )}
          <Row>
            <Button
              variant="secondary"
              icon="calendar"
              label={t('exchange.toCalendar')}
              onPress={() => navigation.getParent()?.navigate('Appointments', {day: done?.firstDay})}
            />
          </Row>
        </Notice>
      )}
      <Section title={t('exchange.title')}>
        <Card>
          <Text>{t('exchange.intro')}</Text>
          {isTooLarge && <Notice tone="error" text={t('exchange.tooLarge', limits)} />}
          <Row>
            <OnlineButton icon="upload" label={t('exchange.choose')} onPress={() => void toastIfFailed(choose())} />
          </Row>
          <Note>{t('exchange.limits', limits)}</Note>
        </Card>
      </Section>
      {imports.length > 0 && <EarlierImports imports={imports} />}
      <SecondCalendar />
      {role === 'admin' && <Export />}
    </StaffScreen>
  );
}
