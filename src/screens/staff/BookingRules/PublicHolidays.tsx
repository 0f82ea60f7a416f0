import type {ReactElement} from 'react';
import {holidayRoutes} from '#common/contract/holidays';
import {useStaff} from '#common/data/practice';
import {useClosedDays} from '#common/data/staff/closedDays';
import {actOnShown} from '#common/data/staff/actOnShown';
import {shownOf} from '#common/data/staff/shownOf';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {LIMITS} from '#common/domain/limits';
import {addDays, type Day} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {Select} from '#components/fields/Select';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

export function PublicHolidays({today}: {today: Day}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const {practice} = useStaff();
  const regions = useView('staff', holidayRoutes.regions, {});
  const closed = useClosedDays(today, addDays(today, LIMITS.bookingHorizonDays));

  async function choose(region: string): Promise<void> {
    const body = {region: region || null};
    const outcome = await actOnShown(practice, holidayRoutes.change, seen =>
      act('staff', holidayRoutes.change, {body, shown: shownOf(seen, body)}, {inline: true}),
    );
    if (outcome?.ok) toast(words('common.saved'));
  }

  return (
    <Section title={t('appointments.rules.holidays')} hint={t('appointments.rules.holidaysHint')}>
      <Card gap="l">
        <Loaded view={regions}>
          {({items}) => (
            <Select
              label={t(practice.country === 'CH' ? 'appointments.rules.canton' : 'appointments.rules.state')}
              options={[
                {value: '', label: t('appointments.rules.national')},
                ...items.map(({code, name}) => ({value: code, label: name})),
              ]}
              value={practice.region ?? ''}
              onChange={region => void choose(region)}
            />
          )}
        </Loaded>
        <Stack gap="s" role="list" aria-label={t('appointments.rules.holidays')}>
          {closed
            ?.filter(({holiday}) => holiday)
            .map(({day, holiday}) => (
              <Row key={day} role="listitem" wrap justify="space-between" gap="xs">
                <Text>{holiday}</Text>
                <Text color="quiet">{times.briefDay(day)}</Text>
              </Row>
            ))}
        </Stack>
      </Card>
    </Section>
  );
}
