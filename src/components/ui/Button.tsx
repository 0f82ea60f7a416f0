import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme, type Colors} from '#common/theme';
import {Icon, type IconName} from './Icon';
import {Text, type TextColor} from './Text';
import {Touchable, type TouchableProps} from './Touchable';
import {webProps} from './webProps';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger' | 'quietOnCalled';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  small?: boolean;
  /** Shares a phone's row with another button: less padding, and the row's height. */
  narrow?: boolean;
  /** For a label that is somebody's name, which may end in "…". */
  oneLine?: boolean;
  /** Ignores presses but keeps focus. */
  busy?: boolean;
  busyLabel?: string;
  /** Disables the button and says why under it. */
  disabledReason?: string | false | null;
}

interface Look {
  text: TextColor;
  ground?: string;
  edge?: string;
  hover: string;
  pressed: string;
}

const mutedText = (variant: Variant): TextColor => (variant === 'quietOnCalled' ? 'onCalled' : 'quiet');

function lookOf(variant: Variant, disabled: boolean, colors: Colors): Look {
  const grey = {hover: colors.hover, pressed: colors.pressed};
  if (disabled)
    return {...grey, text: mutedText(variant), ground: variant.startsWith('quiet') ? undefined : colors.pressed};
  const tinted = {hover: colors.brandTint, pressed: colors.brandTintPressed};
  const looks: Record<Variant, Look> = {
    primary: {text: 'onBrand', ground: colors.brand, hover: colors.brandPressed, pressed: colors.brandPressed},
    secondary: {...tinted, text: 'brand', ground: colors.card, edge: colors.brandLine},
    quiet: {...grey, text: 'brand'},
    danger: {text: 'onDanger', ground: colors.danger, hover: colors.dangerPressed, pressed: colors.dangerPressed},
    quietDanger: {...grey, text: 'error'},
    quietOnCalled: {text: 'onCalled', hover: colors.calledPressed, pressed: colors.calledPressed},
  };
  return looks[variant];
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    variant = 'primary',
    icon,
    small,
    narrow,
    oneLine,
    busy,
    busyLabel,
    disabledReason,
    onPress,
    style,
    ...rest
  } = props;
  const theme = useTheme();
  const styles = useStyles();
  const reasonId = useId();
  const disabled = Boolean(props.disabled || disabledReason);
  const look = lookOf(variant, disabled, theme.colors);
  return (
    <View style={[styles.frame, style]}>
      <Touchable
        aria-busy={busy}
        accessibilityHint={disabledReason || undefined}
        {...webProps({'aria-describedby': disabledReason ? reasonId : undefined})}
        {...rest}
        disabled={disabled}
        onPress={() => !busy && onPress()}
        feedback={look}
        style={[
          styles.button,
          small && styles.small,
          narrow && styles.narrow,
          {backgroundColor: look.ground, borderColor: look.edge ?? 'transparent'},
        ]}
      >
        {(icon || busy) && (
          <Icon name={busy || !icon ? 'loader' : icon} color={look.text} size={theme.size.icon - (small ? 2 : 0)} />
        )}
        <Text
          variant={small ? 'small' : 'label'}
          bold
          center
          color={look.text}
          numberOfLines={oneLine ? 1 : undefined}
          style={oneLine && styles.shrinking}
        >
          {(busy && busyLabel) || label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text id={reasonId} variant="small" color={mutedText(variant)} center>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const THUMB = 44;

const useStyles = makeStyles(({size, space, radius}) => ({
  shrinking: {flexShrink: 1},
  frame: {gap: space.xs, maxWidth: '100%'},
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  narrow: {flexGrow: 1, paddingHorizontal: space.s},
  small: {minHeight: size.small, paddingHorizontal: size.small < THUMB ? space.s : space.m, paddingVertical: 2, gap: 6},
}));
