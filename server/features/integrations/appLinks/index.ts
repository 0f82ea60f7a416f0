import {appLinkRoutes} from '#common/contract/appLinks';
import {implement, type Feature} from '#server/core/feature';
import {notFound} from '#server/core/refusal';
import {readPhoneApps} from './settings';

export const appLinks: Feature = {
  // A bad setting would otherwise only show when Apple or Google asks.
  checkSettings: ({config}) => readPhoneApps(config.env),
  endpoints: implement(appLinkRoutes, {
    apple: {
      unscoped({services}) {
        const {appleId} = readPhoneApps(services.config.env);
        if (!appleId) throw notFound();
        return {applinks: {details: [{appIDs: [appleId], components: [{'/': '/p/*'}]}]}};
      },
    },
    android: {
      unscoped({services}) {
        const {android} = readPhoneApps(services.config.env);
        if (!android) throw notFound();
        const target = {
          namespace: 'android_app',
          package_name: android.id,
          sha256_cert_fingerprints: android.fingerprints,
        };
        return [{relation: ['delegate_permission/common.handle_all_urls'], target}];
      },
    },
  }),
};
