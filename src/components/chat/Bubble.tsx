import type {ReactElement, ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {withSoftHyphens} from '#common/domain/hyphens';
import {makeStyles, useTheme} from '#common/theme';
import {Icon, type IconName} from '#components/ui/Icon';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

interface Props {
  /** Who wrote it, for a screen reader: the eye sees it by the side. */
  author: string;
  /** Shown above the text, where the side alone does not tell. */
  name?: string | null;
  own: boolean;
  text: string;
  /** The time, and how it stands. */
  note: string;
  icon?: IconName;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Bubble({author, name, own, text, note, icon, children}: Props): ReactElement {
  const styles = useStyles();
  // In the patient's larger type, a long compound is wider than a small phone.
  const shown = useTheme().density === 'patient' ? withSoftHyphens(text) : text;
  // A phone's screen reader skips a group's name, so there the bubble is read as one.
  const asOne = Platform.OS !== 'web' && !children;
  const label = asOne ? `${name ?? author}: ${text}, ${note}` : author;
  return (
    <View role="group" accessible={asOne} aria-label={label} style={[styles.bubble, own ? styles.own : styles.theirs]}>
      {name ? (
        <Text variant="small" bold color="quiet">
          {name}
        </Text>
      ) : null}
      <Text selectable>{shown}</Text>
      <Row gap="xs" justify="flex-end">
        {icon && <Icon name={icon} color="quiet" size={14} />}
        <Note>{note}</Note>
      </Row>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  bubble: {
    maxWidth: '88%',
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.brandTint,
    borderColor: colors.brandLine,
    borderBottomEndRadius: space.xs,
  },
  theirs: {
    alignSelf: 'flex-start',
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderBottomStartRadius: space.xs,
  },
}));
