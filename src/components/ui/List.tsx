import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles} from '#common/theme';
import {Card} from './Card';

/** One row's padding, and the hairline above all but the first. */
export function InList({index, ...rest}: ViewProps & {index: number}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.item, index > 0 && styles.divided]} {...rest} />;
}

/** Rows in one card, with hairlines between them. */
export function List({label, children}: {label?: string; children: ReactNode}): ReactElement {
  return (
    <Card flush role="list" aria-label={label}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <InList key={row.key} role="listitem" index={index}>
            {row}
          </InList>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  item: {padding: space.xs},
  divided: {borderTopWidth: 1, borderColor: colors.hairline},
}));
