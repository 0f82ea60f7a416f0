import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme, type Tone} from '#common/theme';
import {Icon, type IconName} from './Icon';
import {Stack} from './Stack';
import {TONE_ICONS} from './Status';
import {Text} from './Text';

interface Props {
  tone?: Tone;
  title?: string;
  text?: string;
  icon?: IconName;
  /** For standing text that a screen reader need not announce. */
  silent?: boolean;
  /** Buttons or links under the text. */
  children?: ReactNode;
}

export function Notice({tone = 'info', title, text, icon = TONE_ICONS[tone], silent, children}: Props): ReactElement {
  const styles = useStyles();
  const {tint, line} = useTheme().colors[tone];
  const live =
    tone === 'error'
      ? ({role: 'alert', 'aria-live': 'assertive'} as const)
      : ({role: 'status', 'aria-live': 'polite'} as const);
  return (
    <View {...(!silent && live)} style={[styles.notice, {backgroundColor: tint, borderColor: line}]}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} />
      </View>
      <Stack gap="xs" grow>
        {title ? <Text variant="label">{title}</Text> : null}
        {text ? <Text>{text}</Text> : null}
        {typeof children === 'string' ? <Text>{children}</Text> : children}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({space, radius, density}) => ({
  notice: {
    flexDirection: 'row',
    gap: space.m,
    padding: density === 'staff' ? space.m : space.l,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  icon: {paddingTop: 2},
}));
