import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {BoardTicket} from '#common/contract/tickets';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {TicketRow, type RowWidth} from '#components/board/TicketRow';
import {Button} from '#components/ui/Button';
import {Icon} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {usePending} from './deskState';
import {ROW_EVENTS} from './rowEvents';
import {backToWaiting, callAgain, markAs, nameOf} from './ticketActions';

interface Props {
  ticket: BoardTicket;
  width: RowWidth;
  offline: boolean;
}

/** Someone who was called or has gone in, with the next steps one click away. */
export const CalledCard = memo(function CalledCard({ticket, width, offline}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const pending = usePending([ticket]).length > 0;
  const called = ticket.state === 'called';
  const room = ticket.roomName ?? t('board.reception');
  const actions = {
    in_room: {icon: 'log-in', run: () => markAs(ticket, 'in_room')},
    done: {icon: 'check', run: () => markAs(ticket, 'done')},
    callAgain: {icon: 'bell', run: () => callAgain(ticket)},
    no_show: {icon: 'user-x', run: () => markAs(ticket, 'no_show')},
    seen: {icon: 'check', run: () => markAs(ticket, 'done')},
    backToWaiting: {icon: 'rotate-ccw', run: () => backToWaiting(ticket)},
  } as const;
  const offered = ticket.overtaken
    ? (['seen', 'backToWaiting', 'no_show'] as const)
    : called
      ? (['in_room', 'done', 'callAgain', 'no_show'] as const)
      : (['done'] as const);
  const inWords = ticket.overtaken ? offered.length : width === 'narrow' ? 1 : 2;
  const inLine = width === 'wide' && !ticket.overtaken;

  return (
    <View
      role="group"
      aria-label={nameOf(ticket)}
      style={[
        styles.card,
        inLine && styles.inLine,
        called && styles.called,
        (ticket.unanswered || ticket.overtaken) && styles.warned,
      ]}
    >
      <View style={inLine && styles.fill}>
        <TicketRow ticket={ticket} events={ROW_EVENTS} width={inLine ? 'medium' : width} pending={pending} tabStop />
      </View>
      {ticket.overtaken && (
        <Text variant="small" bold color="warning" style={styles.question}>
          {t('board.overtaken', {room})}
        </Text>
      )}
      <Row wrap gap="xs" justify="space-between" style={[styles.below, inLine && styles.beside]}>
        {!ticket.overtaken && (
          <Row gap="xs" style={styles.room}>
            <Icon name={called ? 'arrow-right' : 'user'} size={13} />
            <Text bold numberOfLines={1}>
              {room}
            </Text>
          </Row>
        )}
        <Row wrap gap={width === 'narrow' && !ticket.overtaken ? 'none' : 'xs'}>
          {offered.map((name, index) => {
            const label = t(`board.do.${name}`);
            const common = {small: true, disabled: offline, onPress: actions[name].run};
            return index < inWords ? (
              <Button key={name} variant="secondary" label={label} {...common} />
            ) : (
              <IconButton key={name} icon={actions[name].icon} label={label} color="text" {...common} />
            );
          })}
        </Row>
      </Row>
    </View>
  );
});

const useStyles = makeStyles(({colors, space, radius}) => ({
  card: {
    marginBottom: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  called: {borderColor: colors.success.line, backgroundColor: colors.success.tint},
  warned: {borderColor: colors.warning.line, backgroundColor: colors.warning.tint},
  inLine: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  question: {paddingHorizontal: space.s, paddingBottom: space.xs},
  below: {paddingHorizontal: space.xs, paddingBottom: space.xs},
  beside: {width: '60%', paddingVertical: space.xs, paddingRight: space.s},
  room: {paddingLeft: space.xs},
}));
