import {RETENTION} from '#common/domain/time';
import {consumer, RetryLater, type Consumer} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';
import {unexpired} from '#server/db/unexpired';
import {holdAddresses, releaseAddress, sendPush} from '#server/features/notify';

declare module '#server/core/events' {
  interface Events {
    /** A deleted practice took this device's appointment, or its place in a queue, with it. */
    farewell: {deviceRef: string; code: string; about: 'booking' | 'notice'};
  }
}

/** Before a practice is deleted: queues a push for everybody who waits there or has a booking, and can be reached. */
export async function sayFarewell({db, enqueue, now}: Transaction, practiceId: string): Promise<void> {
  const practice = await db
    .selectFrom('practices')
    .select('code')
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow();
  const waiting = await db
    .selectFrom('tickets')
    .select('deviceRef')
    .where('practiceId', '=', practiceId)
    .where('state', '=', 'waiting')
    .where(unexpired(now))
    .execute();
  const booked = await db
    .selectFrom('bookings')
    .select('deviceRef')
    .where('practiceId', '=', practiceId)
    .where(eb => eb.or([eb('start', '>', now), eb('excusedUntil', '>', now)]))
    .execute();
  const withBooking = new Set(booked.map(row => row.deviceRef));
  const devices = new Set([...waiting, ...booked].flatMap(row => row.deviceRef ?? []));
  for (const deviceRef of await holdAddresses(db, [...devices], now + RETENTION)) {
    const about = withBooking.has(deviceRef) ? 'booking' : 'notice';
    enqueue({type: 'farewell', deviceRef, code: practice.code, about});
  }
}

/** A tap opens the practice's home, where the device says what has gone. */
export const farewellPushes = (services: Services): Consumer =>
  consumer({
    name: 'push-farewells',
    events: ['farewell'],
    async deliver({deviceRef, code, about}, delivery) {
      const expiresAt = delivery.createdAt + RETENTION;
      const outcome = await sendPush(services, delivery, [deviceRef], {
        data: {type: about, path: `/p/${code}`},
        tag: `farewell-${code}`,
        urgent: false,
        expiresAt,
        say: words => ({body: words[about]}),
      });
      if (outcome.state === 'delayed') throw new RetryLater(outcome.wait);
      await services.store.transaction(transaction => releaseAddress(transaction, deviceRef, expiresAt));
    },
  });
