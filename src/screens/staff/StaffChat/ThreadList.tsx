import {memo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Thread} from '#common/contract/chat';
import {useStaffWords, useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {messageText} from '#components/chat/messageText';
import {useRecentTime} from '#components/chat/useRecentTime';
import {Empty} from '#components/screen/Empty';
import {Badge} from '#components/ui/Badge';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import type {Viewport} from '#components/ui/useViewport';
import {VirtualRows} from '#components/ui/VirtualRows';
import {webProps} from '#components/ui/webProps';
import {ExpiresWhileClosed} from '../shared/ExpiresWhileClosed';

interface RowProps {
  thread: Thread;
  selected: boolean;
  onOpen: (threadId: string) => void;
}

const ThreadRow = memo(function ThreadRow({thread, selected, onOpen}: RowProps): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const styles = useStyles();
  const {last, unread, unreadExpiresAt} = thread;
  const time = useRecentTime(last?.sentAt);
  const text = last ? messageText(words, last).replace(/\s+/g, ' ') : words('chat.empty');
  return (
    <Touchable
      onPress={() => onOpen(thread.id)}
      style={[styles.row, selected && styles.selected]}
      accessibilityState={{selected}}
      {...webProps({'aria-current': selected || undefined})}
    >
      <Row align="flex-start">
        <Text variant="label" style={styles.grow}>
          {thread.patientName ?? t('chat.nameless')}
        </Text>
        {last && (
          <Text variant="small" color="quiet" style={styles.time}>
            {time}
          </Text>
        )}
      </Row>
      <Row>
        <Text variant="small" color={unread > 0 ? 'text' : 'quiet'} numberOfLines={1} style={styles.grow}>
          {last?.from === 'staff' ? t('chat.fromPractice', {text}) : text}
        </Text>
        <Badge count={unread} label={t('chat.unread', {count: unread})} />
      </Row>
      {unreadExpiresAt && <ExpiresWhileClosed expiresAt={unreadExpiresAt} />}
    </Touchable>
  );
});

interface Props extends Pick<RowProps, 'onOpen'> {
  threads: readonly Thread[];
  selectedId: string | undefined;
  viewport: Viewport;
}

const ROW_HEIGHT = 65;

/** A workflow may write to every patient. Those chats stay folded away until somebody answers. */
export function ThreadList({threads, selectedId, onOpen, viewport}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = (thread: Thread): boolean => thread.automatic && thread.id !== selectedId;
  const shown = threads.filter(thread => !isFolded(thread));
  const folded = threads.filter(thread => isFolded(thread) && thread.last);
  const rows = showsAll ? [...shown, ...folded] : shown;
  return (
    <>
      {rows.length === 0 ? (
        <Empty icon="message-circle" title={t('chat.none')} hint={t('chat.noneHint')} />
      ) : (
        <Card flush>
          <VirtualRows
            label={t('chat.threads')}
            ids={rows.map(({id}) => id)}
            usualHeight={ROW_HEIGHT}
            viewport={viewport}
            drawRow={index => {
              const thread = rows[index];
              return (
                thread && (
                  <View style={[styles.item, index > 0 && styles.divided]}>
                    <ThreadRow thread={thread} selected={thread.id === selectedId} onOpen={onOpen} />
                  </View>
                )
              );
            }}
          />
        </Card>
      )}
      {folded.length > 0 && (
        <View>
          <Button
            small
            variant="quiet"
            icon={showsAll ? 'chevron-up' : 'chevron-down'}
            label={t('chat.automaticOnly', {count: folded.length})}
            aria-expanded={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  item: {padding: space.xs},
  divided: {borderTopWidth: 1, borderColor: colors.hairline},
  row: {gap: 2, paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.control},
  selected: {backgroundColor: colors.brandTint},
  grow: {flex: 1},
  time: {flexShrink: 0},
}));
