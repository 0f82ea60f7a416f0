import {dateRangeOf} from '#common/domain/requests/formFields';
import type {Day} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

/** A form has it among its answers. One that asks for several, such as a parent's too, does not say whose is which. */
export async function birthDateOf(scope: Scope, row: Row<'requests'>): Promise<Day | null> {
  const form = row.formId ? await scope.findRow('forms', row.formId) : undefined;
  const given = (scope.open(row, 'answers') ?? []).filter(answer => {
    const field = form?.fields.find(({key, label}) => key === answer.key && label === answer.label);
    return answer.type === 'date' && answer.value && dateRangeOf({required: false, ...answer, ...field}) === 'birth';
  });
  return scope.open(row, 'content').birthDate ?? (given.length === 1 ? (given[0]?.value as Day) : null);
}
