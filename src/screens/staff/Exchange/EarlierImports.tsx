import type {ReactElement} from 'react';
import {importRoutes, type Import} from '#common/contract/imports';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {ProgressBar} from '#components/ui/ProgressBar';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {useCount} from './useCount';

export function Progress({of: {state, total, added, removed, kept}}: {of: Import}): ReactElement {
  const t = useStaffWords();
  const counted = useCount();
  const [done, all] = state === 'running' ? [added, total] : [removed + kept, added];
  const label = t(state === 'running' ? 'exchange.importing' : 'exchange.takingBack', {
    done: counted(done).number,
    total: counted(all).number,
  });
  return (
    <Stack gap="xs">
      <Text variant="small">{label}</Text>
      <ProgressBar label={label} done={done} total={all} />
    </Stack>
  );
}

function ImportRow({one}: {one: Import}): ReactElement {
  const t = useStaffWords();
  const counted = useCount();
  const {dayAndTime} = useTimes();
  const offline = useOffline();
  const takingBack = useAction('staff', importRoutes.takeBack);
  const {id, state, added, kept, removed} = one;
  const when = dayAndTime(one.createdAt);

  async function takeBack(): Promise<void> {
    const isSure = await confirm({
      title: t('exchange.takeBack.question'),
      body: t('exchange.takeBack.body'),
      confirmLabel: t('exchange.takeBack.action'),
      destructive: true,
    });
    if (isSure) await takingBack.run({params: {id}});
  }

  return (
    <ListRow
      title={t('exchange.appointments', counted(added))}
      detail={`${when} · ${one.format.toUpperCase()}`}
      actions={
        state !== 'taken_back' && (
          <Button
            small
            variant="secondary"
            icon="rotate-ccw"
            label={t('exchange.takeBack.action')}
            aria-label={`${t('exchange.takeBack.action')}: ${when}`}
            busy={takingBack.busy}
            disabled={Boolean(offline)}
            onPress={takeBack}
          />
        )
      }
    >
      {(state === 'running' || state === 'taking_back') && <Progress of={one} />}
      {state === 'interrupted' && <Status plain tone="warning" label={t('exchange.interrupted')} />}
      {state === 'taken_back' && (
        <Status plain icon="rotate-ccw" label={t('exchange.takeBack.done', counted(removed))} />
      )}
      {state === 'taken_back' && kept > 0 && <Text variant="small">{t('exchange.takeBack.kept', counted(kept))}</Text>}
    </ListRow>
  );
}

export function EarlierImports({imports}: {imports: Import[]}): ReactElement {
  const t = useStaffWords();
  return (
    <Section title={t('exchange.earlier')}>
      <List label={t('exchange.earlier')}>
        {imports.map(one => (
          <ImportRow key={one.id} one={one} />
        ))}
      </List>
    </Section>
  );
}
