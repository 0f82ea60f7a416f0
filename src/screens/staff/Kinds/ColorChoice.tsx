import type {ReactElement} from 'react';
import {KIND_COLORS, type KindColor} from '#common/domain/booking/kinds';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {KindDot, useKindColors} from '#components/booking/KindDot';
import {Field, type FieldProps} from '#components/fields/Field';
import {useRadios, type RadioProps} from '#components/fields/useRadios';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Touchable} from '#components/ui/Touchable';

type Props = FieldProps & Omit<RadioProps<KindColor>, 'options'>;

export function ColorChoice({value, onChange, ref, ...field}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const shadesOf = useKindColors();
  const options = KIND_COLORS.map(color => ({value: color, label: t(`kinds.colors.${color}`)}));
  const radio = useRadios({options, value, onChange, ref});
  return (
    <Field {...field}>
      {described => (
        <Row wrap gap="xs" role="radiogroup" {...described}>
          {options.map(({value: color, label}, index) => {
            const {fill, edge} = shadesOf(color);
            const chosen = color === value;
            return (
              <Touchable
                key={color}
                aria-label={label}
                style={[styles.swatch, {backgroundColor: fill, borderColor: chosen ? edge : fill}]}
                {...radio(index)}
              >
                {chosen ? <Icon name="check" /> : <KindDot color={color} />}
              </Touchable>
            );
          })}
        </Row>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({size, radius}) => ({
  swatch: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
}));
