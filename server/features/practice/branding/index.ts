import {brandingProblems, brandingRoutes} from '#common/contract/branding';
import {inFileWorker, UnusableFile} from '#server/adapters/files';
import {idIn, implement, type Feature} from '#server/core/feature';
import {currentSettings, settingsView} from '#server/core/practiceSettings';
import {found, Refusal} from '#server/core/refusal';
import {logoOf, replaceLogo} from './logos';

export const branding: Feature = {
  endpoints: implement(brandingRoutes, {
    setLogo: {
      current: currentSettings,
      // The picture is worked on before the practice is locked, so that it holds up no call.
      async unscoped({caller, body, query, write, services}) {
        const input = {file: body, crop: query.crop};
        const logo = await inFileWorker(caller.practiceId, 'logo', () => input).catch((error: unknown) => {
          // The worker was ended for the memory or time that it took.
          throw error instanceof UnusableFile ? new Refusal(brandingProblems.logo_too_many_pixels) : error;
        });
        if ('fault' in logo) throw new Refusal(brandingProblems[logo.fault]);
        return write(caller.practiceId, async scope => {
          await replaceLogo(scope, logo.png);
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
