import {use, useEffect, useLayoutEffect, useState, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, useWindowDimensions, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useWords} from '#common/i18n';
import {dismissToast, useOverlays} from '#common/overlays';
import {makeStyles, space, useTheme} from '#common/theme';
import {useBottomBars} from '#components/screen/BottomBar';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';

const SHOWN_FOR = 6000;
const SHOWN_WITH_ACTION_FOR = 12_000;
const ABOVE_TABS = 88;

/** How far up the window the bottom bars reach. Measured only while a toast shows. */
function useBarsHeight(shown: boolean): number {
  const bars = useBottomBars(state => shown && state.bars);
  const {height} = useWindowDimensions();
  const [reach, setReach] = useState(0);
  useLayoutEffect(() => {
    if (!bars) return;
    const boxes = bars.map(bar => bar.getBoundingClientRect?.());
    // The bar of a hidden screen has no height.
    setReach(Math.max(0, ...boxes.map(box => (box?.height ? height - box.y : 0))));
  }, [bars, height]);
  return reach;
}

export function Toast(): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const {colors} = useTheme();
  const toast = useOverlays(state => state.toast);
  const aboveTabs = (use(SafeAreaInsetsContext)?.bottom ?? 0) + ABOVE_TABS;
  const bottom = Math.max(aboveTabs, useBarsHeight(toast !== null) + space.s);
  const [held, setHeld] = useState<typeof toast>(null);

  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  useEffect(() => {
    if (!toast || toast.failed || held === toast) return;
    const timer = setTimeout(dismissToast, toast.action ? SHOWN_WITH_ACTION_FOR : SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, held]);

  const feedback = {hover: colors.quiet, pressed: colors.quiet};
  const hold = {
    onFocus: () => setHeld(toast),
    onHoverIn: () => setHeld(toast),
    onBlur: () => setHeld(null),
    onHoverOut: () => setHeld(null),
  };
  return (
    <View aria-live="polite" pointerEvents="box-none" style={[styles.region, {bottom}]}>
      {toast && (
        <Row wrap justify="flex-end" gap="xs" pointerEvents="box-none" style={styles.toast}>
          <View pointerEvents="none" style={styles.text}>
            <Text color="onInverse">{toast.text}</Text>
          </View>
          {toast.action && (
            <Touchable
              {...hold}
              feedback={feedback}
              style={styles.action}
              onPress={() => {
                dismissToast();
                toast.action?.onPress();
              }}
            >
              <Text variant="label" color="onInverse" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
          <IconButton
            {...hold}
            icon="x"
            label={t('common.dismiss')}
            color="onInverse"
            feedback={feedback}
            onPress={dismissToast}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size}) => ({
  region: {position: 'absolute', start: space.l, end: space.l, alignItems: 'center'},
  toast: {width: '100%', maxWidth: 480, padding: space.xs, borderRadius: radius.card, backgroundColor: colors.inverse},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingStart: space.m, paddingVertical: space.s},
  action: {minHeight: size.small, justifyContent: 'center', paddingHorizontal: space.m, borderRadius: radius.control},
  actionLabel: {textDecorationLine: 'underline'},
}));
