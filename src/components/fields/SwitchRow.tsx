import type {ReactElement, ReactNode, Ref} from 'react';
import type {View} from 'react-native';
import {makeStyles} from '#common/theme';
import {Stack} from '#components/ui/Stack';
import {Touchable} from '#components/ui/Touchable';
import {FieldError} from './Field';

export interface SwitchProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** The label is still read out. */
  hideLabel?: boolean;
  ref?: Ref<View>;
}

interface Props extends SwitchProps {
  role: 'checkbox' | 'switch';
  children: ReactNode;
}

/** What Checkbox and Toggle share: the whole row can be pressed. */
export function SwitchRow({
  role,
  label,
  hideLabel,
  error,
  value,
  onChange,
  disabled,
  ref,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Touchable
        ref={ref}
        role={role}
        aria-label={hideLabel ? label : undefined}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, disabled && styles.disabled]}
      >
        {children}
      </Touchable>
      {error ? <FieldError text={error} /> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({size, space, radius}) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  disabled: {opacity: 0.6},
}));
