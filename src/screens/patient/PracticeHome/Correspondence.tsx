import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useLocalRecords} from '#common/data/patient/localRecords';
import {useOwnPrescriptions} from '#common/data/patient/ownPrescriptions';
import {useOwnSubmissions} from '#common/data/patient/ownSubmissions';
import {usePractice} from '#common/data/practice';
import type {RequestKind} from '#common/domain/requests/expiry';
import type {RootNavigation} from '#common/routes';
import {ChatNotice} from '../shared/ChatNotice';
import {Receipts} from '../shared/Receipts';

const SCREEN_OF = {message: 'Chat', prescription: 'Prescription', form: 'Forms'} as const;

/** What has become of the patient's messages and requests. It follows them, so that receipts hold the last status. */
export function Correspondence(): ReactElement {
  const {code} = usePractice();
  const {navigate} = useNavigation<RootNavigation>();
  const receipts = useLocalRecords(kept => kept.receipts);
  const codeIfSent = (kind: RequestKind): string | null =>
    receipts.some(sent => sent.code === code && sent.kind === kind) ? code : null;
  useOwnPrescriptions(codeIfSent('prescription'));
  useOwnSubmissions(codeIfSent('form'));
  return (
    <>
      <ChatNotice />
      <Receipts onSendAgain={kind => navigate(SCREEN_OF[kind], {code})} />
    </>
  );
}
