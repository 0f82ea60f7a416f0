import type {ReactElement} from 'react';
import type {DisplayCall} from '#common/contract/displays';
import {useStaffWords} from '#common/i18n';
import {font, makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {fittingType} from '#components/ui/fittingType';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

const LONG_ROOM_NAME = 22;
/** Beside the arrow, on an upright TV too. */
const ROOM_WIDTH = 820;

export function CallHero({call, announcing}: {call?: DisplayCall; announcing: boolean}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  if (!call) {
    return (
      <Card tinted gap="xl" style={styles.hero}>
        <Text variant="hero">{t('display.welcome')}</Text>
        <Text variant="heading" color="quiet" center>
          {t('display.welcomeHint')}
        </Text>
      </Card>
    );
  }
  const color = announcing ? 'onCalled' : 'text';
  const room = call.roomName ?? t('display.reception');
  const roomType = fittingType(room, ROOM_WIDTH, {least: 40, most: room.length < LONG_ROOM_NAME ? 96 : 64});
  return (
    <Card testID={announcing ? 'announcing' : 'last-call'} gap="none" style={[styles.hero, announcing && styles.green]}>
      <Text variant="subheading" level={2} color={announcing ? color : 'quiet'}>
        {t(announcing ? 'display.now' : 'display.last')}
      </Text>
      <Text color={color} style={styles.number}>
        {call.number}
      </Text>
      <Row gap="xl">
        <Icon name="arrow-right" size={80} color={color} />
        <Text color={color} center style={roomType}>
          {room}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  hero: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  green: {backgroundColor: colors.called, borderColor: colors.called},
  number: font(260, 270, '700'),
}));
