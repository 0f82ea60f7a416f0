import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {Status} from '#components/ui/Status';

export default function CannotTakePlace(): ReactElement {
  return <Status plain tone="warning" label={useWords()('away.booking')} />;
}
