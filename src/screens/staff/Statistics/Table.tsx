import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {makeStyles} from '#common/theme';
import {useTextScale} from '#components/staff/useTextScale';
import {Text} from '#components/ui/Text';

export interface Cell {
  text: string;
  /** Read out instead of a short `text`. */
  spoken?: string;
  /** From 0 to 1: how strongly the cell is coloured. */
  heat?: number;
}

interface Props {
  label: string;
  head: Cell[];
  /** A row's first cell is its heading. */
  rows: Cell[][];
  firstWidth: number;
  cellWidth: number;
}

const HEAT = ['cool', 'mild', 'warm', 'hot'] as const;

export function Table({label, head, rows, firstWidth, cellWidth}: Props): ReactElement {
  const styles = useStyles();
  const [scale, probe] = useTextScale();
  const width = (column: number): object =>
    column === 0 ? {width: firstWidth * scale, alignItems: 'flex-start'} : {flex: 1, minWidth: cellWidth * scale};

  function cell({text, spoken, heat}: Cell, column: number, inHead: boolean): ReactElement {
    const level = heat === undefined ? undefined : HEAT[Math.min(HEAT.length - 1, Math.floor(heat * HEAT.length))];
    const role = inHead ? 'columnheader' : column === 0 ? 'rowheader' : 'cell';
    return (
      <View key={column} role={role} aria-label={spoken} style={[styles.cell, width(column), level && styles[level]]}>
        <Text
          variant="small"
          center={column > 0}
          bold={inHead}
          color={level === 'hot' ? 'onBrand' : role === 'cell' ? 'text' : 'quiet'}
        >
          {text}
        </Text>
      </View>
    );
  }

  return (
    <ScrollView horizontal tabIndex={0} role="group" aria-label={label} contentContainerStyle={styles.fill}>
      {probe}
      <View
        role="table"
        aria-label={label}
        style={[styles.table, {minWidth: (firstWidth + (cellWidth + 2) * (head.length - 1)) * scale}]}
      >
        {[head, ...rows].map((cells, row) => (
          <View key={row} role="row" style={styles.row}>
            {cells.map((each, column) => cell(each, column, row === 0))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  fill: {flexGrow: 1},
  table: {flex: 1, gap: 2},
  row: {flexDirection: 'row', gap: 2},
  cell: {alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs + 2, borderRadius: space.xs},
  cool: {backgroundColor: colors.brandTint},
  mild: {backgroundColor: colors.brandTintPressed},
  warm: {backgroundColor: colors.brandLine},
  hot: {backgroundColor: colors.brand},
}));
