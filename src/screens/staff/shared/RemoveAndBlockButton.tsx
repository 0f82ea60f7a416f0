import type {ReactElement} from 'react';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {removeAndBlock} from './removeAndBlock';

export function RemoveAndBlockButton({recordId, onRemoved}: {recordId: string; onRemoved: () => void}): ReactElement {
  const t = useStaffWords();
  return (
    <Button
      small
      variant="quietDanger"
      label={t('source.remove')}
      disabled={Boolean(useOffline())}
      onPress={() => removeAndBlock(recordId, {onRemoved})}
    />
  );
}
