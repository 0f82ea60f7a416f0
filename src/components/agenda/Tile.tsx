import type {ReactElement} from 'react';
import {Text, View, type DimensionValue} from 'react-native';
import {font, makeStyles} from '#common/theme';
import {Icon, type IconName} from '#components/ui/Icon';
import {memoRow} from '#components/ui/memoRow';
import {Touchable} from '#components/ui/Touchable';
import {webProps, type KeyEvent} from '#components/ui/webProps';

export interface TileProps {
  id: string;
  label: string;
  time: string;
  title: string;
  detail?: string;
  icon?: IconName;
  shades: {fill: string; edge: string};
  box: {top: number; height: number; left: DimensionValue; width: DimensionValue};
  textScale: number;
  tabStop: boolean;
  /** Its lower edge can be dragged. */
  withHandle?: boolean;
  onPress: () => void;
  onKeyDown: (event: KeyEvent) => void;
  onBlur: () => void;
}

export const HANDLE_HEIGHT = 6;
const LINE = 15;

/** A booking or blocked time. The lower it is, the more of its words share a line. */
export const Tile = memoRow(function Tile(props: TileProps): ReactElement {
  const {id, label, time, title, detail, icon, shades, box, textScale, tabStop, withHandle, ...handlers} = props;
  const styles = useStyles();
  const room = (box.height - 1) / textScale;
  const lines = Math.floor((room + 2) / LINE);
  const size = room < LINE ? styles.tiny : room < 40 ? styles.normal : styles.roomy;
  return (
    <Touchable
      id={id}
      aria-label={label}
      tabIndex={tabStop ? 0 : -1}
      style={[
        styles.tile,
        lines < 3 && styles.centered,
        {...box, height: box.height - 1, backgroundColor: shades.fill, borderColor: shades.edge},
      ]}
      {...handlers}
    >
      <Text numberOfLines={1} style={[styles.text, size]}>
        {icon && <Icon name={icon} size={Math.min(11, room)} />}
        {icon ? ` ${time}` : time}
        <Text style={styles.title}>{title}</Text>
        {/* The space keeps the two lines apart for voice control. */}
        {lines < 2 && detail ? ` · ${detail}` : ' '}
      </Text>
      {lines >= 2 && detail ? (
        <Text numberOfLines={1} style={[styles.text, size]}>
          {detail}
        </Text>
      ) : null}
      {withHandle && <View style={styles.handle} />}
    </Touchable>
  );
});

const useStyles = makeStyles(({colors, space}) => ({
  tile: {
    position: 'absolute',
    marginTop: 1,
    paddingLeft: space.xs,
    paddingRight: 2,
    borderLeftWidth: 4,
    borderRadius: 4,
    // Keeps the arrow keys from leaving it under the column titles.
    ...webProps({scrollMarginTop: 96}),
  },
  centered: {justifyContent: 'center'},
  // An Arabic name would turn the line round, and put its time last.
  text: {color: colors.text, fontVariant: ['tabular-nums'], writingDirection: 'ltr'},
  title: {fontWeight: '700'},
  normal: font(12.5, 14),
  roomy: font(13, 18),
  // Higher than the lowest tile, so that no descender is cut off.
  tiny: {...font(11, 13), flexShrink: 0},
  handle: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '30%',
    maxHeight: HANDLE_HEIGHT,
    ...webProps({cursor: 'ns-resize'}),
  },
}));
