import type {ReactElement} from 'react';
import type {DisplayCall} from '../../common/contract/displays';
import {useStaffWords} from '../../common/i18n';
import {makeStyles} from '../../common/theme';
import {Card} from '../Card';
import {Row} from '../Row';
import {Text} from '../Text';

const MOST_TILES = 3;

export function CallTiles({calls}: {calls: readonly DisplayCall[]}): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  if (calls.length === 0) return null;
  return (
    <Row role="list" aria-label={t('display.earlier')} gap="xl" align="stretch">
      {calls.slice(0, MOST_TILES).map(({key, number, roomName, goneIn}) => (
        <Card key={key} role="listitem" gap="none" style={styles.tile}>
          <Text variant="hero" color={goneIn ? 'quiet' : 'text'} numberOfLines={1}>
            {number}
          </Text>
          <Text variant="subheading" color={goneIn ? 'quiet' : 'text'} center numberOfLines={2}>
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
