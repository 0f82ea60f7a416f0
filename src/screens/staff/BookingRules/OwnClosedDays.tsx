import type {ReactElement} from 'react';
import {holidayRoutes} from '#common/contract/holidays';
import {ClosedDays} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {useAction, type Outcome} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {withYears} from '#common/domain/booking/plannedDays';
import {isSame} from '#common/domain/input/merge';
import type {Day} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {toast, toastWithUndo} from '#common/overlays';
import {DayRangeFields} from '#components/booking/DayRangeFields';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {OnlineButton} from '#screens/OnlineButton';
import {useConfirmLeave} from '../shared/useConfirmLeave';

type Range = ClosedDays[number];

const NONE = {from: '', until: ''};

export function OwnClosedDays({today}: {today: Day}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const offline = useOffline();
  const {closedDays} = useStaff().practice;
  const isComing = ({until}: Range): boolean => until >= today;
  const coming = closedDays.filter(isComing);
  const change = useAction('staff', holidayRoutes.change, {inline: true});
  const fields = useFields(ClosedDays.def.element, NONE, ({from, until}) =>
    withYears({from, until: until.trim() || from}, today),
  );

  useConfirmLeave(fields.changed);

  /** One range never clashes with another, so where a colleague was quicker it is applied to their list. */
  async function setClosed(range: Range, closed: boolean, shown = closedDays): Promise<Outcome<unknown>> {
    const others = shown.filter(each => isComing(each) && !isSame(each, range));
    const wanted = closed ? [...others, range].sort((a, b) => a.from.localeCompare(b.from)) : others;
    const outcome = await change.run({body: {closedDays: wanted}, shown: {closedDays: shown}});
    if (outcome.ok) return outcome;
    if (outcome.problem.current) return setClosed(range, closed, outcome.problem.current.closedDays as ClosedDays);
    if (outcome.problem.status !== 0) toast(outcome.errorText, {failed: holidayRoutes.change});
    return outcome;
  }

  async function add(): Promise<void> {
    const outcome = await fields.submit(range => setClosed(range, true));
    if (!outcome?.ok) return;
    fields.clearSent(NONE);
    toast(words('common.saved'));
  }

  async function remove(range: Range): Promise<void> {
    if ((await setClosed(range, false)).ok)
      toastWithUndo(t('appointments.rules.openAgain'), () => setClosed(range, true));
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
                onPress={() => void remove({from, until})}
              />
            );
            return <ListRow key={index} title={title} actions={actions} />;
          })}
        </List>
      )}
      <Card>
        <DayRangeFields from={fields.text('from')} until={{...fields.text('until'), optional: true}} onSubmit={add} />
        <Row wrap>
          <OnlineButton
            variant="secondary"
            icon="plus"
            label={t('appointments.rules.addClosed')}
            busy={change.busy}
            onPress={add}
          />
        </Row>
      </Card>
    </Section>
  );
}
