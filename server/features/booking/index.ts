// Slots, bookings and closed days.
import type {Feature} from '#server/core/feature';
import {absences} from './absences';
import {appointments} from './appointments';
import {desk} from './desk';
import {holidays} from './holidays';
import {imports} from './imports';
import {kinds} from './kinds';
import {schedules} from './schedules';
import {secondCalendar} from './secondCalendar';

export const bookingFeatures: Feature[] = [
  holidays,
  kinds,
  appointments,
  schedules,
  desk,
  absences,
  imports,
  secondCalendar,
];

export {absencesOf, absenceViews, absentSpans, isDoctorAbsent} from './appointments/absentTime';
export {readBookingMessage} from './appointments/bookingMessages';
export {removeCards} from './appointments/bookingCards';
export {freeTimeOf} from './appointments/cancel';
export {earlierOffers} from './appointments/earlierSlots';
export {
  bookingsDue,
  bookingsOfDay,
  bookingsOfDevice,
  bookingsOnDevice,
  bookingView,
  bookingViewFor,
  findBooking,
  reachableBooking,
  staffBooking,
  updateBooking,
  type Booker,
} from './appointments/queries';
export {readBookingCard} from './appointments/readBookingCard';
export {remindAgain, takeTomorrowsReminders} from './appointments/reminders';
export {retakeTime} from './appointments/retakeTime';
export {searchBookings, type SearchCursor} from './appointments/search';
export type {BookingRow} from './appointments/tables';
export {linkTicket, releaseTicket} from './appointments/ticketLink';
export {findKind} from './kinds/kinds';
export {hasSchedule} from './schedules/rows';
export {closedDaysOf} from './holidays/closedDays';
export {bookingPages} from './appointments/queries';
