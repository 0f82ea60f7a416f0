import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {Field, type FieldProps} from './Field';

interface Props extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Shows the value with its unit. */
  format?: (value: number) => string;
}

export function Stepper({value, onChange, min, max, step = 1, format = String, ...field}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const moveBy = (change: number): void => onChange(Math.min(max, Math.max(min, value + change)));
  return (
    <Field {...field}>
      {described => (
        <Row role="group" style={styles.frame} {...described}>
          <IconButton
            icon="minus"
            label={t('common.fewer')}
            color="brand"
            repeats
            disabled={value <= min}
            onPress={() => moveBy(-step)}
          />
          <Text variant="label" center aria-live="polite" style={styles.value}>
            {format(value)}
          </Text>
          <IconButton
            icon="plus"
            label={t('common.more')}
            color="brand"
            repeats
            disabled={value >= max}
            onPress={() => moveBy(step)}
          />
        </Row>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({boxes, colors, space}) => ({
  frame: {...boxes.control, alignSelf: 'flex-start', borderColor: colors.outline},
  value: {minWidth: space.xxl},
}));
