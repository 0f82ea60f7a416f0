import {useIsFocused} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {call} from '#common/client/call';
import {chatRoutes, type Thread} from '#common/contract/chat';
import {useStaff} from '#common/data/practice';
import {useMarkRead} from '#common/data/useMarkRead';
import {useView} from '#common/data/useView';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {makeStyles, useLayout} from '#common/theme';
import {Composer} from '#components/chat/Composer';
import {Conversation} from '#components/chat/Conversation';
import {LanguageTag} from '#components/chat/LanguageTag';
import {Menu} from '#components/overlays/Menu';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {ToRecord} from '../shared/gdt/ToRecord';
import {removeAndBlock} from '../shared/removeAndBlock';
import {SavedReplies} from './SavedReplies';
import {ThreadHeader} from './ThreadHeader';
import {ThreadTicket} from './ThreadTicket';
import {useReply} from './useReply';

const THREE_COLUMNS = 1180;

interface Props {
  thread: Thread;
  onBack: () => void;
}

export function OpenThread({thread, onBack}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const styles = useStyles();
  const {id, ticketId, language} = thread;
  const {chatEnabled} = useStaff().practice;
  const wide = useLayout() === 'wide';
  const hasSide = useWindowDimensions().width >= THREE_COLUMNS;
  const view = useView('staff', chatRoutes.messages, {params: {id}});
  const messages = view.data?.items ?? [];
  const {field, choices, choose, translated, busy, sends, send} = useReply(id);
  useMarkRead(
    useIsFocused() ? messages.filter(message => message.from === 'patient' && !message.read).at(-1)?.id : undefined,
    useCallback(messageId => call('staff', chatRoutes.read, {params: {id}, body: {messageId}}), [id]),
    view.data !== undefined,
  );

  const name = thread.patientName ?? t('chat.nameless');
  const foreign = language !== useLanguage() && language;
  const offersReplies = chatEnabled && choices.length > 0;
  const blocking = {
    label: t('source.remove'),
    destructive: true,
    onPress: () => removeAndBlock(id, {onRemoved: onBack}),
  };
  const empty = <Empty icon="message-circle" title={words('chat.empty')} hint={t('chat.emptyHint')} />;
  return (
    <View style={styles.columns}>
      <View style={styles.fill}>
        <ThreadHeader
          name={name}
          onBack={wide ? undefined : onBack}
          menu={<Menu label={words('common.more')} items={[blocking]} />}
        >
          <LanguageTag language={language} />
          {ticketId && !hasSide && <ThreadTicket ticketId={ticketId} asLine />}
          {messages.length > 0 && <ToRecord small kind="chat" id={id} />}
        </ThreadHeader>
        <Conversation
          side="staff"
          otherName={name}
          messages={messages}
          sends={sends}
          above={messages.length === 0 && <Loaded view={view}>{() => empty}</Loaded>}
          below={!chatEnabled && <Notice text={t('chat.off')} />}
        />
        {chatEnabled && (
          <Composer {...field} label={t('chat.reply')} autoFocus={wide} busy={busy} onSend={send}>
            {offersReplies && !hasSide && (
              <Row>
                <Menu
                  small
                  icon="zap"
                  label={t('chat.replies.title')}
                  text={t('chat.replies.title')}
                  items={choices.map(choice => ({
                    label: choice.text,
                    icon: choice.preset ? 'globe' : 'message-square',
                    onPress: () => choose(choice),
                  }))}
                />
              </Row>
            )}
            {foreign && (
              <Text variant="small" color={translated ? 'success' : 'quiet'} aria-live="polite">
                {t(translated ? 'chat.willBeTranslated' : 'chat.notTranslated', {
                  language: t(`chat.languages.${foreign}`),
                })}
              </Text>
            )}
          </Composer>
        )}
      </View>
      {hasSide && (
        <ScrollView style={styles.side} contentContainerStyle={styles.inSide}>
          {ticketId ? <ThreadTicket ticketId={ticketId} /> : <Text color="quiet">{t('chat.ticket.none')}</Text>}
          {offersReplies && <SavedReplies choices={choices} choose={choose} />}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  columns: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  side: {flexGrow: 0, width: 300, borderLeftWidth: 1, borderColor: colors.hairline},
  inSide: {padding: space.l, gap: space.xl},
}));
