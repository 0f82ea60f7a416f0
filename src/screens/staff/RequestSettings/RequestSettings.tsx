import {useEffect, useRef, useState, type ReactElement} from 'react';
import {practiceRoutes} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {REQUEST_KINDS, type RequestKind} from '#common/domain/requests/kinds';
import {useStaffWords, useWords} from '#common/i18n';
import {Toggle} from '#components/fields/Toggle';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Section} from '#components/ui/Section';
import {StaffScreen} from '../shared/StaffScreen';

export default function RequestSettings(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {practice, role} = useStaff();
  // The kinds are saved as one list, so a second switch has to build on the first before the server has shown it.
  const [chosen, setChosen] = useState<RequestKind[]>();
  const unanswered = useRef(0);
  const offered = chosen ?? practice.requestKinds;
  const stored = practice.requestKinds.join();
  useEffect(() => void (unanswered.current === 0 && setChosen(undefined)), [stored]);

  async function offer(kind: RequestKind, isOn: boolean): Promise<void> {
    const requestKinds = REQUEST_KINDS.filter(other => (other === kind ? isOn : offered.includes(other)));
    setChosen(requestKinds);
    unanswered.current++;
    const {ok} = await act('staff', practiceRoutes.change, {body: {requestKinds}, shown: {requestKinds: offered}});
    if (--unanswered.current === 0 && !ok) setChosen(undefined);
  }

  return (
    <StaffScreen title={t('shell.pages.RequestSettings')}>
      <Section title={t('inbox.offered')} hint={t('inbox.offeredHint')}>
        <Card>
          {REQUEST_KINDS.map(kind => (
            <Toggle
              key={kind}
              label={words(`requests.kinds.${kind}`)}
              value={offered.includes(kind)}
              disabled={role !== 'admin'}
              onChange={isOn => void offer(kind, isOn)}
            />
          ))}
        </Card>
        {role !== 'admin' && <Note>{t('chat.adminsOnly')}</Note>}
      </Section>
    </StaffScreen>
  );
}
