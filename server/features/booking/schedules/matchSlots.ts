import {endOf} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import {scheduledSlots, slotChanges, type ScheduledSlot} from '#common/domain/booking/schedule';
import {isSame} from '#common/domain/input/merge';
import {addDays, dayOf, MINUTE} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {deleteSlots, insertSlots, isAmong} from '../appointments/insertSlots';
import {slotsDuring, type QueueTime} from '../appointments/occupancy';
import type {SlotRow} from '../appointments/tables';
import type {ScheduleRow} from './rows';

type Settings = Pick<SlotRow, 'kindIds' | 'online' | 'scheduled'>;

const settingsOf = ({kindIds, online}: ScheduledSlot): Settings => ({
  kindIds: kindIds.length > 0 ? kindIds : null,
  online,
  scheduled: true,
});

async function updateSettings(scope: Scope, kept: [SlotRow, ScheduledSlot][]): Promise<void> {
  const groups = new Map<string, {settings: Settings; slots: SlotRow[]}>();
  for (const [slot, planned] of kept) {
    const {kindIds, online, scheduled} = slot;
    const settings = settingsOf(planned);
    if (isSame(settings, {kindIds, online, scheduled})) continue;
    const key = JSON.stringify(settings);
    const group = groups.get(key) ?? {settings, slots: []};
    groups.set(key, group);
    group.slots.push(slot);
  }
  for (const {settings, slots} of groups.values()) {
    const kindIds = settings.kindIds && JSON.stringify(settings.kindIds);
    await scope
      .update('slots')
      .set({...settings, kindIds})
      .where(isAmong(slots))
      .execute();
  }
}

/** Makes some of a queue's slots match its schedule, and returns those that it added. What is over stays as it is. */
export async function matchSlots(
  scope: Scope,
  {id: queueId, replacesSeriesFrom}: ScheduleRow,
  existing: readonly SlotRow[],
  planned: readonly ScheduledSlot[],
): Promise<SlotRow[]> {
  const isComing = (slot: SlotRow | ScheduledSlot): boolean => endOf(slot) > scope.now;
  const isOwn = ({scheduled, day}: SlotRow): boolean =>
    scheduled || (replacesSeriesFrom !== null && replacesSeriesFrom <= day);
  const {remove, keep, add} = slotChanges(existing, planned.filter(isComing), slot => isComing(slot) && isOwn(slot));
  await deleteSlots(scope, remove);
  await updateSettings(scope, keep);
  // A series' slot that cannot give way yet does so once it is freed.
  const held = existing.filter(slot => !slot.scheduled && slot.state === 'booked' && isOwn(slot));
  if (held.length > 0) await scope.update('slots').set({scheduled: true}).where(isAmong(held)).execute();
  return insertSlots(
    scope,
    queueId,
    add.map(slot => ({...slot, ...settingsOf(slot), evenIfClosed: false})),
  );
}

/** A slot that only its booking kept through a change must not be offered again: the present week takes its place. */
export async function matchFreedTime(scope: Scope, freed: QueueTime): Promise<void> {
  const schedule = await scope.findRow('schedules', freed.queueId);
  if (!schedule) return;
  const {timeZone} = scope.practice;
  const planned: ScheduledSlot[] = [];
  // Taking an import back frees several days at once.
  for (let day = dayOf(freed.start, timeZone); day <= dayOf(endOf(freed) - 1, timeZone); day = addDays(day, 1)) {
    planned.push(...scheduledSlots(day, schedule.weeks, timeZone).filter(slot => overlaps(slot, freed)));
  }
  const times = [freed, ...planned];
  const [start, end] = [Math.min(...times.map(time => time.start)), Math.max(...times.map(endOf))];
  const around = {...freed, start, minutes: (end - start) / MINUTE};
  await matchSlots(scope, schedule, await slotsDuring(scope, around), planned);
}
