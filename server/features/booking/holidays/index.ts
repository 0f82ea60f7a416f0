import {holidayRoutes} from '#common/contract/holidays';
import {implement, type Feature} from '#server/core/feature';
import {currentSettings, settingsView} from '#server/core/practiceSettings';
import {invalidInput} from '#server/core/refusal';
import {listClosedDays} from './closedDays';
import {regionsOf} from './publicHolidays';

export const holidays: Feature = {
  endpoints: implement(holidayRoutes, {
    closedDays: async ({scope, query}) => ({
      items: await listClosedDays(scope.practice, query.from, query.until, query.language),
    }),
    regions: async ({scope}) => ({items: await regionsOf(scope.practice.country)}),
    change: {
      current: currentSettings,
      async run({scope, services, body: {region, closedDays}}) {
        if (region && !(await regionsOf(scope.practice.country)).some(({code}) => code === region)) {
          throw invalidInput({region: {code: 'invalid'}});
        }
        await scope.updatePractice({region, closedDays: closedDays && JSON.stringify(closedDays)});
        return settingsView(scope, services);
      },
    },
  }),
};
