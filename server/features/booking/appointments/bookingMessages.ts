import {awaitedUntil} from '#common/domain/booking/booking';
import {isUnasked, type Topic} from '#common/domain/notifications/channels';
import {dayOf, wallTimeOf} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {MessageReader, News} from '#server/features/notify';
import {isDoctorAbsent} from './absentTime';
import {calendarFile} from './calendarFile';
import {bookingsOfDevice, findBooking} from './queries';
import type {BookingRow} from './tables';

const CHANGES_CALENDAR: readonly Topic[] = ['confirmed', 'moved', 'cancelled'];

/** A push names no time unless it must, since a locked phone shows it to anybody. */
async function namingBooking(scope: Scope, booking: BookingRow, deviceRefs: string[], push: News): Promise<News> {
  const {timeZone} = scope.practice;
  for (const deviceRef of deviceRefs) {
    const others = (await bookingsOfDevice(scope, deviceRef)).filter(({id}) => id !== booking.id);
    if (!others.some(({start}) => dayOf(start, timeZone) === dayOf(booking.start, timeZone))) continue;
    const time = wallTimeOf(booking.start, timeZone);
    return {...push, say: words => ({...push.say(words), title: words.appointmentAt(time)})};
  }
  return push;
}

export const readBookingMessage: MessageReader = async (scope, notification, message, {deviceRefs}) => {
  const {recordId, topic} = notification;
  const booking = await findBooking(scope, recordId);
  if (!booking) return undefined;
  const isAwaited = booking.state === 'booked' && awaitedUntil(booking) > scope.now;
  if (!isAwaited && (topic === 'confirmed' || topic === 'reminder')) return undefined;
  // A new address needs the link, which says that the doctor is away. Nothing here may say to come.
  // An import's confirmation is made up for when the absence ends.
  if (topic === 'confirmed' && (await isDoctorAbsent(scope, booking)))
    return isUnasked(notification) ? undefined : {preset: 'message'};
  const push = message.push && (await namingBooking(scope, booking, deviceRefs, message.push));
  if (!CHANGES_CALENDAR.includes(topic)) return {...message, push};
  return {
    ...message,
    push,
    at: message.at ?? booking.start,
    calendarFile: async (language, publicUrl) =>
      String((await calendarFile(scope, booking, language, publicUrl)).bytes),
  };
};
