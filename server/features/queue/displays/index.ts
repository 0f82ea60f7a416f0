import {displayRoutes} from '#common/contract/displays';
import {implement, type Feature} from '#server/core/feature';
import {collectToken, listDisplays, pairDisplay, revokeDisplay, startPairing} from './pairing';
import {displayView} from './view';

export const displays: Feature = {
  endpoints: implement(displayRoutes, {
    startPairing: {unscoped: ({services, transaction}) => transaction(async work => startPairing(services, work))},
    collectToken: {unscoped: async ({services, body}) => ({token: await collectToken(services, body.secret)})},
    list: async ({scope}) => ({items: await listDisplays(scope)}),
    pair: ({scope, body}) => pairDisplay(scope, body.code, body.name),
    revoke: ({scope, params}) => revokeDisplay(scope, params.id),
    view: ({scope, services}) => displayView(scope, services),
  }),
};
