import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {HeaderButton} from '#components/staff/HeaderButton';
import {useViewport} from '#components/ui/useViewport';
import {InboxList} from '../shared/inbox/InboxList';
import {StaffScreen} from '../shared/StaffScreen';

export default function Inbox({navigation}: StaffTabProps<'Inbox'>): ReactElement {
  const t = useStaffWords();
  const {viewport, props: scrolling} = useViewport();
  const toSettings = (): void => navigation.navigate('Settings', {screen: 'RequestSettings', initial: false});
  return (
    <StaffScreen
      mode="wide"
      scrolling={scrolling}
      title={t('shell.tabs.Inbox')}
      actions={<HeaderButton variant="secondary" icon="sliders" label={t('inbox.settings')} onPress={toSettings} />}
    >
      <InboxList viewport={viewport} />
    </StaffScreen>
  );
}
