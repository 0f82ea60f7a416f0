import type {ReactElement} from 'react';
import type {OwnRequests as Own} from '#common/data/patient/ownRequests';
import type {InboxKind} from '#common/domain/requests/kinds';
import {EndedRequest} from './EndedRequest';
import {LiveRequest} from './LiveRequest';

/** A card for each, newest first: of one kind, or of all. */
export function requestCards({view, ended}: Own, kind?: InboxKind): ReactElement[] {
  const isWanted = (one: {kind: string}): boolean => (kind ?? one.kind) === one.kind;
  return [
    ...ended.filter(isWanted).map(copy => <EndedRequest key={copy.id} copies={[copy]} />),
    ...(view.data?.items ?? []).filter(isWanted).map(request => <LiveRequest key={request.id} request={request} />),
  ].reverse();
}
