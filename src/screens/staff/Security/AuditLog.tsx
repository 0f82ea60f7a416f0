import {useState, type ReactElement} from 'react';
import {AUDIT_DAYS, auditRoutes} from '#common/contract/audit';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {Button} from '#components/ui/Button';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {describeEntry} from './auditWords';

export function AuditLog(): ReactElement {
  const t = useStaffWords();
  const {moment} = useTimes();
  const [pages, setPages] = useState<string[]>([]);
  const view = useView('staff', auditRoutes.list, {query: {before: pages.at(-1)}});
  const older = view.data?.older;
  const title = t('security.log.title');
  return (
    <Section title={title} hint={t('security.log.hint', {days: AUDIT_DAYS})}>
      <LoadedList view={view} label={title} empty={<Empty framed icon="list" title={t('security.log.empty')} />}>
        {entry => (
          <ListRow
            key={entry.id}
            title={describeEntry(t, entry)}
            detail={`${moment(entry.at).format('lll')} · ${entry.actor ?? t('security.log.operator')}`}
          />
        )}
      </LoadedList>
      <Row wrap>
        {pages.length > 0 && (
          <Button
            variant="secondary"
            repeats
            label={t('security.log.newer')}
            onPress={() => setPages(pages.slice(0, -1))}
          />
        )}
        {older ? (
          <Button
            variant="secondary"
            repeats
            label={t('security.log.older')}
            onPress={() => setPages([...pages, older])}
          />
        ) : null}
      </Row>
    </Section>
  );
}
