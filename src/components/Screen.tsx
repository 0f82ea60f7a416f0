import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View, type Text as NativeText} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useWords} from '../common/i18n';
import {startReadingAt} from '../common/platform/focus';
import {KeyboardAvoidingView, KeyboardAwareScrollView} from '../common/platform/keyboard';
import {usePageTitle} from '../common/platform/pageTitle';
import {makeStyles, useTheme} from '../common/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** The page's one first-level heading. Leave it out only where the content brings its own. */
  title?: string;
  /** For the browser's tab and history, where `title` is missing or holds a patient's name. */
  pageTitle?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Where Back does not return to the screen before. */
  backLabel?: string;
  /** On a patient's first screen, where Back would be. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Above everything, and never scrolled away: the offline banner. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `page` scrolls in a readable column, `wide` scrolls at full width, `full` leaves scrolling and padding to the content. */
  mode?: 'page' | 'wide' | 'full';
  /** The whole screen turns green, and its content fills the height. */
  called?: boolean;
  children?: ReactNode;
}

function Header({title, subtitle, onBack, backLabel, leading, actions, mode, called}: Props): ReactElement | null {
  const t = useWords();
  const styles = useStyles();
  const {colors, density} = useTheme();
  const forPatient = density === 'patient';
  const backColor = called ? 'onCalled' : 'brand';
  const roomy = forPatient && mode !== 'full';
  const heading = useRef<NativeText>(null);
  useEffect(() => startReadingAt(heading.current), []);
  if (!title && !onBack && !actions) return null;

  const words = title ? (
    <Stack gap={roomy ? 's' : 'none'} style={!roomy && styles.titleInBar}>
      <Text ref={heading} level={1} variant={forPatient && !roomy ? 'heading' : 'title'}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="quiet" variant={mode === 'full' ? 'small' : 'body'}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  ) : null;

  if (!roomy) {
    return (
      <Row wrap style={mode === 'full' && styles.bar}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="text"
            onPress={onBack}
            style={styles.backIcon}
          />
        )}
        {words}
        {actions ? <Row wrap>{actions}</Row> : null}
      </Row>
    );
  }
  return (
    <Stack gap="s">
      {onBack || actions ? (
        <Row wrap justify={onBack || leading ? 'space-between' : 'flex-end'}>
          {leading}
          {onBack && (
            <Touchable
              onPress={onBack}
              feedback={called ? {hover: colors.calledPressed, pressed: colors.calledPressed} : undefined}
              style={styles.back}
            >
              <Icon name="chevron-left" color={backColor} />
              <Text color={backColor} bold variant="small">
                {backLabel ?? t('common.back')}
              </Text>
            </Touchable>
          )}
          {actions ? (
            <Row wrap style={styles.barActions}>
              {actions}
            </Row>
          ) : null}
        </Row>
      ) : null}
      {words}
    </Stack>
  );
}

export function Screen(props: Props): ReactElement {
  const {title, pageTitle = title, banner, footer, mode = 'page', called, children} = props;
  const appName = useWords()('common.appName');
  usePageTitle(pageTitle && pageTitle !== appName ? `${pageTitle} – ${appName}` : appName);
  const styles = useStyles();
  const column = [styles.column, mode === 'page' && styles.readable];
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
            <Header {...props} />
            <View style={styles.fill}>{children}</View>
          </>
        ) : (
          <Scroller
            style={styles.fill}
            contentContainerStyle={[column, styles.content, called && styles.tall]}
            keyboardShouldPersistTaps="handled"
          >
            <Header {...props} />
            {children}
          </Scroller>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </Frame>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({colors, size, space, radius, density}) => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  called: {backgroundColor: colors.called},
  tall: {flexGrow: 1},
  fill: {flex: 1},
  column: {width: '100%', alignSelf: 'center', paddingHorizontal: space.l},
  readable: {maxWidth: size.page + 2 * space.l},
  content: {gap: space.xl, paddingTop: density === 'patient' ? space.m : space.xl, paddingBottom: space.xxl},
  bar: {paddingHorizontal: space.l, paddingVertical: space.m},
  titleInBar: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
  back: {
    minHeight: size.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: -space.s,
    paddingLeft: 2,
    paddingRight: space.m,
    borderRadius: radius.control,
  },
  barActions: {marginRight: -space.s},
  backIcon: {marginLeft: -space.s},
  footer: {backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline},
  footerContent: {gap: space.s, paddingVertical: space.m},
}));
