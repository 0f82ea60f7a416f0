import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Caption} from './Caption';
import {SwitchRow, type SwitchProps} from './SwitchRow';

/** For a setting that takes effect at once. */
export function Toggle(props: SwitchProps): ReactElement {
  const styles = useStyles();
  const {size} = useTheme();
  return (
    <SwitchRow role="switch" {...props}>
      {!props.hideLabel && <Caption label={props.label} hint={props.hint} bold />}
      <View style={[styles.track, props.value && styles.on]}>
        <View style={styles.thumb}>{props.value && <Icon name="check" color="brand" size={size.icon - 4} />}</View>
      </View>
    </SwitchRow>
  );
}

const useStyles = makeStyles(({colors, size, radius}) => ({
  track: {width: size.icon * 2 + 8, padding: 2, borderRadius: radius.round, backgroundColor: colors.outline},
  on: {alignItems: 'flex-end', backgroundColor: colors.brand},
  thumb: {
    width: size.icon + 2,
    height: size.icon + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
