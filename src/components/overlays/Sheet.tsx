import {use, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useWords} from '#common/i18n';
import {KeyboardAvoidingView} from '#common/platform/input/keyboard';
import {makeStyles, space, useLayout} from '#common/theme';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {useFirstHeading} from '#components/ui/useFirstHeading';
import type {ViewportProps} from '#components/ui/useViewport';
import {Layer} from './Layer';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons, the main one first. They stay in sight while the content scrolls. */
  actions?: ReactNode;
  wide?: boolean;
  /** From `useViewport`, for a long list in the content. */
  scrolling?: ViewportProps;
  children?: ReactNode;
}

interface Props extends SheetProps {
  /** Only where a slip of the thumb can lose nothing that was typed. */
  closesOutside?: boolean;
  above?: ReactNode;
}

function Title({title, onClose}: SheetProps): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const heading = useFirstHeading();
  return (
    <Row>
      <Text ref={heading} variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} style={styles.close} />
    </Row>
  );
}

/** The frame of a dialog: at the bottom of a phone, in the middle of a wide screen. */
export function Sheet({title, onClose, actions, wide, scrolling, closesOutside, above, children}: Props): ReactElement {
  const styles = useStyles();
  const onPhone = useLayout() === 'phone';
  const insets = use(SafeAreaInsetsContext);
  const placed = onPhone ? [styles.atBottom, {paddingBottom: insets?.bottom}] : {maxWidth: wide ? 760 : 480};
  return (
    <Layer label={title} onClose={onClose} onPressOutside={closesOutside ? onClose : undefined} dimmed>
      <KeyboardAvoidingView pointerEvents="box-none" style={styles.fill}>
        <View
          pointerEvents="box-none"
          style={[
            styles.fill,
            onPhone ? {justifyContent: 'flex-end', paddingTop: (insets?.top ?? 0) + space.xl} : styles.centered,
          ]}
        >
          <View style={[styles.sheet, placed]} onAccessibilityEscape={onClose}>
            <ScrollView
              {...scrolling}
              style={styles.scroller}
              contentContainerStyle={[styles.content, !onPhone && styles.roomy]}
              keyboardShouldPersistTaps="handled"
            >
              <Title title={title} onClose={onClose} />
              {children}
            </ScrollView>
            {actions ? <View style={[styles.actions, !onPhone && styles.actionsInRow]}>{actions}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Layer>
  );
}

const useStyles = makeStyles(({boxes, colors}) => ({
  fill: {flex: 1},
  centered: {alignItems: 'center', justifyContent: 'center', padding: space.xl},
  sheet: {...boxes.card, width: '100%', flexShrink: 1},
  atBottom: {borderBottomStartRadius: 0, borderBottomEndRadius: 0, borderBottomWidth: 0},
  scroller: {flexGrow: 0},
  content: {gap: space.l, padding: space.l},
  roomy: {paddingHorizontal: space.xl, paddingBottom: space.xl},
  title: {flex: 1},
  close: {marginEnd: -space.s},
  actions: {gap: space.s, padding: space.l, borderTopWidth: 1, borderColor: colors.hairline},
  actionsInRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', paddingHorizontal: space.xl},
}));
