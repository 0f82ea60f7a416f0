// A year of slots is too much for one transaction, which would hold up every other practice. So it is filled in steps.
import {daysBetween} from '#common/domain/booking/calendar';
import {scheduledSlots, type ScheduledSlot} from '#common/domain/booking/schedule';
import {LIMITS} from '#common/domain/limits';
import {addDays, instantOf, SECOND, type Day} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {checkClock, isFarAhead} from '#server/jobs/clockWatch';
import {forEachPractice} from '#server/jobs/eachPractice';
import {throttled} from '#server/db/throttled';
import {offerEarlier} from '../appointments/earlierSlots';
import {spanOfDays} from '../appointments/queries';
import type {SlotRow} from '../appointments/tables';
import {closedDaysOf} from '../holidays/closedDays';
import {matchSlots} from './matchSlots';
import {todayOf, type ScheduleRow} from './rows';

/** The longest horizon, since the desk may book beyond a shorter one, and the day that enters it at midnight. */
const DAYS_AHEAD = LIMITS.bookingHorizonDays + 1;
/** A step ends with the day on which it has met this many slots, old or new. */
const SLOTS_A_STEP = 300;
const DAYS_A_STEP = 62;

function slotsOfDay(scope: Scope, queueId: string, day: Day): Promise<SlotRow[]> {
  const {from, before} = spanOfDays(scope, day, day);
  const slots = scope.from('slots').selectAll().where('queueId', '=', queueId);
  return slots.where('start', '>=', from).where('start', '<', before).orderBy('start').execute();
}

async function fillStep(scope: Scope, schedule: ScheduleRow): Promise<void> {
  const {practice} = scope;
  const today = todayOf(scope);
  const lastDay = addDays(today, DAYS_AHEAD);
  const closed = await closedDaysOf(practice, today, lastDay);
  let fillFrom = schedule.fillFrom > today ? schedule.fillFrom : today;
  const skipped = new Set(schedule.skippedDays.filter(day => day >= today && day < fillFrom));
  const reopened = [...skipped].find(day => !closed.has(day));
  const days = reopened ? [reopened] : daysBetween(fillFrom, lastDay).slice(0, DAYS_A_STEP);

  const existing: SlotRow[] = [];
  const planned: ScheduledSlot[] = [];
  for (const day of days) {
    existing.push(...(await slotsOfDay(scope, schedule.id, day)));
    if (closed.has(day)) skipped.add(day);
    else {
      skipped.delete(day);
      planned.push(...scheduledSlots(day, schedule.weeks, practice.timeZone));
    }
    if (day >= fillFrom) fillFrom = addDays(day, 1);
    if (Math.max(existing.length, planned.length) >= SLOTS_A_STEP) break;
  }
  await offerEarlier(scope, await matchSlots(scope, schedule, existing, planned));

  const finished = {replacesSeriesFrom: null, dueAt: instantOf(today, '24:00', practice.timeZone)};
  const progress = {
    fillFrom,
    skippedDays: JSON.stringify([...skipped]),
    ...(!reopened && fillFrom > lastDay && finished),
  };
  await scope.updateRow('schedules', schedule.id, progress);
}

const dueSchedule = async (scope: Scope): Promise<ScheduleRow | undefined> =>
  (await scope.allRows('schedules')).find(({dueAt}) => dueAt <= scope.now);

/** Returns once the practice's calendar matches its schedules. Each step notes how far it got, so any process can go on. */
export async function fillSchedules({store, database}: Services, practiceId: string): Promise<void> {
  const step = async (scope: Scope): Promise<void> => {
    const schedule = await dueSchedule(scope);
    if (schedule) await fillStep(scope, schedule);
  };
  while (await store.read(practiceId, dueSchedule)) await throttled(database, () => store.write(practiceId, step));
}

/** A calendar that was filled under a clock far ahead has lost its real days, or never had them. */
export async function refillAfterWrongClock(scope: Scope): Promise<void> {
  const today = todayOf(scope);
  const beyondAnyHorizon = addDays(today, DAYS_AHEAD + 31);
  for (const {id, fillFrom, weeks} of await scope.allRows('schedules')) {
    if (fillFrom <= beyondAnyHorizon) continue;
    // A week that was saved under that clock began on its today, and has replaced those before.
    const fromToday = weeks.map((one, place) => (place === 0 && one.from > today ? {...one, from: today} : one));
    await scope.updateRow('schedules', id, {weeks: JSON.stringify(fromToday), fillFrom: today, dueAt: 0});
  }
}

export const keepFilled: Job = {
  name: 'schedules',
  every: 5 * SECOND,
  async run(services) {
    if (isFarAhead(await checkClock(services))) return;
    const due = await services.database.db
      .selectFrom('schedules')
      .select('practiceId')
      .where('dueAt', '<=', services.clock())
      .execute();
    const ids = [...new Set(due.map(({practiceId}) => practiceId))];
    await forEachPractice(services, 'schedules', ids, id => fillSchedules(services, id));
  },
};
