import type {ReactElement} from 'react';
import {View} from 'react-native';
import {font, makeStyles, useTheme} from '#common/theme';
import {Icon, type IconName} from '#components/ui/Icon';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';

interface Props {
  icon: IconName;
  text: string;
  /** Starts with what is seen, so that voice control finds it. */
  label: string;
  count: number;
  /** Something under it expires before the practice next opens. */
  expiring: boolean;
  selected: boolean;
  look: TabLook;
  onPress: () => void;
}

/** `tight` is a narrow phone's bar. Where large text leaves no room even for that, `words` drop their icons and wrap. */
export type TabLook = 'rail' | 'bar' | 'tight' | 'words';

export function TabButton({icon, text, label, count, expiring, selected, look, onPress}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const isWord = look === 'words';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={label}
      onPress={onPress}
      feedback={isWord && selected ? {hover: colors.brandPressed, pressed: colors.brandPressed} : undefined}
      style={[styles.tab, styles[look], isWord && selected && styles.selected]}
    >
      {!isWord && (
        <View aria-hidden style={[styles.pill, selected && styles.selected]}>
          <Icon name={icon} size={20} color={selected ? 'onBrand' : 'quiet'} />
        </View>
      )}
      <Text color={selected ? (isWord ? 'onBrand' : 'text') : 'quiet'} style={TYPE[look]}>
        {count > 0 ? `${text} ` : text}
      </Text>
      {/* After the word, so that what is seen reads in the order of the name. */}
      {count > 0 && (
        <View aria-hidden style={[styles.badge, isWord ? styles.inCorner : styles.onIcon]}>
          <Text center color="onDanger" allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        </View>
      )}
      {expiring && (
        <View aria-hidden style={[styles.warning, isWord ? styles.inOtherCorner : styles.beforeIcon]}>
          <Icon name="clock" size={14} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const SMALLEST = {...font(10, 13, '500'), letterSpacing: -0.2};
const TYPE = {rail: font(12, 16, '500'), bar: font(11, 14, '500'), tight: SMALLEST, words: SMALLEST};

// Each tab is as wide as its word needs, so that six fit 320 px.
const IN_BAR = {flexGrow: 1, minWidth: 44, paddingHorizontal: 1};

const useStyles = makeStyles(({colors, radius, space}) => ({
  tab: {alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.control},
  rail: {paddingHorizontal: space.xs},
  bar: IN_BAR,
  tight: IN_BAR,
  // At most three in a row.
  words: {...IN_BAR, minWidth: '26%', minHeight: 44, justifyContent: 'flex-end', paddingBottom: space.xs},
  pill: {width: 40, paddingVertical: space.xs, alignItems: 'center', borderRadius: radius.round},
  selected: {backgroundColor: colors.brand},
  badge: {
    position: 'absolute',
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  inCorner: {top: 0, right: 0},
  onIcon: {top: 2, left: '50%', marginLeft: 6},
  warning: {position: 'absolute', padding: 2, borderRadius: radius.round, backgroundColor: colors.warning.tint},
  inOtherCorner: {top: 0, left: 0},
  beforeIcon: {top: 2, right: '50%', marginRight: 6},
  count: {fontSize: 12, lineHeight: 18, fontWeight: '700'},
}));
