import type {ReactElement} from 'react';
import {useTheme, type Tone} from '#common/theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'minus-circle',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Without the tinted ground, for dense rows. */
  plain?: boolean;
}

export function Status({label, tone = 'neutral', icon = TONE_ICONS[tone], plain}: Props): ReactElement {
  const {colors, size, space} = useTheme();
  const tag = {backgroundColor: colors[tone].tint, paddingHorizontal: space.s, paddingVertical: 2, borderRadius: 6};
  return (
    // The outer row keeps the tag as wide as its word, in a row and in a column alike.
    <Row>
      <Row style={[{columnGap: 6, flexShrink: 1}, !plain && tag]}>
        <Icon name={icon} color={tone} size={Math.round(size.icon * 0.78)} />
        <Text variant="small" bold color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
