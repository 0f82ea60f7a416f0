import type {ReactElement} from 'react';
import {useOwnRequests} from '#common/data/patient/ownRequests';
import {usePractice} from '#common/data/practice';
import {EndedRequest, needsSendingAgain} from '../shared/requests/EndedRequest';
import {LiveRequest} from '../shared/requests/LiveRequest';
import {LostMessages} from '../shared/requests/LostMessages';

/** What the patient sent that has not reached anyone: it is still held, or it expired first. */
export default function Unfinished(): ReactElement {
  const {view, ended} = useOwnRequests(usePractice().code);
  return (
    <>
      {view.data?.items
        .filter(({held}) => held)
        .map(request => (
          <LiveRequest key={request.id} request={request} />
        ))}
      {ended
        .filter(copy => needsSendingAgain(copy) && !copy.dismissed)
        .map(copy => (
          <EndedRequest key={copy.id} asNotice copies={[copy]} />
        ))}
      <LostMessages />
    </>
  );
}
