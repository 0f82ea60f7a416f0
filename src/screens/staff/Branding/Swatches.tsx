import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import {makeStyles, ThemeProvider} from '#common/theme';
import {SUGGESTED_COLORS} from '#common/theme/suggestedColors';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Touchable} from '#components/ui/Touchable';

const NAMES = Object.keys(SUGGESTED_COLORS) as (keyof typeof SUGGESTED_COLORS)[];

function Swatch({label, chosen, onPress}: {label: string; chosen: boolean; onPress: () => void}): ReactElement {
  return (
    <Touchable role="radio" aria-label={label} aria-checked={chosen} onPress={onPress} style={useStyles().swatch}>
      {chosen && <Icon name="check" color="onBrand" />}
    </Touchable>
  );
}

/** Each shows the shade that buttons will have. */
export function Swatches({value, onChange}: {value?: string; onChange: (color: string) => void}): ReactElement {
  const t = useStaffWords();
  return (
    <Row wrap role="radiogroup" aria-label={t('branding.suggestions')}>
      {NAMES.map(name => (
        <ThemeProvider key={name} brandColor={SUGGESTED_COLORS[name]}>
          <Swatch
            label={t(`branding.colors.${name}`)}
            chosen={value === SUGGESTED_COLORS[name]}
            onPress={() => onChange(SUGGESTED_COLORS[name])}
          />
        </ThemeProvider>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  swatch: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
