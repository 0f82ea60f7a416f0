import {countByHour} from '#common/domain/queue/statistics';
import {addDays, DAY, weekdayOf} from '#common/domain/time';
import {playDay} from '../../bench/simulation/day';
import {planDay, seeded} from '../../bench/simulation/plan';

const SCENARIO = {name: 'Two doctors', doctors: 2, noShows: 0.05};
/** Playing a day is slow, so a process plays this many once, and they repeat. */
const DIFFERENT_DAYS = 7;
const random = seeded(3);
const played: string[] = [];

function playedHours() {
  const {outcomes} = playDay(SCENARIO, planDay(SCENARIO, 13.4, Date.parse('2027-01-25T03:00Z'), random), [], true);
  const tickets = outcomes.map(({ticket, forecast}) => ({
    ...ticket,
    promisedFrom: forecast.earliest,
    promisedUntil: forecast.latest,
  }));
  return JSON.stringify(countByHour(tickets, 'Europe/Berlin'));
}

/** Simulated working days before today, stored as the server stores them. */
export async function addEarlierDays({services}, {id, queueId}, count) {
  const days = Array.from({length: count}, (_, back) => addDays('2027-01-31', -back)).filter(
    day => weekdayOf(day) <= 5,
  );
  const rows = days.map((day, index) => {
    const hours = (played[index % DIFFERENT_DAYS] ??= playedHours());
    return {
      id: `${queueId}-${day}`,
      queueId,
      queueName: 'Sprechstunde',
      day,
      hours,
      expiresAt: Date.parse(day) + 700 * DAY,
    };
  });
  await services.store.write(id, scope => scope.insert('queueDays', rows).execute());
}
