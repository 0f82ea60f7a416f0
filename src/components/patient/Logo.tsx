import {useEffect, useState, type ReactElement} from 'react';
import {Image, View} from 'react-native';
import {serverUrl} from '#common/platform/device/settings';
import {makeStyles} from '#common/theme';

interface Props {
  /** A path on the server, or a picture on this device. */
  uri: string;
  height: number;
  /** In heights. */
  widest: number;
}

/** In a frame of the logo's own shape. The height is fixed, so nothing below moves when the picture arrives. */
export function Logo({uri: given, height, widest}: Props): ReactElement {
  const styles = useStyles();
  const uri = given.startsWith('/') ? serverUrl + given : given;
  const [shape, setShape] = useState<{uri: string; ratio: number}>();
  useEffect(() => {
    Image.getSize(
      uri,
      (across, down) => setShape({uri, ratio: across / down}),
      () => {},
    );
  }, [uri]);
  const width = height * Math.min(widest, Math.max(1, shape?.uri === uri ? shape.ratio : 1));
  return (
    <View aria-hidden style={[styles.frame, {width, height, borderRadius: height / 5}]}>
      <Image source={{uri}} resizeMode="contain" style={styles.picture} accessibilityIgnoresInvertColors />
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  frame: {
    maxWidth: '100%',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  picture: {width: '100%', height: '100%'},
}));
