import type {ReactElement} from 'react';
import type {DisplayCall} from '#common/contract/displays';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {fittingType} from '#components/ui/fittingType';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

/** `width` is what a tile leaves for its room's name, on an upright TV too. */
const LARGE = {count: 3, gap: 'xl', number: 'hero', width: 290, room: {least: 24, most: 40}} as const;
const SMALL = {count: 6, gap: 'm', number: 'title', width: 136, room: {least: 20, most: 26}} as const;

export function CallTiles({calls}: {calls: readonly DisplayCall[]}): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  if (calls.length === 0) return null;
  const tiles = calls.filter(call => !call.over).length > LARGE.count ? SMALL : LARGE;
  return (
    <Row role="list" aria-label={t('display.earlier')} gap={tiles.gap} align="stretch">
      {calls.slice(0, tiles.count).map(({key, number, roomName, over}) => {
        const color = over ? 'quiet' : 'text';
        const room = roomName ?? t('display.reception');
        return (
          <Card key={key} role="listitem" testID="other-call" gap="none" style={styles.tile}>
            <Text variant={tiles.number} color={color} numberOfLines={1}>
              {number}
            </Text>
            <Text color={color} center numberOfLines={3} style={fittingType(room, tiles.width, tiles.room)}>
              {room}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({space}) => ({
  tile: {flex: 1, alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.s},
}));
