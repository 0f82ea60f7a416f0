import type {ReactElement} from 'react';
import {reachRoutes} from '#common/contract/notifications';
import {useView} from '#common/data/useView';
import {ReachStatus} from '#components/reach/ReachStatus';

/** What became of the latest message about a ticket, booking or request. */
export function RecordReach({recordId}: {recordId: string}): ReactElement | null {
  const {data: reach} = useView('staff', reachRoutes.ofRecord, {params: {id: recordId}});
  return reach ? <ReachStatus reach={reach} detailed /> : null;
}
