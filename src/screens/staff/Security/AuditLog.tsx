import {useState, type ReactElement} from 'react';
import {AUDIT_DAYS, auditRoutes} from '#common/contract/audit';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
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
      <Loaded view={view}>
        {({items}) =>
          items.length === 0 ? (
            <Empty framed icon="list" title={t('security.log.empty')} />
          ) : (
            <List label={title}>
              {items.map(entry => (
                <ListRow
                  key={entry.id}
                  title={describeEntry(t, entry)}
                  detail={`${moment(entry.at).format('lll')} · ${entry.actor ?? t('security.log.operator')}`}
                />
              ))}
            </List>
          )
        }
      </Loaded>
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
