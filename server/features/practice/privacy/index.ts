import {privacyRoutes, type Provider} from '#common/contract/privacy';
import {anyText, readSettings, type Env} from '#server/config';
import {implement, type Feature} from '#server/core/feature';
import {eraseDevice} from './eraseDevice';
import {heldData} from './heldData';

const SETTINGS = {
  OPERATOR_NAME: anyText,
  OPERATOR_ADDRESS: anyText,
  OPERATOR_PHONE: anyText,
  OPERATOR_EMAIL: anyText,
  OPERATOR_IMPRINT: anyText,
};

function operatorOf(env: Env): Provider | null {
  const given = readSettings(env, SETTINGS);
  if (!given.OPERATOR_NAME) return null;
  return {
    name: given.OPERATOR_NAME,
    address: given.OPERATOR_ADDRESS ?? null,
    phone: given.OPERATOR_PHONE ?? null,
    email: given.OPERATOR_EMAIL ?? null,
    imprint: given.OPERATOR_IMPRINT ?? null,
  };
}

export const privacy: Feature = {
  endpoints: implement(privacyRoutes, {
    held: async ({scope, services, caller}) => ({
      items: await heldData(scope, services.database.catalog, caller.deviceRef),
    }),
    providers: ({scope: {practice}, services}) => ({
      practice: {...practice, address: practice.address ?? practice.city},
      operator: operatorOf(services.config.env),
    }),
    erase: {
      async unscoped({services, caller, transaction}) {
        await eraseDevice(services, caller.deviceRef);
        // Saves the idempotency key, so that an app that loses this answer can learn that the data is gone.
        await transaction(async () => {});
      },
    },
  }),
};
