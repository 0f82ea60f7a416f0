import type {ReactElement} from 'react';
import {useWords} from '../common/i18n';
import {makeStyles} from '../common/theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

/** `time` is the last contact with the server, as hh:mm in practice time. */
export function OfflineBanner({time}: {time?: string | null}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="wifi-off" color="onInverse" size={18} />
      <Text variant="small" bold color="onInverse">
        {time ? t('common.offlineSince', {time}) : t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  banner: {paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colors.inverse},
}));
