import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {Icon} from '#components/ui/Icon';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

/** Stands beside every Send button. `warning` comes from `useRetention`. */
export function RetentionNotice({warning}: {warning?: string}): ReactElement {
  const t = useWords();
  if (warning) return <Notice silent tone="warning" icon="moon" text={warning} />;
  return (
    <Row>
      <Icon name="lock" color="quiet" size={16} />
      <Text variant="small" color="quiet">
        {t('expiry.kept')}
      </Text>
    </Row>
  );
}
