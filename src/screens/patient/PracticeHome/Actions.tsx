import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePractice} from '#common/data/practice';
import {useComma, useWords} from '#common/i18n';
import type {RootNavigation} from '#common/routes';
import {makeStyles, textWidth} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Icon} from '#components/ui/Icon';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {OnlineButton} from '#screens/OnlineButton';

const SERVICES = [
  {screen: 'MyAppointments', word: 'appointments', icon: 'calendar'},
  {screen: 'Prescription', word: 'prescription', icon: 'file-text'},
  {screen: 'Chat', word: 'chat', icon: 'message-circle'},
  {screen: 'Forms', word: 'forms', icon: 'clipboard'},
  {screen: 'Requests', word: 'requests', icon: 'send'},
] as const;

/** All that a patient can do, two to a row. Book is the main action while they can join no queue. */
export function Actions({holdsTicket}: {holdsTicket: boolean}): ReactElement {
  const t = useWords();
  const comma = useComma();
  const styles = useStyles();
  const {navigate} = useNavigation<RootNavigation>();
  const {code, queues, requestKinds, chatEnabled} = usePractice();
  const canJoin = !holdsTicket && queues.some(queue => queue.open);
  const otherKinds = requestKinds.filter(kind => kind !== 'prescription');
  const offered: Record<string, boolean> = {
    Prescription: requestKinds.includes('prescription'),
    Requests: otherKinds.length > 0,
    Chat: chatEnabled,
  };
  return (
    <Row wrap align="stretch" role="region" aria-label={t('home.services')}>
      {canJoin && (
        <OnlineButton narrow label={t('home.join')} onPress={() => navigate('JoinQueue', {code})} style={styles.half} />
      )}
      <Button
        narrow
        variant={canJoin || holdsTicket ? 'secondary' : 'primary'}
        label={t('home.book')}
        onPress={() => navigate('Book', {code})}
        style={canJoin ? styles.half : styles.whole}
      />
      {SERVICES.filter(({screen}) => offered[screen] ?? true).map(({screen, word, icon}) => (
        <View key={screen} style={screen === 'Requests' ? styles.whole : styles.half}>
          <Touchable onPress={() => navigate(screen, {code})} style={styles.tile}>
            <Icon name={icon} color="brand" />
            <Stack gap="none" grow>
              <Text variant="small" bold>
                {t(`home.${word}`)}
              </Text>
              {screen === 'Requests' && <Note>{otherKinds.map(kind => t(`requests.kinds.${kind}`)).join(comma)}</Note>}
            </Stack>
          </Touchable>
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({boxes, size, space}) => ({
  // With large text the least width no longer fits twice, and each takes a row.
  half: {flexGrow: 1, flexBasis: '40%', minWidth: textWidth(136)},
  whole: {width: '100%'},
  tile: {
    ...boxes.control,
    flexGrow: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
}));
