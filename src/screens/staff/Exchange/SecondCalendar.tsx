import type {ReactElement} from 'react';
import {secondCalendarRoutes} from '#common/contract/secondCalendar';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Toggle} from '#components/fields/Toggle';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {Section} from '#components/ui/Section';
import {UncopiedList} from '../shared/UncopiedList';

export function SecondCalendar(): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const view = useView('staff', secondCalendarRoutes.list, {});
  return (
    <Section title={t('secondCalendar.title')}>
      <Loaded view={view}>
        {({isOn, ...list}) => (
          <>
            <Card>
              <Toggle
                label={t('secondCalendar.keep')}
                hint={t('secondCalendar.hint')}
                value={isOn}
                disabled={Boolean(offline)}
                onChange={wanted => void act('staff', secondCalendarRoutes.set, {body: {isOn: wanted}})}
              />
            </Card>
            {isOn && <UncopiedList {...list} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}
