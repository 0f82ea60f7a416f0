import {holidayRoutes, type HolidayTick} from '#common/contract/holidays';
import {addDays, DAY, dayOf} from '#common/domain/time';
import {implement, type Feature, type Request} from '#server/core/feature';
import {currentSettings, settingsView} from '#server/core/practiceSettings';
import {invalidInput} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {listClosedDays, listHolidays} from './closedDays';
import {regionsOf, rulesOf} from './publicHolidays';

declare module '#server/core/events' {
  interface Events {
    closed_days_changed: Record<never, never>;
  }
}

const MOST_CHOICES = 100;

function comingHolidays({practice, now}: Scope, language?: string): Promise<HolidayTick[]> {
  const today = dayOf(now, practice.timeZone);
  return listHolidays(practice, today, addDays(today, 364), language);
}

/** A choice for every year replaces the coming year's exception. Exceptions that are over are dropped. */
async function withChoices(scope: Scope, closedOn: Record<string, boolean> = {}): Promise<Record<string, boolean>> {
  const replaced = (await comingHolidays(scope)).filter(({key}) => key in closedOn).map(({day}) => day);
  const today = dayOf(scope.now, scope.practice.timeZone);
  const isOver = (key: string): boolean => /^\d{4}-/.test(key) && key < today;
  const kept = Object.entries(scope.practice.holidayChoices).filter(([key]) => !replaced.includes(key) && !isOver(key));
  return {...Object.fromEntries(kept), ...closedOn};
}

async function changeClosing(
  scope: Scope,
  {region, closedDays, closedOn}: Request<typeof holidayRoutes.change>['body'],
): Promise<void> {
  if (region && !(await regionsOf(scope.practice.country)).some(({code}) => code === region)) {
    throw invalidInput({region: {code: 'invalid'}});
  }
  const choices = await withChoices(scope, closedOn);
  if (Object.keys(choices).length > MOST_CHOICES) throw invalidInput({closedOn: {code: 'invalid'}});
  await scope.updatePractice({
    region,
    closedDays: closedDays && JSON.stringify(closedDays),
    holidayChoices: JSON.stringify(choices),
  });
  await scope.emit({type: 'closed_days_changed'});
}

export const holidays: Feature = {
  endpoints: implement(holidayRoutes, {
    closedDays: async ({scope, query}) => ({
      items: await listClosedDays(scope.practice, query.from, query.until, query.language),
    }),
    holidays: async ({scope, query}) => ({items: await comingHolidays(scope, query.language)}),
    regions: async ({scope}) => ({items: await regionsOf(scope.practice.country)}),
    change: {
      current: currentSettings,
      async run({scope, services, body}) {
        await changeClosing(scope, body);
        return settingsView(scope, services);
      },
    },
  }),
  // Loading the rules stalls the process for a moment, so it does not wait for some patient's request.
  jobs: [{name: 'holiday rules', every: DAY, run: async () => void (await rulesOf('DE'))}],
};
