import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles, space, type Space} from '#common/theme';

interface Props extends ViewProps {
  gap?: Space;
  /** In the practice's colour, for the one thing on a screen that matters most. */
  tinted?: boolean;
  /** No padding, for content that brings its own. */
  flush?: boolean;
}

export function Card({gap = 'm', tinted, flush, style, ...rest}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, tinted && styles.tinted, !flush && [styles.padded, {gap: space[gap]}], style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({boxes, colors, size}) => ({
  card: {...boxes.card},
  padded: {padding: size.padding},
  tinted: {backgroundColor: colors.brandTint, borderColor: colors.brandLine},
}));
