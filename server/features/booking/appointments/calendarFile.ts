import {endOf, type Timed} from '#common/domain/booking/booking';
import type {Language} from '#common/domain/languages';
import {practiceLink} from '#common/domain/practice/practiceCode';
import {HOUR, SECOND} from '#common/domain/time';
import type {FileAnswer} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {WORDS} from '#server/words';

interface Entry extends Timed {
  id: string;
  sequence: number;
  state: string;
}

/** Calendars are often shared, so the entry names the practice and nothing about the patient or the visit. */
export async function calendarFile(
  {practice, now}: Scope,
  entry: Entry,
  language: Language,
  publicUrl: string,
): Promise<FileAnswer> {
  const {ICalCalendar, ICalCalendarMethod, ICalEventStatus, ICalAlarmType} = await import('ical-generator');
  const cancelled = entry.state === 'cancelled';
  const calendar = new ICalCalendar({prodId: '//waiting-room//appointments//EN', method: ICalCalendarMethod.PUBLISH});
  calendar.createEvent({
    id: `${entry.id}@waiting-room`,
    sequence: entry.sequence,
    stamp: new Date(now),
    start: new Date(entry.start),
    end: new Date(endOf(entry)),
    summary: `${WORDS[language].appointment}: ${practice.name}`,
    location: practice.address ?? practice.city,
    description: practice.phone,
    url: `${practiceLink(publicUrl, practice.code)}/appointments`,
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    alarms: cancelled ? [] : [{type: ICalAlarmType.display, trigger: HOUR / SECOND}],
  });
  return {bytes: `${calendar.toString()}\r\n`, name: 'appointment.ics'};
}

/** A cancelled booking is erased, so the caller describes the entry to withdraw. */
export const cancellationFile = (
  scope: Scope,
  {start, sequence, ...entry}: Omit<Entry, 'start' | 'state'> & {start: string},
  language: Language,
  publicUrl: string,
): Promise<FileAnswer> =>
  calendarFile(
    scope,
    {...entry, start: Date.parse(start), sequence: sequence + 1, state: 'cancelled'},
    language,
    publicUrl,
  );
