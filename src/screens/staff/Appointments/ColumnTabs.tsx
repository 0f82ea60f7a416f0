import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import type {AgendaColumn} from '#components/agenda/columns';
import {Select} from '#components/fields/Select';
import {Segmented} from '#components/fields/Segmented';

interface Props {
  columns: readonly AgendaColumn[];
  chosen: AgendaColumn;
  onChoose: (column: AgendaColumn) => void;
}

const MOST_SIDE_BY_SIDE = 3;

/** A phone has room for one column. */
export function ColumnTabs({columns, chosen, onChoose}: Props): ReactElement | null {
  const t = useStaffWords();
  if (columns.length < 2) return null;
  const Choice = columns.length > MOST_SIDE_BY_SIDE ? Select : Segmented;
  return (
    <Choice
      label={t('appointments.column')}
      hideLabel
      options={columns.map(({key, title, visits}) => ({value: key, label: `${title} · ${visits.length}`}))}
      value={chosen.key}
      onChange={key => onChoose(columns.find(column => column.key === key) ?? chosen)}
    />
  );
}
