import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {BoardTicket} from '#common/contract/tickets';
import {font, makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {webProps} from '#components/ui/webProps';
import {Tags, useWording} from './Tags';
import {REACH_ICONS, wayLabel, wayOf} from './ticketTags';
import {purposeOf} from './visitPurpose';
import {Waited} from './Waited';

/** Must be the same object for every draw, or every row is drawn again. */
export interface RowEvents {
  open: (ticket: BoardTicket) => void;
  focus: (ticket: BoardTicket) => void;
  blur: () => void;
}

/** `narrow` is one of many columns, `wide` has room for a row on one line. */
export type RowWidth = 'narrow' | 'medium' | 'wide';

interface Props {
  ticket: BoardTicket;
  events: RowEvents;
  width: RowWidth;
  /** Tab stops at one row of a list; the arrow keys reach the others. */
  tabStop?: boolean;
  /** Something was pressed, and the server has not answered yet. */
  pending?: boolean;
  /** Shows where a finger can drag it. */
  grip?: boolean;
}

export const GRIP_WIDTH = 36;
export const USUAL_HEIGHT: Record<RowWidth, number> = {narrow: 41, medium: 46, wide: 36};

export const rowId = (ticketId: string): string => `ticket-${ticketId}`;

export const TicketRow = memo(function TicketRow({ticket, events, width, tabStop, pending, grip}: Props): ReactElement {
  const {t, time, language} = useWording();
  const styles = useStyles();
  const wide = width === 'wide';
  const waits = ticket.state === 'waiting';
  // How to reach someone matters only while they are away.
  const isAway = waits && ticket.presence !== 'here';
  const aside = (
    <>
      {pending ? (
        <Icon name="loader" color="quiet" size={13} />
      ) : (
        isAway && <Icon name={REACH_ICONS[wayOf(ticket)]} label={wayLabel(t, wayOf(ticket))} color="quiet" size={13} />
      )}
      {waits ? (
        <Waited ticket={ticket} />
      ) : (
        wide && (
          <Text variant="small" color="quiet" style={styles.time}>
            {time(ticket.doneAt ?? ticket.calledAt ?? ticket.createdAt)}
          </Text>
        )
      )}
    </>
  );
  const isStacked = !wide && !grip;
  const words = (
    <>
      <View style={[styles.line, wide && styles.nameInLine]}>
        <Text numberOfLines={width === 'narrow' ? 1 : undefined} style={styles.name}>
          <Text bold color="quiet" style={styles.number}>
            {`${ticket.number}\u2002`}
          </Text>
          {ticket.patientName}
        </Text>
        {!wide && aside}
      </View>
      <Tags ticket={ticket} large={width !== 'narrow'} purpose={purposeOf(ticket, language)} />
    </>
  );
  return (
    <Touchable
      id={rowId(ticket.id)}
      testID={`${ticket.state}-${ticket.number}`}
      {...webProps({dataSet: {oneLayer: true}})}
      aria-busy={pending}
      tabIndex={tabStop ? 0 : -1}
      onPress={() => events.open(ticket)}
      onFocus={() => events.focus(ticket)}
      onBlur={events.blur}
      style={[
        styles.row,
        width !== 'narrow' && styles.padded,
        isStacked && styles.stacked,
        waits && styles.ruled,
        waits && ticket.urgent && styles.urgent,
      ]}
    >
      {grip && <Icon name="menu" color="quiet" size={16} />}
      {isStacked ? words : <View style={[styles.words, wide && styles.inLine]}>{words}</View>}
      {wide && aside}
    </Touchable>
  );
});

const useStyles = makeStyles(({colors, size, space}) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: 6,
  },
  padded: {gap: space.m, paddingVertical: space.xs},
  stacked: {flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: 0},
  ruled: {borderRadius: 0, borderBottomWidth: 1, borderColor: colors.hover},
  urgent: {backgroundColor: colors.error.tint},
  words: {flex: 1},
  inLine: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {...font(14, 18, '500'), flex: 1},
  nameInLine: {width: '42%', flexShrink: 0},
  number: font(13, 18, '700'),
  time: {flexShrink: 0},
}));
