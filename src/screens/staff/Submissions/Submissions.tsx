import type {ReactElement} from 'react';
import {submissionRoutes, type SubmissionSummary} from '#common/contract/forms';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {LanguageTag} from '#components/chat/LanguageTag';
import {TimeLeft} from '#components/expiry/TimeLeft';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {HeaderButton} from '#components/staff/HeaderButton';
import {ListRow} from '#components/ui/ListRow';
import {PagedGroup} from '../shared/PagedGroup';
import {StaffScreen} from '../shared/StaffScreen';
import {UnansweredNotice} from '../shared/UnansweredNotice';
import {SubmissionDialog} from './SubmissionDialog';

/** Unread forms come oldest first, as they expire. */
export default function Submissions({navigation}: StaffTabProps<'Submissions'>): ReactElement {
  const t = useStaffWords();
  const {time} = useTimes();
  const view = useView('staff', submissionRoutes.inbox, {});
  const {subject: openId, open, close} = useDialog<string>();
  const shown = view.data?.items.find(({id}) => id === openId);

  const row = ({id, patientName, title, submittedAt, expiresAt, read, language}: SubmissionSummary): ReactElement => (
    <ListRow
      key={id}
      title={patientName}
      detail={`${title} · ${time(submittedAt)}`}
      trailing={<LanguageTag language={language} />}
      onPress={() => open(id)}
    >
      <TimeLeft expiresAt={expiresAt} waiting={!read} />
    </ListRow>
  );
  const toForms = (): void => navigation.navigate('Settings', {screen: 'FormList', initial: false});
  return (
    <StaffScreen
      mode="wide"
      title={t('shell.tabs.Submissions')}
      actions={<HeaderButton variant="secondary" icon="edit-2" label={t('forms.inbox.manage')} onPress={toForms} />}
    >
      <UnansweredNotice kind="form" />
      <Loaded view={view}>
        {({items}) => (
          <>
            {items.length === 0 && (
              <Empty framed icon="inbox" title={t('forms.inbox.none')} hint={t('forms.inbox.noneHint')} />
            )}
            <PagedGroup title={t('forms.inbox.unread')} items={items.filter(({read}) => !read)}>
              {row}
            </PagedGroup>
            <PagedGroup title={t('forms.inbox.read')} items={items.filter(({read}) => read).reverse()}>
              {row}
            </PagedGroup>
          </>
        )}
      </Loaded>
      {shown && <SubmissionDialog key={shown.id} summary={shown} onClose={close} />}
    </StaffScreen>
  );
}
