import {bookingProblems} from '#common/contract/bookings';
import {printRoutes} from '#common/contract/print';
import {writeDate} from '#common/domain/input/typed';
import {practiceLink} from '#common/domain/practice/practiceCode';
import {dayOf, wallTimeOf} from '#common/domain/time';
import {inFileWorker} from '#server/adapters/files';
import type {Poster} from '#server/adapters/paper/poster';
import type {Slip} from '#server/adapters/paper/slip';
import {implement, type Feature, type Request} from '#server/core/feature';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {reachableBooking} from '#server/features/booking';
import {contactOf, linkOf} from '#server/features/notify';
import {boardTicket, findQueue, findTicket, listQueues, loadTodayAtDesk} from '#server/features/queue';
import {WORDS} from '#server/words';
import {datesIn} from '#server/words/dates';
import {logoOf} from '../branding/logos';

async function posterOf(scope: Scope, request: Request<typeof printRoutes.poster>): Promise<Poster> {
  const {practice} = scope;
  return {
    practice,
    logo: await logoOf(scope),
    link: practiceLink(request.services.publicUrl, practice.code),
    language: request.query.language ?? request.language,
    takesWalkIns: (await listQueues(scope)).some(({access}) => access === 'walk_in'),
  };
}

async function slipOf(
  scope: Scope,
  {params, query, services, language}: Request<typeof printRoutes.slip>,
): Promise<Slip> {
  const {name, code, timeZone} = scope.practice;
  const row = await findTicket(scope, params.id);
  const {number, patientName, claimToken} = boardTicket(await loadTodayAtDesk(scope), scope, row);
  const day = writeDate(dayOf(row.createdAt, timeZone));
  const inLanguage = query.language ?? row.language ?? language;
  const {yourNumber, scanSlip} = WORDS[inLanguage].paper;
  return {
    practiceName: name,
    patientName,
    large: number,
    heading: yourNumber,
    linkText: scanSlip,
    details: [(await findQueue(scope, row.queueId)).name, `${day}, ${wallTimeOf(row.createdAt, timeZone)}`],
    link: claimToken && `${practiceLink(services.publicUrl, code)}/claim/${claimToken}`,
    language: inLanguage,
  };
}

async function appointmentSlipOf(
  scope: Scope,
  {caller, params, query, services}: Request<typeof printRoutes.appointmentSlip>,
): Promise<Slip> {
  const {name, phone, timeZone} = scope.practice;
  const booking = await reachableBooking(scope, caller, params.id);
  if (booking.state === 'cancelled') throw new Refusal(bookingProblems.booking_cancelled);
  const contact = found(await contactOf(scope, booking.id));
  const language = query.language ?? contact.language;
  const days = datesIn(language, {dateStyle: 'full', timeZone});
  return {
    practiceName: name,
    patientName: scope.open(booking, 'name'),
    large: wallTimeOf(booking.start, timeZone),
    heading: days.format(booking.start),
    details: [(await findQueue(scope, booking.queueId)).name, ...(phone ? [phone] : [])],
    link: linkOf(scope, services.publicUrl, contact),
    linkText: WORDS[language].paper.scanAppointment,
    language,
  };
}

/** Drawn in the file worker, after the transaction has ended. */
export const print: Feature = {
  endpoints: implement(printRoutes, {
    poster: {
      async unscoped(request) {
        const {id, code} = await request.read(async scope => scope.practice);
        // Read when its turn has come, so that those which wait hold no logo.
        const bytes = await inFileWorker(id, 'poster', () => request.read(scope => posterOf(scope, request)));
        return {bytes, name: `poster-${code}.pdf`};
      },
    },
    slip: {
      async unscoped(request) {
        const slip = await request.read(scope => slipOf(scope, request));
        return {bytes: await inFileWorker(request.caller.practiceId, 'slip', () => slip), name: `${slip.large}.pdf`};
      },
    },
    appointmentSlip: {
      async unscoped(request) {
        const slip = await request.read(scope => appointmentSlipOf(scope, request));
        return {bytes: await inFileWorker(request.caller.practiceId, 'slip', () => slip), name: 'appointment.pdf'};
      },
    },
  }),
};
