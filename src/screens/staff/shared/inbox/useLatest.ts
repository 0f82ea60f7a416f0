import {requestRoutes, type StaffRequest} from '#common/contract/requests';
import {useView} from '#common/data/useView';

/** A dialog's request as it stands now, also once it has left the list. Undefined when it is gone. */
export function useLatest(opened: StaffRequest): StaffRequest | undefined {
  const {data, problem} = useView('staff', requestRoutes.one, {params: {id: opened.id}}, {memoryOnly: true});
  return data ?? (problem?.code === 'not_found' ? undefined : opened);
}
