import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {makeStyles} from '#common/theme';

const LONG_SIDE = 1920;
const SHORT_SIDE = 1080;

export function useIsUpright(): boolean {
  const {width, height} = useWindowDimensions();
  return height > width;
}

/** Lays out for full HD and scales to the screen: TVs' browsers claim any size from 960 to 3840 pixels. */
export function Stage({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const scale = Math.min(Math.max(width, height) / LONG_SIDE, Math.min(width, height) / SHORT_SIDE);
  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.stage, {width: width / scale, height: height / scale, transform: [{scale}]}]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.ground},
  stage: {position: 'absolute', transformOrigin: 'top left', padding: space.xxxl, gap: space.xl},
}));
