import {countByHour} from '#common/domain/queue/statistics';
import {addDays, DAY, weekdayOf} from '#common/domain/time';
import {playDay} from '../../bench/simulation/day';
import {planDay, seeded} from '../../bench/simulation/plan';

/** Simulated working days before today, stored as the server stores them. */
export async function addEarlierDays({services}, {id, queueId}, count) {
  const scenario = {name: 'Two doctors', doctors: 2, noShows: 0.05};
  const random = seeded(3);
  const days = Array.from({length: count}, (_, back) => addDays('2027-01-31', -back)).filter(
    day => weekdayOf(day) <= 5,
  );
  const rows = days.map(day => {
    const {outcomes} = playDay(scenario, planDay(scenario, 13.4, Date.parse(`${day}T03:00Z`), random), [], true);
    const tickets = outcomes.map(({ticket, forecast}) => ({
      ...ticket,
      promisedFrom: forecast.earliest,
      promisedUntil: forecast.latest,
    }));
    const hours = JSON.stringify(countByHour(tickets, 'Europe/Berlin'));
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
