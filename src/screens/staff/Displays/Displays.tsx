import type {ReactElement} from 'react';
import {displayRoutes, type Display} from '#common/contract/displays';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {Button} from '#components/ui/Button';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';
import {StaffScreen} from '../shared/StaffScreen';
import {PairForm} from './PairForm';

function DisplayRow({display: {id, name, createdAt}}: {display: Display}): ReactElement {
  const t = useStaffWords();
  const {day} = useTimes();
  const offline = useOffline();
  const title = t('display.settings.revokeNamed', {name});
  const label = t('display.settings.revoke');

  async function revoke(): Promise<void> {
    if (await confirm({title, body: t('display.settings.revokeBody'), confirmLabel: label, destructive: true}))
      await act('staff', displayRoutes.revoke, {params: {id}});
  }

  return (
    <ListRow
      icon="tv"
      title={name}
      detail={t('display.settings.since', {day: day(createdAt)})}
      actions={
        <Button variant="quietDanger" label={label} aria-label={title} disabled={Boolean(offline)} onPress={revoke} />
      }
    />
  );
}

export default function Displays(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', displayRoutes.list, {});
  return (
    <StaffScreen title={t('shell.pages.Displays')} subtitle={t('display.settings.intro')}>
      <PairForm />
      <Section title={t('display.settings.list')}>
        <LoadedList
          view={view}
          label={t('display.settings.list')}
          empty={<Empty framed icon="tv" title={t('display.settings.none')} />}
        >
          {display => <DisplayRow key={display.id} display={display} />}
        </LoadedList>
      </Section>
    </StaffScreen>
  );
}
