// A family fills in one form several times, so a form may have a draft for each person.
import {isSameName} from '#common/domain/input/sameName';
import {newId} from '#common/platform/storage/ids';
import {usePractice} from '../practice';
import {useLocalRecords, type Draft} from './localRecords';

export interface WhoseDraft {
  /** The person of the invitation that it was begun from, whose name may since have been corrected. */
  invited?: string;
  values?: {patientName: string};
}

const plainName = (formId: string): string => `form/${formId}`;

const draftsOf = (drafts: readonly Draft[], code: string, formId: string): Draft[] =>
  drafts.filter(({id}) => id.startsWith(`${code}/${plainName(formId)}`));

/** The draft to go on with: the invited person's, or without an invitation the latest. Failing that, a free name. */
export function formDraftName(code: string, formId: string, invited: string | undefined): string {
  const drafts = draftsOf(useLocalRecords.getState().drafts, code, formId).reverse();
  const whose = (nameOf: (draft: WhoseDraft) => string | undefined): Draft | undefined =>
    drafts.find(({values}) => isSameName(nameOf(values as WhoseDraft) ?? '', invited ?? ''));
  const draft = invited ? (whose(one => one.values?.patientName) ?? whose(one => one.invited)) : drafts[0];
  if (draft) return draft.id.slice(`${code}/`.length);
  return invited ? `${plainName(formId)}/${newId()}` : plainName(formId);
}

export function useHasFormDraft(formId: string): boolean {
  const {code} = usePractice();
  return useLocalRecords(({drafts}) => draftsOf(drafts, code, formId).length > 0);
}
