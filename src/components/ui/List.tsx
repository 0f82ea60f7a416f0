import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '#common/theme';
import {Card} from './Card';

/** Rows in one card, with hairlines between them. */
export function List({label, children}: {label?: string; children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <Card flush role="list" aria-label={label}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} role="listitem" style={[styles.item, index > 0 && styles.divided]}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  item: {padding: space.xs},
  divided: {borderTopWidth: 1, borderColor: colors.hairline},
}));
