import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {StaffBooking} from '#common/contract/bookings';
import type {Board} from '#common/contract/desk';
import {useChatCounts, useRequestCounts} from '#common/data/staff/deskInbox';
import {useStaffWords, useWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {useLayout} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {TAB_ICONS} from '../shared/places';
import {openDialog, useDesk} from './deskState';
import {closeDay} from './queueActions';
import {undoLast} from './steps';
import {useStepExpiry} from './useStepExpiry';

interface Props {
  /** The search field, or the button that shows it. */
  search: ReactNode;
  board: Board;
  bookings: readonly StaffBooking[];
  offline: boolean;
  onPrint: () => void;
}

export function Toolbar({search, board, bookings, offline, onPrint}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const wide = useLayout() === 'wide';
  const navigation = useNavigation<StaffTabProps<'Board'>['navigation']>();
  const expiring = {requests: useRequestCounts().expiring, chats: useChatCounts().expiring};
  useStepExpiry(board.day);
  const last = useDesk(({steps}) => steps.at(-1));
  const undoLabel = last ? t('board.undoNamed', {text: last.text}) : t('board.undo');
  const undo = {icon: 'corner-up-left', disabled: offline || !last, onPress: undoLast} as const;
  const broadcast = {
    label: t('board.broadcast.open'),
    icon: 'message-square',
    onPress: () => openDialog({kind: 'broadcast'}),
  } as const;
  const help = {label: t('board.help.title'), icon: 'help-circle', onPress: () => openDialog({kind: 'help'})} as const;
  return (
    <>
      {search}
      {wide ? (
        <>
          <Button variant="secondary" label={t('board.undo')} aria-label={undoLabel} {...undo} />
          <Button variant="secondary" disabled={offline} {...broadcast} />
          <IconButton {...help} />
        </>
      ) : (
        <IconButton label={undoLabel} color="brand" {...undo} />
      )}
      <Menu
        label={t('board.menu')}
        items={[
          !wide && {
            label: t('shell.tabs.MyRoom'),
            icon: TAB_ICONS.MyRoom,
            onPress: () => navigation.navigate('MyRoom'),
          },
          !wide && !offline && broadcast,
          {label: t('board.finished.title'), icon: 'check-square', onPress: () => openDialog({kind: 'finished'})},
          {label: words('common.print'), icon: 'printer', onPress: onPrint},
          !wide && help,
          !offline && {
            label: t('board.closeDay.label'),
            icon: 'moon',
            divided: true,
            destructive: true,
            onPress: () => closeDay(board.queues, bookings, expiring),
          },
        ]}
      />
    </>
  );
}
