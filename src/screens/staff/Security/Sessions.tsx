import type {ReactElement} from 'react';
import {accountRoutes, type Session} from '#common/contract/accounts';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';

function SessionRow({id, device, current, createdAt, expiresAt}: Session): ReactElement {
  const t = useStaffWords();
  const {moment} = useTimes();
  const end = useAction('staff', accountRoutes.endSession);
  const title = device ?? t('security.sessions.unknown');
  const detail = t('security.sessions.span', {
    from: moment(createdAt).format('lll'),
    until: moment(expiresAt).format('lll'),
  });
  const signOut = t('shell.signOut');

  async function ask(): Promise<void> {
    const question = {title: t('security.sessions.question'), body: `${title}\n${detail}`, confirmLabel: signOut};
    if (await confirm(question)) await end.run({params: {id}});
  }

  return (
    <ListRow
      icon={/iPhone|iOS|Android/.test(title) ? 'smartphone' : 'monitor'}
      title={title}
      detail={detail}
      actions={
        !current && (
          <Button
            small
            variant="secondary"
            label={signOut}
            aria-label={`${signOut}: ${title}`}
            onPress={ask}
            busy={end.busy}
          />
        )
      }
    >
      {current && <Status plain tone="success" label={t('security.sessions.current')} />}
    </ListRow>
  );
}

export function Sessions(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', accountRoutes.sessions, {});
  const endOthers = useAction('staff', accountRoutes.endOtherSessions);
  const title = t('security.sessions.title');

  async function ask(): Promise<void> {
    if (await confirm({title: t('security.sessions.othersQuestion'), confirmLabel: t('shell.signOut')}))
      await endOthers.run({});
  }

  return (
    <Section title={title} hint={t('security.sessions.hint')}>
      <Loaded view={view}>
        {({items}) => (
          <>
            <List label={title}>
              {items.map(session => (
                <SessionRow key={session.id} {...session} />
              ))}
            </List>
            {items.length > 2 && (
              <Row wrap>
                <Button
                  variant="secondary"
                  icon="log-out"
                  label={t('security.sessions.others')}
                  onPress={ask}
                  busy={endOthers.busy}
                />
              </Row>
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
