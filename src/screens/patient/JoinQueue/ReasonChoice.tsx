import type {ReactElement} from 'react';
import {usePractice} from '#common/data/practice';
import {STARTER_REASONS, translatedBy} from '#common/domain/queue/starterReasons';
import {useLanguage, useWords} from '#common/i18n';
import {Chips} from '#components/fields/Chips';

interface Props {
  value: string | undefined;
  onChange: (reason: string | undefined) => void;
}

/** One tap chooses, and another on the same takes it back. */
export function ReasonChoice({value, onChange}: Props): ReactElement | null {
  const t = useWords();
  const language = useLanguage();
  const {visitReasons} = usePractice();
  if (visitReasons.length === 0) return null;
  return (
    <Chips
      optional
      halves
      label={t('wait.join.reason')}
      options={visitReasons.map(reason => ({value: reason, label: translatedBy(STARTER_REASONS, reason, language)}))}
      value={value ? [value] : []}
      onChange={chosen => onChange(chosen.find(reason => reason !== value))}
    />
  );
}
