import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useWords} from '#common/i18n';
import {makeStyles, useLayout, useTheme} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {useFirstHeading} from '#components/ui/useFirstHeading';

export interface HeaderProps {
  /** The page's one first-level heading. Leave it out only where the content brings its own. */
  title?: string;
  subtitle?: string;
  /** In a staff screen's bar: after the title, or on a phone in a line of its own. */
  besideTitle?: ReactNode;
  onBack?: () => void;
  /** Where Back does not return to the screen before. */
  backLabel?: string;
  /** On a first screen, where Back would be. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** The whole screen turns green, and its content fills the height. */
  called?: boolean;
}

function Title({title, small}: {title?: string; small?: boolean}): ReactElement | null {
  const heading = useFirstHeading();
  return title ? (
    <Text ref={heading} level={1} variant={small ? 'heading' : 'title'}>
      {title}
    </Text>
  ) : null;
}

/** One line, in the same place on every staff screen; also above a patient's chat, which needs the room. */
export function HeaderBar({title, subtitle, besideTitle, onBack, actions}: HeaderProps): ReactElement | null {
  const t = useWords();
  const styles = useStyles();
  const forPatient = useTheme().density === 'patient';
  const onPhone = useLayout() === 'phone';
  const beside = !onPhone && besideTitle;
  if (!title && !onBack && !actions) return null;
  const below = subtitle ? (
    <Text color="quiet" variant={forPatient ? 'small' : 'body'} numberOfLines={forPatient ? 1 : undefined}>
      {subtitle}
    </Text>
  ) : null;
  return (
    <View>
      <Row wrap style={styles.bar}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="text"
            onPress={onBack}
            style={styles.backIcon}
          />
        )}
        <View style={[styles.titleInBar, Boolean(beside) && styles.titleAndMore]}>
          <Title title={title} small={forPatient} />
          {beside}
          {forPatient && below}
        </View>
        {actions ? <Row wrap>{actions}</Row> : null}
      </Row>
      {!forPatient && below}
      {onPhone && besideTitle ? <Row wrap>{besideTitle}</Row> : null}
    </View>
  );
}

/** Back in words, and the title under it. */
export function PageHeader(props: HeaderProps): ReactElement | null {
  const {title, subtitle, onBack, backLabel, leading, actions, called} = props;
  const t = useWords();
  const styles = useStyles();
  const {colors} = useTheme();
  const backColor = called ? 'onCalled' : 'brand';
  if (!title && !onBack && !actions) return null;
  return (
    <Stack gap="xs">
      {onBack || actions || leading ? (
        <Row wrap justify={onBack || leading ? 'space-between' : 'flex-end'}>
          {onBack ? (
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
          ) : (
            leading
          )}
          {actions ? (
            <Row wrap style={styles.barActions}>
              {actions}
            </Row>
          ) : null}
        </Row>
      ) : null}
      <Title title={title} />
      {subtitle ? <Text color="quiet">{subtitle}</Text> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({size, space, radius}) => ({
  bar: {minHeight: size.control, alignContent: 'center'},
  titleInBar: {flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0},
  titleAndMore: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m},
  back: {
    minHeight: size.small,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginStart: -space.s,
    paddingStart: 2,
    paddingEnd: space.m,
    borderRadius: radius.control,
  },
  barActions: {marginEnd: -space.s},
  backIcon: {marginStart: -space.s},
}));
