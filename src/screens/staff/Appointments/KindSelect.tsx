import type {ReactElement} from 'react';
import {useStaffWords, useWords} from '#common/i18n';
import {Select} from '#components/fields/Select';
import {useKinds} from './useColumns';

interface Props {
  /** Empty for a visit of no kind. */
  value: string;
  onChange: (kindId: string) => void;
  error?: string;
}

/** A practice without kinds sees nothing of it. */
export function KindSelect({value, onChange, error}: Props): ReactElement | null {
  const t = useStaffWords();
  const words = useWords();
  const kinds = useKinds();
  if (kinds.length === 0) return null;
  const options = kinds.map(({id, name, minutes}) => ({
    value: id,
    label: `${name} · ${words('common.min', {count: minutes})}`,
  }));
  return (
    <Select
      label={t('appointments.kind')}
      hint={kinds.find(({id}) => id === value)?.hint ?? undefined}
      options={[{value: '', label: t('appointments.noKind')}, ...options]}
      {...{value, onChange, error}}
    />
  );
}
