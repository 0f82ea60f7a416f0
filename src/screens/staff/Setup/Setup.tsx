import {use, type ReactElement} from 'react';
import {setupRoutes, type Setup as SetupState} from '#common/contract/setup';
import {useStaff} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import type {SettingsScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {IconTile} from '#components/ui/IconTile';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';
import {OpenPagesContext} from '../shared/places';
import {StaffScreen} from '../shared/StaffScreen';
import {PosterCard} from './PosterCard';
import {usePoster} from './usePoster';
import {WebsiteLink} from './WebsiteLink';

const STEPS = [
  {name: 'rooms', icon: 'grid', page: 'Rooms'},
  {name: 'hours', icon: 'clock', page: 'Hours'},
  {name: 'schedule', icon: 'repeat', page: 'Schedule'},
  {name: 'details', icon: 'home', page: 'Practice'},
  {name: 'poster', icon: 'printer', page: null},
] as const;

export default function Setup({navigation}: SettingsScreenProps<'Setup'>): ReactElement {
  const t = useStaffWords();
  const {practice} = useStaff();
  const view = useView('staff', setupRoutes.view, {});
  const poster = usePoster();
  const openPages = use(OpenPagesContext);
  const steps = STEPS.filter(({page}) => !page || openPages.includes(page));

  const checklist = ({steps: done}: SetupState): ReactElement => (
    <Section title={t('setup.progress', {done: steps.filter(({name}) => done[name]).length, all: steps.length})}>
      <List label={t('shell.pages.Setup')}>
        {steps.map(({name, icon, page}) => (
          <ListRow
            key={name}
            title={t(`setup.steps.${name}.title`)}
            detail={t(`setup.steps.${name}.hint`)}
            leading={done[name] ? <IconTile name="check" tone="success" /> : <IconTile name={icon} />}
            trailing={done[name] && <Status tone="success" label={t('setup.done')} />}
            onPress={page ? () => navigation.navigate(page) : poster.print}
          />
        ))}
      </List>
    </Section>
  );

  return (
    <StaffScreen title={t('shell.pages.Setup')} subtitle={t('setup.intro')}>
      <Loaded view={view}>{checklist}</Loaded>
      <PosterCard link={practice.link} poster={poster} />
      <WebsiteLink link={practice.link} onMore={() => navigation.navigate('Website')} />
      <Row>
        <Button
          variant="secondary"
          icon="columns"
          label={t('setup.toBoard')}
          onPress={() => navigation.getParent()?.navigate('Board')}
        />
      </Row>
    </StaffScreen>
  );
}
