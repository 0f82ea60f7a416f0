import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {INBOX_FILTERS, INBOX_PAGE, inboxRoutes, type InboxFilter} from '#common/contract/inbox';
import {sumOf, useInboxSummary} from '#common/data/staff/deskInbox';
import {useView} from '#common/data/useView';
import {INBOX_KINDS, type InboxKind} from '#common/domain/requests/kinds';
import {useStaffWords, useWords} from '#common/i18n';
import {makeStyles, useLayout} from '#common/theme';
import {Segmented} from '#components/fields/Segmented';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {useDialog} from '#components/overlays/useDialog';
import {kindName} from '#components/requests/RequestStatus';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {InList} from '#components/ui/List';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import type {Viewport} from '#components/ui/useViewport';
import {VirtualRows} from '#components/ui/VirtualRows';
import {AnswerDialog} from './AnswerDialog';
import {AskDialog} from './AskDialog';
import {InboxNotices} from './InboxNotices';
import {RequestDetail} from './RequestDetail';
import {RequestRow} from './RequestRow';
import {SearchResults} from './SearchResults';
import type {InboxDialog} from './steps';
import {useInboxKeys} from './useInboxKeys';

interface Choice {
  filter: InboxFilter;
  kind: InboxKind | undefined;
  page: number;
}

const USUAL_ROW_HEIGHT = 100;

/** One list for every kind. Only the page on show is live, so a desk is sent little however much is open. */
export function InboxList({onlyKind, viewport}: {onlyKind?: InboxKind; viewport: Viewport}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const styles = useStyles();
  const wide = useLayout() === 'wide';
  const [choice, setChoice] = useState<Choice>({filter: 'open', kind: onlyKind, page: 0});
  const [search, setSearch] = useState('');
  const {filter, kind} = choice;
  const summary = useInboxSummary();
  const countOf = (one: InboxFilter): number => sumOf(summary, kind, ({counts}) => counts[one]);
  const pages = Math.max(1, Math.ceil(countOf(filter) / INBOX_PAGE));
  const page = Math.min(choice.page, pages - 1);
  const view = useView('staff', inboxRoutes.page, {query: {filter, kind, page}}, {memoryOnly: true});
  const {subject: dialog, open, close} = useDialog<InboxDialog>();
  const rows = (!search.trim() && view.data?.items) || [];
  const {elementIdOf, onFocus, soughtId} = useInboxKeys(rows, open, dialog !== undefined);

  function choose(changes: Partial<Choice>): void {
    setSearch('');
    setChoice({...choice, page: 0, ...changes});
  }

  const empty =
    filter === 'open' ? (
      <Empty framed icon="inbox" title={t('inbox.none')} hint={t('inbox.noneHint')} />
    ) : (
      <Empty framed icon="filter" title={t('inbox.noneHere')} />
    );
  const list = (
    <Card flush>
      <VirtualRows
        layered
        label={t(`inbox.filters.${filter}`)}
        ids={rows.map(({id}) => id)}
        keptIds={[soughtId]}
        usualHeight={USUAL_ROW_HEIGHT}
        viewport={viewport}
        drawRow={index =>
          rows[index] && (
            <InList index={index}>
              <RequestRow request={rows[index]} elementId={elementIdOf(rows[index].id)} {...{open, onFocus}} />
            </InList>
          )
        }
      />
    </Card>
  );
  return (
    <>
      <InboxNotices onlyKind={onlyKind} />
      <Row wrap align="flex-end">
        <View style={styles.filters}>
          <Segmented
            label={t('inbox.show')}
            hideLabel
            value={filter}
            options={INBOX_FILTERS.map(value => ({
              value,
              label: [t(`inbox.filters.${value}`), countOf(value) || ''].join(' ').trim(),
            }))}
            onChange={value => choose({filter: value})}
          />
        </View>
        {!onlyKind && (
          <View style={styles.field}>
            <Select<InboxKind | 'all'>
              label={t('inbox.kind')}
              value={kind ?? 'all'}
              options={[
                {value: 'all', label: t('inbox.allKinds')},
                ...INBOX_KINDS.map(value => ({value, label: kindName(words, value)})),
              ]}
              onChange={value => choose({kind: value === 'all' ? undefined : value})}
            />
          </View>
        )}
        <View style={styles.field}>
          <TextField label={t('inbox.search')} keypad="search" value={search} onChangeText={setSearch} />
        </View>
      </Row>
      {search.trim() ? (
        <SearchResults typed={search} kind={kind} open={open} />
      ) : (
        <Loaded view={view}>{() => (rows.length === 0 ? empty : list)}</Loaded>
      )}
      {pages > 1 && !search.trim() && (
        <Row justify="center">
          <IconButton
            icon="chevron-left"
            label={t('inbox.previous')}
            disabled={page === 0}
            onPress={() => choose({page: page - 1})}
          />
          <Note>{t('inbox.page', {page: page + 1, pages})}</Note>
          <IconButton
            icon="chevron-right"
            label={t('inbox.next')}
            disabled={page === pages - 1}
            onPress={() => choose({page: page + 1})}
          />
        </Row>
      )}
      {wide && rows.length > 0 && <Note>{t('inbox.keys')}</Note>}
      {dialog?.name === 'detail' && <RequestDetail key={dialog.id} id={dialog.id} open={open} onClose={close} />}
      {dialog?.name === 'ask' && <AskDialog opened={dialog.request} onClose={close} />}
      {(dialog?.name === 'ready' || dialog?.name === 'declined') && (
        <AnswerDialog opened={dialog.request} state={dialog.name} onClose={close} />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  filters: {flexGrow: 100, flexShrink: 1},
  field: {flexBasis: 170, flexGrow: 1, flexShrink: 1},
}));
