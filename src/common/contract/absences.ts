import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {allRead, dayRange} from './dayRange';
import {Id, line, list, optionalInput, Phone, text, TimeInput} from './fields';
import {Absence} from './practices';
import {problems} from './problems';
import {route} from './route';

export const MOST_ABSENCES = 100;
const MOST_DAYS = 366;

export const NewAbsence = dayRange(MOST_DAYS, {
  queueIds: z.array(Id).check(z.minLength(1, 'required'), z.maxLength(LIMITS.queues)),
  /** On the first day, and on the last. Without its time, a day counts whole. */
  fromTime: optionalInput(TimeInput),
  untilTime: optionalInput(TimeInput),
  notice: optionalInput(text(LIMITS.note)),
  coverName: optionalInput(line(LIMITS.reason)),
  coverPhone: optionalInput(Phone),
}).check(
  z.refine(({from, until, fromTime, untilTime}) => !untilTime || from < until || untilTime > (fromTime ?? '00:00'), {
    error: 'hours_backwards',
    path: ['untilTime'],
    when: allRead,
  }),
);

/** `from` and `until` are its first and last day. */
export const StaffAbsence = z.extend(Absence, {from: z.string(), until: z.string()});
export type StaffAbsence = z.infer<typeof StaffAbsence>;

export const absenceProblems = problems({
  absence_over: [422, 'This time is already over'],
  absence_limit: [422, `A practice can have at most ${MOST_ABSENCES} absences ahead`],
});

export const absenceRoutes = {
  list: route({
    method: 'GET',
    path: '/absences',
    summary: 'Running and planned absences, earliest first',
    who: ['staff'],
    answer: list(StaffAbsence),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/absences',
    summary: 'Closes the calendar and the queue of these doctors, and shows patients a notice. Bookings are kept',
    who: ['staff'],
    body: NewAbsence,
    answer: StaffAbsence,
    creates: true,
    problems: [absenceProblems.absence_over, absenceProblems.absence_limit],
  }),
  end: route({
    method: 'DELETE',
    path: '/absences/:id',
    summary: 'Ends an absence now, or calls a planned one off',
    who: ['staff'],
    shown: StaffAbsence,
  }),
};
