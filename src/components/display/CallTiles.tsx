import type {ReactElement} from 'react';
import type {DisplayCall} from '../../common/contract/displays';
import {useStaffWords} from '../../common/i18n';
import {makeStyles} from '../../common/theme';
import {Card} from '../Card';
import {Row} from '../Row';
import {Text} from '../Text';

const LARGE_TILES = 3;
const SMALL_TILES = 6;

export function CallTiles({calls}: {calls: readonly DisplayCall[]}): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  if (calls.length === 0) return null;
  const crowded = calls.filter(call => !call.over).length > LARGE_TILES;
  return (
    <Row role="list" aria-label={t('display.earlier')} gap={crowded ? 'm' : 'xl'} align="stretch">
      {calls.slice(0, crowded ? SMALL_TILES : LARGE_TILES).map(({key, number, roomName, over}) => (
        <Card key={key} role="listitem" testID="other-call" gap="none" style={styles.tile}>
          <Text variant={crowded ? 'title' : 'hero'} color={over ? 'quiet' : 'text'} numberOfLines={1}>
            {number}
          </Text>
          <Text variant={crowded ? 'small' : 'subheading'} color={over ? 'quiet' : 'text'} center numberOfLines={2}>
            {roomName ?? t('display.reception')}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({space}) => ({
  tile: {flex: 1, alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.s},
}));
