import {formRoutes, submissionRoutes} from '#common/contract/forms';
import {byId, idIn, implement, type Feature} from '#server/core/feature';
import {countUnanswered} from '../unanswered/counts';
import {addForm, changeForm, findForm, listForms, publishedForms, removeForm} from './forms';
import {findSubmission, listSubmissions, markSubmission, submit} from './submissions';

export const forms: Feature = {
  endpoints: [
    ...implement(formRoutes, {
      list: async ({scope}) => ({items: await listForms(scope)}),
      add: ({scope, body}) => addForm(scope, body),
      change: {current: byId(findForm), run: ({scope, params, body}) => changeForm(scope, params.id, body)},
      remove: {current: byId(findForm), run: byId(removeForm)},
      published: async ({scope}) => ({items: await publishedForms(scope)}),
    }),
    ...implement(submissionRoutes, {
      submit: {
        via: idIn('forms'),
        run: ({scope, params, caller, language, body}) =>
          submit(scope, params.id, {deviceRef: caller.deviceRef, language}, body),
      },
      own: async ({scope, caller}) => ({items: await listSubmissions(scope, caller.deviceRef)}),
      inbox: async ({scope}) => ({items: await listSubmissions(scope)}),
      one: ({scope, params}) => findSubmission(scope, params.id),
      mark: ({scope, params, body}) => markSubmission(scope, params.id, body.read),
    }),
  ],
  listeners: {
    async expiring(scope, {table}) {
      if (table !== 'submissions') return;
      const unread = await scope.expired(table).select('id').where('read', '=', false).execute();
      await countUnanswered(scope, 'form', unread.length);
    },
  },
};
