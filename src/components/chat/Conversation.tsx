import {Fragment, memo, useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View, type NativeScrollEvent} from 'react-native';
import type {Message} from '#common/contract/chat';
import {useTimes, useToday} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Text} from '#components/ui/Text';
import {Bubble} from './Bubble';
import {messageText} from './messageText';

interface Sides {
  /** Whose screen this is. */
  side: Message['from'];
  otherName: string;
}

interface Props extends Sides {
  messages: readonly Message[];
  /** Counts what the reader has sent: each send scrolls to the end, wherever they were reading. */
  sends: number;
  above?: ReactNode;
  below?: ReactNode;
}

const PAGE = 100;
const NEAR_END = 80;

const Line = memo(function Line({
  message,
  named,
  side,
  otherName,
}: Sides & {message: Message; named: boolean}): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  const own = message.from === side;
  const state = own && t(message.read ? 'chat.read' : 'chat.sent');
  return (
    <Bubble
      own={own}
      author={own ? t('chat.you') : (message.patientName ?? otherName)}
      name={named ? message.patientName : null}
      text={messageText(t, message)}
      note={[time(message.sentAt), message.automatic && t('chat.automatic'), state].filter(Boolean).join(' · ')}
      icon={own ? (message.read ? 'check-circle' : 'check') : undefined}
    />
  );
});

/** A chat's messages. It stays at the end as more arrive, unless the reader has scrolled up. */
export function Conversation({messages, sends, above, below, ...sides}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const times = useTimes();
  const today = useToday();
  const [most, setMost] = useState(PAGE);
  const scroller = useRef<ScrollView>(null);
  const position = useRef({atEnd: true, y: 0});
  const follow = (): void => void (position.current.atEnd && scroller.current?.scrollToEnd({animated: false}));
  useEffect(() => {
    position.current.atEnd = true;
    scroller.current?.scrollToEnd({animated: false});
  }, [sends]);

  function noteScroll({contentOffset: {y}, contentSize, layoutMeasurement}: NativeScrollEvent): void {
    const nearEnd = contentSize.height - layoutMeasurement.height - y < NEAR_END;
    // Content that grows is no reason to stop following; only scrolling up is.
    position.current = {y, atEnd: nearEnd || (position.current.atEnd && y >= position.current.y)};
  }

  const shown = messages.slice(-most);
  // One phone may write for a whole family, and then each message says for whom.
  const named = new Set(messages.flatMap(message => message.patientName ?? [])).size > 1;
  const days = shown.map(message => times.dayOf(message.sentAt));
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      role="region"
      aria-label={t('chat.messages')}
      style={styles.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({nativeEvent}) => noteScroll(nativeEvent)}
      onContentSizeChange={follow}
      onLayout={follow}
    >
      {above}
      {messages.length > most && (
        <Button small variant="quiet" label={t('chat.earlier')} onPress={() => setMost(most + PAGE)} />
      )}
      <View role="log" style={styles.log}>
        {shown.map((message, index) => (
          <Fragment key={message.id}>
            {days[index] !== days[index - 1] && (
              <Text variant="small" color="quiet" center style={styles.day}>
                {days[index] === today ? t('common.today') : times.shortDay(message.sentAt)}
              </Text>
            )}
            <Line message={message} named={named} {...sides} />
          </Fragment>
        ))}
      </View>
      {below}
    </ScrollView>
  );
}

const useStyles = makeStyles(({space, size}) => ({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.page + 2 * space.l,
    alignSelf: 'center',
    gap: space.s,
    padding: space.l,
  },
  log: {flexGrow: 1, justifyContent: 'flex-end', gap: space.s},
  day: {paddingVertical: space.xs},
}));
