import type {ReactElement} from 'react';
import {kindRoutes, type Kind} from '#common/contract/kinds';
import {queueRoutes, type Queue} from '#common/contract/queues';
import {useView} from '#common/data/useView';
import {KIND_LIMITS, onlineQueueIds} from '#common/domain/booking/kinds';
import {STARTER_KEYS} from '#common/domain/booking/starterKinds';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {LoadedList} from '#components/screen/LoadedList';
import {HeaderButton} from '#components/staff/HeaderButton';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {StaffScreen} from '../shared/StaffScreen';
import {KindDialog} from './KindDialog';
import {KindRow} from './KindRow';
import {StarterDialog} from './StarterDialog';

/** Once patients are asked for a kind, a doctor who has none can no longer be booked online. */
function OnlineGaps({kinds, queues}: {kinds: Kind[]; queues: Queue[]}): ReactElement | null {
  const t = useStaffWords();
  const online = kinds.flatMap(kind => onlineQueueIds(kind, queues));
  if (kinds.length === 0) return null;
  if (online.length === 0) return <Notice silent text={t('kinds.noneOnline')} />;
  const names = queues.filter(({id, access}) => access !== 'internal' && !online.includes(id)).map(({name}) => name);
  return names.length > 0 ? (
    <Notice silent tone="warning" text={t('kinds.leftOut', {names: names.join(', ')})} />
  ) : null;
}

export default function Kinds(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', kindRoutes.list, {});
  const queueView = useView('staff', queueRoutes.list, {});
  const {subject: dialog, open, close} = useDialog<{id?: string; starters?: true}>();
  const kinds = view.data?.items ?? [];
  const queues = queueView.data?.items;
  const missing = STARTER_KEYS.filter(key => kinds.every(({starter}) => starter !== key));

  const add = (
    <HeaderButton
      icon="plus"
      label={t('kinds.add')}
      disabledReason={kinds.length >= KIND_LIMITS.kinds && t('kinds.problems.kind_limit', {limit: KIND_LIMITS.kinds})}
      onPress={() => open({})}
    />
  );
  const starters = (variant: 'primary' | 'quiet'): ReactElement => (
    <Button variant={variant} label={t('kinds.starters.open')} onPress={() => open({starters: true})} />
  );
  return (
    <StaffScreen title={t('shell.pages.Kinds')} subtitle={t('kinds.intro')} actions={add}>
      <Loaded view={queueView}>
        {({items}) => (
          <>
            <OnlineGaps kinds={kinds} queues={items} />
            <LoadedList
              view={view}
              label={t('shell.pages.Kinds')}
              empty={
                <Empty
                  framed
                  icon="tag"
                  title={t('kinds.none')}
                  hint={t('kinds.noneHint')}
                  action={starters('primary')}
                />
              }
            >
              {kind => <KindRow key={kind.id} kind={kind} queues={items} onEdit={() => open({id: kind.id})} />}
            </LoadedList>
            {kinds.length > 0 && missing.length > 0 && <Row>{starters('quiet')}</Row>}
          </>
        )}
      </Loaded>
      {queues && dialog?.starters && <StarterDialog {...{missing, queues}} onClose={close} />}
      {queues && dialog && !dialog.starters && <KindDialog id={dialog.id} {...{kinds, queues}} onClose={close} />}
    </StaffScreen>
  );
}
