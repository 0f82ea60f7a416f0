import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {draftOf, saveDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import type {RootNavigation} from '#common/routes';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';
import AbsenceNotices from '../shared/AbsenceNotices';
import {useDelivery} from '../shared/useDelivery';

/** Chat is never held, so while nobody is there it offers a callback request, which is. What was typed goes along. */
export function OutOfHours({typed}: {typed: {patientName: string; body: string}}): ReactElement | null {
  const t = useWords();
  const practice = usePractice();
  const {code} = practice;
  const {navigate} = useNavigation<RootNavigation>();
  const delivery = useDelivery();
  if (!delivery || (delivery.atWork && delivery.mode === 'now')) return null;

  async function askForCallback(): Promise<void> {
    const values = {patientName: typed.patientName, text: typed.body};
    if (typed.body && !draftOf(code, 'callback')) await saveDraft(practice, 'callback', {values});
    navigate('NewRequest', {code, kind: 'callback'});
  }

  const {atWork, mode, closedText} = delivery;
  return (
    <>
      <Notice
        silent
        icon="moon"
        title={atWork ? t('delivery.closingSoon') : closedText}
        text={t('delivery.chatMayExpire')}
      >
        {practice.requestKinds.includes('callback') && mode !== 'closed' && (
          <NoticeButtons>
            <Button
              small
              icon="phone-incoming"
              label={t('delivery.callbackInstead')}
              onPress={() => void askForCallback()}
            />
          </NoticeButtons>
        )}
      </Notice>
      {mode === 'closed' && <AbsenceNotices />}
    </>
  );
}
