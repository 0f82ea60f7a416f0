import {useState, type ReactElement} from 'react';
import {holidayRoutes} from '#common/contract/holidays';
import {useStaff} from '#common/data/practice';
import {actOnShown} from '#common/data/staff/actOnShown';
import {shownOf} from '#common/data/staff/shownOf';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {staffLanguageFor} from '#common/domain/languages';
import {regionOf} from '#common/domain/practice/region';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {Checkbox} from '#components/fields/Checkbox';
import {Segmented} from '#components/fields/Segmented';
import {Select} from '#components/fields/Select';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';

const HOLDS = ['yearly', 'once'] as const;

export function PublicHolidays(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const {practice} = useStaff();
  const regions = useView('staff', holidayRoutes.regions, {});
  const holidays = useView('staff', holidayRoutes.holidays, {query: {language: staffLanguageFor(useLanguage())}});
  const offline = useOffline();
  const [holds, setHolds] = useState<(typeof HOLDS)[number]>('yearly');
  const isToldByCity = regionOf({...practice, region: null}) !== null;

  async function tick(key: string, closed: boolean): Promise<void> {
    const outcome = await act('staff', holidayRoutes.change, {
      body: {closedOn: {[key]: closed}},
      shown: {region: practice.region},
    });
    if (outcome.ok) toast(words('common.saved'));
  }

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
                ...(isToldByCity ? [] : [{value: '', label: t('appointments.rules.national')}]),
                ...items.map(({code, name}) => ({value: code, label: name})),
              ]}
              value={regionOf(practice) ?? ''}
              onChange={region => void choose(region)}
            />
          )}
        </Loaded>
        <Segmented
          label={t('hours.holidayChange.question')}
          options={HOLDS.map(value => ({value, label: t(`hours.holidayChange.${value}`)}))}
          value={holds}
          onChange={setHolds}
        />
        <Loaded view={holidays}>
          {({items}) => (
            <Stack gap="none" role="group" aria-label={t('appointments.rules.holidays')}>
              {items.map(({key, day, name, closed, isException}) => (
                <Checkbox
                  key={day}
                  label={name}
                  hint={times.briefDay(day) + (isException ? ` · ${t('hours.holidayChange.once')}` : '')}
                  value={closed}
                  disabled={Boolean(offline)}
                  onChange={value => void tick(holds === 'once' ? day : key, value)}
                />
              ))}
            </Stack>
          )}
        </Loaded>
      </Card>
    </Section>
  );
}
