import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {font, makeStyles, useLayout} from '../../common/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
  icon: IconName;
  text: string;
  /** Starts with what is seen, so that voice control finds it. */
  label: string;
  count: number;
  selected: boolean;
  onPress: () => void;
}

const NARROW_BELOW = 360;

export function TabButton({icon, text, label, count, selected, onPress}: Props): ReactElement {
  const styles = useStyles();
  const wide = useLayout() === 'wide';
  const narrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, wide ? styles.inRail : styles.inBar]}
    >
      <View aria-hidden style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} size={20} color={selected ? 'onBrand' : 'quiet'} />
      </View>
      <Text
        numberOfLines={1}
        allowFontScaling={wide}
        color={selected ? 'text' : 'quiet'}
        style={wide ? styles.railText : [styles.barText, narrow && styles.narrowText]}
      >
        {count > 0 ? `${text} ` : text}
      </Text>
      {/* After the word, so that what is seen reads in the order of the name. */}
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text center color="onDanger" allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  tab: {alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.control},
  // Each tab is as wide as its word needs, so that six fit 320 px.
  inBar: {flexGrow: 1, flexShrink: 1, minWidth: 44, paddingHorizontal: 1},
  inRail: {paddingHorizontal: space.xs},
  pill: {width: 40, paddingVertical: space.xs, alignItems: 'center', borderRadius: radius.round},
  selected: {backgroundColor: colors.brand},
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: 6,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  count: {fontSize: 12, lineHeight: 18, fontWeight: '700'},
  railText: font(12, 16, '500'),
  // As in the system's own tab bars, these words do not grow: a long press enlarges them.
  barText: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
  narrowText: {fontSize: 10, letterSpacing: -0.2},
}));
