import type {ReactElement, Ref} from 'react';
import {Platform, Text as NativeText, type TextProps} from 'react-native';
import {readFromTheRight, withFiguresInOrder} from '#common/domain/direction';
import {withSoftHyphens} from '#common/domain/hyphens';
import {makeStyles, styleByValue, useTheme, type TextVariant, type Theme, type Tone} from '#common/theme';
import {webProps} from './webProps';

export type TextColor = 'text' | 'quiet' | 'brand' | 'onBrand' | 'onCalled' | 'onDanger' | 'onInverse' | Tone;

export function textColor({colors}: Theme, color: TextColor): string {
  const role = colors[color];
  return typeof role === 'string' ? role : role.text;
}

export const inColor = styleByValue((color: string) => ({color}));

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

function typeset(text: string, {density, direction}: Theme, selectable?: boolean): string {
  // Not in what gets copied elsewhere, as much of the staff's text does.
  const shown = density === 'patient' && !selectable ? withSoftHyphens(text) : text;
  if (direction === 'ltr') return shown;
  // A message keeps its writer's direction.
  return withFiguresInOrder(selectable ? shown : readFromTheRight(shown));
}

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
  return (
    <NativeText
      role={level && 'heading'}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      accessibilityLanguage={lang}
      {...webProps({'aria-level': level, lang})}
      style={[
        styles.base,
        styles[variant],
        inColor(textColor(theme, color)),
        (theme.direction === 'rtl' || lang !== undefined) && styles.atStart,
        theme.direction === 'rtl' && styles.joined,
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' ? typeset(children, theme, rest.selectable) : children}
    </NativeText>
  );
}

const useStyles = makeStyles(({type, direction}) => ({
  ...type,
  base: {flexShrink: 1, minWidth: 0, maxWidth: '100%', fontVariant: ['tabular-nums']},
  // At the page's start, whatever the text's own script. A phone swaps left and right by itself.
  atStart: {textAlign: direction === 'rtl' && Platform.OS === 'web' ? 'right' : 'left'},
  // Arabic letters join, and spacing breaks the joins.
  joined: {letterSpacing: 0},
  bold: {fontWeight: '600'},
  center: {textAlign: 'center'},
}));
