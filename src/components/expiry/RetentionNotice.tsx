import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {Icon} from '#components/ui/Icon';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';

/** Stands beside every Send button. `warning` comes from `useRetention`. */
export function RetentionNotice({warning}: {warning?: string}): ReactElement {
  const t = useWords();
  if (warning) return <Notice silent tone="warning" icon="moon" text={warning} />;
  return (
    <Row>
      <Icon name="lock" color="quiet" size={16} />
      <Note>{t('expiry.kept')}</Note>
    </Row>
  );
}
