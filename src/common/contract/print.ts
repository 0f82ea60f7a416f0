import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {bookingProblems} from './bookings';
import {route} from './route';

/** Without one, the caller's language. */
const InLanguage = z.object({language: z.optional(z.enum(LANGUAGES))});

export const printRoutes = {
  poster: route({
    method: 'GET',
    path: '/practice/poster',
    summary: "An A4 poster for the door, with the QR code of the practice's page",
    who: ['staff'],
    query: InLanguage,
    file: 'application/pdf',
  }),
  appointmentSlip: route({
    method: 'GET',
    path: '/bookings/:id/slip',
    summary: "An A6 slip with a booking's time and place, and its personal link as a QR code",
    who: ['staff'],
    query: InLanguage,
    file: 'application/pdf',
    problems: [bookingProblems.booking_cancelled],
  }),
  slip: route({
    method: 'GET',
    path: '/tickets/:id/slip',
    summary: "An A6 slip with a ticket's number and a one-use QR code that takes the ticket onto a phone",
    who: ['staff'],
    query: InLanguage,
    file: 'application/pdf',
  }),
};
