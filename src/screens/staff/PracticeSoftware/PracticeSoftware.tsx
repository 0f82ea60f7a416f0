import type {ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {useStaff} from '#common/data/practice';
import {changeGdtDesk, useGdtDesk} from '#common/data/staff/gdt/desk';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {folders} from '#common/platform/folder';
import {Select} from '#components/fields/Select';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {StaffScreen} from '../shared/StaffScreen';
import {Connection} from './Connection';
import {TestExchange} from './TestExchange';
import {WhatToEnter} from './WhatToEnter';

function WithoutBooking(): ReactElement {
  const t = useStaffWords();
  const {id} = useStaff().practice;
  const {queueId} = useGdtDesk();
  const queues = useView('staff', queueRoutes.list, {}).data?.items ?? [];
  return (
    <Card>
      <Select
        label={t('gdt.setup.withoutBooking')}
        options={[
          {value: '', label: t('gdt.setup.offer')},
          ...queues.map(queue => ({value: queue.id, label: t('gdt.setup.queueAtOnce', {queue: queue.name})})),
        ]}
        value={queueId ?? ''}
        onChange={chosen => changeGdtDesk(id, {queueId: chosen || null})}
      />
    </Card>
  );
}

export default function PracticeSoftware(): ReactElement {
  const t = useStaffWords();
  return (
    <StaffScreen title={t('shell.pages.PracticeSoftware')}>
      <Text>{t('gdt.setup.intro')}</Text>
      {folders.canTakeFiles ? (
        <>
          <Connection />
          <WhatToEnter />
          <Section title={t('gdt.setup.arrival')} hint={t('gdt.setup.arrivalHint')}>
            <WithoutBooking />
          </Section>
          <TestExchange />
          <Note>{t('gdt.setup.untried')}</Note>
        </>
      ) : (
        <Notice silent icon="monitor" text={t('gdt.setup.onComputer')} />
      )}
    </StaffScreen>
  );
}
