import type {ReactElement} from 'react';
import {View} from 'react-native';
import {deskRoutes} from '#common/contract/desk';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {space} from '#common/theme';
import {TicketRow, type RowWidth} from '#components/board/TicketRow';
import {Loaded} from '#components/screen/Loaded';
import {Text} from '#components/ui/Text';
import {ticketsFound} from './found';
import {ROW_EVENTS} from './rowEvents';

const OPEN_ONLY = {...ROW_EVENTS, focus: () => {}};

/** Today's ended tickets. Any of them can be opened and put back. */
export function Finished({search = '', width}: {search?: string; width: RowWidth}): ReactElement {
  const t = useStaffWords();
  return (
    <Loaded view={useView('staff', deskRoutes.finished, {})}>
      {({items}) => (
        <View>
          {ticketsFound(items, search).map(ticket => (
            <TicketRow key={ticket.id} ticket={ticket} events={OPEN_ONLY} width={width} tabStop />
          ))}
          {items.length === 0 && (
            <Text color="quiet" style={{padding: space.s}}>
              {t('board.finished.none')}
            </Text>
          )}
        </View>
      )}
    </Loaded>
  );
}
