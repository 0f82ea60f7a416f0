import type {ReactElement} from 'react';
import {holidayRoutes} from '../../../common/contract/holidays';
import {ClosedDays} from '../../../common/contract/practices';
import {useStaff} from '../../../common/data/practice';
import {act, useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useTimes} from '../../../common/data/useTimes';
import {withYears} from '../../../common/domain/plannedDays';
import type {Day} from '../../../common/domain/time';
import {useStaffWords, useWords} from '../../../common/i18n';
import {toast, toastWithUndo} from '../../../common/overlays';
import {DayRangeFields} from '../../../components/booking/DayRangeFields';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {List} from '../../../components/List';
import {ListRow} from '../../../components/ListRow';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {useKeepTyped} from '../shared/useKeepTyped';

const NONE = {from: '', until: ''};

export function OwnClosedDays({today}: {today: Day}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const offline = useOffline();
  const coming = useStaff().practice.closedDays.filter(({until}) => until >= today);
  const change = useAction('staff', holidayRoutes.change);
  const fields = useFields(ClosedDays.def.element, NONE, ({from, until}) =>
    withYears({from, until: until.trim() || from}, today),
  );

  useKeepTyped(fields.changed);

  async function add(): Promise<void> {
    const outcome = await fields.submit(range =>
      change.run({body: {closedDays: [...coming, range].sort((a, b) => a.from.localeCompare(b.from))}}),
    );
    if (!outcome?.ok) return;
    fields.set(NONE);
    toast(words('common.saved'));
  }

  async function remove(index: number): Promise<void> {
    if (!(await change.run({body: {closedDays: coming.filter((_, each) => each !== index)}})).ok) return;
    toastWithUndo(t('appointments.rules.openAgain'), () =>
      act('staff', holidayRoutes.change, {body: {closedDays: coming}}),
    );
  }

  return (
    <Section title={t('appointments.rules.closedDays')} hint={t('appointments.rules.closedDaysHint')}>
      {coming.length > 0 && (
        <List label={t('appointments.rules.closedDays')}>
          {coming.map(({from, until}, index) => {
            const title = from === until ? times.day(from) : `${times.day(from)} – ${times.day(until)}`;
            const actions = (
              <IconButton
                icon="trash-2"
                label={`${words('common.remove')}: ${title}`}
                disabled={Boolean(offline)}
                onPress={() => void remove(index)}
              />
            );
            return <ListRow key={index} title={title} actions={actions} />;
          })}
        </List>
      )}
      <Card>
        <DayRangeFields
          from={fields.text('from')}
          until={{...fields.text('until'), optional: true}}
          onSubmit={() => void add()}
        />
        <Row wrap>
          <Button
            variant="secondary"
            icon="plus"
            label={t('appointments.rules.addClosed')}
            busy={change.busy}
            disabledReason={offline?.reason}
            onPress={() => void add()}
          />
        </Row>
      </Card>
    </Section>
  );
}
