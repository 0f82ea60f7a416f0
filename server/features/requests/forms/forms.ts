import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {formProblems, type Form, type FormDetails} from '#common/contract/forms';
import {LIMITS} from '#common/domain/limits';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {earlierFormExpiry} from './tables';

export const listForms = (scope: Scope): Promise<Form[]> =>
  scope.from('forms').select(['id', 'title', 'fields', 'published', 'version']).orderBy('sortIndex').execute();

export const publishedForms = async (scope: Scope): Promise<Form[]> =>
  (await listForms(scope)).filter(form => form.published);

export const publishedForm = async (scope: Scope, id: string): Promise<Form | undefined> =>
  (await publishedForms(scope)).find(form => form.id === id);

export const findForm = async (scope: Scope, id: string): Promise<Form> =>
  found((await listForms(scope)).find(form => form.id === id));

/** A published form as the patient saw it. */
export async function formAsSeen(
  scope: Scope,
  id: string,
  version: number | undefined,
): Promise<Pick<Form, 'title' | 'fields'>> {
  const form = found(await publishedForm(scope, id));
  if (version === undefined || version === form.version) return form;
  const earlier = scope.from('earlierForms').select(['title', 'fields']).where('formId', '=', id);
  return found(await earlier.where('version', '=', version).executeTakeFirst());
}

export async function addForm(scope: Scope, {title, fields, published = false}: FormDetails): Promise<Form> {
  if ((await listForms(scope)).length >= LIMITS.forms) throw new Refusal(formProblems.form_limit);
  const form = {id: randomUUID(), title, fields, published, version: 1};
  await scope.insert('forms', {...form, fields: JSON.stringify(fields), sortIndex: scope.rev}).execute();
  return form;
}

const withdrawInvitations = (scope: Scope, formId: string): Promise<unknown> =>
  scope.delete('cards').where('refId', '=', formId).execute();

export async function changeForm(scope: Scope, id: string, changes: Partial<FormDetails>): Promise<Form> {
  const before = await findForm(scope, id);
  const {title = before.title, fields = before.fields, published = before.published} = changes;
  const isEdited = title !== before.title || !isDeepStrictEqual(fields, before.fields);
  if (isEdited) {
    const earlier = {formId: id, version: before.version, title: before.title, fields: JSON.stringify(before.fields)};
    await scope.insertRow('earlierForms', {...earlier, id: randomUUID(), expiresAt: earlierFormExpiry(scope.now)});
  }
  if (!published) await withdrawInvitations(scope, id);
  const version = before.version + Number(isEdited);
  await scope.updateRow('forms', id, {title, fields: JSON.stringify(fields), published, version});
  return {id, title, fields, published, version};
}

export async function removeForm(scope: Scope, id: string): Promise<void> {
  await findForm(scope, id);
  await scope.emit({type: 'form_deleting', formId: id});
  await withdrawInvitations(scope, id);
  await scope.delete('forms').where('id', '=', id).execute();
}
