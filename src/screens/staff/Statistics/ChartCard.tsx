import {useState, type ReactElement, type ReactNode} from 'react';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {BarChart, type Bar} from './BarChart';
import {Table} from './Table';

interface Props {
  title: string;
  hint?: string;
  /** The table's column headings; each bar has a cell for each. */
  head: string[];
  bars: (Bar & {cells: string[]})[];
  legend?: ReactNode;
}

/** A chart, the exact figures of the bar under the pointer, and all of them as a table. */
export function ChartCard({title, hint, head, bars, legend}: Props): ReactElement {
  const t = useStaffWords();
  const [asTable, setAsTable] = useState(false);
  const [chosen, setChosen] = useState<number>();
  const most = Math.max(...bars.map(({value}) => value));
  const [label, value] = bars.find(bar => bar.value === most)?.cells ?? [];
  const highest = t('statistics.highest', {label, value});
  const chosenFigures = bars[chosen ?? -1]?.cells.map((cell, column) => (column ? `${head[column]}: ${cell}` : cell));

  const toggle = (
    <Button
      small
      variant="quiet"
      icon={asTable ? 'bar-chart-2' : 'list'}
      label={t(asTable ? 'statistics.showChart' : 'statistics.showTable')}
      onPress={() => setAsTable(!asTable)}
    />
  );
  return (
    <Card style={{flexGrow: 1}}>
      <Section title={title} hint={hint} action={toggle}>
        {asTable ? (
          <Table
            label={title}
            head={head.map(text => ({text}))}
            rows={bars.map(({cells}) => cells.map(text => ({text})))}
            firstWidth={130}
            cellWidth={84}
          />
        ) : (
          <>
            <BarChart
              label={t('statistics.chart', {title, highest})}
              bars={bars}
              chosen={chosen}
              onChoose={setChosen}
            />
            <Row wrap justify="space-between">
              <Text variant="small" color={chosenFigures ? 'text' : 'quiet'}>
                {chosenFigures?.join(' · ') ?? highest}
              </Text>
              {legend}
            </Row>
          </>
        )}
      </Section>
    </Card>
  );
}
