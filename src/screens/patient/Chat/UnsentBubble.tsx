import type {ReactElement} from 'react';
import {ApiProblem} from '#common/client/ApiProblem';
import {confirmDelete} from '#common/confirmDelete';
import {deleteUnsent, sendAfterAll} from '#common/data/patient/chatOutbox';
import type {UnsentMessage} from '#common/data/patient/localRecords';
import {problemText} from '#common/data/problemText';
import {useOffline} from '#common/data/useOffline';
import {useNow, useTimes} from '#common/data/useTimes';
import {isStale} from '#common/domain/requests/expiry';
import {SECOND} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {Bubble} from '#components/chat/Bubble';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {PhoneInstead} from '../shared/PhoneInstead';

/** A message in the outbox: waiting for the network, or for the patient's word. */
export function UnsentBubble({message}: {message: UnsentMessage}): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  const offline = useOffline();
  const stale = isStale(message.wantedAt, useNow(2 * SECOND));
  const {id, body, refusal, writtenAt} = message;
  const question = refusal ? problemText(new ApiProblem(400, {code: refusal})) : stale && t('chat.stale');

  async function remove(): Promise<void> {
    if (await confirmDelete(t('chat.deleteUnsent'), body)) await deleteUnsent(id);
  }

  const state = question ? t('chat.notSent') : offline ? t('chat.waiting') : t('common.sending');
  return (
    <Bubble
      own
      author={t('chat.you')}
      text={body}
      note={`${time(writtenAt)} · ${state}`}
      icon={refusal ? 'alert-circle' : 'clock'}
    >
      {question ? (
        <Stack gap="s">
          <Text role="alert" variant="small" bold>
            {question}
          </Text>
          <PhoneInstead refusal={refusal} />
          <Row wrap>
            <Button small label={t(refusal ? 'common.retry' : 'chat.sendNow')} onPress={() => void sendAfterAll(id)} />
            <Button small variant="secondary" label={t('common.delete')} onPress={remove} />
          </Row>
        </Stack>
      ) : null}
    </Bubble>
  );
}
