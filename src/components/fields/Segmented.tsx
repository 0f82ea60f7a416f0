import type {ReactElement} from 'react';
import {Chip} from '#components/ui/Chip';
import {Row} from '#components/ui/Row';
import {Field, type FieldProps} from './Field';
import {useRadios, type RadioProps} from './useRadios';

interface Props<Value> extends FieldProps, RadioProps<Value, {spokenLabel?: string}> {
  /** Shares the whole width among the options. */
  fill?: boolean;
}

/** One out of a few short answers, side by side. */
export function Segmented<Value>({options, value, onChange, fill, ref, ...field}: Props<Value>): ReactElement {
  const radio = useRadios({options, value, onChange, ref});
  return (
    <Field {...field}>
      {described => (
        <Row wrap align="stretch" role="radiogroup" {...described}>
          {options.map((option, index) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              aria-label={option.spokenLabel}
              chosen={option.value === value}
              style={fill && {flexGrow: 1}}
              {...radio(index)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
