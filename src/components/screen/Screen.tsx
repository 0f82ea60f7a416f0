import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useWords} from '#common/i18n';
import {KeyboardAvoidingView, KeyboardAwareScrollView} from '#common/platform/input/keyboard';
import {usePageTitle} from '#common/platform/page/pageTitle';
import {makeStyles, useTheme} from '#common/theme';
import type {ViewportProps} from '#components/ui/useViewport';
import {BottomBar} from './BottomBar';
import {HeaderBar, PageHeader, type HeaderProps} from './ScreenHeader';

interface Props extends HeaderProps {
  /** For the browser's tab and history, where `title` is missing or holds a patient's name. */
  pageTitle?: string;
  /** Above everything, and never scrolled away: the offline banner. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `page` scrolls in a readable column, `wide` scrolls at full width, `full` leaves scrolling and padding to the content. */
  mode?: 'page' | 'wide' | 'full';
  /** From `useViewport`, for a long list on the page. */
  scrolling?: ViewportProps;
  children?: ReactNode;
}

/** Wider than this, a row's two ends no longer read as one. */
const WIDEST = 1360;

export function Screen(props: Props): ReactElement {
  const {title, pageTitle = title, banner, footer, mode = 'page', called, children} = props;
  const appName = useWords()('common.appName');
  usePageTitle(pageTitle && pageTitle !== appName ? `${pageTitle} – ${appName}` : appName);
  const styles = useStyles();
  const forPatient = useTheme().density === 'patient';
  const Header = forPatient ? PageHeader : HeaderBar;
  const column = [styles.column, mode === 'page' && styles.readable, mode === 'wide' && styles.wide];
  // With a footer the whole screen shrinks above the keyboard; without one, the scroll view makes the room.
  const shrinks = Boolean(footer) || mode === 'full';
  const Frame = shrinks ? KeyboardAvoidingView : View;
  const Scroller = shrinks ? ScrollView : KeyboardAwareScrollView;
  return (
    <SafeAreaView role="main" style={[styles.screen, called && styles.called]}>
      <Frame style={styles.fill}>
        {banner}
        {mode === 'full' ? (
          <>
            {title || props.onBack || props.actions ? (
              <View style={[column, forPatient && styles.readable, styles.bar]}>
                <HeaderBar {...props} />
              </View>
            ) : null}
            <View style={styles.fill}>{children}</View>
          </>
        ) : (
          <Scroller
            {...props.scrolling}
            style={styles.fill}
            contentContainerStyle={[column, styles.content, called && styles.tall]}
            keyboardShouldPersistTaps="handled"
          >
            <Header {...props} />
            {children}
          </Scroller>
        )}
        {footer ? (
          <BottomBar style={styles.footer}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </BottomBar>
        ) : null}
      </Frame>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({colors, size, space, density}) => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  called: {backgroundColor: colors.called},
  tall: {flexGrow: 1},
  fill: {flex: 1},
  // Staff pages all start at the rail, so that the title stays put from one to the next.
  column: {width: '100%', alignSelf: density === 'staff' ? 'flex-start' : 'center', paddingHorizontal: space.l},
  readable: {maxWidth: size.page + 2 * space.l},
  wide: {maxWidth: WIDEST},
  content: {gap: space.xl, paddingTop: space.m, paddingBottom: space.xxl},
  bar: {paddingVertical: space.m},
  footer: {backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline},
  footerContent: {gap: space.s, paddingVertical: space.m},
}));
