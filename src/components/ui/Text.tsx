import type {ReactElement, Ref} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {withSoftHyphens} from '#common/domain/hyphens';
import {makeStyles, useTheme, type TextVariant, type Theme, type Tone} from '#common/theme';
import {webProps} from './webProps';

export type TextColor = 'text' | 'quiet' | 'brand' | 'onBrand' | 'onCalled' | 'onDanger' | 'onInverse' | Tone;

export function textColor({colors}: Theme, color: TextColor): string {
  const role = colors[color];
  return typeof role === 'string' ? role : role.text;
}

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Makes it a heading. The screen's title is level 1. */
  level?: 1 | 2 | 3 | 4;
  bold?: boolean;
  center?: boolean;
  /** Where the text is not in the page's language. */
  lang?: string;
  ref?: Ref<NativeText>;
}

/** Large type grows less, so that its words still fit a phone. */
const MOST_GROWTH: Partial<Record<TextVariant, number>> = {hero: 1.3, title: 1.6};

export function Text({
  variant = 'body',
  color = 'text',
  level,
  bold,
  center,
  lang,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  // Not in what gets copied elsewhere, as much of the staff's text does.
  const hyphenates = theme.density === 'patient' && typeof children === 'string' && !rest.selectable;
  return (
    <NativeText
      role={level && 'heading'}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      accessibilityLanguage={lang}
      {...webProps({'aria-level': level, lang})}
      style={[
        styles.base,
        styles[variant],
        {color: textColor(theme, color)},
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...rest}
    >
      {hyphenates ? withSoftHyphens(children) : children}
    </NativeText>
  );
}

const useStyles = makeStyles(({type}) => ({
  ...type,
  base: {flexShrink: 1, minWidth: 0, maxWidth: '100%', fontVariant: ['tabular-nums']},
  bold: {fontWeight: '600'},
  center: {textAlign: 'center'},
}));
