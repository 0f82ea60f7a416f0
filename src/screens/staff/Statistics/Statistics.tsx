import {useState, type ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {statisticsRoutes, type Statistics as Counted} from '#common/contract/statistics';
import {useAction} from '#common/data/useAction';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {saveFile} from '#common/platform/files';
import {optionsOf} from '#components/fields/Field';
import {Segmented} from '#components/fields/Segmented';
import {Select} from '#components/fields/Select';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
import {toastIfFailed} from '#common/toastIfFailed';
import {StaffScreen} from '../shared/StaffScreen';
import {Headlines} from './Headlines';
import {PatientsChart} from './PatientsChart';
import {Waits} from './Waits';

const YEAR = 365;
const PERIODS = [7, 30, 90, YEAR];
const ALL_QUEUES = '';

function Figures({total, days, hours}: Counted): ReactElement {
  const t = useStaffWords();
  if (total.seen + total.noShows === 0) {
    return <Empty framed icon="bar-chart-2" title={t('statistics.empty')} hint={t('statistics.emptyHint')} />;
  }
  return (
    <Stack>
      <Headlines total={total} days={days} />
      <PatientsChart days={days} />
      {hours.length > 0 && <Waits hours={hours} />}
    </Stack>
  );
}

export default function Statistics(): ReactElement {
  const t = useStaffWords();
  const [days, setDays] = useState(30);
  const [queueId, setQueueId] = useState(ALL_QUEUES);
  const query = {days, queueId: queueId || undefined};
  const statistics = useView('staff', statisticsRoutes.summary, {query});
  const queues = useView('staff', queueRoutes.list, {}).data?.items ?? [];
  const csv = useAction('staff', statisticsRoutes.csv);

  async function download(): Promise<void> {
    const outcome = await csv.run({query});
    if (!outcome.ok) return;
    await toastIfFailed(saveFile({name: `${t('statistics.fileName')}.csv`, type: 'text/csv', bytes: outcome.answer}));
  }

  const periods = PERIODS.map(value => ({
    value,
    label: value === YEAR ? t('statistics.lastYear') : t('statistics.lastDays', {days: value}),
  }));
  const queueOptions = [{value: ALL_QUEUES, label: t('statistics.allQueues')}, ...optionsOf(queues)];
  return (
    <StaffScreen mode="wide" title={t('statistics.title')} subtitle={t('statistics.subtitle')}>
      <Row wrap gap="l" align="flex-end" justify="space-between">
        <Row wrap gap="l" align="flex-end">
          <Segmented label={t('statistics.period')} options={periods} value={days} onChange={setDays} />
          {queues.length > 1 && (
            <Select label={t('statistics.queue')} options={queueOptions} value={queueId} onChange={setQueueId} />
          )}
        </Row>
        <OnlineButton
          variant="secondary"
          icon="download"
          label={t('statistics.download')}
          busy={csv.busy}
          onPress={download}
        />
      </Row>
      <Loaded view={statistics}>{figures => <Figures {...figures} />}</Loaded>
    </StaffScreen>
  );
}
