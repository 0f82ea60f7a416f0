import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '#common/theme';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Note} from './Note';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A Status, Badge or time: nothing that can be pressed. */
  trailing?: ReactNode;
  /** Buttons, kept outside the part that `onPress` belongs to. */
  actions?: ReactNode;
  onPress?: () => void;
  /** More lines under the detail. */
  children?: ReactNode;
}

export function ListRow({title, detail, icon, leading, trailing, actions, onPress, children}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} />)}
      <Row grow wrap justify="space-between" gap="xs">
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {detail ? <Note>{detail}</Note> : null}
          {children}
        </View>
        {trailing}
      </Row>
      {onPress && !actions && <Icon name="chevron-right" color="quiet" />}
    </>
  );
  return (
    <Row wrap gap="none" justify="flex-end">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions ? (
        <Row wrap gap="xs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({size, space, radius}) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    minHeight: size.row - space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  actions: {padding: space.xs},
}));
