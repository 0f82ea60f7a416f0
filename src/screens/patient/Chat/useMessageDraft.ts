import {useState} from 'react';
import {useDevice} from '#common/client/identity';
import {chatRoutes} from '#common/contract/chat';
import {queueMessage} from '#common/data/patient/chatOutbox';
import {rememberPerson} from '#common/data/patient/people';
import {useKeepDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useFields, type Fields} from '#common/data/useFields';

interface Values {
  patientName: string;
  body: string;
}

interface MessageDraft {
  fields: Fields<Values, Values>;
  asksName: boolean;
  changeName: () => void;
  sends: number;
  send: () => void;
}

/** The message that is being written. It is kept as a draft until it goes into the outbox. */
export function useMessageDraft(): MessageDraft {
  const {code} = usePractice();
  const typedName = useDevice(device => device.typedName);
  const draft = useSavedDraft<Values>('chat');
  const fields = useFields(chatRoutes.send.body, draft ?? {patientName: typedName, body: ''});
  useKeepDraft('chat', fields.values.body ? fields.values : null, typed => fields.set(typed ?? {body: ''}));
  const [asksName, setAsksName] = useState(!typedName || fields.values.patientName !== typedName);
  const [sends, setSends] = useState(0);

  async function send(): Promise<void> {
    const message = fields.check();
    if (!message) return;
    fields.set({patientName: message.patientName, body: ''});
    rememberPerson(message.patientName);
    setAsksName(false);
    setSends(sends + 1);
    await queueMessage(code, message);
  }

  return {fields, asksName, changeName: () => setAsksName(true), sends, send: () => void send()};
}
