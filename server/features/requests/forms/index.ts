import {formRoutes, submissionRoutes} from '#common/contract/forms';
import {byId, idIn, implement, type Feature} from '#server/core/feature';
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
        run: ({scope, params, caller, language, address, body}) =>
          submit(scope, params.id, {deviceRef: caller.deviceRef, language, address}, body),
      },
      own: async ({scope, caller}) => ({items: await listSubmissions(scope, caller)}),
      inbox: async ({scope, caller}) => ({items: await listSubmissions(scope, caller)}),
      one: ({scope, caller, params}) => findSubmission(scope, caller, params.id),
      mark: ({scope, caller, params, body}) => markSubmission(scope, caller, params.id, body.read),
    }),
  ],
};
