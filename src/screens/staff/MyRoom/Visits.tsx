import type {ReactElement} from 'react';
import {myRoomRoutes, type MyRoom} from '#common/contract/myRoom';
import type {Queue} from '#common/contract/queues';
import type {Room} from '#common/contract/rooms';
import type {BoardTicket} from '#common/contract/tickets';
import {useOffline} from '#common/data/useOffline';
import {useView} from '#common/data/useView';
import {isStation} from '#common/domain/booking/starterKinds';
import {useStaffWords} from '#common/i18n';
import {ThemeProvider} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {StaffScreen} from '../shared/StaffScreen';
import {nameOf} from '../shared/ticketTexts';
import {Patient} from './Patient';
import {useVisitActions} from './useVisitActions';

interface Props {
  queue: Queue;
  queues: readonly Queue[];
  room?: Room;
  onChangeRoom: () => void;
}

/** The queues that get a button of their own; any other is in the menu. */
const MOST_STATIONS = 2;

function Heading({children}: {children: string}): ReactElement {
  return (
    <Text level={2} variant="label" color="quiet">
      {children}
    </Text>
  );
}

export function Visits({queue, queues, room, onChangeRoom}: Props): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const view = useView('staff', myRoomRoutes.view, {params: {id: queue.id}, query: room ? {roomId: room.id} : {}});
  const {last, ...actions} = useVisitActions(queue.id, room?.id);
  const disabled = Boolean(offline);

  function stepsFor(ticket: BoardTicket): ReactElement {
    const others = queues.filter(({id}) => id !== ticket.queueId);
    const stations = others.filter(other => isStation(other) || others.length <= MOST_STATIONS);
    const inView = stations.slice(0, MOST_STATIONS);
    const sendOn = (to: Queue): {label: string; onPress: () => void} => ({
      label: t('myRoom.thenBack', {queue: to.name}),
      onPress: () => void actions.sendOn(ticket, to),
    });
    const called = ticket.state === 'called';
    return (
      <Row wrap>
        {inView.map(to => (
          <Button key={to.id} variant="secondary" icon="repeat" disabled={disabled} {...sendOn(to)} />
        ))}
        <Menu
          label={t('myRoom.more')}
          text={inView.length === 0 ? t('myRoom.more') : undefined}
          variant="quiet"
          disabled={disabled}
          items={[
            {label: t('myRoom.onlyDone'), icon: 'check', onPress: () => actions.end(ticket, 'done')},
            called && {label: t('board.do.in_room'), icon: 'log-in', onPress: () => actions.admit(ticket)},
            called && {label: t('board.do.callAgain'), icon: 'bell', onPress: () => actions.callAgain(ticket)},
            called && {label: t('board.do.no_show'), icon: 'user-x', onPress: () => actions.end(ticket, 'no_show')},
            ...others
              .filter(to => !inView.includes(to))
              .map((to, index) => ({...sendOn(to), icon: 'repeat' as const, divided: index === 0})),
          ]}
        />
      </Row>
    );
  }

  const patients = ({present, next, waiting, away}: MyRoom): ReactElement => (
    <Stack gap="m">
      <Card tinted role="region" aria-label={t('myRoom.present')}>
        <Heading>{t('myRoom.present')}</Heading>
        {present ? <Patient large ticket={present} /> : <Text variant="heading">{t('myRoom.free')}</Text>}
        {present && stepsFor(present)}
      </Card>
      <Card role="region" aria-label={t('myRoom.next')}>
        <Row wrap justify="space-between">
          <Heading>{t('myRoom.next')}</Heading>
          {waiting > 0 && <Text color="quiet">{t('board.waitingCount', {count: waiting})}</Text>}
        </Row>
        {next ? <Patient ticket={next} /> : <Text>{t('board.empty')}</Text>}
      </Card>
      {away.length > 0 && (
        <Card gap="s" role="region" aria-label={t('myRoom.away')}>
          <Heading>{t('myRoom.away')}</Heading>
          {away.map(ticket => (
            <Row key={ticket.id} wrap justify="space-between">
              <Text bold>{nameOf(ticket)}</Text>
              <Text color="quiet">{queues.find(({id}) => id === ticket.queueId)?.name}</Text>
            </Row>
          ))}
        </Card>
      )}
      {last && (
        <Row justify="space-between" role="status" aria-live="polite">
          <Text color="quiet" style={{flex: 1}}>
            {last.text}
          </Text>
          {last.undoId && (
            <Button variant="quiet" label={t('board.undo')} disabled={disabled} onPress={() => actions.undo(last)} />
          )}
        </Row>
      )}
    </Stack>
  );

  // At the bottom, so that it stays under the pointer whatever the cards hold, and as large as a patient's buttons.
  const mainButton = ({present, next}: MyRoom): ReactElement => (
    <ThemeProvider density="patient">
      <Button
        label={t(!present ? 'board.callNext' : next ? 'myRoom.doneAndNext' : 'board.do.done')}
        busy={actions.busy}
        disabledReason={offline?.reason ?? (!present && !next && t('board.nobodyWaits'))}
        onPress={() => actions.next(present)}
      />
    </ThemeProvider>
  );

  return (
    <StaffScreen
      title={t('shell.tabs.MyRoom')}
      subtitle={[...new Set([room?.name, queue.name])].filter(Boolean).join(' · ')}
      actions={<IconButton icon="edit-2" label={t('myRoom.change')} onPress={onChangeRoom} />}
      footer={view.data && mainButton(view.data)}
    >
      <Loaded view={view}>{patients}</Loaded>
    </StaffScreen>
  );
}
