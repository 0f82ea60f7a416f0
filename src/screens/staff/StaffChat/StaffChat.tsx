import {useCallback, useEffect, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {chatRoutes} from '#common/contract/chat';
import {useStaff} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {makeStyles, useLayout} from '#common/theme';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {IconButton} from '#components/ui/IconButton';
import {Notice} from '#components/ui/Notice';
import {useViewport} from '#components/ui/useViewport';
import {StaffScreen} from '../shared/StaffScreen';
import {UnansweredNotice} from '../shared/UnansweredNotice';
import {OpenThread} from './OpenThread';
import {ThreadList} from './ThreadList';

export default function StaffChat({navigation, route}: StaffTabProps<'StaffChat'>): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const wide = useLayout() === 'wide';
  const {chatEnabled} = useStaff().practice;
  const view = useView('staff', chatRoutes.threads, {});
  const {viewport, props: scrolling} = useViewport();
  const {threadId, ticketId} = route.params ?? {};
  const open = useCallback((id?: string) => navigation.setParams({threadId: id, ticketId: undefined}), [navigation]);

  useEffect(() => {
    if (!ticketId) return;
    let wanted = true;
    void act('staff', chatRoutes.start, {body: {ticketId}}).then(
      outcome => wanted && open(outcome.ok ? outcome.answer.id : undefined),
    );
    return () => void (wanted = false);
  }, [ticketId, open]);

  // While a ticket's chat is being opened, the last patient's must not take a reply.
  const thread = ticketId ? undefined : view.data?.items.find(({id}) => id === threadId);
  const alone = !wide && thread;
  const title = t('shell.tabs.StaffChat');
  const settings = (
    <IconButton
      icon="settings"
      label={t('shell.pages.ChatSettings')}
      onPress={() => navigation.navigate('Settings', {screen: 'ChatSettings', initial: false})}
    />
  );
  return (
    <StaffScreen mode="full" title={alone ? undefined : title} pageTitle={title} actions={!alone && settings}>
      <View style={styles.columns}>
        {!alone && (
          <ScrollView {...scrolling} style={wide && styles.list} contentContainerStyle={styles.inList}>
            {!chatEnabled && <Notice silent text={t('chat.off')} />}
            <UnansweredNotice kind="message" />
            <Loaded view={view}>
              {({items}) => <ThreadList threads={items} selectedId={thread?.id} onOpen={open} viewport={viewport} />}
            </Loaded>
          </ScrollView>
        )}
        {thread && <OpenThread key={thread.id} thread={thread} onBack={() => open()} />}
        {wide && !thread && (
          <View style={styles.nothingOpen}>
            {view.data?.items.some(({automatic}) => !automatic) && (
              <Empty icon="message-circle" title={t('chat.choose')} hint={t('chat.chooseHint')} />
            )}
          </View>
        )}
      </View>
    </StaffScreen>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  columns: {flex: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline},
  list: {flexGrow: 0, width: 340, maxWidth: '40%', borderRightWidth: 1, borderColor: colors.hairline},
  inList: {padding: space.l, gap: space.m},
  nothingOpen: {flex: 1, justifyContent: 'center'},
}));
