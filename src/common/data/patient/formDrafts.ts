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

export interface Invitation {
  id: string;
  /** A walk-in's names nobody. */
  person?: string;
  /** Whom the device's other invitations to this form name. */
  others: string[];
}

/**
 * The draft to go on with: the invited person's, or without an invitation the latest. One that names nobody takes its
 * own, or the latest that is none of the others'. Failing that, a free name.
 */
export function formDraftName(code: string, formId: string, invitation: Invitation | undefined): string {
  const drafts = draftsOf(useLocalRecords.getState().drafts, code, formId).reverse();
  const nameOf = (draft: Draft | undefined): string | undefined => draft?.id.slice(`${code}/`.length);
  if (!invitation) return nameOf(drafts[0]) ?? plainName(formId);
  const {id, person, others} = invitation;
  const isFor = (name: string, {values}: Draft): boolean =>
    isSameName((values as WhoseDraft).values?.patientName ?? '', name);
  if (person) {
    const begun = drafts.find(({values}) => isSameName((values as WhoseDraft).invited ?? '', person));
    return nameOf(drafts.find(draft => isFor(person, draft)) ?? begun) ?? `${plainName(formId)}/${newId()}`;
  }
  const own = `${plainName(formId)}/${id}`;
  if (drafts.some(draft => nameOf(draft) === own)) return own;
  return nameOf(drafts.find(draft => !others.some(other => isFor(other, draft)))) ?? own;
}

export function useHasFormDraft(formId: string): boolean {
  const {code} = usePractice();
  return useLocalRecords(({drafts}) => draftsOf(drafts, code, formId).length > 0);
}
