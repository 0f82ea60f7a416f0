import type {ReactElement} from 'react';
import type {CalendarSlot} from '#common/contract/slots';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {makeStyles, useTheme, type Tone} from '#common/theme';
import {Icon, type IconName} from '#components/ui/Icon';
import {memoRow} from '#components/ui/memoRow';
import {Text} from '#components/ui/Text';
import {Touchable, type TouchableProps} from '#components/ui/Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  slot: CalendarSlot;
  /** For a screen reader, which cannot see the column. */
  place: string;
  /** It is over, or on a closed day. */
  dimmed: boolean;
  /** Without the word "Free". */
  compact?: boolean;
}

type Look = 'free' | 'booked' | 'checked_in' | 'cancelled';

const LOOKS: Record<Exclude<Look, 'free'>, {tone: Tone; icon: IconName}> = {
  booked: {tone: 'info', icon: 'user'},
  checked_in: {tone: 'success', icon: 'check-circle'},
  cancelled: {tone: 'neutral', icon: 'slash'},
};

export const SlotTile = memoRow(function SlotTile({slot, place, dimmed, compact, style, ...rest}: Props): ReactElement {
  const t = useStaffWords();
  const {colors} = useTheme();
  const styles = useStyles();
  const time = useTimes().time(slot.start);
  const look: Look = slot.booking?.state ?? slot.state;
  const filled = look === 'free' ? undefined : LOOKS[look];
  const state = t(`appointments.states.${look}`);
  const ground = filled && {backgroundColor: colors[filled.tone].tint, borderColor: colors[filled.tone].line};
  return (
    <Touchable
      aria-label={[`${time} ${slot.booking?.name ?? state}`, slot.booking && state, place].filter(Boolean).join(', ')}
      style={[styles.tile, ground, !filled && dimmed && styles.dimmed, style]}
      {...rest}
    >
      <Text
        variant="small"
        bold={look !== 'cancelled' && !dimmed}
        color={dimmed || look === 'cancelled' ? 'quiet' : 'text'}
        style={[styles.time, look === 'cancelled' && styles.struck]}
      >
        {/* The space keeps time and name apart for voice control. */}
        {filled || !compact ? `${time} ` : time}
      </Text>
      {(filled || !compact) && (
        <Text variant="small" numberOfLines={1} color={slot.booking ? 'text' : 'quiet'} style={styles.words}>
          {slot.booking?.name ?? (dimmed && !filled ? '' : state)}
        </Text>
      )}
      {filled && <Icon name={filled.icon} color={filled.tone} size={13} />}
    </Touchable>
  );
});

const useStyles = makeStyles(({colors, size, space}) => ({
  tile: {
    minHeight: size.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  dimmed: {borderStyle: 'dashed', backgroundColor: 'transparent'},
  time: {flexShrink: 0},
  struck: {textDecorationLine: 'line-through'},
  words: {flex: 1},
}));
