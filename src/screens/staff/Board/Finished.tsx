import type {ReactElement} from 'react';
import {deskRoutes} from '#common/contract/desk';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {space, useLayout} from '#common/theme';
import {TicketRow, USUAL_HEIGHT, type RowWidth} from '#components/board/TicketRow';
import {Dialog} from '#components/overlays/Dialog';
import {Loaded} from '#components/screen/Loaded';
import {Text} from '#components/ui/Text';
import {useViewport, type Viewport} from '#components/ui/useViewport';
import {VirtualRows} from '#components/ui/VirtualRows';
import {closeDialog} from './deskState';
import {ticketsFound} from './found';
import {ROW_EVENTS} from './rowEvents';

const OPEN_ONLY = {...ROW_EVENTS, focus: () => {}};

interface Props {
  search?: string;
  width: RowWidth;
  viewport: Viewport;
}

/** Today's ended tickets. Any of them can be opened and put back. */
export function Finished({search = '', width, viewport}: Props): ReactElement {
  const t = useStaffWords();
  return (
    <Loaded view={useView('staff', deskRoutes.finished, {})}>
      {({items}) => {
        const found = ticketsFound(items, search);
        return items.length === 0 ? (
          <Text color="quiet" style={{padding: space.s}}>
            {t('board.finished.none')}
          </Text>
        ) : (
          <VirtualRows
            ids={found.map(({id}) => id)}
            usualHeight={USUAL_HEIGHT[width]}
            viewport={viewport}
            drawRow={index =>
              found[index] && <TicketRow ticket={found[index]} events={OPEN_ONLY} width={width} tabStop />
            }
          />
        );
      }}
    </Loaded>
  );
}

export function FinishedDialog(): ReactElement {
  const t = useStaffWords();
  const {viewport, props: scrolling} = useViewport();
  return (
    <Dialog wide title={t('board.finished.title')} scrolling={scrolling} onClose={closeDialog}>
      <Finished width={useLayout() === 'wide' ? 'wide' : 'medium'} viewport={viewport} />
    </Dialog>
  );
}
