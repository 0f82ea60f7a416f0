import type {ReactElement} from 'react';
import {useSentCopies} from '#common/data/patient/sentCopies';
import {usePractice} from '#common/data/practice';
import {latePart} from '#screens/lateScreen';
import {ChatNotice} from '../shared/ChatNotice';

const Unfinished = latePart(() => import('./Unfinished'));

/** What has become of the patient's messages and requests. */
export function Correspondence(): ReactElement {
  const hasSent = useSentCopies(usePractice().code).length > 0;
  return (
    <>
      <ChatNotice />
      {hasSent && <Unfinished />}
    </>
  );
}
