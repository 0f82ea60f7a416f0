import type {ReactElement} from 'react';
import {INBOX_PAGE, inboxRoutes} from '#common/contract/inbox';
import {useView} from '#common/data/useView';
import {searchFor} from '#common/domain/input/search';
import {KINDS, type InboxKind} from '#common/domain/requests/kinds';
import {useStaffWords, useWords} from '#common/i18n';
import {kindName} from '#components/requests/RequestStatus';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {ListRow} from '#components/ui/ListRow';
import type {OpenDialog} from './steps';

/** Open and answered alike, for the patient who phones to ask. */
export function SearchResults({typed, kind, open}: {typed: string; kind?: InboxKind; open: OpenDialog}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const view = useView('staff', inboxRoutes.names, {}, {memoryOnly: true});
  const matches = searchFor(typed);
  const items = view.data?.items.filter(one => (kind ?? one.kind) === one.kind && matches(one.patientName));
  return (
    <LoadedList
      view={{...view, data: items && {items: items.slice(0, INBOX_PAGE)}}}
      label={t('inbox.search')}
      empty={<Empty framed icon="search" title={t('inbox.nobodyFound')} />}
    >
      {found => (
        <ListRow
          key={found.id}
          icon={KINDS[found.kind].icon}
          title={found.patientName}
          detail={kindName(words, found.kind)}
          onPress={() => open({name: 'detail', id: found.id})}
        />
      )}
    </LoadedList>
  );
}
