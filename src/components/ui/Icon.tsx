import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Glyph, type GlyphName} from '#common/platform/page/glyph';
import {styleByValue, useTheme} from '#common/theme';
import {inColor, textColor, type TextColor} from './Text';

export type IconName = GlyphName;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** Only where no word beside it says the same. */
  label?: string;
}

/** These point along the line, so they turn round with it. Clocks, ticks and handsets never do. */
const POINTING = /-(left|right)$|^(send|log-in|log-out|external-link)$/;
const MIRRORED = {transform: [{scaleX: -1}]};

const square = styleByValue((side: number) => ({fontSize: side, width: side, lineHeight: side}));

export function Icon({name, size, color = 'text', label}: Props): ReactElement {
  const theme = useTheme();
  const side = size ?? theme.size.icon;
  const glyph = (
    <Glyph
      aria-hidden
      name={name}
      style={[
        square(side),
        inColor(textColor(theme, color)),
        theme.direction === 'rtl' && POINTING.test(name) && MIRRORED,
      ]}
    />
  );
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
}
