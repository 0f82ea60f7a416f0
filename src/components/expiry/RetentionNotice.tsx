import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {Icon} from '#components/ui/Icon';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';

/** Stands beside every Send button. */
export function RetentionNotice({held}: {held?: boolean}): ReactElement {
  const t = useWords();
  return (
    <Row>
      <Icon name="lock" color="quiet" size={16} />
      <Note>{t(held ? 'delivery.sealed' : 'delivery.kept')}</Note>
    </Row>
  );
}
