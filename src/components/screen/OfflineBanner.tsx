import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

/** Marks the screen as old: offline, or for any other reason not confirmed by the server. */
export function OfflineBanner({stale}: {stale?: {offline: boolean; since?: string}}): ReactElement | null {
  const t = useWords();
  const styles = useStyles();
  if (!stale) return null;
  const {offline, since: time} = stale;
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name={offline ? 'wifi-off' : 'alert-triangle'} color="onInverse" size={18} />
      <Text variant="small" bold color="onInverse">
        {time ? t(offline ? 'common.offlineSince' : 'common.staleSince', {time}) : t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  banner: {paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colors.inverse},
}));
