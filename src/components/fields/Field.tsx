import {useId, type ReactElement, type ReactNode} from 'react';
import {useWords} from '#common/i18n';
import {useTheme} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {webProps} from '#components/ui/webProps';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Adds "(optional)" to the label. */
  optional?: boolean;
  /** The label is still read out. */
  hideLabel?: boolean;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = (named: readonly {id: string; name: string}[]): Option<string>[] =>
  named.map(({id, name}) => ({value: id, label: name}));

export function FieldError({id, text}: {id?: string; text: string}): ReactElement {
  return (
    <Row role="alert" aria-live="assertive" accessible>
      <Icon name="alert-circle" color="error" size={useTheme().size.icon - 2} />
      <Text id={id} variant="small" color="error" bold>
        {text}
      </Text>
    </Row>
  );
}

interface Props extends FieldProps {
  onLabelPress?: () => void;
  /** Gets the props that tie the control to its label, hint and error. */
  children: (described: object) => ReactNode;
}

/** The question above a control, and the error under it. */
export function Field({label, hint, error, optional, hideLabel, onLabelPress, children}: Props): ReactElement {
  const t = useWords();
  const id = useId();
  const suffix = optional ? ` (${t('common.optional')})` : '';
  const describedBy = [hint && `${id}hint`, error && `${id}error`].filter(Boolean).join(' ');
  const described = {
    'aria-label': label + suffix,
    accessibilityHint: [error, hint].filter(Boolean).join(' ') || undefined,
    ...webProps({'aria-describedby': describedBy || undefined}),
  };
  return (
    <Stack gap={useTheme().density === 'staff' ? 'xs' : 's'} style={{maxWidth: '100%'}}>
      {!hideLabel || hint ? (
        <Stack gap="none">
          {!hideLabel && (
            <Text variant="label" {...webProps({onClick: onLabelPress})}>
              {label}
              {optional && ' '}
              {optional && <Text color="quiet">{suffix.trim()}</Text>}
            </Text>
          )}
          {hint ? (
            <Text id={`${id}hint`} variant="small" color="quiet">
              {hint}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      {children(described)}
      {error ? <FieldError id={`${id}error`} text={error} /> : null}
    </Stack>
  );
}
