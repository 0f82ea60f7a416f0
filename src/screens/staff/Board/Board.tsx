import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect, useRef, useState, type ReactElement} from 'react';
import {View, type TextInput} from 'react-native';
import {serverNow} from '#common/client/connection';
import {useStaff} from '#common/data/practice';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {printDocument} from '#common/platform/files';
import {isFocusLost, useShortcuts} from '#common/platform/input/shortcuts';
import type {StaffTabProps} from '#common/routes';
import {space, useLayout} from '#common/theme';
import {useWording} from '#components/board/Tags';
import {TextField} from '#components/fields/TextField';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {IconButton} from '#components/ui/IconButton';
import {toastIfFailed} from '#common/toastIfFailed';
import {StaffScreen} from '../shared/StaffScreen';
import {Columns} from './Columns';
import {openDialog, useDesk} from './deskState';
import {Dialogs} from './Dialogs';
import {rowsOf, ticketsFound} from './found';
import {FoundElsewhere} from './FoundElsewhere';
import {OpenPractice} from './OpenPractice';
import {printedBoard} from './printedBoard';
import {goToRow, handleShortcut} from './shortcuts';
import {Toolbar} from './Toolbar';
import {useBoard} from './useBoard';
import {useLinkedTicket} from './useLinkedTicket';

export default function Board(props: StaffTabProps<'Board'>): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const {dayAndTime} = useTimes();
  const {practice} = useStaff();
  const wide = useLayout() === 'wide';
  const inFront = useIsFocused();
  const offline = Boolean(useOffline());
  const view = useBoard();
  useLinkedTicket(props);
  const {data: board, bookings, withHint} = view;
  const queues = board?.queues;
  const searchField = useRef<TextInput>(null);
  // Null hides the field on a phone.
  const [typed, setTyped] = useState<string | null>(null);
  const search = useDeferredValue(typed?.trim() ?? '');

  function print(): void {
    const title = `${practice.name} · ${dayAndTime(serverNow())}`;
    if (board) void toastIfFailed(printDocument(printedBoard(title, board, bookings, wording)));
  }

  function startSearch(): void {
    setTyped(typed ?? '');
    searchField.current?.focus();
  }

  function goToFound(): void {
    const found = ticketsFound(queues?.flatMap(rowsOf) ?? [], typed?.trim() ?? '');
    const [ticket] = found;
    if (!ticket) return;
    goToRow(
      queues?.find(({id}) => id === ticket.queueId),
      search,
      0,
    );
    if (found.length === 1) openDialog({kind: 'ticket', ticket});
  }

  useShortcuts(key => {
    if (inFront && key === 'Escape') setTyped(null);
    return inFront && board !== undefined && handleShortcut(key, {board, search, startSearch, print});
  });

  // A row that is called or put back is drawn anew elsewhere. The focus follows it, or stays in its queue.
  useEffect(() => {
    const {ticketId, queueId} = useDesk.getState();
    if (!ticketId || !isFocusLost()) return;
    const queue = queues?.find(({id}) => id === queueId);
    const rows = queue ? ticketsFound(rowsOf(queue), search) : [];
    goToRow(
      queue,
      search,
      rows.findIndex(({id}) => id === ticketId),
    );
  }, [queues, search]);

  const field = (
    <TextField
      ref={searchField}
      label={t('board.search')}
      hideLabel
      keypad="search"
      autoComplete="off"
      autoFocus={!wide}
      placeholder={t('board.searchHint')}
      width={wide ? 220 : undefined}
      value={typed ?? ''}
      onChangeText={setTyped}
      onSubmitEditing={goToFound}
      onKeyPress={({nativeEvent}) => {
        if (nativeEvent.key !== 'Escape') return;
        setTyped(null);
        searchField.current?.blur();
      }}
    />
  );
  const searchButton = (
    <IconButton
      icon={typed === null ? 'search' : 'x'}
      label={t(typed === null ? 'board.search' : 'board.endSearch')}
      onPress={() => setTyped(typed === null ? '' : null)}
    />
  );

  return (
    <StaffScreen
      mode="full"
      title={t('shell.tabs.Board')}
      besideTitle={<OpenPractice />}
      actions={
        board && <Toolbar search={wide ? field : searchButton} {...{board, bookings, offline}} onPrint={print} />
      }
    >
      {!wide && typed !== null && <View style={{paddingHorizontal: space.m, paddingBottom: space.s}}>{field}</View>}
      {search !== '' && <FoundElsewhere {...{search, bookings}} />}
      <Loaded view={view}>
        {loaded =>
          loaded.queues.length === 0 ? (
            <Empty icon="list" title={t('board.noQueues')} hint={t('board.noQueuesHint')} />
          ) : (
            <Columns board={loaded} {...{bookings, search, offline, withHint}} />
          )
        }
      </Loaded>
      {board && inFront && <Dialogs {...{board, bookings, offline}} />}
    </StaffScreen>
  );
}
