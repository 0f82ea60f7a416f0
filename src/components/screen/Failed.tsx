import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {space} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';

export function Failed({text, onRetry}: {text: string; onRetry?: () => void}): ReactElement {
  const t = useWords();
  return (
    <Notice tone="error" title={t('common.loadFailed')} text={text}>
      {onRetry && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={onRetry}
          style={{alignSelf: 'flex-start', marginTop: space.s}}
        />
      )}
    </Notice>
  );
}
