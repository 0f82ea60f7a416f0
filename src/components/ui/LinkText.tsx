import type {ReactElement} from 'react';
import {Linking, Platform} from 'react-native';
import {makeStyles} from '#common/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {webProps} from './webProps';

interface Props {
  label: string;
  /** An address outside the app: `https:`, `tel:` or `mailto:`. */
  href?: string;
  onPress?: () => void;
  icon?: IconName;
  small?: boolean;
  /** Bold instead of underlined, where its place already shows that it can be pressed. */
  plain?: boolean;
}

/** A link on a line of its own, large enough for a thumb. */
export function LinkText({label, href, onPress, icon, small, plain}: Props): ReactElement {
  const styles = useStyles();
  const follow = (): void => {
    onPress?.();
    // A tablet without a dialler refuses `tel:`; the number is on the screen to be read.
    if (href && Platform.OS !== 'web') Linking.openURL(href).catch(() => undefined);
  };
  const hrefAttrs = href?.startsWith('http') ? {target: '_blank', rel: 'noreferrer'} : undefined;
  return (
    <Touchable role="link" onPress={follow} style={styles.link} {...webProps({href, hrefAttrs})}>
      {icon && <Icon name={icon} color="brand" size={small ? 16 : undefined} />}
      <Text variant={small ? 'small' : 'body'} color="brand" bold={plain} style={!plain && styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({size, space, radius}) => ({
  link: {
    minHeight: size.small,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  label: {textDecorationLine: 'underline'},
}));
