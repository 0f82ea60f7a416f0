import {brandingRoutes} from '#common/contract/branding';
import {idIn, implement, type Feature} from '#server/core/feature';
import {currentSettings, settingsView} from '#server/core/practiceSettings';
import {found} from '#server/core/refusal';
import {logoOf, replaceLogo} from './logos';

export const branding: Feature = {
  endpoints: implement(brandingRoutes, {
    setLogo: {
      current: currentSettings,
      // The picture is worked on before the practice is locked, so that it holds up no call.
      async unscoped({caller, body, query, write, services}) {
        const png = await (await import('./toLogo')).toLogo(body, query.crop);
        return write(caller.practiceId, async scope => {
          await replaceLogo(scope, png);
          return settingsView(scope, services);
        });
      },
    },
    removeLogo: {current: currentSettings, run: ({scope}) => replaceLogo(scope, null)},
    logo: {
      via: idIn('logos'),
      run: async ({scope, params}) => ({
        bytes: found(scope.practice.logoId === params.id ? await logoOf(scope) : null),
        immutable: true,
      }),
    },
  }),
};
